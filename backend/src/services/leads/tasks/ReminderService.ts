import { type DateStyle, nextMorningMail } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { Key, Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow } from '@/models/Lead'
import Member, { type MemberRow } from '@/models/Member'
import Task, { type TaskRow } from '@/models/Task'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MailService from '@/services/core/MailService'
import * as NoticeService from '@/services/core/NoticeService'
import { inCareOf } from '@/services/core/scope'
import { now } from '@/utils/clock'
import { appUrl } from '@/utils/links'
import { transact } from '@/utils/transaction'
import { afterSaleDueIn, dueIn, endOfToday } from '@/services/leads/lists/leadQueries'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'

const MOST_LINES = 25

const withNote = (what: Wording, why: TaskRow['note']): Wording =>
  why ? { key: 'leads.because', values: { what, why } } : what

/** A task's job: the notice at its time. It is read again, since it may have moved or ended meanwhile. */
export const remind = ({ _id, business_id }: TaskRow): Promise<void> =>
  transact(business_id, async () => {
    const task = await Task.findOneAndUpdate({ _id, run_at: { $lte: now() } }, { run_at: null }).lean()
    if (!task) {
      return
    }
    const lead = await LeadService.find(business_id, task.lead_id)
    await NoticeService.send(business_id, [lead.assigned_member_id], {
      kind: 'follow_up',
      wording: withNote({ key: 'leads.reminder', values: { name: lead.name } }, task.note),
      target: { screen: 'lead', id: lead._id },
      lead,
    })
  })

/** Ends a reminder whose job keeps throwing, and says so on the lead's timeline. The task itself stays open. */
export const giveUp = ({ _id, business_id, run_at }: TaskRow): Promise<void> =>
  transact(business_id, async () => {
    const task = await Task.findOneAndUpdate({ _id, run_at }, { run_at: null }).lean()
    if (task) {
      const lead = await LeadService.find(business_id, task.lead_id)
      const body = withNote({ key: 'leads.reminder_failed', values: { at: { instant: task.at } } }, task.note)
      await ActivityService.add(lead, { kind: 'follow_up', body })
    }
  })

/** Sets the next morning e-mail of a team, or of one of its members. */
export const planMorningMail = async (business: BusinessRow, member?: MemberRow): Promise<void> => {
  await Member.updateMany(
    { business_id: business._id, ...(member && { _id: member._id }) },
    { run_at: nextMorningMail(now(), business.time_zone) },
  )
}

/** One part of the morning e-mail: how many leads it is about, and those that it names. */
interface Section {
  count: number
  leads: LeadRow[]
}

const readSection = async (filter: QueryFilter<LeadRow>, order: 'asc' | 'desc' = 'asc'): Promise<Section> => ({
  count: await Lead.countDocuments(filter),
  leads: await Lead.find(filter).sort({ due_at: order, _id: order }).limit(MOST_LINES).lean(),
})

const lineOf = (lead: LeadRow, style: DateStyle): Wording => {
  const contact = LeadService.describe({ name: lead.name, phones: lead.phones.slice(0, 1) })
  const values = { at: { instant: lead.due_at, style }, contact }
  const line = withNote({ key: 'leads.morning_line', values }, lead.next_action_note)
  return lead.do_not_contact ? { key: 'leads.morning_no_contact', values: { line } } : line
}

const wordSection = (key: Key, { count, leads }: Section, style: DateStyle): Wording[] => {
  const lines = leads.map((lead) => lineOf(lead, style))
  const more: Wording[] =
    count > leads.length ? [{ key: 'leads.morning_more', values: { count: count - leads.length } }] : []
  return count > 0 ? [{ key, values: { count } }, ...lines, ...more] : []
}

const mailDay = async (business: BusinessRow, member: MemberRow): Promise<void> => {
  const whose = inCareOf(member)
  const start = now()
  const end = endOfToday(business)
  const today = await readSection(dueIn(whose, { $gte: start, $lt: end }))
  const overdue = await readSection(dueIn(whose, { $lt: start }))
  // The latest first, so that old ones that were left undone do not crowd out today's.
  const afterSale = await readSection(afterSaleDueIn(whose, { $lt: end }), 'desc')
  const count = today.count + overdue.count + afterSale.count
  if (count === 0) {
    return
  }
  await MailService.queue(business, member, {
    subject: { key: 'leads.morning_subject', values: { business: business.name, count } },
    text: [
      { key: 'leads.morning_greeting', values: { name: member.name } },
      ...wordSection('leads.morning_today', today, 'time'),
      ...wordSection('leads.morning_overdue', overdue, 'dayTime'),
      ...wordSection('leads.morning_after_sale', afterSale, 'dayTime'),
      { key: 'leads.morning_footer', values: { url: appUrl('follow-ups') } },
    ],
    lead_ids: [...today.leads, ...overdue.leads, ...afterSale.leads].map(({ _id }) => _id),
  })
}

/** A member's job: the morning e-mail of the follow-ups in their care, on a day that has some. */
export const sendMorningMail = ({ _id, business_id }: MemberRow): Promise<void> =>
  transact(business_id, async () => {
    const business = await BusinessService.byId(business_id)
    const next = nextMorningMail(now(), business.time_zone)
    const member = await Member.findOneAndUpdate({ _id, run_at: { $lte: now() } }, { run_at: next }).lean()
    // A server that comes back before dawn skips the mail that it missed, since today's is still to come.
    const todaysIsAhead = next < endOfToday(business)
    if (member?.morning_email && !todaysIsAhead) {
      await mailDay(business, member)
    }
  })

/** Skips a morning e-mail whose job keeps throwing, and tells its reader. */
export const giveUpMorningMail = (member: MemberRow): Promise<void> =>
  transact(member.business_id, async () => {
    await planMorningMail(await BusinessService.byId(member.business_id), member)
    await MailService.tellUnsent(member.business_id, member.email)
  })
