import type { Page, partnershipApi, PartnerVehicle, QueryOf } from '@forecourt/contract'
import { OPEN_PARTNERSHIP_STATES } from '@forecourt/rules'
import Business from '@/models/Business'
import PartnerTerms from '@/models/PartnerTerms'
import Partnership from '@/models/Partnership'
import Vehicle from '@/models/Vehicle'
import type { Caller } from '@/services/core/scope'
import * as ShowroomService from '@/services/storefront/ShowroomService'
import { pageOf } from '@/utils/paging'
import { matching } from '@/utils/search'
import * as TermsService from './TermsService'

/** A page of the cars that other businesses share, newest first, as their storefronts show them. */
export const search = async ({ business }: Caller, { q, ...query }: QueryOf<typeof partnershipApi.stock>): Promise<Page<PartnerVehicle>> => {
  const partners = (await TermsService.sharingBusinesses()).filter((id) => id !== business._id)
  const filter = { business_id: { $in: partners }, in_stock: true, partner_eligible: true, ...matching('public_terms', q) }
  const { rows, next_cursor } = await pageOf(Vehicle, { filter, by: 'created_at', order: 'descending', hint: q ? 'partner_search' : 'partner_stock' }, query)

  const onPage = { _id: { $in: rows.map(({ business_id }) => business_id) } }
  const [dealers, terms, asked] = await Promise.all([
    Business.find(onPage, 'name city slug currency distance_unit').lean(),
    PartnerTerms.find(onPage).lean(),
    Partnership.find({ business_ids: business._id, vehicle_id: { $in: rows.map(({ _id }) => _id) }, state: { $in: OPEN_PARTNERSHIP_STATES } }, 'vehicle_id').lean(),
  ])
  const items = rows.flatMap((row) => {
    const dealer = dealers.find(({ _id }) => _id === row.business_id)
    const offer = terms.find(({ _id }) => _id === row.business_id)
    if (!dealer || !offer?.enabled) {
      return []
    }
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
