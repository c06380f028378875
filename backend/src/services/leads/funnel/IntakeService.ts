import type { LeadSource } from '@forecourt/contract'
import { fold, quickFollowUpTime } from '@forecourt/rules'
import type { Key, Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow } from '@/models/Lead'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as NoticeService from '@/services/core/NoticeService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { insertLeads, refreshLead } from '@/services/leads/customers/leadWrites'
import { filledIn, findMatch, type Reachable } from '@/services/leads/customers/matching'
import { stopFollowUpPlan } from '@/services/leads/plans/planWrites'
import * as AssignmentService from '@/services/leads/sellers/AssignmentService'
import { cancelTasks, findOpenTask, setTask, type TaskFields } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { mailEnquiry } from '@/services/leads/waiting/enquiryMail'
import { startWaiting } from '@/services/leads/waiting/waitWrites'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import type { OpportunityFields } from './opportunityRows'
import { carsWith, openOpportunity, saveOpportunity } from './opportunityWrites'
import { startOpportunity } from './stageWrites'

/** One time that a customer got in touch: by a form, a booking, a message or an e-mail. */
export interface Approach {
  source: LeadSource
  /** As the business spells it. */
  source_label?: string | null
  /** Its line on the timeline. */
  entry: ActivityService.Entry
  /** A car that is not this business's is ignored. */
  vehicle_id?: string | null
  /** What the seller has to do, in place of answering. */
  task?: Omit<TaskFields, 'at'>
  /** False when the caller sends a notice of its own. */
  notify?: boolean
}

export interface Contact extends Approach {
  name: string
  /** As typed. It may be empty when there is an e-mail. */
  phone: string
  email?: string | null
}

type AskedCar = Pick<VehicleRow, '_id' | 'in_stock'> | null

const askedCar = async ({ _id }: BusinessRow, { vehicle_id }: Approach): Promise<AskedCar> =>
  vehicle_id ? Vehicle.findOne({ _id: vehicle_id, business_id: _id, deleted: false }, 'in_stock').lean() : null

const opportunityOf = ({ source, source_label = null, entry }: Approach, car: AskedCar): OpportunityFields => ({
  source,
  source_label,
  story_id: entry.story_id ?? null,
  vehicle_ids: car ? [car._id] : [],
  asked_at: now(),
})

const addLead = async (
  business: BusinessRow,
  who: Reachable & { name: string },
  approach: Approach,
): Promise<LeadRow> => {
  const opportunity = opportunityOf(approach, await askedCar(business, approach))
  const assigned_member_id = await AssignmentService.nextSeller(business)
  const origin = { first_source: approach.source, first_source_label: approach.source_label ?? null }
  const [lead] = await insertLeads(business._id, [{ ...who, ...origin, assigned_member_id, opportunity }])
  return found(lead)
}

/**
 * A known customer is back. An open opportunity takes the car.
 * With none, a new one starts, except for a past buyer who neither asks about a car in stock nor offers one.
 */
const welcomeBack = async (business: BusinessRow, lead: LeadRow, approach: Approach): Promise<void> => {
  const car = await askedCar(business, approach)
  const open = await openOpportunity(lead)
  const offersCar = approach.source === 'appraisal'
  if (open) {
    await saveOpportunity(open, { vehicle_ids: carsWith(open, car ? [car._id] : []), asked_at: open.asked_at ?? now() })
  } else if (lead.stage !== 'won' || car?.in_stock || offersCar) {
    await startOpportunity(lead, opportunityOf(approach, car), { by: null, why: { key: 'leads.came_back' } })
  }
}

/**
 * Sets the seller's task for an hour from now.
 * An earlier one stays, so that writing again never delays the customer's answer.
 */
const giveTask = async ({ time_zone }: BusinessRow, lead: LeadRow, task: Omit<TaskFields, 'at'>): Promise<void> => {
  const at = quickFollowUpTime('in_an_hour', now(), time_zone)
  const earlier = await findOpenTask(lead, task)
  await cancelTasks(lead, { cause: 'reply' })
  await stopFollowUpPlan(lead)
  if (!earlier || earlier.at > at) {
    await setTask(lead, { ...task, at })
  }
}

type NoticeKey = Extract<Key, 'leads.new_lead' | 'leads.contact_again' | 'leads.wrote'>

/** Puts what the customer did on the timeline, gives the seller a task, and tells them. */
const handToSeller = async (
  business: BusinessRow,
  before: LeadRow,
  approach: Approach,
  key: NoticeKey,
): Promise<LeadRow> => {
  const isMessage = key === 'leads.wrote'
  const answerTask = {
    cause: 'enquiry',
    note: { key: isMessage ? 'leads.answer_message' : 'leads.answer_contact' },
  } as const
  const task = approach.task ?? answerTask
  await giveTask(business, before, task)
  await ActivityService.write([[before, approach.entry]])
  if (task.cause === 'enquiry') {
    await startWaiting(before, approach.entry.body)
  }
  const lead = await refreshLead(before)
  if (approach.notify !== false) {
    await NoticeService.send(lead.business_id, [lead.assigned_member_id], {
      kind: isMessage ? 'message' : 'lead',
      wording: { key, values: { name: lead.name } },
      target: { screen: isMessage ? 'conversation' : 'lead', id: lead._id },
      lead,
    })
    await mailEnquiry(business, lead, approach.entry.body)
  }
  return lead
}

/**
 * The one way in for a customer who makes contact. A known one keeps their name and seller; an invalid phone is a 422.
 */
export const receiveContact = (business: BusinessRow, contact: Contact): Promise<LeadRow> =>
  transact(business._id, async () => {
    const { name, phone, email = null } = contact
    const phones = email && !phone ? [] : [LeadService.readPhone(business, phone)]
    const known = await findMatch(business._id, { phones, email })
    if (!known) {
      const lead = await addLead(business, { name, phones, email }, contact)
      return handToSeller(business, lead, contact, 'leads.new_lead')
    }
    await Lead.updateOne({ _id: known._id }, filledIn(known, { phones, email }))
    await welcomeBack(business, known, contact)
    const otherName: Wording | null =
      fold(name) === fold(known.name) ? null : { key: 'leads.gave_name', values: { name } }
    const entry = { ...contact.entry, origin: contact.entry.origin ?? otherName }
    return handToSeller(business, known, { ...contact, entry }, 'leads.contact_again')
  })

/** A customer wrote again in a conversation that has its lead. */
export const receiveMessage = (business: BusinessRow, leadId: string, approach: Approach): Promise<LeadRow> =>
  transact(business._id, async () => {
    const lead = await LeadService.find(business._id, leadId)
    await welcomeBack(business, lead, approach)
    return handToSeller(business, lead, approach, 'leads.wrote')
  })

/** A lead for a partner's customer, whose phone stays with the partner. */
export const openPartnerLead = (
  business: BusinessRow,
  name: string,
  request: Omit<Approach, 'source'>,
): Promise<LeadRow> =>
  transact(business._id, async () => {
    const approach = { ...request, source: 'partner' } as const
    const lead = await addLead(business, { name, phones: [], email: null }, approach)
    return handToSeller(business, lead, approach, 'leads.new_lead')
  })
