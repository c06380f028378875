import { after, DAY, HOUR, MINUTE } from '@forecourt/rules'
import { settings } from '@/config/env.config'
import type { Key } from '@/lang/i18n'
import Allowance from '@/models/Allowance'
import { AppError, found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { signature } from '@/utils/secrets'

const MEGABYTE = 1024 * 1024

interface Limit {
  most: number
  /** It begins at the first use. */
  period: number
  refusal: Key
}

const WRONG_PASSWORDS = { period: 15 * MINUTE, refusal: 'limits.wrong_passwords' } as const

/** The limits that hold across nodes. Those on requests a minute are in middlewares/rateLimit.ts. */
const LIMITS = {
  mailToAnyAddress: { most: 50, period: DAY, refusal: 'limits.invites' },
  resetMail: { most: 10, period: HOUR, refusal: 'errors.rate_limited' },
  bookingsFromAddress: { most: 10, period: DAY, refusal: 'limits.bookings' },
  leadsToIntakeAddress: { most: 300, period: HOUR, refusal: 'intake.too_many_leads' },
  mailboxSignIns: { most: 20, period: HOUR, refusal: 'intake.too_many_sign_ins' },
  repliesToProposal: { most: 20, period: DAY, refusal: 'proposals.too_many_replies' },
  uploadsFromAddress: { most: 300 * MEGABYTE, period: DAY, refusal: 'limits.uploads' },
  uploadsToBusiness: { most: 2048 * MEGABYTE, period: DAY, refusal: 'limits.uploads' },
  // The first is the lowest, so that one address can lock neither an account's owner nor its own other users out.
  guessesAtAccountFromAddress: { most: 10, ...WRONG_PASSWORDS },
  guessesAtAccount: { most: 30, ...WRONG_PASSWORDS },
  guessesFromAddress: { most: 200, ...WRONG_PASSWORDS },
} satisfies Record<string, Limit>

/** A limit, and whom it counts. */
export type Count = [limit: keyof typeof LIMITS, ...whom: string[]]

/** A limit as the operator has set it. */
export const scaled = (most: number): number => Math.ceil(most * settings.RATE_LIMIT_FACTOR)

const idOf = (count: Count): string => signature(JSON.stringify(count))

/** Adds to a count, or starts it anew if its period is over. Answers the refusal if it is now past its limit. */
const add = async (count: Count, amount: number): Promise<AppError | null> => {
  const { most, period, refusal } = LIMITS[count[0]]
  const inPeriod = { $gt: ['$period_ends_at', now()] }
  const change = {
    used: { $cond: [inPeriod, { $add: ['$used', amount] }, amount] },
    period_ends_at: { $cond: [inPeriod, '$period_ends_at', after(now(), period)] },
    expires_at: after(new Date(), period),
  }
  const { used, period_ends_at } = found(
    await Allowance.findByIdAndUpdate(idOf(count), [{ $set: change }], {
      upsert: true,
      updatePipeline: true,
      returnDocument: 'after',
    }).lean(),
  )
  if (used <= scaled(most)) {
    return null
  }
  const wait = period_ends_at.getTime() - now().getTime()
  const values = { most: scaled(most), minutes: Math.ceil(wait / MINUTE) }
  return new AppError(
    429,
    'rate_limited',
    { key: refusal, values },
    { details: { lasting: true, retry_at: period_ends_at } },
  )
}

/** Takes back what was spent on something that turned out not to count. */
export const refund = async (counts: Count[], amount = 1): Promise<void> => {
  await Allowance.updateMany({ _id: { $in: counts.map(idOf) }, used: { $gte: amount } }, { $inc: { used: -amount } })
}

/** Spends an amount from each of some limits, or from none and with 429 if one of them has too little left. */
export const spend = async (counts: Count[], amount = 1): Promise<void> => {
  for (const [place, count] of counts.entries()) {
    const refusal = await add(count, amount)
    if (refusal) {
      await refund(counts.slice(0, place + 1), amount)
      throw refusal
    }
  }
}

/** Spends one from a limit if it has one left, for a caller that must not show the refusal. */
export const trySpend = async (count: Count): Promise<boolean> => (await add(count, 1)) === null
