import type { Member as MemberView } from '@forecourt/contract'
import Invite from '@/models/Invite'
import Member, { type MemberRow } from '@/models/Member'
import Notification from '@/models/Notification'
import RefreshToken from '@/models/RefreshToken'
import User from '@/models/User'
import { emit } from '@/realtime/events'
import * as MailService from '@/services/core/MailService'
import { announce } from '@/services/core/reactions'
import { type Caller, inBusiness, seesAll } from '@/services/core/scope'
import { conflict, found, invalid } from '@/utils/AppError'
import * as AwayService from './AwayService'
import * as BusinessService from './BusinessService'
import * as MemberService from './MemberService'

const find = async (caller: Caller, id: string): Promise<MemberRow> =>
  found(await Member.findOne({ _id: id, ...inBusiness(caller) }).lean())

/**
 * Ends someone's ownership.
 * Another owner must remain, and their open invites go, since they could use one to come back.
 */
const stepDown = async ({ _id, business_id }: MemberRow): Promise<void> => {
  if (!(await Member.exists({ business_id, role: 'owner', _id: { $ne: _id } }))) {
    throw conflict('last_owner', 'accounts.last_owner')
  }
  await Invite.deleteMany({ business_id, invited_by: _id })
}

/** Changes a member's rights or profile. */
export const change = async (
  caller: Caller,
  id: string,
  { away, ...input }: Partial<Omit<MemberView, 'id'>>,
): Promise<MemberView> => {
  const member = await find(caller, id)
  if (member.role === 'owner' && input.role === 'seller') {
    await stepDown(member)
  }
  if (away !== undefined) {
    await AwayService.set(caller, member, away)
  }
  await Member.updateOne({ _id: id }, input)
  await emit(member.business_id, 'member.changed', { id })
  const changed = await find(caller, id)
  if (seesAll(member) && !seesAll(changed)) {
    await MailService.withdrawFromReader(member)
  }
  return MemberService.present(changed)
}

/** Removes a member and their account; all that was theirs goes to the successor. */
export const remove = async (caller: Caller, id: string, successorId: string | undefined): Promise<void> => {
  const member = await find(caller, id)
  const { business_id } = member
  if (member.role === 'owner') {
    await stepDown(member)
  }
  if (!successorId || successorId === id) {
    throw invalid('successor_id', 'accounts.choose_successor')
  }
  const successor = await MemberService.requireInTeam(business_id, successorId, 'successor_id')
  await AwayService.handOn(caller, member, successor)
  await announce('memberRemoved', caller, member, successor)
  if ((await BusinessService.byId(business_id)).lead_assignee_id === id) {
    await BusinessService.update(business_id, { lead_assignee_id: successor._id })
  }
  await Member.deleteOne({ _id: id })
  await User.deleteOne({ _id: member.user_id })
  await MailService.withdrawFromReader(member)
  await RefreshToken.deleteMany({ member_id: id })
  await Notification.deleteMany({ business_id, member_id: id })
  await emit(business_id, 'member.changed', { id })
}
