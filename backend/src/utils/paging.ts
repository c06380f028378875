import type { PageQuery } from '@forecourt/contract'
import type { Model, QueryFilter, SortOrder } from 'mongoose'
import { z } from 'zod'
import { invalid } from './AppError'

export interface Listing<Row> {
  filter: QueryFilter<Row>
  /** A field that always holds a date, always a whole number or always a short text; equal values go by id. */
  by: keyof Row & string
  order: 'ascending' | 'descending'
  select?: string | Record<string, unknown>
  /** The name of the index to use, where the database's own choice misses a speed target. */
  hint?: string
}

export interface RowPage<Row> {
  rows: Row[]
  next_cursor: string | null
}

const wholeNumber = z
  .string()
  .regex(/^\d{1,13}$/)
  .transform(Number)
const position = z.tuple([z.union([wholeNumber, z.coerce.date()]), z.uuid().optional()])

const encodedText = z.string().transform((text) => Buffer.from(text, 'base64url').toString())
const positionInTexts = z.tuple([encodedText, z.uuid().optional()])

const textOf = (value: unknown): string => {
  if (typeof value === 'string') {
    return Buffer.from(value).toString('base64url')
  }
  return value instanceof Date ? value.toISOString() : String(value)
}

/** A cursor names the last row's value, and its id only if the next row shares that value. */
const cursorBetween = <Row extends { _id: string }>(last: Row, next: Row, by: keyof Row): string => {
  const value = textOf(last[by])
  const isShared = value === textOf(next[by])
  return Buffer.from(isShared ? `${value} ${last._id}` : value).toString('base64url')
}

const readCursor = (cursor: string, isText: boolean): z.output<typeof position | typeof positionInTexts> => {
  const read = (isText ? positionInTexts : position).safeParse(Buffer.from(cursor, 'base64url').toString().split(' '))
  if (!read.success) {
    throw invalid('cursor', 'errors.bad_cursor')
  }
  return read.data
}

/** One page of a list. Given an index that ends in `by` and `_id`, a deep page costs what the first does. */
export const pageOf = async <Row extends { _id: string }>(
  model: Model<Row>,
  listing: Listing<Row>,
  { limit, cursor }: PageQuery,
): Promise<RowPage<Row>> => {
  const { filter, by, order, select, hint } = listing
  const direction = order === 'ascending' ? 1 : -1
  const beyond = order === 'ascending' ? '$gt' : '$lt'
  const byValueAndId: Record<string, SortOrder> = { [by]: direction, _id: direction }
  const find = (narrowed: object, count: number, sort = byValueAndId): Promise<Row[]> =>
    model
      .find(narrowed as QueryFilter<Row>, select, hint ? { hint } : {})
      .sort(sort)
      .limit(count)
      .lean<Row[]>()
      .exec()

  let rows: Row[]
  if (cursor) {
    // Two plain ranges: with one $or, the planner reads every row that shares the cursor's value.
    const [value, id] = readCursor(cursor, model.schema.path(by)?.instance === 'String')
    const restOfValue = { $and: [filter, { [by]: value, _id: { [beyond]: id } }] }
    // Asked to sort by the value too, which they all share, the database would not take their order from the index.
    rows = id ? await find(restOfValue, limit + 1, { _id: direction }) : []
    if (rows.length <= limit) {
      rows.push(...(await find({ $and: [filter, { [by]: { [beyond]: value } }] }, limit + 1 - rows.length)))
    }
  } else {
    rows = await find(filter, limit + 1)
  }
  const [last, next] = rows.slice(limit - 1)
  return { rows: rows.slice(0, limit), next_cursor: last && next ? cursorBetween(last, next, by) : null }
}
