import fc from 'fast-check'
import { holdsOnlyPhones, readPhoneCells } from '../src'
import { check } from './support/arbitraries'

const read = (text: string, country = 'US') => readPhoneCells([{ text, label: '' }], country)

test.each([
  '2025550143.0',
  '2025550143,00',
  '2,025,550,143',
  '2.025.550.143',
  '2.025550143E+09',
  '202/555-0143',
  '202.555.0143',
  'Cell: 202 555 0143',
  '202-555-0143 x12',
])('%s is one phone', (text) => expect(read(text)).toEqual({ phones: ['+12025550143'] }))

test.each([' ::: ', ' / ', '/', '; ', ', ', '\n', ' or ', ' ', ' - '])(
  'phones with %j between them are both read',
  (between) => {
    expect(read(`(202) 555-0143${between}(202) 555-0144`).phones).toEqual(['+12025550143', '+12025550144'])
  },
)

test('the mobile comes first, by its label or by its digits, and a fax never comes', () => {
  expect(read('(31) 3888-7777 / (31) 98888-7777', 'BR').phones).toEqual(['+5531988887777', '+553138887777'])
  expect(read('Fax 202 555 0199; home 202 555 0111; cell 202 555 0112').phones).toEqual([
    '+12025550112',
    '+12025550111',
  ])
  expect(readPhoneCells([{ text: '2025550199', label: 'Work Fax' }], 'US')).toEqual({
    phones: [],
    fault: { kind: 'fax', text: '' },
  })
})

test.each([
  ['2.02555E+09', 'US'],
  ['5,53199E+12', 'BR'],
  ['5531990000000', 'BR'],
  ['2E+09', 'US'],
])('%s has lost digits', (text, country) => {
  expect(read(text, country)).toEqual({ phones: [], fault: { kind: 'mangled', text } })
})

test('a number that a spreadsheet shortened never becomes another number', () => {
  check(
    fc.property(
      fc.integer({ min: 5_531_980_000_000, max: 5_531_999_999_999 }),
      fc.integer({ min: 0, max: 12 }),
      fc.constantFrom('.', ','),
      (phone, decimals, mark) => {
        const { phones } = read(phone.toExponential(decimals).toUpperCase().replace('.', mark), 'BR')
        expect(phones.filter((found) => found !== `+${phone}`)).toEqual([])
      },
    ),
    500,
  )
})

test('an area code from a column of its own goes before each phone that lacks one', () => {
  const cell = { text: '98888-7777 / (11) 97777-6666 / 4004-1234', label: '', prefix: '31' }
  expect(readPhoneCells([cell], 'BR').phones).toEqual(['+5531988887777', '+5511977776666', '+553140041234'])
})

test.each([
  ['(202) 555-0143 / 2025550144.0', true],
  ['202-555-0143 x12', false],
  ['202-555-0143 #12', false],
  ['2025550143, 12', false],
  ['2025550143 (ask for Ana)', false],
  ['2025550143 / 555', false],
])('%s holds only phones: %s', (text, expected) => expect(holdsOnlyPhones({ text, label: '' }, 'US')).toBe(expected))
