import { CAR_CODES } from '@forecourt/rules'
import { z } from 'zod'
import { route } from './route'
import {
  columnFields,
  exportQueryFields,
  importCountsSchema,
  importQueryFields,
  roleList,
  sampleRowFields,
  warningsSchema,
} from './spreadsheets'

/**
 * What a column of a stock file can hold. An export has each car's `id`, so that it can be changed and imported again.
 */
export const STOCK_ROLES = [
  'make',
  'model',
  'version',
  'year',
  'mileage',
  'price',
  'fuel',
  'transmission',
  'body_style',
  'color',
  'vin',
  'stock_number',
  'plate',
  'status',
  'arrived_on',
  'cost',
  'description',
  'id',
  'ignore',
] as const
export type StockRole = (typeof STOCK_ROLES)[number]

/** What a new car needs. */
export const NEW_CAR_ROLES = ['make', 'model', 'year', 'mileage', 'price', 'fuel', 'transmission'] as const

/** Whether a file's columns say which car each row is about. */
export const namesCars = (roles: StockRole[]): boolean =>
  roles.includes('model') || roles.includes('id') || CAR_CODES.some((code) => roles.includes(code))

const carSampleSchema = z.object({
  ...sampleRowFields,
  title: z.string(),
  /** What else was read from the row, in words. */
  details: z.array(z.string()),
})
export type CarSample = z.output<typeof carSampleSchema>

const stockImportSchema = importCountsSchema.extend({
  /** Only from a dry run. */
  preview: z
    .object({
      columns: z.array(z.object({ ...columnFields, role: z.enum(STOCK_ROLES) })),
      /** The first rows that would be created or merged. */
      sample: z.array(carSampleSchema),
      warnings: warningsSchema,
    })
    .optional(),
})
export type StockImport = z.output<typeof stockImportSchema>

const stockImportQuerySchema = z.object({
  ...importQueryFields,
  columns: roleList.pipe(z.array(z.enum(STOCK_ROLES))).optional(),
})
export type StockImportQuery = z.output<typeof stockImportQuerySchema>

export const stockFileApi = {
  import: route({
    method: 'post',
    path: '/vehicles/import',
    summary: 'Add and update cars from a CSV file, or preview that with dry_run',
    access: 'member',
    upload: true,
    query: stockImportQuerySchema,
    response: stockImportSchema,
  }),
  export: route({
    method: 'get',
    path: '/vehicles/export',
    summary: 'The cars in stock, as CSV',
    access: 'owner',
    query: z.object(exportQueryFields),
    produces: 'text/csv',
  }),
}
