import { z } from 'zod'
import { id, instant, localDate, page, pageQuery, text } from './common'
import { cashTerms, figuresSchema, financedTerms, termMonths } from './proposalTerms'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

/** `sent` is any proposal that awaits its answer; `shared_at` tells whether it has gone out. */
export const PROPOSAL_STATES = ['sent', 'accepted', 'declined', 'withdrawn'] as const
export type ProposalState = (typeof PROPOSAL_STATES)[number]

/** How long a proposal holds when no date is given. */
export const PROPOSAL_DAYS = 7

const particulars = {
  vehicle_id: id,
  /** The customer's own car, as the proposal names it. */
  trade_in_title: text(160).optional(),
  /** In the business's zone, that day included. */
  valid_until: localDate.optional(),
  /** The proposal that this one replaces. */
  revises_id: id.optional(),
}

export const newProposalSchema = z.discriminatedUnion('kind', [
  financedTerms.safeExtend(particulars),
  cashTerms.safeExtend(particulars),
])
export type NewProposal = z.output<typeof newProposalSchema>

export const proposalSchema = z.object({
  id,
  lead_id: id,
  vehicle_id: id,
  /** The car as it is now. */
  vehicle: vehicleSummarySchema.extend({ deleted: z.boolean() }),
  /** Its name, version and mileage when the proposal was made. */
  vehicle_title: z.string(),
  vehicle_version: z.string(),
  vehicle_mileage: z.int(),
  ...figuresSchema.shape,
  trade_in_title: z.string(),
  state: z.enum(PROPOSAL_STATES),
  valid_until: localDate,
  /** The proposal that revised this one, or was accepted for the same car. This one can then not be accepted. */
  replaced_by_id: id.nullable(),
  /** The customer's page. Whoever has the address can open it. */
  public_url: z.string(),
  shared_at: instant.nullable(),
  /** When a person first opened the customer's page. */
  opened_at: instant.nullable(),
  /** The option that the customer chose there; 0 for a cash offer. */
  preferred_term_months: z.int().nullable(),
  author_name: z.string(),
  created_at: instant,
})
export type Proposal = z.output<typeof proposalSchema>

export const proposalApi = {
  list: route({
    method: 'get',
    path: '/leads/{id}/proposals',
    summary: "A lead's proposals, newest first",
    access: 'member',
    query: pageQuery,
    response: page(proposalSchema),
  }),
  create: route({
    method: 'post',
    path: '/leads/{id}/proposals',
    summary: 'Save a proposal, whose figures the server computes',
    access: 'member',
    body: newProposalSchema,
    response: proposalSchema,
    creates: true,
  }),
  read: route({
    method: 'get',
    path: '/proposals/{id}',
    summary: 'One proposal',
    access: 'member',
    response: proposalSchema,
  }),
  answer: route({
    method: 'patch',
    path: '/proposals/{id}',
    summary: "Record the customer's answer, or withdraw the proposal; its options never change",
    access: 'member',
    body: z.strictObject({
      state: z.enum(PROPOSAL_STATES),
      expected_state: z.enum(PROPOSAL_STATES).optional(),
      /** The option that is accepted. Left out, it is the one that the customer prefers, or else the main one. */
      term_months: termMonths.optional(),
    }),
    response: proposalSchema,
  }),
  markShared: route({
    method: 'post',
    path: '/proposals/{id}/shared',
    summary: 'Record that the proposal went to the customer',
    access: 'member',
    response: proposalSchema,
  }),
}
