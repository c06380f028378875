import { type LeadSource, MOST_LEAD_VEHICLES } from '@forecourt/contract'
import { fold, isOpenStage, quickFollowUpTime } from '@forecourt/rules'
import type { Key, Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import type { LeadRow } from '@/models/Lead'
import Vehicle from '@/models/Vehicle'
import * as NoticeService from '@/services/core/NoticeService'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as AssignmentService from '@/services/leads/sellers/AssignmentService'
import { AWAITING_REPLY, displaced, firstReply, followUp, stepIs, withStep } from '@/services/leads/tasks/followUps'
import * as LeadService from '@/services/leads/customers/LeadService'
import { addLead, type LeadRef, saveLead } from '@/services/leads/customers/leadWrites'
import * as stageWrites from './stageWrites'

/** What a customer did. */
export interface Approach {
  /** Its line on the timeline. */
  entry: ActivityService.Entry
  /** A car that is not this business's is ignored. */
  vehicle_id?: string | null
  /** What the follow-up says, in place of the usual words. */
  next_step?: Wording
  /** False when the caller sends a notice of its own. */
  notify?: boolean
}

export interface Contact extends Approach {
  name: string
  /** As typed. */
  phone: string
  source: LeadSource
}

const knownCars = async ({ _id }: BusinessRow, id: string | null | undefined): Promise<string[]> =>
  id && (await Vehicle.exists({ _id: id, business_id: _id, deleted: false })) ? [id] : []

const inAnHour = ({ time_zone }: BusinessRow): Date => quickFollowUpTime('in_an_hour', now(), time_zone)

const report = async (lead: LeadRow, { entry, notify = true }: Approach, key: Key): Promise<LeadRow> => {
  await ActivityService.write([[lead, entry]])
  const [kind, screen] = key === 'leads.wrote' ? (['message', 'conversation'] as const) : (['lead', 'lead'] as const)
  const notice = { kind, wording: { key, values: { name: lead.name } }, target: { screen, id: lead._id }, lead }
  await NoticeService.send(lead.business_id, notify ? [lead.assigned_member_id] : [], notice)
  return lead
}

const open = async (
  business: BusinessRow,
  who: Pick<LeadRow, 'name' | 'phones' | 'source'>,
  approach: Approach,
): Promise<LeadRow> => {
  const lead = await addLead({
    ...who,
    business_id: business._id,
    assigned_member_id: await AssignmentService.nextSeller(business),
    vehicle_ids: await knownCars(business, approach.vehicle_id),
    asked_at: now(),
    ...followUp(inAnHour(business), approach.next_step ?? { key: 'leads.answer_contact' }),
  })
  return report(lead, approach, 'leads.new_lead')
}

/** A known customer is back: a closed lead reopens with the new car first, and the follow-up comes forward. */
const resume = async (
  business: BusinessRow,
  before: LeadRow,
  vehicleId: string | null | undefined,
  nextStep: Wording,
): Promise<LeadRow> => {
  const isOpen = isOpenStage(before.stage)
  const cars = before.vehicle_ids.length < MOST_LEAD_VEHICLES ? await knownCars(business, vehicleId) : []
  const due = inAnHour(business)
  const comesForward = before.due_at > due
  await ActivityService.write((comesForward ? displaced(before) : []).map((entry) => [before, entry]))
  const change = {
    vehicle_ids: [...new Set(isOpen ? [...before.vehicle_ids, ...cars] : [...cars, ...before.vehicle_ids])],
    asked_at: before.asked_at ?? now(),
    ...(comesForward ? followUp(due, nextStep) : withStep(before, nextStep)),
  }
  return stageWrites.moveTo(before, isOpen ? before.stage : 'new', {
    by: null,
    why: { key: 'leads.came_back' },
    change,
  })
}

/** The one way in for a customer who makes contact. A known phone joins its lead, which keeps its name and seller; an invalid one is a 422. */
export const receiveContact = (business: BusinessRow, contact: Contact): Promise<LeadRow> =>
  transact(business._id, async () => {
    const { name, source, entry } = contact
    const phones = [LeadService.readPhone(business, contact.phone)]
    const [known] = await LeadService.withPhones(business._id, phones)
    if (!known) {
      return open(business, { name, phones, source }, contact)
    }
    const lead = await resume(business, known, contact.vehicle_id, contact.next_step ?? { key: 'leads.answer_contact' })
    const otherName: Wording | null =
      fold(name) === fold(known.name) ? null : { key: 'leads.gave_name', values: { name } }
    return report(lead, { ...contact, entry: { ...entry, origin: entry.origin ?? otherName } }, 'leads.contact_again')
  })

/** A customer wrote again in a conversation that has its lead. */
export const receiveMessage = (
  business: BusinessRow,
  leadId: string,
  approach: Pick<Approach, 'entry' | 'notify'>,
): Promise<LeadRow> =>
  transact(business._id, async () => {
    const lead = await resume(business, await LeadService.find(business._id, leadId), null, {
      key: 'leads.answer_message',
    })
    return report(lead, approach, 'leads.wrote')
  })

/** A member answered the customer. A follow-up that only asked for that answer moves to the next morning. */
export const recordReply = (business: BusinessRow, ref: LeadRef, entry: ActivityService.Entry): Promise<LeadRow> =>
  transact(business._id, async () => {
    const before = await LeadService.find(business._id, ref._id)
    await ActivityService.write([[before, entry]])
    return saveLead(before, {
      ...firstReply(before, now()),
      ...(stepIs(before, AWAITING_REPLY) &&
        followUp(quickFollowUpTime('tomorrow_morning', now(), business.time_zone), { key: 'leads.after_reply' })),
    })
  })

/** A lead for a partner's customer, whose phone stays with the partner. */
export const openPartnerLead = (business: BusinessRow, name: string, approach: Approach): Promise<LeadRow> =>
  transact(business._id, () => open(business, { name, phones: [], source: 'partner' }, approach))
