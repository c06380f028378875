import { after, isStoryMissed, STORY_GRACE } from '@forecourt/rules'
import Business from '@/models/Business'
import type { ChannelRow, Connection } from '@/models/Channel'
import type { Failure } from '@/models/deliveryFields'
import Story, { type StoryRow } from '@/models/Story'
import { alertTogether, remind } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import { deliver, unchanged } from '@/services/channels/DeliveryService'
import { isUnconfirmed, type Recheck, nextRecheck } from '@/services/channels/attempts'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { contentOf } from './content'
import { askIfLive, recordLive, settle } from './RecheckService'
import { keep, pictureUrl, readKept } from './pictures'
import * as StoryService from './StoryService'
import { announceState, failAll, findAll, noting, readyingTime } from './storyWrites'

/** Fixes what a Story shows, from its car and its business as they are stored this instant. A scheduled Story's car has a photo. */
export const freezeContent = async (
  story: StoryRow,
  connection: Connection | null,
): Promise<{ sent: NonNullable<StoryRow['sent']> }> => {
  const car = await StoryService.carOf(story)
  const { recipe, link, caption } = contentOf(
    found(await Business.findById(story.business_id).lean()),
    car,
    connection,
    story,
  )
  return { sent: { picture_key: await keep(story.business_id, found(recipe)), link, caption } }
}

/** Fails a Story from its job, along with any others that `alike` finds, and tells of them all in one notice. */
const fail = (
  story: StoryRow,
  channel: ChannelRow,
  { error, error_code, ...look }: Failure & Recheck,
  alike = async (): Promise<StoryRow[]> => [],
): Promise<void> =>
  transact(story.business_id, async () => {
    if (!(await Story.exists(unchanged(story)))) {
      return
    }
    const stories = [story, ...(await alike())]
    await failAll(stories, { error, error_code })
    await Story.updateOne({ _id: story._id }, look)
    const missed = error_code === 'missed'
    await alertTogether(
      story.business_id,
      stories.map(({ created_by_member_id }) => created_by_member_id),
      {
        kind: missed ? 'stories_missed' : 'stories_failed',
        wording: {
          key: 'stories.one_failed',
          values: { ...(await StoryService.describe(story, channel)), reason: error },
        },
        target: { screen: 'story', id: story._id },
        count: stories.length,
        many: missed ? 'stories.many_missed' : 'stories.many_failed',
        list: 'failed_stories',
      },
    )
  })

const postingOf = (story: StoryRow, channel: ChannelRow): keyof typeof STORY_GRACE =>
  StoryService.isByHand(story, channel) ? 'byHand' : 'automatic'

const miss = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const answer = await askIfLive(story, channel)
  if (typeof answer === 'string') {
    return
  }
  const posting = postingOf(story, channel)
  const error = { key: posting === 'byHand' ? 'stories.unconfirmed' : 'stories.too_late' } as const
  await fail(
    story,
    channel,
    { error_code: 'missed', error, ...nextRecheck({ ...story, tries: 0 }, answer) },
    async () => {
      const overdue = await findAll({
        business_id: story.business_id,
        state: 'scheduled',
        dismissed: false,
        scheduled_at: { $lt: now() },
        channel_id: channel._id,
      })
      return overdue.filter(
        (other) =>
          other._id !== story._id &&
          !isUnconfirmed(other) &&
          postingOf(other, channel) === posting &&
          isStoryMissed(other.scheduled_at, now(), posting),
      )
    },
  )
}

const handOver = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const { picture_key, link, caption } = (await freezeContent(story, channel.connection)).sent
  const attachments = [{ filename: 'story.jpg', content: await readKept(picture_key, 'full') }]
  await transact(story.business_id, async () => {
    const $set = { reminded: true, tries: 0, error: null, run_at: after(story.scheduled_at, STORY_GRACE.byHand) }
    const reminded = await Story.findOneAndUpdate(unchanged(story), {
      $set,
      ...noting('reminded', { key: 'stories.reminded' }),
    }).lean()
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
    resource: 'stories',
    prepare: async (through) => {
      const marks = await freezeContent(story, through)
      const { picture_key, ...words } = marks.sent
      return { parcel: { image_url: pictureUrl(picture_key), ...words }, marks }
    },
  })
  if (outcome.kind === 'done') {
    await recordLive(story, channel, outcome.progress.external_id, { key: 'stories.posted' })
  } else if (outcome.kind === 'by_hand') {
    await handOver(story, channel)
  } else if (outcome.kind === 'failed') {
    await fail(story, channel, outcome.progress)
  } else if (outcome.kind === 'retry') {
    const { error: reason, run_at } = outcome.progress
    const note = noting('attempt_failed', {
      key: 'stories.will_retry',
      values: { reason, when: { instant: run_at, style: 'time' } },
    })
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
    await freezeContent(story, channel.connection)
  }
  await Story.updateOne(unchanged(story), { run_at: soon ? story.scheduled_at : readyingTime(story.scheduled_at) })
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
  return isStoryMissed(story.scheduled_at, now(), postingOf(story, channel))
    ? miss(story, channel)
    : post(story, channel)
}
