import Lead from '@/models/Lead'
import Receipt from '@/models/Receipt'
import { conflict, found } from '@/utils/AppError'
import { digest, seal, unseal } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import { parseAnswerFor } from './ownerFigures'
import { type Caller, inBusiness, maySee, seesAll, visible } from './scope'

/** A request that carries an Idempotency-Key. */
export interface Keyed {
  key: string
  /** All that makes it this request and no other: route, parameters and body. */
  content: unknown
  /** The record that its path names. */
  about?: string
}

/** Runs one numbered part of a long write in a transaction, once for the request's Idempotency-Key. */
export type CommitPart = <Reply>(part: number, work: () => Promise<Reply>) => Promise<Reply>

const idOf = (caller: Caller, { key }: Keyed): string => digest(`${caller.member._id} ${key}`)
const digestOf = ({ content }: Keyed): string => digest(JSON.stringify(content))

/** Refuses a reply about a lead that has left the caller's sight since, under its own id or by a merge. */
const requireInSight = async (caller: Caller, about: string[]): Promise<void> => {
  if (!seesAll(caller.member) && about.length > 0) {
    const own = await Lead.find({ ...inBusiness(caller), _id: { $in: about } }, 'assigned_member_id').lean()
    const mergedInto = await Lead.find(
      { ...inBusiness(caller), merged_ids: { $in: about } },
      'assigned_member_id',
    ).lean()
    for (const lead of [...own, ...mergedInto]) {
      visible(caller, lead)
    }
  }
}

/** The reply already given to this request, if there is one. */
export const earlierReply = async <Reply>(caller: Caller, keyed: Keyed): Promise<{ reply: Reply } | null> => {
  const receipt = await Receipt.findById(idOf(caller, keyed)).lean()
  if (receipt && receipt.request !== digestOf(keyed)) {
    throw conflict('key_reused', 'errors.key_reused')
  }
  if (receipt && !receipt.given_away) {
    await requireInSight(caller, receipt.about)
  }
  return receipt && parseAnswerFor(caller, unseal(found(receipt.reply)))
}

/** Runs a write in a transaction that also keeps its reply, so that a repeat has no second effect. */
export const commitOnce = <Reply>(caller: Caller, keyed: Keyed | null, work: () => Promise<Reply>): Promise<Reply> =>
  transact(caller.business._id, async () => {
    if (!keyed) {
      return work()
    }
    const earlier = await earlierReply<Reply>(caller, keyed)
    if (earlier) {
      return earlier.reply
    }
    const reply = await work()
    const { id, lead_id, thread_id, assigned_member_id } = (reply ?? {}) as Record<string, string | undefined>
    const about = [keyed.about, id, lead_id, thread_id].filter((value) => typeof value === 'string')
    const given_away = assigned_member_id !== undefined && !maySee(caller.member, { assigned_member_id })
    await Receipt.create({
      _id: idOf(caller, keyed),
      ...inBusiness(caller),
      request: digestOf(keyed),
      reply: seal(JSON.stringify({ reply })),
      about,
      given_away,
    })
    return reply
  })

/** Blanks the kept replies about records that are being erased; a repeat of their requests answers 404. */
export const forget = async (businessId: string, ids: string[]): Promise<void> => {
  await Receipt.updateMany({ business_id: businessId, about: { $in: ids } }, { reply: null })
}
