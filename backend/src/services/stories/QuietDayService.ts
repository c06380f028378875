import type { BodyOf, storyApi } from '@forecourt/contract'
import { addDays, latestStoryTime, wallClockOf } from '@forecourt/rules'
import StoryCalendar from '@/models/StoryCalendar'
import { emit } from '@/realtime/events'
import { type Caller, inBusiness } from '@/services/core/scope'
import { invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'

/** Past quiet days are kept this long, so that an earlier month still explains its gaps. */
const KEPT_DAYS = 366

/** The dates that a business's repeats and plans skip, in order. */
export const datesOf = async (businessId: string): Promise<string[]> => {
  const calendar = await StoryCalendar.findOne({ business_id: businessId }, 'quiet_days').lean()
  return calendar?.quiet_days ?? []
}

/** Makes one date quiet, or ordinary again. One at a time, so that two owners never undo each other's. */
export const set = async (caller: Caller, { date, quiet }: BodyOf<typeof storyApi.setQuietDay>): Promise<string[]> => {
  const { _id, time_zone } = caller.business
  const today = wallClockOf(now(), time_zone).date
  const lastDay = wallClockOf(latestStoryTime(now()), time_zone).date
  if (quiet && (date < today || date > lastDay)) {
    throw invalid('date', 'stories.quiet_out_of_range')
  }
  const firstKept = addDays(today, -KEPT_DAYS)
  const others = (await datesOf(_id)).filter((other) => other !== date && other >= firstKept)
  const quiet_days = quiet ? [...others, date].sort() : others
  await StoryCalendar.updateOne(inBusiness(caller), { quiet_days }, { upsert: true })
  await emit(_id, 'business.changed', { id: _id })
  return quiet_days
}
