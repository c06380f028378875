import { emojiName } from './emoji'
import { fontFor, mainFontFor } from './fonts'

let segmenter: Intl.Segmenter | undefined

/** A text's characters as a reader counts them: a flag or a family is one. */
export const charactersOf = (text: string): string[] => {
  segmenter ??= new Intl.Segmenter()
  return Array.from(segmenter.segment(text), ({ segment }) => segment)
}

/** Control characters show nothing, and loose accents could be piled up without end. */
const NEVER_DRAWN = /[\p{Cc}\p{Cf}\p{Cs}\p{M}\uFFFD]/gu

/** A character as it is drawn, which may be its plain form ("Ａ" is "A"); null when no font has it. */
const drawnForm = (character: string): string | null => {
  if (/^\s+$/.test(character)) {
    return ' '
  }
  if (emojiName(character)) {
    return character
  }
  const typed = character.replace(NEVER_DRAWN, '')
  if ([...typed].every(mainFontFor)) {
    return typed
  }
  const plain = character.normalize('NFKC').replace(NEVER_DRAWN, '')
  return [...plain].every(fontFor) ? plain : null
}

/** The characters of a text that cannot be drawn, each once. */
export const undrawable = (text: string): string => {
  const missing = charactersOf(text.normalize()).filter((character) => drawnForm(character) === null)
  return [...new Set(missing)].join('')
}

/** What can be drawn of a text. Empty when only the punctuation between missing words is left. */
export const drawable = (text: string): string => {
  const forms = charactersOf(text.normalize()).map(drawnForm)
  const kept = forms.join('').replace(/ +/g, ' ').trim()
  return forms.includes(null) && /^[\p{P} ]*$/u.test(kept) ? '' : kept
}
