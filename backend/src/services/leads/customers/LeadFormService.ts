import type { BodyOf, leadApi, Lead as LeadView } from '@forecourt/contract'
import { lineOf } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import Vehicle from '@/models/Vehicle'
import * as MemberService from '@/services/accounts/MemberService'
import { type Caller, inBusiness, maySee } from '@/services/core/scope'
import { AppError, invalid } from '@/utils/AppError'
import * as AssignmentService from '@/services/leads/sellers/AssignmentService'
import * as LeadService from './LeadService'
import { addLead, saveLead } from './leadWrites'

type NewLead = BodyOf<typeof leadApi.create>

const duplicatePhone = (wording: Wording, details?: { lead_id: string }): AppError =>
  new AppError(409, 'duplicate_phone', wording, { fields: { phone: wording }, details })

/** A typed phone that no other lead has. Of a colleague's customer, the caller learns only whose it is. */
const freePhone = async ({ business, member }: Caller, typed: string, own?: LeadRow): Promise<string> => {
  const phone = LeadService.readPhone(business, typed)
  const [holder] = await LeadService.withPhones(business._id, [phone])
  if (!holder || holder._id === own?._id) {
    return phone
  }
  if (maySee(member, holder)) {
    throw duplicatePhone({ key: 'leads.duplicate_phone', values: { name: holder.name } }, { lead_id: holder._id })
  }
  const seller = (await MemberService.teamOf(business._id)).find(({ _id }) => _id === holder.assigned_member_id)
  throw duplicatePhone({ key: 'leads.colleagues_phone', values: { seller: seller?.name ?? business.name } })
}

const ownCars = async (caller: Caller, ids: string[]): Promise<string[]> => {
  const distinct = [...new Set(ids)]
  if (
    distinct.length > 0 &&
    (await Vehicle.countDocuments({ _id: { $in: distinct }, ...inBusiness(caller), deleted: false })) < distinct.length
  ) {
    throw invalid('vehicle_ids', 'leads.unknown_vehicle')
  }
  return distinct
}

/** Adds a walk-in, who is the caller's unless they name a colleague. */
export const create = async (
  caller: Caller,
  { name, phone = '', email = null, vehicle_ids = [], assigned_member_id }: NewLead,
): Promise<LeadView> => {
  const seller = assigned_member_id
    ? await MemberService.requireInTeam(caller.business._id, assigned_member_id, 'assigned_member_id')
    : caller.member
  const lead = await addLead({
    ...inBusiness(caller),
    name,
    email,
    source: 'manual',
    phones: [await freePhone(caller, phone)],
    vehicle_ids: await ownCars(caller, vehicle_ids),
    assigned_member_id: seller._id,
  })
  await AssignmentService.tellSeller(lead, caller.member)
  return LeadService.present(caller, lead)
}

/** A new phone replaces the first; one that the lead has already only comes to the front. */
const withFirst = (phones: string[], phone: string): string[] => {
  const others = phones.filter((each) => lineOf(each) !== lineOf(phone))
  return [phone, ...others.slice(others.length < phones.length ? 0 : 1)]
}

/** Edits a lead, or assigns it. */
export const change = async (
  caller: Caller,
  id: string,
  { phone, vehicle_ids, assigned_member_id, ...contact }: Partial<NewLead>,
): Promise<LeadView> => {
  const before = await LeadService.findVisible(caller, id)
  const seller =
    assigned_member_id &&
    (await MemberService.requireInTeam(before.business_id, assigned_member_id, 'assigned_member_id'))
  const edited = {
    ...contact,
    ...(phone && { phones: withFirst(before.phones, await freePhone(caller, phone, before)) }),
    ...(vehicle_ids && { vehicle_ids: await ownCars(caller, vehicle_ids) }),
  }
  const lead = Object.keys(edited).length > 0 ? await saveLead(before, edited) : before
  return LeadService.present(caller, seller ? await AssignmentService.assign(lead, seller, caller.member) : lead)
}
