import type { z } from 'zod'

type Fields = Record<PropertyKey, unknown>

/** What a field holds when it has nothing to say, by its type. Any other type gets null, if its schema allows that. */
const emptyValueOf = (issue: z.core.$ZodIssue): unknown => {
  const type = issue.code === 'invalid_type' && issue.expected
  if (type === 'array') {
    return []
  }
  return type === 'boolean' ? false : null
}

/**
 * Gives an answer that an older version stored the fields that its schema has gained since, as empty values.
 * It changes `stored`, and says whether it now fits the schema.
 */
export const addMissingFields = (schema: z.ZodType, stored: object): boolean => {
  for (const issue of schema.safeParse(stored).error?.issues ?? []) {
    const field = issue.path.at(-1)
    const record = issue.path.slice(0, -1).reduce((outer, name) => outer[name] as Fields, stored as Fields)
    if (field !== undefined && record[field] === undefined) {
      record[field] = emptyValueOf(issue)
    }
  }
  return schema.safeParse(stored).success
}
