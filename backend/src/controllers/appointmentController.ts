import type { appointmentApi } from '@forecourt/contract'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as AppointmentService from '@/services/agenda/AppointmentService'
import * as AvailabilityService from '@/services/agenda/AvailabilityService'
import * as BookingService from '@/services/agenda/BookingService'
import type { Handler } from './handler'

export const availability: Handler<typeof appointmentApi.availability> = ({ caller }) =>
  AvailabilityService.read(caller)

export const saveAvailability: Handler<typeof appointmentApi.saveAvailability> = ({ caller, body }) =>
  AvailabilityService.save(caller, body)

export const changeAvailability: Handler<typeof appointmentApi.changeAvailability> = ({ caller, body }) =>
  AvailabilityService.change(caller, body)

export const list: Handler<typeof appointmentApi.list> = ({ caller, query }) => AppointmentService.list(caller, query)

export const create: Handler<typeof appointmentApi.create> = ({ caller, body }) =>
  AppointmentService.create(caller, body)

export const change: Handler<typeof appointmentApi.change> = ({ caller, params, body }) =>
  AppointmentService.change(caller, params.id, body)

export const slots: Handler<typeof appointmentApi.slots> = async ({ params }) =>
  AvailabilityService.offered(await BusinessService.bySlug(params.slug))

export const book: Handler<typeof appointmentApi.book> = async ({ params, body, address }) =>
  BookingService.book(await BusinessService.bySlug(params.slug), body, address)
