import { CHANNEL_KINDS, planIncludes } from '@forecourt/rules'
import Channel from '@/models/Channel'
import type { Reactions } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import * as ChannelService from './ChannelService'
import { saveChannel } from './channelWrites'

/** A business has one channel of each kind, which its plan locks and unlocks. */
const channelReactions: Reactions = {
  businessCreated: ({ _id, plan }) =>
    Channel.insertMany(
      CHANNEL_KINDS.map((kind) => ({
        business_id: _id,
        kind,
        state: planIncludes(plan, kind) ? 'disconnected' : 'unavailable',
      })),
    ),

  businessChanged: async (before, { _id, plan }) => {
    if (before.plan === plan) {
      return
    }
    for (const channel of await ChannelService.allOf(_id)) {
      const locked = channel.state === 'unavailable'
      if (!locked && !planIncludes(plan, channel.kind)) {
        await saveChannel(channel, { state: 'unavailable', last_error: null })
      } else if (locked && planIncludes(plan, channel.kind)) {
        await saveChannel(channel, { state: channel.connection ? 'connected' : 'disconnected', run_at: now() })
      }
    }
  },
}

export default channelReactions
