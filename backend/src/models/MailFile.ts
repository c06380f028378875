import { model, Schema } from 'mongoose'
import { businessFields, type BusinessOwned, falseFlag, indexJobs, jobFields, type JobRow, OPTIONS } from './fields'

/** How long the mail folder keeps a letter, which is as long as an invite lasts. */
export const MAIL_FILE_DAYS = 14

/** Says whom a file in the mail folder is about. Its id is the file's name, and its job deletes the file. */
export interface MailFileRow extends BusinessOwned, JobRow {
  lead_ids: string[]
  /** The file is older than these rows, so it may name any lead of its business. */
  may_name_anyone: boolean
}

const schema = new Schema<MailFileRow>(
  { ...businessFields, ...jobFields, lead_ids: [String], may_name_anyone: falseFlag },
  OPTIONS,
)

schema.index({ business_id: 1, lead_ids: 1 })
indexJobs(schema)

export default model<MailFileRow>('MailFile', schema)
