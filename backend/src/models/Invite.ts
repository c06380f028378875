import type { Role } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, OPTIONS, requiredDate, requiredString } from './fields'

export interface InviteRow extends BusinessOwned {
  email: string
  role: Role
  code: string
  invited_by: string
  expires_at: Date
}

const schema = new Schema<InviteRow>(
  {
    ...businessFields,
    email: requiredString,
    role: requiredString,
    code: requiredString,
    invited_by: requiredString,
    expires_at: requiredDate,
  },
  OPTIONS,
)

schema.index({ business_id: 1, created_at: -1, _id: -1 })
schema.index({ code: 1 }, { unique: true })

export default model<InviteRow>('Invite', schema)
