import fc from 'fast-check'
import { type DateOrder, dateOrderOf, monthOf, monthsUpTo, readDateCell, readMoneyCell } from '../src'
import { check } from './support/arbitraries'

const read = (cell: string, order: DateOrder = 'day_first') =>
  readDateCell(cell, { order, zone: 'UTC', time: '12:00' })?.toISOString().slice(0, 16)

test.each([
  '2024-03-05',
  '2024/3/5',
  '05/03/2024',
  '5.3.24',
  '5-Mar-24',
  'March 5th, 2024',
  '5 de março de 2024',
  '5 marzo 2024',
  '20240305',
  '45356',
])('%s is the fifth of March', (cell) => expect(read(cell)).toBe('2024-03-05T12:00'))

test.each(['2024-03-05 14:30', '5/3/2024, 2:30 PM', '05/03/2024 às 14h30', '2024-03-05T11:30:00.000-03:00'])(
  '%s has its time of day',
  (cell) => expect(read(cell)).toBe('2024-03-05T14:30'),
)

test.each(['31/02/2024', '5/13/2024', 'March 2024', '2024', 'soon', '5/3/2024 25:00', '1/1/0001', '5 3 2024 7'])(
  '%s is no date',
  (cell) => expect(read(cell)).toBeUndefined(),
)

test("a column's own cells say whether the day comes first, and else the country does", () => {
  expect(dateOrderOf(['01/02/2024', '25/02/2024'], 'US')).toBe('day_first')
  expect(dateOrderOf(['01/02/2024', '02/25/2024'], 'BR')).toBe('month_first')
  expect(dateOrderOf(['01/02/2024', '2024-02-25'], 'US')).toBe('month_first')
  expect(dateOrderOf(['01/02/2024'], 'GB')).toBe('day_first')
})

test('a date is read back however a country writes it', () => {
  const days = fc.date({ min: new Date('2000-01-01'), max: new Date('2060-01-01'), noInvalidDate: true })
  const locales = fc.constantFrom('en-US', 'en-GB', 'pt-BR', 'es-MX', 'es-ES')
  check(
    fc.property(days, locales, fc.constantFrom('short', 'medium', 'long'), (day, locale, dateStyle) => {
      const cell = day.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' })
      expect(read(cell, dateOrderOf([cell], locale.slice(3)))).toBe(`${day.toISOString().slice(0, 10)}T12:00`)
    }),
    300,
  )
})

test('an amount is read back however a country writes it', () => {
  const locales = fc.constantFrom('en-US', 'pt-BR', 'es-ES', 'pt-PT', 'de-CH')
  check(
    fc.property(fc.nat(99_999_999_999), locales, fc.constantFrom('USD', 'BRL', 'EUR'), (cents, locale, currency) => {
      const cell = (cents / 100).toLocaleString(locale, { style: 'currency', currency })
      expect(readMoneyCell(cell, currency)).toBe(cents)
    }),
    300,
  )
  expect(['19.000', '19,000', '19000.0'].map((cell) => readMoneyCell(cell, 'USD'))).toEqual(Array(3).fill(1_900_000))
})

test.each(['19k', '45 mil', '-500', '1.9E+04', '19,00,0', '1.234.56,7', 'on request'])('%s is no amount', (cell) =>
  expect(readMoneyCell(cell, 'USD')).toBeNull(),
)

test('months run across a new year and a leap day', () => {
  expect(monthsUpTo('2028-02-29', 3)).toEqual(['2027-12-01', '2028-01-01', '2028-02-01'])
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' })
})
