import { type BodyOf, type leadApi, type Lead as LeadView, MOST_LEAD_VEHICLES } from '@forecourt/contract'
import { lineOf } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Lead, { type LeadRow } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'
import * as MemberService from '@/services/accounts/MemberService'
import { type Caller, inBusiness, maySee } from '@/services/core/scope'
import { currentOpportunity, saveOpportunity } from '@/services/leads/funnel/opportunityWrites'
import { leaveFunnel, startOpportunity } from '@/services/leads/funnel/stageWrites'
import * as AssignmentService from '@/services/leads/sellers/AssignmentService'
import { cancelTasks, cancelUnaskedTasks } from '@/services/leads/tasks/taskWrites'
import { setWanted } from '@/services/leads/wanted/wantedWrites'
import { AppError, conflict, found, invalid } from '@/utils/AppError'
import * as LeadService from './LeadService'
import { emitChanged, insertLeads, refreshLead, saveLead } from './leadWrites'
import { filledIn, findMatch, hasPhone, isPartnersLead, type Reachable, withPhones } from './matching'
import * as SourceService from './SourceService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'

type LeadForm = BodyOf<typeof leadApi.create>
type LeadEdit = BodyOf<typeof leadApi.change>

/**
 * The refusal of a phone or e-mail that a lead has already.
 * Of a colleague's customer, the caller learns only whose it is.
 */
const duplicate = async (
  { business, member }: Caller,
  holder: LeadRow,
  field: 'phone' | 'email',
): Promise<AppError> => {
  const refusal = (wording: Wording, details?: { lead_id: string }): AppError =>
    new AppError(409, `duplicate_${field}`, wording, { fields: { [field]: wording }, details })
  if (maySee(member, holder)) {
    return refusal({ key: `leads.duplicate_${field}`, values: { name: holder.name } }, { lead_id: holder._id })
  }
  const team = await MemberService.teamOf(business._id)
  const seller = team.find(({ _id }) => _id === holder.assigned_member_id)
  return refusal({ key: `leads.colleagues_${field}`, values: { seller: seller?.name ?? business.name } })
}

const chosenSeller = async ({ business }: Caller, id: string | undefined): Promise<MemberRow | undefined> =>
  id ? MemberService.requireInTeam(business._id, id, 'assigned_member_id') : undefined

/** The lead that an earlier try of the same form made, if it named an id. */
const madeBefore = async (caller: Caller, newId: string): Promise<LeadRow | null> => {
  const lead =
    (await Lead.findById(newId).lean()) ?? (await Lead.findOne({ ...inBusiness(caller), merged_ids: newId }).lean())
  if (lead && (lead.business_id !== caller.business._id || !maySee(caller.member, lead))) {
    throw conflict('id_taken', 'leads.id_taken')
  }
  return lead
}

/** A lost or past customer who is added again starts a new opportunity, and so does a buyer who comes with a car. */
const addAgain = async (caller: Caller, known: LeadRow, person: Reachable, form: LeadForm): Promise<LeadRow> => {
  const vehicle_ids = await LeadService.readCarIds(caller, form.vehicle_ids)
  const seller = await chosenSeller(caller, form.assigned_member_id)
  const isNewBusiness = known.stage === 'won' ? vehicle_ids.length > 0 : !LeadService.isOpen(known)
  if (!isNewBusiness || !maySee(caller.member, known)) {
    const samePhone = person.phones.some((phone) => hasPhone(known, phone))
    throw await duplicate(caller, known, samePhone ? 'phone' : 'email')
  }
  const source_label = await SourceService.spell(caller.business, form.source_label)
  await startOpportunity(
    known,
    { source: 'manual', source_label, vehicle_ids },
    { by: caller.member, why: { key: 'leads.added_again' } },
  )
  const merged_ids = form.new_id ? [...known.merged_ids, form.new_id] : known.merged_ids
  const lead = await saveLead(known, { ...filledIn(known, person), merged_ids })
  return seller ? AssignmentService.assign(lead, seller, caller.member) : lead
}

const addNew = async (caller: Caller, person: Reachable, form: LeadForm): Promise<LeadRow> => {
  const seller = (await chosenSeller(caller, form.assigned_member_id)) ?? caller.member
  const vehicle_ids = await LeadService.readCarIds(caller, form.vehicle_ids)
  const [inserted] = await insertLeads(caller.business._id, [
    {
      ...person,
      ...(form.new_id && { _id: form.new_id }),
      name: form.name,
      first_source: 'manual',
      first_source_label: await SourceService.spell(caller.business, form.source_label),
      assigned_member_id: seller._id,
      opportunity: { vehicle_ids },
    },
  ])
  const lead = found(inserted)
  await emitChanged(lead)
  await AssignmentService.tellSeller(lead, caller.member)
  return lead
}

