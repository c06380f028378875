import type { Business } from '@forecourt/contract'
import { textColorOn } from '@forecourt/rules'
import escape from 'escape-html'
import { colors } from '@/config/theme'

/** A page's height in hundredths of its width. That is no taller than US Letter, so it is one page on A4 too. */
export const PAGE_HEIGHT = 128

/** The margins clear what a printer cannot reach. */
const frameStyle = (brand: string): string => `
  @page { margin: 0 }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  html { overflow: hidden; background: ${colors.card} }
  body { width: 100vw; height: ${PAGE_HEIGHT}vw; padding: 5vw; display: flex; flex-direction: column; gap: 2vw; overflow: hidden; overflow-wrap: anywhere;
    color: ${colors.inverse}; font: 2vw/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
  header { display: flex; align-items: center; gap: 2vw; padding: 1.8vw 2.5vw; border-radius: 1.2vw; background: ${brand}; color: ${textColorOn(brand)} }
  header img { max-height: 7.5vw; max-width: 22vw; padding: .6vw; border-radius: .8vw; background: ${colors.card} }
  header span { display: inline-block }
  header b { display: block; font-size: 3.4vw; line-height: 1.2 }`

/** A picture for a printed page, or nothing. */
export const picture = (url?: string | null): string => (url ? `<img src="${escape(url)}" alt="">` : '')

const whereToFind = ({ address, city, phone }: Business): string =>
  [address, city, phone]
    .filter(Boolean)
    .map((part) => `<span>${escape(part)}</span>`)
    .join(' · ')

/**
 * One page under the dealer's letterhead.
 * `style` is in vw, so that the page scales to any paper; `body` is HTML, escaped already.
 */
export const printedPage = (business: Business, title: string, style: string, body: string): string => `<!doctype html>
<html lang="${business.language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${escape(title)}</title>
<style>${frameStyle(business.color)}${style}</style></head>
<body>
  <header>${picture(business.logo_url)}<p><b>${escape(business.name)}</b>${whereToFind(business)}</p></header>
  ${body}
</body></html>`
