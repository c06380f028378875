import { CHAT_SCHEMES, DISTANCE_UNITS, isChatPattern, LANGUAGES, MOST_FEES, PLANS } from '@forecourt/rules'
import { z } from 'zod'
import { id, instant, requiredText, text, wallTime } from './common'
import { usualFeeSchema } from './fees'
import { storageKey } from './media'
import { fault } from './validation'

const slug = z
  .string()
  .trim()
  .toLowerCase()
  .min(3)
  .max(60)
  .refine(
    (value) => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(value),
    fault({
      en: 'Use letters, digits and single hyphens, as in "my-garage"',
      pt: 'Use letras, números e hifens simples, como em "minha-loja"',
      es: 'Usa letras, números y guiones simples, como en "mi-tienda"',
    }),
  )

const region = {
  time_zone: z.string().max(64),
  country: z.string().trim().toUpperCase(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (code) => /^[A-Z]{3}$/.test(code),
      fault({
        en: 'Enter a three-letter currency code, such as USD',
        pt: 'Digite um código de moeda de três letras, como BRL',
        es: 'Escribe un código de moneda de tres letras, como EUR',
      }),
    ),
  language: z.enum(LANGUAGES),
  distance_unit: z.enum(DISTANCE_UNITS),
}

/** Two decimal figures as a map app copies them, in brackets or not, with points or commas. */
const TWO_FIGURES = /^\(?(-?\d{1,2})[.,](\d+)[,;\s]\s*(-?\d{1,3})[.,](\d+)\)?$/

const isOnEarth = (figures: string): boolean => {
  const [latitude = NaN, longitude = NaN] = figures.split(', ').map(Number)
  return TWO_FIGURES.test(figures) && Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
}

/** Latitude and longitude, stored as "41.8781, -87.6298". */
const coordinates = text(60)
  .overwrite((typed) => typed.replace(TWO_FIGURES, '$1.$2, $3.$4'))
  .refine(
    (figures) => figures === '' || isOnEarth(figures),
    fault({
      en: 'Enter latitude and longitude, as in 41.8781, -87.6298',
      pt: 'Digite latitude e longitude, como em -23.5505, -46.6333',
      es: 'Escribe latitud y longitud, como en 40.4168, -3.7038',
    }),
  )

const schemes = CHAT_SCHEMES.map((scheme) => `${scheme}://`).join(', ')
const chatPattern = text(300).refine(
  isChatPattern,
  fault({
    en: `Enter a link with {phone} and {text} after its host. It must start with one of ${schemes}`,
    pt: `Digite um link com {phone} e {text} depois do domínio. Ele deve começar com um destes: ${schemes}`,
    es: `Escribe un enlace con {phone} y {text} después del dominio. Debe empezar por uno de estos: ${schemes}`,
  }),
)

/** What an owner can set. */
export const businessSettings = z.object({
  name: requiredText(80),
  city: requiredText(80),
  slug,
  phone: text(40),
  address: text(200),
  province: text(80),
  postal_code: text(20),
  coordinates,
  about: text(2000),
  color: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      (value) => /^#[0-9A-F]{6}$/.test(value),
      fault({
        en: 'Enter a colour as #1A73E8',
        pt: 'Digite a cor como #1A73E8',
        es: 'Escribe el color como #1A73E8',
      }),
    ),
  logo_key: storageKey.nullable(),
  ...region,
  booking_notice_email: z.boolean(),
  booking_notice_app: z.boolean(),
  /** The click-to-chat link of the messaging app in which sellers write by hand. */
  chat_link: chatPattern.nullable(),
  /** Owners are told of a customer who has waited this long within opening hours. Null for never. */
  waiting_alert_minutes: z.int().min(5).max(1440).nullable(),
  /** Who gets a lead that no member made: the owner, sellers in turn, or `lead_assignee_id`. */
  lead_assignment: z.enum(['owner', 'in_turn', 'member']),
  lead_assignee_id: id.nullable(),
  /** The usual times that "Fill my week" starts from. */
  story_times: z.array(wallTime).min(1).max(8),
  /** The fees and taxes that the simulator offers with one tap. */
  usual_fees: z.array(usualFeeSchema).max(MOST_FEES),
})

export const businessSchema = businessSettings.extend({
  id,
  plan: z.enum(PLANS),
  logo_url: z.string().nullable(),
  storefront_url: z.string(),
  /** False while the server's address is private, so that its links open only on that network. */
  links_are_public: z.boolean(),
  /** False while the server has no mail server and writes mail to a folder. */
  mail_is_sent: z.boolean(),
  /** Currency and distance unit are fixed once a vehicle exists. */
  units_locked: z.boolean(),
  created_at: instant,
})
export type Business = z.output<typeof businessSchema>
