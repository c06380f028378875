import type { PlanKind } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import { OPTIONS, requiredString, whole } from './fields'

export interface Plan {
  id: string
  /** A text is what an owner typed. */
  name: Wording | string
  kind: PlanKind
  automatic: boolean
  steps: { days: number; note: Wording | string }[]
}

/** A business's follow-up plans, once an owner has changed the starter set. Its id is the business's. */
export interface FollowUpPlansRow {
  _id: string
  plans: Plan[]
}

export default model<FollowUpPlansRow>(
  'FollowUpPlans',
  new Schema<FollowUpPlansRow>({ _id: requiredString, plans: whole }, OPTIONS),
)
