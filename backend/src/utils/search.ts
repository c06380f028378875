import { queryTerms } from '@forecourt/rules'

/** The filter for rows whose `field` holds every word of a search. The longest leads, since the index is read by the first. */
export const matching = (field: string, search = ''): Record<string, { $all: string[] }> => {
  const terms = queryTerms(search).sort((one, other) => other.length - one.length)
  return search ? { [field]: { $all: terms } } : {}
}
