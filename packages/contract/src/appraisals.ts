import { PHOTO_LIMITS } from '@forecourt/rules'
import { z } from 'zod'
import { cents, id, instant, leadContact, page, pageQuery, personName, phone } from './common'
import { amendable, formId } from './conversations'
import { photoSchema, storageKey } from './media'
import { route } from './route'
import { carFields } from './vehicles'

export const APPRAISAL_INTENTS = ['sell', 'trade_in'] as const
export const APPRAISAL_STATES = ['new', 'reviewing', 'offered', 'closed'] as const

const offer = { ...carFields, intent: z.enum(APPRAISAL_INTENTS) }

const photoKeys = z.array(storageKey).max(PHOTO_LIMITS.appraisal.count).default([])

/** A member's appraisal of a lead's car. Its photos are uploaded with `use=appraisal`. */
export const walkInAppraisalSchema = z.object({ ...offer, offered_cents: cents.nullish(), photo_keys: photoKeys })

export const newAppraisalSchema = z.object({
  name: personName,
  phone,
  ...offer,
  photo_keys: photoKeys,
  client_id: formId,
  amendable,
})

export const appraisalSchema = z.object({
  id,
  business_id: id,
  lead_id: id,
  lead: leadContact,
  ...offer,
  offered_cents: cents.nullable(),
  state: z.enum(APPRAISAL_STATES),
  /** Their addresses are signed, and expire. */
  photos: z.array(photoSchema),
  created_at: instant,
})
export type Appraisal = z.output<typeof appraisalSchema>

export const appraisalApi = {
  list: route({
    method: 'get',
    path: '/appraisals',
    summary: 'Appraisal requests, newest first',
    access: 'member',
    query: pageQuery.extend({ state: z.enum(APPRAISAL_STATES).optional(), lead_id: id.optional() }),
    response: page(appraisalSchema),
  }),
  create: route({
    method: 'post',
    path: '/leads/{id}/appraisals',
    summary: "Appraise a customer's car",
    access: 'member',
    body: walkInAppraisalSchema,
    response: appraisalSchema,
    creates: true,
  }),
  read: route({
    method: 'get',
    path: '/appraisals/{id}',
    summary: 'One appraisal request',
    access: 'member',
    response: appraisalSchema,
  }),
  change: route({
    method: 'patch',
    path: '/appraisals/{id}',
    summary: 'Set the offered value or the state',
    access: 'member',
    body: z
      .object({
        offered_cents: cents.nullable(),
        state: z.enum(APPRAISAL_STATES),
        expected_state: z.enum(APPRAISAL_STATES),
      })
      .partial(),
    response: appraisalSchema,
  }),
  submit: route({
    method: 'post',
    path: '/public/{slug}/appraisals',
    summary: 'Sell my car',
    access: 'public',
    body: newAppraisalSchema,
    response: appraisalSchema.pick({ id: true, state: true }),
    creates: true,
  }),
}
