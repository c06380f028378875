import { carQueryKeys, type Phrase, STAGES } from '@forecourt/rules'
import { z } from 'zod'
import { cents, email, flag, id, instant, items, page, pageQuery, personName, price, text } from './common'
import { MOST_PLAN_STEPS } from './followUpPlans'
import { LEAD_SORTS, LEAD_SOURCES, leadFilterSchema, leadListFilterSchema } from './leadFilters'
import { sourceLabel } from './leadSources'
import { route } from './route'
import { newTaskSchema, taskOutcomeSchema } from './tasks'
import { fault } from './validation'
import { carFields, saleFields, vehicleSummarySchema } from './vehicles'

export const MOST_LEAD_VEHICLES = 50

/** The car that a customer is looking for. The words find a car as a search of the storefront does. */
export const wantedSchema = z.object({
  words: text(80).refine(
    (words) => carQueryKeys(words).length > 0,
    fault({
      en: 'Enter a make, a model or a kind of car',
      pt: 'Digite uma marca, um modelo ou um tipo de carro',
      es: 'Escribe una marca, un modelo o un tipo de coche',
    }),
  ),
  max_price_cents: price.nullish(),
  min_year: carFields.year.nullish(),
})
export type Wanted = z.output<typeof wantedSchema>

export const leadSchema = z.object({
  id,
  business_id: id,
  assigned_member_id: id.nullable(),
  name: z.string(),
  /** E.164. Empty for a lead that has only an e-mail, and for a partner's lead. */
  phone: z.string(),
  /** Second phones, and those of leads merged into this one. */
  other_phones: z.array(z.string()),
  email: z.string().nullable(),
  /** False for a past customer, whose stage reads `won` if they bought and `contacted` if not. */
  in_funnel: z.boolean(),
  /** The current opportunity, to which the source, stage, cars and value belong. */
  opportunity_id: id.nullable(),
  source: z.enum(LEAD_SOURCES),
  /** The dealer's own name for where it came from, such as a marketplace. */
  source_label: z.string().nullable(),
  stage: z.enum(STAGES),
  /** When it was won or lost. */
  closed_at: instant.nullable(),
  lost_reason: z.string().nullable(),
  /** The earliest open task, which `next_action_at` and `next_action_note` describe. */
  next_task_id: id.nullable(),
  task_count: z.int(),
  /** The follow-up plan that has steps left. */
  plan_id: id.nullable(),
  next_action_at: instant.nullable(),
  /** In the reader's language when Forecourt set the follow-up. */
  next_action_note: z.string().nullable(),
  vehicle_ids: z.array(id),
  vehicles: z.array(vehicleSummarySchema),
  wanted: wantedSchema.nullable(),
  /** What it was won for, else the price that Won would start from. */
  value_cents: cents,
  /** The car bought, while the lead is won. */
  sold_vehicle_id: id.nullable(),
  /** In every opportunity, and before Forecourt. */
  purchase_count: z.int(),
  /** They asked not to be contacted, so Forecourt sets no task that they did not ask for. */
  do_not_contact: z.boolean(),
  /** The start of the latest message, note or call. A reply that has not gone out does not count. */
  last_word: z.object({ body: z.string(), at: instant, from_customer: z.boolean() }).nullable(),
  /** When something was last said, booked or offered. */
  quiet_since: instant,
  created_at: instant,
})
export type Lead = z.output<typeof leadSchema>

export const leadFieldsSchema = z.object({
  name: personName,
  /** As typed; the server reads it by the business's country. It may be empty when there is an e-mail. */
  phone: text(40).optional(),
  email: email.nullable().optional(),
  vehicle_ids: z.array(id).max(MOST_LEAD_VEHICLES).optional(),
  wanted: wantedSchema.nullish(),
  assigned_member_id: id.optional(),
  /** A name that the business already uses keeps its spelling. */
  source_label: sourceLabel.nullable().optional(),
})

export const PHONE_OR_EMAIL: Phrase = {
  en: 'Enter a phone or an e-mail',
  pt: 'Digite um telefone ou um e-mail',
  es: 'Escribe un teléfono o un correo',
}

export const newLeadSchema = leadFieldsSchema
  .extend({
    /** The new lead's id, so that writes which wait offline can name it. A known customer keeps their own. */
    new_id: id.optional(),
  })
  .refine((lead) => Boolean(lead.phone || lead.email), fault(PHONE_OR_EMAIL, 'phone'))

