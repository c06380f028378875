import { createTranslator, type PhraseKey, type PhraseValues } from '@forecourt/contract'
import { currentLanguage } from '@/stores/session'
import { catalogue } from './catalogue'

export type TextKey = PhraseKey<typeof catalogue>

/** A phrase in a given language, for what customers read. */
export const translate = createTranslator(catalogue)

/** A phrase in the user's language. Call it while drawing, not at import, since the language can change. */
export const t = (key: TextKey, values?: PhraseValues): string => translate(currentLanguage(), key, values)
