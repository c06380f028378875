import { model, Schema } from 'mongoose'
import { emptyString, OPTIONS, requiredString } from './fields'

/** How a business takes in leads. Its id is the business's; a business that has changed nothing has no row. */
export interface LeadIntakeRow {
  _id: string
  business_id: string
  /** The sources on the new-lead form. Absent until an owner changes them. */
  offered_sources?: string[]
  /** Signed to make the intake address, so a new one ends the old address. */
  address_seed: string
}

const schema = new Schema<LeadIntakeRow>(
  {
    _id: String,
    business_id: requiredString,
    offered_sources: { type: [String], default: undefined },
    address_seed: emptyString,
  },
  OPTIONS,
)

export default model<LeadIntakeRow>('LeadIntake', schema)
