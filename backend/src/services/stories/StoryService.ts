import type { Page, QueryOf, Story as StoryView, storyApi } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import { capabilitiesOf } from '@/channels'
import { type Values, word, type Wording } from '@/lang/i18n'
import type { ChannelRow } from '@/models/Channel'
import Publication, { NEEDS_ATTENTION } from '@/models/Publication'
import Story, { type StoryRow } from '@/models/Story'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import * as ChannelService from '@/services/channels/ChannelService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import { found } from '@/utils/AppError'
import { isoOrNull, now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import { type Brought, countBrought } from './brought'
import { contentOf } from './content'
import { liveKey, pictureUrl } from './pictures'

/** One of a business's Stories, or 404. */
export const find = async (businessId: string, id: string): Promise<StoryRow> =>
  found(await Story.findOne({ _id: id, business_id: businessId }).lean())

/** The cars that some rows name, sold and deleted ones too, by id. */
export const carsOf = (
  businessId: string,
  rows: { vehicle_id?: string | null }[],
): Promise<ReadonlyMap<string, VehicleRow>> =>
  VehicleService.byIds(
    businessId,
    rows.flatMap(({ vehicle_id }) => vehicle_id ?? []),
  )

/** A Story's car among those that `carsOf` gave: null when it names none, and 404 when it names an unknown one. */
export const carAmong = (
  cars: ReadonlyMap<string, VehicleRow>,
  { vehicle_id }: { vehicle_id?: string | null },
): VehicleRow | null => (vehicle_id ? found(cars.get(vehicle_id)) : null)

/** A Story's car as it is stored now, sold or deleted too; null when it has none. */
export const carOf = async ({
  business_id,
  vehicle_id,
}: Pick<StoryRow, 'business_id' | 'vehicle_id'>): Promise<VehicleRow | null> =>
  vehicle_id ? found(await Vehicle.findOne({ _id: vehicle_id, business_id }).lean()) : null

const titleOf = ({ design }: StoryRow, car: VehicleRow | null): string | Wording =>
  car ? vehicleTitle(car) : design.headline || { key: 'artwork.own_picture' }

/** Whether a Story is for a member to post. */
export const isByHand = (story: StoryRow, channel: ChannelRow): boolean =>
  story.reminded || capabilitiesOf(channel.connection).byHand

/** How a Story goes out, or went out. Its channel may have changed mode since. */
const modeOf = (story: StoryRow, channel: ChannelRow): StoryView['channel']['mode'] =>
  story.posted_mode ?? (story.reminded ? 'manual' : (channel.connection?.mode ?? null))

const presentOne = (
  caller: Caller,
  row: StoryRow,
  car: VehicleRow | null,
  channel: ChannelRow,
  brought: Brought,
): StoryView => {
  const shown = (row.state === 'posted' && row.sent) || contentOf(caller.business, car, channel.connection, row)
  const artwork_key = 'recipe' in shown ? shown.recipe && liveKey('story', row._id, shown.recipe) : shown.picture_key
  const title = titleOf(row, car)
  const waiting = row.state === 'scheduled'
  return {
    id: row._id,
    vehicle_id: row.vehicle_id,
    channel_id: row.channel_id,
    series_id: row.series_id,
    group_id: row.group_id,
    title: typeof title === 'string' ? title : word(caller, title),
    vehicle: car && VehicleService.summarize(car),
    vehicle_deleted: car?.deleted ?? false,
    channel: { ...ChannelService.summarize(caller, channel), mode: modeOf(row, channel) },
    scheduled_at: row.scheduled_at.toISOString(),
    state: row.state,
    awaiting_confirmation: waiting && isByHand(row, channel) && row.scheduled_at <= now(),
    design: row.design,
    artwork_key,
    artwork_url: artwork_key && pictureUrl(artwork_key),
    thumb_url: artwork_key && `${pictureUrl(artwork_key)}?size=thumb`,
    link: shown.link,
    caption: shown.caption,
    error: row.error && word(caller, row.error),
    error_code: row.error_code,
    dismissed: row.dismissed,
    next_attempt_at: waiting && row.tries > 0 ? isoOrNull(row.run_at) : null,
    posted_at: isoOrNull(row.posted_at),
    external_id: row.external_id,
    history: row.history.map(({ at, kind, wording }) => ({ at: at.toISOString(), kind, body: word(caller, wording) })),
    visit_count: row.visit_count,
    lead_count: brought.leads,
    sale_count: brought.sales,
    created_by_member_id: row.created_by_member_id,
  }
}

/** Stories as their team sees them. */
export const present = async (caller: Caller, rows: StoryRow[]): Promise<StoryView[]> => {
  const { _id } = caller.business
  const channels = await ChannelService.allOf(_id)
  const cars = await carsOf(_id, rows)
  const broughtBy = await countBrought(
    caller,
    rows.map((row) => row._id),
  )
  return rows.map((row) =>
    presentOne(
      caller,
      row,
      carAmong(cars, row),
      found(channels.find((channel) => channel._id === row.channel_id)),
      broughtBy(row._id),
    ),
  )
}

/** One Story. */
export const read = async (caller: Caller, id: string): Promise<StoryView> =>
  found((await present(caller, [await find(caller.business._id, id)]))[0])

/** A page of Stories by time, from `from` up to but not including `to`. */
export const list = async (
  caller: Caller,
  { from, to, order, limit, cursor, ...wanted }: QueryOf<typeof storyApi.list>,
): Promise<Page<StoryView>> => {
  const period = { ...(from && { $gte: new Date(from) }), ...(to && { $lt: new Date(to) }) }
  // Naming both values of `dismissed` lets the index by state give its rows in order of time.
  const filter = {
    ...inBusiness(caller),
    dismissed: { $in: [false, true] },
    ...wanted,
    ...((from || to) && { scheduled_at: period }),
  }
  const listing = {
    filter,
    by: 'scheduled_at',
    order: order === 'latest' ? 'descending' : 'ascending',
  } as const
  const { rows, next_cursor } = await pageOf(Story, listing, { limit, cursor })
  return { items: await present(caller, rows), next_cursor }
}

/** How many failed Stories and ads need a look, for Home. */
export const countFailures = async (businessId: string): Promise<number> => {
  const [stories, ads] = await Promise.all([
    Story.countDocuments({ business_id: businessId, state: 'failed', dismissed: false }),
    Publication.countDocuments({ business_id: businessId, ...NEEDS_ATTENTION }),
  ])
  return stories + ads
}

/** The values by which a text names a Story. */
export const describe = async (story: StoryRow, channel: ChannelRow): Promise<Values> => ({
  car: titleOf(story, await carOf(story)),
  channel: ChannelService.nameOf(channel),
  when: { instant: story.scheduled_at },
})

/**
 * Tells caches and apps that a Story brought an enquiry, and says how a timeline names it; null when the id is not one
 * of this business's Stories.
 */
export const credit = async (businessId: string, id: string): Promise<Wording | null> => {
  const story = await Story.findOne({ _id: id, business_id: businessId }).lean()
  if (!story) {
    return null
  }
  await emit(businessId, 'stories.changed', { id: story.channel_id })
  return {
    key: 'stories.origin',
    values: await describe(story, await ChannelService.find(businessId, story.channel_id)),
  }
}
