import { inLanguage, MOST_BULK_LEADS } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import type { z } from 'zod'
import { AppError, invalid } from '@/utils/AppError'

const MOST_FAULTS = 20
/** Beyond what any route takes, except as its `ids`. */
const LONGEST_LIST = 1000
const DEEPEST_FIELD = 4

/**
 * A schema checks every item before it counts them, and a megabyte of faulty ones would take
 * seconds and all of the memory.
 */
const refuseLongLists = (value: unknown, path: string[] = []): void => {
  const field = path.join('.')
  const longest = field === 'ids' ? MOST_BULK_LEADS : LONGEST_LIST
  if (Array.isArray(value) && value.length > longest) {
    throw invalid(field || 'body', 'errors.list_too_long')
  }
  if (value && typeof value === 'object' && path.length < DEEPEST_FIELD) {
    Object.entries(value).forEach(([key, inner]) => refuseLongLists(inner, [...path, key]))
  }
}

/** A body or query as its schema reads it, or 422 naming each faulty field. */
export const validate = <Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> => {
  refuseLongLists(input)
  const result = schema.safeParse(input, inLanguage(language))
  if (result.success) {
    return result.data
  }
  const fields: Record<string, string> = {}
  for (const { path, message } of result.error.issues.slice(0, MOST_FAULTS)) {
    fields[path.join('.') || 'body'] ??= message
  }
  const faults = Object.entries(fields)
    .map(([field, message]) => `${field}: ${message}.`)
    .join(' ')
  throw new AppError(422, 'invalid', { key: 'errors.invalid', values: { faults } }, { fields })
}
