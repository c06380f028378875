import type { proposalApi } from '@forecourt/contract'
import * as ProposalService from '@/services/proposals/ProposalService'
import type { Handler } from './handler'

export const list: Handler<typeof proposalApi.list> = ({ caller, params, query }) =>
  ProposalService.list(caller, params.id, query)

export const create: Handler<typeof proposalApi.create> = ({ caller, params, body }) =>
  ProposalService.create(caller, params.id, body)

export const read: Handler<typeof proposalApi.read> = ({ caller, params }) => ProposalService.read(caller, params.id)

export const answer: Handler<typeof proposalApi.answer> = ({ caller, params, body }) =>
  ProposalService.answer(caller, params.id, body)
