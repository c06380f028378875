import { setTimeout as sleep } from 'node:timers/promises'
import type { Wording } from '@/lang/i18n'
import type { ChannelRow } from '@/models/Channel'
import Story, { type StoryRow } from '@/models/Story'
import { alertTogether } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import { unchanged } from '@/services/channels/DeliveryService'
import { ask, UNCONFIRMED, nextRecheck } from '@/services/channels/attempts'
import { transact } from '@/utils/transaction'
import * as StoryService from './StoryService'
import { markPosted } from './storyWrites'

/** How long a member waits for a provider's word, and about how many Stories. Their jobs ask about the rest. */
const PATIENCE_MS = 5000
const MOST_ASKED = 64

/** Records that a Story is live. Whoever took it for failed or cancelled hears otherwise, so that they do not post it again. */
export const recordLive = async (
  story: StoryRow,
  channel: ChannelRow,
  external_id: string | null | undefined,
  wording: Wording,
): Promise<void> => {
  const was = await markPosted(story, { external_id }, wording)
  if (was === 'failed' || was === 'cancelled') {
    await transact(story.business_id, async () =>
      alertTogether(story.business_id, [story.created_by_member_id], {
        kind: 'stories_went_out',
        wording: { key: 'stories.one_went_out', values: await StoryService.describe(story, channel) },
        target: { screen: 'story', id: story._id },
        count: 1,
        many: 'stories.many_went_out',
        list: 'publications',
      }),
    )
  }
}

/** Asks about an attempt in doubt, and records the Story as posted if it is live. */
export const askIfLive = async (story: StoryRow, channel: ChannelRow): ReturnType<typeof ask> => {
  const answer = await ask(story, channel, 'stories')
  if (typeof answer === 'string') {
    await recordLive(story, channel, answer, { key: 'stories.proved_live' })
  }
  return answer
}

/** Before a member stops some of a channel's Stories: asks about those in doubt, so that none that is live is called cancelled or failed. */
export const askBeforeStopping = async (
  businessId: string,
  which: Partial<Pick<StoryRow, '_id' | 'channel_id' | 'state'>>,
): Promise<void> => {
  const stories = await Story.find({ business_id: businessId, ...which, ...UNCONFIRMED }, '-history')
    .limit(MOST_ASKED)
    .lean()
  await Promise.race([
    Promise.all(
      stories.map(async (story) => askIfLive(story, await ChannelService.find(businessId, story.channel_id))),
    ),
    sleep(PATIENCE_MS, null, { ref: false }),
  ])
}

/** The job of a Story that has failed or been cancelled: finds out whether its last attempt went live. */
export const settle = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const answer = await askIfLive(story, channel)
  if (typeof answer !== 'string') {
    const look = nextRecheck(story, answer)
    // A failed one may be sent again, and so stays in doubt; a cancelled one has no more use for the secret.
    const closed = story.state === 'cancelled' && !answer && !look.run_at
    await Story.updateOne(unchanged(story), { ...look, ...(closed && { sent_through: null }) })
  }
}
