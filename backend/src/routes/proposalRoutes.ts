import { proposalApi } from '@forecourt/contract'
import * as proposalController from '@/controllers/proposalController'
import { endpoint } from './endpoint'

export default [
  endpoint(proposalApi.list, proposalController.list),
  endpoint(proposalApi.create, proposalController.create),
  endpoint(proposalApi.read, proposalController.read),
  endpoint(proposalApi.answer, proposalController.answer),
]