export const stageChangeSchema = z
  .object({
    stage: z.enum(STAGES),
    /** The stage that the caller saw; 409 `stale` when the lead has moved since. */
    expected_stage: z.enum(STAGES).optional(),
    /** Out of Lost: true takes the loss back, false starts a new opportunity. Absent: true for ten minutes. */
    reopen: z.boolean().optional(),
    reason: text(500).optional(),
    vehicle_id: id.optional(),
    ...saleFields,
  })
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
    summary: 'Leads by next follow-up, none last; those of stage won or lost, latest first',
    access: 'member',
    query: pageQuery.extend({
      ...leadListFilterSchema.shape,
      sort: z.enum(LEAD_SORTS).optional(),
      /** It holds only with a `sort`. */
      descending: flag.optional(),
    }),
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
  dueCounts: route({
    method: 'get',
    path: '/leads/due-counts',
    summary: 'How many leads each list of follow-ups holds',
    access: 'member',
    query: leadListFilterSchema.pick({ assigned_member_id: true, mine: true }),
    response: z.object({ overdue: z.int(), today: z.int(), upcoming: z.int(), none: z.int(), after_sale: z.int() }),
  }),
  colleaguesInterest: route({
    method: 'get',
    path: '/vehicles/{id}/colleagues-interest',
    summary: 'Whether a customer whom the caller may not see has asked about a car',
    access: 'member',
    response: z.object({ asked: z.boolean() }),
  }),
  create: route({
    method: 'post',
    path: '/leads',
    summary:
      'Add a lead, or a new opportunity for a closed one; 409 duplicate_phone or duplicate_email has details.lead_id if the caller may open that lead',
    access: 'member',
    body: newLeadSchema,
    response: leadSchema,
    creates: true,
  }),
  read: route({
    method: 'get',
    path: '/leads/{id}',
    summary: 'One lead; the id of one that was merged gives the lead that stayed',
    access: 'member',
    response: leadSchema,
  }),
  change: route({
    method: 'patch',
    path: '/leads/{id}',
    summary: 'Edit, assign, or take out of the funnel',
    access: 'member',
    body: leadFieldsSchema
      .extend({
        in_funnel: z.boolean(),
        do_not_contact: z.boolean(),
        /** These two leave alone the cars that a colleague has added meanwhile. */
        add_vehicle_ids: z.array(id).max(MOST_LEAD_VEHICLES),
        remove_vehicle_ids: z.array(id).max(MOST_LEAD_VEHICLES),
      })
      .partial(),
    response: leadSchema,
  }),
  erase: route({
    method: 'delete',
    path: '/leads/{id}',
    summary: 'Erase a customer and their records; their sales and losses stay in the report, unnamed',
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
    summary: 'Move the earliest task, or add one; without a note, the present one stays',
    access: 'member',
    body: newTaskSchema.extend({
      /** The task that the caller saw. If it has ended meanwhile, a new one is added. */
      task_id: id.optional(),
    }),
    response: leadSchema,
  }),
  completeFollowUp: route({
    method: 'post',
    path: '/leads/{id}/follow-up/done',
    summary: 'Finish the earliest task, with its outcome and the next step',
    access: 'member',
    body: taskOutcomeSchema.extend({
      /** The task that the caller saw, in place of the earliest; null finishes none. */
      task_id: id.nullable().optional(),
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
  finishTask: route({
    method: 'post',
    path: '/tasks/{id}/done',
    summary: 'Finish a task. If it has ended meanwhile, the outcome and next step are still kept',
    access: 'member',
    body: taskOutcomeSchema,
    response: leadSchema,
  }),
  startPlan: route({
    method: 'post',
    path: '/leads/{id}/plan',
    summary: "Make a follow-up plan's tasks, in place of those left of another",
    access: 'member',
    body: z.object({
      plan_id: id,
      /** The places of the steps to leave out, from 0. */
      skipped_steps: z.array(z.int().min(0).max(MOST_PLAN_STEPS)).max(MOST_PLAN_STEPS).optional(),
    }),
    response: leadSchema,
  }),
  stopPlan: route({
    method: 'post',
    path: '/leads/{id}/plan/stop',
    summary: 'End the steps that are left of a follow-up plan',
    access: 'member',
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
