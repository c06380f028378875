import {
  BODY_STYLES,
  CAR_SORTS,
  FUELS,
  PHOTO_LIMITS,
  PRICE_CHANGES,
  TRANSMISSIONS,
  VEHICLE_STATUSES,
} from '@forecourt/rules'
import { z } from 'zod'
import { cents, flag, id, instant, localDate, page, pageQuery, price, requiredText, searchText, text } from './common'
import { photoSchema, storageKey } from './media'
import { route } from './route'
import { fault } from './validation'

/** What names any car, in stock or offered by a visitor. */
export const carFields = {
  make: requiredText(60),
  model: requiredText(80),
  year: z.int().min(1886).max(2100),
  mileage: z.int().min(0).max(9_999_999),
}

const required = { ...carFields, price_cents: price, fuel: z.enum(FUELS), transmission: z.enum(TRANSMISSIONS) }

/** Shorter than 17 characters on classics and on some imports. Empty clears it. */
const vin = text(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .refine(
    (code) => /^([A-Z\d]{5,17})?$/.test(code),
    fault({
      en: 'A VIN has 17 letters and digits, or fewer on an old car',
      pt: 'O chassi tem 17 letras e números, ou menos em carros antigos',
      es: 'El VIN tiene 17 letras y números, o menos en un coche antiguo',
    }),
  )

const optional = z.object({
  version: text(120),
  color: text(40),
  plate: text(20).nullable(),
  vin: vin.nullable(),
  /** The dealer's own number for the car. */
  stock_number: text(30).nullable(),
  body_style: z.enum(BODY_STYLES).nullable(),
  description: text(5000),
  partner_eligible: z.boolean(),
  /** The day on which the car came in, when that is not the day on which it was entered. */
  arrived_on: localDate.nullable(),
  /** What the dealer paid. Only an owner may send it, and it is absent from anyone else's answers. */
  cost_cents: cents.nullable().optional(),
})

const photoKeys = z.array(storageKey).max(PHOTO_LIMITS.vehicle.count)

export const newVehicleSchema = z.object({
  ...required,
  ...optional.partial().shape,
  photo_keys: photoKeys.optional(),
})
export type NewVehicle = z.output<typeof newVehicleSchema>

export const vehicleChangeSchema = newVehicleSchema.partial().extend({
  /** What a lower price is. When absent: a correction if the old price stood under an hour. */
  price_change: z.enum(PRICE_CHANGES).optional(),
  /** Clears the price before the last drop. */
  previous_price_cents: z.null().optional(),
  /** Unlike `photo_keys`, which replaces the whole list, this keeps what a colleague changed meanwhile. */
  photo_changes: z
    .object({ add: photoKeys, remove: z.array(storageKey), order: photoKeys })
    .partial()
    .optional(),
})
export type VehicleChange = z.output<typeof vehicleChangeSchema>

export const vehicleSchema = z.object({
  id,
  business_id: id,
  ...required,
  ...optional.shape,
  status: z.enum(VEHICLE_STATUSES),
  /** The car was in stock before it was entered: without `arrived_on`, its arrival is unknown. */
  entered_late: z.boolean(),
  /** The price before it last dropped; null when it has not. */
  previous_price_cents: cents.nullable(),
  /** Since when it has had its price. */
  priced_at: instant,
  sale_price_cents: cents.nullable(),
  sold_at: instant.nullable(),
  photos: z.array(photoSchema),
  storefront_url: z.string(),
  created_at: instant,
  updated_at: instant,
})
export type Vehicle = z.output<typeof vehicleSchema>

/** `total` counts the cars on all the pages. */
const vehiclePageSchema = page(vehicleSchema).extend({ total: z.int() })
export type VehiclePage = z.output<typeof vehiclePageSchema>

/** A car as other records show it. */
export const vehicleSummarySchema = z.object({
  id,
  title: z.string(),
  price_cents: cents,
  status: z.enum(VEHICLE_STATUSES),
  thumb_url: z.string().nullable(),
})
export type VehicleSummary = z.output<typeof vehicleSummarySchema>

/** What a sale asks for, from the car or from the lead. */
export const saleFields = {
  /** The asking price when absent. */
  sale_price_cents: price.optional(),
  /** The accepted partnership that brought the buyer, if one did; the app asks whenever the car has one. */
  partnership_id: id.nullable().optional(),
  /**
   * The reservation that the caller knows they are ending.
   * Without it, a car held for someone else gives 409 `reserved`.
   */
  reservation_id: id.optional(),
}

export const statusChangeSchema = z.object({
  status: z.enum(VEHICLE_STATUSES),
  /** The status that the caller saw; 409 `stale` when it has changed since. */
  expected_status: z.enum(VEHICLE_STATUSES).optional(),
  lead_id: id.optional(),
  ...saleFields,
})

export const vehicleApi = {
  list: route({
    method: 'get',
    path: '/vehicles',
    summary: 'Stock, newest first unless sorted; status=in_stock is all that is not sold',
    access: 'member',
    query: pageQuery.extend({
      q: searchText.optional(),
      status: z.enum([...VEHICLE_STATUSES, 'in_stock']).optional(),
      has_photos: flag.optional(),
      max_price_cents: z.coerce.number<number | string>().pipe(price).optional(),
      sort: z.enum(CAR_SORTS).default('newest'),
    }),
    response: vehiclePageSchema,
  }),
  create: route({
    method: 'post',
    path: '/vehicles',
    summary: 'Add a vehicle',
    access: 'member',
    body: newVehicleSchema.extend({
      /**
       * The trade-in that this car is.
       * It gives the cost, unless an owner sends one; 409 `already_stocked` the second time.
       */
      trade_in_id: id.optional(),
    }),
    response: vehicleSchema,
    creates: true,
  }),
  read: route({
    method: 'get',
    path: '/vehicles/{id}',
    summary: 'One vehicle',
    access: 'member',
    response: vehicleSchema,
  }),
  change: route({
    method: 'patch',
    path: '/vehicles/{id}',
    summary: 'Change a vehicle',
    access: 'member',
    body: vehicleChangeSchema,
    response: vehicleSchema,
  }),
  remove: route({
    method: 'delete',
    path: '/vehicles/{id}',
    summary: 'Delete a vehicle that is not sold',
    access: 'member',
  }),
  setStatus: route({
    method: 'post',
    path: '/vehicles/{id}/status',
    summary: "Reserve, release or sell; from sold back to available is the owner's undo",
    access: 'member',
    body: statusChangeSchema,
    response: vehicleSchema,
  }),
}
