import { z } from 'zod'

type Schema = Record<string, any>

export const jsonSchemaOf = (schema: z.ZodType): Schema => {
  const described: Schema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
  return described.oneOf?.[0] ?? described
}

const plain = (schema: Schema): Schema => schema.anyOf?.[0] ?? schema

/**
 * A valid value of a schema, taking fields of the same name from `known`. Optional fields are left out unless known.
 */
export const sampleOf = (given: Schema, known: Record<string, unknown>): any => {
  const schema = plain(given)
  if (schema.type === 'object') {
    const fields = Object.entries<Schema>(schema.properties ?? {}).filter(
      ([name]) => name in known || schema.required?.includes(name),
    )
    return Object.fromEntries(
      fields.map(([name, field]) => [name, name in known ? known[name] : sampleOf(field, known)]),
    )
  }
  const byType: Record<string, () => unknown> = {
    array: () => [sampleOf(schema.items, known)],
    boolean: () => true,
    integer: () => Math.max(schema.minimum ?? 1, 1),
    number: () => Math.max(schema.minimum ?? 1, 1),
  }
  return schema.const ?? schema.enum?.[0] ?? byType[schema.type]?.() ?? 'x'.repeat(schema.minLength ?? 1)
}

/** Values just past a field's stated limits, and of the wrong kind; each must be refused. */
export const refusedFor = (given: Schema): unknown[] => {
  const schema = plain(given)
  return [
    { $gt: '' },
    schema.maxLength && 'x'.repeat(schema.maxLength + 1),
    schema.maximum && schema.maximum + 1,
    schema.minimum !== undefined && schema.minimum - 1,
    schema.maxItems && Array(schema.maxItems + 1).fill(sampleOf(schema.items, {})),
    schema.enum && 'none-of-these',
    schema.format === 'date-time' && '2027-03-01T10:00:00',
    schema.format === 'date' && '2027-02-30',
  ].filter((value) => value !== undefined && value !== false && value !== null)
}

/** Values that a field may take or refuse, and must survive. */
export const AWKWARD = [
  null,
  '',
  ' ',
  0,
  1.5,
  1e308,
  [],
  [[]],
  true,
  '$where',
  '.*(',
  '%{count} $&',
  '\u0000',
  '\uD800',
  '𝒜😀\u202E',
  '__proto__',
  '9999-12-31',
  '2199-12-31T23:59:59-23:59',
]
