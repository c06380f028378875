import type { appointmentApi, Appointment as AppointmentView, BodyOf, Page, QueryOf } from '@forecourt/contract'
import { after, APPOINTMENT_MOVES, HOLDING_STATES, type Slot, slotAround } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Appointment, { type AppointmentRow } from '@/models/Appointment'
import { emit } from '@/realtime/events'
import { type Caller, inBusiness, inSight, maySee, visible } from '@/services/core/scope'
import * as OpportunityService from '@/services/leads/funnel/OpportunityService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { briefsOf, contactOf } from '@/services/leads/customers/leadContacts'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import * as VehicleService from '@/services/stock/VehicleService'
import { conflict, found, invalid, requireAsSeen } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import { followAppointment } from './appointmentTasks'
import * as AvailabilityService from './AvailabilityService'
import * as BookingService from './BookingService'
import { describe } from './describeAppointment'

/** Everyone sees that a time is taken; only the lead's viewers see for whom, and for which car. */
const presentAll = async ({ member, business }: Caller, rows: AppointmentRow[]): Promise<AppointmentView[]> => {
  const seen = rows.filter((row) => maySee(member, row))
  const leads = await briefsOf(
    business._id,
    seen.map(({ lead_id }) => lead_id),
  )
  const cars = await VehicleService.byIds(
    business._id,
    seen.flatMap(({ vehicle_id }) => vehicle_id ?? []),
  )
  return rows.map((row) => {
    const { lead_id, vehicle_id } = maySee(member, row) ? row : { lead_id: null, vehicle_id: null }
    const lead = leads.find(({ _id }) => _id === lead_id)
    const car = cars.get(vehicle_id ?? '')
    return {
      id: row._id,
      business_id: row.business_id,
      seller_id: row.assigned_member_id,
      lead_id,
      lead: lead ? contactOf(lead) : null,
      vehicle_id,
      vehicle: car ? VehicleService.summarize(car) : null,
      given_name: lead_id && row.given_name,
      vehicle_deleted: car?.deleted ?? false,
      lead_lost: lead?.stage === 'lost',
      kind: row.kind,
      starts_at: row.starts_at.toISOString(),
      ends_at: row.ends_at.toISOString(),
      state: row.state,
    }
  })
}

const present = async (caller: Caller, row: AppointmentRow): Promise<AppointmentView> =>
  found((await presentAll(caller, [row]))[0])

/** A page of the agenda: what starts from `from` and before `to`. */
export const list = async (
  caller: Caller,
  { from, to, state, lead_id, in_sight, ...query }: QueryOf<typeof appointmentApi.list>,
): Promise<Page<AppointmentView>> => {
  const lead = lead_id && (await LeadService.findVisible(caller, lead_id))
  const starts_at = { $gte: new Date(from ?? 0), ...(to && { $lt: new Date(to) }) }
  const filter = {
    ...(in_sight ? inSight : inBusiness)(caller),
    starts_at,
    ...(state && { state }),
    ...(lead && { lead_id: lead._id }),
  }
  const { rows, next_cursor } = await pageOf(Appointment, { filter, by: 'starts_at', order: 'ascending' }, query)
  return { items: await presentAll(caller, rows), next_cursor }
}

/** A time that has begun is fine, for the customer who has just walked in. */
const notOver = (slot: Slot): Slot => {
  if (slot.ends_at <= now()) {
    throw invalid('starts_at', 'agenda.passed')
  }
  return slot
}

/** A member's booking for a lead, at any free time. */
export const create = async (
  caller: Caller,
  { lead_id, starts_at, ...input }: BodyOf<typeof appointmentApi.create>,
): Promise<AppointmentView> => {
  const { _id, time_zone } = caller.business
  const lead = await LeadService.findVisible(caller, lead_id)
  const slot = notOver(slotAround(await AvailabilityService.openingsOf(_id), time_zone, new Date(starts_at)))
  const { row } = await BookingService.reserve(_id, { ...slot, ...input }, async (entry) => {
    await ActivityService.write([[lead, { ...entry, author: caller.member }]])
    // A car that they come to see is one that they want, so they are told if it sells first.
    if (input.vehicle_id) {
      await OpportunityService.wantCar(lead, input.vehicle_id, caller.member)
    }
    return lead
  })
  return present(caller, row)
}

/** Confirms, reschedules, cancels or closes. A rescheduled appointment keeps its length. */
export const change = async (
  caller: Caller,
  id: string,
  input: BodyOf<typeof appointmentApi.change>,
): Promise<AppointmentView> => {
  const before = visible(caller, await Appointment.findOne({ _id: id, ...inBusiness(caller) }).lean())
  requireAsSeen(input.expected_state, before.state)
  const state = input.state ?? before.state
  const shift = new Date(input.starts_at ?? before.starts_at).getTime() - before.starts_at.getTime()
  const moved = shift !== 0
  const changesState = state !== before.state
  const holds = HOLDING_STATES.includes(state)
  if (!moved && !changesState) {
    return present(caller, before)
  }
  if ((changesState && !APPOINTMENT_MOVES[before.state].includes(state)) || (moved && !holds)) {
    throw conflict('wrong_state', 'agenda.ended')
  }
  const slot = moved
    ? notOver({ starts_at: after(before.starts_at, shift), ends_at: after(before.ends_at, shift) })
    : {}
  const row = { ...before, ...slot, state }
  if (holds) {
    await AvailabilityService.requireFree(row.business_id, row, id)
  }
  await Appointment.updateOne({ _id: id }, { ...slot, state })
  await emit(row.business_id, 'appointment.changed', { id }, row)

  const lead = await LeadService.find(row.business_id, row.lead_id)
  const values = { what: await describe(row), from: { instant: before.starts_at } }
  const record = (key: Wording['key']): Promise<unknown> =>
    ActivityService.write([
      [lead, { kind: 'appointment', body: { key, values }, author: caller.member, record_id: id }],
    ])
  if (moved) {
    await record('agenda.moved')
  }
  if (changesState) {
    await record(`agenda.${state}`)
  }
  await followAppointment(caller.business, lead, row)
  await refreshLead(lead)
  return present(caller, row)
}
