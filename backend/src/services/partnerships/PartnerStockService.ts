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

/** A page of the cars that other businesses share, newest first, as their storefronts show them. */
export const search = async ({ business }: Caller, { q, ...query }: QueryOf<typeof partnershipApi.stock>): Promise<Page<PartnerVehicle>> => {
  const terms = await TermsService.onOffer()
  const partners = [...terms.keys()].filter((id) => id !== business._id)
  const filter = { business_id: { $in: partners }, in_stock: true, partner_eligible: true, ...matching('public_terms', q) }
  const { rows, next_cursor } = await pageOf(Vehicle, { filter, by: 'created_at', order: 'descending', hint: q ? 'partner_search' : 'partner_stock' }, query)

  const [dealers, asked] = await Promise.all([
    BusinessService.byIds(rows.map(({ business_id }) => business_id)),
    Partnership.find({ business_ids: business._id, vehicle_id: { $in: rows.map(({ _id }) => _id) }, state: { $in: OPEN_PARTNERSHIP_STATES } }, 'vehicle_id')
      .hint({ business_ids: 1, vehicle_id: 1, created_at: -1, _id: -1 }).lean(),
  ])

  const items = rows.map((row) => {
    const [dealer, offer] = [found(dealers.get(row.business_id)), found(terms.get(row.business_id))]
    return {
      ...ShowroomService.presentVehicle(dealer, row),
      business: { name: dealer.name, city: dealer.city, currency: dealer.currency, distance_unit: dealer.distance_unit },
      commission_pct: offer.commission_pct,
      notes: offer.notes,
      partnership_id: asked.find(({ vehicle_id }) => vehicle_id === row._id)?._id ?? null,
    }
  })
  return { items, next_cursor }
}
