import { formatInstant, formatWallTime, instantAt, weekStartOf } from '../src'

test("zone rules are the package's, however old the runtime's are", () => {
  // British Columbia stopped changing its clocks in 2026.
  const evening = instantAt({ date: '2027-01-10', time: '18:00' }, 'America/Vancouver')
  expect(evening.toISOString()).toBe('2027-01-11T01:00:00.000Z')
  expect(formatInstant(evening, 'time', 'America/Vancouver', 'en-GB')).toBe('18:00')
})

test.each([
  ['en-US', /^3:00\sPM$/],
  ['pt-US', /^3:00\sPM$/],
  ['es-MX', /^3:00\sp\.\s?m\.$/],
  ['en-GB', /^15:00$/],
  ['en-BR', /^15:00$/],
])("the clock of %s is its country's, whatever the language", (locale, written) => {
  expect(formatWallTime('15:00', locale)).toMatch(written)
})

test("a week starts on its country's first day", () => {
  const wednesday = '2027-03-03'
  expect(weekStartOf(wednesday, 'US')).toBe('2027-02-28')
  expect(weekStartOf(wednesday, 'ES')).toBe('2027-03-01')
  expect(weekStartOf(wednesday, 'EG')).toBe('2027-02-27')
  expect(weekStartOf('2027-02-28', 'US')).toBe('2027-02-28')
  expect(weekStartOf('2027-02-28', 'ES')).toBe('2027-02-22')
})
