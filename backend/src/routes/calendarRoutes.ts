import { calendarApi } from '@forecourt/contract'
import * as calendarController from '@/controllers/calendarController'
import { endpoint } from './endpoint'

export default [
  endpoint(calendarApi.address, calendarController.address),
  endpoint(calendarApi.renew, calendarController.renew),
  endpoint(calendarApi.end, calendarController.end),
  endpoint(calendarApi.feed, calendarController.feed, { rate: 'program' }),
]
