import { EventEmitter } from 'node:events'
import { mkdir, writeFile } from 'node:fs/promises'
import { after, MINUTE } from '@forecourt/rules'
import nodemailer, { type SendMailOptions } from 'nodemailer'
import { dataPath, settings } from '@/config/env.config'
import { word, type Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Mail, { type MailRow } from '@/models/Mail'
import type { MemberRow } from '@/models/Member'
import { now } from '@/utils/clock'
import { logger } from '@/utils/logger'
import { seal, unseal } from '@/utils/secrets'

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

/** Drops the letters that still wait and name any of some leads: all of them, or those to some addresses. */
export const withdraw = async (businessId: string, leadIds: string[], to?: string[]): Promise<void> => {
  await Mail.deleteMany({ business_id: businessId, lead_ids: { $in: leadIds }, ...(to && { to: { $in: to } }) })
}

const hand = async (id: string, message: SendMailOptions): Promise<void> => {
  if (settings.SMTP_URL) {
    await nodemailer
      .createTransport({
        url: settings.SMTP_URL,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      })
      .sendMail(message)
    return
  }
  const written = await nodemailer.createTransport({ streamTransport: true, buffer: true }).sendMail(message)
  await mkdir(dataPath('mail'), { recursive: true })
  await writeFile(dataPath('mail', `${id}.eml`), written.message)
}

/** The mail job. */
export const deliver = async ({ _id, to, subject, tries, ...mail }: MailRow): Promise<void> => {
  try {
    const text = unseal(mail.text)
    const attachments = mail.attachments.map(({ filename, base64 }) => ({
      filename,
      content: Buffer.from(base64, 'base64'),
    }))
    await hand(_id, { from: settings.MAIL_FROM, to: { name: '', address: to }, subject, text, attachments })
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
  }
  await Mail.deleteOne({ _id })
}
