import { z } from 'zod'
import { id, requiredText } from './common'
import { leadListFilterSchema } from './leadFilters'
import { route } from './route'
import { followUpSchema } from './tasks'
import { fault } from './validation'

export const MOST_BULK_LEADS = 5000

const bulkActionSchema = z
  .object({
    assigned_member_id: id,
    follow_up: followUpSchema,
    lost_reason: requiredText(500),
    in_funnel: z.boolean(),
  })
  .partial()
export type BulkAction = z.output<typeof bulkActionSchema>

const bulkChangeSchema = bulkActionSchema.extend({ ids: z.array(id).min(1).max(MOST_BULK_LEADS) }).refine(
  (change) => Object.keys(bulkActionSchema.shape).filter((name) => name in change).length === 1,
  fault(
    {
      en: 'Give exactly one of assigned_member_id, follow_up, lost_reason and in_funnel',
      pt: 'Informe só um entre assigned_member_id, follow_up, lost_reason e in_funnel',
      es: 'Indica solo uno entre assigned_member_id, follow_up, lost_reason e in_funnel',
    },
    'ids',
  ),
)

export const leadBulkApi = {
  matching: route({
    method: 'get',
    path: '/leads/ids',
    summary: 'The ids of the first 5,000 leads that `GET /leads` lists, and whether there are more',
    access: 'member',
    query: leadListFilterSchema,
    response: z.object({ ids: z.array(id), has_more: z.boolean() }),
  }),
  change: route({
    method: 'post',
    path: '/leads/bulk',
    summary: 'Assign, reschedule, lose or take out many leads: one batch at once, and the rest in the background',
    access: 'member',
    body: bulkChangeSchema,
    response: z.object({
      id,
      /** The leads that it acts on, and those that it does not fit or that the caller may not see. */
      count: z.int(),
      skipped: z.int(),
      finished: z.boolean(),
    }),
  }),
  undo: route({
    method: 'post',
    path: '/leads/bulk/{id}/undo',
    summary: "Take back one's own change of many leads within ten minutes, except where a lead has changed since",
    access: 'member',
    /** `left_alone` counts the leads that have changed since, among those reached so far. */
    response: z.object({ left_alone: z.int(), finished: z.boolean() }),
  }),
}
