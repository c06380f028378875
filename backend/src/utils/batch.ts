import DataLoader from 'dataloader'
import type { Model } from 'mongoose'
import { findRows } from './findRows'
import { inTransaction } from './transaction'

/** Gives the rows that have some ids, whatever their business. Requests may share a row, so none changes one. */
export type Reader<Row> = (ids: string[]) => Promise<Row[]>

/**
 * Reads rows by id. A query costs far more than a row, so reads that are asked for together, by any requests, go as one.
 * It starts after the last of them was asked for and nothing is kept, so each is as fresh as its own would be.
 */
export const createReader = <Row extends { _id: string }>(model: Model<Row>, select?: string): Reader<Row> => {
  const read = (ids: string[]): Promise<Row[]> =>
    findRows(model, { _id: { $in: [...new Set(ids)] } }, { select, limit: ids.length })
  const together = new DataLoader<string[], Row[]>(
    async (asked) => {
      const rows = new Map((await read(asked.flat())).map((row) => [row._id, row]))
      return asked.map((ids) => [...new Set(ids)].flatMap((id) => rows.get(id) ?? []))
    },
    { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
  )

  return async (ids) => {
    if (ids.length === 0) {
      return []
    }
    // A transaction's reads go through its own session.
    return inTransaction() ? read(ids) : together.load(ids)
  }
}
