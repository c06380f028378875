import fc from 'fast-check'
import { currencySymbol, parseTypedMoney, parseTypedNumber, writeTypedMoney, writeTypedNumber } from '../src'

const LOCALES = ['en-US', 'en-IN', 'en-ZA', 'en-CH', 'en-BR', 'pt-BR', 'pt-PT', 'pt-US', 'es-ES', 'es-MX', 'es-AR']
const locale = fc.constantFrom(...LOCALES)

test('1.400,50 in Portuguese is 140050 cents, however often it is saved and reopened', () => {
  let typed = '1.400,50'
  for (let round = 0; round < 3; round++) {
    expect(parseTypedMoney(typed, 'pt-BR')).toBe(140_050)
    typed = writeTypedMoney(140_050, 'pt-BR')
  }
  expect(typed).toBe('1.400,50')
})

test.each([
  ['1400', 'pt-BR', 140_000],
  ['1.400', 'pt-BR', 140_000],
  ['1400,5', 'pt-BR', 140_050],
  [' 21 900 ', 'en-US', 2_190_000],
  ['1,400.50', 'en-US', 140_050],
  ['.5', 'en-US', 50],
  ['19.99', 'en-US', 1999],
  ['1.400,50', 'es-ES', 140_050],
  ['1,400.50', 'es-MX', 140_050],
  ['12,34,567', 'en-IN', 123_456_700],
])('%s in %s is %d cents', (typed, where, cents) => {
  expect(parseTypedMoney(typed, where)).toBe(cents)
})

test.each([
  ['1400.50', 'pt-BR'],
  ['1,400.50', 'pt-BR'],
  ['21,900', 'pt-BR'],
  ['1.40.000', 'pt-BR'],
  ['0.500', 'pt-BR'],
  ['21.900', 'en-US'],
  ['1400,50', 'en-US'],
  ['1.2.3', 'en-US'],
  ['-5', 'en-US'],
  ['1e5', 'en-US'],
  ['12k', 'en-US'],
  ['.', 'en-US'],
  ['', 'en-US'],
  ['9'.repeat(20), 'en-US'],
])('"%s" in %s is refused, not read as another amount', (typed, where) => {
  expect(parseTypedMoney(typed, where)).toBeNull()
})

test('a mileage takes no decimals, and a rate as many as it is allowed', () => {
  expect(LOCALES.map((where) => parseTypedNumber('1.5', where))).toEqual(LOCALES.map(() => null))
  expect(parseTypedNumber('38.400', 'pt-BR')).toBe(38_400)
  expect(parseTypedNumber('1,49', 'pt-BR', 4)).toBe(1.49)
  expect(parseTypedNumber('1,49', 'pt-BR', 1)).toBeNull()
})

test('what is written for a field reads back as the same amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e12 }),
      locale,
      (cents, where) => parseTypedMoney(writeTypedMoney(cents, where), where) === cents,
    ),
    { seed: 1 },
  )
  fc.assert(
    fc.property(
      fc.nat(1e9),
      locale,
      (units, where) => parseTypedNumber(writeTypedNumber(units / 1e4, where), where, 4) === units / 1e4,
    ),
    { seed: 1 },
  )
})

test('an amount written in another language is read as itself or refused', () => {
  fc.assert(
    fc.property(fc.nat(1e9), locale, locale, (cents, writer, reader) => {
      expect([cents, null]).toContain(parseTypedMoney(writeTypedMoney(cents, writer), reader))
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('a currency has its sign', () => {
  expect([currencySymbol('BRL', 'pt-BR'), currencySymbol('EUR', 'es-ES')]).toEqual(['R$', '€'])
})

test.each([
  ['18.500', 'es-UY'],
  ['18.500', 'es-EC'],
  ['18.500', 'en-BR'],
  ['18.500,00', 'en-AR'],
  ['18,500', 'pt-US'],
  ['18,500.00', 'pt-MX'],
])('"%s" in %s is read as that country writes it', (typed, where) => {
  expect(parseTypedMoney(typed, where)).toBe(1_850_000)
})
