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

/** What a column of a file of customers can hold. A `company` names a row that names nobody. */
export const CUSTOMER_ROLES = [
  'name',
  'first_name',
  'middle_name',
  'last_name',
  'company',
  'mobile',
  'phone',
  'area_code',
  'country_code',
  'email',
  'note',
  'seller',
  'stage',
  'lost_reason',
  'source',
  'interest',
  'next_step',
  'next_step_date',
  'car_bought',
  'purchase_date',
  'purchase_price',
  'do_not_contact',
  'ignore',
] as const
export type CustomerRole = (typeof CUSTOMER_ROLES)[number]

/** What the columns of a file of customers must hold and do not. An e-mail address can stand in for the phone. */
export const missingCustomerRole = (roles: CustomerRole[]): 'phone' | 'name' | undefined => {
  const has = (...wanted: CustomerRole[]): boolean => wanted.some((role) => roles.includes(role))
  if (!has('mobile', 'phone', 'email')) {
    return 'phone'
  }
  return has('name', 'first_name', 'last_name', 'company') ? undefined : 'name'
}

const customerSampleSchema = z.object({
  ...sampleRowFields,
  name: z.string(),
  /** Empty when the row has only an e-mail address. */
  phone: z.string(),
  email: z.string().nullable(),
  /** What else was read from the row, in words: its stage, seller, next step and purchases. */
  details: z.array(z.string()),
})
export type CustomerSample = z.output<typeof customerSampleSchema>

export const customerImportSchema = importCountsSchema.extend({
  /** Only from a dry run. */
  preview: z
    .object({
      columns: z.array(z.object({ ...columnFields, role: z.enum(CUSTOMER_ROLES) })),
      /** The first rows that would be created or merged. */
      sample: z.array(customerSampleSchema),
      warnings: warningsSchema,
    })
    .optional(),
})
export type CustomerImport = z.output<typeof customerImportSchema>

/** Where an import can put a new lead whose row names no stage; `none` is outside the funnel. */
export const IMPORT_STAGES = ['none', 'contacted', 'new'] as const
export type ImportStage = (typeof IMPORT_STAGES)[number]

export const customerImportQuerySchema = z.object({
  ...importQueryFields,
  columns: roleList.pipe(z.array(z.enum(CUSTOMER_ROLES))).optional(),
  /** When absent, a row with a purchase is a past customer and any other is new. */
  stage: z.enum(IMPORT_STAGES).optional(),
})
export type CustomerImportQuery = z.output<typeof customerImportQuerySchema>

export const leadFileApi = {
  import: route({
    method: 'post',
    path: '/leads/import',
    summary: 'Import customers from a CSV file, or preview that with dry_run',
    access: 'member',
    upload: true,
    query: customerImportQuerySchema,
    response: customerImportSchema,
  }),
  export: route({
    method: 'get',
    path: '/leads/export',
    summary: 'Every lead, as CSV',
    access: 'owner',
    query: z.object(exportQueryFields),
    produces: 'text/csv',
  }),
}
