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

/** Narrows a query of leads, or of their child rows, to those that the caller may see. */
export const inSight = (caller: Caller): { business_id: string; assigned_member_id?: string } =>
  seesAll(caller.member) ? inBusiness(caller) : { ...inBusiness(caller), assigned_member_id: caller.member._id }

/** Whether a member may see a lead of their business, or its child rows. */
export const maySee = (member: MemberRow, { assigned_member_id }: Assigned): boolean =>
  seesAll(member) || assigned_member_id === member._id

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
