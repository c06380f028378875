import type { Demand, Lead as LeadView, Page, PageQuery, VehicleSummary } from '@forecourt/contract'
import Lead, { type WantedCar } from '@/models/Lead'
import Vehicle from '@/models/Vehicle'
import { type Caller, inBusiness, inSight } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as VehicleService from '@/services/stock/VehicleService'
import { pageOf } from '@/utils/paging'
import { carsThatFit, leadsFittedBy, LOOKING, traitsOf } from './fitting'

const MOST_CARS = 5
/** Only this many of the commonest searches are compared with the stock. */
const MOST_SEARCHES = 100
const MOST_DEMANDS = 20

/** The caller's customers who are looking for a car like one, the newest first. */
export const customersFor = async (caller: Caller, vehicleId: string, query: PageQuery): Promise<Page<LeadView>> => {
  const car = await VehicleService.find(caller.business._id, vehicleId)
  const filter = { ...inSight(caller), ...LOOKING, ...leadsFittedBy(traitsOf(car)) }
  const listing = { filter, by: 'created_at', order: 'descending', select: LeadService.SHOWN_FIELDS } as const
  // Speed target: signed-in lists. Left alone, the database reads every lead by its date.
  const { rows, next_cursor } = await pageOf(Lead, { ...listing, hint: 'wanted' }, query)
  return { items: await LeadService.presentAll(caller, rows), next_cursor }
}

/** The newest available cars that fit what a customer is looking for. */
export const carsFor = async (caller: Caller, leadId: string): Promise<{ items: VehicleSummary[] }> => {
  const { wanted, business_id } = await LeadService.findVisible(caller, leadId)
  if (!wanted) {
    return { items: [] }
  }
  const cars = await Vehicle.find(carsThatFit(business_id, wanted), VehicleService.SUMMARY_FIELDS)
    .sort({ created_at: -1, _id: -1 })
    .limit(MOST_CARS)
    .lean()
  return { items: cars.map(VehicleService.summarize) }
}

/** The customers whose words mean the same. */
interface Search {
  words: string
  limits: Pick<WantedCar, 'max_price_cents' | 'min_year'>[]
}

const unmetDemand = async (businessId: string, { words, limits }: Search): Promise<Demand> => {
  const cheapestByYear = await Vehicle.aggregate<{ _id: number; price_cents: number }>([
    { $match: carsThatFit(businessId, { words, max_price_cents: null, min_year: null }) },
    { $group: { _id: '$year', price_cents: { $min: '$price_cents' } } },
  ])
  const isMet = ({ max_price_cents, min_year }: Search['limits'][number]): boolean =>
    cheapestByYear.some(
      ({ _id: year, price_cents }) => year >= (min_year ?? 0) && price_cents <= (max_price_cents ?? Infinity),
    )
  const unmet = limits.filter((limit) => !isMet(limit))
  const highest = unmet.reduce((most, { max_price_cents }) => Math.max(most, max_price_cents ?? 0), 0)
  return { words, customer_count: unmet.length, max_price_cents: highest || null }
}

/** What customers are looking for and no available car fits, the most wanted first. */
export const mostWanted = async (caller: Caller): Promise<{ items: Demand[] }> => {
  const limits = { max_price_cents: '$wanted.max_price_cents', min_year: '$wanted.min_year' }
  const searches = await Lead.aggregate<Search>([
    { $match: { ...inBusiness(caller), ...LOOKING } },
    {
      $group: { _id: '$wanted.keys', words: { $min: '$wanted.words' }, limits: { $push: limits }, count: { $sum: 1 } },
    },
    { $sort: { count: -1, words: 1 } },
    { $limit: MOST_SEARCHES },
  ])
  const demands = await Promise.all(searches.map((search) => unmetDemand(caller.business._id, search)))
  const unmet = demands.filter(({ customer_count }) => customer_count > 0)
  return { items: unmet.sort((one, other) => other.customer_count - one.customer_count).slice(0, MOST_DEMANDS) }
}
