import type { Mailbox } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import {
  indexJobs,
  jobFields,
  type JobRow,
  nullDate,
  OPTIONS,
  requiredDate,
  requiredNumber,
  requiredString,
  whole,
} from './fields'

/** How far a folder has been read. Its dates are in real time, since they are compared with the mail server's. */
export interface ReadingPlace {
  /** The mail server changes this when it numbers the folder's messages anew. */
  uid_validity: string
  last_uid: number
  /** When the owner connected the folder. Nothing from before is read. */
  started_at: Date
  /** When no message was last left to read. */
  caught_up_at: Date
  /** While a folder that was numbered anew is being gone through, the date before which messages are passed over. */
  reread_from: Date | null
}

/** The folder that a business's leads are read from. Its id is the business's, and its job is the next reading. */
export interface MailboxRow extends ReadingPlace, JobRow {
  business_id: string
  host: string
  port: number
  user: string
  /** Sealed anew at each connect, so it also tells one connect from the next. */
  password: string
  folder: string
  state: Mailbox['state']
  last_error: Wording | null
  /** How many readings in a row have failed. */
  failures: number
  checked_at: Date
}

const schema = new Schema<MailboxRow>(
  {
    _id: String,
    business_id: requiredString,
    ...jobFields,
    host: requiredString,
    port: requiredNumber,
    user: requiredString,
    password: requiredString,
    folder: requiredString,
    state: requiredString,
    last_error: whole,
    failures: requiredNumber,
    checked_at: requiredDate,
    uid_validity: requiredString,
    last_uid: requiredNumber,
    started_at: requiredDate,
    caught_up_at: requiredDate,
    reread_from: nullDate,
  },
  OPTIONS,
)

indexJobs(schema)

export default model<MailboxRow>('Mailbox', schema)
