import fc from 'fast-check'
import { after, CHAT_APPS, chatLink, fillReply, isChatPattern, MINUTE, nextOpenInstant, openTimeAgo } from '../src'

const RUNS = { seed: 1, numRuns: 100 }
const facts = { name: 'Ana Maria Example', car: '2021 Corolla', seller: 'Sam Seller', business: 'Test Motors' }

it('fills in first names and the car, and does without those that are unknown', () => {
  expect(fillReply('Hi {name}, {seller} at {business}: the {car} {other}', facts, 'en')).toBe(
    'Hi Ana, Sam at Test Motors: the 2021 Corolla {other}',
  )
  expect(fillReply('Olá, {name}! O {car}', { ...facts, name: '+1 202 555 0143', car: undefined }, 'pt')).toBe(
    'Olá! O carro',
  )
})

it('never reads what people typed as a blank or a pattern', () => {
  const typed = fc.array(fc.constantFrom('{name}', '{car}', '$&', '$1', '%{x}', 'a'), { minLength: 1 })
  fc.assert(
    fc.property(typed, (parts) => {
      const car = parts.join('')
      expect(fillReply('[{car}] {name}', { ...facts, car }, 'en')).toBe(`[${car}] Ana`)
    }),
    RUNS,
  )
})

it('carries any text whole in a chat link, to the same host', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.constantFrom(...CHAT_APPS), (text, { pattern }) => {
      const link = new URL(chatLink(pattern, '+12025550143', `${text}{phone}&x=#`))
      expect(isChatPattern(pattern)).toBe(true)
      expect(link.host).toBe(new URL(pattern).host)
      expect(link.pathname).toContain('12025550143')
      expect(link.searchParams.get('text')).toBe(`${text}{phone}&x=#`)
    }),
    RUNS,
  )
})

it.each([
  'javascript://x/{phone}{text}',
  'http://chat.example/{phone}?t={text}',
  'intent://send/{phone}?t={text}',
  'https://{text}.example/{phone}',
  'https://chat.example{phone}/{text}',
  'https://chat.example/{phone}',
])('refuses the link %s', (pattern) => expect(isChatPattern(pattern)).toBe(false))

it('counts back through opening hours alone, also where they overlap or the clocks change', () => {
  const zone = 'America/New_York'
  const openings = [0, 1, 5].flatMap((weekday) => [
    { weekday, start_time: '09:00', end_time: '12:00', slot_minutes: 60 },
    { weekday, start_time: '11:00', end_time: '14:00', slot_minutes: 60 },
  ])
  const hour = (count: number) => after(new Date('2027-03-11T00:00:00Z'), count * 60 * MINUTE)
  const isOpen = Array.from(
    { length: 170 },
    (_, count) => +nextOpenInstant(hour(count), openings, zone) === +hour(count),
  )
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 170 }), fc.integer({ min: 1, max: 10 }), (now, hours) => {
      const openHours = isOpen.flatMap((open, count) => (open && count < now ? [count] : []))
      expect(openTimeAgo(hour(now), hours * 60 * MINUTE, openings, zone)).toEqual(hour(openHours.at(-hours)!))
    }),
    RUNS,
  )
})
