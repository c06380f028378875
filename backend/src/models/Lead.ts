import type { LeadSource } from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  falseFlag,
  nullDate,
  nullNumber,
  nullString,
  OPTIONS,
  requiredDate,
  requiredNumber,
  requiredString,
  whole,
} from './fields'

/** The `due_at` of a lead with no task, which sorts last. */
export const NEVER = new Date('9999-01-01T00:00:00Z')

/** A lead's stage as it is stored: `none` for a past customer, who is outside the funnel. */
export type LeadStage = Stage | 'none'

/** A purchase from before Forecourt. It is history, and no Sale. */
export interface PastPurchase {
  vehicle_title: string | null
  price_cents: number | null
  bought_at: Date | null
}

/** The start of the last thing that anyone said. */
export interface LastWord {
  body: Wording | string
  at: Date
  from_customer: boolean
}

/** What a customer has written since their last answer. */
export interface Unanswered {
  since: Date
  /** The start of their latest words, and when they came. */
  body: Wording | string
  at: Date
  /** They wrote during an open opportunity, so they stop waiting when it closes. */
  ends_with_close: boolean
}

/** Matches a `waiting_since` that is set. */
export const IS_WAITING = { $gte: new Date(0) }

/** The car that a customer is looking for. */
export interface WantedCar {
  words: string
  /** The words' `carQueryKeys`, in alphabetical order. */
  keys: string[]
  max_price_cents: number | null
  min_year: number | null
}

/** The customer. */
export interface LeadFacts extends BusinessOwned {
  assigned_member_id: string | null
  name: string
  /** E.164, the main one first. None for a partner's lead, or one that has only an e-mail. */
  phones: string[]
  email: string | null
  /** How they first came. */
  first_source: LeadSource
  first_source_label: string | null
  /** The current opportunity: the open one, else the one that closed. Null for a past customer. */
  opportunity_id: string | null
  past_purchases: PastPurchase[]
  /** The ids that lead here: those of merged leads, which a notice or a phone that is offline may still name. */
  merged_ids: string[]
  do_not_contact: boolean
  wanted: WantedCar | null
  /** These two follow the timeline. */
  last_word: LastWord | null
  quiet_since: Date
  unanswered: Unanswered | null
  /** The last time that an enquiry of theirs was mailed, and whose lead they were then. */
  mailed: { seller_id: string; at: Date } | null
  /** The words of its notes, for the search. Read only when selected. */
  note_words?: string[]
}

/** What lists show, sort and filter by. `summaryOf` works it out from the lead's opportunity, tasks and sales. */
export interface LeadSummary {
  source: LeadSource
  source_label: string | null
  stage: LeadStage
  closed_at: Date | null
  lost_reason: Wording | string | null
  vehicle_ids: string[]
  value_cents: number
  sold_vehicle_id: string | null
  purchase_count: number
  task_count: number
  plan_id: string | null
  /** The start of the name without case or accents, which is what sorts. */
  sort_name: string
  next_task_id: string | null
  next_action_at: Date | null
  next_action_note: Wording | string | null
  due_at: Date
  waiting_since: Date | null
  terms?: string[]
  words?: string
}

export interface LeadRow extends LeadFacts, LeadSummary {}

/** What names a lead to the functions that read it afresh. */
export type LeadRef = Pick<LeadRow, '_id' | 'business_id'>

const pastPurchase = new Schema<PastPurchase>(
  { vehicle_title: nullString, price_cents: nullNumber, bought_at: nullDate },
  { _id: false },
)

const schema = new Schema<LeadRow>(
  {
    ...businessFields,
    assigned_member_id: nullString,
    name: requiredString,
    phones: [String],
    email: nullString,
    first_source: requiredString,
    first_source_label: nullString,
    opportunity_id: nullString,
    past_purchases: [pastPurchase],
    merged_ids: [String],
    do_not_contact: falseFlag,
    wanted: whole,
    last_word: whole,
    quiet_since: requiredDate,
    unanswered: whole,
    mailed: whole,
    note_words: { type: [String], select: false },
    source: requiredString,
    source_label: nullString,
    stage: requiredString,
    closed_at: nullDate,
    lost_reason: whole,
    vehicle_ids: [String],
    value_cents: requiredNumber,
    sold_vehicle_id: nullString,
    purchase_count: requiredNumber,
    task_count: requiredNumber,
    plan_id: nullString,
    sort_name: emptyString,
    next_task_id: nullString,
    next_action_at: nullDate,
    next_action_note: whole,
    due_at: requiredDate,
    waiting_since: nullDate,
    terms: { type: [String], select: false },
    words: { ...emptyString, select: false },
  },
  OPTIONS,
)

const SOONEST = { due_at: 1, _id: 1 } as const
const PRESENT = { $gt: '' }

// With the value in an index, the board's totals come from the index alone.
for (const [whose, scope] of [
  ['team', { business_id: 1 }],
  ['seller', { business_id: 1, assigned_member_id: 1 }],
] as const) {
  schema.index({ ...scope, stage: 1, ...SOONEST, value_cents: 1 }, { name: `${whose}_stage` })
  schema.index({ ...scope, stage: 1, closed_at: -1, _id: -1, value_cents: 1 }, { name: `${whose}_closed` })
  schema.index({ ...scope, source: 1, stage: 1, ...SOONEST }, { name: `${whose}_source` })
  schema.index({ ...scope, source_label: 1, stage: 1, ...SOONEST }, { name: `${whose}_source_label` })
  schema.index({ ...scope, terms: 1, stage: 1, ...SOONEST, value_cents: 1 }, { name: `${whose}_search` })
  schema.index(
    { ...scope, waiting_since: 1, _id: 1 },
    { name: `${whose}_waiting`, partialFilterExpression: { waiting_since: IS_WAITING } },
  )
}
for (const column of ['sort_name', 'value_cents', 'quiet_since']) {
  schema.index({ business_id: 1, [column]: 1, _id: 1, stage: 1, assigned_member_id: 1 }, { name: `by_${column}` })
}
schema.index({ business_id: 1, vehicle_ids: 1, ...SOONEST }, { name: 'vehicle' })
schema.index({ business_id: 1, vehicle_ids: 1, _id: 1 }, { name: 'vehicle_batches' })
schema.index(
  { business_id: 1, phones: 1 },
  { name: 'phone', unique: true, partialFilterExpression: { phones: PRESENT } },
)
schema.index({ business_id: 1, email: 1 }, { name: 'email', partialFilterExpression: { email: PRESENT } })
const IS_LOOKING = { partialFilterExpression: { 'wanted.words': PRESENT } }
schema.index({ business_id: 1, 'wanted.keys': 1 }, { name: 'wanted', ...IS_LOOKING })
schema.index({ business_id: 1, _id: 1 }, { name: 'wanted_batches', ...IS_LOOKING })
schema.index({ business_id: 1, created_at: 1, _id: 1 }, { name: 'created' })
schema.index({ business_id: 1, merged_ids: 1 }, { name: 'merged', partialFilterExpression: { merged_ids: PRESENT } })

export default model<LeadRow>('Lead', schema)
