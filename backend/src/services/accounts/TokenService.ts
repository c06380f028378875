import type { Session } from '@forecourt/contract'
import { after, DAY, type Language } from '@forecourt/rules'
import { jwtVerify, SignJWT } from 'jose'
import { LRUCache } from 'lru-cache'
import { newId } from '@/models/fields'
import Member, { type MemberRow } from '@/models/Member'
import RefreshToken, { type RefreshTokenRow } from '@/models/RefreshToken'
import type { Caller } from '@/services/core/scope'
import { unauthorized } from '@/utils/AppError'
import { createBatchedRead } from '@/utils/batchedRead'
import { digest, keyFor, newToken } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import * as BusinessService from './BusinessService'
import * as MemberService from './MemberService'

const ACCESS_LIFETIME = '15m'
const REFRESH_DAYS = 90

interface Claims {
  sub: string
  exp: number
  epoch: number
}

const verify = async (token: string): Promise<Claims | undefined> => {
  const verified = await jwtVerify<Claims>(token, keyFor('access'), { algorithms: ['HS256'] }).catch(() => null)
  return verified?.payload
}

// Speed target: signed-in lists. Checking a token's signature on each request costs a fifth of what a list may.
const verifiedTokens = new LRUCache<string, Claims>({ max: 5000 })

/** An access token's claims; 401 when it is forged or has expired. */
export const claimsOf = async (token: string): Promise<Claims> => {
  const claims = verifiedTokens.get(token) ?? (await verify(token))
  if (!claims || claims.exp * 1000 <= Date.now()) {
    throw unauthorized()
  }
  verifiedTokens.set(token, claims)
  return claims
}

const readMembers = createBatchedRead(Member)

/**
 * Who holds an access token.
 * The member is read each time, so a change of rights holds from the next request on every node.
 */
export const identify = async (token: string, language?: Language): Promise<Caller> => {
  const { sub, epoch } = await claimsOf(token)
  const [member] = await readMembers([sub])
  if (!member || member.token_epoch !== epoch) {
    throw unauthorized()
  }
  return { member, business: await BusinessService.byId(member.business_id), language: language ?? member.language }
}

/** Signs a member in, or continues the sign-in that `parent` belongs to. */
export const issue = async (member: MemberRow, parent?: RefreshTokenRow): Promise<Session> => {
  const refresh_token = newToken()
  await RefreshToken.create({
    _id: digest(refresh_token),
    member_id: member._id,
    family: parent?.family ?? newId(),
    generation: (parent?.generation ?? 0) + 1,
    expires_at: after(new Date(), REFRESH_DAYS * DAY),
  })
  const access_token = await new SignJWT({
    business_id: member.business_id,
    role: member.role,
    epoch: member.token_epoch,
  })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(member._id)
    .setJti(newId())
    .setIssuedAt()
    .setExpirationTime(ACCESS_LIFETIME)
    .sign(keyFor('access'))
  return {
    access_token,
    refresh_token,
    member: MemberService.present(member),
    business: BusinessService.present(await BusinessService.byId(member.business_id)),
  }
}

const holderOf = async (refreshToken: string): Promise<{ token: RefreshTokenRow; member: MemberRow }> => {
  const token = await RefreshToken.findOne({ _id: digest(refreshToken), expires_at: { $gt: new Date() } }).lean()
  const member = token && (await Member.findById(token.member_id).lean())
  if (!token || !member) {
    throw unauthorized()
  }
  return { token, member }
}

/**
 * Rotates a refresh token.
 * It stays good until a successor is used, so a lost reply or two requests at once sign nobody out.
 */
export const refresh = async (refreshToken: string): Promise<Session> =>
  transact((await holderOf(refreshToken)).member.business_id, async () => {
    const { token, member } = await holderOf(refreshToken)
    await RefreshToken.deleteMany({
      member_id: member._id,
      family: token.family,
      generation: { $lt: token.generation },
    })
    return issue(member, token)
  })

/** Ends the sign-in that a refresh token belongs to. */
export const revoke = async (refreshToken: string): Promise<void> => {
  const token = await RefreshToken.findById(digest(refreshToken)).lean()
  if (token) {
    await RefreshToken.deleteMany({ member_id: token.member_id, family: token.family })
  }
}
