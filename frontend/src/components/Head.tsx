import type { PageContent } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { siteOf } from '@/context/site'
import pages from '@/lang/pages'
import { describeCar, describeDealer, scriptJson } from '@/utils/structuredData'
import { factsOf, headlineOf, tabTitle, taglineOf } from '@/utils/words'

const LONGEST_DESCRIPTION = 300

/** What search engines and link previews read. Only the stock and the cars in it are for them to list. */
const Head = ({ path, content }: { path: string; content: PageContent }): ReactElement => {
  const site = siteOf(content)
  const { store, stock, search, vehicle } = content
  const car = vehicle?.car
  const title = tabTitle(site, car ? headlineOf(site, car) : vehicle ? site.t(pages.gone) : taglineOf(site))
  const description = car
    ? [car.version, factsOf(site, car), car.description].filter(Boolean).join(' · ')
    : store.about || taglineOf(site)
  const summary = [...description.replace(/\s+/g, ' ')].slice(0, LONGEST_DESCRIPTION).join('')
  const url = car?.storefront_url ?? store.storefront_url
  const image =
    (vehicle ? car?.photos[0] : stock.items.flatMap(({ photos }) => photos)[0])?.medium_url ?? store.logo_url
  const isWholeStock = !search.q && !search.max_price_cents && !search.sort
  const listed = car ? path === `/vehicles/${car.id}` : path === '/' && isWholeStock

  return (
    <>
      <title>{title}</title>
      <meta name="description" content={summary} />
      <meta name="theme-color" content={store.color} />
      <link rel="icon" href={store.logo_url ?? 'data:,'} />
      {listed ? (
        <link rel="canonical" href={search.cursor ? `${url}?cursor=${search.cursor}` : url} />
      ) : (
        <meta name="robots" content="noindex" />
      )}
      <meta property="og:type" content={car ? 'product' : 'website'} />
      <meta property="og:site_name" content={store.name} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={summary} />
      <meta property="og:url" content={url} />
      <meta property="og:locale" content={site.locale.replace('-', '_')} />
      {image && <meta property="og:image" content={image} />}
      {car && <meta property="product:price:amount" content={(car.price_cents / 100).toFixed(2)} />}
      {car && <meta property="product:price:currency" content={store.currency} />}
      <meta name="twitter:card" content="summary_large_image" />
      {listed && (
        <script
          type="application/ld+json"
          dangerouslySetInnerHTML={{
            __html: scriptJson(car ? describeCar(site, car) : describeDealer(site, stock.items)),
          }}
        />
      )}
    </>
  )
}

export default Head
