import type { Proposal as ProposalView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  nullString,
  OPTIONS,
  requiredNumber,
  requiredString,
} from './fields'

/** An offer as it was made. Its figures never change. */
export interface ProposalRow extends BusinessOwned, Omit<ProposalView, 'id' | 'vehicle' | 'created_at'> {
  opportunity_id: string
  /** The proposal that it revised. */
  revises_id: string | null
}

const schema = new Schema<ProposalRow>(
  {
    ...businessFields,
    lead_id: requiredString,
    opportunity_id: requiredString,
    revises_id: nullString,
    vehicle_id: requiredString,
    vehicle_title: requiredString,
    vehicle_version: emptyString,
    vehicle_mileage: requiredNumber,
    kind: requiredString,
    price_cents: requiredNumber,
    down_cents: requiredNumber,
    trade_in_cents: requiredNumber,
    trade_in_title: emptyString,
    term_months: requiredNumber,
    monthly_rate_pct: requiredNumber,
    installment_cents: requiredNumber,
    last_installment_cents: requiredNumber,
    interest_cents: requiredNumber,
    total_cents: requiredNumber,
    state: { type: String, default: 'sent' },
    valid_until: requiredString,
    replaced_by_id: nullString,
    author_name: requiredString,
  },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1, created_at: -1, _id: -1 }, { name: 'lead' })

export default model<ProposalRow>('Proposal', schema)
