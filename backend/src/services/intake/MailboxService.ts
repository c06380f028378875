import type { MailboxForm, MailboxStatus } from '@forecourt/contract'
import { word } from '@/lang/i18n'
import Mailbox, { type MailboxRow, type ReadingPlace } from '@/models/Mailbox'
import OtherMail from '@/models/OtherMail'
import { emit } from '@/realtime/events'
import * as LimitService from '@/services/core/LimitService'
import { type Caller, inBusiness } from '@/services/core/scope'
import { invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { seal, unseal } from '@/utils/secrets'
import type { Account } from './imap'
import { MailboxFault } from './mailboxFault'

type Commit = (work: () => Promise<MailboxStatus>) => Promise<MailboxStatus>

/** The mailbox without its password, and how much other mail waits. */
export const read = async (caller: Caller): Promise<MailboxStatus> => {
  const row = await Mailbox.findById(caller.business._id).lean()
  const other_mail_count = await OtherMail.countDocuments(inBusiness(caller))
  const mailbox = row && {
    host: row.host,
    port: row.port,
    user: row.user,
    folder: row.folder,
    state: row.state,
    last_error: row.last_error && word(caller, row.last_error),
    checked_at: row.checked_at.toISOString(),
  }
  return { mailbox, other_mail_count }
}

const isSameAccount = (row: MailboxRow, form: MailboxForm): boolean =>
  row.host === form.host && row.port === form.port && row.user === form.user

/** The stored password goes only to the account that it was entered for. */
const passwordFor = async ({ business }: Caller, form: MailboxForm): Promise<string> => {
  if (form.password) {
    return form.password
  }
  const stored = await Mailbox.findById(business._id).lean()
  if (!stored || !isSameAccount(stored, form)) {
    throw invalid('password', 'intake.password_needed')
  }
  return unseal(stored.password)
}

/** Signs in, and finds where the folder ends now. A failure is a 422 that names the field. */
const endOfFolder = async (account: Account): Promise<ReadingPlace> => {
  const { openFolder } = await import('./imap')
  try {
    const { uid_validity, last_uid, close } = await openFolder(account)
    close()
    return { uid_validity, last_uid, started_at: new Date(), caught_up_at: new Date(), reread_from: null }
  } catch (error) {
    throw error instanceof MailboxFault ? invalid(error.field, error.wording.key) : error
  }
}

/**
 * Connects a folder. The same one again goes on from where it was read, so nothing that came during an outage is lost.
 */
export const connect = async (caller: Caller, form: MailboxForm, commit: Commit): Promise<MailboxStatus> => {
  const { _id } = caller.business
  const password = await passwordFor(caller, form)
  await LimitService.spend([['mailboxSignIns', _id]])
  const end = await endOfFolder({ ...form, password })
  return commit(async () => {
    const stored = await Mailbox.findById(_id).lean()
    const isSameFolder = stored && isSameAccount(stored, form) && stored.folder === form.folder
    const working = { state: 'connected', last_error: null, failures: 0, checked_at: now(), run_at: now() }
    await Mailbox.updateOne(
      { _id },
      { ...form, ...working, ...(!isSameFolder && end), business_id: _id, password: seal(password) },
      { upsert: true },
    )
    await emit(_id, 'intake.changed', { id: _id })
    return read(caller)
  })
}

/** Brings the next reading forward. */
export const check = async ({ business }: Caller): Promise<void> => {
  await Mailbox.updateOne({ _id: business._id }, { run_at: now() })
}

/** Forgets the mailbox. Its leads, and the other mail that waits, stay. */
export const disconnect = async ({ business: { _id } }: Caller): Promise<void> => {
  await Mailbox.deleteOne({ _id })
  await emit(_id, 'intake.changed', { id: _id })
}
