import fc from 'fast-check'
import { fold, queryTerms, searchTerms } from '../src'
import { check } from './support/arbitraries'

const finds = (query: string, text: string) => queryTerms(query).every((term) => searchTerms(text).includes(term))

test.each([
  ['alvaro', 'Álvaro'],
  ['CONCEIÇ', 'Maria da Conceicao'],
  ['lukasz', 'Łukasz'],
  ['strasse', 'Straße'],
  ['istanbul', 'İstanbul'],
  ['crv', 'Honda CR-V'],
  ['cr-v hon', 'Honda CR-V'],
  ['obrien', 'O’Brien'],
  ['ΚΩΣ', 'Κώστας'],
  ['nguyen', 'Nguyễn'],
])('%s finds %s', (query, text) => {
  expect(finds(query, text)).toBe(true)
})

test('every word must match', () => {
  expect(finds('honda civic', 'Honda CR-V')).toBe(false)
})

test('any start of a name finds it, in any case and however its accents are encoded', () => {
  const names = fc.string({ unit: fc.constantFrom(..."abcsÁéçñßøŁıжЙσΣςễ12 -.'"), minLength: 1, maxLength: 40 })
  check(
    fc.property(names, fc.nat(40), (name, end) => {
      const start = name.slice(0, end)
      expect([start, start.toUpperCase(), start.normalize('NFD')].filter((query) => !finds(query, name))).toEqual([])
      expect(fold(fold(name))).toBe(fold(name))
    }),
    300,
  )
})
