import { z } from 'zod'
import { flag } from './common'
import { route } from './route'

/** What a column of an imported file can hold. A `company` names a row that names nobody. */
export const COLUMN_ROLES = [
  'name',
  'first_name',
  'middle_name',
  'last_name',
  'company',
  'mobile',
  'phone',
  'email',
  'note',
  'ignore',
] as const
export type ColumnRole = (typeof COLUMN_ROLES)[number]

/** What a file's columns must hold and do not. */
export const missingRole = (roles: ColumnRole[]): 'phone' | 'name' | undefined => {
  const has = (...wanted: ColumnRole[]): boolean => wanted.some((role) => roles.includes(role))
  if (!has('mobile', 'phone')) {
    return 'phone'
  }
  return has('name', 'first_name', 'last_name', 'company') ? undefined : 'name'
}

/** A row's number is the one that a spreadsheet shows. */
const row = z.int()

export const importPreviewSchema = z.object({
  /** `header` is empty when the file has none; `examples` is empty when the first rows leave the column blank. */
  columns: z.array(z.object({ header: z.string(), role: z.enum(COLUMN_ROLES), examples: z.array(z.string()) })),
  /** The first rows that would be created or merged, as the file has them. */
  sample: z.array(
    z.object({
      row,
      name: z.string(),
      phone: z.string(),
      email: z.string().nullable(),
      outcome: z.enum(['created', 'merged']),
    }),
  ),
})
export type ImportPreview = z.output<typeof importPreviewSchema>

export const importResultSchema = z.object({
  created: z.int(),
  /** Rows whose phone a lead, or an earlier row, already has. */
  merged: z.int(),
  skipped: z.array(z.object({ row, reason: z.string() })),
  /** Only from a dry run. */
  preview: importPreviewSchema.optional(),
})
export type ImportResult = z.output<typeof importResultSchema>

/** Where an import can put the leads that it creates. */
export const IMPORT_STAGES = ['new', 'contacted'] as const
export type ImportStage = (typeof IMPORT_STAGES)[number]

export const importQuerySchema = z.object({
  dry_run: flag.optional(),
  /** Each column's role, from the left and with commas between, in place of what the headers say. */
  columns: z
    .string()
    .max(6000)
    .transform((roles) => roles.split(','))
    .pipe(z.array(z.enum(COLUMN_ROLES)))
    .optional(),
  /** For the leads that it creates; new when absent. */
  stage: z.enum(IMPORT_STAGES).optional(),
  /** Asks for `import.progress` events, which carry it as their `id`. */
  progress_id: z.string().max(64).optional(),
})
export type ImportQuery = z.output<typeof importQuerySchema>

export const leadFileApi = {
  import: route({
    method: 'post',
    path: '/leads/import',
    summary: 'Import customers from a CSV file, or preview that with dry_run',
    access: 'member',
    upload: true,
    query: importQuerySchema,
    response: importResultSchema,
  }),
  export: route({
    method: 'get',
    path: '/leads/export',
    summary: 'Every lead, as CSV',
    access: 'owner',
    // Where decimals take a comma, Excel splits columns only at semicolons.
    query: z.object({ separator: z.enum(['comma', 'semicolon']).default('comma') }),
    produces: 'text/csv',
  }),
}
