import type { VehicleChange } from '@forecourt/contract'
import { assumedPriceChange } from '@forecourt/rules'
import type { VehicleRow } from '@/models/Vehicle'
import { now } from '@/utils/clock'

export type PriceEdit = Pick<VehicleChange, 'price_cents' | 'price_change' | 'previous_price_cents'>

const NO_DROP = { previous_price_cents: null, price_dropped_at: null }

/**
 * What an edit does to a car's old price.
 * Only a real drop records one, so that nothing claims a saving that is not real.
 */
export const priceHistory = (before: VehicleRow, edit: PriceEdit): Partial<VehicleRow> => {
  const { price_cents = before.price_cents } = edit
  const priced_at = price_cents === before.price_cents ? before.priced_at : now()
  if (edit.previous_price_cents === null || price_cents > before.price_cents) {
    return { priced_at, ...NO_DROP }
  }
  const change = edit.price_change ?? assumedPriceChange(before.priced_at, now())
  if (price_cents < before.price_cents && change === 'drop') {
    return { priced_at, previous_price_cents: before.price_cents, price_dropped_at: now() }
  }
  // A correction leaves an earlier, real drop as it was.
  return { priced_at }
}

/** Whether an edit was a real drop, of which interested buyers should hear. */
export const wasPriceDrop = (before: VehicleRow, after: VehicleRow): boolean =>
  after.price_cents < before.price_cents && after.previous_price_cents === before.price_cents
