import { z } from 'zod'
import { flag } from './common'
import { route } from './route'

const address = z.object({ url: z.string().nullable() })

export const calendarApi = {
  address: route({
    method: 'get',
    path: '/me/calendar',
    summary:
      "The caller's private calendar address. Asking makes it; with `make=false`, `url` is null if there is none",
    access: 'member',
    query: z.object({ make: flag.optional() }),
    response: address,
  }),
  renew: route({
    method: 'post',
    path: '/me/calendar',
    summary: 'Make a new calendar address, which ends the old one',
    access: 'member',
    response: address,
  }),
  end: route({ method: 'delete', path: '/me/calendar', summary: 'End the calendar address', access: 'member' }),
  feed: route({
    method: 'get',
    path: '/calendars/{token}.ics',
    summary: "A member's follow-ups, visits and by-hand Stories, without names or notes",
    access: 'public',
    produces: 'text/calendar',
  }),
}