/** Adds a walk-in, who is the caller's unless they name a colleague. */
export const create = async (caller: Caller, form: LeadForm): Promise<LeadView> => {
  const earlier = form.new_id && (await madeBefore(caller, form.new_id))
  if (earlier) {
    return LeadService.present(caller, earlier)
  }
  const phones = form.phone ? [LeadService.readPhone(caller.business, form.phone)] : []
  const person = { phones, email: form.email ?? null }
  const known = await findMatch(caller.business._id, person)
  const lead = known ? await addAgain(caller, known, person, form) : await addNew(caller, person, form)
  if (form.wanted) {
    await setWanted(lead, form.wanted, caller.member)
    return LeadService.present(caller, await refreshLead(lead))
  }
  return LeadService.present(caller, lead)
}

/**
 * A new phone replaces the main one, one that the lead has already only comes to the front, and an
 * empty one removes it.
 */
const editedPhones = async (caller: Caller, lead: LeadRow, typed: string): Promise<string[]> => {
  if (!typed) {
    return lead.phones.slice(1)
  }
  if (isPartnersLead(lead)) {
    throw invalid('phone', 'leads.partners_lead')
  }
  const phone = LeadService.readPhone(caller.business, typed)
  const [holder] = await withPhones(lead.business_id, [phone])
  if (holder && holder._id !== lead._id) {
    throw await duplicate(caller, holder, 'phone')
  }
  const others = holder ? lead.phones.filter((each) => lineOf(each) !== lineOf(phone)) : lead.phones.slice(1)
  return [phone, ...others]
}

const editContact = async (caller: Caller, lead: LeadRow, edit: LeadEdit): Promise<void> => {
  const { name = lead.name, email = lead.email } = edit
  const phones = edit.phone === undefined ? lead.phones : await editedPhones(caller, lead, edit.phone)
  if (phones.length === 0 && !email && !isPartnersLead(lead)) {
    throw invalid('phone', 'leads.phone_or_email')
  }
  await Lead.updateOne({ _id: lead._id }, { name, phones, email })
}

/** Sets the cars that a lead wants. A past customer who wants one is back in the funnel. */
const editCars = async (caller: Caller, lead: LeadRow, edit: LeadEdit): Promise<void> => {
  const { vehicle_ids: listed = lead.vehicle_ids, add_vehicle_ids = [], remove_vehicle_ids = [] } = edit
  const wanted = [...listed, ...add_vehicle_ids].filter((id) => !remove_vehicle_ids.includes(id))
  const vehicle_ids = await LeadService.readCarIds(caller, wanted)
  if (vehicle_ids.length > Math.max(MOST_LEAD_VEHICLES, lead.vehicle_ids.length)) {
    throw invalid('vehicle_ids', 'leads.too_many_cars', { limit: MOST_LEAD_VEHICLES })
  }
  const opportunity = await currentOpportunity(lead)
  if (opportunity) {
    await saveOpportunity(opportunity, { vehicle_ids })
    await cancelTasks(lead, { cause: 'car', record_id: { $nin: vehicle_ids } })
  } else if (vehicle_ids.length > 0) {
    await startOpportunity(lead, { source: 'manual', vehicle_ids }, { by: caller.member })
  }
}

const setDoNotContact = async (caller: Caller, lead: LeadRow, do_not_contact: boolean): Promise<void> => {
  await Lead.updateOne({ _id: lead._id }, { do_not_contact })
  if (do_not_contact) {
    await cancelUnaskedTasks(lead.business_id, [lead._id])
  }
  const key = do_not_contact ? 'team.no_contact_on' : 'team.no_contact_off'
  await ActivityService.write([[lead, { kind: 'assignment', body: { key }, author: caller.member }]])
}

/** Edits a lead, assigns it, or takes it out of the funnel or back in. */
export const change = async (caller: Caller, id: string, edit: LeadEdit): Promise<LeadView> => {
  const before = await LeadService.findVisible(caller, id)
  const seller = await chosenSeller(caller, edit.assigned_member_id)
  await editContact(caller, before, edit)
  if (edit.do_not_contact !== undefined && edit.do_not_contact !== before.do_not_contact) {
    await setDoNotContact(caller, before, edit.do_not_contact)
  }
  if (edit.wanted !== undefined) {
    await setWanted(before, edit.wanted, caller.member)
  }
  if (edit.in_funnel && before.stage === 'none') {
    await startOpportunity(before, { source: 'manual' }, { by: caller.member })
  }
  if (edit.vehicle_ids || edit.add_vehicle_ids || edit.remove_vehicle_ids) {
    await editCars(caller, before, edit)
  }
  if (edit.source_label !== undefined) {
    await SourceService.relabel(caller, before, edit.source_label)
  }
  if (edit.in_funnel === false) {
    await leaveFunnel(before, caller.member)
  }
  // The former seller must not hear of the lead once it is someone else's, so assigning does the refreshing.
  const isReassigned = seller && seller._id !== before.assigned_member_id
  const lead = isReassigned ? await AssignmentService.assign(before, seller, caller.member) : await refreshLead(before)
  return LeadService.present(caller, lead)
}
