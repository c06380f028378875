import type { Language } from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import type { MemberRow } from '@/models/Member'
import { forbidden, found } from '@/utils/AppError'

/** The signed-in member behind a request. */
export interface Caller {
  member: MemberRow
  business: BusinessRow
  language: Language
}

/** A lead, or a child row that carries its seller. */
export interface Assigned {
  assigned_member_id: string | null
}

/** Narrows a query to the caller's business. */
export const inBusiness = ({ business }: Pick<Caller, 'business'>): { business_id: string } => ({
  business_id: business._id,
})

/** Whether a member sees every lead of their business. */
export const seesAll = (member: MemberRow): boolean => member.role === 'owner' || member.see_all

/** A business's leads, or those of some of its sellers. */
export interface Whose {
  business_id: string
  assigned_member_id?: string | { $in: string[] }
}

/** Narrows a query to the leads that a member has to work: their own, and those of the colleagues whom they cover. */
export const inCareOf = ({ _id, business_id, covering_ids }: MemberRow): Whose => ({
  business_id,
  assigned_member_id: covering_ids.length > 0 ? { $in: [_id, ...covering_ids] } : _id,
})

/** Narrows a query of leads, or of their child rows, to those that the caller may see. */
export const inSight = (caller: Caller): Whose =>
  seesAll(caller.member) ? inBusiness(caller) : inCareOf(caller.member)

/** Whether a member may see a lead of their business, or its child rows. */
export const maySee = (member: MemberRow, { assigned_member_id }: Assigned): boolean =>
  seesAll(member) || [member._id, ...member.covering_ids].some((id) => id === assigned_member_id)

/** A row read with `inBusiness`: 404 when there is none, 403 when its lead is a colleague's. */
export const visible = <Row extends Assigned>(caller: Caller, row: Row | null): Row => {
  if (!maySee(caller.member, found(row))) {
    throw forbidden('not_assigned')
  }
  return found(row)
}

/** Refuses a caller who is not an owner. */
export const requireOwner = ({ member }: Caller): void => {
  if (member.role !== 'owner') {
    throw forbidden('owner_only')
  }
}
