import { after, DAY, HOUR, MINUTE, nextRetryAt } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Business, { type BusinessRow } from '@/models/Business'
import Mailbox, { type MailboxRow, type ReadingPlace } from '@/models/Mailbox'
import { emit } from '@/realtime/events'
import { alert } from '@/services/channels/alerts'
import { now } from '@/utils/clock'
import { digest, SecretChangedError, unseal } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import * as ArrivalService from './ArrivalService'
import type { Folder, StoredMessage } from './imap'
import { MailboxFault } from './mailboxFault'
import * as OtherMailService from './OtherMailService'
import type { ReadMail } from './readMail'

const READ_EVERY = MINUTE
const MESSAGES_A_READING = 25
/** A refused password is tried rarely, so that the provider does not lock the account. */
const WHILE_IN_ERROR = { denied: HOUR, passing: 5 * MINUTE }

/** Changes the mailbox, and says so, unless an owner has connected or disconnected it since it was read. */
const save = async ({ _id, password }: MailboxRow, change: Partial<MailboxRow>): Promise<boolean> => {
  const { matchedCount } = await Mailbox.updateOne({ _id, password }, change)
  return matchedCount > 0
}

/** Counts one message, once: as its ADF leads, or on the owners' list. Call it in a transaction. */
export const count = async (business: BusinessRow, source: Buffer, mail: ReadMail): Promise<void> => {
  if (!(await ArrivalService.isFirstTime(business._id, digest(source), ArrivalService.YEAR))) {
    return
  }
  if ('other' in mail) {
    await OtherMailService.keep(business._id, mail.other)
    return
  }
  for (const enquiry of mail.enquiries) {
    await ArrivalService.receiveOnce(business, enquiry, 'intake.e_mail')
  }
}

/** In a folder that was numbered anew, the last day before is gone through again, and `count` knows what it has had. */
const placeIn = (
  folder: Folder,
  mailbox: MailboxRow,
): Pick<ReadingPlace, 'uid_validity' | 'last_uid' | 'reread_from'> => {
  const { uid_validity } = folder
  if (uid_validity === mailbox.uid_validity) {
    return { uid_validity, last_uid: mailbox.last_uid, reread_from: mailbox.reread_from }
  }
  const dayBefore = after(mailbox.caught_up_at, -DAY)
  // IMAP's dates are in whole seconds.
  const start = after(mailbox.started_at, -mailbox.started_at.getMilliseconds())
  return { uid_validity, last_uid: 0, reread_from: dayBefore > start ? dayBefore : start }
}

/** Moving a mailbox can stamp old mail as just received, so the sender's own date is asked too. */
const isBefore = (from: Date, { received_at }: StoredMessage, { sent_at }: ReadMail): boolean =>
  received_at < from || (sent_at !== null && sent_at < after(from, -DAY))

/** Reads some new messages, each in a transaction with the place reached. Gives what is left to save. */
const readNew = async (business: BusinessRow, mailbox: MailboxRow, folder: Folder): Promise<Partial<MailboxRow>> => {
  const { readMail } = await import('./readMail')
  const place = placeIn(folder, mailbox)
  const uids = await folder.uidsAfter(place.last_uid, place.reread_from)
  for (const uid of uids.slice(0, MESSAGES_A_READING)) {
    const message = await folder.read(uid)
    const mail = message && (await readMail(message.source, { country: business.country, user: mailbox.user }))
    const isNew = mail && !(place.reread_from && isBefore(place.reread_from, message, mail))
    await transact(business._id, async () => {
      const isStillConnected = await save(mailbox, { ...place, last_uid: uid })
      if (isStillConnected && isNew) {
        await count(business, message.source, mail)
      }
    })
  }
  if (uids.length > MESSAGES_A_READING) {
    return { run_at: now() }
  }
  return {
    uid_validity: place.uid_validity,
    last_uid: Math.max(folder.last_uid, uids.at(-1) ?? 0),
    reread_from: null,
    caught_up_at: new Date(),
    run_at: after(now(), READ_EVERY),
  }
}

const emitChanged = ({ _id }: MailboxRow): Promise<void> => emit(_id, 'intake.changed', { id: _id })

const recordSuccess = async (mailbox: MailboxRow, reached: Partial<MailboxRow>): Promise<void> => {
  const change = { ...reached, state: 'connected', last_error: null, failures: 0, checked_at: now() } as const
  await save(mailbox, change)
  if (mailbox.last_error) {
    await emitChanged(mailbox)
  }
}

/** Puts the mailbox in error, and tells the owners once. It is still tried, and mends itself if it can. */
const stop = (mailbox: MailboxRow, cause: Wording, kind: MailboxFault['kind']): Promise<void> =>
  transact(mailbox._id, async () => {
    const saved = await save(mailbox, { state: 'error', last_error: cause, run_at: after(now(), WHILE_IN_ERROR[kind]) })
    if (saved && mailbox.state !== 'error') {
      await emitChanged(mailbox)
      await alert(mailbox._id, {
        kind: 'mailbox_error',
        wording: { key: 'intake.mailbox_stopped', values: { user: mailbox.user, cause } },
        target: { screen: 'lead_sources' },
      })
    }
  })

/** A passing fault is tried again after 1, 5 and 15 minutes before anyone is troubled. */
const recordFailure = async (mailbox: MailboxRow, { kind, wording }: MailboxFault): Promise<void> => {
  const failures = mailbox.failures + 1
  const retryAt = kind === 'passing' && mailbox.state === 'connected' ? nextRetryAt(failures, now()) : null
  if (!retryAt) {
    await stop(mailbox, wording, kind)
  } else if (await save(mailbox, { failures, last_error: wording, run_at: retryAt })) {
    await emitChanged(mailbox)
  }
}

const readFolder = async (business: BusinessRow, mailbox: MailboxRow): Promise<Partial<MailboxRow>> => {
  const { openFolder } = await import('./imap')
  const folder = await openFolder({ ...mailbox, password: unseal(mailbox.password) })
  return readNew(business, mailbox, folder).finally(folder.close)
}

/** The mailbox's job. */
export const run = async (mailbox: MailboxRow): Promise<void> => {
  const business = await Business.findOne({ _id: mailbox._id, deleted: false }).lean()
  if (!business) {
    await Mailbox.deleteOne({ _id: mailbox._id })
    return
  }
  try {
    await recordSuccess(mailbox, await readFolder(business, mailbox))
  } catch (error) {
    if (error instanceof SecretChangedError) {
      await stop(mailbox, { key: 'intake.password_needed' }, 'denied')
    } else if (error instanceof MailboxFault) {
      await recordFailure(mailbox, error)
    } else {
      throw error
    }
  }
}

/** A reading that keeps throwing shows as the mailbox's error. */
export const giveUp = (mailbox: MailboxRow): Promise<void> => stop(mailbox, { key: 'intake.reading_failed' }, 'passing')
