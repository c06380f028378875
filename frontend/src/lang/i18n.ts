import type { PhraseValues } from '@forecourt/contract'
import type { Language, Phrase } from '@forecourt/rules'

/**
 * Words a phrase.
 * The app's translator would cost the first load a seventh of its budget, and ship the forms' texts with it.
 */
export const word = (language: Language, phrase: Phrase, values: PhraseValues = {}): string =>
  phrase[language].replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]))
