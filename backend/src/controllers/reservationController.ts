import type { reservationApi } from '@forecourt/contract'
import * as ReservationService from '@/services/reservations/ReservationService'
import type { Handler } from './handler'

export const ofVehicle: Handler<typeof reservationApi.ofVehicle> = ({ caller, params }) =>
  ReservationService.ofVehicle(caller, params.id)

export const ofLead: Handler<typeof reservationApi.ofLead> = ({ caller, params }) =>
  ReservationService.ofLead(caller, params.id)

export const save: Handler<typeof reservationApi.save> = ({ caller, params, body }) =>
  ReservationService.save(caller, params.id, body)
