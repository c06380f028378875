import { reportApi } from '@forecourt/contract'
import * as saleController from '@/controllers/saleController'
import { endpoint } from './endpoint'

export default [
  endpoint(reportApi.months, saleController.months),
  endpoint(reportApi.sales, saleController.list),
  endpoint(reportApi.correctSale, saleController.correct),
  endpoint(reportApi.exportSales, saleController.exportFile),
]
