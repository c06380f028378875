import { email as emailSchema, INTAKE_BYTES, LONGEST_ENQUIRY, LONGEST_SOURCE_LABEL } from '@forecourt/contract'
import { fold, formatPhone, phonesIn } from '@forecourt/rules'
import { convert } from 'html-to-text'
import PostalMime, { addressParser, type Email } from 'postal-mime'
import { settings } from '@/config/env.config'
import type { MailFacts } from '@/models/OtherMail'
import { AppError } from '@/utils/AppError'
import { readAdf } from './adf'
import { clipped, clippedLine, type Enquiry } from './enquiry'
import { textOf } from './textOf'

const ADDRESS = /[\w.+-]{1,64}@[\w-]{1,63}(\.[\w-]{1,63})+/g
const NAME_LINE = /^(?:full name|name|nome|nombre|customer|cliente) *: *(\S.*)$/im
const MACHINE_ADDRESS = /^(no|do.?not|nao|não).?(reply|respond)|^(mailer-daemon|postmaster|notif|leads?@)/
const MOST_ATTACHMENTS = 20

/** What a message holds: its ADF leads, or else what an owner needs to sort it. */
export type ReadMail = { sent_at: Date | null } & ({ enquiries: Enquiry[] } | { other: MailFacts })

interface Reader {
  country: string
  /** The mailbox's own address, which is never the customer's. */
  user: string
}

const AS_WRITTEN = {
  wordwrap: false as const,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'td', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
  ],
}

/** The plain text of a message, then that of its HTML. */
const bodiesOf = ({ text = '', html = '' }: Email): string[] => [
  text.slice(0, INTAKE_BYTES),
  convert(html.slice(0, INTAKE_BYTES), AS_WRITTEN),
]

const smallAttachmentsOf = ({ attachments }: Email): string[] =>
  attachments
    .slice(0, MOST_ATTACHMENTS)
    .map(({ content }) => Buffer.from(content as ArrayBuffer))
    .filter((bytes) => bytes.length <= INTAKE_BYTES)
    .map(textOf)

/** The leads of the first text that is sound ADF. */
const enquiriesIn = (texts: string[], country: string): Enquiry[] | null => {
  for (const text of texts) {
    try {
      return readAdf(text, country)
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error
      }
    }
  }
  return null
}

const addressesAmong = (texts: (string | undefined)[]): string[] =>
  texts.flatMap((text) => emailSchema.safeParse(text).data ?? [])

const domainOf = (address = ''): string | undefined => address.split('@')[1]

/** A marketplace names its customer in Reply-To or in the text. Otherwise the sender is the customer. */
const factsOf = (mail: Email, text: string, { country, user }: Reader): MailFacts => {
  const subject = clippedLine(mail.subject ?? '', 200)
  const body = clipped(text.replace(/\n\s*\n\s*/g, '\n\n'), LONGEST_ENQUIRY)
  const senderName = clippedLine(mail.from?.name ?? '', 120)
  const [replyTo] = mail.replyTo ?? []
  const [from] = addressesAmong([mail.from?.address])
  const inText = addressesAmong(`${subject}\n${body}`.match(ADDRESS) ?? [])
  const own = addressesAmong([user, ...(mail.to ?? []).map(({ address }) => address)])
  const candidates = addressesAmong([
    replyTo?.address === mail.from?.address ? undefined : replyTo?.address,
    ...inText.filter((address) => address === from || domainOf(address) !== domainOf(from)),
    from,
  ])
  const email = candidates.find((address) => !own.includes(address) && !MACHINE_ADDRESS.test(address)) ?? null
  const phones = phonesIn(`${subject}\n${body}`, country)
  const [phone = null] = phones

  const writtenName = NAME_LINE.exec(body)?.[1]
  const isFromCustomer = email === from && (!writtenName || fold(writtenName) === fold(senderName))
  const name = isFromCustomer ? senderName : clippedLine(writtenName ?? replyTo?.name ?? '', 120)
  return {
    sender: senderName || (from ?? ''),
    subject,
    body,
    name: name || (email ?? formatPhone(phone ?? '')).slice(0, 120),
    phone,
    // A marketplace's own address would make one customer of all that it sends.
    email: email === from && !isFromCustomer && !inText.includes(email) ? null : email,
    source: isFromCustomer ? '' : clippedLine(senderName, LONGEST_SOURCE_LABEL),
    contacts: [...new Set([...phones, ...inText, ...candidates])],
  }
}

/** A message that is too tangled to parse still shows in the list, as it came. */
const parse = (source: Buffer): Promise<Email> =>
  PostalMime.parse(source).catch(() => ({
    headers: [],
    headerLines: [],
    attachments: [],
    text: source.toString('utf8', 0, LONGEST_ENQUIRY),
  }))

/** An owner may connect the folder that Forecourt's own notices and reset links go to. Those are for no list. */
const isFromForecourt = ({ from }: Email): boolean =>
  addressParser(settings.MAIL_FROM).some(
    ({ address }) => address && address.toLowerCase() === from?.address?.toLowerCase(),
  )

/** Reads one e-mail as it was sent. */
export const readMail = async (source: Buffer, reader: Reader): Promise<ReadMail> => {
  const mail = await parse(source)
  const sent_at = mail.date ? new Date(mail.date) : null
  const bodies = bodiesOf(mail)
  const attached = smallAttachmentsOf(mail)
  // Some senders put the document itself under an HTML heading, so the HTML is tried unconverted too.
  const enquiries = enquiriesIn([...attached, ...bodies, mail.html?.slice(0, INTAKE_BYTES) ?? ''], reader.country)
  if (enquiries) {
    const sender = clippedLine(mail.from?.name ?? '', LONGEST_SOURCE_LABEL)
    return { sent_at, enquiries: enquiries.map((enquiry) => ({ ...enquiry, source: enquiry.source || sender })) }
  }
  if (isFromForecourt(mail)) {
    return { sent_at, enquiries: [] }
  }
  const words = bodies.find((body) => body.trim()) ?? ''
  const unsoundAdf = attached.filter((text) => /<adf[\s>]/i.test(text))
  return { sent_at, other: factsOf(mail, [words, ...unsoundAdf].join('\n'), reader) }
}
