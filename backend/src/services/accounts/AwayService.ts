import { isDeepStrictEqual } from 'node:util'
import type { Away } from '@forecourt/contract'
import { dayRange } from '@forecourt/rules'
import Absence, { type AbsenceRow } from '@/models/Absence'
import type { BusinessRow } from '@/models/Business'
import Member, { type MemberRow } from '@/models/Member'
import { emit } from '@/realtime/events'
import * as MailService from '@/services/core/MailService'
import * as NoticeService from '@/services/core/NoticeService'
import type { Caller } from '@/services/core/scope'
import { invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import * as BusinessService from './BusinessService'
import * as MemberService from './MemberService'

const endOf = ({ until }: Away, { time_zone }: BusinessRow): Date => dayRange(until, time_zone).to

/** Who covers for a member. A cover who goes away too hands on what they were covering. */
const chainOfCovers = (team: MemberRow[], member: MemberRow): string[] => {
  const chain: string[] = []
  let coverId = member.away?.covered_by_id
  while (coverId && coverId !== member._id && !chain.includes(coverId)) {
    chain.push(coverId)
    coverId = team.find(({ _id }) => _id === coverId)?.away?.covered_by_id
  }
  return chain
}

/** Works out afresh whom each member covers, which is what their scope is read from. */
const settleCovers = async (businessId: string): Promise<void> => {
  const team = await MemberService.teamOf(businessId)
  for (const cover of team) {
    const covered = team.filter((member) => chainOfCovers(team, member).includes(cover._id))
    const covering_ids = covered.map(({ _id }) => _id)
    if (cover.covering_ids.some((id) => !covering_ids.includes(id))) {
      await MailService.withdrawFromReader(cover)
    }
    if (!isDeepStrictEqual(covering_ids, cover.covering_ids)) {
      await Member.updateOne({ _id: cover._id }, { covering_ids })
      await emit(businessId, 'member.changed', { id: cover._id })
    }
  }
}

const save = async (business: BusinessRow, member: MemberRow, away: Away | null): Promise<void> => {
  const { _id, business_id } = member
  await Member.updateOne({ _id }, { away })
  if (away) {
    await Absence.updateOne({ _id }, { business_id, run_at: endOf(away, business) }, { upsert: true })
  } else {
    await Absence.deleteOne({ _id })
  }
  await settleCovers(business_id)
  await emit(business_id, 'member.changed', { id: _id })
}

const tellCover = (business: BusinessRow, absent: MemberRow, away: Away): Promise<void> => {
  const until = { instant: dayRange(away.until, business.time_zone).from, style: 'date' } as const
  return NoticeService.send(business._id, [away.covered_by_id], {
    kind: 'covering',
    wording: { key: 'team.you_cover', values: { name: absent.name, until } },
    target: { screen: 'follow_ups' },
  })
}

const requireSound = async (business: BusinessRow, member: MemberRow, away: Away): Promise<void> => {
  if (endOf(away, business) <= now()) {
    throw invalid('away.until', 'team.day_passed')
  }
  const cover = await MemberService.requireInTeam(business._id, away.covered_by_id, 'away.covered_by_id')
  const isNewCover = cover._id !== member.away?.covered_by_id
  if (cover._id === member._id || (isNewCover && cover.away)) {
    throw invalid('away.covered_by_id', 'team.cover_is_away')
  }
}

/** Starts, changes or ends a member's absence, and tells whoever covers. */
export const set = async ({ business }: Caller, member: MemberRow, away: Away | null): Promise<void> => {
  if (isDeepStrictEqual(away, member.away)) {
    return
  }
  if (away) {
    await requireSound(business, member, away)
    await tellCover(business, member, away)
  }
  await save(business, member, away)
}

/** A member who leaves is away no more, and their successor covers whom they covered. */
export const handOn = async ({ business }: Caller, leaver: MemberRow, successor: MemberRow): Promise<void> => {
  await save(business, leaver, null)
  const team = await MemberService.teamOf(business._id)
  for (const member of team) {
    if (member.away?.covered_by_id === leaver._id) {
      const away = member._id === successor._id ? null : { ...member.away, covered_by_id: successor._id }
      await save(business, member, away)
      if (away) {
        await tellCover(business, member, away)
      }
    }
  }
}

/** The job. It reads the absence again, since its last day or the business's time zone may have changed. */
export const endOnTime = ({ _id, business_id }: AbsenceRow): Promise<void> =>
  transact(business_id, async () => {
    const business = await BusinessService.byId(business_id)
    const member = await Member.findById(_id).lean()
    if (member) {
      const isStillAway = member.away && endOf(member.away, business) > now()
      await save(business, member, isStillAway ? member.away : null)
    } else {
      await Absence.deleteOne({ _id })
    }
  })
