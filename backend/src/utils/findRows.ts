import type { Model, QueryFilter } from 'mongoose'
import { inTransaction } from './transaction'

export interface Wanted {
  select?: string | Record<string, unknown>
  sort?: Record<string, 1 | -1>
  hint?: string
  limit: number
}

const hiddenFields = <Row>({ schema }: Model<Row>): Record<string, 0> =>
  Object.fromEntries(
    Object.values(schema.paths).flatMap(({ path, options }) => (options.select === false ? [[path, 0]] : [])),
  )

/**
 * A lean query for a limited number of rows. It goes as one plain command, since a cursor costs a list a fifth of its time.
 * Mongoose's own query does what a command cannot: join a transaction, go on past 16 MB, and try again on a new primary.
 */
export const findRows = async <Row>(
  model: Model<Row>,
  filter: object,
  { select, ...options }: Wanted,
): Promise<Row[]> => {
  const query = model.find(filter as QueryFilter<Row>, select)
  if (!inTransaction()) {
    const projection = select ? query.projection() : hiddenFields(model)
    const reply = await model.db.db
      ?.command({
        find: model.collection.name,
        filter: query.cast(model),
        projection,
        batchSize: options.limit + 1,
        ...options,
      })
      .catch(() => null)
    if (reply && Number(reply.cursor.id) === 0) {
      return reply.cursor.firstBatch
    }
  }
  return query.setOptions(options).lean<Row[]>().exec()
}
