export const LANGUAGES = ['en', 'pt', 'es'] as const
export type Language = (typeof LANGUAGES)[number]

/** One text in every language, so that the compiler finds a missing translation. */
export type Phrase = Record<Language, string>

/** The locale that writes numbers and dates for a reader of `language` in `country`. */
export const localeOf = (language: Language, country: string): string => `${language}-${country}`

/** The country of a locale that `localeOf` made. */
export const countryOf = (locale: string): string => locale.slice(-2)
