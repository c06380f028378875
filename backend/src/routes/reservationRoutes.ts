import { reservationApi } from '@forecourt/contract'
import * as reservationController from '@/controllers/reservationController'
import { endpoint } from './endpoint'

export default [
  endpoint(reservationApi.ofVehicle, reservationController.ofVehicle),
  endpoint(reservationApi.ofLead, reservationController.ofLead),
  endpoint(reservationApi.save, reservationController.save),
]
