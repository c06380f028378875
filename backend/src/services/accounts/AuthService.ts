import type { authApi, BodyOf, Role, Session } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import { newId } from '@/models/fields'
import Invite from '@/models/Invite'
import Member from '@/models/Member'
import User from '@/models/User'
import { emit } from '@/realtime/events'
import { announce } from '@/services/core/reactions'
import { found, unauthorized } from '@/utils/AppError'
import { transact } from '@/utils/transaction'
import * as BusinessService from './BusinessService'
import * as InviteService from './InviteService'
import * as MemberService from './MemberService'
import * as PasswordService from './PasswordService'
import * as TokenService from './TokenService'

interface Newcomer {
  name: string
  email: string
  password_hash: string
  role: Role
  language?: Language
}

const join = async (business: BusinessRow, { password_hash, language, ...newcomer }: Newcomer): Promise<Session> => {
  const user = await User.create({ email: newcomer.email, password_hash })
  const created = await Member.create({
    ...newcomer,
    business_id: business._id,
    user_id: user._id,
    language: language ?? business.language,
  })
  const member = created.toObject()
  await announce('memberJoined', business, member)
  await emit(business._id, 'member.changed', { id: member._id })
  return TokenService.issue(member)
}

/** Creates a business and its owner. */
export const signUp = async ({ password, business, ...owner }: BodyOf<typeof authApi.signUp>): Promise<Session> => {
  const password_hash = await PasswordService.hash(password)
  const id = newId()
  return transact(id, async () => {
    const created = await BusinessService.create(id, business)
    await MemberService.requireFreeEmail(owner.email, 'accounts.email_taken')
    return join(created, { ...owner, password_hash, role: 'owner' })
  })
}

/** Creates an invited member. */
export const acceptInvite = async ({
  code,
  password,
  ...invited
}: BodyOf<typeof authApi.acceptInvite>): Promise<Session> => {
  const { business_id } = await InviteService.find(code, invited.email)
  const password_hash = await PasswordService.hash(password)
  return transact(business_id, async () => {
    const { _id, role } = await InviteService.find(code, invited.email)
    await MemberService.requireFreeEmail(invited.email, 'accounts.email_taken_joining')
    await Invite.deleteOne({ _id })
    return join(await BusinessService.byId(business_id), { ...invited, password_hash, role })
  })
}

/** Signs in with e-mail and password. `address` is the network address that the request came from. */
export const signIn = async ({ email, password }: BodyOf<typeof authApi.signIn>, address: string): Promise<Session> => {
  const user = await PasswordService.check({ email, address }, password)
  if (!user) {
    throw unauthorized('accounts.wrong_password')
  }
  return TokenService.issue(found(await Member.findOne({ user_id: user._id }).lean()))
}
