import fc from 'fast-check'
import {
  BODY_STYLE_NAMES,
  FUEL_NAMES,
  readBodyStyleCell,
  readFuelCell,
  readMileageCell,
  readTransmissionCell,
  readYearCell,
  TRANSMISSION_NAMES,
} from '../src'
import { check } from './support/arbitraries'

test.each([
  [readFuelCell, FUEL_NAMES],
  [readTransmissionCell, TRANSMISSION_NAMES],
  [readBodyStyleCell, BODY_STYLE_NAMES],
])('every name that the app shows is read back', (read, names) => {
  for (const [value, phrase] of Object.entries(names)) {
    expect(Object.values(phrase).map(read)).toEqual([value, value, value])
  }
})

test.each([
  [readFuelCell, 'Petrol/Electric', 'hybrid'],
  [readFuelCell, 'Álcool/Gasolina', 'flex'],
  [readFuelCell, 'steam', null],
  [readTransmissionCell, '6-Speed A/T', 'automatic'],
  [readTransmissionCell, 'Automático CVT', 'cvt'],
  [readYearCell, '2019/20', 2020],
  [readYearCell, '2019/69', 2019],
  [readYearCell, '19', null],
])('%#: a cell is read as a dealer means it', (read, cell, value) => {
  expect(read(cell)).toBe(value)
})

test('a mileage can be in thousands, and can name its unit', () => {
  expect(['38.5k miles', '45 mil km', '12km', 'low', '-5'].map(readMileageCell)).toEqual([
    { distance: 38_500, unit: 'mi' },
    { distance: 45_000, unit: 'km' },
    { distance: 12, unit: 'km' },
    null,
    null,
  ])
})

test('a mileage is read however its country groups the digits', () => {
  check(
    fc.property(fc.nat(9_999_999), fc.constantFrom('en-US', 'pt-BR', 'es-ES', 'pt-PT', 'de-CH'), (distance, locale) => {
      expect(readMileageCell(distance.toLocaleString(locale))?.distance).toBe(distance)
    }),
  )
})
