import type { storefrontApi } from '@forecourt/contract'
import * as PublicApiService from '@/services/storefront/PublicApiService'
import Payload from '@/utils/Payload'
import type { Handler } from './handler'

const JSON_TYPE = 'application/json; charset=utf-8'
const GZIPPED = { 'Content-Encoding': 'gzip' }

export const store: Handler<typeof storefrontApi.store> = async ({ params }) => new Payload(JSON_TYPE, (await PublicApiService.store(params.slug)).plain)

export const vehicles: Handler<typeof storefrontApi.vehicles> = async ({ params, query }) =>
  new Payload(JSON_TYPE, (await PublicApiService.vehicles(params.slug, query)).plain)

export const gzippedVehicles: Handler<typeof storefrontApi.vehicles> = async ({ params, query }) =>
  new Payload(JSON_TYPE, (await PublicApiService.vehicles(params.slug, query)).gzipped, GZIPPED)

export const vehicle: Handler<typeof storefrontApi.vehicle> = async ({ params }) =>
  new Payload(JSON_TYPE, (await PublicApiService.vehicle(params.slug, params.id)).plain)

export const gzippedVehicle: Handler<typeof storefrontApi.vehicle> = async ({ params }) =>
  new Payload(JSON_TYPE, (await PublicApiService.vehicle(params.slug, params.id)).gzipped, GZIPPED)
