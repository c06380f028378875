import { z } from 'zod'
import { email, id, instant, page, pageQuery, personName, requiredText, text } from './common'
import { leadSchema, PHONE_OR_EMAIL } from './leads'
import { sourceLabel } from './leadSources'
import { route } from './route'
import { fault } from './validation'

export const INTAKE_BYTES = 256 * 1024
export const LONGEST_ENQUIRY = 5000
export const OTHER_MAIL_DAYS = 14

/** A form sends a box that was left empty as an empty text. */
const emailOrNone = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(email.nullable())

const NAME_NEEDED = { en: 'Enter a name', pt: 'Digite um nome', es: 'Escribe un nombre' }

export const intakeFormSchema = z
  .object({
    name: text(120).nullable(),
    phone: text(40).nullable(),
    email: emailOrNone.nullable(),
    message: text(LONGEST_ENQUIRY).nullable(),
    /** Becomes the lead's `source_label`. */
    source: sourceLabel.nullable(),
    /** The car asked about: by its VIN, its stock number, or words such as "2021 Corolla". */
    vin: text(40).nullable(),
    stock_number: text(40).nullable(),
    car: text(120).nullable(),
    /** An ADF document, in place of the other fields. A body that is XML is read as this. */
    adf: z.string().nullable(),
  })
  .partial()
  .refine((form) => Boolean(form.adf || form.name), fault(NAME_NEEDED, 'name'))
  .refine((form) => Boolean(form.adf || form.phone || form.email), fault(PHONE_OR_EMAIL, 'phone'))
export type IntakeForm = z.output<typeof intakeFormSchema>

const addressSchema = z.object({ url: z.string() })

export const intakeApi = {
  address: route({
    method: 'get',
    path: '/lead-intake',
    summary: 'The secret address to which web forms and other programs send leads',
    access: 'owner',
    response: addressSchema,
  }),
  renew: route({
    method: 'post',
    path: '/lead-intake/renew',
    summary: 'Make a new intake address, which ends the old one',
    access: 'owner',
    response: addressSchema,
  }),
  receive: route({
    method: 'post',
    path: '/lead-intake/{token}',
    summary: 'Send a lead as JSON, a form or ADF XML. A repeat has no second effect',
    access: 'public',
    body: intakeFormSchema,
    response: z.object({ received: z.int() }),
    creates: true,
  }),
}

const BAD_HOST = {
  en: 'Enter only the name, such as imap.example.com',
  pt: 'Digite só o nome, como imap.example.com',
  es: 'Escribe solo el nombre, como imap.example.com',
}
const isHostName = (host: string): boolean => z.hostname().safeParse(host).success

export const mailboxFormSchema = z.object({
  host: requiredText(253).toLowerCase().refine(isHostName, fault(BAD_HOST)),
  /** 143 is reached with STARTTLS, and any other with TLS from the start. */
  port: z.int().min(1).max(65_535).default(993),
  user: requiredText(254),
  /** May be left out to keep the stored one, while the host, port and user stay. */
  password: z.string().max(500).optional(),
  folder: requiredText(200).default('INBOX'),
})
export type MailboxForm = z.output<typeof mailboxFormSchema>

const mailboxSchema = z.object({
  host: z.string(),
  port: z.int(),
  user: z.string(),
  folder: z.string(),
  state: z.enum(['connected', 'error']),
  last_error: z.string().nullable(),
  /** When it was last read. */
  checked_at: instant,
})
export type Mailbox = z.output<typeof mailboxSchema>

const mailboxStatusSchema = z.object({ mailbox: mailboxSchema.nullable(), other_mail_count: z.int() })
export type MailboxStatus = z.output<typeof mailboxStatusSchema>

export const otherMailSchema = z.object({
  id,
  sender: z.string(),
  subject: z.string(),
  body: z.string(),
  /** Who it seems to be about. */
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  created_at: instant,
})
export type OtherMail = z.output<typeof otherMailSchema>

export const mailboxApi = {
  read: route({
    method: 'get',
    path: '/mailbox',
    summary: 'The mailbox that leads are read from, and how much other mail waits',
    access: 'owner',
    response: mailboxStatusSchema,
  }),
  connect: route({
    method: 'put',
    path: '/mailbox',
    summary: 'Connect one folder over IMAP. Only mail that arrives from now on is read',
    access: 'owner',
    body: mailboxFormSchema,
    response: mailboxStatusSchema,
  }),
  check: route({ method: 'post', path: '/mailbox/check', summary: 'Have the mailbox read now', access: 'owner' }),
  disconnect: route({
    method: 'delete',
    path: '/mailbox',
    summary: 'Stop reading the mailbox, and forget its password',
    access: 'owner',
  }),
  otherMail: route({
    method: 'get',
    path: '/other-mail',
    summary: 'Mail of the last 14 days that held no ADF lead, newest first',
    access: 'owner',
    query: pageQuery,
    response: page(otherMailSchema),
  }),
  makeLead: route({
    method: 'post',
    path: '/other-mail/{id}/lead',
    summary: 'Make a lead of a message, with what was found in it unless you send a correction',
    access: 'owner',
    body: z.object({ name: personName, phone: text(40), email: email.nullable() }).partial(),
    response: leadSchema,
    creates: true,
  }),
  dismiss: route({
    method: 'delete',
    path: '/other-mail/{id}',
    summary: 'Take a message off the list. It stays in the mailbox',
    access: 'owner',
  }),
}
