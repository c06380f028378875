import fc from 'fast-check'
import { asksForPerson, asksOtherFigure, budgetOf, carsFor, onlyGreets } from '../src'

const car = (make: string, model: string, price: number, transmission: 'manual' | 'automatic' = 'manual') => ({
  make,
  model,
  price_cents: price * 100,
  fuel: 'gasoline' as const,
  transmission,
  version: '',
  year: 2020,
  color: '',
  body_style: null,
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
  ['Ram 1500', null],
  ['a Peugeot 3008', null],
  ['5008', null],
  ['una Silverado 2500', null],
  ['uma Ram 2500 até 300 mil', 300000],
  ['Ram 1500 under $45,000', 45000],
  ['5000 down', null],
  ['I have a down payment of $5,000', null],
  ['5k down and up to 30k', 30000],
  ['tenho 20 mil de entrada', null],
  ['entrada de R$ 15.000, carro até 80 mil', 80000],
  ['un enganche de 50,000', null],
  ['3.000 euros de entrada', null],
  ['1500 a month', null],
  ['parcela de 1.500', null],
  ['5000 pesos al mes', null],
  ['mileage under 60,000', null],
  ['quilometragem até 80.000', null],
  ['menos de 90.000 kilómetros', null],
  ['low mileage under 20k', 20000],
  ['call me on 202 555 0143', null],
  ['2025550143', null],
  ['meu zap (31) 99876-5432', null],
  ['612 345 678', null],
  ['20k, +1 202-555-0143', 20000],
  ['8000', 8000],
  ['entre 5000 y 8000', 8000],
  ['hasta 60 millones', 60000000],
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

it.each([
  ['up to 30k', 'Camry'],
  ['a VW up to 30k', 'Golf'],
  ['something to fit my family', 'Camry'],
  ['a Honda to fit my family', 'Civic'],
  ['a smart car for the city', 'Camry'],
  ['uno que sea barato', 'Camry'],
  ['moro no Rio, quero algo econômico', 'Camry'],
  ['a 4 door car', 'Camry'],
  ['a vw up', 'Up'],
  ['um Up até 30 mil', 'Up'],
  ['I want a Fit', 'Fit'],
  ['rav 4', 'RAV4'],
  ['una clase c', 'C Class'],
  ['Ram 1500', '1500'],
  ['1500', '1500'],
  ['is the 3008 still there?', '3008'],
])('for "%s", offers the %s first', (answer, model) => {
  const names =
    'Toyota:Camry Volkswagen:Golf Honda:Civic Volkswagen:Up Honda:Fit Honda:City Smart:Fortwo Fiat:Uno Kia:Rio Audi:A4 Toyota:RAV4 Mercedes:A_Class Mercedes:C_Class Ram:1500 Peugeot:3008'
  const stock = names.split(' ').map((name, place) => {
    const [make = '', model = ''] = name.replace('_', ' ').split(':')
    return car(make, model, 29_000 - place * 100)
  })
  expect(carsFor([answer], stock)[0]?.model).toBe(model)
})

it('tells a greeting from an answer', () => {
  const greetings = [
    'Hiii',
    'Good morning!',
    'Oi, tudo bem?',
    'boa tarde',
    '¡Buenos días!',
    'Hola, ¿qué tal?',
    '👋',
    '',
  ]
  expect(greetings.filter((message) => !onlyGreets(message))).toEqual([])
  expect(['Hi, a Corolla', 'bom dia, 30 mil', 'no', 'sí'].filter(onlyGreets)).toEqual([])
})

it('knows the questions whose answers are no budget', () => {
  const others = ['How much can you put down?', 'Tem carro na troca?', '¿Cuál es tu teléfono?']
  expect([...others, 'Which car?', 'What budget, or monthly payment?'].filter(asksOtherFigure)).toEqual(others)
})
