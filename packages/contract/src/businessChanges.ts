// Apart from business.ts, which Sign in needs, since these checks bring the data of every time zone and phone number.
import { COUNTRIES, isTimeZone } from '@forecourt/rules'
import type { z } from 'zod'
import { businessSchema, businessSettings } from './business'
import { route } from './route'
import { fault } from './validation'

const checkedSettings = businessSettings.extend({
  time_zone: businessSettings.shape.time_zone.refine(
    isTimeZone,
    fault({ en: 'Not a known time zone', pt: 'Fuso horário desconhecido', es: 'Zona horaria desconocida' }),
  ),
  country: businessSettings.shape.country.refine(
    (code) => COUNTRIES.includes(code),
    fault({ en: 'Not a known country', pt: 'País desconhecido', es: 'País desconocido' }),
  ),
})

const region = { time_zone: true, country: true, currency: true, language: true, distance_unit: true } as const

export const newBusinessSchema = checkedSettings.pick({ name: true, city: true, slug: true, ...region }).partial(region)

export const businessChangeSchema = checkedSettings.partial()
export type BusinessChange = z.output<typeof businessChangeSchema>

export const businessApi = {
  read: route({
    method: 'get',
    path: '/business',
    summary: "The caller's business",
    access: 'member',
    response: businessSchema,
  }),
  change: route({
    method: 'patch',
    path: '/business',
    summary: 'Change branding and settings',
    access: 'owner',
    body: businessChangeSchema,
    response: businessSchema,
  }),
}
