import { z } from 'zod'
import { fault, MOST_CENTS } from './validation'

export const id = z.uuid()

const inOurEra = fault({
  en: 'Choose a year from 2000 to 2199',
  pt: 'Escolha um ano de 2000 a 2199',
  es: 'Elige un año de 2000 a 2199',
})
const isInOurEra = (date: string): boolean =>
  new Date(date) >= new Date('2000-01-01') && new Date(date) < new Date('2200-01-01')

/** An instant with its offset on the way in; UTC on the way out. */
export const instant = z.iso.datetime({ offset: true }).refine(isInOurEra, inOurEra)
export const localDate = z.iso.date().refine(isInOurEra, inOurEra)
export const wallTime = z.iso.time({ precision: -1 })
/** 0 is Sunday. */
export const weekday = z.int().min(0).max(6)

export const cents = z.int().min(0).max(MOST_CENTS)
export const price = cents.refine(
  (value) => value > 0,
  fault({
    en: 'Enter a price above zero',
    pt: 'Digite um preço maior que zero',
    es: 'Escribe un precio mayor que cero',
  }),
)

/** Typed text that may be empty: trimmed, composed, and without the control characters that no one types. */
export const text = (longest: number): z.ZodString =>
  z
    .string()
    .overwrite((value) =>
      value
        .replace(/[^\P{Cc}\n\t]/gu, '')
        .normalize()
        .trim(),
    )
    .max(longest)

/** Typed text that must be there. */
export const requiredText = (longest: number): z.ZodString => text(longest).min(1)

export const email = z.string().trim().toLowerCase().max(254).check(z.email())
/** As typed; the server reads it by the business's country. */
export const phone = requiredText(40)
export const personName = requiredText(120)

/** A query parameter that is "true" or "false". */
export const flag = z.stringbool()
export const searchText = text(100)

export const pageQuery = z.object({
  limit: z.coerce.number<number | string>().int().min(1).max(100).default(24),
  cursor: z.string().max(500).optional(),
})
export type PageQuery = z.output<typeof pageQuery>

export interface Page<Item> {
  items: Item[]
  next_cursor: string | null
}

/** A list that is paged. */
export const page = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() })

/** A list that comes whole. */
export const items = <Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> =>
  z.object({ items: z.array(item) })

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Each faulty field, by its dotted path, with what is wrong. */
    fields: z.record(z.string(), z.string()).optional(),
    /** What a client needs in order to offer the way out, such as the `lead_id` that has a phone. */
    details: z.record(z.string(), z.unknown()).optional(),
  }),
})
export type ErrorBody = z.output<typeof errorSchema>

/** Whose a visit or an appraisal is. `phone` is empty for a customer who has none. */
export const leadContact = z.object({ name: z.string(), phone: z.string(), do_not_contact: z.boolean() })
