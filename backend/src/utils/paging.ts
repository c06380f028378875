import type { PageQuery } from '@forecourt/contract'
import type { Model, QueryFilter } from 'mongoose'
import { z } from 'zod'
import { invalid } from '@/utils/AppError'

export interface Listing<Row> {
  filter: QueryFilter<Row>
  /** A field that always holds a date; equal dates go by id. */
  by: keyof Row & string
  order: 'ascending' | 'descending'
  select?: string
  hint?: string
}

export interface RowPage<Row> {
  rows: Row[]
  next_cursor: string | null
}

const position = z.tuple([z.coerce.date(), z.uuid()])

/** The cursor that continues after a row. */
export const cursorAfter = (date: Date, id: string): string => Buffer.from(`${date.toISOString()} ${id}`).toString('base64url')

const readCursor = (cursor: string): [Date, string] => {
  const read = position.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '))
  if (!read.success) {
    throw invalid('cursor', 'errors.bad_cursor')
  }
  return read.data
}

/** One page of a list. Given an index that ends in `by` and `_id`, a deep page costs what the first does. */
export const pageOf = async <Row extends { _id: string }>(model: Model<Row>, listing: Listing<Row>, { limit, cursor }: PageQuery): Promise<RowPage<Row>> => {
  const { filter, by, order, select, hint } = listing
  const [direction, beyond] = order === 'ascending' ? [1, '$gt'] as const : [-1, '$lt'] as const
  const find = (narrowed: object, count: number): Promise<Row[]> =>
    model.find(narrowed as QueryFilter<Row>, select, { sort: { [by]: direction, _id: direction }, limit: count, ...(hint && { hint }) }).lean<Row[]>().exec()

  let rows: Row[]
  if (cursor) {
    // Two plain ranges: with one $or, the planner reads every row that shares the cursor's date.
    const [date, id] = readCursor(cursor)
    rows = await find({ $and: [filter, { [by]: date, _id: { [beyond]: id } }] }, limit + 1)
    if (rows.length <= limit) {
      rows.push(...await find({ $and: [filter, { [by]: { [beyond]: date } }] }, limit + 1 - rows.length))
    }
  } else {
    rows = await find(filter, limit + 1)
  }
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return { rows: rows.slice(0, limit), next_cursor: last ? cursorAfter(last[by] as Date, last._id) : null }
}
