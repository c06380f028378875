import { partnershipApi } from '@forecourt/contract'
import * as partnershipController from '@/controllers/partnershipController'
import { endpoint } from './endpoint'

export default [
  endpoint(partnershipApi.terms, partnershipController.terms),
  endpoint(partnershipApi.saveTerms, partnershipController.saveTerms),
  endpoint(partnershipApi.changeTerms, partnershipController.changeTerms),
  endpoint(partnershipApi.stock, partnershipController.stock),
  endpoint(partnershipApi.list, partnershipController.list),
  endpoint(partnershipApi.request, partnershipController.request),
  endpoint(partnershipApi.read, partnershipController.read),
  endpoint(partnershipApi.withdraw, partnershipController.withdraw),
  endpoint(partnershipApi.change, partnershipController.change),
]
