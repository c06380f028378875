import { carQueryKeys } from '@forecourt/rules'

/**
 * The filter for the cars that a search finds; none for an empty search.
 * Only the team's keys hold the plate and the VIN.
 */
export const matching = (field: 'public_terms' | 'team_terms', search = ''): object => {
  // The database reads its index by the first key, and the longest is likely to be the rarest.
  const keys = carQueryKeys(search).sort((one, other) => other.length - one.length)
  return search ? { [field]: { $all: keys } } : {}
}
