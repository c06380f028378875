import type { Session } from '@forecourt/contract'
import { after, HOUR } from '@forecourt/rules'
import bcrypt from 'bcrypt'
import Member, { type MemberRow } from '@/models/Member'
import RefreshToken from '@/models/RefreshToken'
import User, { type UserRow } from '@/models/User'
import { emit } from '@/realtime/events'
import * as LimitService from '@/services/core/LimitService'
import * as MailService from '@/services/core/MailService'
import { found, invalid } from '@/utils/AppError'
import { appUrl } from '@/utils/links'
import { digest, newToken } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import * as BusinessService from './BusinessService'
import * as TokenService from './TokenService'

const COST = 10
/** Checked in place of a missing user's, so that the time taken does not say who has an account. */
const NOBODYS_HASH = `$2b$${COST}$${'.'.repeat(53)}`

// bcrypt reads only 72 bytes, so it is given a digest of the whole password.
const prepared = (password: string): string => digest(password.normalize())

/** The form in which a password is stored. */
export const hash = (password: string): Promise<string> => bcrypt.hash(prepared(password), COST)

/**
 * The user with an e-mail, if one of the passwords is theirs.
 * Wrong ones count against the account and the network address.
 */
export const check = async (
  { email, address }: { email: string; address: string },
  ...passwords: string[]
): Promise<UserRow | null> => {
  const user = await User.findOne({ email }).lean()
  const stored = user?.password_hash ?? NOBODYS_HASH
  // The stored hash is part of what is counted, so a new password starts the account's counts again.
  const counts: LimitService.Count[] = [
    ['guessesAtAccountFromAddress', email, stored, address],
    ['guessesAtAccount', email, stored],
    ['guessesFromAddress', address],
  ]
  // Counted before it is checked, so that guesses sent all at once cannot pass the limit.
  await LimitService.spend(counts)
  for (const password of passwords) {
    if (await bcrypt.compare(prepared(password), stored)) {
      await LimitService.refund(counts)
      return user
    }
  }
  return null
}

/** The member who signs in with an e-mail. */
export const memberByEmail = async (email: string): Promise<MemberRow | null> => {
  const user = await User.findOne({ email }).lean()
  return user && Member.findOne({ user_id: user._id }).lean()
}

/** Mails a reset link if the e-mail has an account, and answers the same either way. */
export const requestReset = async (email: string): Promise<void> => {
  const member = await memberByEmail(email)
  // A refusal would tell a stranger that the account exists. The last link that was sent still works.
  if (!member || !(await LimitService.trySpend(['resetMail', member._id]))) {
    return
  }
  const token = newToken()
  await transact(member.business_id, async () => {
    await User.updateOne(
      { _id: member.user_id },
      { reset_digest: digest(token), reset_expires_at: after(new Date(), HOUR) },
    )
    await MailService.queue(await BusinessService.byId(member.business_id), member, {
      subject: { key: 'accounts.reset_subject' },
      text: [{ key: 'accounts.reset_text', values: { link: appUrl(`reset?token=${token}`) } }],
    })
  })
}

/**
 * Sets a member's password, and ends their calendar address and all their sign-ins but the one that
 * `keptToken` refreshes.
 */
export const replace = async (
  { _id, user_id, business_id }: MemberRow,
  password: string,
  keptToken = '',
): Promise<MemberRow> => {
  const password_hash = await hash(password)
  return transact(business_id, async () => {
    await User.updateOne({ _id: user_id }, { password_hash, reset_digest: null, reset_expires_at: null })
    const kept = await RefreshToken.findById(digest(keptToken)).lean()
    await RefreshToken.deleteMany({ member_id: _id, family: { $ne: kept?.family ?? '' } })
    await emit(business_id, 'member.changed', { id: _id })
    const ended = { $inc: { token_epoch: 1 }, $set: { calendar_key: null } }
    return found(await Member.findByIdAndUpdate(_id, ended, { returnDocument: 'after' }).lean())
  })
}

/** Uses up a reset link. */
export const reset = async (token: string, password: string): Promise<Session> => {
  const user = await User.findOneAndUpdate(
    { reset_digest: digest(token), reset_expires_at: { $gt: new Date() } },
    { reset_digest: null },
  ).lean()
  const member = user && (await Member.findOne({ user_id: user._id }).lean())
  if (!member) {
    throw invalid('token', 'accounts.bad_reset')
  }
  return TokenService.issue(await replace(member, password))
}
