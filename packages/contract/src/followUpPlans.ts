import { z } from 'zod'
import { id, instant, items, requiredText } from './common'
import { route } from './route'

/** A plan for an `open` lead ends when they answer or the lead closes. One for `after_sale` runs to its end. */
export const PLAN_KINDS = ['open', 'after_sale'] as const
export type PlanKind = (typeof PLAN_KINDS)[number]

export const MOST_PLANS = 12
export const MOST_PLAN_STEPS = 12

const stepSchema = z.object({ days: z.int().min(0).max(1830), note: requiredText(200) })

export const planFieldsSchema = z.object({
  name: requiredText(60),
  kind: z.enum(PLAN_KINDS),
  /** It starts by itself once an enquiry is answered, or with a win. One plan of each kind can be automatic. */
  automatic: z.boolean(),
  steps: z.array(stepSchema).min(1).max(MOST_PLAN_STEPS),
})
export type PlanFields = z.output<typeof planFieldsSchema>

export const followUpPlanSchema = z.object({
  id,
  name: z.string(),
  kind: z.enum(PLAN_KINDS),
  automatic: z.boolean(),
  /** `at` is when the step would be due if the plan started now. */
  steps: z.array(z.object({ days: z.int(), note: z.string(), at: instant })),
})
export type FollowUpPlan = z.output<typeof followUpPlanSchema>

export const followUpPlanApi = {
  list: route({
    method: 'get',
    path: '/follow-up-plans',
    summary: "The follow-up plans; the starter set is in the reader's language",
    access: 'member',
    response: items(followUpPlanSchema),
  }),
  create: route({
    method: 'post',
    path: '/follow-up-plans',
    summary: 'Add a follow-up plan',
    access: 'owner',
    body: planFieldsSchema,
    response: followUpPlanSchema,
    creates: true,
  }),
  change: route({
    method: 'patch',
    path: '/follow-up-plans/{id}',
    summary: 'Edit a follow-up plan; the tasks that it has made stay',
    access: 'owner',
    body: planFieldsSchema.partial(),
    response: followUpPlanSchema,
  }),
  remove: route({
    method: 'delete',
    path: '/follow-up-plans/{id}',
    summary: 'Delete a follow-up plan; the tasks that it has made stay',
    access: 'owner',
  }),
}
