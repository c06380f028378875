import type { VehicleSummary } from '@forecourt/contract'
import { type ComparableCar, isOpenStage, SIMILAR_PRICE_SPREAD, similarCars, vehicleTitle } from '@forecourt/rules'
import type { Key, Values, Wording } from '@/lang/i18n'
import Lead, { type LeadRow } from '@/models/Lead'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as VehicleService from '@/services/stock/VehicleService'
import * as ShowroomService from '@/services/storefront/ShowroomService'
import { now } from '@/utils/clock'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { displaced, followUp } from '@/services/leads/tasks/followUps'
import type { LeadChange } from '@/services/leads/customers/leadRows'
import * as LeadService from '@/services/leads/customers/LeadService'
import { emitChanged, updateLeads } from '@/services/leads/customers/leadWrites'

/** How many of the newest cars of a model, and of a price, are compared. */
const CANDIDATES = 100
const MOST_OFFERED = 6
/** Past this many leads, the apps get one event for each seller. */
const MOST_SINGLE_EVENTS = 20

type Alternative = ComparableCar & Pick<VehicleRow, '_id' | 'status' | 'photo_keys'>

const similarTo = async (car: VehicleRow, except: string[], most?: number): Promise<Alternative[]> => {
  const newest = (filter: object): Promise<Alternative[]> =>
    Vehicle.find(
      { business_id: car.business_id, in_stock: true, status: 'available', _id: { $nin: except }, ...filter },
      'make model year price_cents status photo_keys',
    )
      .sort({ created_at: -1, _id: -1 })
      .limit(CANDIDATES)
      .lean()
      .exec()
  const sameModel = await newest(ShowroomService.forSale(car.business_id, `${car.make} ${car.model}`))
  const samePrice = await newest({
    price_cents: {
      $gte: car.price_cents * (1 - SIMILAR_PRICE_SPREAD),
      $lte: car.price_cents * (1 + SIMILAR_PRICE_SPREAD),
    },
  })
  return similarCars(car, [...new Map([...sameModel, ...samePrice].map((row) => [row._id, row])).values()], most)
}

/** Available cars like the first that a lead wants. */
export const similarVehicles = async (caller: Caller, id: string): Promise<{ items: VehicleSummary[] }> => {
  const { vehicle_ids } = await LeadService.findVisible(caller, id)
  const wanted = vehicle_ids[0] && (await Vehicle.findOne({ _id: vehicle_ids[0], ...inBusiness(caller) }).lean())
  return { items: wanted ? (await similarTo(wanted, vehicle_ids, MOST_OFFERED)).map(VehicleService.summarize) : [] }
}

/** News of a car, for the open leads that want it. */
export interface News {
  key: Key
  values?: Values
  /** The car can no longer be had, so the follow-up names others. */
  gone?: boolean
  /** The buyer, to whom it is no news. */
  except?: string | null
}

const tellApps = async (businessId: string, leads: LeadRow[]): Promise<void> => {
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

const alertsFor = async (
  car: VehicleRow,
  { key, values, gone }: News,
): Promise<{ entry: ActivityService.Entry; change: LeadChange }> => {
  const similar = await similarTo(car, [car._id])
  const what: Wording = { key, values: { car: vehicleTitle(car), ...values } }
  const note: Wording =
    gone && similar.length > 0
      ? { key: 'leads.similar', values: { what, cars: similar.map(vehicleTitle).join(', ') } }
      : what
  return {
    entry: { kind: 'stock', body: note, vehicle_ids: similar.map(({ _id }) => _id) },
    change: followUp(now(), note),
  }
}

/** Brings the leads that want a car up to date with it. With news, each open one gets a timeline entry and a follow-up due now, whose reminder is its notice. */
export const followCar = async (car: VehicleRow, news?: News): Promise<void> => {
  const { business_id } = car
  const wanting = await Lead.find({ business_id, vehicle_ids: car._id }).lean()
  const alerted = new Set(wanting.filter(({ _id, stage }) => isOpenStage(stage) && _id !== news?.except))
  const alert = news && alerted.size > 0 ? await alertsFor(car, news) : undefined
  if (alert) {
    await ActivityService.write(
      [...alerted].flatMap((lead) =>
        [...displaced(lead), alert.entry].map((entry): [LeadRow, ActivityService.Entry] => [lead, entry]),
      ),
    )
  }
  await tellApps(
    business_id,
    await updateLeads(
      business_id,
      wanting.map((lead) => [
        lead,
        {
          ...(alerted.has(lead) && alert?.change),
          ...(car.deleted && { vehicle_ids: lead.vehicle_ids.filter((id) => id !== car._id) }),
        },
      ]),
    ),
  )
}
