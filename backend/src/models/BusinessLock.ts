import { model, Schema } from 'mongoose'
import { OPTIONS } from './fields'

/** One row a business. Each of its transactions writes it first, so that no two of them overlap; see `transact`. */
export interface BusinessLockRow {
  /** The business's id. */
  _id: string
  /** How often the lock has been taken. */
  taken: number
}

const schema = new Schema<BusinessLockRow>({ _id: String, taken: Number }, { ...OPTIONS, collection: 'turns' })

export default model<BusinessLockRow>('BusinessLock', schema)
