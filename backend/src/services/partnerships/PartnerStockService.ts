import type { Page, partnershipApi, PartnerVehicle, QueryOf } from '@forecourt/contract'
import { OPEN_PARTNERSHIP_STATES } from '@forecourt/rules'
import Partnership from '@/models/Partnership'
import Vehicle from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import type { Caller } from '@/services/core/scope'
import * as ShowroomService from '@/services/storefront/ShowroomService'
import { found } from '@/utils/AppError'
import { pageOf } from '@/utils/paging'
import { matching } from '@/utils/search'
import * as TermsService from './TermsService'

const WITH_COVER = {
  ...Object.fromEntries(ShowroomService.SHOWN_FIELDS.split(' ').map((field) => [field, 1])),
  photo_keys: { $slice: 1 },
}

/** The id of the request that a business has open, for each of some cars that has one. */
const openRequests = async (businessId: string, vehicleIds: string[]): Promise<Map<string, string>> => {
  const filter = { business_ids: businessId, vehicle_id: { $in: vehicleIds }, state: { $in: OPEN_PARTNERSHIP_STATES } }
  const open = await Partnership.find(filter, 'vehicle_id').lean()
  return new Map(open.map(({ _id, vehicle_id }) => [vehicle_id, _id]))
}

/** A page of the cars that other businesses share, newest first, as their storefronts show them but with one photo. */
export const search = async (
  { business }: Caller,
  { q, ...query }: QueryOf<typeof partnershipApi.stock>,
): Promise<Page<PartnerVehicle>> => {
  const terms = await TermsService.onOffer()
  const partners = [...terms.keys()].filter((id) => id !== business._id)
  const shared = { in_stock: true, partner_eligible: true, business_id: { $in: partners } }
  const listing = { filter: { ...shared, ...matching('public_terms', q) }, select: WITH_COVER }
  const { rows, next_cursor } = await pageOf(Vehicle, { ...listing, by: 'created_at', order: 'descending' }, query)
  const [dealers, asked] = await Promise.all([
    BusinessService.byIds(rows.map(({ business_id }) => business_id)),
    openRequests(
      business._id,
      rows.map(({ _id }) => _id),
    ),
  ])

  const items = rows.map((row) => {
    const dealer = found(dealers.get(row.business_id))
    const offer = found(terms.get(row.business_id))
    return Object.assign(ShowroomService.presentVehicle(dealer, row), {
      business: {
        name: dealer.name,
        city: dealer.city,
        currency: dealer.currency,
        distance_unit: dealer.distance_unit,
      },
      commission_pct: offer.commission_pct,
      notes: offer.notes,
      partnership_id: asked.get(row._id) ?? null,
    })
  })
  return { items, next_cursor }
}
