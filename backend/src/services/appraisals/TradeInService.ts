import type { NewVehicle, TradeIn as TradeInView, Vehicle as VehicleView } from '@forecourt/contract'
import Appraisal from '@/models/Appraisal'
import type { LeadRow } from '@/models/Lead'
import Proposal from '@/models/Proposal'
import StockedTradeIn from '@/models/StockedTradeIn'
import Vehicle from '@/models/Vehicle'
import { seesCosts } from '@/services/core/ownerFigures'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { presentPhotos } from '@/services/media/mediaFiles'
import * as publicCopies from '@/services/media/publicCopies'
import * as StockService from '@/services/stock/StockService'
import { conflict, found, invalid } from '@/utils/AppError'
import * as AppraisalService from './AppraisalService'
import { type TakenCar, takenCarsOf } from './tradeIns'

/** The appraisals and proposals whose car is on the books. One that was deleted from stock can be added again. */
const stockedRecordIds = async ({ _id, business_id }: LeadRow): Promise<string[]> => {
  const stocked = await StockedTradeIn.find({ business_id, lead_id: _id }).lean()
  const keptIds = await Vehicle.distinct('_id', { _id: { $in: stocked.map((row) => row.vehicle_id) }, deleted: false })
  return stocked.filter(({ vehicle_id }) => keptIds.includes(vehicle_id)).flatMap(({ record_ids }) => record_ids)
}

const waitingCarsOf = async (lead: LeadRow): Promise<TakenCar[]> => {
  const stockedIds = await stockedRecordIds(lead)
  const taken = await takenCarsOf(lead)
  return taken.filter(({ record_ids }) => !record_ids.some((id) => stockedIds.includes(id)))
}

const present = (
  caller: Caller,
  lead: LeadRow,
  { record_ids, title, value_cents, appraisal }: TakenCar,
): TradeInView => ({
  id: found(record_ids[0]),
  lead_id: lead._id,
  title,
  car: appraisal
    ? { make: appraisal.make, model: appraisal.model, year: appraisal.year, mileage: appraisal.mileage }
    : null,
  photos: presentPhotos(appraisal?.photo_keys ?? [], 'appraisal'),
  ...(seesCosts(caller) && { cost_cents: value_cents }),
})

/** A customer's trade-ins that are not in stock yet. */
export const list = async (caller: Caller, leadId: string): Promise<{ items: TradeInView[] }> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const waiting = await waitingCarsOf(lead)
  return { items: waiting.map((car) => present(caller, lead, car)) }
}

const findWaiting = async (caller: Caller, id: string): Promise<{ lead: LeadRow; taken: TakenCar }> => {
  const filter = { _id: id, ...inBusiness(caller) }
  const record = (await Appraisal.findOne(filter).lean()) ?? (await Proposal.findOne(filter).lean())
  const lead = record && (await LeadService.findVisible(caller, record.lead_id))
  if (lead && (await stockedRecordIds(lead)).includes(id)) {
    throw conflict('already_stocked', 'appraisals.already_stocked')
  }
  const taken = lead && (await waitingCarsOf(lead)).find(({ record_ids }) => record_ids.includes(id))
  if (!taken) {
    throw invalid('trade_in_id', 'appraisals.no_trade_in')
  }
  return { lead, taken }
}

/**
 * Adds a trade-in to stock, at the cost that was allowed for it.
 * Only now do the chosen photos of its appraisal become public.
 */
export const addToStock = async (caller: Caller, id: string, input: NewVehicle): Promise<VehicleView> => {
  const { lead, taken } = await findWaiting(caller, id)
  const { appraisal, record_ids } = taken
  const { photo_keys: chosen = [] } = input
  const privateKeys = chosen.filter((key) => appraisal?.photo_keys.includes(key))
  const photo_keys = chosen.map((key) => (privateKeys.includes(key) ? publicCopies.keyOf(key) : key))

  await publicCopies.register(privateKeys)
  const vehicle = await StockService.create(caller, { ...input, photo_keys }, taken.value_cents)
  await StockedTradeIn.create({ ...inBusiness(caller), lead_id: lead._id, vehicle_id: vehicle.id, record_ids })
  if (appraisal) {
    await AppraisalService.change(caller, appraisal._id, { state: 'closed' })
  }
  await ActivityService.add(lead, {
    kind: 'appraisal',
    body: { key: 'appraisals.stocked' },
    author: caller.member,
    vehicle_ids: [vehicle.id],
  })
  // Last, so that a car which is refused leaves no public file.
  await publicCopies.writeFiles(privateKeys)
  return vehicle
}
