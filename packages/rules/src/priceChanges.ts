import { after, DAY, HOUR } from './durations'

/** A lower price is either a real drop, which is advertised, or the correction of a mistake, which is not. */
export const PRICE_CHANGES = ['drop', 'correction'] as const
export type PriceChange = (typeof PRICE_CHANGES)[number]

/** A car's price, and since when it has had it. */
export interface StandingPrice {
  cents: number
  since: Date
}

/** Dealers seldom take this share off at once, and a stray digit takes off far more. */
const UNUSUAL_CUT = 0.3

/** What a lower price is taken for when nobody says: a correction if the old one stood under an hour. */
export const assumedPriceChange = (since: Date, now: Date): PriceChange =>
  now < after(since, HOUR) ? 'correction' : 'drop'

/** What a form proposes for a new price, and whether to ask. Null when the price is not lower. */
export const guessPriceChange = (
  old: StandingPrice,
  newCents: number,
  now: Date,
): { likely: PriceChange; shouldAsk: boolean } | null => {
  if (newCents >= old.cents) {
    return null
  }
  if (newCents <= old.cents * (1 - UNUSUAL_CUT)) {
    return { likely: 'correction', shouldAsk: true }
  }
  return { likely: assumedPriceChange(old.since, now), shouldAsk: now < after(old.since, DAY) }
}
