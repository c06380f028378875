import type { PartnerTerms as TermsView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { emptyString, falseFlag, OPTIONS, requiredNumber, requiredString } from './fields'

/** Its id is the business's. */
export interface PartnerTermsRow extends TermsView {
  _id: string
}

const schema = new Schema<PartnerTermsRow>(
  { _id: requiredString, enabled: falseFlag, commission_pct: requiredNumber, notes: emptyString },
  OPTIONS,
)

schema.index({ enabled: 1, _id: 1 })

export default model<PartnerTermsRow>('PartnerTerms', schema)
