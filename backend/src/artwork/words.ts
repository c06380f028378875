import { createTranslator, type PaymentTerms } from '@forecourt/contract'
import {
  FINANCING_DISCLAIMER,
  formatDistance,
  formatMoney,
  formatNumber,
  formatRate,
  FUEL_NAMES,
  hasPriceDrop,
  localeOf,
  repaymentOf,
  TRANSMISSION_NAMES,
} from '@forecourt/rules'
import type { ArtworkBusiness, ArtworkCar, ArtworkInput } from './input'
import { drawable, undrawable } from './text'

const translate = createTranslator({
  artwork: {
    justIn: { en: 'JUST IN', pt: 'NOVIDADE', es: 'NOVEDAD' },
    reserved: { en: 'RESERVED', pt: 'RESERVADO', es: 'RESERVADO' },
    priceDrop: { en: 'PRICE DROP', pt: 'BAIXOU O PREÇO', es: 'BAJÓ DE PRECIO' },
    save: { en: 'Save %{amount}', pt: 'Economize %{amount}', es: 'Ahorra %{amount}' },
    askUs: { en: 'Ask us about it', pt: 'Fale com a gente', es: 'Consúltanos' },
    forSale: { en: 'For sale', pt: 'À venda', es: 'En venta' },
    mileage: { en: 'MILEAGE', pt: 'RODAGEM', es: 'KILOMETRAJE' },
    transmission: { en: 'TRANSMISSION', pt: 'CÂMBIO', es: 'CAMBIO' },
    fuel: { en: 'FUEL', pt: 'COMBUSTÍVEL', es: 'COMBUSTIBLE' },
    sold: { en: 'SOLD', pt: 'VENDIDO', es: 'VENDIDO' },
    thanks: { en: 'Thank you for choosing us!', pt: 'Obrigado pela confiança!', es: '¡Gracias por elegirnos!' },
    payments: {
      en: '%{months} monthly payments of',
      pt: '%{months} parcelas mensais de',
      es: '%{months} cuotas mensuales de',
    },
    price: { en: 'Price', pt: 'À vista', es: 'Precio' },
    down: { en: 'Down', pt: 'Entrada', es: 'Entrada' },
    rate: { en: 'Monthly rate', pt: 'Juros ao mês', es: 'Tasa mensual' },
    total: { en: 'Total cost', pt: 'Total a prazo', es: 'Coste total' },
  },
})

export interface Fact {
  label: string
  value: string
}

/** Every text of a picture, in the business's language and drawable. One that is not shown is empty. */
export interface Words {
  business: string
  city: string
  phone: string
  badge: string
  headline: string
  callToAction: string
  /** Make, model and year. */
  title: string
  version: string
  facts: Fact[]
  price: string
  /** Stands where a hidden price would. */
  invitation: string
  drop: { heading: string; was: string; saving: string }
  payment: { heading: string; amount: string; terms: Fact[]; notice: string }
  sold: { heading: string; thanks: string }
}

const localeFor = ({ language, country }: ArtworkBusiness): string => localeOf(language, country)

const money = (cents: number, business: ArtworkBusiness): string => {
  const amount = formatMoney(cents, business.currency, localeFor(business))
  // A price must never lose its currency to a sign that no font has.
  return drawable(
    undrawable(amount) ? `${business.currency} ${formatNumber(cents / 100, localeFor(business))}` : amount,
  )
}

const badgeOf = ({ design, car, business: { language } }: ArtworkInput): string => {
  if (design.badge !== null) {
    return drawable(design.badge)
  }
  if (!car || design.template === 'sold') {
    return ''
  }
  if (car.reserved) {
    return translate(language, 'artwork.reserved')
  }
  return car.newArrival && design.template !== 'price_drop' ? translate(language, 'artwork.justIn') : ''
}

const titleOf = ({ design, car, business }: ArtworkInput): string => {
  if (!car) {
    return ''
  }
  const nameless = design.template === 'sold' ? '' : translate(business.language, 'artwork.forSale')
  return `${drawable(`${car.make} ${car.model}`) || nameless} ${car.year}`.trim()
}

const factsOf = (car: ArtworkCar, business: ArtworkBusiness): Fact[] => {
  const { language, distanceUnit } = business
  const mileage = drawable(formatDistance(car.mileage, distanceUnit, localeFor(business)))
  const facts = [
    { label: translate(language, 'artwork.mileage'), value: mileage },
    { label: translate(language, 'artwork.transmission'), value: TRANSMISSION_NAMES[car.transmission][language] },
  ]
  const fuel = { label: translate(language, 'artwork.fuel'), value: FUEL_NAMES[car.fuel][language] }
  return car.fuel === 'other' ? facts : [...facts, fuel]
}

const dropOf = ({ design, car, business }: ArtworkInput): Words['drop'] => {
  const heading = translate(business.language, 'artwork.priceDrop')
  if (!design.show_price || !car?.previousPriceCents || !hasPriceDrop(car.priceCents, car.previousPriceCents)) {
    return { heading, was: '', saving: '' }
  }
  const amount = money(car.previousPriceCents - car.priceCents, business)
  const saving = translate(business.language, 'artwork.save', { amount })
  return { heading, was: money(car.previousPriceCents, business), saving }
}

const NO_PAYMENT: Words['payment'] = { heading: '', amount: '', terms: [], notice: '' }

const paymentOf = (
  priceCents: number,
  terms: PaymentTerms,
  showPrice: boolean,
  business: ArtworkBusiness,
): Words['payment'] => {
  const { language } = business
  const { down_pct, term_months, monthly_rate_pct } = terms
  // Rounded down to a whole amount of the currency, as a dealer would say it.
  const down_cents = 100 * Math.floor((priceCents * down_pct) / 100 / 100)
  const repayment = repaymentOf(
    { price_cents: priceCents, down_cents, term_months, monthly_rate_pct },
    business.currency,
  )
  const price = { label: translate(language, 'artwork.price'), value: money(priceCents, business) }
  return {
    heading: translate(language, 'artwork.payments', { months: term_months }),
    amount: money(repayment.installment_cents, business),
    terms: [
      ...(showPrice ? [price] : []),
      { label: translate(language, 'artwork.down'), value: money(down_cents, business) },
      {
        label: translate(language, 'artwork.rate'),
        value: formatRate('monthly', monthly_rate_pct, localeFor(business)),
      },
      { label: translate(language, 'artwork.total'), value: money(repayment.total_cents, business) },
    ],
    notice: FINANCING_DISCLAIMER[language],
  }
}

/** The texts of a picture. */
export const wordsFor = (input: ArtworkInput): Words => {
  const { design, car, business } = input
  const { language } = business
  const signed = design.template !== 'own_picture' || design.show_logo
  return {
    business: signed ? drawable(business.name) : '',
    city: signed ? drawable(business.city) : '',
    phone: signed ? drawable(business.phone) : '',
    badge: badgeOf(input),
    headline: drawable(design.headline),
    callToAction: drawable(design.call_to_action),
    title: titleOf(input),
    version: car ? drawable(car.version) : '',
    facts: car ? factsOf(car, business) : [],
    price: car && design.show_price ? money(car.priceCents, business) : '',
    invitation: translate(language, 'artwork.askUs'),
    drop: dropOf(input),
    payment:
      car && design.template === 'payment'
        ? paymentOf(car.priceCents, design.payment, design.show_price, business)
        : NO_PAYMENT,
    sold: { heading: translate(language, 'artwork.sold'), thanks: translate(language, 'artwork.thanks') },
  }
}
