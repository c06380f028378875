import type { followUpPlanApi, leadApi } from '@forecourt/contract'
import * as PlanService from '@/services/leads/plans/PlanService'
import type { Handler } from './handler'

export const list: Handler<typeof followUpPlanApi.list> = ({ caller }) => PlanService.list(caller)

export const create: Handler<typeof followUpPlanApi.create> = ({ caller, body }) => PlanService.create(caller, body)

export const change: Handler<typeof followUpPlanApi.change> = ({ caller, params, body }) =>
  PlanService.change(caller, params.id, body)

export const remove: Handler<typeof followUpPlanApi.remove> = ({ caller, params }) =>
  PlanService.remove(caller, params.id)

export const start: Handler<typeof leadApi.startPlan> = ({ caller, params, body }) =>
  PlanService.start(caller, params.id, body)

export const stop: Handler<typeof leadApi.stopPlan> = ({ caller, params }) => PlanService.stop(caller, params.id)
