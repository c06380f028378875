import { setTimeout as sleep } from 'node:timers/promises'
import type { Wording } from '@/lang/i18n'
import type { ChannelRow } from '@/models/Channel'
import type { DeliveryRow } from '@/models/deliveryFields'
import Story, { type StoryRow } from '@/models/Story'
import { alertTogether } from '@/services/channels/alerts'
import { type Answer, ask, connectionTo, nextRecheck, unchanged, UNCONFIRMED } from '@/services/channels/attempts'
import * as ChannelService from '@/services/channels/ChannelService'
import { wentLive } from '@/services/channels/outcomes'
import { transact } from '@/utils/transaction'
import * as StoryService from './StoryService'
import { markPosted } from './storyWrites'

/** How long a member's request waits for the provider's answers. */
const PATIENCE_MS = 5000
/** How many Stories a member's request asks about. The jobs of the others ask just after. */
const MOST_ASKED = 64

/**
 * Records that a Story is live. If it showed as failed or cancelled, the team is told, so that nobody posts it again.
 */
export const recordLive = async (
  story: StoryRow,
  channel: ChannelRow,
  { external_id, attempt }: Partial<DeliveryRow>,
  wording: Wording,
): Promise<void> => {
  const stateBefore = await markPosted(story, { external_id, posted_mode: attempt?.through?.mode }, wording)
  if (stateBefore === 'failed' || stateBefore === 'cancelled') {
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

/** Asks about a Story's unconfirmed attempt, and records the Story as posted if it is live. */
export const askIfLive = async (story: StoryRow, channel: ChannelRow): Promise<Answer> => {
  const answer = await ask(story, channel, 'stories')
  if (answer.kind === 'live') {
    const provider = story.attempt && connectionTo(story.attempt, channel)
    await recordLive(story, channel, wentLive(answer, provider).change, { key: 'stories.proved_live' })
  }
  return answer
}

/**
 * Before a member stops Stories, asks about the unconfirmed ones, so that none that is live is
 * called cancelled or failed.
 */
export const askBeforeStopping = async (
  businessId: string,
  which: Partial<Pick<StoryRow, '_id' | 'channel_id' | 'state'>>,
): Promise<void> => {
  const stories = await Story.find({ business_id: businessId, ...which, ...UNCONFIRMED }, '-history')
    .limit(MOST_ASKED)
    .lean()
  const questions = stories.map(async (story) =>
    askIfLive(story, await ChannelService.find(businessId, story.channel_id)),
  )
  await Promise.race([Promise.all(questions), sleep(PATIENCE_MS, null, { ref: false })])
}

/** The job of a Story that has failed or been cancelled: finds out whether its last attempt went live. */
export const recheck = async (story: StoryRow, channel: ChannelRow): Promise<void> => {
  const answer = await askIfLive(story, channel)
  if (answer.kind === 'live') {
    return
  }
  const next = nextRecheck(story, answer)
  // An attempt holds a copy of the secret. A failed Story keeps it, to ask again before a retry.
  const forgetAttempt = story.state === 'cancelled' && answer.kind === 'not_live' && !next.run_at
  await Story.updateOne(unchanged(story), { ...next, ...(forgetAttempt && { attempt: null }) })
}
