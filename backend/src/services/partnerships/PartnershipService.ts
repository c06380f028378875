import type { Page, partnershipApi, Partnership as PartnershipView, QueryOf, VehicleSummary } from '@forecourt/contract'
import Partnership, { type PartnershipRow } from '@/models/Partnership'
import Vehicle from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import { type Caller, maySee } from '@/services/core/scope'
import { briefsOf } from '@/services/leads/customers/leadContacts'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as VehicleService from '@/services/stock/VehicleService'
import { found } from '@/utils/AppError'
import { createBatchedRead } from '@/utils/batchedRead'
import { pageOf } from '@/utils/paging'
import { findPartnership } from './access'

const readCars = createBatchedRead(Vehicle, VehicleService.SUMMARY_FIELDS)

/** The cars of some requests, by id, whichever side they belong to. */
const carsOf = async (requests: PartnershipRow[]): Promise<Map<string, VehicleSummary>> => {
  const ids = requests.map(({ vehicle_id }) => vehicle_id)
  const cars = await readCars(ids)
  return new Map(cars.map((car) => [car._id, VehicleService.summarize(car)]))
}

/** Fields are named one by one, so that nothing of one side reaches the other unawares. */
const presentAll = async (caller: Caller, rows: PartnershipRow[]): Promise<PartnershipView[]> => {
  const isOurCar = (row: PartnershipRow): boolean => row.owner_business_id === caller.business._id
  const ourLead = (row: PartnershipRow): string | null => (isOurCar(row) ? row.owner_lead_id : row.requester_lead_id)
  const partnerOf = (row: PartnershipRow): string => (isOurCar(row) ? row.requester_business_id : row.owner_business_id)
  const cars = await carsOf(rows)
  const partners = await BusinessService.byIds(rows.map(partnerOf))
  const seen = (
    await briefsOf(
      caller.business._id,
      rows.flatMap((row) => ourLead(row) ?? []),
    )
  ).filter((lead) => maySee(caller.member, lead))

  return rows.map((row) => {
    const partner = found(partners.get(partnerOf(row)))
    return {
      id: row._id,
      vehicle_id: row.vehicle_id,
      vehicle: found(cars.get(row.vehicle_id)),
      currency: (isOurCar(row) ? caller.business : partner).currency,
      owner_business_id: row.owner_business_id,
      requester_business_id: row.requester_business_id,
      partner_name: partner.name,
      requester_name: row.requester_name,
      lead_id: seen.find(({ _id }) => _id === ourLead(row))?._id ?? null,
      state: row.state,
      commission_pct: row.commission_pct,
      requested_pct: row.requested_pct,
      sale_price_cents: row.sale_price_cents,
      commission_cents: row.commission_cents,
      commission_state: row.commission_state,
      created_at: row.created_at.toISOString(),
    }
  })
}

/** A request or deal as one side reads it. */
export const present = async (caller: Caller, row: PartnershipRow): Promise<PartnershipView> =>
  found((await presentAll(caller, [row]))[0])

/** One request or deal. */
export const read = async (caller: Caller, id: string): Promise<PartnershipView> =>
  present(caller, await findPartnership(caller, id))

/** A page of the requests and deals of the caller's business, on either side. */
export const list = async (
  caller: Caller,
  { vehicle_id, lead_id, state, ...query }: QueryOf<typeof partnershipApi.list>,
): Promise<Page<PartnershipView>> => {
  const lead = lead_id && (await LeadService.findVisible(caller, lead_id))
  const filter = {
    business_ids: caller.business._id,
    ...(lead && { owner_business_id: lead.business_id, owner_lead_id: lead._id }),
    ...(vehicle_id && { vehicle_id }),
    ...(state && { state }),
  }
  const { rows, next_cursor } = await pageOf(Partnership, { filter, by: 'created_at', order: 'descending' }, query)
  return { items: await presentAll(caller, rows), next_cursor }
}
