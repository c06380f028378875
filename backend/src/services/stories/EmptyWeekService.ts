import { addDays, comingWeek, dayRange, instantAt, isSocial, wallClockOf } from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import Story from '@/models/Story'
import StoryCalendar, { type StoryCalendarRow } from '@/models/StoryCalendar'
import * as BusinessService from '@/services/accounts/BusinessService'
import { alert } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import type { Reactions } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import * as WeekService from './WeekService'

const CHECK_TIME = '09:00'

const nextCheck = ({ time_zone }: BusinessRow): Date => {
  const today = wallClockOf(now(), time_zone).date
  const todays = instantAt({ date: today, time: CHECK_TIME }, time_zone)
  return todays > now() ? todays : instantAt({ date: addDays(today, 1), time: CHECK_TIME }, time_zone)
}

/**
 * Whether a week has no Story and a plan could give it some. With no channel, no car or only quiet days, none could.
 */
const needsPlan = async (business: BusinessRow, from: string): Promise<boolean> => {
  const week = dayRange(from, business.time_zone, 7)
  const hasStory = await Story.exists({
    business_id: business._id,
    scheduled_at: { $gte: week.from, $lt: week.to },
    // Failed ones wait to be restored, which has a notice of its own.
    state: { $ne: 'cancelled' },
    dismissed: false,
  })
  const channels = await ChannelService.allOf(business._id)
  const channel = channels.find(({ kind, state }) => isSocial(kind) && state === 'connected')
  if (hasStory || !channel) {
    return false
  }
  const plan = await WeekService.suggest(business, { channel_id: channel._id, from, days: 7 })
  return plan.items.length > 0
}

/** A calendar's job: tells the owners, once, that the coming week has no Story. */
export const check = ({ _id, business_id }: StoryCalendarRow): Promise<void> =>
  transact(business_id, async () => {
    const business = await BusinessService.byId(business_id)
    const calendar = await StoryCalendar.findByIdAndUpdate(_id, { run_at: nextCheck(business) }).lean()
    const week = comingWeek(wallClockOf(now(), business.time_zone).date, business.country)
    if (!week || week === calendar?.noticed_week || !(await needsPlan(business, week))) {
      return
    }
    await StoryCalendar.updateOne({ _id }, { noticed_week: week })
    const start = dayRange(week, business.time_zone).from
    await alert(business_id, {
      kind: 'week_empty',
      wording: { key: 'stories.week_empty', values: { day: { instant: start, style: 'day' } } },
      target: { screen: 'fill_week', date: week },
    })
  })

export const reactions: Reactions = {
  businessCreated: (business) => StoryCalendar.create({ business_id: business._id, run_at: nextCheck(business) }),
}
