import type { storefrontApi } from '@forecourt/contract'
import * as PublicApiService from '@/services/storefront/PublicApiService'
import { plainOf } from '@/services/storefront/readyMade'
import Payload from '@/utils/Payload'
import type { Handler } from './handler'

const JSON_TYPE = 'application/json; charset=utf-8'
const GZIPPED = { 'Content-Encoding': 'gzip' }

export const store: Handler<typeof storefrontApi.store> = async ({ params }) =>
  new Payload(JSON_TYPE, plainOf(await PublicApiService.store(params.slug)))

export const vehicles: Handler<typeof storefrontApi.vehicles> = async ({ params, query }) =>
  new Payload(JSON_TYPE, plainOf(await PublicApiService.vehicles(params.slug, query)))

export const gzippedVehicles: Handler<typeof storefrontApi.vehicles> = async ({ params, query }) =>
  new Payload(JSON_TYPE, (await PublicApiService.vehicles(params.slug, query)).gzipped, GZIPPED)

export const vehicle: Handler<typeof storefrontApi.vehicle> = async ({ params }) =>
  new Payload(JSON_TYPE, plainOf(await PublicApiService.vehicle(params.slug, params.id)))

export const gzippedVehicle: Handler<typeof storefrontApi.vehicle> = async ({ params }) =>
  new Payload(JSON_TYPE, (await PublicApiService.vehicle(params.slug, params.id)).gzipped, GZIPPED)
