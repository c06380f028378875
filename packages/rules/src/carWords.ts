import { fold } from './search'
import {
  BODY_STYLE_NAMES,
  BODY_STYLES,
  type BodyStyle,
  type Fuel,
  FUEL_NAMES,
  FUELS,
  type Transmission,
  TRANSMISSION_NAMES,
  TRANSMISSIONS,
} from './vehicles'
import type { Phrase } from './language'

/** Each value's names in the three languages, followed by what else people call it; all folded. */
const vocabulary = <Value extends string>(
  values: readonly Value[],
  names: Record<Value, Phrase>,
  others: Record<Value, string[]>,
): Record<Value, string[]> => {
  const entries = values.map((value) => [value, [...Object.values(names[value]).map(fold), ...others[value]]])
  return Object.fromEntries(entries)
}

export const FUEL_WORDS: Record<Fuel, string[]> = vocabulary(FUELS, FUEL_NAMES, {
  gasoline: ['petrol', 'gas', 'unleaded', 'nafta', 'bencina'],
  diesel: ['gasoleo', 'gasoil'],
  flex: ['bicombustivel', 'e85'],
  ethanol: ['alcool'],
  hybrid: ['hibrida', 'phev', 'hev'],
  electric: ['eletrica', 'electrica', 'ev', 'bev'],
  lpg: ['gpl', 'autogas'],
  other: [],
})

export const TRANSMISSION_WORDS: Record<Transmission, string[]> = vocabulary(TRANSMISSIONS, TRANSMISSION_NAMES, {
  manual: ['stick', 'mecanico', 'mecanica'],
  automatic: ['auto', 'automatica'],
  semi_automatic: ['semi-auto', 'semiautomatica', 'automatizada', 'dsg', 'dct'],
  cvt: [],
})

export const BODY_STYLE_WORDS: Record<BodyStyle, string[]> = vocabulary(BODY_STYLES, BODY_STYLE_NAMES, {
  sedan: ['saloon', 'berlina'],
  hatchback: [],
  suv: ['crossover', 'todoterreno'],
  wagon: ['estate', 'carrinha', 'ranchera'],
  coupe: [],
  convertible: ['cabriolet', 'cabrio', 'roadster', 'descapotavel'],
  pickup: ['truck', 'caminhonete'],
  minivan: ['mpv', 'monovolume'],
  van: [],
  other: [],
})

/** Names that mean one make. */
export const MAKE_NICKNAMES = [
  ['volkswagen', 'vw', 'volks'],
  ['chevrolet', 'chevy'],
  ['mercedes', 'benz', 'mb'],
]
