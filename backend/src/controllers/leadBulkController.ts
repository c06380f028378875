import type { leadApi, leadBulkApi } from '@forecourt/contract'
import * as BulkService from '@/services/leads/bulk/BulkService'
import * as CountService from '@/services/leads/lists/CountService'
import type { Handler } from './handler'

export const matching: Handler<typeof leadBulkApi.matching> = ({ caller, query }) =>
  CountService.matchingIds(caller, query)

export const change: Handler<typeof leadBulkApi.change> = ({ caller, body }) => BulkService.start(caller, body)

export const undo: Handler<typeof leadBulkApi.undo> = ({ caller, params }) => BulkService.undo(caller, params.id)

export const dueCounts: Handler<typeof leadApi.dueCounts> = ({ caller, query }) => CountService.dueCounts(caller, query)

export const colleaguesInterest: Handler<typeof leadApi.colleaguesInterest> = ({ caller, params }) =>
  CountService.colleaguesInterest(caller, params.id)
