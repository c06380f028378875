import { activityApi, leadApi, reportApi } from '@forecourt/contract'
import * as leadController from '@/controllers/leadController'
import { endpoint } from './endpoint'

export default [
  endpoint(reportApi.home, leadController.home),
  endpoint(reportApi.funnel, leadController.report),
  endpoint(leadApi.list, leadController.list),
  endpoint(leadApi.board, leadController.board),
  endpoint(leadApi.create, leadController.create),
  endpoint(leadApi.read, leadController.read),
  endpoint(leadApi.change, leadController.change),
  endpoint(leadApi.erase, leadController.erase),
  endpoint(leadApi.merge, leadController.merge),
  endpoint(leadApi.setStage, leadController.setStage),
  endpoint(leadApi.setFollowUp, leadController.setFollowUp),
  endpoint(leadApi.completeFollowUp, leadController.completeFollowUp),
  endpoint(leadApi.similarVehicles, leadController.similarVehicles),
  endpoint(activityApi.list, leadController.timeline),
  endpoint(activityApi.addNote, leadController.addNote),
]
