import { after, isStoryMissed, MINUTE, nextRetryAt, STORY_GRACE } from '@forecourt/rules'
import { ChannelFault } from '@/channels'
import Business from '@/models/Business'
import type { ChannelRow, Connection } from '@/models/Channel'
import Story, { type StoryRow } from '@/models/Story'
import Vehicle from '@/models/Vehicle'
import { alertOfFailures, remind } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import { ask, deliver, inDoubt, unchanged } from '@/services/channels/DeliveryService'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { contentOf } from './content'
import { keep, pictureUrl, readKept } from './pictures'
import * as StoryService from './StoryService'
import { announceState, failAll, type Failure, findAll, markPosted, noting, readyingTime } from './storyWrites'

/** A provider that timed out may still be at work on the post, so a failed Story is asked about once more after this. */
const SECOND_LOOK = MINUTE

/** Fixes what a Story shows, from its car and its business as they are stored this instant. A scheduled Story's car has a photo. */
export const fixContent = async (story: StoryRow, connection: Connection | null): Promise<{ sent: NonNullable<StoryRow['sent']> }> => {
  const car = found(await Vehicle.findById(story.vehicle_id).lean())
  const { recipe, link, caption } = contentOf(found(await Business.findById(story.business_id).lean()), car, connection, story)
  return { sent: { picture_key: await keep(story.business_id, found(recipe)), link, caption } }
}

/** Asks about an attempt in doubt, and records the Story as posted if it is live. */
export const askIfLive = async (story: StoryRow, channel: ChannelRow): ReturnType<typeof ask> => {
  const answer = await ask(story, channel, 'stories')
  if (typeof answer === 'string') {
    await markPosted(story, { external_id: answer }, { key: 'stories.proved_live' })
  }
  return answer
}

/** Fails a Story from its job, along with any others that `alike` finds, and tells of them all in one notice. */
const fail = (story: StoryRow, channel: ChannelRow, failure: Failure, alike = async (): Promise<StoryRow[]> => []): Promise<void> =>
  transact(story.business_id, async () => {
    if (!await Story.exists(unchanged(story))) {
      return
    }
    const stories = [story, ...await alike()]
    await failAll(stories, failure, after(now(), SECOND_LOOK))
    const missed = failure.error_code === 'missed'
    await alertOfFailures(story.business_id, stories.map(({ created_by_member_id }) => created_by_member_id), {
      kind: missed ? 'stories_missed' : 'stories_failed',
      wording: { key: 'stories.one_failed', values: { ...await StoryService.describe(story, channel), reason: failure.error } },
      target: { screen: 'story', id: story._id },
      count: stories.length,
      many: missed ? 'stories.many_missed' : 'stories.many_failed',
      list: 'failed_stories',
    })
  })

const postingOf = (story: StoryRow, channel: ChannelRow): keyof typeof STORY_GRACE => (StoryService.isByHand(story, channel) ? 'byHand' : 'automatic')

const miss = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  if (typeof await askIfLive(story, channel) === 'string') {
    return
  }
  const posting = postingOf(story, channel)
  await fail(story, channel, { error_code: 'missed', error: { key: posting === 'byHand' ? 'stories.unconfirmed' : 'stories.too_late' } }, async () => {
    const overdue = await findAll({ business_id: story.business_id, state: 'scheduled', dismissed: false, scheduled_at: { $lt: now() }, channel_id: channel._id })
    return overdue.filter((other) => other._id !== story._id && !inDoubt(other) && postingOf(other, channel) === posting && isStoryMissed(other.scheduled_at, now(), posting))
  })
}

const handOver = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const { picture_key, link, caption } = (await fixContent(story, channel.connection)).sent
  const attachments = [{ filename: 'story.jpg', content: await readKept(picture_key, 'full') }]
  await transact(story.business_id, async () => {
    const $set = { reminded: true, tries: 0, error: null, run_at: after(story.scheduled_at, STORY_GRACE.byHand) }
    const reminded = await Story.findOneAndUpdate(unchanged(story), { $set, ...noting('reminded', { key: 'stories.reminded' }) }).lean()
    if (reminded) {
      await announceState(story, 'scheduled')
      await remind(story.business_id, reminded.created_by_member_id, {
        kind: 'story_due',
        wording: { key: 'stories.time_to_post', values: await StoryService.describe(story, channel) },
        target: { screen: 'story', id: story._id },
        letter: { text: [{ key: 'stories.how_to_post' }, [caption, link].filter(Boolean).join('\n')], attachments },
      })
    }
  })
}

const post = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const outcome = await deliver({
    model: Story,
    row: story,
    channel,
    shelf: 'stories',
    prepare: async (through) => {
      const marks = await fixContent(story, through)
      const { picture_key, ...words } = marks.sent
      return { parcel: { image_url: pictureUrl(picture_key), ...words }, marks }
    },
  })
  if (outcome.kind === 'done') {
    await markPosted(story, outcome.progress, { key: 'stories.posted' })
  } else if (outcome.kind === 'by_hand') {
    await handOver(story, channel)
  } else if (outcome.kind === 'failed') {
    await fail(story, channel, outcome.progress)
  } else if (outcome.kind === 'retry') {
    const { error: reason, run_at } = outcome.progress
    const note = noting('attempt_failed', { key: 'stories.will_retry', values: { reason, when: { instant: run_at, style: 'time' } } })
    if ((await Story.updateOne(unchanged(story), { $set: outcome.progress, ...note })).matchedCount > 0) {
      await announceState(story, 'scheduled')
    }
  }
}

/** For a Story whose time has not come. A picture drawn ahead is used only if the Story still looks the same at its time. */
const getReady = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  await askIfLive(story, channel)
  const soon = now() >= readyingTime(story.scheduled_at)
  if (soon) {
    await fixContent(story, channel.connection)
  }
  await Story.updateOne(unchanged(story), { run_at: soon ? story.scheduled_at : readyingTime(story.scheduled_at) })
}

/** For a Story that has failed or been cancelled: finds out whether its last attempt went live. */
const settle = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const answer = await askIfLive(story, channel)
  if (answer instanceof ChannelFault) {
    await Story.updateOne(unchanged(story), { tries: story.tries + 1, run_at: answer.kind === 'passing' ? nextRetryAt(story.tries + 1, now()) : null })
  } else {
    // A failed one may be sent again, and so stays in doubt; a cancelled one has no more use for the secret.
    await Story.updateOne(unchanged(story), { run_at: null, ...(story.state === 'cancelled' && { sent_through: null }) })
  }
}

/** A Story's job. */
export const run = async (story: StoryRow): Promise<void> => {
  const channel = await ChannelService.find(story.business_id, story.channel_id)
  if (story.state !== 'scheduled') {
    return settle(story, channel)
  }
  if (story.scheduled_at > now()) {
    return getReady(story, channel)
  }
  return isStoryMissed(story.scheduled_at, now(), postingOf(story, channel)) ? miss(story, channel) : post(story, channel)
}
