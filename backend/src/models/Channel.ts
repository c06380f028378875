import type { Channel as ChannelView } from '@forecourt/contract'
import type { ChannelKind } from '@forecourt/rules'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  indexJobs,
  jobFields,
  type JobRow,
  nullDate,
  nullString,
  OPTIONS,
  requiredString,
  whole,
} from './fields'

/** The secret is sealed anew each time that it is entered, so two equal connectors come from the same connect. */
export interface Connector {
  mode: 'connector'
  url: string
  secret: string
}

/** How a channel is reached. */
export type Connection = { mode: 'manual' } | { mode: 'feed'; token: string } | Connector

/** Its job is the hourly check. */
export interface ChannelRow extends BusinessOwned, JobRow {
  kind: ChannelKind
  state: ChannelView['state']
  /** The owner's own; empty when they gave none. */
  label: string
  connection: Connection | null
  external_account: string | null
  last_error: Wording | null
  checked_at: Date | null
}

const schema = new Schema<ChannelRow>(
  {
    ...businessFields,
    ...jobFields,
    kind: requiredString,
    state: requiredString,
    label: emptyString,
    connection: whole,
    external_account: nullString,
    last_error: whole,
    checked_at: nullDate,
  },
  OPTIONS,
)

schema.index({ business_id: 1, kind: 1 }, { unique: true })
schema.index({ 'connection.token': 1 }, { sparse: true })
indexJobs(schema)

export default model<ChannelRow>('Channel', schema)
