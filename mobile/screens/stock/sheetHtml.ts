import type { Business, Vehicle } from '@forecourt/contract'
import { readableOn, textColorOn, vehicleTitle } from '@forecourt/rules'
import escape from 'escape-html'
import { colors } from '@/config/theme'
import { t } from '@/lang/i18n'
import type { Format } from '@/utils/format'
import { factsOf } from '@/utils/vehicleText'

/** Sizes are in hundredths of the page's width, and the page is no taller than US Letter, so it is one page on A4 too. */
const style = (brand: string, priceLength: number): string => `
  @page { margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { width: 100vw; height: 128vw; padding: 5vw; overflow: hidden; display: flex; flex-direction: column; gap: 1.8vw;
    font: 2.1vw/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.inverse}; overflow-wrap: anywhere }
  header { display: flex; align-items: center; gap: 2vw; padding: 1.6vw 2.5vw; border-radius: 1.2vw; background: ${brand}; color: ${textColorOn(brand)}; font-size: 3.4vw; font-weight: 700 }
  header img { max-height: 6.5vw; max-width: 24vw; padding: .6vw; border-radius: .8vw; background: ${colors.card} }
  h1 { font-size: 5.4vw; line-height: 1.1 }
  h1 small { display: block; font-size: 3vw; font-weight: 400; line-height: 1.3 }
  .photo { flex: 1; min-height: 0; width: 100%; object-fit: contain }
  .price { font-size: ${Math.min(17, 145 / priceLength)}vw; line-height: 1; font-weight: 800; text-align: center; white-space: nowrap; color: ${readableOn(brand, colors.card, 7)} }
  dl { display: flex; justify-content: space-between; gap: 2vw; padding: 1.5vw 0; border: solid ${colors.border}; border-width: .2vw 0 }
  dt { color: ${colors.muted} }
  dd { font-size: 2.8vw; font-weight: 700 }
  footer { display: flex; gap: 3vw; align-items: center }
  footer div { flex: 1; display: grid; gap: 1vw }
  footer p:first-child { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 4; overflow: hidden }
  footer b { font-size: 2.6vw }
  footer img { width: 22vw; height: 22vw }`

/** A car's windscreen sheet. `qr` is a PNG in base64. */
export const sheetHtml = (vehicle: Vehicle, business: Business, format: Format, qr: string): string => {
  const price = format.money(vehicle.price_cents)
  return `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${escape(vehicleTitle(vehicle))}</title>
<style>${style(business.color, price.length)}</style></head>
<body>
  <header>${business.logo_url ? `<img src="${escape(business.logo_url)}" alt="">` : ''}${escape(business.name)}</header>
  <h1>${escape(vehicleTitle(vehicle))}<small>${escape(vehicle.version)}</small></h1>
  <img class="photo" src="${escape(vehicle.photos[0]?.url)}" alt="">
  <p class="price">${escape(price)}</p>
  <dl>${factsOf(vehicle, format).map(({ label, value }) => `<div><dt>${escape(label)}</dt><dd>${escape(value)}</dd></div>`).join('')}</dl>
  <footer>
    <div>
      <p>${escape(vehicle.description)}</p>
      <b>${escape(t('stock.scan'))} →</b>
      <p>${escape([business.phone, business.address, business.city].filter(Boolean).join(' · '))}</p>
    </div>
    <img src="data:image/png;base64,${qr}" alt="">
  </footer>
</body></html>`
}
