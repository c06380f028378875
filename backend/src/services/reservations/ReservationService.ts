import type { BodyOf, Reservation as ReservationView, reservationApi, ResponseOf } from '@forecourt/contract'
import { startOfWork, vehicleTitle, wallClockOf } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import Member from '@/models/Member'
import Reservation, { type ReservationRow } from '@/models/Reservation'
import type { VehicleRow } from '@/models/Vehicle'
import { type Caller, inBusiness, maySee } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { isPartnersLead } from '@/services/leads/customers/matching'
import { carsWith, openOpportunity, saveOpportunity } from '@/services/leads/funnel/opportunityWrites'
import { startOpportunity } from '@/services/leads/funnel/stageWrites'
import { setTask } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as SaleService from '@/services/stock/SaleService'
import * as VehicleService from '@/services/stock/VehicleService'
import { conflict, invalid, requireAsSeen } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { lastDayOf, withDeposit } from './reservationTexts'

/** A car's reservation, if it has one. */
export const findOf = ({ _id, business_id }: VehicleRow): Promise<ReservationRow | null> =>
  Reservation.findOne({ business_id, vehicle_id: _id }).lean()

/** Of a colleague's customer, the caller learns only whose it is and until when. */
const present = async (caller: Caller, row: ReservationRow): Promise<ReservationView> => {
  const lead = await LeadService.find(row.business_id, row.lead_id)
  const car = await VehicleService.find(row.business_id, row.vehicle_id)
  const seller = await Member.findById(lead.assigned_member_id, 'name').lean()
  const isInSight = maySee(caller.member, lead)
  return {
    id: row._id,
    vehicle_id: row.vehicle_id,
    vehicle_title: vehicleTitle(car),
    last_day: row.last_day,
    seller_name: seller?.name ?? null,
    lead_id: isInSight ? lead._id : null,
    lead_name: isInSight ? lead.name : null,
    deposit_cents: isInSight ? row.deposit_cents : null,
  }
}

/** Whom a car is reserved for. */
export const ofVehicle = async (
  caller: Caller,
  vehicleId: string,
): Promise<ResponseOf<typeof reservationApi.ofVehicle>> => {
  const row = await findOf(await VehicleService.find(caller.business._id, vehicleId))
  return { reservation: row && (await present(caller, row)) }
}

/** The cars that are reserved for a customer. */
export const ofLead = async (caller: Caller, leadId: string): Promise<{ items: ReservationView[] }> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const rows = await Reservation.find({ ...inBusiness(caller), lead_id: lead._id })
    .sort({ last_day: 1, _id: 1 })
    .lean()
  return { items: await Promise.all(rows.map((row) => present(caller, row))) }
}

/** A customer who reserves a car wants it, and is back in the funnel if they had left it. */
const noteInterest = async (caller: Caller, lead: LeadRow, vehicleId: string): Promise<void> => {
  const open = await openOpportunity(lead)
  if (open) {
    await saveOpportunity(open, { vehicle_ids: carsWith(open, [vehicleId]) })
  } else if (!isPartnersLead(lead)) {
    await startOpportunity(lead, { source: 'manual', vehicle_ids: [vehicleId] }, { by: caller.member })
  }
}

const remindOnLastDay = ({ business }: Caller, lead: LeadRow, car: VehicleRow, lastDay: string): Promise<void> => {
  const morning = startOfWork(lastDay, business.time_zone)
  return setTask(lead, {
    cause: 'reservation',
    record_id: car._id,
    at: morning > now() ? morning : now(),
    note: { key: 'reservations.last_day', values: { car: vehicleTitle(car) } },
    outlasts_close: true,
  })
}

/** Reserves a car for a customer, or changes the deposit or last day of their reservation. */
export const save = async (
  caller: Caller,
  vehicleId: string,
  input: BodyOf<typeof reservationApi.save>,
): Promise<ReservationView> => {
  const { business } = caller
  const car = await VehicleService.find(business._id, vehicleId)
  const lead = await LeadService.findVisible(caller, input.lead_id)
  const before = await findOf(car)
  requireAsSeen(input.expected_id, before?._id ?? null)
  if (before && before.lead_id !== lead._id) {
    throw conflict('reserved', 'reservations.taken', { day: lastDayOf(business, before) })
  }
  const { last_day = before?.last_day, deposit_cents = before?.deposit_cents ?? null } = input
  if (!last_day) {
    throw invalid('last_day', 'reservations.day_passed')
  }
  const isNewDay = last_day !== before?.last_day
  if (before && !isNewDay && deposit_cents === before.deposit_cents) {
    return present(caller, before)
  }
  if (isNewDay && last_day < wallClockOf(now(), business.time_zone).date) {
    throw invalid('last_day', 'reservations.day_passed')
  }

  await SaleService.setStatus(caller, car._id, { status: 'reserved' })
  const row = new Reservation({
    ...before,
    ...inBusiness(caller),
    vehicle_id: car._id,
    lead_id: lead._id,
    deposit_cents,
    last_day,
  }).toObject()
  await Reservation.replaceOne({ _id: row._id }, row, { upsert: true })
  if (!before) {
    await noteInterest(caller, lead, car._id)
  }
  if (isNewDay) {
    await remindOnLastDay(caller, lead, car, last_day)
  }
  const what: Wording = {
    key: before ? 'reservations.changed' : 'reservations.made',
    values: { car: vehicleTitle(car), day: lastDayOf(business, row) },
  }
  await ActivityService.write([[lead, { kind: 'reservation', body: withDeposit(what, row), author: caller.member }]])
  await refreshLead(lead)
  return present(caller, row)
}
