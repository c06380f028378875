import type { Phrase } from './language'

export const FUELS = ['gasoline', 'diesel', 'flex', 'ethanol', 'hybrid', 'electric', 'lpg', 'other'] as const
export type Fuel = (typeof FUELS)[number]

export const TRANSMISSIONS = ['manual', 'automatic', 'semi_automatic', 'cvt'] as const
export type Transmission = (typeof TRANSMISSIONS)[number]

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

export const VEHICLE_STATUS_NAMES: Record<VehicleStatus, Phrase> = {
  available: { en: 'Available', pt: 'Disponível', es: 'Disponible' },
  reserved: { en: 'Reserved', pt: 'Reservado', es: 'Reservado' },
  sold: { en: 'Sold', pt: 'Vendido', es: 'Vendido' },
}

/** How a car is named everywhere: "Toyota Corolla 2021". */
export const vehicleTitle = ({ make, model, year }: { make: string; model: string; year: number }): string =>
  `${make} ${model} ${year}`
