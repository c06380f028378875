import type { ChannelRow } from '@/models/Channel'
import Publication, { type PublicationRow } from '@/models/Publication'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import { alertTogether, naming, remind } from '@/services/channels/alerts'
import * as ChannelService from '@/services/channels/ChannelService'
import { deliver, recheck, type Outcome, unchanged, withdraw } from '@/services/channels/DeliveryService'
import { nextRecheck } from '@/services/channels/attempts'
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
  const { recipe, link, caption } = adContentOf(
    await BusinessService.byId(ad.business_id),
    await carOf(ad),
    channel.connection,
  )
  return {
    text: [[caption, link].filter(Boolean).join('\n')],
    attachments: recipe ? [{ filename: 'ad.jpg', content: await draw(recipe, 'full') }] : [],
  }
}

const recordSuccess = (ad: PublicationRow, progress: Partial<PublicationRow>): Promise<unknown> => {
  if (ad.removing) {
    // A provider that never answered the attempt may put the ad up after this removal, so it gets a second one.
    const sweep = nextRecheck(ad, null)
    return saveAd(ad, { ...REMOVED, ...(sweep.run_at && { ...sweep, sent_through: ad.sent_through }) })
  }
  return saveAd(ad, { ...progress, state: 'published', run_at: ad.outdated ? now() : null })
}

const recordSetback = async (
  ad: PublicationRow,
  channel: ChannelRow,
  { kind, progress }: Outcome & { kind: 'retry' | 'failed' },
): Promise<void> => {
  if (kind === 'retry') {
    await saveAd(ad, { ...progress, state: ad.state === 'published' ? 'published' : 'queued' })
    return
  }
  await saveAd(ad, { ...progress, state: 'failed' })
  const key = ad.removing
    ? 'publications.removal_failed'
    : (ad.external_id && 'publications.update_failed') || 'publications.one_failed'
  await alertTogether(ad.business_id, [ad.created_by_member_id], {
    kind: 'ads_failed',
    wording: { key, values: { ...naming(await carOf(ad), channel), reason: progress.error } },
    target: { screen: 'publications' },
    count: 1,
    many: 'publications.many_failed',
    list: 'publications',
  })
}

/** Writes what came of a try. Of an ad that changed meanwhile it keeps only the fact that it went live, which no change undoes. */
const record = async (tried: PublicationRow, channel: ChannelRow, outcome: Outcome): Promise<void> => {
  const letter = outcome.kind === 'by_hand' && !tried.removing ? await letterToPost(tried, channel) : undefined
  await transact(tried.business_id, async () => {
    const ad = await PublicationService.find(tried.business_id, tried._id)
    if (outcome.kind === 'done') {
      await (ad.removing === tried.removing
        ? recordSuccess(ad, outcome.progress)
        : saveAd(ad, { external_id: outcome.progress.external_id }))
    } else if (outcome.kind === 'nothing' || !(await Publication.exists(unchanged(tried)))) {
      return
    } else if (outcome.kind === 'by_hand') {
      await saveAd(ad, { ...outcome.progress, awaiting_confirmation: true })
      const wording = {
        key: ad.removing ? 'publications.take_down' : 'publications.put_up',
        values: naming(await carOf(ad), channel),
      } as const
      await remind(ad.business_id, ad.created_by_member_id, {
        kind: 'ad_due',
        wording,
        target: { screen: 'publications' },
        letter,
      })
    } else {
      await recordSetback(ad, channel, outcome)
    }
  })
}

const send = async (ad: PublicationRow, channel: ChannelRow): Promise<Outcome> => {
  const delivery = { model: Publication, row: ad, channel, resource: 'listings' } as const
  if (ad.state === 'failed') {
    return recheck(delivery)
  }
  if (ad.state === 'queued') {
    await transact(
      ad.business_id,
      async () => (await Publication.exists(unchanged(ad))) && saveAd(ad, { state: 'publishing' }),
    )
  }
  return deliver({
    ...delivery,
    prepare: async () => ({
      parcel: listingOf(await BusinessService.byId(ad.business_id), await carOf(ad)),
      marks: { outdated: false },
    }),
  })
}

/** An ad's job. */
export const run = async (ad: PublicationRow): Promise<void> => {
  const channel = await ChannelService.find(ad.business_id, ad.channel_id)
  const outcome = await (ad.removing ? withdraw(ad, channel) : send(ad, channel))
  await (ad.state === 'removed' ? Publication.updateOne({ _id: ad._id }, REMOVED) : record(ad, channel, outcome))
}
