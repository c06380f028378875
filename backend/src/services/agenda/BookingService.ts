import type { appointmentApi, BodyOf, ResponseOf } from '@forecourt/contract'
import { BOOKING_WINDOW, isInBookingWindow, type Slot, slotStartingAt } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Appointment, { type AppointmentRow } from '@/models/Appointment'
import type { BusinessRow } from '@/models/Business'
import { idOfForm, newId } from '@/models/fields'
import type { LeadRow } from '@/models/Lead'
import Vehicle from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import * as MemberService from '@/services/accounts/MemberService'
import * as MailService from '@/services/core/MailService'
import * as NoticeService from '@/services/core/NoticeService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import type { Entry } from '@/services/leads/timeline/ActivityService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { appUrl } from '@/utils/links'
import { transact } from '@/utils/transaction'
import { cancelRebooking, confirmTask } from './appointmentTasks'
import * as AvailabilityService from './AvailabilityService'
import { requireWithinLimits } from './bookingLimits'
import { describe } from './describeAppointment'

type Wanted = Slot & Pick<AppointmentRow, 'kind'> & { _id?: string; vehicle_id?: string; given_name?: string }

/** Takes a free time, inside `transact`. `leadWith` writes the timeline entry, and gives the lead that it is for. */
export const reserve = async (
  businessId: string,
  wanted: Wanted,
  leadWith: (entry: Entry) => Promise<LeadRow>,
): Promise<{ row: AppointmentRow; lead: LeadRow }> => {
  const fields = { _id: newId(), ...wanted, business_id: businessId, vehicle_id: wanted.vehicle_id ?? null }
  await AvailabilityService.requireFree(businessId, wanted)
  if (
    wanted.vehicle_id &&
    !(await Vehicle.exists({ _id: wanted.vehicle_id, business_id: businessId, in_stock: true }))
  ) {
    throw invalid('vehicle_id', 'agenda.car_gone')
  }
  const lead = await leadWith({
    kind: 'appointment',
    body: { key: 'agenda.booked', values: { what: await describe(fields) } },
    record_id: fields._id,
  })
  const row = (
    await Appointment.create({ ...fields, lead_id: lead._id, assigned_member_id: lead.assigned_member_id })
  ).toObject()
  await emit(
    businessId,
    'appointment.new',
    { id: row._id, starts_at: row.starts_at.toISOString(), state: row.state },
    row,
  )
  await cancelRebooking(lead)
  return { row, lead: await refreshLead(lead) }
}

const tellTeam = async (business: BusinessRow, lead: LeadRow, what: Wording): Promise<void> => {
  const team = (await MemberService.teamOf(business._id)).filter(
    ({ _id, role, covering_ids }) =>
      role === 'owner' || [_id, ...covering_ids].some((id) => id === lead.assigned_member_id),
  )
  const wording: Wording = { key: 'agenda.notice', values: { name: lead.name, what } }
  if (business.booking_notice_app) {
    await NoticeService.send(
      business._id,
      team.map(({ _id }) => _id),
      { kind: 'appointment', wording, target: { screen: 'lead', id: lead._id }, lead },
    )
  }
  const values = {
    business: business.name,
    what,
    contact: LeadService.describe(lead),
    url: appUrl(`leads/${lead._id}`),
  }
  for (const member of business.booking_notice_email ? team : []) {
    await MailService.queue(business, member, {
      subject: wording,
      text: [{ key: 'agenda.mail', values }],
      lead_ids: [lead._id],
    })
  }
}

/** A visitor's booking of one of the offered slots. The answer is the same whether or not their phone was known. */
export const book = async (
  business: BusinessRow,
  input: BodyOf<typeof appointmentApi.book>,
  address: string,
): Promise<ResponseOf<typeof appointmentApi.book>> => {
  const { name, phone, kind, vehicle_id } = input
  const slot = slotStartingAt(
    await AvailabilityService.openingsOf(business._id),
    business.time_zone,
    new Date(input.starts_at),
  )
  if (!slot || !isInBookingWindow(slot.starts_at, now())) {
    throw invalid('starts_at', 'agenda.not_offered', BOOKING_WINDOW)
  }
  const id = idOfForm(business._id, input)
  const booked = await transact(business._id, async () => {
    const earlier = await Appointment.findById(id).lean()
    if (earlier && earlier.state !== 'cancelled') {
      return earlier
    }
    const appointmentId = earlier ? newId() : id
    const wanted = { ...slot, _id: appointmentId, kind, vehicle_id, given_name: name }
    const { row, lead } = await reserve(business._id, wanted, (entry) =>
      IntakeService.receiveContact(business, {
        name,
        phone,
        source: 'storefront',
        vehicle_id,
        entry,
        task: confirmTask(appointmentId),
        notify: false,
      }),
    )
    await requireWithinLimits(row, address)
    await tellTeam(business, lead, await describe(row))
    return row
  })
  return {
    id: booked._id,
    kind,
    starts_at: booked.starts_at.toISOString(),
    ends_at: booked.ends_at.toISOString(),
    state: booked.state,
  }
}
