import { carKeys, type FindableCar, wholeKeys } from './carSearch'
import { BODY_STYLE_WORDS, FUEL_WORDS, MAKE_NICKNAMES, TRANSMISSION_WORDS } from './carWords'
import { budgetOf, withoutPhones } from './chatAmounts'
import { fold, wordsOf } from './search'

const setOf = (words: string): Set<string> => new Set(wordsOf(words))

/** Makes and models that are also ordinary words in one of the three languages. */
const EVERYDAY_NAMES = setOf(`
  up fit go one city life soul focus escape edge note smart mini seat cross grand sport max plus land range model
  classic idea transit express journey pilot space town country new great wall van wagon cargo family weekend
  uno punto fiesta rio leon santa fe de la el mil linea strada sol ideal pronto carro auto modelo real`)

/** What surrounds a name in an answer that says nothing else: "I want a Fit, please". */
const FILLER = setOf(`
  i d m am want like would looking for a an the please maybe or under about k
  eu quero queria procuro um uma o ou por favor ate mil busco quiero un una el hasta`)

/** Ordinary phrases that hold a name, even beside its make: "a VW up to 30k", "a 4 door Audi". */
const IDIOMS =
  /\bup (?:to|until)\b|\bfits? (?:my|our|the|all|in|\d)\b|\b\d[ -]?(?:doors?|seats?|seater|rows?|portas|puertas|lugares|plazas)\b/g

/** In Spanish, "auto" is any car. */
const TRAITS = new Set(
  [FUEL_WORDS, TRANSMISSION_WORDS, BODY_STYLE_WORDS]
    .flatMap((words) => Object.values(words).flat())
    .filter((word) => word !== 'auto'),
)

/** A round number or a year is a model only beside its make. */
const isEveryday = (key: string): boolean => EVERYDAY_NAMES.has(key) || /^(\d*00|(19|20)\d\d)$/.test(key)

/** A version that people use as the car's name: "c200", "320d". */
const VERSION_NAME = /^([a-z]\d{3}[a-z]?|\d{3}[a-z])$/

const clausesOf = (answers: string[]): string[] =>
  answers.flatMap((answer) =>
    withoutPhones(fold(answer))
      .replace(IDIOMS, ',')
      .split(/[;!?\n]|[.,](?!\d)/),
  )

/** The whole words of a customer's answers that could name a car, as a search would look them up. */
export const keysSaid = (answers: string[]): string[] => {
  const keys = clausesOf(answers).flatMap(wholeKeys)
  const nicknames = MAKE_NICKNAMES.filter((names) => names.some((name) => keys.includes(name))).flat()
  return [...new Set([...keys, ...nicknames])].filter((key) => !FILLER.has(key))
}

/** The words that were a clause by themselves, amounts aside. */
const saidAlone = (answers: string[]): string[] =>
  clausesOf(answers).flatMap((clause) => {
    const words = wordsOf(clause).filter((word) => !FILLER.has(word))
    const names = words.length > 1 ? words.filter((word) => !/^\d/.test(word)) : words
    return names.length === 1 ? names : []
  })

const MODEL_POINTS = 16
const MAKE_POINTS = 8

/** Scores cars by a customer's answers: for the model, for the make, and a point for each of fuel, gearbox and body. */
const scorer = (answers: string[]): ((car: FindableCar) => number) => {
  const said = new Set(keysSaid(answers))
  const alone = saidAlone(answers)
  const traits = [...said].filter((key) => TRAITS.has(key))
  const heardOf = (name: string): string[] => wholeKeys(name).filter((key) => said.has(key))
  const isClear = (key: string): boolean => !isEveryday(key) || alone.includes(key)

  return (car) => {
    const make = heardOf(car.make)
    const model = [...heardOf(car.model), ...heardOf(car.version).filter((key) => VERSION_NAME.test(key))]
    const hasBoth = make.length > 0 && model.length > 0
    const keys = carKeys(car)
    return (
      (hasBoth || model.some(isClear) ? MODEL_POINTS : 0) +
      (hasBoth || make.some(isClear) ? MAKE_POINTS : 0) +
      traits.filter((trait) => keys.includes(trait)).length
    )
  }
}

/** The cars within a customer's budget that best fit their answers; of equals, the dearer. */
export const carsFor = <Car extends FindableCar & { price_cents: number }>(
  answers: string[],
  stock: Car[],
  most = 3,
): Car[] => {
  const models = stock.map(({ model }) => model)
  const budget = budgetOf(answers, models) ?? Infinity
  const scoreOf = scorer(answers)
  const ranked = stock
    .filter(({ price_cents }) => price_cents <= budget)
    .map((car) => ({ car, score: scoreOf(car) }))
    .sort((one, other) => other.score - one.score || other.car.price_cents - one.car.price_cents)
  // Once a make or model was named and is in stock, other cars would only be noise.
  const named = ranked.filter(({ score }) => score >= MAKE_POINTS)
  return (named.length > 0 ? named : ranked).slice(0, most).map(({ car }) => car)
}
