import type { Story as StoryView, StoryDesign } from '@forecourt/contract'
import type { ChannelMode, WallClock } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import { deliveryFields, type DeliveryRow } from './deliveryFields'
import {
  businessFields,
  type BusinessOwned,
  falseFlag,
  indexJobs,
  nullDate,
  nullString,
  OPTIONS,
  requiredDate,
  requiredString,
  whole,
} from './fields'

export interface StoryEvent {
  at: Date
  kind: StoryView['history'][number]['kind']
  wording: Wording
}

/** A Story's picture and words as they were at one moment. */
export interface FrozenContent {
  picture_key: string
  link: string | null
  caption: string
}

/** Its job has its picture drawn and posts it, or finds out what became of an attempt. */
export interface StoryRow extends BusinessOwned, DeliveryRow {
  /** Null for an Own picture with no car. */
  vehicle_id: string | null
  channel_id: string
  series_id: string | null
  /** Shared with the same Story on other channels. Read it through `areOneGroup`. */
  group_id: string | null
  scheduled_at: Date
  /** The time that its series asked for, which a clock change may have skipped. Read it through `askedWallClock`. */
  wall_clock: WallClock | null
  state: StoryView['state']
  design: StoryDesign
  /** Someone has been asked to post it by hand, so it never goes out by itself. */
  reminded: boolean
  dismissed: boolean
  /** What its last attempt carried. */
  sent: FrozenContent | null
  /** What a member was last handed to post: by the reminder, or by the phone's Share. */
  shared: FrozenContent | null
  /** How it was posted, whatever its channel's mode is now. */
  posted_mode: ChannelMode | null
  /** Undoing its car's sale lets it be restored. */
  cancelled_by_sale: boolean
  posted_at: Date | null
  visit_count: number
  history: StoryEvent[]
  /** Who scheduled it, or their successor. */
  created_by_member_id: string
}

const schema = new Schema<StoryRow>(
  {
    ...businessFields,
    ...deliveryFields,
    vehicle_id: nullString,
    channel_id: requiredString,
    series_id: nullString,
    group_id: nullString,
    scheduled_at: requiredDate,
    wall_clock: whole,
    state: { type: String, default: 'scheduled' },
    design: whole,
    reminded: falseFlag,
    dismissed: falseFlag,
    sent: whole,
    shared: whole,
    posted_mode: nullString,
    cancelled_by_sale: falseFlag,
    posted_at: nullDate,
    visit_count: { type: Number, default: 0 },
    history: [{ _id: false, at: Date, kind: String, wording: whole }],
    created_by_member_id: requiredString,
  },
  OPTIONS,
)

const BY_TIME = { scheduled_at: 1, _id: 1 } as const

schema.index({ business_id: 1, ...BY_TIME }, { name: 'all' })
schema.index({ business_id: 1, state: 1, dismissed: 1, ...BY_TIME }, { name: 'state' })
schema.index({ business_id: 1, vehicle_id: 1, ...BY_TIME }, { name: 'vehicle' })
schema.index({ business_id: 1, channel_id: 1, state: 1, dismissed: 1, error_code: 1 }, { name: 'channel' })
indexJobs(schema)

export default model<StoryRow>('Story', schema)
