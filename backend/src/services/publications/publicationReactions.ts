import { isDeepStrictEqual } from 'node:util'
import type { ChannelRow } from '@/models/Channel'
import { FRESH_START, OUTAGES } from '@/models/deliveryFields'
import Publication, { type PublicationRow } from '@/models/Publication'
import type { VehicleRow } from '@/models/Vehicle'
import { naming, remind } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import { UNCONFIRMED } from '@/services/channels/attempts'
import type { Reactions } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import { announceAd, overtake, REMOVED, enqueue, takeDown } from './adWrites'
import { listingOf } from './listing'
import * as PublicationService from './PublicationService'

const takeAllDown = async ({ _id, business_id }: VehicleRow): Promise<void> => {
  for (const ad of await PublicationService.standingAds(business_id, _id)) {
    await takeDown(ad)
  }
}

/** A feed is read afresh each time, and an ad put up by hand is worth a reminder only for its price. */
const bringUpToDate = async (ad: PublicationRow, before: VehicleRow, car: VehicleRow): Promise<void> => {
  const mode = ad.sent_through?.mode
  if (mode === 'connector' && ad.external_id) {
    await enqueue(ad, { outdated: true })
  } else if (mode === 'connector' || !mode) {
    await overtake(ad, { outdated: true })
  } else if (mode === 'manual' && ad.state === 'published' && before.price_cents !== car.price_cents) {
    const values = {
      ...naming(car, await ChannelService.find(ad.business_id, ad.channel_id)),
      price: { cents: car.price_cents },
    }
    await remind(ad.business_id, ad.created_by_member_id, {
      kind: 'ad_due',
      wording: { key: 'publications.change_price', values },
      target: { screen: 'publications' },
    })
  }
}

/** Changes any number of a channel's ads in one write. One event is enough for the apps to read their lists again. */
const changeAll = async (
  { _id, business_id }: ChannelRow,
  filter: object,
  change: Partial<PublicationRow>,
): Promise<void> => {
  const these = { business_id, channel_id: _id, ...filter }
  const first = await Publication.findOne(these).lean()
  if (first) {
    await Publication.updateMany(these, { $set: { ...change, updated_at: now() }, $inc: { revision: 1 } })
    await announceAd({ ...first, ...change })
  }
}

/** Ads follow their car, their channel and whoever published them. */
const publicationReactions: Reactions = {
  vehicleSold: (_caller, { vehicle }) => takeAllDown(vehicle),

  vehicleDeleted: (_caller, vehicle) => takeAllDown(vehicle),

  vehicleEdited: async ({ business }, before, car) => {
    for (const ad of isDeepStrictEqual(listingOf(business, before), listingOf(business, car))
      ? []
      : await PublicationService.standingAds(business._id, car._id)) {
      await bringUpToDate(ad, before, car)
    }
  },

  channelChanged: async (_before, channel) => {
    if (channel.state !== 'connected' || channel.connection?.mode !== 'feed') {
      await changeAll(channel, { 'sent_through.mode': 'feed' }, REMOVED)
    }
    if (channel.state === 'connected') {
      // What is up and wrong is mended unasked; what never went up waits for Retry.
      const wrong = {
        state: 'failed',
        $or: [{ removing: true }, { external_id: { $ne: null }, error_code: { $in: OUTAGES } }],
      }
      await changeAll(channel, wrong, { ...FRESH_START, state: 'queued', run_at: now() })
    } else {
      const waiting = { state: { $in: ['queued', 'publishing'] }, removing: false }
      await changeAll(channel, waiting, {
        ...ChannelService.outageOf(channel),
        state: 'failed',
        awaiting_confirmation: false,
        run_at: null,
      })
    }
    // An attempt that the outage left in doubt may be live. Its provider is asked now, and again once the channel is back.
    await changeAll(channel, { state: 'failed', removing: false, ...UNCONFIRMED }, { tries: 0, run_at: now() })
  },

  memberRemoved: (_caller, { _id, business_id }, successor) =>
    Publication.updateMany(
      { business_id, state: { $ne: 'removed' }, created_by_member_id: _id },
      { created_by_member_id: successor._id },
    ),
}

export default publicationReactions
