import { fold, wordsOf } from './search'
import { FUEL_NAMES, type Fuel, type Transmission, TRANSMISSION_NAMES } from './vehicles'

const PERSON_WORDS = new Set([
  'human',
  'person',
  'agent',
  'someone',
  'somebody',
  'seller',
  'salesperson',
  'salesman',
  'saleswoman',
  'representative',
  'operator',
  'manager',
  'humano',
  'pessoa',
  'atendente',
  'alguem',
  'vendedor',
  'vendedora',
  'consultor',
  'consultora',
  'gerente',
  'persona',
  'agente',
  'alguien',
  'asesor',
  'asesora',
  'operador',
])

/** Whether a customer's message asks for a person, in any of the three languages. A "5 person" car does not. */
export const asksForPerson = (message: string): boolean =>
  wordsOf(message).some((word, place, words) => PERSON_WORDS.has(word) && !/^\d+$/.test(words[place - 1] ?? ''))

/** Whole thousands with any separator, or plain digits; then decimals; then the word that follows. */
const AMOUNT = /(?<![\p{L}\d])(\d{1,3}(?:[., ]\d{3})+(?!\d)|\d+)(?:[.,](\d{1,2}))?\s*(\p{L}*)\s*(\p{L}*)/gu
const THOUSANDS = ['k', 'mil', 'thousand', 'grand']
const DISTANCES = /^(km|kms|mi|miles|milhas|millas|(quilo|kilo)met\w+)$/

/** The most that a customer says they would pay, in cents; null when they name no amount. Years and mileages are not amounts. */
export const budgetOf = (answers: string[]): number | null => {
  const amounts = answers
    .flatMap((answer) => [...fold(answer).matchAll(AMOUNT)])
    .flatMap(([, whole = '', decimals = '0', next = '', nextButOne = '']) => {
      const inThousands = THOUSANDS.includes(next)
      const amount = Number(`${whole.replace(/\D/g, '')}.${decimals}`) * (inThousands ? 1000 : 1)
      return amount < 1000 ||
        /^(19|20)\d[1-9]$|^(19\d|20[1-9])0$/.test(whole) ||
        DISTANCES.test(inThousands ? nextButOne : next)
        ? []
        : [amount]
    })
  return amounts.length > 0 ? Math.round(Math.max(...amounts) * 100) : null
}

interface Car {
  make: string
  model: string
  fuel: Fuel
  transmission: Transmission
  price_cents: number
}

/** The cars within a customer's budget that best fit their answers: model, then make, then fuel and gearbox; of equals, the dearer. */
export const carsFor = <Stock extends Car>(answers: string[], stock: Stock[], most = 3): Stock[] => {
  const said = new Set(answers.flatMap((answer) => [...wordsOf(answer), ...wordsOf(answer.replaceAll('-', ''))]))
  const named = (...names: string[]): number =>
    Number(names.some((name) => said.has(wordsOf(name.replaceAll('-', ''))[0] ?? '')))
  const budget = budgetOf(answers) ?? Infinity
  return (
    stock
      .filter(({ price_cents }) => price_cents <= budget)
      .map((car) => ({
        car,
        fit:
          8 * named(car.model) +
          4 * named(car.make) +
          named(...Object.values(FUEL_NAMES[car.fuel])) +
          named(...Object.values(TRANSMISSION_NAMES[car.transmission])),
      }))
      .sort((one, other) => other.fit - one.fit || other.car.price_cents - one.car.price_cents)
      // Once a make or model was named and is in stock, other cars would only be noise.
      .filter(({ fit }, _, [best]) => fit >= 4 || (best?.fit ?? 0) < 4)
      .slice(0, most)
      .map(({ car }) => car)
  )
}
