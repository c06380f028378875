import { EventEmitter } from 'node:events'
import { after, MINUTE } from '@forecourt/rules'
import nodemailer, { type SendMailOptions } from 'nodemailer'
import { settings } from '@/config/env.config'
import { word, type Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Mail, { type MailRow } from '@/models/Mail'
import Member, { type MemberRow } from '@/models/Member'
import Notification from '@/models/Notification'
import { now } from '@/utils/clock'
import { logger } from '@/utils/logger'
import { seal, unseal } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import { eraseMailFiles, writeMailFile } from './mailFolder'
import * as NoticeService from './NoticeService'

/** A mail server that is down gets about two days. */
const RETRY_MINUTES = [1, 5, 15, 60, 240, 720, 1440]
const TIMEOUT_MS = 15_000

export interface Letter {
  subject: Wording | string
  /** Paragraphs of plain text. */
  text: (Wording | string)[]
  attachments?: { filename: string; content: Buffer }[]
  /** The leads that it names, by which it can be withdrawn. */
  lead_ids?: string[]
}

export interface SentMail {
  to: string
  subject: string
  text: string
  attachments: string[]
}

export const outgoing = new EventEmitter<{ sent: [SentMail] }>()

/** Queues a letter in its reader's language. It goes out once the transaction commits. */
export const queue = async (
  business: BusinessRow,
  to: Pick<MemberRow, 'email' | 'language'>,
  letter: Letter,
): Promise<void> => {
  const reader = { language: to.language, business }
  await Mail.create({
    business_id: business._id,
    to: to.email,
    subject: word(reader, letter.subject),
    text: seal(letter.text.map((paragraph) => word(reader, paragraph)).join('\n\n')),
    attachments: letter.attachments?.map(({ filename, content }) => ({ filename, base64: content.toString('base64') })),
    lead_ids: letter.lead_ids,
    run_at: now(),
  })
}

/**
 * Drops the letters that name any of some leads: those that wait for the addresses in `to`, or else
 * all, in the mail folder too.
 */
export const withdraw = async (businessId: string, leadIds: string[], to?: string[]): Promise<void> => {
  await Mail.deleteMany({ business_id: businessId, lead_ids: { $in: leadIds }, ...(to && { to: { $in: to } }) })
  if (!to) {
    await eraseMailFiles(businessId, leadIds)
  }
}

/** Drops the waiting letters about customers to a member who has left, or who may now see fewer of them. */
export const withdrawFromReader = async ({ business_id, email }: MemberRow): Promise<void> => {
  await Mail.deleteMany({ business_id, to: email, 'lead_ids.0': { $exists: true } })
}

/** Tells the owners, and the member whose address it is, of a letter that was given up. Call it in a transaction. */
export const tellUnsent = async (business_id: string, address: string): Promise<void> => {
  const kind = 'mail_failed'
  const readerIds = await Member.distinct('_id', { business_id, $or: [{ role: 'owner' }, { email: address }] })
  // A mail server that is down fails every letter, and one unread notice an address says as much.
  const unread = { business_id, member_id: { $in: readerIds }, read: false, kind, 'wording.values.address': address }
  const toldIds = await Notification.distinct('member_id', unread)
  const untoldIds = readerIds.filter((id) => !toldIds.includes(id))
  await NoticeService.send(business_id, untoldIds, {
    kind,
    wording: { key: 'accounts.mail_unsent', values: { address } },
    target: { screen: 'settings' },
  })
}

const sendBySmtp = async (url: string, message: SendMailOptions): Promise<void> => {
  const timeouts = { connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS }
  await nodemailer.createTransport({ url, ...timeouts }).sendMail(message)
}

/** The mail job. */
export const deliver = async (mail: MailRow): Promise<void> => {
  const { _id, to, subject, tries } = mail
  try {
    const text = unseal(mail.text)
    const attachments = mail.attachments.map(({ filename, base64 }) => ({
      filename,
      content: Buffer.from(base64, 'base64'),
    }))
    const message = { from: settings.MAIL_FROM, to: { name: '', address: to }, subject, text, attachments }
    await (settings.SMTP_URL ? sendBySmtp(settings.SMTP_URL, message) : writeMailFile(mail, message))
    outgoing.emit('sent', { to, subject, text, attachments: attachments.map(({ filename }) => filename) })
  } catch (error) {
    const minutes = RETRY_MINUTES[tries]
    logger.warn(
      `Mail ${_id} was not sent (${minutes ? `next try in ${minutes} min` : 'given up'}): ${(error as Error).message}`,
    )
    if (minutes) {
      await Mail.updateOne({ _id }, { tries: tries + 1, run_at: after(now(), minutes * MINUTE) })
      return
    }
    await transact(mail.business_id, () => tellUnsent(mail.business_id, to))
  }
  await Mail.deleteOne({ _id })
}
