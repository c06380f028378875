import type { partnershipApi } from '@forecourt/contract'
import * as DealService from '@/services/partnerships/DealService'
import * as PartnershipService from '@/services/partnerships/PartnershipService'
import * as PartnerStockService from '@/services/partnerships/PartnerStockService'
import * as TermsService from '@/services/partnerships/TermsService'
import type { Handler } from './handler'

export const terms: Handler<typeof partnershipApi.terms> = ({ caller }) => TermsService.termsOf(caller.business._id)

export const saveTerms: Handler<typeof partnershipApi.saveTerms> = ({ caller, body }) => TermsService.save(caller, body)

export const stock: Handler<typeof partnershipApi.stock> = ({ caller, query }) =>
  PartnerStockService.search(caller, query)

export const list: Handler<typeof partnershipApi.list> = ({ caller, query }) => PartnershipService.list(caller, query)

export const request: Handler<typeof partnershipApi.request> = ({ caller, body }) => DealService.request(caller, body)

export const read: Handler<typeof partnershipApi.read> = ({ caller, params }) =>
  PartnershipService.read(caller, params.id)

export const change: Handler<typeof partnershipApi.change> = ({ caller, params, body }) =>
  DealService.change(caller, params.id, body)

export const changeTerms: Handler<typeof partnershipApi.changeTerms> = ({ caller, body }) =>
  TermsService.change(caller, body)

export const withdraw: Handler<typeof partnershipApi.withdraw> = ({ caller, params }) =>
  DealService.withdraw(caller, params.id)
