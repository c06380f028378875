import type { Vehicle as VehicleView } from '@forecourt/contract'
import { model, Schema } from 'mongoose'
import { now } from '@/utils/clock'
import {
  businessFields,
  type BusinessOwned,
  emptyString,
  falseFlag,
  nullDate,
  nullNumber,
  nullString,
  OPTIONS,
  requiredNumber,
  requiredString,
} from './fields'

export interface VehicleRow
  extends
    BusinessOwned,
    Omit<VehicleView, 'id' | 'photos' | 'storefront_url' | 'priced_at' | 'sold_at' | 'created_at' | 'updated_at'> {
  photo_keys: string[]
  cost_cents: number | null
  /** Neither sold nor deleted: what the storefront shows. */
  in_stock: boolean
  /** A deleted car stays on record for the Stories, ads and proposals that name it. */
  deleted: boolean
  has_photos: boolean
  /** What orders cars by their days in stock: the arrival date, else when the car was entered. */
  stocked_at: Date
  priced_at: Date
  price_dropped_at: Date | null
  sold_at: Date | null
  updated_at: Date
  /** What visitors and partners search, which leaves out the plate, the VIN and the stock number. */
  public_terms?: string[]
  team_terms?: string[]
  /** What an import recognises it by. */
  identity_keys?: string[]
}

const terms = { type: [String], select: false }

const schema = new Schema<VehicleRow>(
  {
    ...businessFields,
    make: requiredString,
    model: requiredString,
    version: emptyString,
    year: requiredNumber,
    mileage: requiredNumber,
    price_cents: requiredNumber,
    color: emptyString,
    fuel: requiredString,
    transmission: requiredString,
    plate: nullString,
    vin: nullString,
    stock_number: nullString,
    body_style: nullString,
    description: emptyString,
    partner_eligible: falseFlag,
    photo_keys: [String],
    cost_cents: nullNumber,
    arrived_on: nullString,
    entered_late: falseFlag,
    status: { type: String, default: 'available' },
    in_stock: { type: Boolean, default: true },
    deleted: falseFlag,
    has_photos: falseFlag,
    stocked_at: { type: Date, default: now },
    previous_price_cents: nullNumber,
    priced_at: { type: Date, default: now },
    price_dropped_at: nullDate,
    sale_price_cents: nullNumber,
    sold_at: nullDate,
    updated_at: { type: Date, default: now },
    public_terms: terms,
    team_terms: terms,
    identity_keys: terms,
  },
  OPTIONS,
)

const NEWEST = { created_at: -1, _id: -1 } as const

schema.index({ business_id: 1, deleted: 1, ...NEWEST }, { name: 'all' })
schema.index({ business_id: 1, in_stock: 1, ...NEWEST }, { name: 'in_stock' })
schema.index({ business_id: 1, status: 1, ...NEWEST }, { name: 'status' })
schema.index(
  { business_id: 1, price_dropped_at: -1 },
  { name: 'price_drops', partialFilterExpression: { price_dropped_at: { $gte: new Date(0) } } },
)
schema.index({ business_id: 1, team_terms: 1, ...NEWEST }, { name: 'team_search' })
schema.index(
  { business_id: 1, public_terms: 1, ...NEWEST },
  { name: 'public_search', partialFilterExpression: { in_stock: true } },
)
schema.index(
  { business_id: 1, sold_at: 1, sale_price_cents: 1 },
  { name: 'sold', partialFilterExpression: { sold_at: { $gte: new Date(0) } } },
)

schema.index({ business_id: 1, identity_keys: 1 }, { name: 'identity' })

// One index for each order serves the team and the storefront: the database merges the runs of the statuses asked for.
for (const field of ['created_at', 'stocked_at', 'price_cents', 'year', 'mileage']) {
  schema.index(
    { business_id: 1, status: 1, has_photos: 1, [field]: 1, _id: 1 },
    { name: `sorted_by_${field}`, partialFilterExpression: { deleted: false } },
  )
}

// Partners search every business at once.
// The business comes last, so that cars of those that do not share are passed over unread.
const SHARED = { partialFilterExpression: { in_stock: true, partner_eligible: true } }
schema.index({ ...NEWEST, business_id: 1 }, { name: 'partner_stock', ...SHARED })
schema.index({ public_terms: 1, ...NEWEST, business_id: 1 }, { name: 'partner_search', ...SHARED })

export default model<VehicleRow>('Vehicle', schema)
