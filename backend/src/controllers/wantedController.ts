import type { wantedApi } from '@forecourt/contract'
import * as WantedService from '@/services/leads/wanted/WantedService'
import type { Handler } from './handler'

export const customers: Handler<typeof wantedApi.customers> = ({ caller, params, query }) =>
  WantedService.customersFor(caller, params.id, query)

export const vehicles: Handler<typeof wantedApi.vehicles> = ({ caller, params }) =>
  WantedService.carsFor(caller, params.id)

export const demand: Handler<typeof wantedApi.demand> = ({ caller }) => WantedService.mostWanted(caller)
