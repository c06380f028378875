import { MINUTE, queryTerms } from '@forecourt/rules'
import { LRUCache } from 'lru-cache'
import type { Model } from 'mongoose'

/** An index of the keys in `field`, and the part of it that is searched. */
export interface SearchIndex {
  model: Pick<Model<unknown>, 'collection'>
  hint: string
  field: string
  within: object
}

/** Up to this many rows, checking them all costs less than looking for a rarer key. */
const FEW_ROWS = 100
const MOST_TRIES = 4

/** It only chooses among keys that give the same answer, so it may be old. */
const rare = new LRUCache<string, boolean, [SearchIndex, string[]]>({
  max: 10_000,
  ttl: 10 * MINUTE,
  ignoreFetchAbort: true,
  fetchMethod: async (_name, _stale, { context: [{ model, hint, field, within }, keys] }) =>
    !(await model.collection.findOne(
      { ...within, [field]: { $in: keys } },
      { hint, skip: FEW_ROWS, projection: { _id: 1 } },
    )),
})

/** Of some ways to look up the same rows, the first that leaves few to check; failing that, the very first. */
export const rarest = async (index: SearchIndex, ways: string[][]): Promise<string[]> => {
  for (const keys of ways.length > 1 ? ways.slice(0, MOST_TRIES) : []) {
    if (await rare.fetch(JSON.stringify([index.hint, index.within, keys]), { context: [index, keys] })) {
      return keys
    }
  }
  return ways[0] ?? []
}

/** The filter for the rows of an index that hold every word of a search. The database reads the index by the first. */
export const matching = async (index: SearchIndex, search = ''): Promise<object> => {
  const terms = queryTerms(search).sort((one, other) => other.length - one.length)
  const first = await rarest(
    index,
    terms.map((term) => [term]),
  )
  return { ...index.within, ...(search && { [index.field]: { $all: [...new Set([...first, ...terms])] } }) }
}
