import { isDeepStrictEqual } from 'node:util'
import { capabilitiesOf } from '@/channels'
import type { ChannelRow } from '@/models/Channel'
import { FRESH_START, OUTAGES } from '@/models/deliveryFields'
import Publication, { type PublicationRow } from '@/models/Publication'
import type { VehicleRow } from '@/models/Vehicle'
import { naming, remind } from '@/services/channels/alerts'
import { UNCONFIRMED } from '@/services/channels/attempts'
import * as ChannelService from '@/services/channels/ChannelService'
import type { Reactions } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import { announceAd, enqueue, REMOVED, revise, takeDown } from './adWrites'
import { IN_FEED } from './FeedService'
import { listingOf } from './listing'
import * as PublicationService from './PublicationService'

const takeAllDown = async ({ _id, business_id }: VehicleRow): Promise<void> => {
  for (const ad of await PublicationService.standingAds(business_id, _id)) {
    await takeDown(ad)
  }
}

const remindOfPrice = async (ad: PublicationRow, car: VehicleRow): Promise<void> => {
  const channel = await ChannelService.find(ad.business_id, ad.channel_id)
  const values = { ...naming(car, channel), price: { cents: car.price_cents } }
  await remind(ad.business_id, ad.created_by_member_id, {
    kind: 'ad_due',
    wording: { key: 'publications.change_price', values },
    target: { screen: 'publications' },
  })
}

/** A provider is sent every change, and a member is reminded only of a new price. A feed is always up to date. */
const bringUpToDate = async (ad: PublicationRow, before: VehicleRow, car: VehicleRow): Promise<void> => {
  const newPrice = before.price_cents !== car.price_cents
  const change = { outdated: true, price_outdated: ad.price_outdated || newPrice }
  const { callsProvider, byHand } = capabilitiesOf(ad.attempt?.through)
  if (ad.state !== 'published') {
    await revise(ad, change)
  } else if (callsProvider) {
    await enqueue(ad, change)
  } else if (byHand && newPrice) {
    await remindOfPrice(ad, car)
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

/** Mends what is up and wrong without being asked. An ad that never went up waits for Retry. */
const resume = async (channel: ChannelRow): Promise<void> => {
  const runNow = { ...FRESH_START, run_at: now() }
  // A job that read the channel before this change must not send by its former connection.
  await changeAll(channel, { state: { $in: ['queued', 'publishing'] }, attempt: null }, runNow)
  await changeAll(channel, { state: 'failed', removing: true }, { ...runNow, state: 'queued' })
  await changeAll(channel, { update_failed: true, error_code: { $in: OUTAGES } }, { ...runNow, update_failed: false })
  if (channel.connection?.mode !== 'feed') {
    // The feed has ended, so its ads go out again the new way.
    await changeAll(channel, IN_FEED, { ...runNow, state: 'queued', attempt: null, external_id: null })
  }
}

const stop = async (channel: ChannelRow): Promise<void> => {
  await changeAll(channel, IN_FEED, REMOVED)
  await changeAll(
    channel,
    { state: { $in: ['queued', 'publishing'] }, removing: false },
    { ...ChannelService.outageOf(channel), state: 'failed', awaiting_confirmation: false, run_at: null },
  )
}

/** Ads follow their car, their channel and whoever published them. */
const publicationReactions: Reactions = {
  vehicleSold: (_caller, { vehicle }) => takeAllDown(vehicle),

  vehicleDeleted: (_caller, vehicle) => takeAllDown(vehicle),

  vehicleEdited: async ({ business }, before, car) => {
    if (isDeepStrictEqual(listingOf(business, before), listingOf(business, car))) {
      return
    }
    for (const ad of await PublicationService.standingAds(business._id, car._id)) {
      await bringUpToDate(ad, before, car)
    }
  },

  channelChanged: async (_before, channel) => {
    await (channel.state === 'connected' ? resume(channel) : stop(channel))
    // A failed ad with an unconfirmed attempt may be live.
    // Its provider is asked when the channel stops, and when it is back.
    await changeAll(channel, { state: 'failed', removing: false, ...UNCONFIRMED }, { tries: 0, run_at: now() })
  },

  memberRemoved: (_caller, { _id, business_id }, successor) =>
    Publication.updateMany(
      { business_id, state: { $ne: 'removed' }, created_by_member_id: _id },
      { created_by_member_id: successor._id },
    ),
}

export default publicationReactions
