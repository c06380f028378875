import type { Proposal as ProposalView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  indexJobs,
  jobFields,
  type JobRow,
  nullDate,
  nullNumber,
  nullString,
  OPTIONS,
  requiredNumber,
  requiredString,
  whole,
} from './fields'

/** An offer as it was made. Its options never change. Its job is the reminder before it expires. */
export interface ProposalRow
  extends BusinessOwned, JobRow, Omit<ProposalView, 'id' | 'vehicle' | 'public_url' | `${string}_at`> {
  shared_at: Date | null
  opened_at: Date | null
  opportunity_id: string
  /** The proposal that it revised. */
  revises_id: string | null
}

const schema = new Schema<ProposalRow>(
  {
    ...businessFields,
    ...jobFields,
    lead_id: requiredString,
    opportunity_id: requiredString,
    revises_id: nullString,
    vehicle_id: requiredString,
    vehicle_title: requiredString,
    vehicle_version: emptyString,
    vehicle_mileage: requiredNumber,
    kind: requiredString,
    price_cents: requiredNumber,
    fees: whole,
    down_cents: requiredNumber,
    trade_in_cents: requiredNumber,
    trade_in_title: emptyString,
    trade_in_payoff_cents: requiredNumber,
    term_months: requiredNumber,
    monthly_rate_pct: requiredNumber,
    installment_cents: requiredNumber,
    last_installment_cents: requiredNumber,
    interest_cents: requiredNumber,
    total_cents: requiredNumber,
    options: whole,
    preferred_term_months: nullNumber,
    shared_at: nullDate,
    opened_at: nullDate,
    state: { type: String, default: 'sent' },
    valid_until: requiredString,
    replaced_by_id: nullString,
    author_name: requiredString,
  },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1, created_at: -1, _id: -1 }, { name: 'lead' })
schema.index({ business_id: 1, vehicle_id: 1 }, { name: 'vehicle' })
indexJobs(schema)

export default model<ProposalRow>('Proposal', schema)
