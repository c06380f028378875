import { STAGES } from '@forecourt/rules'
import { z } from 'zod'
import { id, items, localDate, page, pageQuery } from './common'
import { LEAD_SOURCES } from './leadFilters'
import { route } from './route'
import { creditFilterSchema, saleCorrectionSchema, saleFilterSchema, saleSchema } from './sales'
import { exportQueryFields } from './spreadsheets'

export const homeSchema = z.object({
  appointments_today: z.int(),
  overdue_follow_ups: z.int(),
  new_leads: z.int(),
  failed_publications: z.int(),
})
export type Home = z.output<typeof homeSchema>

const figures = z.object({
  /** Opportunities that started during the period. */
  leads: z.int(),
  /** The period's sales, as `GET /sales` lists them. One with no buyer has no source, and so is in no source's row. */
  sales: z.int(),
  sales_cents: z.number(),
  median_first_reply_minutes: z.number().nullable(),
  /** The rest is absent for anyone but an owner. Gross profit is price less cost, over the sales that have a cost. */
  profit_cents: z.number().nullable().optional(),
  sales_with_cost: z.int().optional(),
  average_days_in_stock: z.int().nullable().optional(),
})

export const reportSchema = z.object({
  total: figures,
  /** How many of the period's leads got at least as far as each stage. */
  funnel: z.array(z.object({ stage: z.enum(STAGES), reached: z.int() })),
  by_seller: z.array(figures.extend({ member_id: id.nullable(), name: z.string() })),
  by_source: z.array(figures.extend({ source: z.enum(LEAD_SOURCES) })),
  /** The same leads and sales, largest first: Stories, each `source_label`, and the rest by their `source`. */
  by_source_label: z.array(figures.extend({ name: z.string() })),
  lost_reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
})
export type Report = z.output<typeof reportSchema>

export const monthOfSalesSchema = z.object({
  /** Its first day. */
  month: localDate,
  sales: z.int(),
  sales_cents: z.number(),
})
export type MonthOfSales = z.output<typeof monthOfSalesSchema>

export const reportApi = {
  home: route({ method: 'get', path: '/home', summary: "Home's four counts", access: 'member', response: homeSchema }),
  funnel: route({
    method: 'get',
    path: '/reports/funnel',
    summary: 'The sales report for a period, both dates included',
    access: 'member',
    query: creditFilterSchema.extend({ from: localDate, to: localDate }),
    response: reportSchema,
  }),
  months: route({
    method: 'get',
    path: '/reports/months',
    summary: 'The sales of each of the last twelve months, this one last',
    access: 'member',
    query: creditFilterSchema,
    response: items(monthOfSalesSchema),
  }),
  sales: route({
    method: 'get',
    path: '/sales',
    summary: 'Sales, newest first',
    access: 'member',
    query: pageQuery.extend(saleFilterSchema.shape),
    response: page(saleSchema),
  }),
  correctSale: route({
    method: 'patch',
    path: '/sales/{id}',
    summary: "Correct a sale; 409 commission_paid for the price of one whose partner's commission is paid",
    access: 'owner',
    body: saleCorrectionSchema,
    response: saleSchema,
  }),
  exportSales: route({
    method: 'get',
    path: '/sales/export',
    summary: 'Sales as CSV, oldest first',
    access: 'owner',
    query: saleFilterSchema.extend(exportQueryFields),
    produces: 'text/csv',
  }),
}
