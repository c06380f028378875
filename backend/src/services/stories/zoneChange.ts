import { askedWallClock, instantAt, storyTimeFault } from '@forecourt/rules'
import type { BusinessRow } from '@/models/Business'
import type { Failure } from '@/models/deliveryFields'
import Story from '@/models/Story'
import { alert } from '@/services/channels/alerts'
import { now } from '@/utils/clock'
import { enqueue, failAll, findAll, type Move, OPEN } from './storyWrites'

const TIME_HAS_PASSED: Failure = { error: { key: 'stories.passed_in_new_zone' }, error_code: 'zone_changed' }

/** After a move to the east, a Story's time of day may be over already, or minutes away. */
const comesTooSoon = ({ story, at }: Move): boolean =>
  at < story.scheduled_at && storyTimeFault(at, now()) === 'too_soon'

const setTimes = async (moves: Move[]): Promise<void> => {
  if (moves.length > 0) {
    await Story.bulkWrite(
      moves.map(({ story, at, wall_clock }) => ({
        updateOne: { filter: { _id: story._id }, update: { scheduled_at: at, wall_clock } },
      })),
    )
  }
}

/**
 * Keeps coming Stories at their time of day in a business's new zone.
 * Those that would be too soon there wait for Restore, which offers new times.
 */
export const followNewZone = async (business: BusinessRow, zoneBefore: string): Promise<void> => {
  const coming = await findAll({ business_id: business._id, ...OPEN, scheduled_at: { $gt: now() } })
  const moves = coming.map((story): Move => {
    const wall_clock = askedWallClock(story.scheduled_at, story.wall_clock, zoneBefore)
    return { story, at: instantAt(wall_clock, business.time_zone), wall_clock }
  })
  const scheduled = moves.filter(({ story }) => story.state === 'scheduled')
  const failed = moves.filter(({ story }) => story.state === 'failed')
  const inTime = scheduled.filter((move) => !comesTooSoon(move))
  const tooSoon = scheduled.filter(comesTooSoon)

  await enqueue(inTime, 'moved', () => ({ key: 'stories.zone_changed' }))
  await setTimes([...failed, ...tooSoon])
  if (tooSoon.length > 0) {
    const stopped = tooSoon.map(({ story }) => story)
    await failAll(stopped, TIME_HAS_PASSED)
    await alert(business._id, {
      kind: 'stories_stopped',
      wording: { key: 'stories.stopped_for_zone', values: { count: stopped.length } },
      target: { screen: 'failed_stories' },
    })
  }
}
