import type { activityApi, leadApi, reportApi } from '@forecourt/contract'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as ErasureService from '@/services/leads/customers/ErasureService'
import * as ListService from '@/services/leads/lists/ListService'
import * as HomeService from '@/services/home/HomeService'
import * as InterestService from '@/services/leads/funnel/InterestService'
import * as LeadFormService from '@/services/leads/customers/LeadFormService'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as MergeService from '@/services/leads/customers/MergeService'
import * as StageService from '@/services/leads/funnel/StageService'
import * as NoteService from '@/services/leads/timeline/NoteService'
import * as ReportService from '@/services/reports/ReportService'
import type { Handler } from './handler'

export const list: Handler<typeof leadApi.list> = ({ caller, query }) => ListService.list(caller, query)

export const board: Handler<typeof leadApi.board> = ({ caller, query }) => ListService.board(caller, query)

export const create: Handler<typeof leadApi.create> = ({ caller, body }) => LeadFormService.create(caller, body)

export const read: Handler<typeof leadApi.read> = ({ caller, params }) => LeadService.read(caller, params.id)

export const change: Handler<typeof leadApi.change> = ({ caller, params, body }) =>
  LeadFormService.change(caller, params.id, body)

export const erase: Handler<typeof leadApi.erase> = ({ caller, params }) => ErasureService.erase(caller, params.id)

export const merge: Handler<typeof leadApi.merge> = ({ caller, params, body }) =>
  MergeService.merge(caller, params.id, body.other_id)

export const setStage: Handler<typeof leadApi.setStage> = ({ caller, params, body }) =>
  StageService.setStage(caller, params.id, body)

export const similarVehicles: Handler<typeof leadApi.similarVehicles> = ({ caller, params }) =>
  InterestService.similarVehicles(caller, params.id)

export const timeline: Handler<typeof activityApi.list> = ({ caller, params, query }) =>
  ActivityService.list(caller, params.id, query)

export const addNote: Handler<typeof activityApi.addNote> = ({ caller, params, body }) =>
  NoteService.add(caller, params.id, body)

export const home: Handler<typeof reportApi.home> = ({ caller }) => HomeService.counts(caller)

export const report: Handler<typeof reportApi.funnel> = ({ caller, query }) => ReportService.funnel(caller, query)
