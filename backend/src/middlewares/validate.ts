import { inLanguage } from '@forecourt/contract'
import type { Language } from '@forecourt/rules'
import type { z } from 'zod'
import { AppError } from '@/utils/AppError'

const MOST_FAULTS = 20

/** A body or query as its schema reads it, or 422 naming each faulty field. */
export const validate = <Schema extends z.ZodType>(schema: Schema, input: unknown, language: Language): z.output<Schema> => {
  const result = schema.safeParse(input, inLanguage(language))
  if (result.success) {
    return result.data
  }
  const fields: Record<string, string> = {}
  for (const { path, message } of result.error.issues.slice(0, MOST_FAULTS)) {
    fields[path.join('.') || 'body'] ??= message
  }
  const faults = Object.entries(fields).map(([field, message]) => `${field}: ${message}.`).join(' ')
  throw new AppError(422, 'invalid', { key: 'errors.invalid', values: { faults } }, { fields })
}
