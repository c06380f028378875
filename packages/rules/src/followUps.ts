import type { Phrase } from './language'
import { fold, wordsOf } from './search'
import { after, DAY, HOUR } from './durations'
import { addDays, instantAt, wallClockOf, weekdayOf } from './zones'

export const QUICK_FOLLOW_UPS = ['in_an_hour', 'tomorrow_morning', 'next_week'] as const
export type QuickFollowUp = (typeof QUICK_FOLLOW_UPS)[number]

export const QUICK_FOLLOW_UP_NAMES: Record<QuickFollowUp, Phrase> = {
  in_an_hour: { en: 'In an hour', pt: 'Daqui a uma hora', es: 'En una hora' },
  tomorrow_morning: { en: 'Tomorrow morning', pt: 'Amanhã de manhã', es: 'Mañana por la mañana' },
  next_week: { en: 'Next week', pt: 'Semana que vem', es: 'La próxima semana' },
}

const START_OF_WORK = '09:00'
const MORNING_MAIL_TIME = '07:00'

/** When a task that was given only a day is due. */
export const startOfWork = (date: string, zone: string): Date => instantAt({ date, time: START_OF_WORK }, zone)

/** The instant of a quick choice in the business's zone. Next week is the coming Monday. */
export const quickFollowUpTime = (choice: QuickFollowUp, now: Date, zone: string): Date => {
  if (choice === 'in_an_hour') {
    return after(now, HOUR)
  }
  const { date } = wallClockOf(now, zone)
  const days = choice === 'tomorrow_morning' ? 1 : (8 - weekdayOf(date)) % 7 || 7
  return startOfWork(addDays(date, days), zone)
}

/** When the day's list is next mailed. */
export const nextMorningMail = (now: Date, zone: string): Date => {
  const { date } = wallClockOf(now, zone)
  const today = instantAt({ date, time: MORNING_MAIL_TIME }, zone)
  return today > now ? today : instantAt({ date: addDays(date, 1), time: MORNING_MAIL_TIME }, zone)
}

const NO_CAR_FITS: Phrase = { en: 'No car that fits', pt: 'Nenhum carro serviu', es: 'Ningún coche le encaja' }

/** The reasons offered to tap. The app sends the words as the `reason`. */
export const LOST_REASONS: Phrase[] = [
  { en: 'Bought elsewhere', pt: 'Comprou em outro lugar', es: 'Compró en otro sitio' },
  { en: 'Price too high', pt: 'Preço alto', es: 'Precio muy alto' },
  { en: 'Financing refused', pt: 'Financiamento recusado', es: 'Financiación rechazada' },
  { en: 'Stopped answering', pt: 'Parou de responder', es: 'Dejó de responder' },
  NO_CAR_FITS,
  { en: 'No longer buying', pt: 'Desistiu da compra', es: 'Ya no va a comprar' },
]

/** The common reason that a text is, or starts with, in any language. */
export const commonLostReason = (reason: string): Phrase | undefined => {
  const words = (text: string): string => `${wordsOf(text).join(' ')} `
  return LOST_REASONS.find((phrase) => Object.values(phrase).some((text) => words(reason).startsWith(words(text))))
}

/** Whether a lead was lost for want of a suitable car. */
export const lackedCar = (reason: string): boolean => commonLostReason(reason) === NO_CAR_FITS

export interface ComparableCar {
  make: string
  model: string
  year: number
  price_cents: number
}

/** Another model is an alternative only within this share of the price. */
export const SIMILAR_PRICE_SPREAD = 0.25

/**
 * The cars of `stock` that the buyer of `wanted` would look at, the closest first: the same model,
 * then the same make, price and age.
 */
export const similarCars = <Car extends ComparableCar>(wanted: ComparableCar, stock: Car[], most = 3): Car[] =>
  stock
    .map((car) => {
      const sameMake = fold(car.make) === fold(wanted.make)
      const sameModel = sameMake && fold(car.model) === fold(wanted.model)
      const priceGap = Math.abs(car.price_cents - wanted.price_cents) / wanted.price_cents
      const distance = priceGap + Math.abs(car.year - wanted.year) * 0.02 - Number(sameMake) * 0.1 - Number(sameModel)
      return { car, distance, fits: sameModel || priceGap <= SIMILAR_PRICE_SPREAD }
    })
    .filter(({ fits }) => fits)
    .sort((one, other) => one.distance - other.distance)
    .slice(0, most)
    .map(({ car }) => car)

const QUIET_AFTER_DAYS = 3

/** For how many whole days nothing has been said on a lead, once that is worth saying; null before. */
export const quietDays = (since: Date, now: Date): number | null => {
  const days = Math.floor((now.getTime() - since.getTime()) / DAY)
  return days >= QUIET_AFTER_DAYS ? days : null
}
