import type { appraisalApi, tradeInApi } from '@forecourt/contract'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as AppraisalService from '@/services/appraisals/AppraisalService'
import * as TradeInService from '@/services/appraisals/TradeInService'
import * as WalkInService from '@/services/appraisals/WalkInService'
import type { Handler } from './handler'

export const list: Handler<typeof appraisalApi.list> = ({ caller, query }) => AppraisalService.list(caller, query)

export const read: Handler<typeof appraisalApi.read> = ({ caller, params }) => AppraisalService.read(caller, params.id)

export const create: Handler<typeof appraisalApi.create> = ({ caller, params, body }) =>
  WalkInService.appraise(caller, params.id, body)

export const tradeIns: Handler<typeof tradeInApi.list> = ({ caller, params }) => TradeInService.list(caller, params.id)

export const change: Handler<typeof appraisalApi.change> = ({ caller, params, body }) =>
  AppraisalService.change(caller, params.id, body)

export const submit: Handler<typeof appraisalApi.submit> = async ({ params, body }) =>
  AppraisalService.submit(await BusinessService.bySlug(params.slug), body)
