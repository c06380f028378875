import { BODY_STYLE_WORDS, FUEL_WORDS, TRANSMISSION_WORDS } from './carWords'
import { fold, wordsOf } from './search'
import type { BodyStyle, Fuel, Transmission, VehicleStatus } from './vehicles'

/** The first of `values` that a cell names, among any other words. */
const firstNamed = <Value extends string>(
  cell: string,
  values: Value[],
  names: Record<Value, string[]>,
): Value | null => {
  const spaced = (text: string): string => ` ${wordsOf(text).join(' ')} `
  return values.find((value) => names[value].some((name) => spaced(cell).includes(spaced(name)))) ?? null
}

/** The fuel that a cell names. One that names two is what a car on both is called: "Petrol/Electric" is a hybrid. */
export const readFuelCell = (cell: string): Fuel | null => {
  const names = (fuel: Fuel): boolean => firstNamed(cell, [fuel], FUEL_WORDS) !== null
  if (names('electric') && (names('gasoline') || names('diesel'))) {
    return 'hybrid'
  }
  if (names('ethanol') && names('gasoline')) {
    return 'flex'
  }
  return firstNamed(cell, ['hybrid', 'flex', 'lpg', 'diesel', 'ethanol', 'electric', 'gasoline', 'other'], FUEL_WORDS)
}

const GEARBOX_NAMES: Record<Transmission, string[]> = {
  cvt: [...TRANSMISSION_WORDS.cvt, 'continuously variable'],
  semi_automatic: [...TRANSMISSION_WORDS.semi_automatic, 'semi', 'semiauto', 'automated'],
  automatic: [...TRANSMISSION_WORDS.automatic, 'aut', 'at', 'a/t'],
  manual: [...TRANSMISSION_WORDS.manual, 'man', 'mec', 'mt', 'm/t'],
}

/** The gearbox that a cell names: "Semi-Auto", "6-speed manual", "Aut.". */
export const readTransmissionCell = (cell: string): Transmission | null =>
  firstNamed(cell, ['cvt', 'semi_automatic', 'automatic', 'manual'], GEARBOX_NAMES)

/** The body style that a cell names. */
export const readBodyStyleCell = (cell: string): BodyStyle | null =>
  firstNamed(
    cell,
    ['convertible', 'suv', 'pickup', 'minivan', 'van', 'wagon', 'hatchback', 'coupe', 'sedan', 'other'],
    BODY_STYLE_WORDS,
  )

const STATUS_NAMES: Record<VehicleStatus, string[]> = {
  available: ['available', 'not sold', 'nao vendido', 'no vendido'],
  sold: ['sold', 'vendido', 'vendida'],
  reserved: ['reserved', 'reservado', 'reservada'],
}

/** The status that a cell names; a car is available unless it says otherwise. */
export const readStatusCell = (cell: string): VehicleStatus =>
  firstNamed(cell, ['available', 'sold', 'reserved'], STATUS_NAMES) ?? 'available'

/** "2019", "2019.0" and "2019 (69)"; or the year of making and then the model's, as in "2019/2020" and "2019/20". */
const YEAR = /^(\d{4})(?:[.,]0+|\s*\(.*\)|\s*[/-]\s*(?:\d\d)?(\d\d))?$/

/** The model year that a cell gives. */
export const readYearCell = (cell: string): number | null => {
  const [, first, secondEnd] = YEAR.exec(cell) ?? []
  if (!first) {
    return null
  }
  // In Britain, "2019/69" gives the plate's age after the year.
  const isNextYear = Number(secondEnd) === (Number(first) + 1) % 100
  return Number(first) + (isNextYear ? 1 : 0)
}

/** Thousands come in threes, so a mark before one or two last digits can only start a fraction. */
const DISTANCE = /^(\d{1,7}|[1-9]\d{0,2}(?:[.,\s'’]\d{3}){1,2})(?:[.,](\d{1,2}))?\s*(k\b|mil\b)?\s*([a-z]*)\.?$/

/** The unit of distance that a text names, such as a header or the end of a cell. */
export const distanceUnitIn = (text: string): 'km' | 'mi' | null => {
  const names = (pattern: RegExp): boolean => wordsOf(text).some((word) => pattern.test(word))
  if (names(/^(kms?|(kilo|quilo)met(er|re|ro)s?)$/)) {
    return 'km'
  }
  return names(/^(mi|miles|milhas|millas)$/) ? 'mi' : null
}

/** The mileage that a cell gives, and its unit if it says: "38,852", "38.852 km", "39k". */
export const readMileageCell = (cell: string): { distance: number; unit: 'km' | 'mi' | null } | null => {
  const [, whole, fraction = '0', thousands, unitText = ''] = DISTANCE.exec(fold(cell)) ?? []
  const unit = distanceUnitIn(unitText)
  if (!whole || (unitText && !unit)) {
    return null
  }
  const figure = Number(`${whole.replace(/\D/g, '')}.${fraction}`)
  return { distance: Math.round(thousands ? figure * 1000 : figure), unit }
}
