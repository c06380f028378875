import { z } from 'zod'
import { id, instant, items, text } from './common'
import { route } from './route'

/** Why a task exists. `enquiry` waits for the team's answer, and `reply` follows that answer up. */
export const TASK_CAUSES = [
  'member',
  'enquiry',
  'reply',
  'appointment',
  'appraisal',
  'car',
  'wanted',
  'reservation',
  'partnership',
  'proposal',
  'plan',
] as const
export type TaskCause = (typeof TASK_CAUSES)[number]

export const taskSchema = z.object({
  id,
  lead_id: id,
  /** Null for a task that belongs to no open opportunity, such as a delivery. */
  opportunity_id: id.nullable(),
  at: instant,
  /** In the reader's language when Forecourt set the task. */
  note: z.string().nullable(),
  cause: z.enum(TASK_CAUSES),
  /** The appointment, appraisal, car, partnership or follow-up plan that caused it. */
  record_id: id.nullable(),
})
export type Task = z.output<typeof taskSchema>

export const followUpSchema = z.object({ at: instant, note: text(500).optional() })

export const newTaskSchema = followUpSchema.extend({
  /** The new task's id, so that writes which wait offline can name it. */
  new_id: id.optional(),
})

export const taskOutcomeSchema = z.object({
  outcome: text(2000).optional(),
  kind: z.enum(['follow_up', 'call']).default('follow_up'),
  /** The seller spoke with the customer, which moves a lead from New to Contacted. */
  reached: z.boolean().optional(),
  next: newTaskSchema.optional(),
  /** When it was done, for a write that waited offline. */
  written_at: instant.optional(),
})

/** Finishing a task answers with its lead, so it is among the leads' routes. */
export const taskApi = {
  list: route({
    method: 'get',
    path: '/leads/{id}/tasks',
    summary: "A lead's open tasks, earliest first",
    access: 'member',
    response: items(taskSchema),
  }),
  create: route({
    method: 'post',
    path: '/leads/{id}/tasks',
    summary: 'Add a task beside those that the lead has',
    access: 'member',
    body: newTaskSchema,
    response: taskSchema,
    creates: true,
  }),
  change: route({
    method: 'patch',
    path: '/tasks/{id}',
    summary: 'Snooze or reword a task; 409 task_ended once it is over',
    access: 'member',
    body: followUpSchema.partial(),
    response: taskSchema,
  }),
}
