import { z } from 'zod'
import { requiredText } from './common'
import { photoSchema } from './media'
import { clientId } from './messages'
import { proposalSchema } from './proposals'
import { figuresSchema } from './proposalTerms'
import { route } from './route'

/** A proposal as its link shows it. It names neither the customer nor their car. */
export const publicProposalSchema = figuresSchema.extend({
  ...proposalSchema.pick({
    vehicle_id: true,
    vehicle_title: true,
    vehicle_version: true,
    vehicle_mileage: true,
    valid_until: true,
    preferred_term_months: true,
    author_name: true,
  }).shape,
  photo: photoSchema.nullable(),
  accepted: z.boolean(),
})
export type PublicProposal = z.output<typeof publicProposalSchema>

export const proposalQuestionSchema = z.object({ question: requiredText(2000), client_id: clientId.optional() })

/**
 * Each takes the last part of a proposal's `public_url` as its Bearer token, and answers 410 once the link has closed.
 */
export const proposalLinkApi = {
  open: route({
    method: 'post',
    path: '/public/{slug}/proposal/open',
    summary: 'The proposal that the Bearer token opens. The seller is told the first time that a person does',
    access: 'public',
    response: publicProposalSchema,
  }),
  choose: route({
    method: 'post',
    path: '/public/{slug}/proposal/choice',
    summary: 'Say which option the customer prefers; 0 for a cash offer. It accepts nothing',
    access: 'public',
    body: z.object({ term_months: z.int().min(0) }),
    response: publicProposalSchema,
  }),
  ask: route({
    method: 'post',
    path: '/public/{slug}/proposal/questions',
    summary: 'Ask the seller about the proposal, once for a client_id',
    access: 'public',
    body: proposalQuestionSchema,
    response: publicProposalSchema,
  }),
}
