import type { Member as MemberView, Page, PageQuery } from '@forecourt/contract'
import type { Key } from '@/lang/i18n'
import Member, { type MemberRow } from '@/models/Member'
import User from '@/models/User'
import { type Caller, inBusiness } from '@/services/core/scope'
import { conflict, invalid } from '@/utils/AppError'
import { pageOf } from '@/utils/paging'

/** A member as their team sees them. */
export const present = (row: MemberRow): MemberView => ({
  id: row._id,
  business_id: row.business_id,
  user_id: row.user_id,
  role: row.role,
  see_all: row.see_all,
  name: row.name,
  email: row.email,
  language: row.language,
  morning_email: row.morning_email,
  enquiry_email: row.enquiry_email,
  in_rotation: row.in_rotation,
  away: row.away,
  covering_ids: row.covering_ids,
})

/** A page of the team. */
export const list = async (caller: Caller, query: PageQuery): Promise<Page<MemberView>> => {
  const { rows, next_cursor } = await pageOf(
    Member,
    { filter: inBusiness(caller), by: 'created_at', order: 'ascending' },
    query,
  )
  return { items: rows.map(present), next_cursor }
}

/** The whole team, the longest-serving first. */
export const teamOf = (businessId: string): Promise<MemberRow[]> =>
  Member.find({ business_id: businessId }).sort({ created_at: 1, _id: 1 }).lean()

/** The owners, the longest-serving first. */
export const ownersOf = async (businessId: string): Promise<MemberRow[]> =>
  (await teamOf(businessId)).filter(({ role }) => role === 'owner')

/** The member that a request's `field` names, or 422 when they are not in this team. */
export const requireInTeam = async (businessId: string, id: string | null, field: string): Promise<MemberRow> => {
  const member = id && (await Member.findOne({ _id: id, business_id: businessId }).lean())
  if (!member) {
    throw invalid(field, 'accounts.not_in_team')
  }
  return member
}

/** Refuses an e-mail that already has an account, in any business, with the text `why`. */
export const requireFreeEmail = async (email: string, why: Key): Promise<void> => {
  if (await User.exists({ email })) {
    throw conflict('email_taken', why, {}, { fields: { email: { key: why } } })
  }
}
