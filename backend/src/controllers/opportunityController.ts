import type { opportunityApi } from '@forecourt/contract'
import * as OpportunityService from '@/services/leads/funnel/OpportunityService'
import * as PurchaseService from '@/services/leads/sales/PurchaseService'
import type { Handler } from './handler'

export const list: Handler<typeof opportunityApi.list> = ({ caller, params, query }) =>
  OpportunityService.list(caller, params.id, query)

export const create: Handler<typeof opportunityApi.create> = ({ caller, params, body }) =>
  OpportunityService.create(caller, params.id, body.vehicle_ids)

export const purchases: Handler<typeof opportunityApi.purchases> = ({ caller, params }) =>
  PurchaseService.list(caller, params.id)

export const winChoices: Handler<typeof opportunityApi.winChoices> = ({ caller, params }) =>
  PurchaseService.winChoices(caller, params.id)

export const undoSale: Handler<typeof opportunityApi.undoSale> = ({ caller, params }) =>
  PurchaseService.undo(caller, params.id)
