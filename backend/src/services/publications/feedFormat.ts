import type { BusinessRow } from '@/models/Business'
import type { VehicleRow } from '@/models/Vehicle'
import { mediaUrl } from '@/services/media/mediaFiles'

/** A feed's columns in order, each with how its cell is written. */
export type FeedFormat = Record<string, (car: VehicleRow, business: BusinessRow) => string | number>

/** "18000 USD", or "18000.50 USD". */
export const priceCell: FeedFormat[string] = ({ price_cents }, { currency }) =>
  `${(price_cents / 100).toFixed(price_cents % 100 === 0 ? 0 : 2)} ${currency}`

/** The columns for a car's first photos. */
export const photoColumns = (count: number): FeedFormat => {
  const columns: FeedFormat = {}
  for (let place = 0; place < count; place++) {
    columns[`image[${place}].url`] = ({ photo_keys }) => {
      const key = photo_keys[place]
      return key ? mediaUrl(key, 'vehicle', 'large') : ''
    }
  }
  return columns
}
