import type { Business, Figures, Proposal } from '@forecourt/contract'
import {
  downPaymentOf,
  FINANCING_DISCLAIMER,
  type OfferLine,
  offerLines,
  type OfferReader,
  optionLines,
  sharedLines,
  subtotalOf,
  withOption,
} from '@forecourt/rules'
import { t } from '@/lang/i18n'
import { currentBusiness, currentLanguage } from '@/stores/session'
import type { Format } from '@/utils/format'

/** All that a shared proposal says. */
export interface Shared {
  proposal: Proposal
  customer: string
  business: Business
  format: Format
}

/** The member, as the reader of an offer's lines. */
export const readerOf = ({ locale }: Format): OfferReader => ({
  locale,
  language: currentLanguage(),
  currency: currentBusiness().currency,
})

/** "48 × $525.81", which never breaks across lines. */
export const installmentsOf = ({ term_months, installment_cents }: Figures, { money }: Format): string =>
  `${term_months}\u00A0×\u00A0${money(installment_cents)}`

/** Whether a proposal has several options, none of which was accepted. */
export const hasChoice = ({ options, state }: Proposal): boolean => options.length > 1 && state !== 'accepted'

/** An offer on one line: "$4,000 down · 48 × $525.81". */
export const summaryOfOffer = (offer: Figures, format: Format): string => {
  if (offer.kind === 'cash') {
    return `${t('proposals.cash')} · ${format.money(subtotalOf(offer))}`
  }
  const down = downPaymentOf(offer)
  const parts = [
    down > 0 && t('proposals.downOf', { amount: format.money(down) }),
    offer.trade_in_cents > 0 && t('proposals.tradeIn'),
    installmentsOf(offer, format),
  ]
  return parts.filter(Boolean).join(' · ')
}

/** A proposal's lines as they are handed over: those that always hold, and those of each option that is still open. */
export const linesOf = (proposal: Proposal, format: Format): { lines: OfferLine[]; options: OfferLine[][] } => {
  const reader = readerOf(format)
  if (!hasChoice(proposal)) {
    return { lines: offerLines(proposal, reader), options: [] }
  }
  const options = proposal.options.map(({ term_months }) => optionLines(withOption(proposal, term_months), reader))
  return { lines: sharedLines(proposal, reader), options }
}

/** The car's version and mileage when the proposal was made. */
export const carDetailOf = (proposal: Proposal, format: Format): string =>
  [proposal.vehicle_version, format.distance(proposal.vehicle_mileage)].filter(Boolean).join(' · ')

/** "Valid until Mar 8, 2027". */
export const validityOf = (proposal: Proposal, format: Format): string =>
  t('proposals.validUntilDate', { date: format.date(proposal.valid_until, 'date') })

/** A proposal as a message, with its link if one is given. */
export const proposalText = ({ proposal, customer, business, format }: Shared, link?: string): string => {
  const { lines, options } = linesOf(proposal, format)
  const write = ({ label, value }: OfferLine): string => `${label}: ${value}`
  const paragraphs = [
    [business.name, t('proposals.proposalFor', { name: customer })],
    [proposal.vehicle_title, carDetailOf(proposal, format)],
    lines.map(write),
    ...options.map((option, place) => [t('proposals.option', { number: place + 1 }), ...option.map(write)]),
    ...(link ? [[t('proposals.seeOnline'), link]] : []),
    [validityOf(proposal, format), [proposal.author_name, business.phone].filter(Boolean).join(' · ')],
    [FINANCING_DISCLAIMER[currentLanguage()]],
  ]
  return paragraphs.map((paragraph) => paragraph.join('\n')).join('\n\n')
}
