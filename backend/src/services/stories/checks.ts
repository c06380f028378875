import type { StoryChannels } from '@forecourt/contract'
import { isSocial, type RepeatFault, STORY_LIMITS, storyTimeFault, subjectOf } from '@forecourt/rules'
import type { ChannelRow } from '@/models/Channel'
import Story, { type StoryRow } from '@/models/Story'
import * as ChannelService from '@/services/channels/ChannelService'
import { type AppError, conflict, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'

/** A car or an own picture on a channel at a time, which only one Story may hold. */
export type Slot = Pick<StoryRow, '_id' | 'vehicle_id' | 'scheduled_at' | 'design'>

/** 409 unless a Story is in one of some states. */
export const requireState = (story: StoryRow, ...allowed: StoryRow['state'][]): StoryRow => {
  if (!allowed.includes(story.state)) {
    throw conflict('wrong_state', `stories.is_${story.state}`)
  }
  return story
}

/** A channel that takes Stories, connected or not. */
export const requireSocial = (channel: ChannelRow): ChannelRow => {
  if (!isSocial(channel.kind)) {
    throw invalid('channel_id', 'stories.needs_social')
  }
  return channel
}

/** A channel on which a Story can be scheduled now. */
export const readyChannel = async (businessId: string, id: string): Promise<ChannelRow> =>
  ChannelService.requireConnected(requireSocial(await ChannelService.find(businessId, id)))

/** The channels that a request names, each once. */
export const channelIdsOf = ({ channel_id, channel_ids = [] }: StoryChannels): string[] =>
  channel_id ? [channel_id] : [...new Set(channel_ids)]

/** The channels that a request names, if a Story can be scheduled on all of them now. */
export const readyChannels = async (businessId: string, request: StoryChannels): Promise<ChannelRow[]> => {
  const channels: ChannelRow[] = []
  for (const id of channelIdsOf(request)) {
    channels.push(await readyChannel(businessId, id))
  }
  return channels
}

/** The refusal for a fault of the date rules. */
export const dateRefusal = (field: string, fault: RepeatFault): AppError =>
  invalid(
    field,
    `stories.${fault}`,
    { minutes: STORY_LIMITS.leadMinutes, most: STORY_LIMITS.series },
    fault === 'too_soon' ? fault : 'invalid',
  )

/** A time at which a Story can be scheduled. */
export const requireTime = (time: string | Date, field = 'scheduled_at'): Date => {
  const at = new Date(time)
  const fault = storyTimeFault(at, now())
  if (fault) {
    throw dateRefusal(field, fault)
  }
  return at
}

/** Those of the slots that another Story of the channel holds, or an earlier one of themselves. */
export const takenSlots = async ({ _id, business_id }: ChannelRow, slots: Slot[]): Promise<Slot[]> => {
  const nameOf = (slot: Slot): string => `${subjectOf(slot)} ${slot.scheduled_at.getTime()}`
  const others = await Story.find(
    {
      business_id,
      scheduled_at: { $in: slots.map(({ scheduled_at }) => scheduled_at) },
      _id: { $nin: slots.map((slot) => slot._id) },
      channel_id: _id,
      state: { $in: ['scheduled', 'posted'] },
    },
    'vehicle_id scheduled_at design.photo_key',
  ).lean()
  const held = new Set(others.map(nameOf))
  const taken: Slot[] = []
  for (const slot of slots) {
    if (held.has(nameOf(slot))) {
      taken.push(slot)
    }
    held.add(nameOf(slot))
  }
  return taken
}

/** 409 when the same car would show twice on a channel at the same time. */
export const requireFree = async (channel: ChannelRow, slots: Slot[]): Promise<void> => {
  const [taken] = await takenSlots(channel, slots)
  if (taken) {
    throw conflict('duplicate_story', 'stories.duplicate', { when: { instant: taken.scheduled_at } })
  }
}
