import mongoose, { type Model } from 'mongoose'
import type { LeadRow } from '@/models/Lead'
import Opportunity from '@/models/Opportunity'
import * as MemberService from '@/services/accounts/MemberService'
import * as MailService from '@/services/core/MailService'
import { maySee } from '@/services/core/scope'

/** A row that belongs to a lead. Merging moves it and erasing deletes it, whatever its model. */
interface ChildRow {
  _id: string
  business_id: string
  lead_id: string | null
  assigned_member_id?: string | null
}

/** Every model of a business's rows that has all of some fields. */
export const modelsWith = (...fields: (keyof ChildRow)[]): Model<ChildRow>[] =>
  Object.values(mongoose.models).filter(({ schema }) => ['business_id', ...fields].every((field) => schema.path(field)))

/** Gives some leads' open opportunities, and the child rows that are listed apart from them, to a seller. */
export const giveChildRows = async (business_id: string, leadIds: string[], sellerId: string | null): Promise<void> => {
  const ofLeads = { business_id, lead_id: { $in: leadIds } }
  await Opportunity.updateMany({ ...ofLeads, outcome: null }, { member_id: sellerId })
  for (const model of modelsWith('lead_id', 'assigned_member_id')) {
    await model.updateMany(ofLeads, { assigned_member_id: sellerId })
  }
}

/** Gives some leads' child rows their new seller, and stops the waiting mail about them to whoever may not see them. */
export const followSellerOfAll = async (
  businessId: string,
  leads: LeadRow[],
  sellerId: string | null,
): Promise<void> => {
  const ids = leads.map(({ _id }) => _id)
  await giveChildRows(businessId, ids, sellerId)
  const team = await MemberService.teamOf(businessId)
  const outsiders = team.filter((member) => !maySee(member, { assigned_member_id: sellerId }))
  await MailService.withdraw(
    businessId,
    [...ids, ...leads.flatMap(({ merged_ids }) => merged_ids)],
    outsiders.map(({ email }) => email),
  )
}

/** The same for one lead, which has its new seller already. */
export const followSeller = (lead: LeadRow): Promise<void> =>
  followSellerOfAll(lead.business_id, [lead], lead.assigned_member_id)
