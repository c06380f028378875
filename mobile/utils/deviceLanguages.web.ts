/**
 * Asked of the browser itself, since expo-localization would first work out each language's number
 * formats, which slows the start.
 */
export const deviceLanguages = (): (string | undefined)[] => navigator.languages.map((tag) => tag.split('-')[0])
