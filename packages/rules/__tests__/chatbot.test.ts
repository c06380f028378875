import fc from 'fast-check'
import { asksForPerson, budgetOf, carsFor } from '../src'

const car = (make: string, model: string, price: number, transmission: 'manual' | 'automatic' = 'manual') => ({
  make,
  model,
  price_cents: price * 100,
  fuel: 'gasoline' as const,
  transmission,
})

it.each([
  ['Can I talk to a person?', true],
  ['quero falar com ALGUÉM', true],
  ['Un asesor, por favor', true],
  ['A 7 person SUV', false],
  ['carro para 5 pessoas', false],
])('reads "%s" as asking for a person: %s', (message, expected) => {
  expect(asksForPerson(message)).toBe(expected)
})

it.each([
  ['Up to $25,000', 25_000],
  ['até R$ 85.000,00', 85_000],
  ['unos 18 mil', 18_000],
  ['between 15k and 22.5k', 22_500],
  ['a 2021 RAV4 for 30000', 30_000],
  ['about 2000', 2000],
  ['2020 or newer, under 60,000 miles', null],
  ['até 50 mil km', null],
  ['a Peugeot 208', null],
])('reads the budget in "%s" as %s', (answer, amount) => {
  expect(budgetOf([answer])).toBe(amount && amount * 100)
})

it('offers the named model first, and nothing else of other makes', () => {
  const stock = [car('Honda', 'Civic', 20_000), car('Honda', 'CR-V', 18_000), car('Ford', 'Focus', 19_000, 'automatic')]
  const models = (...answers: string[]) => carsFor(answers, stock).map(({ model }) => model)
  expect(models('a honda crv')).toEqual(['CR-V', 'Civic'])
  expect(models('algo automático', '19 mil')).toEqual(['Focus', 'CR-V'])
  expect(models('anything', '5000')).toEqual([])
})

it('never offers a car over the budget, however the budget is written', () => {
  const stock = fc.array(fc.integer({ min: 1000, max: 900_000 }).map((price) => car('Fiat', 'Uno', price)))
  fc.assert(
    fc.property(
      stock,
      fc.integer({ min: 2200, max: 900_000 }),
      fc.constantFrom('en-US', 'pt-BR', 'es-ES', 'pt-PT'),
      (cars, budget, locale) => {
        const offered = carsFor(['an Uno', budget.toLocaleString(locale)], cars)
        expect(offered).toHaveLength(Math.min(3, cars.filter(({ price_cents }) => price_cents <= budget * 100).length))
        expect(offered.every(({ price_cents }) => price_cents <= budget * 100)).toBe(true)
      },
    ),
    { seed: 1 },
  )
})
