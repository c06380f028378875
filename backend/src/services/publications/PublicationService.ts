import type { BodyOf, Page, Publication as PublicationView, publicationApi, QueryOf } from '@forecourt/contract'
import { capabilitiesOf, samePlace } from '@/channels'
import { word } from '@/lang/i18n'
import Publication, { NEEDS_ATTENTION, type PublicationRow } from '@/models/Publication'
import * as ChannelService from '@/services/channels/ChannelService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { liveKey, pictureUrl } from '@/services/stories/pictures'
import { conflict, found, invalid } from '@/utils/AppError'
import { isoOrNull, now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import * as adWrites from './adWrites'
import { adContentOf } from './listing'

/** One of a business's ads, or 404. */
export const find = async (businessId: string, id: string): Promise<PublicationRow> =>
  found(await Publication.findOne({ _id: id, business_id: businessId }).lean())

/** A car's ads that are up, or meant to be: at most one a channel. */
export const standingAds = (businessId: string, vehicleId: string): Promise<PublicationRow[]> =>
  Publication.find({ business_id: businessId, vehicle_id: vehicleId, removing: false }).lean()

const failedUpdateOf = ({ update_failed, price_outdated }: PublicationRow): PublicationView['failed_update'] => {
  if (!update_failed) {
    return null
  }
  return price_outdated ? 'price' : 'details'
}

const canRetry = (ad: PublicationRow): boolean => ad.state === 'failed' || ad.update_failed

const present = async (caller: Caller, rows: PublicationRow[]): Promise<PublicationView[]> => {
  const channels = await ChannelService.allOf(caller.business._id)
  const carIds = rows.map(({ vehicle_id }) => vehicle_id)
  const cars = await VehicleService.byIds(caller.business._id, carIds)
  return rows.map((row) => {
    const car = found(cars.get(row.vehicle_id))
    const channel = found(channels.find(({ _id }) => _id === row.channel_id))
    const connection = row.attempt?.through ?? channel.connection
    const { recipe, link, caption } = adContentOf(caller.business, car, connection)
    return {
      id: row._id,
      vehicle_id: row.vehicle_id,
      channel_id: row.channel_id,
      vehicle: VehicleService.summarize(car),
      channel: ChannelService.summarize(caller, channel),
      state: row.state,
      removing: row.removing && row.state !== 'removed',
      awaiting_confirmation: row.awaiting_confirmation,
      failed_update: failedUpdateOf(row),
      artwork_url: recipe && capabilitiesOf(connection).byHand ? pictureUrl(liveKey('car', car._id, recipe)) : null,
      link,
      caption,
      external_id: row.external_id,
      error: row.error && word(caller, row.error),
      next_attempt_at: row.tries > 0 && row.state !== 'failed' ? isoOrNull(row.run_at) : null,
      updated_at: row.updated_at.toISOString(),
    }
  })
}

const presentOne = async (caller: Caller, row: PublicationRow): Promise<PublicationView> =>
  found((await present(caller, [row]))[0])

/** A page of ads, newest first. */
export const list = async (
  caller: Caller,
  { limit, cursor, needs_attention, ...wanted }: QueryOf<typeof publicationApi.list>,
): Promise<Page<PublicationView>> => {
  const listing = {
    filter: { ...inBusiness(caller), ...wanted, ...(needs_attention && NEEDS_ATTENTION) },
    by: 'created_at',
    order: 'descending',
  } as const
  const { rows, next_cursor } = await pageOf(Publication, listing, { limit, cursor })
  return { items: await present(caller, rows), next_cursor }
}

const publishOn = async (
  caller: Caller,
  vehicle_id: string,
  channel_id: string,
  standing: PublicationRow | undefined,
): Promise<PublicationRow> => {
  const channel = await ChannelService.find(caller.business._id, channel_id)
  if (channel.kind === 'messaging') {
    throw invalid('channel_ids', 'publications.not_for_ads')
  }
  const { connection } = ChannelService.requireConnected(channel)
  if (standing?.attempt?.state === 'live' && connection && !samePlace(standing.attempt.through, connection)) {
    // It is up at a provider that the channel has left, so it makes way for one at the present provider.
    await adWrites.takeDown(standing)
  } else if (standing) {
    return canRetry(standing) ? adWrites.enqueue(standing) : standing
  }
  const ad = (
    await Publication.create({
      ...inBusiness(caller),
      vehicle_id,
      channel_id,
      run_at: now(),
      created_by_member_id: caller.member._id,
    })
  ).toObject()
  await adWrites.announceAd(ad)
  return ad
}

/**
 * Publishes a car on some channels, all or none.
 * Where it already has an ad, that one stands, and is tried again if it had failed.
 */
export const create = async (
  caller: Caller,
  { vehicle_id, channel_ids }: BodyOf<typeof publicationApi.create>,
): Promise<{ items: PublicationView[] }> => {
  if ((await VehicleService.find(caller.business._id, vehicle_id)).status === 'sold') {
    throw conflict('already_sold', 'stock.already_sold')
  }
  const standing = await standingAds(caller.business._id, vehicle_id)
  const ads: PublicationRow[] = []
  for (const channelId of new Set(channel_ids)) {
    const earlier = standing.find(({ channel_id }) => channel_id === channelId)
    ads.push(await publishOn(caller, vehicle_id, channelId, earlier))
  }
  return { items: await present(caller, ads) }
}

/**
 * Tries a failed ad, update or removal again.
 * A removal goes to where the ad was sent, so it needs no connected channel.
 */
export const retry = async (caller: Caller, id: string): Promise<PublicationView> => {
  const ad = await find(caller.business._id, id)
  if (!canRetry(ad)) {
    throw conflict('wrong_state', 'publications.not_failed')
  }
  if (!ad.removing) {
    ChannelService.requireConnected(await ChannelService.find(ad.business_id, ad.channel_id))
  }
  return presentOne(caller, await adWrites.enqueue(ad))
}

/** A member has put an ad up by hand or taken it down, which is also the way out of a removal that keeps failing. */
export const confirm = async (caller: Caller, id: string): Promise<PublicationView> => {
  const ad = await find(caller.business._id, id)
  if (!ad.awaiting_confirmation && !(ad.removing && ad.state === 'failed')) {
    throw conflict('wrong_state', 'publications.nothing_to_confirm')
  }
  const change = ad.removing ? adWrites.REMOVED : ({ state: 'published', awaiting_confirmation: false } as const)
  return presentOne(caller, await adWrites.revise(ad, change))
}

/** Takes an ad down. A member who drops an ad that still waits to be posted by hand needs no reminder to delete it. */
export const takeDown = async (caller: Caller, id: string): Promise<PublicationView> => {
  const ad = await find(caller.business._id, id)
  if (ad.removing) {
    return presentOne(caller, ad)
  }
  const dropped = await (ad.awaiting_confirmation ? adWrites.revise(ad, adWrites.REMOVED) : adWrites.takeDown(ad))
  return presentOne(caller, dropped)
}
