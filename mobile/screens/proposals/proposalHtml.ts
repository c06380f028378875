import { FINANCING_DISCLAIMER, mixColors, type OfferLine, readableOn } from '@forecourt/rules'
import escape from 'escape-html'
import { colors } from '@/config/theme'
import { t } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'
import { picture, printedPage } from '@/utils/printedPage'
import { carDetailOf, linesOf, type Shared, validityOf } from './offerText'

/** Long names shrink the car's photo and nothing else, so the figures and the disclaimer stay on one page. */
const style = (brand: string, tint = mixColors(colors.card, brand, 0.1)): string => `
  main { flex: 1; min-height: 0; display: flex; flex-direction: column; gap: 3vw; padding-top: 2vw }
  h1 { font-size: 3.8vw; line-height: 1.2 }
  h2 { font-size: 3.1vw; line-height: 1.2 }
  h1 + p, h2 + p { margin-top: .5vw; color: ${colors.muted} }
  section { flex: 0 1 auto; min-height: 0; display: flex; align-items: center; gap: 3.5vw }
  section img { width: 34vw; height: 25.5vw; max-height: 100%; flex: none; object-fit: cover; border-radius: 1.2vw }
  table { width: 100%; border-collapse: collapse; font-size: 2.2vw }
  td { padding: 1.05vw 2vw; border-bottom: .12vw solid ${colors.border} }
  td + td { text-align: right; white-space: nowrap; font-weight: 600 }
  .main td { border: 0; background: ${tint}; color: ${readableOn(brand, tint, 7)}; font-size: 3.2vw; font-weight: 700 }
  .sum td { font-weight: 700 }
  aside { display: flex; gap: 1.5vw }
  aside div { flex: 1; padding: 1.5vw; border-radius: 1.2vw; background: ${tint}; font-size: 1.7vw }
  aside p { margin-top: .5vw }
  aside p b { display: block; font-size: 2.1vw }
  aside .main b { color: ${readableOn(brand, tint, 7)} }
  footer { padding-top: 2vw; border-top: .3vw solid ${brand}; color: ${colors.muted} }
  footer b { display: block; margin-bottom: .6vw; color: ${colors.inverse}; font-size: 2.3vw }`

/** With more lines than this, they are set closer so that the page stays one. */
const ROOMY_LINES = 11
const TIGHT_STYLE = `
  main { gap: 1.5vw; padding-top: 0 }
  table { font-size: 1.9vw }
  td { padding: .45vw 2vw }`

const rowOf = ({ label, value, isMain, isSum }: OfferLine): string =>
  `<tr class="${isMain ? 'main' : ''} ${isSum ? 'sum' : ''}"><td>${escape(label)}</td><td>${escape(value)}</td></tr>`

const columnOf = (option: OfferLine[], place: number): string => {
  const figures = option.map(
    ({ label, value, isMain }) => `<p class="${isMain ? 'main' : ''}">${escape(label)} <b>${escape(value)}</b></p>`,
  )
  return `<div><b>${escape(t('proposals.option', { number: place + 1 }))}</b>${figures.join('')}</div>`
}

/** A proposal as one page in the dealer's colours. */
export const proposalHtml = ({ proposal, customer, business, format }: Shared, photoUrl?: string | null): string => {
  const title = t('proposals.proposalFor', { name: customer })
  const { lines, options } = linesOf(proposal, format)
  const isLong = lines.length + (options[0]?.length ?? 0) > ROOMY_LINES
  return printedPage(
    business,
    title,
    style(business.color) + (isLong ? TIGHT_STYLE : ''),
    `
  <main>
    <div><h1>${escape(title)}</h1><p>${escape(proposal.author_name)} · ${escape(format.instant(proposal.created_at, 'date'))}</p></div>
    <section>${picture(photoUrl)}<div><h2>${escape(proposal.vehicle_title)}</h2><p>${escape(carDetailOf(proposal, format))}</p></div></section>
    <table>${lines.map(rowOf).join('')}</table>
    ${options.length > 0 ? `<aside>${options.map(columnOf).join('')}</aside>` : ''}
  </main>
  <footer><b>${escape(validityOf(proposal, format))}</b>${escape(FINANCING_DISCLAIMER[currentLanguage()])}</footer>`,
  )
}
