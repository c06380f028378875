import type { leadApi, taskApi } from '@forecourt/contract'
import * as TaskService from '@/services/leads/tasks/TaskService'
import type { Handler } from './handler'

export const list: Handler<typeof taskApi.list> = ({ caller, params }) => TaskService.list(caller, params.id)

export const create: Handler<typeof taskApi.create> = ({ caller, params, body }) =>
  TaskService.create(caller, params.id, body)

export const change: Handler<typeof taskApi.change> = ({ caller, params, body }) =>
  TaskService.change(caller, params.id, body)

export const finish: Handler<typeof leadApi.finishTask> = ({ caller, params, body }) =>
  TaskService.finishTask(caller, params.id, body)

export const setFollowUp: Handler<typeof leadApi.setFollowUp> = ({ caller, params, body }) =>
  TaskService.setFollowUp(caller, params.id, body)

export const completeFollowUp: Handler<typeof leadApi.completeFollowUp> = ({ caller, params, body }) =>
  TaskService.completeFollowUp(caller, params.id, body)
