import type { Key } from '@/lang/i18n'
import type { ChannelRow } from '@/models/Channel'
import Publication, { type PublicationRow } from '@/models/Publication'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import { alertTogether, naming, remind } from '@/services/channels/alerts'
import { nextRecheck, unchanged } from '@/services/channels/attempts'
import * as ChannelService from '@/services/channels/ChannelService'
import { deliver, recheck, withdraw } from '@/services/channels/DeliveryService'
import { failed, type Outcome, SERVER_FAULT, type Setback } from '@/services/channels/outcomes'
import type { Letter } from '@/services/core/MailService'
import { draw } from '@/services/stories/pictures'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { REMOVED, saveAd } from './adWrites'
import { adContentOf, listingOf } from './listing'
import * as PublicationService from './PublicationService'

const carOf = async (ad: PublicationRow): Promise<VehicleRow> => found(await Vehicle.findById(ad.vehicle_id).lean())

const letterToPost = async (ad: PublicationRow, channel: ChannelRow): Promise<Partial<Letter>> => {
  const business = await BusinessService.byId(ad.business_id)
  const { recipe, link, caption } = adContentOf(business, await carOf(ad), channel.connection)
  return {
    text: [[caption, link].filter(Boolean).join('\n')],
    attachments: recipe ? [{ filename: 'ad.jpg', content: await draw(recipe, 'full') }] : [],
  }
}

const recordRemoval = (ad: PublicationRow): Promise<unknown> => {
  // A provider that never answered may put the ad up after this removal, so it is removed once more.
  const secondRemoval = nextRecheck(ad, { kind: 'not_live' })
  return saveAd(ad, { ...REMOVED, ...secondRemoval })
}

/** If the car changed while the ad was being sent, an update follows at once. */
const recordPublished = (ad: PublicationRow, change: Partial<PublicationRow>): Promise<unknown> =>
  saveAd(ad, {
    ...change,
    state: 'published',
    price_outdated: ad.outdated && ad.price_outdated,
    run_at: ad.outdated ? now() : null,
  })

const failureKey = ({ removing, state }: PublicationRow): Key => {
  if (removing) {
    return 'publications.removal_failed'
  }
  return state === 'published' ? 'publications.update_failed' : 'publications.one_failed'
}

const recordSetback = async (ad: PublicationRow, channel: ChannelRow, { kind, change }: Setback): Promise<void> => {
  if (kind === 'retry') {
    await saveAd(ad, { ...change, state: ad.state === 'published' ? 'published' : 'queued' })
    return
  }
  const onlyTheUpdateFailed = ad.state === 'published' && !ad.removing
  await saveAd(ad, onlyTheUpdateFailed ? { ...change, update_failed: true } : { ...change, state: 'failed' })
  await alertTogether(ad.business_id, [ad.created_by_member_id], {
    kind: 'ads_failed',
    wording: { key: failureKey(ad), values: { ...naming(await carOf(ad), channel), reason: change.error } },
    target: { screen: 'publications' },
    count: 1,
    many: 'publications.many_failed',
    list: 'publications',
  })
}

const askMember = async (ad: PublicationRow, channel: ChannelRow, letter?: Partial<Letter>): Promise<void> => {
  const key = ad.removing ? 'publications.take_down' : 'publications.put_up'
  await remind(ad.business_id, ad.created_by_member_id, {
    kind: 'ad_due',
    wording: { key, values: naming(await carOf(ad), channel) },
    target: { screen: 'publications' },
    letter,
  })
}

/** A success is written even if the car changed during the call, because the ad is up all the same. */
const recordSuccess = async (
  ad: PublicationRow,
  tried: PublicationRow,
  change: Partial<PublicationRow>,
): Promise<void> => {
  if (tried.removing) {
    await recordRemoval(ad)
  } else if (!ad.attempt) {
    // Its feed ended during the call, and the ad was removed or enqueued for the channel's new mode.
    return
  } else if (ad.removing) {
    // Its removal was asked for during the call, and that job is waiting.
    await saveAd(ad, { external_id: change.external_id, attempt: change.attempt })
  } else {
    await recordPublished(ad, change)
  }
}

/** Writes what came of a try. */
const record = async (tried: PublicationRow, channel: ChannelRow, outcome: Outcome): Promise<void> => {
  if (outcome.kind === 'nothing') {
    return
  }
  // Drawing is slow, so it comes before the transaction.
  const letter = outcome.kind === 'by_hand' && !tried.removing ? await letterToPost(tried, channel) : undefined
  await transact(tried.business_id, async () => {
    const ad = await PublicationService.find(tried.business_id, tried._id)
    if (outcome.kind === 'done') {
      await recordSuccess(ad, tried, outcome.change)
    } else if (!(await Publication.exists(unchanged(tried)))) {
      return
    } else if (outcome.kind === 'by_hand') {
      await saveAd(ad, { ...outcome.change, awaiting_confirmation: true })
      await askMember(ad, channel, letter)
    } else {
      await recordSetback(ad, channel, outcome)
    }
  })
}

const markPublishing = (ad: PublicationRow): Promise<void> =>
  transact(ad.business_id, async () => {
    if (await Publication.exists(unchanged(ad))) {
      await saveAd(ad, { state: 'publishing' })
    }
  })

const send = async (ad: PublicationRow, channel: ChannelRow): Promise<Outcome> => {
  const delivery = { model: Publication, row: ad, channel, resource: 'listings' } as const
  if (ad.state === 'failed') {
    return recheck(delivery)
  }
  if (ad.state === 'queued') {
    await markPublishing(ad)
  }
  return deliver(delivery, async () => ({
    body: listingOf(await BusinessService.byId(ad.business_id), await carOf(ad)),
    store: { outdated: false },
  }))
}

/** An ad's job: puts it up, updates it or takes it down. */
export const run = async (ad: PublicationRow): Promise<void> => {
  const channel = await ChannelService.find(ad.business_id, ad.channel_id)
  if (ad.state === 'removed') {
    // The second removal of `recordRemoval`. It is only a precaution, so its fault is not retried.
    await withdraw(ad, channel)
    await Publication.updateOne({ _id: ad._id }, REMOVED)
    return
  }
  const outcome = await (ad.removing ? withdraw(ad, channel) : send(ad, channel))
  await record(ad, channel, outcome)
}

/** Fails an ad whose job keeps throwing. */
export const giveUp = async (ad: PublicationRow): Promise<void> => {
  if (ad.state === 'failed' || ad.state === 'removed') {
    await Publication.updateOne(unchanged(ad), { run_at: null })
    return
  }
  await record(ad, await ChannelService.find(ad.business_id, ad.channel_id), failed(SERVER_FAULT))
}
