import { after, isStoryMissed, STORY_GRACE } from '@forecourt/rules'
import Business from '@/models/Business'
import type { ChannelRow, Connection } from '@/models/Channel'
import { type Failure, FRESH_START } from '@/models/deliveryFields'
import Story, { type FrozenContent, type StoryRow } from '@/models/Story'
import { alertTogether, remind } from '@/services/channels/alerts'
import { isUnconfirmed, nextRecheck, type Recheck, unchanged } from '@/services/channels/attempts'
import * as ChannelService from '@/services/channels/ChannelService'
import { deliver } from '@/services/channels/DeliveryService'
import { SERVER_FAULT, type Setback } from '@/services/channels/outcomes'
import { found, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { contentOf } from './content'
import { keep, pictureUrl, readKept } from './pictures'
import * as RecheckService from './RecheckService'
import * as StoryService from './StoryService'
import { announceState, drawingTime, failAll, findAll, addToHistory } from './storyWrites'

/** What a Story shows this instant, with its picture kept so that later changes to the car do not reach it. */
export const freezeContent = async (story: StoryRow, connection: Connection | null): Promise<FrozenContent> => {
  const business = found(await Business.findById(story.business_id).lean())
  const car = await StoryService.carOf(story)
  const { recipe, link, caption } = contentOf(business, car, connection, story)
  if (!recipe) {
    throw invalid('vehicle_id', 'stories.needs_photo')
  }
  return { picture_key: await keep(story.business_id, recipe), link, caption }
}

/** Fails a Story from its job. Any that `findAlike` gives fail with it, and one notice tells of them all. */
const fail = (
  story: StoryRow,
  channel: ChannelRow,
  { error, error_code, ...recheck }: Failure & Partial<Recheck>,
  findAlike = async (): Promise<StoryRow[]> => [],
): Promise<void> =>
  transact(story.business_id, async () => {
    if (!(await Story.exists(unchanged(story)))) {
      return
    }
    const stories = [story, ...(await findAlike())]
    await failAll(stories, { error, error_code })
    await Story.updateOne({ _id: story._id }, recheck)

    const missed = error_code === 'missed'
    const schedulerIds = stories.map(({ created_by_member_id }) => created_by_member_id)
    const values = { ...(await StoryService.describe(story, channel)), reason: error }
    await alertTogether(story.business_id, schedulerIds, {
      kind: missed ? 'stories_missed' : 'stories_failed',
      wording: { key: 'stories.one_failed', values },
      target: { screen: 'story', id: story._id },
      count: stories.length,
      many: missed ? 'stories.many_missed' : 'stories.many_failed',
      list: 'failed_stories',
    })
  })

const postingMode = (story: StoryRow, channel: ChannelRow): keyof typeof STORY_GRACE =>
  StoryService.isByHand(story, channel) ? 'byHand' : 'automatic'

const isMissed = (story: StoryRow, channel: ChannelRow): boolean =>
  isStoryMissed(story.scheduled_at, now(), postingMode(story, channel))

/**
 * The channel's other Stories that were missed in the same way.
 * One that may have gone live is left to its own job, which asks the provider first.
 */
const othersMissed = async (story: StoryRow, channel: ChannelRow): Promise<StoryRow[]> => {
  const overdue = await findAll({
    business_id: story.business_id,
    state: 'scheduled',
    dismissed: false,
    scheduled_at: { $lt: now() },
    channel_id: channel._id,
    _id: { $ne: story._id },
  })
  const postedAlike = overdue.filter((other) => postingMode(other, channel) === postingMode(story, channel))
  return postedAlike.filter((other) => isMissed(other, channel) && !isUnconfirmed(other))
}

/** Fails a Story that is too late to go out, unless the provider says that an earlier attempt went live. */
const failAsMissed = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const answer = await RecheckService.askIfLive(story, channel)
  if (answer.kind === 'live') {
    return
  }
  const key = StoryService.isByHand(story, channel) ? 'stories.unconfirmed' : 'stories.too_late'
  const recheck = nextRecheck({ ...story, tries: 0 }, answer)
  await fail(story, channel, { error_code: 'missed', error: { key }, ...recheck }, () => othersMissed(story, channel))
}

