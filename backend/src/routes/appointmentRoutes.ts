import { appointmentApi } from '@forecourt/contract'
import * as appointmentController from '@/controllers/appointmentController'
import { endpoint } from './endpoint'

export default [
  endpoint(appointmentApi.availability, appointmentController.availability),
  endpoint(appointmentApi.saveAvailability, appointmentController.saveAvailability),
  endpoint(appointmentApi.changeAvailability, appointmentController.changeAvailability),
  endpoint(appointmentApi.list, appointmentController.list),
  endpoint(appointmentApi.create, appointmentController.create),
  endpoint(appointmentApi.change, appointmentController.change),
  endpoint(appointmentApi.slots, appointmentController.slots),
  endpoint(appointmentApi.book, appointmentController.book),
]
