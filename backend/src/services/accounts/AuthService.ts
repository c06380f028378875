import type { authApi, BodyOf, Role, Session } from '@forecourt/contract'
import type { BusinessRow } from '@/models/Business'
import { newId } from '@/models/fields'
import Invite from '@/models/Invite'
import Member from '@/models/Member'
import User from '@/models/User'
import { emit } from '@/realtime/events'
import { announce } from '@/services/core/reactions'
import { conflict, found, unauthorized } from '@/utils/AppError'
import { transact } from '@/utils/transaction'
import * as BusinessService from './BusinessService'
import * as InviteService from './InviteService'
import * as PasswordService from './PasswordService'
import * as TokenService from './TokenService'

interface Newcomer {
  name: string
  email: string
  password_hash: string
  role: Role
}

const join = async (business: BusinessRow, { name, email, password_hash, role }: Newcomer): Promise<Session> => {
  if (await User.exists({ email })) {
    throw conflict('email_taken', 'accounts.email_taken', {}, { fields: { email: { key: 'accounts.email_taken' } } })
  }
  const user = await User.create({ email, password_hash })
  const member = (
    await Member.create({
      business_id: business._id,
      user_id: user._id,
      name,
      email,
      role,
      language: business.language,
    })
  ).toObject()
  await announce('memberJoined', business, member)
  await emit(business._id, 'member.changed', { id: member._id })
  return TokenService.issue(member)
}

/** Creates a business and its owner. */
export const signUp = async ({ name, email, password, business }: BodyOf<typeof authApi.signUp>): Promise<Session> => {
  const password_hash = await PasswordService.hash(password)
  const id = newId()
  return transact(id, async () =>
    join(await BusinessService.create(id, business), { name, email, password_hash, role: 'owner' }),
  )
}

/** Creates an invited member. */
export const acceptInvite = async ({
  code,
  name,
  email,
  password,
}: BodyOf<typeof authApi.acceptInvite>): Promise<Session> => {
  const { business_id } = await InviteService.find(code, email)
  const password_hash = await PasswordService.hash(password)
  return transact(business_id, async () => {
    const { _id, role } = await InviteService.find(code, email)
    await Invite.deleteOne({ _id })
    return join(await BusinessService.byId(business_id), { name, email, password_hash, role })
  })
}

/** Signs in with e-mail and password. */
export const signIn = async ({ email, password }: BodyOf<typeof authApi.signIn>): Promise<Session> => {
  const user = await User.findOne({ email }).lean()
  if (!(await PasswordService.matches(password, user)) || !user) {
    throw unauthorized('accounts.wrong_password')
  }
  return TokenService.issue(found(await Member.findOne({ user_id: user._id }).lean()))
}
