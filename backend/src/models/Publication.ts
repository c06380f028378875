import type { Publication as PublicationView } from '@forecourt/contract'
import { model, type QueryFilter, Schema } from 'mongoose'
import { now } from '@/utils/clock'
import { deliveryFields, type DeliveryRow } from './deliveryFields'
import { businessFields, type BusinessOwned, falseFlag, indexJobs, OPTIONS, requiredString } from './fields'

/** An ad. Its job puts it up, brings it up to date or takes it down. */
export interface PublicationRow
  extends
    BusinessOwned,
    DeliveryRow,
    Pick<PublicationView, 'vehicle_id' | 'channel_id' | 'state' | 'removing' | 'awaiting_confirmation'> {
  /** The car has changed since the last attempt. */
  outdated: boolean
  /** The car's price has changed since the provider last took the ad. */
  price_outdated: boolean
  /** It is still up, but its last update failed. */
  update_failed: boolean
  /** Who published it, or their successor. */
  created_by_member_id: string
  updated_at: Date
}

/** Matches the ads that Home counts: those that failed, missed an update, or wait for a member to take them down. */
export const NEEDS_ATTENTION: QueryFilter<PublicationRow> = {
  $or: [{ state: 'failed' }, { update_failed: true }, { awaiting_confirmation: true, removing: true }],
}

const schema = new Schema<PublicationRow>(
  {
    ...businessFields,
    ...deliveryFields,
    vehicle_id: requiredString,
    channel_id: requiredString,
    state: { type: String, default: 'queued' },
    removing: falseFlag,
    awaiting_confirmation: falseFlag,
    outdated: falseFlag,
    price_outdated: falseFlag,
    update_failed: falseFlag,
    created_by_member_id: requiredString,
    updated_at: { type: Date, default: now },
  },
  OPTIONS,
)

const NEWEST = { created_at: -1, _id: -1 } as const

schema.index({ business_id: 1, ...NEWEST }, { name: 'all' })
schema.index({ business_id: 1, state: 1, ...NEWEST }, { name: 'state' })
schema.index({ business_id: 1, vehicle_id: 1, ...NEWEST }, { name: 'vehicle' })
schema.index({ business_id: 1, channel_id: 1, state: 1, vehicle_id: 1 }, { name: 'channel' })
schema.index({ business_id: 1, update_failed: 1, ...NEWEST }, { name: 'update_failed' })
schema.index({ business_id: 1, awaiting_confirmation: 1, removing: 1, ...NEWEST }, { name: 'by_hand' })
indexJobs(schema)

export default model<PublicationRow>('Publication', schema)
