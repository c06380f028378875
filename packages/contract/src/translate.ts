import type { Language, Phrase } from '@forecourt/rules'
import { I18n } from 'i18n-js'

/** A phrase that depends on `%{count}`. */
export type CountedPhrase = Record<Language, { one: string; other: string }>

/** One area's texts, each with its languages side by side. `%{name}` stands for a value. */
export type Phrases = Record<string, Phrase | CountedPhrase>

/** The keys of a catalogue of areas: "stock.title". */
export type PhraseKey<Catalogue> = {
  [Area in keyof Catalogue & string]: `${Area}.${keyof Catalogue[Area] & string}`
}[keyof Catalogue & string]

export type PhraseValues = Record<string, string | number>

const mapValues = <From, To>(record: Record<string, From>, change: (value: From) => To): Record<string, To> =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]))

/**
 * In one pass: i18n-js's own goes placeholder by placeholder, and would fill in those that a
 * customer had typed as their name.
 */
const fillIn = (text: string, values: PhraseValues): string =>
  text.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder))

/** Makes the function that words a catalogue's keys, which the compiler checks. */
export const createTranslator = <Catalogue extends Record<string, Phrases>>(
  catalogue: Catalogue,
): ((language: Language, key: PhraseKey<Catalogue>, values?: PhraseValues) => string) => {
  const i18n = new I18n()
  i18n.interpolate = (_i18n, text, values) => fillIn(text, values as PhraseValues)
  return (language, key, values = {}) => {
    const [area = '', name = ''] = key.split('.')
    const phrase = catalogue[area]?.[name]?.[language]
    // Speed target: signed-in lists, which word a phrase for each row. Only a counted one needs i18n-js to find it.
    if (typeof phrase === 'string') {
      return fillIn(phrase, values)
    }
    // A language is taken in when it is first spoken, so that the app's start pays for only one.
    i18n.translations[language] ??= mapValues(catalogue, (phrases) => mapValues(phrases, (each) => each[language]))
    return i18n.t(key, { ...values, locale: language })
  }
}
