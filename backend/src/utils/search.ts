import { queryTerms } from '@forecourt/rules'

/** The filter for the rows whose `field` holds every word of a search; none for an empty search. */
export const matching = (field: string, search = ''): object => {
  // The database reads its index by the first word, and the longest is likely to be the rarest.
  const terms = queryTerms(search).sort((one, other) => other.length - one.length)
  return search ? { [field]: { $all: terms } } : {}
}
