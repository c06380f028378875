import { createTranslator } from '@forecourt/contract'
import {
  formatDistance,
  formatMoney,
  formatNumber,
  FUEL_NAMES,
  hasPriceDrop,
  localeOf,
  TRANSMISSION_NAMES,
} from '@forecourt/rules'
import { canDraw, drawable } from './fonts'
import type { ArtworkCar, ArtworkInput } from './input'

const translate = createTranslator({
  artwork: {
    justIn: { en: 'JUST IN', pt: 'NOVIDADE', es: 'NOVEDAD' },
    reserved: { en: 'RESERVED', pt: 'RESERVADO', es: 'RESERVADO' },
    priceDrop: { en: 'PRICE DROP', pt: 'BAIXOU O PREÇO', es: 'BAJÓ DE PRECIO' },
    save: { en: 'Save %{amount}', pt: 'Economize %{amount}', es: 'Ahorra %{amount}' },
    askUs: { en: 'Ask us about it', pt: 'Fale com a gente', es: 'Consúltanos' },
    forSale: { en: 'For sale', pt: 'À venda', es: 'En venta' },
    year: { en: 'YEAR', pt: 'ANO', es: 'AÑO' },
    mileage: { en: 'MILEAGE', pt: 'RODAGEM', es: 'RECORRIDO' },
    transmission: { en: 'TRANSMISSION', pt: 'CÂMBIO', es: 'TRANSMISIÓN' },
    fuel: { en: 'FUEL', pt: 'COMBUSTÍVEL', es: 'COMBUSTIBLE' },
  },
})

/** Every text of a picture, in the business's language and drawable. One that is not shown is empty. */
export interface Words {
  business: string
  contact: string
  badge: string
  headline: string
  title: string
  version: string
  facts: { label: string; value: string }[]
  price: string
  /** Stands where a hidden price would. */
  invitation: string
  drop: { heading: string; was: string; saving: string }
}

const NO_CAR: ArtworkCar = {
  make: '',
  model: '',
  version: '',
  year: 0,
  mileage: 0,
  fuel: 'other',
  transmission: 'manual',
  priceCents: 0,
  previousPriceCents: null,
  reserved: false,
  newArrival: false,
}

export const wordsFor = ({ design, business, ...input }: ArtworkInput): Words => {
  const car = input.car ?? NO_CAR
  const { language, currency } = business
  const locale = localeOf(language, business.country)
  const money = (cents: number): string => {
    const amount = formatMoney(cents, currency, locale)
    // A price must never lose its currency to a sign with no glyph.
    return drawable(canDraw(amount) ? amount : `${currency} ${formatNumber(cents / 100, locale)}`)
  }
  const was = design.show_price && hasPriceDrop(car.priceCents, car.previousPriceCents) ? car.previousPriceCents : null
  const arrival = car.newArrival ? translate(language, 'artwork.justIn') : ''

  return {
    business: drawable(business.name),
    contact: [business.city, business.phone].map(drawable).filter(Boolean).join(' · '),
    badge: car.reserved ? translate(language, 'artwork.reserved') : arrival,
    headline: drawable(design.headline),
    title: drawable(`${car.make} ${car.model}`) || translate(language, 'artwork.forSale'),
    version: drawable(car.version),
    facts: [
      { label: translate(language, 'artwork.year'), value: String(car.year) },
      {
        label: translate(language, 'artwork.mileage'),
        value: drawable(formatDistance(car.mileage, business.distanceUnit, locale)),
      },
      { label: translate(language, 'artwork.transmission'), value: TRANSMISSION_NAMES[car.transmission][language] },
      ...(car.fuel === 'other'
        ? []
        : [{ label: translate(language, 'artwork.fuel'), value: FUEL_NAMES[car.fuel][language] }]),
    ],
    price: design.show_price ? money(car.priceCents) : '',
    invitation: translate(language, 'artwork.askUs'),
    drop: {
      heading: translate(language, 'artwork.priceDrop'),
      was: was === null ? '' : money(was),
      saving: was === null ? '' : translate(language, 'artwork.save', { amount: money(was - car.priceCents) }),
    },
  }
}
