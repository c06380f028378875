import { mkdir, rm, writeFile } from 'node:fs/promises'
import { after, DAY } from '@forecourt/rules'
import nodemailer, { type SendMailOptions } from 'nodemailer'
import { dataPath } from '@/config/env.config'
import Mail, { type MailRow } from '@/models/Mail'
import MailFile, { MAIL_FILE_DAYS, type MailFileRow } from '@/models/MailFile'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'

const pathOf = (id: string): string => dataPath('mail', `${id}.eml`)

/** Writes a letter to the mail folder, which stands in for a mail server, and notes whom it names. */
export const writeMailFile = async (
  { _id, business_id, lead_ids }: MailRow,
  message: SendMailOptions,
): Promise<void> => {
  const written = await nodemailer.createTransport({ streamTransport: true, buffer: true }).sendMail(message)
  await mkdir(dataPath('mail'), { recursive: true, mode: 0o700 })
  await writeFile(pathOf(_id), written.message, { mode: 0o600 })
  await transact(business_id, async () => {
    // Its customer may have been erased while the file was being written.
    const withdrawn = !(await Mail.exists({ _id }))
    const run_at = withdrawn ? now() : after(now(), MAIL_FILE_DAYS * DAY)
    await MailFile.updateOne({ _id }, { business_id, lead_ids, run_at }, { upsert: true })
  })
}

/** Has the files that name any of some leads deleted, once the transaction commits. */
export const eraseMailFiles = async (business_id: string, leadIds: string[]): Promise<void> => {
  await MailFile.updateMany(
    { business_id, $or: [{ lead_ids: { $in: leadIds } }, { may_name_anyone: true }] },
    { run_at: now() },
  )
}

/** A mail file's job. */
export const deleteMailFile = async ({ _id }: MailFileRow): Promise<void> => {
  await rm(pathOf(_id), { force: true })
  await MailFile.deleteOne({ _id })
}