/** Sends the picture to whoever scheduled the Story. Its job runs again when the wait for "I posted it" is over. */
const remindToPostByHand = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const shared = await freezeContent(story, channel.connection)
  const attachments = [{ filename: 'story.jpg', content: await readKept(shared.picture_key, 'full') }]
  const textToPost = [shared.caption, shared.link].filter(Boolean).join('\n')
  await transact(story.business_id, async () => {
    const reminded = await Story.findOneAndUpdate(unchanged(story), {
      $set: { ...FRESH_START, reminded: true, shared, run_at: after(story.scheduled_at, STORY_GRACE.byHand) },
      ...addToHistory('reminded', { key: 'stories.reminded' }),
    }).lean()
    if (reminded) {
      await announceState(story, 'scheduled')
      await remind(story.business_id, reminded.created_by_member_id, {
        kind: 'story_due',
        wording: { key: 'stories.time_to_post', values: await StoryService.describe(story, channel) },
        target: { screen: 'story', id: story._id },
        letter: { text: [{ key: 'stories.how_to_post' }, textToPost], attachments },
      })
    }
  })
}

const recordRetry = async (story: StoryRow, { change }: Setback & { kind: 'retry' }): Promise<void> => {
  const note = addToHistory('attempt_failed', {
    key: 'stories.will_retry',
    values: { reason: change.error, when: { instant: change.run_at, style: 'time' } },
  })
  const { matchedCount } = await Story.updateOne(unchanged(story), { $set: change, ...note })
  if (matchedCount > 0) {
    await announceState(story, 'scheduled')
  }
}

/** One try at posting a Story, and what follows from its outcome. */
const post = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const outcome = await deliver({ model: Story, row: story, channel, resource: 'stories' }, async (through) => {
    const sent = await freezeContent(story, through)
    return {
      body: { image_url: pictureUrl(sent.picture_key), link: sent.link, caption: sent.caption },
      store: { sent },
    }
  })
  switch (outcome.kind) {
    case 'done':
      return RecheckService.recordLive(story, channel, outcome.change, { key: 'stories.posted' })
    case 'by_hand':
      return remindToPostByHand(story, channel)
    case 'retry':
      return recordRetry(story, outcome)
    case 'failed':
      return fail(story, channel, outcome.change)
  }
}

/**
 * For a Story whose time has not come: has its picture drawn ahead.
 * That picture is used only if the Story still looks the same at its time.
 */
const drawAhead = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  await RecheckService.askIfLive(story, channel)
  const drawAt = drawingTime(story.scheduled_at)
  const timeToDraw = now() >= drawAt
  if (timeToDraw) {
    await freezeContent(story, channel.connection)
  }
  await Story.updateOne(unchanged(story), { run_at: timeToDraw ? story.scheduled_at : drawAt })
}

/**
 * A Story's job. It runs once to draw the picture, at the Story's time to post it, and again for each retry or recheck.
 */
export const run = async (story: StoryRow): Promise<void> => {
  const channel = await ChannelService.find(story.business_id, story.channel_id)
  if (story.state !== 'scheduled') {
    return RecheckService.recheck(story, channel)
  }
  if (story.scheduled_at > now()) {
    return drawAhead(story, channel)
  }
  return isMissed(story, channel) ? failAsMissed(story, channel) : post(story, channel)
}

/** Fails a Story whose job keeps throwing, as when its photo's file is missing. */
export const giveUp = async (story: StoryRow): Promise<void> => {
  if (story.state !== 'scheduled') {
    await Story.updateOne(unchanged(story), { run_at: null })
    return
  }
  const channel = await ChannelService.find(story.business_id, story.channel_id)
  await fail(story, channel, { ...SERVER_FAULT, error: { key: 'stories.server_fault' } })
}
