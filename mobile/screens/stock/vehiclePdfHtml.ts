import type { Business, Vehicle } from '@forecourt/contract'
import { hasPriceDrop, vehicleTitle } from '@forecourt/rules'
import escape from 'escape-html'
import { colors } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { createFormat } from '@/utils/format'
import { picture, printedPage } from '@/utils/printedPage'
import { factsOf } from '@/utils/vehicleText'

/**
 * The price is black, whatever the brand, and as wide as the page allows: it is read through glass from across the lot.
 */
const style = (titleLength: number, priceLength: number): string => `
  h1 { font-size: ${titleLength > 28 ? 4.6 : 6.2}vw; line-height: 1.1; text-align: center }
  h1 small { display: block; font-size: 2.8vw; font-weight: 400; line-height: 1.4 }
  body > img { flex: 1; min-height: 0; width: 100%; object-fit: contain }
  .price { font-size: ${Math.min(20, 150 / priceLength)}vw; line-height: 1; font-weight: 800; text-align: center; white-space: nowrap; color: ${colors.black} }
  .price s { display: block; margin-bottom: 1vw; font-size: 3.6vw; font-weight: 400; color: ${colors.muted} }
  dl { display: flex; justify-content: space-between; gap: 2.5vw; padding: 1.5vw 0; border: solid ${colors.border}; border-width: .2vw 0; overflow-wrap: break-word }
  dt { color: ${colors.muted} }
  dd { max-width: 26vw; font-size: 2.7vw; font-weight: 700; line-height: 1.15 }
  footer { display: flex; gap: 3vw; align-items: center }
  footer div { flex: 1; display: grid; gap: 1.5vw }
  footer p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 10; overflow: hidden; white-space: pre-line }
  footer b { font-size: 2.6vw }
  footer img { width: 21vw; height: 21vw; margin-top: .5vw; image-rendering: pixelated }`

/** A car's one-page PDF, for its windscreen. Customers read it, so it is in the business's language. */
export const vehiclePdfHtml = (vehicle: Vehicle, business: Business, qrPicture?: string): string => {
  const { language } = business
  const format = createFormat(business, language, new Date())
  const { price_cents, previous_price_cents } = vehicle
  const title = vehicleTitle(vehicle)
  const price = format.money(price_cents)
  const before =
    previous_price_cents && hasPriceDrop(price_cents, previous_price_cents)
      ? `<s>${escape(format.money(previous_price_cents))}</s>`
      : ''
  return printedPage(
    business,
    title,
    style(title.length, price.length),
    `
  <h1>${escape(title)}<small>${escape(vehicle.version)}</small></h1>
  ${picture(vehicle.photos[0]?.url)}
  <p class="price">${before}${escape(price)}</p>
  <dl>${factsOf(vehicle, format, language)
    .map(({ label, value }) => `<div><dt>${escape(label)}</dt><dd>${escape(value)}</dd></div>`)
    .join('')}</dl>
  <footer><div><p>${escape(vehicle.description)}</p><b>${escape(translate(language, 'stock.scan'))} →</b></div>${picture(qrPicture)}</footer>`,
  )
}
