import {
  activityApi,
  followUpPlanApi,
  leadApi,
  leadBulkApi,
  opportunityApi,
  taskApi,
  reportApi,
} from '@forecourt/contract'
import * as followUpPlanController from '@/controllers/followUpPlanController'
import * as leadBulkController from '@/controllers/leadBulkController'
import * as leadController from '@/controllers/leadController'
import * as opportunityController from '@/controllers/opportunityController'
import * as taskController from '@/controllers/taskController'
import { endpoint } from './endpoint'

export default [
  endpoint(reportApi.home, leadController.home),
  endpoint(reportApi.funnel, leadController.report),
  endpoint(leadApi.list, leadController.list),
  endpoint(leadApi.board, leadController.board),
  endpoint(leadApi.dueCounts, leadBulkController.dueCounts),
  endpoint(leadApi.colleaguesInterest, leadBulkController.colleaguesInterest),
  endpoint(leadBulkApi.matching, leadBulkController.matching),
  endpoint(leadBulkApi.change, leadBulkController.change),
  endpoint(leadBulkApi.undo, leadBulkController.undo),
  endpoint(leadApi.create, leadController.create),
  endpoint(leadApi.read, leadController.read),
  endpoint(leadApi.change, leadController.change),
  endpoint(leadApi.erase, leadController.erase),
  endpoint(leadApi.merge, leadController.merge),
  endpoint(leadApi.setStage, leadController.setStage),
  endpoint(leadApi.setFollowUp, taskController.setFollowUp),
  endpoint(leadApi.completeFollowUp, taskController.completeFollowUp),
  endpoint(leadApi.finishTask, taskController.finish),
  endpoint(leadApi.startPlan, followUpPlanController.start),
  endpoint(leadApi.stopPlan, followUpPlanController.stop),
  endpoint(followUpPlanApi.list, followUpPlanController.list),
  endpoint(followUpPlanApi.create, followUpPlanController.create),
  endpoint(followUpPlanApi.change, followUpPlanController.change),
  endpoint(followUpPlanApi.remove, followUpPlanController.remove),
  endpoint(taskApi.list, taskController.list),
  endpoint(taskApi.create, taskController.create),
  endpoint(taskApi.change, taskController.change),
  endpoint(opportunityApi.list, opportunityController.list),
  endpoint(opportunityApi.create, opportunityController.create),
  endpoint(opportunityApi.purchases, opportunityController.purchases),
  endpoint(opportunityApi.winChoices, opportunityController.winChoices),
  endpoint(opportunityApi.undoSale, opportunityController.undoSale),
  endpoint(leadApi.similarVehicles, leadController.similarVehicles),
  endpoint(activityApi.list, leadController.timeline),
  endpoint(activityApi.addNote, leadController.addNote),
]
