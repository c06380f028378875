import { z } from 'zod'
import { id, instant, page, pageQuery, requiredText } from './common'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

export const ACTIVITY_KINDS = [
  'note',
  'message',
  'stage_change',
  'appointment',
  'appraisal',
  'proposal',
  'call',
  'assignment',
  'handoff',
  'follow_up',
  'stock',
  'wanted',
  'reservation',
] as const
export type ActivityKind = (typeof ACTIVITY_KINDS)[number]

export const activitySchema = z.object({
  id,
  lead_id: id,
  kind: z.enum(ACTIVITY_KINDS),
  /** What a person typed, or Forecourt's own words in the reader's language. */
  body: z.string(),
  /** Where it came from, such as the Story that brought an enquiry. */
  origin: z.string().nullable(),
  /** True for a member's message that has failed, or has not gone out yet. */
  unsent: z.boolean(),
  /** A message that the customer wrote, and neither a member nor the chatbot. */
  from_customer: z.boolean(),
  story_id: id.nullable(),
  author_member_id: id.nullable(),
  author_name: z.string().nullable(),
  /** The proposal, appointment, appraisal or conversation that it is about. */
  record_id: id.nullable(),
  /** The cars that it names, such as similar ones in stock. */
  vehicles: z.array(vehicleSummarySchema),
  created_at: instant,
})
export type Activity = z.output<typeof activitySchema>

export const newNoteSchema = z.object({
  body: requiredText(5000),
  kind: z.enum(['note', 'call']).default('note'),
  /** When it was written, for a note that waited offline. */
  written_at: instant.optional(),
})

export const activityApi = {
  list: route({
    method: 'get',
    path: '/leads/{id}/activities',
    summary: 'The timeline, newest first',
    access: 'member',
    query: pageQuery,
    response: page(activitySchema),
  }),
  addNote: route({
    method: 'post',
    path: '/leads/{id}/activities',
    summary: 'Add a note or log a call',
    access: 'member',
    body: newNoteSchema,
    response: activitySchema,
    creates: true,
  }),
}
