import type { calendarApi } from '@forecourt/contract'
import * as CalendarService from '@/services/calendar/CalendarService'
import type { Handler } from './handler'

export const address: Handler<typeof calendarApi.address> = ({ caller, query }) =>
  CalendarService.address(caller, query.make ?? true)

export const renew: Handler<typeof calendarApi.renew> = ({ caller }) => CalendarService.renew(caller)

export const end: Handler<typeof calendarApi.end> = ({ caller }) => CalendarService.end(caller)

export const feed: Handler<typeof calendarApi.feed> = ({ params }) => CalendarService.feed(params.token)
