import type { Phrase } from './language'

export const FUELS = ['gasoline', 'diesel', 'flex', 'ethanol', 'hybrid', 'electric', 'lpg', 'other'] as const
export type Fuel = (typeof FUELS)[number]

export const TRANSMISSIONS = ['manual', 'automatic', 'semi_automatic', 'cvt'] as const
export type Transmission = (typeof TRANSMISSIONS)[number]

export const BODY_STYLES = [
  'hatchback',
  'sedan',
  'suv',
  'wagon',
  'pickup',
  'coupe',
  'convertible',
  'minivan',
  'van',
  'other',
] as const
export type BodyStyle = (typeof BODY_STYLES)[number]

export const VEHICLE_STATUSES = ['available', 'reserved', 'sold'] as const
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number]

export const FUEL_NAMES: Record<Fuel, Phrase> = {
  gasoline: { en: 'Gasoline', pt: 'Gasolina', es: 'Gasolina' },
  diesel: { en: 'Diesel', pt: 'Diesel', es: 'Diésel' },
  flex: { en: 'Flex fuel', pt: 'Flex', es: 'Flex' },
  ethanol: { en: 'Ethanol', pt: 'Etanol', es: 'Etanol' },
  hybrid: { en: 'Hybrid', pt: 'Híbrido', es: 'Híbrido' },
  electric: { en: 'Electric', pt: 'Elétrico', es: 'Eléctrico' },
  lpg: { en: 'LPG', pt: 'GLP', es: 'GLP' },
  other: { en: 'Other', pt: 'Outro', es: 'Otro' },
}

export const TRANSMISSION_NAMES: Record<Transmission, Phrase> = {
  manual: { en: 'Manual', pt: 'Manual', es: 'Manual' },
  automatic: { en: 'Automatic', pt: 'Automático', es: 'Automático' },
  semi_automatic: { en: 'Semi-automatic', pt: 'Automatizado', es: 'Semiautomático' },
  cvt: { en: 'CVT', pt: 'CVT', es: 'CVT' },
}

export const BODY_STYLE_NAMES: Record<BodyStyle, Phrase> = {
  hatchback: { en: 'Hatchback', pt: 'Hatch', es: 'Hatchback' },
  sedan: { en: 'Sedan', pt: 'Sedã', es: 'Sedán' },
  suv: { en: 'SUV', pt: 'SUV', es: 'SUV' },
  wagon: { en: 'Wagon', pt: 'Perua', es: 'Familiar' },
  pickup: { en: 'Pickup', pt: 'Picape', es: 'Pick-up' },
  coupe: { en: 'Coupe', pt: 'Cupê', es: 'Cupé' },
  convertible: { en: 'Convertible', pt: 'Conversível', es: 'Descapotable' },
  minivan: { en: 'Minivan', pt: 'Minivan', es: 'Monovolumen' },
  van: { en: 'Van', pt: 'Furgão', es: 'Furgoneta' },
  other: { en: 'Other', pt: 'Outra', es: 'Otra' },
}

export const VEHICLE_STATUS_NAMES: Record<VehicleStatus, Phrase> = {
  available: { en: 'Available', pt: 'Disponível', es: 'Disponible' },
  reserved: { en: 'Reserved', pt: 'Reservado', es: 'Reservado' },
  sold: { en: 'Sold', pt: 'Vendido', es: 'Vendido' },
}

/** Makers sell a model up to two years before the year that it is named for. */
export const latestModelYear = (now: Date): number => now.getUTCFullYear() + 2

export const YEAR_AHEAD: Phrase = {
  en: 'No car is of that year yet',
  pt: 'Ainda não há carros desse ano',
  es: 'Aún no hay coches de ese año',
}

/** How a car is named everywhere: "Toyota Corolla 2021". */
export const vehicleTitle = ({ make, model, year }: { make: string; model: string; year: number }): string =>
  `${make} ${model} ${year}`
