import { DEFAULT_STORY_DESIGN } from '@forecourt/contract'
import type { z } from 'zod'

type Fields = Record<PropertyKey, unknown>

/** What a field that cannot be null holds when it has nothing to say, by its type. */
const EMPTY: Fields = { array: [], boolean: false, number: 0, string: '' }

const OPTION_FIELDS = ['term_months', 'installment_cents', 'last_installment_cents', 'interest_cents', 'total_cents']
const onlyOptionOf = (offer: Fields): Fields => Object.fromEntries(OPTION_FIELDS.map((name) => [name, offer[name]]))

/** The new fields for which an empty value would be wrong. */
const DERIVED: Record<PropertyKey, (record: Fields) => unknown> = {
  enquiry_email: () => true,
  in_funnel: () => true,
  in_rotation: () => true,
  quiet_since: (lead) => lead.created_at,
  task_count: (lead) => (lead.next_action_at ? 1 : 0),
  priced_at: (car) => car.updated_at,
  options: (offer) => (offer.kind === 'financed' ? [onlyOptionOf(offer)] : []),
  shared_at: (record) => ('valid_until' in record ? record.created_at : null),
  title: (story) => (story.vehicle as Fields | null)?.title,
}

const valueFor = (record: Fields, field: PropertyKey): unknown => {
  const isDesign = 'template' in record
  return isDesign ? (DEFAULT_STORY_DESIGN as Fields)[field] : DERIVED[field]?.(record)
}

/** Each field that does not fit a schema, with the record that holds it. */
const misfits = (schema: z.ZodType, stored: object) =>
  (schema.safeParse(stored).error?.issues ?? []).map((issue) => ({
    record: issue.path.slice(0, -1).reduce((outer, name) => outer[name] as Fields, stored as Fields),
    field: issue.path.at(-1) ?? '',
    type: issue.code === 'invalid_type' ? issue.expected : '',
  }))

/**
 * Gives an answer that an older version stored the fields that its schema has gained since: null where that is
 * allowed, else an empty value. It changes `stored`, and says whether it now fits the schema.
 */
export const addMissingFields = (schema: z.ZodType, stored: object): boolean => {
  for (const { record, field } of misfits(schema, stored)) {
    record[field] ??= valueFor(record, field) ?? null
  }
  for (const { record, field, type } of misfits(schema, stored)) {
    record[field] ??= EMPTY[type]
  }
  return misfits(schema, stored).length === 0
}
