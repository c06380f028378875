import { text } from '@forecourt/contract'

/** What is left of an emoji that was cut in two. */
const HALF_A_CHARACTER = /\p{Surrogate}/gu

/** A car as an outside source names it. A part that it does not give is empty. */
export interface NamedCar {
  vin: string
  stock_number: string
  /** Such as "2021 Toyota Corolla". */
  words: string
  trim: string
}

/** A customer's enquiry from outside Forecourt, however it came. */
export interface Enquiry {
  name: string
  /** E.164, or empty when there is an e-mail. */
  phone: string
  email: string | null
  message: string
  /** Empty when the sender names none. */
  source: string
  car: NamedCar | null
  /** Their own car in words, or empty. */
  trade_in: string
  /** The sender's own date and id for it, which tell a new enquiry from a repeat in the same words. */
  reference: string
}

/** Outside text, cleaned like typed text, and shortened where typed text would be refused. */
export const clipped = (raw: string, longest: number): string =>
  text(Infinity).parse(raw).slice(0, longest).replace(HALF_A_CHARACTER, '').trim()

/** As `clipped`, on one line. */
export const clippedLine = (raw: string, longest: number): string => clipped(raw.replace(/\s+/g, ' '), longest)
