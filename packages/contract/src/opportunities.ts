import { STAGES } from '@forecourt/rules'
import { z } from 'zod'
import { cents, id, instant, items, page, pageQuery } from './common'
import { LEAD_SOURCES } from './leadFilters'
import { MOST_LEAD_VEHICLES } from './leads'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

/** How an opportunity closed. One that was `withdrawn` was taken out of the funnel, which is no loss. */
export const OPPORTUNITY_OUTCOMES = ['won', 'lost', 'withdrawn'] as const
export type OpportunityOutcome = (typeof OPPORTUNITY_OUTCOMES)[number]

export const opportunitySchema = z.object({
  id,
  lead_id: id,
  /** Its seller; once it is closed, the seller at that time. */
  member_id: id.nullable(),
  source: z.enum(LEAD_SOURCES),
  source_label: z.string().nullable(),
  story_id: id.nullable(),
  stage: z.enum(STAGES),
  /** Null while it is open. */
  outcome: z.enum(OPPORTUNITY_OUTCOMES).nullable(),
  lost_reason: z.string().nullable(),
  vehicle_ids: z.array(id),
  vehicles: z.array(vehicleSummarySchema),
  created_at: instant,
  closed_at: instant.nullable(),
})
export type Opportunity = z.output<typeof opportunitySchema>

export const purchaseSchema = z.object({
  /** Null for a purchase that was imported, which is in no report. */
  sale_id: id.nullable(),
  opportunity_id: id.nullable(),
  vehicle_id: id.nullable(),
  /** Null when no car was named. */
  vehicle_title: z.string().nullable(),
  price_cents: cents.nullable(),
  bought_at: instant.nullable(),
  seller_name: z.string().nullable(),
})
export type Purchase = z.output<typeof purchaseSchema>

/** A car whose status is `sold` went to no buyer: winning with it names the buyer, and its price stays. */
export const winChoiceSchema = z.object({ vehicle: vehicleSummarySchema, price_cents: cents })
export type WinChoice = z.output<typeof winChoiceSchema>

export const opportunityApi = {
  list: route({
    method: 'get',
    path: '/leads/{id}/opportunities',
    summary: "A lead's passes through the funnel, newest first",
    access: 'member',
    query: pageQuery,
    response: page(opportunitySchema),
  }),
  create: route({
    method: 'post',
    path: '/leads/{id}/opportunities',
    summary: 'Start an opportunity in New; 409 already_open while there is one',
    access: 'member',
    body: z.object({ vehicle_ids: z.array(id).max(MOST_LEAD_VEHICLES).optional() }),
    response: opportunitySchema,
    creates: true,
  }),
  purchases: route({
    method: 'get',
    path: '/leads/{id}/purchases',
    summary: 'What a customer has bought, newest first',
    access: 'member',
    response: items(purchaseSchema),
  }),
  winChoices: route({
    method: 'get',
    path: '/leads/{id}/win-choices',
    summary: 'The cars and prices that a lead can be won with; Won starts from the first',
    access: 'member',
    response: items(winChoiceSchema),
  }),
  undoSale: route({
    method: 'post',
    path: '/sales/{id}/undo',
    summary: 'Undo a sale: its car returns to stock, and its opportunity reopens unless it holds another',
    access: 'owner',
  }),
}
