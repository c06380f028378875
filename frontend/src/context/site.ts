import type { PageContent, PhraseValues, PublicStock, PublicVehicle, Store } from '@forecourt/contract'
import { formatDistance, formatMoney, localeOf, type Phrase, type StockSearch } from '@forecourt/rules'
import { createContext, use } from 'react'
import { word } from '@/lang/i18n'

/** One dealer's site: its details, its way of writing, and the cars that the browser has already seen. */
export interface Site {
  id: string
  store: Store
  locale: string
  t: (phrase: Phrase, values?: PhraseValues) => string
  money: (cents: number) => string
  distance: (mileage: number) => string
  /** By `listKey`. Going back to a list draws it at once, so the browser can restore its scroll. */
  lists: Map<string, PublicStock>
  /** The cars that were read whole, by id; null for one that is not for sale. */
  cars: Map<string, PublicVehicle | null>
  /** The list and the car that came with the page, which need no reading until the visitor has moved on. */
  justServed: Set<string>
  priceSteps: number[]
}

/** Names a list by its search and the page that it starts at. */
export const listKey = ({ q, max_price_cents, sort, cursor }: StockSearch): string =>
  [cursor, sort, max_price_cents, q].join(' ')

/** The site that a page's content describes. */
export const siteOf = ({ store_id, store, stock, search, price_steps, vehicle }: PageContent): Site => {
  const locale = localeOf(store.language, store.country)
  return {
    id: store_id,
    store,
    locale,
    t: (phrase, values) => word(store.language, phrase, values),
    money: (cents) => formatMoney(cents, store.currency, locale),
    distance: (mileage) => formatDistance(mileage, store.distance_unit, locale),
    lists: new Map([[listKey(search), stock]]),
    cars: new Map(vehicle ? [[vehicle.id, vehicle.car]] : []),
    justServed: new Set([listKey(search), vehicle?.id ?? '']),
    priceSteps: price_steps,
  }
}

export const SiteContext = createContext<Site | null>(null)

/** The site that is being drawn. */
export const useSite = (): Site => use(SiteContext) as Site
