import DataLoader from 'dataloader'
import type { Model } from 'mongoose'
import { inTransaction } from './transaction'

/** Gives the rows that have some ids, whatever their business. Requests may share a row, so none may change one. */
export type BatchedRead<Row> = (ids: string[]) => Promise<Row[]>

/**
 * Reads rows by id, with one query for all the requests that ask at the same moment.
 * The query starts after the last of them has asked and nothing is kept, so every answer is fresh.
 *
 * Speed target: a signed-in list may cost twice one bare query, yet it also reads its member and
 * the cars or leads it names.
 */
export const createBatchedRead = <Row extends { _id: string }>(
  model: Model<Row>,
  select?: string | Record<string, unknown>,
): BatchedRead<Row> => {
  const read = (ids: string[]): Promise<Row[]> =>
    model
      .find({ _id: { $in: [...new Set(ids)] } }, select)
      .batchSize(ids.length + 1)
      .lean<Row[]>()
      .exec()

  const readTogether = async (requests: readonly string[][]): Promise<Row[][]> => {
    const rows = await read(requests.flat())
    const byId = new Map(rows.map((row) => [row._id, row]))
    return requests.map((ids) => [...new Set(ids)].flatMap((id) => byId.get(id) ?? []))
  }
  const loader = new DataLoader(readTogether, { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate })

  return async (ids) => {
    if (ids.length === 0) {
      return []
    }
    // A transaction must see its own writes, so it reads by itself.
    return inTransaction() ? read(ids) : loader.load(ids)
  }
}
