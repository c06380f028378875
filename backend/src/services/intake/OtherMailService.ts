import {
  type BodyOf,
  type Lead as LeadView,
  type mailboxApi,
  OTHER_MAIL_DAYS,
  type OtherMail as OtherMailView,
  type Page,
  type PageQuery,
} from '@forecourt/contract'
import { after, DAY, formatPhone, sameLine } from '@forecourt/rules'
import OtherMail, { type MailFacts, type OtherMailRow } from '@/models/OtherMail'
import { emit } from '@/realtime/events'
import type { Reactions } from '@/services/core/reactions'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { found, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import { transact } from '@/utils/transaction'
import * as ArrivalService from './ArrivalService'

const emitChanged = (businessId: string): Promise<void> => emit(businessId, 'intake.changed', { id: businessId })

const remove = async ({ _id, business_id }: OtherMailRow): Promise<void> => {
  await OtherMail.deleteOne({ _id })
  await emitChanged(business_id)
}

const find = async (caller: Caller, id: string): Promise<OtherMailRow> =>
  found(await OtherMail.findOne({ _id: id, ...inBusiness(caller) }).lean())

const present = ({ _id, sender, subject, body, name, phone, email, created_at }: OtherMailRow): OtherMailView => ({
  id: _id,
  sender,
  subject,
  body,
  name,
  phone,
  email,
  created_at: created_at.toISOString(),
})

/** Puts a message on the owners' list. */
export const keep = async (business_id: string, facts: MailFacts): Promise<void> => {
  await OtherMail.create({ ...facts, business_id, run_at: after(now(), OTHER_MAIL_DAYS * DAY) })
  await emitChanged(business_id)
}

/** The messages that wait, newest first. */
export const list = async (caller: Caller, query: PageQuery): Promise<Page<OtherMailView>> => {
  const filter = inBusiness(caller)
  const { rows, next_cursor } = await pageOf(OtherMail, { filter, by: 'created_at', order: 'descending' }, query)
  return { items: rows.map(present), next_cursor }
}

/** Makes a lead of a message, which then leaves the list. */
export const makeLead = async (
  caller: Caller,
  id: string,
  edit: BodyOf<typeof mailboxApi.makeLead>,
): Promise<LeadView> => {
  const mail = await find(caller, id)
  const { name = mail.name, phone: typedPhone = mail.phone, email = mail.email } = edit
  const phone = typedPhone ? LeadService.readPhone(caller.business, typedPhone) : ''
  if (!phone && !email) {
    throw invalid('phone', 'leads.phone_or_email')
  }
  const enquiry = {
    name: name || email || formatPhone(phone),
    phone,
    email,
    message: [mail.subject, mail.body].filter(Boolean).join('\n'),
    source: mail.source,
    car: null,
    trade_in: '',
    reference: '',
  }
  const lead = await ArrivalService.receive(caller.business, enquiry, 'intake.e_mail')
  await remove(mail)
  return LeadService.present(caller, lead)
}

/** Takes a message off the list. */
export const dismiss = async (caller: Caller, id: string): Promise<void> => remove(await find(caller, id))

/** A message's job: it has waited long enough. */
export const expire = (mail: OtherMailRow): Promise<void> => transact(mail.business_id, () => remove(mail))

export const reactions: Reactions = {
  leadErased: async ({ _id: business_id }, leadId) => {
    const { phones, email } = await LeadService.find(business_id, leadId)
    const contacts = [...phones.flatMap(sameLine), ...(email ? [email] : [])]
    const { deletedCount } = await OtherMail.deleteMany({ business_id, contacts: { $in: contacts } })
    if (deletedCount > 0) {
      await emitChanged(business_id)
    }
  },
}
