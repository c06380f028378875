import { FINANCING_DISCLAIMER, mixColors, readableOn } from '@forecourt/rules'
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
  footer { padding-top: 2vw; border-top: .3vw solid ${brand}; color: ${colors.muted} }
  footer b { display: block; margin-bottom: .6vw; color: ${colors.inverse}; font-size: 2.3vw }`

/** A proposal as one page in the dealer's colours. */
export const proposalHtml = ({ proposal, customer, business, format }: Shared, photoUrl?: string | null): string => {
  const title = t('proposals.proposalFor', { name: customer })
  const rows = linesOf(proposal, format).map(
    ({ label, value, main }) =>
      `<tr${main ? ' class="main"' : ''}><td>${escape(label)}</td><td>${escape(value)}</td></tr>`,
  )
  return printedPage(
    business,
    title,
    style(business.color),
    `
  <main>
    <div><h1>${escape(title)}</h1><p>${escape(proposal.author_name)} · ${escape(format.instant(proposal.created_at, 'date'))}</p></div>
    <section>${picture(photoUrl)}<div><h2>${escape(proposal.vehicle_title)}</h2><p>${escape(carDetailOf(proposal, format))}</p></div></section>
    <table>${rows.join('')}</table>
  </main>
  <footer><b>${escape(validityOf(proposal, format))}</b>${escape(FINANCING_DISCLAIMER[currentLanguage()])}</footer>`,
  )
}
