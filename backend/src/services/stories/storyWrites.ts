import { after, MINUTE, STORY_LIMITS, type WallClock } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import type { Wording } from '@/lang/i18n'
import { type Failure, FRESH_START } from '@/models/deliveryFields'
import Story, { type StoryEvent, type StoryRow } from '@/models/Story'
import { emit } from '@/realtime/events'
import { UNCONFIRMED, isUnconfirmed } from '@/services/channels/attempts'
import { now } from '@/utils/clock'

const HISTORY_KEPT = 50
const RAISE_REVISION = { $inc: { revision: 1 } }

/** A Story and the time that it is to have. */
export interface Move {
  story: StoryRow
  at: Date
  /** What `at` was worked out from, when that was a wall-clock time. */
  wall_clock?: WallClock
}

export const NO_PHOTO: Failure = { error: { key: 'stories.no_photo' }, error_code: 'no_photo' }

/** Matches the Stories that can still go out: scheduled, or failed and not dismissed. */
export const OPEN: QueryFilter<StoryRow> = { state: { $in: ['scheduled', 'failed'] }, dismissed: false }

/**
 * When a Story's job first runs, to have its picture drawn.
 * Drawing many pictures at the Stories' own time would make them late.
 */
export const drawingTime = (scheduledAt: Date): Date => after(scheduledAt, -STORY_LIMITS.leadMinutes * MINUTE)

/** The part of an update that adds a line to a Story's history. */
export const addToHistory = (kind: StoryEvent['kind'], wording: Wording): object => ({
  $push: { history: { $each: [{ at: now(), kind, wording }], $slice: -HISTORY_KEPT } },
})

/** Tells the apps that one Story changed. */
export const announceState = ({ _id, business_id }: StoryRow, state: StoryRow['state']): Promise<void> =>
  emit(business_id, 'story.state', { id: _id, state })

/** Tells the apps that Stories of one business changed: a single one by its id, and more in one event. */
export const announceAll = async (stories: StoryRow[], state: StoryRow['state']): Promise<void> => {
  const [first] = stories
  if (first) {
    await (stories.length === 1
      ? announceState(first, state)
      : emit(first.business_id, 'stories.changed', { id: first.channel_id }))
  }
}

/** The Stories that match, without their history, in order of time. */
export const findAll = (filter: QueryFilter<StoryRow>): Promise<StoryRow[]> =>
  Story.find(filter, '-history').sort({ scheduled_at: 1, _id: 1 }).lean()

/**
 * Stops Stories, also those in flight. One with an unconfirmed attempt keeps a job, which asks the provider at once.
 */
const stop = async (
  stories: StoryRow[],
  change: Partial<StoryRow> & { state: 'failed' | 'cancelled' },
  wording: Wording,
): Promise<void> => {
  if (stories.length > 0) {
    const these = { _id: { $in: stories.map(({ _id }) => _id) }, state: { $ne: 'posted' } } as const
    await Story.updateMany(these, {
      $set: { ...FRESH_START, cancelled_by_sale: false, ...change, run_at: null },
      ...RAISE_REVISION,
      ...addToHistory(change.state, wording),
    })
    await Story.updateMany({ ...these, ...UNCONFIRMED }, { run_at: now() })
    await announceAll(stories, change.state)
  }
}

/** Fails Stories for one reason. */
export const failAll = (stories: StoryRow[], { error, error_code }: Failure): Promise<void> =>
  stop(stories, { state: 'failed', error, error_code }, error)

/** Cancels Stories for one reason. */
export const cancelAll = (stories: StoryRow[], why: Wording): Promise<void> =>
  stop(stories, { state: 'cancelled' }, why)

/** Cancels the Stories of a car that was sold, so that undoing the sale can find them. */
export const cancelForSale = (stories: StoryRow[]): Promise<void> =>
  stop(stories, { state: 'cancelled', cancelled_by_sale: true }, { key: 'stories.car_was_sold' })

/**
 * Schedules Stories at their times.
 * One with an unconfirmed attempt is asked about at once, and not only when its time comes.
 */
export const enqueue = async (moves: Move[], kind: 'moved' | 'restored', why: (at: Date) => Wording): Promise<void> => {
  if (moves.length > 0) {
    await Story.bulkWrite(
      moves.map(({ story, at, wall_clock = story.wall_clock }) => {
        const $set = {
          ...FRESH_START,
          state: 'scheduled',
          scheduled_at: at,
          wall_clock,
          run_at: isUnconfirmed(story) ? now() : drawingTime(at),
          reminded: false,
          shared: null,
          dismissed: false,
        } as const
        return {
          updateOne: {
            filter: { _id: story._id },
            update: { $set, ...RAISE_REVISION, ...addToHistory(kind, why(at)) },
          },
        }
      }),
    )
    await announceAll(
      moves.map(({ story }) => story),
      'scheduled',
    )
  }
}

/**
 * Records that a Story is live, whatever has happened to it meanwhile, and gives the state that it had.
 * It is one write, and needs no transaction.
 */
export const markPosted = async (
  story: StoryRow,
  change: Partial<StoryRow>,
  wording: Wording,
): Promise<StoryRow['state']> => {
  const $set = {
    ...FRESH_START,
    posted_at: now(),
    ...change,
    state: 'posted',
    attempt: null,
    cancelled_by_sale: false,
    dismissed: false,
    run_at: null,
  }
  const update = { $set, ...RAISE_REVISION, ...addToHistory('posted', wording) }
  const before = await Story.findOneAndUpdate({ _id: story._id, state: { $ne: 'posted' } }, update, {
    projection: 'state',
  }).lean()
  await announceState(story, 'posted')
  return before?.state ?? 'posted'
}
