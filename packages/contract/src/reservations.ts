import { z } from 'zod'
import { cents, id, items, localDate } from './common'
import { route } from './route'

/** A car that is held for a customer. Forecourt records the deposit and moves no money. */
export const reservationSchema = z.object({
  id,
  vehicle_id: id,
  vehicle_title: z.string(),
  /** The business's date. Nothing is released by itself when it has passed. */
  last_day: localDate,
  seller_name: z.string().nullable(),
  /** These three are null when the customer is a lead that the caller may not see. */
  lead_id: id.nullable(),
  lead_name: z.string().nullable(),
  deposit_cents: cents.nullable(),
})
export type Reservation = z.output<typeof reservationSchema>

/** In a change, a deposit or last day that is absent stays as it is. */
export const newReservationSchema = z.object({
  lead_id: id,
  deposit_cents: cents.nullish(),
  last_day: localDate.optional(),
  /** The reservation that the caller is changing; 409 `stale` when it has ended since. */
  expected_id: id.optional(),
})

/** A reservation is released through the car's status. */
export const reservationApi = {
  ofVehicle: route({
    method: 'get',
    path: '/vehicles/{id}/reservation',
    summary: 'Whom a car is reserved for, if anyone',
    access: 'member',
    response: z.object({ reservation: reservationSchema.nullable() }),
  }),
  ofLead: route({
    method: 'get',
    path: '/leads/{id}/reservations',
    summary: 'The cars that are reserved for a customer',
    access: 'member',
    response: items(reservationSchema),
  }),
  save: route({
    method: 'put',
    path: '/vehicles/{id}/reservation',
    summary: "Reserve a car for a customer, or change their reservation; 409 reserved when it is someone else's",
    access: 'member',
    body: newReservationSchema,
    response: reservationSchema,
  }),
}
