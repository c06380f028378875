import { PARTNERSHIP_STATES } from '@forecourt/rules'
import { z } from 'zod'
import { cents, id, instant, page, pageQuery, price, searchText, text } from './common'
import { route } from './route'
import { publicVehicleSchema, storeSchema } from './storefront'
import { vehicleSummarySchema } from './vehicles'

export const partnerTermsSchema = z.object({
  enabled: z.boolean(),
  commission_pct: z.number().min(0).max(100),
  notes: text(2000).default(''),
})
export type PartnerTerms = z.output<typeof partnerTermsSchema>

/** It has only its first photo; the others are at its `storefront_url`. */
export const partnerVehicleSchema = publicVehicleSchema.extend({
  business: storeSchema.pick({ name: true, city: true, currency: true, distance_unit: true }),
  commission_pct: z.number(),
  notes: z.string(),
  /** The reader's business's open request or deal on this car. */
  partnership_id: id.nullable(),
})
export type PartnerVehicle = z.output<typeof partnerVehicleSchema>

export const partnershipSchema = z.object({
  id,
  vehicle_id: id,
  vehicle: vehicleSummarySchema,
  currency: z.string(),
  owner_business_id: id,
  requester_business_id: id,
  /** The other side. */
  partner_name: z.string(),
  /** The seller who asked. */
  requester_name: z.string(),
  /** The reader's own side's lead, if they may see it. */
  lead_id: id.nullable(),
  state: z.enum(PARTNERSHIP_STATES),
  /** The car's business's present terms while requested; fixed at acceptance. */
  commission_pct: z.number(),
  /** The rate when the request was made. */
  requested_pct: z.number(),
  /** Only of a deal that was won. */
  sale_price_cents: cents.nullable(),
  commission_cents: cents.nullable(),
  commission_state: z.enum(['none', 'due', 'paid']),
  created_at: instant,
})
export type Partnership = z.output<typeof partnershipSchema>

export const partnershipApi = {
  terms: route({
    method: 'get',
    path: '/partner-terms',
    summary: "The business's terms",
    access: 'member',
    response: partnerTermsSchema,
  }),
  saveTerms: route({
    method: 'put',
    path: '/partner-terms',
    summary: 'Set the terms',
    access: 'owner',
    body: partnerTermsSchema,
    response: partnerTermsSchema,
  }),
  changeTerms: route({
    method: 'patch',
    path: '/partner-terms',
    summary: 'Change some of the terms',
    access: 'owner',
    body: partnerTermsSchema.extend({ notes: text(2000) }).partial(),
    response: partnerTermsSchema,
  }),
  stock: route({
    method: 'get',
    path: '/partner-stock',
    summary: "Other businesses' eligible cars",
    access: 'member',
    query: pageQuery.extend({ q: searchText.optional() }),
    response: page(partnerVehicleSchema),
  }),
  list: route({
    method: 'get',
    path: '/partnerships',
    summary: 'Requests and deals, newest first',
    access: 'member',
    query: pageQuery.extend({
      vehicle_id: id.optional(),
      /** The lead that a deal gave the car's business. */
      lead_id: id.optional(),
      state: z.enum(PARTNERSHIP_STATES).optional(),
    }),
    response: page(partnershipSchema),
  }),
  request: route({
    method: 'post',
    path: '/partnerships',
    summary: 'Request a partnership',
    access: 'member',
    body: z.object({
      vehicle_id: id,
      lead_id: id.optional(),
      /** The rate that the caller saw; 409 `stale` when the terms have changed since. */
      expected_commission_pct: z.number().min(0).max(100).optional(),
    }),
    response: partnershipSchema,
    creates: true,
  }),
  read: route({
    method: 'get',
    path: '/partnerships/{id}',
    summary: 'One request or deal',
    access: 'member',
    response: partnershipSchema,
  }),
  withdraw: route({
    method: 'post',
    path: '/partnerships/{id}/withdraw',
    summary: 'Close an open request or deal as lost; only for the business that asked',
    access: 'member',
    response: partnershipSchema,
  }),
  change: route({
    method: 'patch',
    path: '/partnerships/{id}',
    summary: "Accept, reject, close or mark paid; only for the car's business",
    access: 'member',
    response: partnershipSchema,
    body: z
      .object({
        state: z.enum(PARTNERSHIP_STATES),
        expected_state: z.enum(PARTNERSHIP_STATES),
        expected_commission_pct: z.number().min(0).max(100),
        sale_price_cents: price,
        /** As in any sale of a car that is reserved for a customer. */
        reservation_id: id,
        commission_state: z.enum(['due', 'paid']),
      })
      .partial(),
  }),
}
