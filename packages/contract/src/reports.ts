import { STAGES } from '@forecourt/rules'
import { z } from 'zod'
import { id, localDate } from './common'
import { LEAD_SOURCES } from './leads'
import { route } from './route'

export const homeSchema = z.object({
  appointments_today: z.int(),
  overdue_follow_ups: z.int(),
  new_leads: z.int(),
  failed_publications: z.int(),
})
export type Home = z.output<typeof homeSchema>

const figures = z.object({
  /** Leads that came in during the period. */
  leads: z.int(),
  /** Deals won during the period, and their value. The whole business's include cars sold to no lead, under no seller and no source. */
  sales: z.int(),
  sales_cents: z.number(),
  median_first_reply_minutes: z.number().nullable(),
})

export const reportSchema = z.object({
  total: figures,
  /** How many of the period's leads got at least as far as each stage. */
  funnel: z.array(z.object({ stage: z.enum(STAGES), reached: z.int() })),
  by_seller: z.array(figures.extend({ member_id: id.nullable(), name: z.string() })),
  by_source: z.array(figures.extend({ source: z.enum(LEAD_SOURCES) })),
  lost_reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
})
export type Report = z.output<typeof reportSchema>

export const reportApi = {
  home: route({ method: 'get', path: '/home', summary: "Home's four counts", access: 'member', response: homeSchema }),
  funnel: route({
    method: 'get',
    path: '/reports/funnel',
    summary: 'The sales report for a period, both dates included',
    access: 'member',
    query: z.object({
      from: localDate,
      to: localDate,
      assigned_member_id: id.optional(),
      source: z.enum(LEAD_SOURCES).optional(),
    }),
    response: reportSchema,
  }),
}
