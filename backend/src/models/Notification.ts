import type { NoticeTarget } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import { businessFields, type BusinessOwned, falseFlag, nullString, OPTIONS, requiredString, whole } from './fields'

export interface NotificationRow extends BusinessOwned {
  member_id: string
  kind: string
  wording: Wording
  target: NoticeTarget
  read: boolean
  lead_id: string | null
  assigned_member_id: string | null
}

const schema = new Schema<NotificationRow>(
  {
    ...businessFields,
    member_id: requiredString,
    kind: requiredString,
    wording: whole,
    target: whole,
    read: falseFlag,
    lead_id: nullString,
    assigned_member_id: nullString,
  },
  OPTIONS,
)

schema.index({ business_id: 1, member_id: 1, created_at: -1, _id: -1 }, { name: 'inbox' })
schema.index({ business_id: 1, member_id: 1, read: 1 }, { name: 'unread' })
schema.index({ business_id: 1, lead_id: 1 })

export default model<NotificationRow>('Notification', schema)
