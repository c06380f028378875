import { getLocales } from 'expo-localization'

/** The device's languages, the preferred one first, as codes such as "pt". */
export const deviceLanguages = (): (string | null | undefined)[] => getLocales().map(({ languageCode }) => languageCode)
