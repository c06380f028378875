import fc from 'fast-check'
import { type CountryCode, getExampleNumber } from 'libphonenumber-js/max'
import examples from 'libphonenumber-js/mobile/examples'
import { COUNTRIES, formatPhone, normalizePhone } from '../src'
import { check } from './support/arbitraries'

test.each([
  [
    'C1',
    'US',
    '+12025550143',
    [
      '2025550143',
      '(202) 555-0143',
      '+1 202 555 0143',
      '1-202-555-0143',
      '\u202A+1 (202) 555\u20110143\u202C',
      'tel:+12025550143',
    ],
  ],
  [
    'C2',
    'BR',
    '+5531988887777',
    [
      '(31) 98888-7777',
      '+55 31 8888-7777',
      '031 98888-7777',
      '31 8888-7777',
      '5531988887777',
      '553188887777',
      '0 21 31 98888-7777',
    ],
  ],
  ['C2 landline', 'BR', '+553138887777', ['(31) 3888-7777', '+55 31 3888-7777']],
  ['area code 55', 'BR', '+5555988887777', ['(55) 98888-7777', '55 8888-7777', '555588887777']],
  ['mobile', 'AR', '+5491123456789', ['+54 9 11 2345-6789', '011 15-2345-6789', '5491123456789']],
  ['landline', 'AR', '+541143215678', ['11 4321-5678', '011 4321-5678', '+54 11 4321-5678']],
  ['free call', 'AR', '+548001234567', ['0800 123 4567']],
  ['mobile', 'MX', '+522221234567', ['222 123 4567', '+52 222 123 4567', '+52 1 222 123 4567', '5212221234567']],
  ['from abroad', 'PT', '+5531988887777', ['+55 31 8888-7777', '0055 31 98888-7777']],
])('%s: in %s these all are %s', (_case, country, stored, spellings) => {
  expect(spellings.map((typed) => normalizePhone(typed, country))).toEqual(spellings.map(() => stored))
})

test.each(['', 'call me', '555-0143', '+1 202 555 01', '+999 123456789', '0'.repeat(400)])(
  'text %# is no phone',
  (typed) => {
    expect(normalizePhone(typed, 'US')).toBeNull()
  },
)

test('a mobile of any country is one number, typed at home or from anywhere', () => {
  const countries = fc.constantFrom(...COUNTRIES)
  check(
    fc.property(countries, countries, (home, abroad) => {
      const phone = getExampleNumber(home as CountryCode, examples)!
      expect(normalizePhone(phone.formatNational(), home)).toBe(phone.number)
      expect(normalizePhone(formatPhone(phone.number), abroad)).toBe(phone.number)
    }),
    500,
  )
})

test('a stored number is stored as itself', () => {
  check(
    fc.property(
      fc.constantFrom('US', 'BR', 'AR', 'MX', 'ES'),
      fc.stringMatching(/^[1-9]\d{8,11}$/),
      (country, typed) => {
        const stored = normalizePhone(typed, country)
        expect(stored && normalizePhone(stored, 'US')).toBe(stored)
      },
    ),
    1000,
  )
})
