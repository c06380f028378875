import { createTranslator, type PhraseKey, type PhraseValues } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import { currentLanguage } from '@/stores/session'
import type { catalogue } from './catalogue'
import { firstTexts } from './firstTexts'

export type TextKey = PhraseKey<typeof catalogue>

let translator = createTranslator(firstTexts)

/** Takes in the whole catalogue, which a browser fetches after Sign in. */
export const setTexts = (texts: typeof catalogue): void => {
  translator = createTranslator(texts)
}

/** A phrase in a given language, for what customers read. */
export const translate = (language: Language, key: TextKey, values?: PhraseValues): string =>
  translator(language, key, values)

/** A phrase in the user's language. Call it while drawing, not at import, since the language can change. */
export const t = (key: TextKey, values?: PhraseValues): string => translate(currentLanguage(), key, values)
