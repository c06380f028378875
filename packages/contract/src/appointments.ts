import { z } from 'zod'
import { id, instant, items, page, pageQuery, personName, phone, wallTime, weekday } from './common'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

export const APPOINTMENT_KINDS = ['visit', 'test_drive'] as const
export const APPOINTMENT_STATES = ['pending', 'confirmed', 'cancelled', 'done', 'no_show'] as const

export const openingSchema = z.object({ weekday, start_time: wallTime, end_time: wallTime, slot_minutes: z.int().min(10).max(480) })
export const availabilitySchema = z.object({ items: z.array(openingSchema).max(50) })

export const appointmentSchema = z.object({
  id,
  business_id: id,
  /** Null, as are `lead` and `vehicle`, for a member who may not see the lead. */
  lead_id: id.nullable(),
  lead: z.object({ name: z.string(), phone: z.string() }).nullable(),
  vehicle_id: id.nullable(),
  vehicle: vehicleSummarySchema.nullable(),
  kind: z.enum(APPOINTMENT_KINDS),
  starts_at: instant,
  ends_at: instant,
  state: z.enum(APPOINTMENT_STATES),
})
export type Appointment = z.output<typeof appointmentSchema>

const booking = { kind: z.enum(APPOINTMENT_KINDS), starts_at: instant, vehicle_id: id.optional() }

export const visitorBookingSchema = z.object({ name: personName, phone, ...booking })

export const appointmentApi = {
  availability: route({ method: 'get', path: '/availability', summary: 'The weekly hours for bookings', access: 'member', response: availabilitySchema }),
  saveAvailability: route({ method: 'put', path: '/availability', summary: 'Set the weekly hours', access: 'owner', body: availabilitySchema, response: availabilitySchema }),
  list: route({
    method: 'get',
    path: '/appointments',
    summary: 'The agenda, by time',
    access: 'member',
    query: pageQuery.extend({ from: instant.optional(), to: instant.optional(), lead_id: id.optional() }),
    response: page(appointmentSchema),
  }),
  create: route({
    method: 'post',
    path: '/appointments',
    summary: 'Book for a lead',
    access: 'member',
    body: z.object({ lead_id: id, ...booking }),
    response: appointmentSchema,
    creates: true,
  }),
  change: route({
    method: 'patch',
    path: '/appointments/{id}',
    summary: 'Confirm, reschedule, cancel or close',
    access: 'member',
    body: z.object({ state: z.enum(APPOINTMENT_STATES), starts_at: instant }).partial(),
    response: appointmentSchema,
  }),
  slots: route({ method: 'get', path: '/public/{slug}/slots', summary: 'Every free slot', access: 'public', response: items(z.object({ starts_at: instant })) }),
  book: route({
    method: 'post',
    path: '/public/{slug}/appointments',
    summary: 'Book a visit or a test drive',
    access: 'public',
    creates: true,
    body: visitorBookingSchema,
    response: appointmentSchema.pick({ id: true, kind: true, starts_at: true, ends_at: true, state: true }),
  }),
}
