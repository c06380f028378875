import { proposalApi, proposalLinkApi } from '@forecourt/contract'
import { isbot } from 'isbot'
import * as proposalController from '@/controllers/proposalController'
import { endpoint } from './endpoint'

export default [
  endpoint(proposalApi.list, proposalController.list),
  endpoint(proposalApi.create, proposalController.create),
  endpoint(proposalApi.read, proposalController.read),
  endpoint(proposalApi.answer, proposalController.answer),
  endpoint(proposalApi.markShared, proposalController.markShared),
  // Some link previews and mail scanners run the page's script.
  endpoint(proposalLinkApi.open, proposalController.preview, { when: (request) => isbot(request.get('User-Agent')) }),
  endpoint(proposalLinkApi.open, proposalController.open),
  endpoint(proposalLinkApi.choose, proposalController.choose),
  endpoint(proposalLinkApi.ask, proposalController.ask),
]
