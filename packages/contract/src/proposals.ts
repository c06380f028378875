import { z } from 'zod'
import { cents, id, instant, localDate, page, pageQuery, price } from './common'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

export const PROPOSAL_STATES = ['sent', 'accepted', 'declined'] as const

export const newProposalSchema = z.object({
  vehicle_id: id,
  price_cents: price,
  down_cents: cents,
  term_months: z.int(),
  monthly_rate_pct: z.number(),
})

export const proposalSchema = z.object({
  id,
  lead_id: id,
  vehicle_id: id,
  vehicle: vehicleSummarySchema,
  price_cents: cents,
  down_cents: cents,
  term_months: z.int(),
  monthly_rate_pct: z.number(),
  installment_cents: cents,
  total_cents: cents,
  state: z.enum(PROPOSAL_STATES),
  valid_until: localDate,
  created_at: instant,
})
export type Proposal = z.output<typeof proposalSchema>

export const proposalApi = {
  list: route({ method: 'get', path: '/leads/{id}/proposals', summary: 'A lead\'s proposals, newest first', access: 'member', query: pageQuery, response: page(proposalSchema) }),
  create: route({ method: 'post', path: '/leads/{id}/proposals', summary: 'Save a proposal', access: 'member', body: newProposalSchema, response: proposalSchema, creates: true }),
}
