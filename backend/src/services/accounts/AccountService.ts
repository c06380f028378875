import type { accountApi, BodyOf, Member as MemberView } from '@forecourt/contract'
import Invite from '@/models/Invite'
import Member from '@/models/Member'
import User from '@/models/User'
import * as LimitService from '@/services/core/LimitService'
import * as MailService from '@/services/core/MailService'
import type { Caller } from '@/services/core/scope'
import { conflict, found, invalid } from '@/utils/AppError'
import { transact } from '@/utils/transaction'
import * as BusinessDeletionService from './BusinessDeletionService'
import * as MemberService from './MemberService'
import * as PasswordService from './PasswordService'
import * as TeamService from './TeamService'

/**
 * Whoever holds an unlocked phone must not be able to take or end the account. 422, since 401 would sign the app out.
 */
const requirePassword = async ({ member }: Caller, address: string, ...passwords: string[]): Promise<void> => {
  if (!(await PasswordService.check({ email: member.email, address }, ...passwords))) {
    throw invalid('current_password', 'accounts.not_your_password')
  }
}

/** Changes the caller's password, and signs them out everywhere but on the device that keeps its refresh token. */
export const changePassword = async (
  caller: Caller,
  address: string,
  { current_password, new_password, keep_refresh_token }: BodyOf<typeof accountApi.changePassword>,
): Promise<void> => {
  // After a lost answer the change is already made, and the request that repeats it holds the password as its new one.
  await requirePassword(caller, address, current_password, new_password)
  await PasswordService.replace(caller.member, new_password, keep_refresh_token)
}

/** Changes the e-mail that the caller signs in with, and tells the former address. */
export const changeEmail = async (
  caller: Caller,
  address: string,
  { current_password, email }: BodyOf<typeof accountApi.changeEmail>,
): Promise<MemberView> => {
  await requirePassword(caller, address, current_password)
  const { business } = caller
  return transact(business._id, async () => {
    const member = found(await Member.findById(caller.member._id).lean())
    if (member.email === email) {
      return MemberService.present(member)
    }
    await MemberService.requireFreeEmail(email, 'accounts.email_taken')
    await LimitService.spend([['mailToAnyAddress', business._id]])
    // A reset link that went to the former address must not open the account any more.
    await User.updateOne({ _id: member.user_id }, { email, reset_digest: null, reset_expires_at: null })
    await Invite.deleteMany({ business_id: business._id, email })
    await MailService.queue(business, member, {
      subject: { key: 'accounts.email_changed_subject' },
      text: [{ key: 'accounts.email_changed_text', values: { email } }],
    })
    return TeamService.change(caller, member._id, { email })
  })
}

/** Deletes the caller's account. Their work goes to another owner; the last owner deletes the business with it. */
export const remove = async (
  caller: Caller,
  address: string,
  { current_password, delete_business }: BodyOf<typeof accountApi.remove>,
): Promise<void> => {
  await requirePassword(caller, address, current_password)
  await transact(caller.business._id, async () => {
    const owners = await MemberService.ownersOf(caller.business._id)
    const successor = owners.find(({ _id }) => _id !== caller.member._id)
    // The request says which of the two its sender was warned of, since the team may have changed meanwhile.
    if (successor && delete_business) {
      throw conflict('other_owner', 'accounts.other_owner', { name: successor.name })
    }
    if (!successor && !delete_business) {
      throw conflict('last_owner', 'accounts.last_owner_leaving')
    }
    await (successor
      ? TeamService.remove(caller, caller.member._id, successor._id)
      : BusinessDeletionService.begin(caller.business._id))
  })
}
