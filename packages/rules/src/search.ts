const UNDECOMPOSED: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ð: 'd',
  þ: 'th',
  ς: 'σ',
}

/** Longer words are indexed and looked up by this many first letters. */
const LONGEST_PREFIX = 12

/** Lower-cases a text and drops its accents, the form in which every search compares. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[łøđıßæœðþς]/g, (letter) => UNDECOMPOSED[letter] ?? letter)

/** The folded words of a text. */
export const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? []

/** What to look up among a record's `searchTerms`; a record matches when it has them all. */
export const queryTerms = (query: string): string[] => [
  ...new Set(wordsOf(query).map((word) => word.slice(0, LONGEST_PREFIX))),
]

/** Every start of every word, with "CR-V" also as "crv", so that a search is an exact index look-up. */
export const searchTerms = (...texts: (string | null | undefined)[]): string[] => {
  const text = texts.join(' ')
  const words = [...queryTerms(text), ...queryTerms(text.replace(/[-.'’]/g, ''))]
  return [...new Set(words.flatMap((word) => Array.from({ length: word.length }, (_, end) => word.slice(0, end + 1))))]
}

/** What a name sorts by. It is short enough to travel in a list's cursor. */
export const sortNameOf = (name: string): string => [...fold(name)].slice(0, 24).join('') || ' '
