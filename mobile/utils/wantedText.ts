import type { Wanted } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import type { Format } from './format'

/** The limits of what a customer is looking for, on one line. */
export const limitsOf = ({ max_price_cents, min_year }: Omit<Wanted, 'words'>, format: Format): string => {
  const price = max_price_cents && t('wanted.upTo', { price: format.money(max_price_cents) })
  const year = min_year && t('wanted.orNewer', { year: String(min_year) })
  return [price, year].filter(Boolean).join(' · ')
}
