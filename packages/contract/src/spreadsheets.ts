import { z } from 'zod'
import { flag } from './common'

export const IMPORT_LIMITS = { rows: 50_000, bytes: 25 * 1024 * 1024 }

/** A row's number is the one that a spreadsheet shows. */
const row = z.int()

const rowRemarkSchema = z.object({ row, reason: z.string() })
export type RowRemark = z.output<typeof rowRemarkSchema>

/** What every import answers. */
export const importCountsSchema = z.object({
  created: z.int(),
  /** Rows about a record that exists, or that an earlier row made. */
  merged: z.int(),
  skipped: z.array(rowRemarkSchema),
})
export type ImportCounts = z.output<typeof importCountsSchema>

/** `header` is empty when the file has none; `examples` is empty when the first rows leave the column blank. */
export const columnFields = { header: z.string(), examples: z.array(z.string()) }

export interface FileColumn<Role> {
  header: string
  examples: string[]
  role: Role | 'ignore'
}

export const sampleRowFields = { row, outcome: z.enum(['created', 'merged']) }

/** Rows that would be imported with a cell that could not be used as its column says. */
export const warningsSchema = z.array(rowRemarkSchema)

/** What a dry run adds to the counts. `Shown` is what the sample shows of a row. */
export interface FilePreview<Role, Shown> {
  columns: FileColumn<Role>[]
  sample: (Shown & { row: number; outcome: 'created' | 'merged' })[]
  warnings: RowRemark[]
}

export const importQueryFields = {
  dry_run: flag.optional(),
  /** Asks for `import.progress` events, which carry it as their `id`. */
  progress_id: z.string().max(64).optional(),
}

/** Each column's role, from the left and with commas between, in place of what the headers say. */
export const roleList = z
  .string()
  .max(6000)
  .transform((roles) => roles.split(','))

export const exportQueryFields = {
  /** Where decimals take a comma, Excel splits columns only at semicolons. */
  separator: z.enum(['comma', 'semicolon']).default('comma'),
}
export type Separator = z.output<typeof exportQueryFields.separator>
