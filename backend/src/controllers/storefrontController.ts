import type { storefrontApi } from '@forecourt/contract'
import * as PublicApiService from '@/services/storefront/PublicApiService'
import type { CachedResponse } from '@/services/storefront/responseCache'
import Payload from '@/utils/Payload'
import type { Handler } from './handler'

const asJson = ({ body }: CachedResponse): Payload => new Payload('application/json; charset=utf-8', body)

export const store: Handler<typeof storefrontApi.store> = async ({ params }) =>
  asJson(await PublicApiService.store(params.slug))

export const vehicles: Handler<typeof storefrontApi.vehicles> = async ({ params, query }) =>
  asJson(await PublicApiService.vehicles(params.slug, query))

export const vehicle: Handler<typeof storefrontApi.vehicle> = async ({ params }) =>
  asJson(await PublicApiService.vehicle(params.slug, params.id))
