import { BODY_STYLE_WORDS, FUEL_WORDS, MAKE_NICKNAMES, TRANSMISSION_WORDS } from './carWords'
import { fold, wordsOf } from './search'
import type { BodyStyle, Fuel, Transmission } from './vehicles'

/** What anyone can find a car by. */
export interface FindableCar {
  make: string
  model: string
  version: string
  year: number
  color: string
  fuel: Fuel
  transmission: Transmission
  body_style: BodyStyle | null
}

/** The words that a whole family of models shares, as in "C Class" and "Série 3", each with its English form. */
const FAMILIES = new Map([
  ['clas', 'class'],
  ['class', 'class'],
  ['classe', 'class'],
  ['clase', 'class'],
  ['seri', 'series'],
  ['serie', 'series'],
  ['series', 'series'],
])

/** An engine's size stays whole, so that "2 Series" is not found in "2.0". */
const WORD = /\d\.\d(?!\d)|[\p{L}\p{N}]+/gu
const LETTERS_OR_NUMBER = /\d\.\d(?!\d)|\p{L}+|\p{N}+/gu
const HYPHEN_AT_ONE_LETTER = /(?<=\b[a-z])-(?!clas|seri)|(?<!clas\w*|seri\w*)-(?=[a-z]\b)/g
const MOST_PIECES_JOINED = 4

const tidy = (text: string): string =>
  fold(text)
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/['’]/g, '')

/** The words of a text as they are typed, with "CR-V" as "crv". */
const typedWords = (text: string): string[] => tidy(text).replace(HYPHEN_AT_ONE_LETTER, '').match(WORD) ?? []

/** Makes one key of a family and its letter or digit, so that "c class" and "classe c" are both "class c". */
const withFamiliesJoined = (words: string[]): string[] => {
  const joined = [...words]
  for (const [place, word] of words.entries()) {
    const family = FAMILIES.get(word)
    if (family) {
      const member = [place - 1, place + 1].find((beside) => joined[beside]?.length === 1)
      joined[place] = family
      if (member !== undefined) {
        joined[member] = `${family} ${words[member]}`
      }
    }
  }
  return joined
}

const startsOf = (word: string, shortest: number): string[] =>
  Array.from(word, (_, end) => word.slice(0, end + 1)).filter((start) => start.length >= shortest)

/** A word, and its starts while it is being typed. A number is never cut, so that "C 200" is not a C of 2008. */
const withStarts = (word: string, shortest: number): string[] => {
  const endsInsideNumber = (start: string): boolean => /[\d.]$/.test(start) && /[\d.]/.test(word[start.length] ?? '')
  return [word, ...startsOf(word, shortest).filter((start) => !endsInsideNumber(start))]
}

/** Every run of neighbouring pieces as one word: "C 200 d" gives "c200", "c200d" and "200d". */
const runsOf = (pieces: string[]): string[] =>
  pieces.flatMap((_, first) => {
    const following = pieces.slice(first, first + MOST_PIECES_JOINED)
    return following.map((__, last) => following.slice(0, last + 1).join(''))
  })

const nameKeys = ({ make, model, version }: FindableCar): string[] => {
  const name = `${make} ${model} ${version}`
  const isOwnWord = (word: string): boolean => !FAMILIES.has(word)
  const words = typedWords(name).filter(isOwnWord)
  const pieces = (tidy(name).match(LETTERS_OR_NUMBER) ?? []).filter(isOwnWord)
  const nicknames = MAKE_NICKNAMES.filter((names) => wordsOf(make).some((word) => names.includes(word))).flat()
  return [
    ...[...words, ...pieces, ...nicknames].flatMap((word) => withStarts(word, 2)),
    ...runsOf(pieces),
    ...withFamiliesJoined(typedWords(model)),
    ...withFamiliesJoined(typedWords(version)),
    ...typedWords(`${make} ${model}`).map((word) => `${word[0]}…`),
  ]
}

/**
 * The keys of a name or a sentence without the starts of words, for finding names in running text: "for" is no Ford.
 */
export const wholeKeys = (text: string): string[] => {
  const pieces = tidy(text).match(LETTERS_OR_NUMBER) ?? []
  const keys = [...withFamiliesJoined(typedWords(text)), ...runsOf(pieces)]
  return [...new Set(keys)].filter((key) => !FAMILIES.has(key) && !/^(.|\d\.?\d)$/.test(key))
}

const traitKeys = ({ fuel, transmission, body_style }: FindableCar): string[] => {
  const fuelNames = fuel === 'other' ? [] : FUEL_WORDS[fuel]
  // To a buyer, any car without a clutch pedal is an automatic.
  const gearboxNames = [
    ...TRANSMISSION_WORDS[transmission],
    ...(transmission === 'manual' ? [] : TRANSMISSION_WORDS.automatic),
  ]
  const bodyNames = body_style && body_style !== 'other' ? BODY_STYLE_WORDS[body_style] : []
  return [
    ...[...fuelNames, ...gearboxNames].flatMap(typedWords).flatMap((word) => withStarts(word, 3)),
    // Whole words only, or "mini" would find every minivan.
    ...bodyNames.flatMap(typedWords),
  ]
}

/** What a car is stored under, so that a search is an exact index look-up. */
export const carKeys = (car: FindableCar): string[] => {
  const colorKeys = typedWords(car.color).flatMap((word) => withStarts(word, 3))
  return [...new Set([...nameKeys(car), String(car.year), ...colorKeys, ...traitKeys(car)])]
}

/** A plate, VIN or stock number as it is compared: without its spaces and dashes. */
export const plainCode = (code: string): string => wordsOf(code).join('')

/** What only the team finds a car by: the start of its plate, stock number or VIN, and the end of its VIN. */
export const carCodeKeys = (car: Record<'plate' | 'vin' | 'stock_number', string | null>): string[] => {
  const keysOf = (code: string): string[] => {
    const pieces = fold(code).match(LETTERS_OR_NUMBER) ?? []
    const forms = [plainCode(code), ...typedWords(code), ...pieces.filter((piece) => piece.length > 2)]
    return forms.flatMap((form) => [form, ...startsOf(form, 2)])
  }
  const vin = plainCode(car.vin ?? '')
  const vinEnds = [4, 5, 6, 7, 8].map((length) => vin.slice(-length))
  const keys = [...keysOf(car.plate ?? ''), ...keysOf(car.stock_number ?? ''), ...startsOf(vin, 4), ...vinEnds]
  return [...new Set(keys)].filter(Boolean)
}

/** What to look up among a car's keys; a car matches when it has them all. */
export const carQueryKeys = (search: string): string[] => {
  const words = typedWords(search)
  // Beside other words a letter is a name, as in "Model S". By itself it is the start of a make or a model.
  if (words.length === 1 && /^\p{L}$/u.test(words.join(''))) {
    return [`${words[0]}…`]
  }
  return [...new Set(withFamiliesJoined(words))]
}

/** Whether a search of the storefront would find a car. A search without a word finds none. */
export const carMatches = (car: FindableCar, search: string): boolean => {
  const wanted = carQueryKeys(search)
  const keys = carKeys(car)
  return wanted.length > 0 && wanted.every((key) => keys.includes(key))
}
