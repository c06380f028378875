import type { ActivityKind } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import { businessFields, type BusinessOwned, nullString, OPTIONS, requiredString, whole } from './fields'

/** An entry of a lead's timeline. */
export interface ActivityRow extends BusinessOwned {
  lead_id: string
  kind: ActivityKind
  body: Wording | string
  origin: Wording | string | null
  story_id: string | null
  author_member_id: string | null
  /** Kept here, so that it outlives the author's account. */
  author_name: string | null
  record_id: string | null
  vehicle_ids: string[]
}

const schema = new Schema<ActivityRow>(
  {
    ...businessFields,
    lead_id: requiredString,
    kind: requiredString,
    body: whole,
    origin: whole,
    story_id: nullString,
    author_member_id: nullString,
    author_name: nullString,
    record_id: nullString,
    vehicle_ids: [String],
  },
  OPTIONS,
)

schema.index({ business_id: 1, lead_id: 1, created_at: -1, _id: -1 }, { name: 'timeline' })
schema.index(
  { business_id: 1, story_id: 1, lead_id: 1 },
  { name: 'story', partialFilterExpression: { story_id: { $gt: '' } } },
)

export default model<ActivityRow>('Activity', schema)
