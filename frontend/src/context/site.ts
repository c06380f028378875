import type { Page, PageContent, PhraseValues, PublicVehicle, Store } from '@forecourt/contract'
import { formatDistance, formatMoney, localeOf, type Phrase } from '@forecourt/rules'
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
  lists: Map<string, Page<PublicVehicle>>
  /** The car that came with the page. */
  vehicle: PageContent['vehicle']
}

/** Names a list by its search and the page that it starts at. */
export const listKey = (q: string, cursor: string): string => `${cursor} ${q}`

/** The site that a page's content describes. */
export const siteOf = ({ store_id, store, stock, vehicle }: PageContent): Site => {
  const locale = localeOf(store.language, store.country)
  return {
    id: store_id,
    store,
    locale,
    t: (phrase, values) => word(store.language, phrase, values),
    money: (cents) => formatMoney(cents, store.currency, locale),
    distance: (mileage) => formatDistance(mileage, store.distance_unit, locale),
    lists: new Map([[listKey(stock.q, stock.cursor), stock]]),
    vehicle,
  }
}

export const SiteContext = createContext<Site | null>(null)

/** The site that is being drawn. */
export const useSite = (): Site => use(SiteContext) as Site
