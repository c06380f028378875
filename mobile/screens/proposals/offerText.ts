import type { Business, Figures, Proposal } from '@forecourt/contract'
import { FINANCING_DISCLAIMER } from '@forecourt/rules'
import { t } from '@/lang/i18n'
import { currentLanguage } from '@/stores/session'
import type { Format } from '@/utils/format'

export type Offer = Figures & Pick<Proposal, 'trade_in_title'>

export interface Line {
  label: string
  value: string
  /** What the customer pays, which stands out. */
  main?: boolean
}

/** All that a shared proposal says. */
export interface Shared {
  proposal: Proposal
  customer: string
  business: Business
  format: Format
}

const installmentsOf = ({ term_months, installment_cents }: Figures, { money }: Format): string =>
  `${term_months} × ${money(installment_cents)}`

/** An offer on one line: "$4,000 down · 48 × $525.81". */
export const summaryOfOffer = (offer: Figures, format: Format): string =>
  offer.kind === 'cash'
    ? `${t('proposals.cash')} · ${format.money(offer.price_cents)}`
    : [
        offer.down_cents > 0 && t('proposals.downOf', { amount: format.money(offer.down_cents) }),
        installmentsOf(offer, format).replaceAll(' ', '\u00A0'),
      ]
        .filter(Boolean)
        .join(' · ')

/** An offer's figures, the same on screen, in the PDF and in the text. */
export const linesOf = (offer: Offer, format: Format): Line[] => {
  const line = (label: string, cents: number): Line => ({ label, value: format.money(cents) })
  const price = line(t('proposals.price'), offer.price_cents)
  const tradeIn =
    offer.trade_in_cents > 0 &&
    line(t('proposals.tradeIn') + (offer.trade_in_title && ` (${offer.trade_in_title})`), offer.trade_in_cents)
  const rest = offer.price_cents - offer.down_cents
  const paidDown = offer.down_cents - offer.trade_in_cents
  const lines =
    offer.kind === 'cash'
      ? [price, tradeIn, { ...line(t('proposals.toPay'), rest), main: true }]
      : [
          price,
          tradeIn,
          (paidDown > 0 || !tradeIn) && line(t('proposals.down'), paidDown),
          line(t('proposals.amountFinanced'), rest),
          { label: t('proposals.installments'), value: installmentsOf(offer, format), main: true },
          offer.last_installment_cents !== offer.installment_cents &&
            line(t('proposals.lastInstallment'), offer.last_installment_cents),
          { label: t('proposals.rate'), value: `${format.number(offer.monthly_rate_pct)}%` },
          line(t('proposals.estimatedInterest'), offer.interest_cents),
          line(t('proposals.total'), offer.total_cents),
        ]
  return lines.filter((each) => each !== false)
}

/** The car's version and mileage when the proposal was made. */
export const carDetailOf = (proposal: Proposal, format: Format): string =>
  [proposal.vehicle_version, format.distance(proposal.vehicle_mileage)].filter(Boolean).join(' · ')

/** "Valid until Mar 8, 2027". */
export const validityOf = (proposal: Proposal, format: Format): string =>
  t('proposals.validUntilDate', { date: format.date(proposal.valid_until, 'date') })

/** A proposal as a message. */
export const proposalText = ({ proposal, customer, business, format }: Shared): string =>
  [
    [business.name, t('proposals.proposalFor', { name: customer })],
    [proposal.vehicle_title, carDetailOf(proposal, format)],
    linesOf(proposal, format).map(({ label, value }) => `${label}: ${value}`),
    [validityOf(proposal, format), [proposal.author_name, business.phone].filter(Boolean).join(' · ')],
    [FINANCING_DISCLAIMER[currentLanguage()]],
  ]
    .map((paragraph) => paragraph.join('\n'))
    .join('\n\n')
