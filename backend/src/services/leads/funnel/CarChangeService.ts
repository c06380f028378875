import { vehicleTitle } from '@forecourt/rules'
import type { Key, Values, Wording } from '@/lang/i18n'
import CarChange, { type CarChangeRow } from '@/models/CarChange'
import Lead, { type LeadRow } from '@/models/Lead'
import type { VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import * as LeadService from '@/services/leads/customers/LeadService'
import { emitChanged, refreshLeads } from '@/services/leads/customers/leadWrites'
import { replaceTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { similarTo } from './InterestService'

/** Few enough leads for one transaction to hold up the business's other writes for well under a second. */
export const BATCH = 100
/** Past this many leads, the apps get one event for each seller. */
const MOST_SINGLE_EVENTS = 20

/** News of a car, for the open leads that want it. */
export interface News {
  key: Key
  values?: Values
  /** The car can no longer be had, so the task names others. */
  gone?: boolean
  /** The buyer, to whom it is no news. */
  except?: string | null
}

type Progress = Pick<CarChangeRow, 'business_id' | 'vehicle_id' | 'note' | 'similar_ids' | 'except_id' | 'reached_id'>

/** Tells the apps that a batch of leads has changed. */
export const tellApps = async (businessId: string, leads: LeadRow[]): Promise<void> => {
  if (leads.length <= MOST_SINGLE_EVENTS) {
    for (const lead of leads) {
      await emitChanged(lead)
    }
    return
  }
  for (const assigned_member_id of new Set(leads.map((lead) => lead.assigned_member_id))) {
    await emit(businessId, 'leads.changed', { id: businessId }, { assigned_member_id })
  }
}

/** Brings the next batch of leads up to date. Gives the id of its last lead, or null when there are no more. */
const reachBatch = async (change: Progress): Promise<string | null> => {
  const { business_id, vehicle_id, note } = change
  const leads = await Lead.find({ business_id, vehicle_ids: vehicle_id, _id: { $gt: change.reached_id } })
    .sort({ _id: 1 })
    .limit(BATCH)
    .lean()
  const told = leads.filter((lead) => LeadService.isOpen(lead) && lead._id !== change.except_id)
  if (note && told.length > 0) {
    const entry: ActivityService.Entry = { kind: 'stock', body: note, vehicle_ids: change.similar_ids }
    await ActivityService.write(told.map((lead) => [lead, entry]))
    await replaceTasks(business_id, told, { cause: 'car', record_id: vehicle_id, at: now(), note })
  }
  const ids = leads.map(({ _id }) => _id)
  await tellApps(business_id, await refreshLeads(business_id, ids))
  return ids[BATCH - 1] ?? null
}

const wordNews = async (car: VehicleRow, news: News): Promise<Pick<Progress, 'note' | 'similar_ids'>> => {
  const similar = await similarTo(car, [car._id])
  const what: Wording = { key: news.key, values: { car: vehicleTitle(car), ...news.values } }
  const withOthers: Wording = { key: 'leads.similar', values: { what, cars: similar.map(vehicleTitle).join(', ') } }
  return { note: news.gone && similar.length > 0 ? withOthers : what, similar_ids: similar.map(({ _id }) => _id) }
}

/**
 * Brings the leads that want a car up to date with it: one batch at once, and any others by a job.
 * With news, each open one gets a timeline entry and a task due now, whose reminder is its notice.
 */
export const start = async (car: VehicleRow, news?: News): Promise<void> => {
  const ofCar = { business_id: car.business_id, vehicle_id: car._id }
  if (!(await Lead.exists({ business_id: car.business_id, vehicle_ids: car._id }))) {
    return
  }
  if (news) {
    // Leads that older news has not reached yet need only the latest.
    await CarChange.deleteMany(ofCar)
  }
  const worded = news ? await wordNews(car, news) : { note: null, similar_ids: [] }
  const change = { ...ofCar, ...worded, except_id: news?.except ?? null, reached_id: '' }
  const reached_id = await reachBatch(change)
  if (reached_id) {
    await CarChange.create({ ...change, reached_id, run_at: now() })
  }
}

/** The job, which stays due until the last batch. */
export const resume = ({ _id, business_id }: CarChangeRow): Promise<void> =>
  transact(business_id, async () => {
    const change = await CarChange.findById(_id).lean()
    const reached_id = change && (await reachBatch(change))
    if (reached_id) {
      await CarChange.updateOne({ _id }, { reached_id })
    } else {
      await CarChange.deleteOne({ _id })
    }
  })
