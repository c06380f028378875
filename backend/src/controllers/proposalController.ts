import type { proposalApi, proposalLinkApi } from '@forecourt/contract'
import * as ProposalLinkService from '@/services/proposals/ProposalLinkService'
import * as ProposalService from '@/services/proposals/ProposalService'
import type { Handler } from './handler'

export const list: Handler<typeof proposalApi.list> = ({ caller, params, query }) =>
  ProposalService.list(caller, params.id, query)

export const create: Handler<typeof proposalApi.create> = ({ caller, params, body }) =>
  ProposalService.create(caller, params.id, body)

export const read: Handler<typeof proposalApi.read> = ({ caller, params }) => ProposalService.read(caller, params.id)

export const answer: Handler<typeof proposalApi.answer> = ({ caller, params, body }) =>
  ProposalService.answer(caller, params.id, body)

export const markShared: Handler<typeof proposalApi.markShared> = ({ caller, params }) =>
  ProposalService.markShared(caller, params.id)

export const open: Handler<typeof proposalLinkApi.open> = ({ params, bearer }) =>
  ProposalLinkService.open(params.slug, bearer)

export const preview: Handler<typeof proposalLinkApi.open> = ({ params, bearer }) =>
  ProposalLinkService.preview(params.slug, bearer)

export const choose: Handler<typeof proposalLinkApi.choose> = ({ params, bearer, body }) =>
  ProposalLinkService.choose(params.slug, bearer, body.term_months)

export const ask: Handler<typeof proposalLinkApi.ask> = ({ params, bearer, body }) =>
  ProposalLinkService.ask(params.slug, bearer, body)
