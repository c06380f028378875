import type { Stage } from '@forecourt/rules'
import { v5 as namedUuid } from 'uuid'

/* The rows as format 1 stored them, as far as this step reads them. */

export interface OldWording {
  key: string
  values?: Record<string, unknown>
}

export interface OldSale {
  vehicle_id: string | null
  price_cents: number
  at: Date
  from_stage: Stage
}

export interface OldLead {
  _id: string
  business_id: string
  created_at: Date
  assigned_member_id: string | null
  name: string
  phones: string[]
  email: string | null
  source: string
  stage: Stage
  progress: number
  lost_reason: OldWording | string | null
  lost_at: Date | null
  next_action_at: Date | null
  next_action_note: OldWording | string | null
  run_at: Date | null
  vehicle_ids: string[]
  value_cents: number
  sales: OldSale[]
  asked_at: Date | null
  first_reply_minutes: number | null
}

/** A row of any collection that belongs to a lead. */
export interface OldChild {
  _id: string
  lead_id: string
  created_at: Date
}

export interface OldEntry extends OldChild {
  kind: string
  body: OldWording | string
  story_id: string | null
  author_member_id: string | null
  author_name: string | null
}

export interface OldProposal extends OldChild {
  vehicle_id: string
  price_cents: number
  state: string
  replaced_by_id: string | null
}

/** An appointment or an appraisal. */
export interface OldRequest extends OldChild {
  state: string
}

export interface OldCar {
  _id: string
  business_id: string
  created_at: Date
  make: string
  model: string
  year: number
  price_cents: number
  status: string
  sale_price_cents: number | null
  sold_at: Date | null
}

export interface OldMember {
  _id: string
  business_id: string
  name: string
  role: string
}

/** A lead with what belongs to it, each list oldest first. */
export interface LeadHistory {
  lead: OldLead
  entries: OldEntry[]
  proposals: OldProposal[]
  appointments: OldRequest[]
  appraisals: OldRequest[]
  team: OldMember[]
  cars: ReadonlyMap<string, OldCar>
}

/** The id of a new row. It is the same on every run, so a step that is run again writes the same rows. */
export const idOf = (parentId: string, name: string): string => namedUuid(name, parentId)
