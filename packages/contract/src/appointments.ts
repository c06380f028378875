import { APPOINTMENT_KINDS, APPOINTMENT_STATES, holdsASlot, SLOT_MINUTES } from '@forecourt/rules'
import { z } from 'zod'
import { flag, id, instant, items, leadContact, page, pageQuery, personName, phone, wallTime, weekday } from './common'
import { formId } from './conversations'
import { route } from './route'
import { fault } from './validation'
import { vehicleSummarySchema } from './vehicles'

export const openingSchema = z
  .object({
    weekday,
    start_time: wallTime,
    /** Midnight is 24:00 or 00:00. */
    end_time: z.literal('24:00').or(wallTime),
    slot_minutes: z.int().min(SLOT_MINUTES.least).max(SLOT_MINUTES.most),
  })
  .refine(
    holdsASlot,
    fault(
      {
        en: 'End at least one slot after the start',
        pt: 'Termine pelo menos um horário depois do início',
        es: 'Termina al menos un turno después del inicio',
      },
      'end_time',
    ),
  )

export const MOST_OPENINGS = 50

const openings = z.array(openingSchema).max(MOST_OPENINGS)

export const availabilitySchema = z.object({ items: openings })
export type Availability = z.output<typeof availabilitySchema>

export const appointmentSchema = z.object({
  id,
  business_id: id,
  /** The lead's seller, whom everyone sees. */
  seller_id: id.nullable(),
  /** Null, as are `lead` and `vehicle`, for a member who may not see the lead. */
  lead_id: id.nullable(),
  lead: leadContact.nullable(),
  vehicle_id: id.nullable(),
  vehicle: vehicleSummarySchema.nullable(),
  /** The name that the visitor typed, which may not be their lead's. */
  given_name: z.string().nullable(),
  vehicle_deleted: z.boolean(),
  lead_lost: z.boolean(),
  kind: z.enum(APPOINTMENT_KINDS),
  starts_at: instant,
  ends_at: instant,
  state: z.enum(APPOINTMENT_STATES),
})
export type Appointment = z.output<typeof appointmentSchema>

const booking = { kind: z.enum(APPOINTMENT_KINDS), starts_at: instant, vehicle_id: id.optional() }

export const visitorBookingSchema = z.object({ name: personName, phone, ...booking, client_id: formId })
export const newAppointmentSchema = z.object({ lead_id: id, ...booking })

export const appointmentApi = {
  availability: route({
    method: 'get',
    path: '/availability',
    summary: 'The weekly hours for bookings',
    access: 'member',
    response: availabilitySchema,
  }),
  saveAvailability: route({
    method: 'put',
    path: '/availability',
    summary: 'Set the weekly hours',
    access: 'owner',
    body: availabilitySchema,
    response: availabilitySchema,
  }),
  changeAvailability: route({
    method: 'patch',
    path: '/availability',
    summary: 'Remove and add some weekly hours; the others stay',
    access: 'owner',
    body: z.object({ remove: openings.default([]), add: openings.default([]) }),
    response: availabilitySchema,
  }),
  list: route({
    method: 'get',
    path: '/appointments',
    summary: "The agenda, by time; in_sight=true leaves out colleagues' customers",
    access: 'member',
    query: pageQuery.extend(
      z.object({ from: instant, to: instant, state: z.enum(APPOINTMENT_STATES), lead_id: id, in_sight: flag }).partial()
        .shape,
    ),
    response: page(appointmentSchema),
  }),
  create: route({
    method: 'post',
    path: '/appointments',
    summary: 'Book any free time for a lead',
    access: 'member',
    body: newAppointmentSchema,
    response: appointmentSchema,
    creates: true,
  }),
  change: route({
    method: 'patch',
    path: '/appointments/{id}',
    summary: 'Confirm, reschedule, cancel or close',
    access: 'member',
    body: z
      .object({ state: z.enum(APPOINTMENT_STATES), starts_at: instant, expected_state: z.enum(APPOINTMENT_STATES) })
      .partial(),
    response: appointmentSchema,
  }),
  slots: route({
    method: 'get',
    path: '/public/{slug}/slots',
    summary: 'Every free slot',
    access: 'public',
    response: items(z.object({ starts_at: instant })),
  }),
  book: route({
    method: 'post',
    path: '/public/{slug}/appointments',
    summary: 'Book one of the slots; 409 slot_taken when another was first, 422 when it is not on offer',
    access: 'public',
    creates: true,
    body: visitorBookingSchema,
    response: appointmentSchema.pick({ id: true, kind: true, starts_at: true, ends_at: true, state: true }),
  }),
}
