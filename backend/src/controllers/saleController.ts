import type { reportApi } from '@forecourt/contract'
import * as CorrectionService from '@/services/leads/sales/CorrectionService'
import * as ReportService from '@/services/reports/ReportService'
import * as SaleListService from '@/services/reports/SaleListService'
import type { Handler } from './handler'

export const list: Handler<typeof reportApi.sales> = ({ caller, query }) => SaleListService.list(caller, query)

export const months: Handler<typeof reportApi.months> = ({ caller, query }) => ReportService.months(caller, query)

export const correct: Handler<typeof reportApi.correctSale> = async ({ caller, params, body }) =>
  SaleListService.present(caller, await CorrectionService.correct(caller, params.id, body))

export const exportFile: Handler<typeof reportApi.exportSales> = async ({ caller, query }) =>
  SaleListService.csv(caller, query)
