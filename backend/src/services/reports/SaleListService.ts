import {
  type Page,
  type PageQuery,
  type QueryOf,
  type reportApi,
  type Sale as SaleView,
  sourceNameOf,
} from '@forecourt/contract'
import { word } from '@/lang/i18n'
import type phrases from '@/lang/sales'
import Sale, { type SaleRow } from '@/models/Sale'
import { seesCosts } from '@/services/core/ownerFigures'
import { type Caller, maySee } from '@/services/core/scope'
import { briefsOf } from '@/services/leads/customers/leadContacts'
import { amountOf, csvFile, type ExportColumn } from '@/services/spreadsheets/writeCsv'
import { found } from '@/utils/AppError'
import { pageOf, type RowPage } from '@/utils/paging'
import type Payload from '@/utils/Payload'
import { daysInStockOf, profitOf } from './figures'
import { salesMatching } from './filters'

/** Sales as the caller sees them: with the buyer only while that lead is in their sight. */
const presentAll = async (caller: Caller, rows: SaleRow[]): Promise<SaleView[]> => {
  const leadIds = rows.flatMap(({ lead_id }) => lead_id ?? [])
  const leads = await briefsOf(caller.business._id, leadIds)
  const buyers = leads.filter((lead) => maySee(caller.member, lead))
  return rows.map((row) => {
    const buyer = buyers.find(({ _id }) => _id === row.lead_id)
    return {
      id: row._id,
      sold_at: row.sold_at.toISOString(),
      price_cents: row.price_cents,
      vehicle_id: row.vehicle_id,
      vehicle_title: row.vehicle_title,
      lead_id: buyer?._id ?? null,
      buyer_name: buyer?.name ?? null,
      has_buyer: row.opportunity_id !== null,
      member_id: row.member_id,
      member_name: row.member_name,
      source: row.source,
      source_label: row.source_label,
      partnership_id: row.partnership_id,
      corrections: row.corrections.map(({ at, author_name, what }) => ({
        at: at.toISOString(),
        author_name,
        what: word(caller, what),
      })),
      ...(seesCosts(caller) && {
        cost_cents: row.cost_cents,
        profit_cents: profitOf(row),
        days_in_stock: daysInStockOf(row, caller.business.time_zone),
      }),
    }
  })
}

/** One sale as the caller sees it. */
export const present = async (caller: Caller, row: SaleRow): Promise<SaleView> => {
  const [sale] = await presentAll(caller, [row])
  return found(sale)
}

/** A page of sales, newest first. */
export const list = async (caller: Caller, query: QueryOf<typeof reportApi.sales>): Promise<Page<SaleView>> => {
  const filter = salesMatching(caller, query)
  const { rows, next_cursor } = await pageOf(Sale, { filter, by: 'sold_at', order: 'descending' }, query)
  return { items: await presentAll(caller, rows), next_cursor }
}

const exportColumns = (caller: Caller): ExportColumn<SaleView>[] => {
  const header = (name: keyof typeof phrases): string => word(caller, { key: `sales.${name}` })
  return [
    { header: header('date'), value: (sale) => new Date(sale.sold_at) },
    { header: header('car'), value: (sale) => sale.vehicle_title },
    { header: header('buyer'), value: (sale) => sale.buyer_name },
    { header: header('seller'), value: (sale) => sale.member_name },
    {
      header: header('source'),
      value: ({ source, source_label }) => source && sourceNameOf({ source, source_label }, caller.language),
    },
    { header: header('price'), value: (sale) => amountOf(sale.price_cents) },
    { header: header('cost'), value: (sale) => amountOf(sale.cost_cents) },
    { header: header('profit'), value: (sale) => amountOf(sale.profit_cents) },
    { header: header('days_in_stock'), value: (sale) => sale.days_in_stock ?? null },
  ]
}

/** Sales as CSV, oldest first. */
export const csv = (caller: Caller, query: QueryOf<typeof reportApi.exportSales>): Payload => {
  const filter = salesMatching(caller, query)
  const readPage = async (page: PageQuery): Promise<RowPage<SaleView>> => {
    const { rows, next_cursor } = await pageOf(Sale, { filter, by: 'sold_at', order: 'ascending' }, page)
    return { rows: await presentAll(caller, rows), next_cursor }
  }
  return csvFile(caller, { subject: 'sales', separator: query.separator, columns: exportColumns(caller), readPage })
}
