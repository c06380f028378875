import { vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Lead, { type LeadRow } from '@/models/Lead'
import Task from '@/models/Task'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import WantedNews, { type CarTraits, type WantedNewsRow } from '@/models/WantedNews'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLeads } from '@/services/leads/customers/leadWrites'
import { BATCH, tellApps } from '@/services/leads/funnel/CarChangeService'
import { buildTask } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { carsThatFit, isOnOffer, leadsFittedBy, LOOKING, traitsOf } from './fitting'

/** Smaller than `BATCH`, since each of these leads needs a search of its own among the file's cars. */
export const FILE_BATCH = 20
const MOST_NAMED = 3

type News = Pick<
  WantedNewsRow,
  'business_id' | 'what' | 'first_vehicle_id' | 'last_vehicle_id' | 'before' | 'reached_id'
>
/** The id of a batch's last lead, or null when there are no more. */
type Reached = string | null

interface Match {
  lead: LeadRow
  cars: VehicleRow[]
}

const nextLeads = ({ business_id, reached_id }: News, filter: object, most: number): Promise<LeadRow[]> =>
  Lead.find({ business_id, ...LOOKING, ...filter, _id: { $gt: reached_id } })
    .sort({ _id: 1 })
    .limit(most)
    .lean()

const refresh = async (businessId: string, leadIds: string[]): Promise<void> =>
  tellApps(businessId, await refreshLeads(businessId, leadIds))

/** Leaves out the cars that a customer has had a task for, or that their seller is already showing them. */
const withoutOldNews = async (business_id: string, matches: Match[]): Promise<Match[]> => {
  const lead_id = { $in: matches.map(({ lead }) => lead._id) }
  const tasks = await Task.find({ business_id, lead_id, cause: 'wanted', state: { $ne: 'cancelled' } }).lean()
  const isKnown = (lead: LeadRow, carId: string): boolean =>
    (LeadService.isOpen(lead) && lead.vehicle_ids.includes(carId)) ||
    tasks.some((task) => task.lead_id === lead._id && task.record_id === carId)
  return matches
    .map(({ lead, cars }) => ({ lead, cars: cars.filter(({ _id }) => !isKnown(lead, _id)) }))
    .filter(({ cars }) => cars.length > 0)
}

const noteOf = (what: Exclude<News['what'], 'gone'>, cars: VehicleRow[]): Wording => {
  const [car] = cars
  if (car && cars.length === 1) {
    return { key: `wanted.${what}`, values: { car: vehicleTitle(car), price: { cents: car.price_cents } } }
  }
  const named = cars.slice(0, MOST_NAMED).map(vehicleTitle).join(', ')
  const andMore: Wording = { key: 'wanted.and_more', values: { cars: named } }
  return { key: 'wanted.several', values: { cars: cars.length > MOST_NAMED ? andMore : named } }
}

/** Gives each customer a timeline entry, and a task due now whose reminder is its notice. */
const tell = async (business_id: string, what: Exclude<News['what'], 'gone'>, matches: Match[]): Promise<void> => {
  const told = (await withoutOldNews(business_id, matches)).map(({ lead, cars }) => ({
    lead,
    note: noteOf(what, cars),
    vehicle_ids: cars.slice(0, MOST_NAMED).map(({ _id }) => _id),
  }))
  const tasks = told.map(({ lead, note, vehicle_ids }) => {
    const opportunityId = LeadService.isOpen(lead) ? lead.opportunity_id : null
    // A task about several cars does not end with any one of them.
    const record_id = vehicle_ids.length === 1 ? vehicle_ids[0] : null
    return buildTask(lead, opportunityId, { cause: 'wanted', record_id, at: now(), note })
  })
  await Task.insertMany(tasks, { lean: true })
  await ActivityService.write(
    told.map(({ lead, note, vehicle_ids }) => [lead, { kind: 'wanted', body: note, vehicle_ids }]),
  )
  await refresh(
    business_id,
    told.map(({ lead }) => lead._id),
  )
}

const tellOfFile = async (news: News): Promise<Reached> => {
  const leads = await nextLeads(news, {}, FILE_BATCH)
  const inFile = { _id: { $gte: news.first_vehicle_id, $lte: news.last_vehicle_id } }
  const matches: Match[] = []
  for (const lead of leads) {
    const filter = { ...carsThatFit(news.business_id, found(lead.wanted)), ...inFile }
    const cars = await Vehicle.find(filter)
      .sort({ created_at: -1, _id: -1 })
      .limit(MOST_NAMED + 1)
      .lean()
    matches.push({ lead, cars })
  }
  await tell(news.business_id, 'arrived', matches)
  return leads[FILE_BATCH - 1]?._id ?? null
}

const withdrawTasks = async ({ _id, business_id }: VehicleRow): Promise<Reached> => {
  const tasks = await Task.find({ business_id, cause: 'wanted', record_id: _id, state: { $in: ['open', 'closed'] } })
    .limit(BATCH)
    .lean()
  await Task.updateMany({ _id: { $in: tasks.map((task) => task._id) } }, { state: 'cancelled', run_at: null })
  await refresh(
    business_id,
    tasks.map(({ lead_id }) => lead_id),
  )
  return tasks[BATCH - 1]?.lead_id ?? null
}

/** The car is read afresh for each batch, since it may have sold or come back meanwhile. */
const reachBatch = async (news: News): Promise<Reached> => {
  if (news.first_vehicle_id !== news.last_vehicle_id) {
    return tellOfFile(news)
  }
  const car = found(await Vehicle.findById(news.first_vehicle_id).lean())
  if (news.what === 'gone') {
    return isOnOffer(car) ? null : withdrawTasks(car)
  }
  if (!isOnOffer(car)) {
    return null
  }
  const didNotFitBefore = news.before && { $nor: [leadsFittedBy(news.before)] }
  const leads = await nextLeads(news, { ...leadsFittedBy(traitsOf(car)), ...didNotFitBefore }, BATCH)
  await tell(
    news.business_id,
    news.what,
    leads.map((lead) => ({ lead, cars: [car] })),
  )
  return leads[BATCH - 1]?._id ?? null
}

/**
 * Brings news of some new cars, or of one that changed, to those who are looking: one batch at
 * once, and any others by a job.
 */
export const start = async (what: News['what'], cars: VehicleRow[], before: CarTraits | null = null): Promise<void> => {
  const ids = cars.map(({ _id }) => _id).sort()
  const { business_id } = found(cars[0])
  const news = {
    business_id,
    what,
    first_vehicle_id: found(ids[0]),
    last_vehicle_id: found(ids.at(-1)),
    before,
    reached_id: '',
  }
  const reached_id = await reachBatch(news)
  if (reached_id) {
    await WantedNews.create({ ...news, reached_id, run_at: now() })
  }
}

/** The job, which stays due until the last batch. */
export const resume = ({ _id, business_id }: WantedNewsRow): Promise<void> =>
  transact(business_id, async () => {
    const news = await WantedNews.findById(_id).lean()
    const reached_id = news && (await reachBatch(news))
    if (reached_id) {
      await WantedNews.updateOne({ _id }, { reached_id })
    } else {
      await WantedNews.deleteOne({ _id })
    }
  })
