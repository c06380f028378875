import type { Language, Phrase } from './language'

/** What a saved reply can have filled in, each written in braces: `{name}`. */
export const REPLY_BLANKS = ['name', 'car', 'seller', 'business'] as const

export interface ReplyFacts {
  /** The customer's whole name. */
  name: string
  /** Undefined when they want no car in particular. */
  car: string | undefined
  /** The whole name of the member who is writing. */
  seller: string
  business: string
}

const ANY_CAR: Phrase = { en: 'car', pt: 'carro', es: 'coche' }
const BLANK = new RegExp(`(,? ?)\\{(${REPLY_BLANKS.join('|')})\\}`, 'g')

/** Empty for a customer who is known only by a phone or an e-mail. */
const firstNameOf = (name: string): string => {
  const [first = ''] = name.trim().split(/\s+/)
  return /[\d@]/.test(first) ? '' : first.replace(/,$/, '')
}

/** Fills in a saved reply. It goes through the text once, so braces in a customer's name stay as they are. */
export const fillReply = (text: string, facts: ReplyFacts, language: Language): string => {
  const values = {
    name: firstNameOf(facts.name),
    car: facts.car ?? ANY_CAR[language],
    seller: firstNameOf(facts.seller),
    business: facts.business,
  }
  // An empty value takes the comma and the space before it along: "Hi {name}!" becomes "Hi!".
  return text.replace(BLANK, (_blank, before: string, key: keyof ReplyFacts) => values[key] && before + values[key])
}
