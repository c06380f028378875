import { model, Schema } from 'mongoose'
import { OPTIONS, requiredDate, requiredNumber, requiredString } from './fields'

export interface RefreshTokenRow {
  /** The token's digest. */
  _id: string
  member_id: string
  /** Shared by the tokens that descend from one sign-in. */
  family: string
  generation: number
  expires_at: Date
}

const schema = new Schema<RefreshTokenRow>(
  {
    _id: String,
    member_id: requiredString,
    family: requiredString,
    generation: requiredNumber,
    expires_at: requiredDate,
  },
  OPTIONS,
)

schema.index({ member_id: 1, family: 1 })
schema.index({ expires_at: 1 }, { expireAfterSeconds: 0 })

export default model<RefreshTokenRow>('RefreshToken', schema)
