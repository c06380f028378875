import type { Business as BusinessView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { emptyString, falseFlag, nullNumber, nullString, OPTIONS, requiredString, type Row, rowFields } from './fields'

export interface BusinessRow
  extends
    Row,
    Omit<BusinessView, 'id' | 'created_at' | 'logo_url' | 'storefront_url' | 'links_are_public' | 'mail_is_sent'> {
  /** Every slug that it has had: printed QR codes hold the old ones. */
  slugs: string[]
  /** A deleted business stays on record for its slugs and its partners' deals. */
  deleted: boolean
}

const schema = new Schema<BusinessRow>(
  {
    ...rowFields,
    name: requiredString,
    city: requiredString,
    slug: requiredString,
    slugs: [String],
    deleted: falseFlag,
    phone: emptyString,
    address: emptyString,
    province: emptyString,
    postal_code: emptyString,
    coordinates: emptyString,
    about: emptyString,
    color: { type: String, default: '#C2500A' },
    logo_key: nullString,
    plan: requiredString,
    time_zone: { type: String, default: 'UTC' },
    country: { type: String, default: 'US' },
    currency: { type: String, default: 'USD' },
    language: { type: String, default: 'en' },
    distance_unit: requiredString,
    units_locked: falseFlag,
    booking_notice_email: { type: Boolean, default: true },
    booking_notice_app: { type: Boolean, default: true },
    chat_link: nullString,
    waiting_alert_minutes: nullNumber,
    lead_assignment: { type: String, default: 'owner' },
    lead_assignee_id: nullString,
    usual_fees: { type: Schema.Types.Mixed, default: () => [] },
    story_times: { type: [String], default: () => ['12:00', '18:00'] },
  },
  OPTIONS,
)

schema.index({ slugs: 1 }, { unique: true })

export default model<BusinessRow>('Business', schema)
