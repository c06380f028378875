import { type Phrase, STAGES } from '@forecourt/rules'
import { z } from 'zod'
import { cents, email, id, instant, items, page, pageQuery, personName, phone, searchText, text } from './common'
import { route } from './route'
import { fault } from './validation'
import { saleFields, vehicleSummarySchema } from './vehicles'

export const LEAD_SOURCES = ['manual', 'storefront', 'chatbot', 'appraisal', 'partner', 'import'] as const
export type LeadSource = (typeof LEAD_SOURCES)[number]

export const LEAD_SOURCE_NAMES: Record<LeadSource, Phrase> = {
  manual: { en: 'Added by hand', pt: 'Cadastro manual', es: 'Añadido a mano' },
  storefront: { en: 'Storefront', pt: 'Vitrine', es: 'Escaparate' },
  chatbot: { en: 'Chatbot', pt: 'Chatbot', es: 'Chatbot' },
  appraisal: { en: 'Appraisal', pt: 'Avaliação', es: 'Tasación' },
  partner: { en: 'Partner', pt: 'Parceiro', es: 'Socio' },
  import: { en: 'Imported', pt: 'Importado', es: 'Importado' },
}

/** `today` is what is left of the business's day, and `upcoming` what comes after it. Only open leads are ever due. */
export const DUE_FILTERS = ['overdue', 'today', 'upcoming', 'none'] as const
export type DueFilter = (typeof DUE_FILTERS)[number]

export const MOST_LEAD_VEHICLES = 50

export const leadSchema = z.object({
  id,
  business_id: id,
  assigned_member_id: id.nullable(),
  name: z.string(),
  /** E.164. Empty only for a partner's lead, whose customer stays with the partner. */
  phone: z.string(),
  /** The phones of leads merged into this one. */
  other_phones: z.array(z.string()),
  email: z.string().nullable(),
  source: z.enum(LEAD_SOURCES),
  stage: z.enum(STAGES),
  lost_reason: z.string().nullable(),
  next_action_at: instant.nullable(),
  /** In the reader's language when Forecourt set the follow-up. */
  next_action_note: z.string().nullable(),
  vehicle_ids: z.array(id),
  vehicles: z.array(vehicleSummarySchema),
  /** The sale price if won, else the latest proposal's price, else the first vehicle's asking price. */
  value_cents: cents,
  /** The car bought, while the lead is won. */
  sold_vehicle_id: id.nullable(),
  created_at: instant,
})
export type Lead = z.output<typeof leadSchema>

export const newLeadSchema = z.object({
  name: personName,
  phone,
  email: email.nullable().optional(),
  vehicle_ids: z.array(id).max(MOST_LEAD_VEHICLES).optional(),
  assigned_member_id: id.optional(),
})

export const stageChangeSchema = z
  .object({ stage: z.enum(STAGES), reason: text(500).optional(), vehicle_id: id.optional(), ...saleFields })
  .refine(
    (change) => change.stage !== 'lost' || Boolean(change.reason),
    fault(
      {
        en: 'Say why the lead was lost',
        pt: 'Diga por que o lead foi perdido',
        es: 'Indica por qué se perdió el contacto',
      },
      'reason',
    ),
  )
  .refine(
    (change) => !change.partnership_id || Boolean(change.vehicle_id),
    fault(
      {
        en: 'Say which car was sold through the partner',
        pt: 'Diga qual carro foi vendido pelo parceiro',
        es: 'Indica qué coche se vendió a través del socio',
      },
      'vehicle_id',
    ),
  )

export const followUpSchema = z.object({ at: instant, note: text(500).optional() })

export const leadFilterSchema = z.object({
  q: searchText.optional(),
  source: z.enum(LEAD_SOURCES).optional(),
  assigned_member_id: id.optional(),
  due: z.enum(DUE_FILTERS).optional(),
  vehicle_id: id.optional(),
})
export type LeadFilter = z.output<typeof leadFilterSchema>

/** A column's `next_cursor` continues at `GET /leads?stage=` with the same filters. */
export const boardColumnSchema = page(leadSchema).extend({
  stage: z.enum(STAGES),
  count: z.int(),
  value_cents: z.number(),
})
export type BoardColumn = z.output<typeof boardColumnSchema>

export const leadApi = {
  list: route({
    method: 'get',
    path: '/leads',
    summary: 'Leads by next follow-up, none last',
    access: 'member',
    query: pageQuery.extend({ ...leadFilterSchema.shape, stage: z.enum(STAGES).optional() }),
    response: page(leadSchema),
  }),
  board: route({
    method: 'get',
    path: '/leads/board',
    summary: 'The funnel, with the first 10 cards of each column',
    access: 'member',
    query: leadFilterSchema,
    response: z.object({ columns: z.array(boardColumnSchema) }),
  }),
  create: route({
    method: 'post',
    path: '/leads',
    summary: 'Add a lead; 409 duplicate_phone has details.lead_id if the caller may open that lead',
    access: 'member',
    body: newLeadSchema,
    response: leadSchema,
    creates: true,
  }),
  read: route({ method: 'get', path: '/leads/{id}', summary: 'One lead', access: 'member', response: leadSchema }),
  change: route({
    method: 'patch',
    path: '/leads/{id}',
    summary: 'Edit or assign',
    access: 'member',
    body: newLeadSchema.partial(),
    response: leadSchema,
  }),
  erase: route({
    method: 'delete',
    path: '/leads/{id}',
    summary: 'Erase a customer and all that hangs off them',
    access: 'owner',
  }),
  setStage: route({
    method: 'post',
    path: '/leads/{id}/stage',
    summary: 'Move in the funnel; won with a vehicle also sells it',
    access: 'member',
    body: stageChangeSchema,
    response: leadSchema,
  }),
  setFollowUp: route({
    method: 'put',
    path: '/leads/{id}/follow-up',
    summary: 'Set the next step; without a note, the present one stays',
    access: 'member',
    body: followUpSchema,
    response: leadSchema,
  }),
  completeFollowUp: route({
    method: 'post',
    path: '/leads/{id}/follow-up/done',
    summary: 'Record the outcome and the next step',
    access: 'member',
    body: z.object({
      outcome: text(2000).optional(),
      kind: z.enum(['follow_up', 'call']).default('follow_up'),
      next: followUpSchema.optional(),
    }),
    response: leadSchema,
  }),
  merge: route({
    method: 'post',
    path: '/leads/{id}/merge',
    summary: 'Merge another lead into this one',
    access: 'member',
    body: z.object({ other_id: id }),
    response: leadSchema,
  }),
  similarVehicles: route({
    method: 'get',
    path: '/leads/{id}/similar-vehicles',
    summary: 'Cars in stock like those the lead wants',
    access: 'member',
    response: items(vehicleSummarySchema),
  }),
}
