import type { vehicleApi } from '@forecourt/contract'
import * as TradeInService from '@/services/appraisals/TradeInService'
import * as SaleService from '@/services/stock/SaleService'
import * as StockService from '@/services/stock/StockService'
import * as VehicleService from '@/services/stock/VehicleService'
import type { Handler } from './handler'

export const list: Handler<typeof vehicleApi.list> = ({ caller, query }) => VehicleService.list(caller, query)

export const read: Handler<typeof vehicleApi.read> = ({ caller, params }) => VehicleService.read(caller, params.id)

export const create: Handler<typeof vehicleApi.create> = ({ caller, body: { trade_in_id, ...car } }) =>
  trade_in_id ? TradeInService.addToStock(caller, trade_in_id, car) : StockService.create(caller, car)

export const change: Handler<typeof vehicleApi.change> = ({ caller, params, body }) =>
  StockService.change(caller, params.id, body)

export const remove: Handler<typeof vehicleApi.remove> = ({ caller, params }) => StockService.remove(caller, params.id)

export const setStatus: Handler<typeof vehicleApi.setStatus> = ({ caller, params, body }) =>
  SaleService.setStatus(caller, params.id, body)
