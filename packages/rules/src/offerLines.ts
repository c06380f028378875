import { formatMoney } from './format'
import type { Language, Phrase } from './language'
import { downPaymentOf, type Offer, subtotalOf } from './offers'
import { formatRate } from './rates'

/** What an offer's figures are called, in the app, in its PDF and text, and on the customer's page. */
export const OFFER_WORDS = {
  price: { en: 'Price', pt: 'Preço', es: 'Precio' },
  payoff: { en: 'Owed on the trade-in', pt: 'Saldo devedor da troca', es: 'Deuda del coche entregado' },
  subtotal: { en: 'Subtotal', pt: 'Subtotal', es: 'Subtotal' },
  tradeIn: { en: 'Trade-in', pt: 'Troca', es: 'Coche entregado' },
  down: { en: 'Down payment', pt: 'Entrada', es: 'Entrada' },
  toPay: { en: 'To pay in cash', pt: 'A pagar à vista', es: 'A pagar al contado' },
  financed: { en: 'Amount financed', pt: 'Valor financiado', es: 'Importe financiado' },
  monthly: { en: 'Monthly rate', pt: 'Taxa ao mês', es: 'Tasa mensual' },
  yearly: { en: 'Yearly rate (12 × monthly)', pt: 'Taxa ao ano (12 × a mensal)', es: 'Tasa anual (12 × la mensual)' },
  installments: { en: 'Installments', pt: 'Parcelas', es: 'Cuotas' },
  last: { en: 'Last installment', pt: 'Última parcela', es: 'Última cuota' },
  interest: { en: 'Estimated interest', pt: 'Juros estimados', es: 'Intereses estimados' },
  total: { en: 'Total', pt: 'Total', es: 'Total' },
} satisfies Record<string, Phrase>

/** Whom an offer is written for. */
export interface OfferReader {
  language: Language
  locale: string
  currency: string
}

export interface OfferLine {
  label: string
  value: string
  /** The sum of the lines above it. */
  isSum?: boolean
  /** What the customer pays, which stands out. */
  isMain?: boolean
}

const amountLine = (label: string, cents: number, { currency, locale }: OfferReader): OfferLine => ({
  label,
  value: formatMoney(cents, currency, locale),
})

const namedLine = (name: keyof typeof OFFER_WORDS, cents: number, reader: OfferReader): OfferLine =>
  amountLine(OFFER_WORDS[name][reader.language], cents, reader)

const chargeLines = (offer: Offer, reader: OfferReader): OfferLine[] => {
  const extras = offer.fees.map((fee) => amountLine(fee.label, fee.amount_cents, reader))
  if (offer.trade_in_payoff_cents > 0) {
    extras.push(namedLine('payoff', offer.trade_in_payoff_cents, reader))
  }
  const price = namedLine('price', offer.price_cents, reader)
  const subtotal = { ...namedLine('subtotal', subtotalOf(offer), reader), isSum: true }
  return extras.length > 0 ? [price, ...extras, subtotal] : [price]
}

/** The lines that all of an offer's options share: from the price down to what is left to pay, and the rate. */
export const sharedLines = (offer: Offer, reader: OfferReader): OfferLine[] => {
  const { language, locale } = reader
  const lines = chargeLines(offer, reader)
  const hasTradeIn = offer.trade_in_cents > 0
  if (hasTradeIn) {
    const label = OFFER_WORDS.tradeIn[language] + (offer.trade_in_title && ` (${offer.trade_in_title})`)
    lines.push(amountLine(label, offer.trade_in_cents, reader))
  }
  const left = subtotalOf(offer) - offer.down_cents
  if (offer.kind === 'cash') {
    return [...lines, { ...namedLine('toPay', left, reader), isMain: true }]
  }
  if (downPaymentOf(offer) > 0 || !hasTradeIn) {
    lines.push(namedLine('down', downPaymentOf(offer), reader))
  }
  return [
    ...lines,
    { ...namedLine('financed', left, reader), isSum: true },
    { label: OFFER_WORDS.monthly[language], value: formatRate('monthly', offer.monthly_rate_pct, locale) },
    { label: OFFER_WORDS.yearly[language], value: formatRate('yearly', offer.monthly_rate_pct, locale) },
  ]
}

/** The lines of one option; a cash offer has none. */
export const optionLines = (offer: Offer, reader: OfferReader): OfferLine[] => {
  if (offer.kind === 'cash') {
    return []
  }
  const each = namedLine('installments', offer.installment_cents, reader)
  const lastDiffers = offer.last_installment_cents !== offer.installment_cents
  return [
    { ...each, value: `${offer.term_months} × ${each.value}`, isMain: true },
    ...(lastDiffers ? [namedLine('last', offer.last_installment_cents, reader)] : []),
    namedLine('interest', offer.interest_cents, reader),
    namedLine('total', offer.total_cents, reader),
  ]
}

/** All the lines of an offer with one option. */
export const offerLines = (offer: Offer, reader: OfferReader): OfferLine[] => [
  ...sharedLines(offer, reader),
  ...optionLines(offer, reader),
]
