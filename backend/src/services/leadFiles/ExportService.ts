import { type leadFileApi, type PageQuery, type QueryOf, sourceNameOf } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import type phrases from '@/lang/leadFiles'
import Lead, { type LeadRow, type PastPurchase } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'
import * as MemberService from '@/services/accounts/MemberService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { amountOf, csvFile, type ExportColumn } from '@/services/spreadsheets/writeCsv'
import * as VehicleService from '@/services/stock/VehicleService'
import { pageOf, type RowPage } from '@/utils/paging'
import type Payload from '@/utils/Payload'
import { readPurchases } from './storedRecords'

interface Exported extends LeadRow {
  car_titles: string[]
  purchases: PastPurchase[]
}

/** The import knows each of these headers in every language, except those of the value and the day of adding. */
const columnsFor = (caller: Caller, team: MemberRow[]): ExportColumn<Exported>[] => {
  const { language } = caller
  const phrase = (name: keyof typeof phrases): string => word(caller, { key: `leadFiles.${name}` })
  const stageOf = (lead: LeadRow): string =>
    lead.stage === 'none' && lead.purchase_count === 0
      ? phrase('past_customer')
      : STAGE_NAMES[LeadService.shownStage(lead)][language]
  return [
    { header: phrase('name'), value: (lead) => lead.name },
    { header: phrase('phone'), value: (lead) => lead.phones[0] ?? null },
    { header: phrase('other_phones'), value: (lead) => lead.phones.slice(1).join(' / ') },
    { header: phrase('email'), value: (lead) => lead.email },
    { header: phrase('stage'), value: stageOf },
    { header: phrase('source'), value: (lead) => sourceNameOf(lead, language) },
    {
      header: phrase('seller'),
      value: (lead) => team.find(({ _id }) => _id === lead.assigned_member_id)?.name ?? null,
    },
    { header: phrase('vehicles'), value: (lead) => lead.car_titles.join(' / ') },
    { header: phrase('value'), value: (lead) => amountOf(lead.value_cents) },
    { header: phrase('next_action_at'), value: (lead) => lead.next_action_at },
    { header: phrase('next_action_note'), value: (lead) => word(caller, lead.next_action_note ?? '') },
    { header: phrase('lost_reason'), value: (lead) => word(caller, lead.lost_reason ?? '') },
    { header: phrase('created_at'), value: (lead) => lead.created_at },
    { header: phrase('car_bought'), value: (lead) => lead.purchases.map((each) => each.vehicle_title) },
    { header: phrase('purchase_date'), value: (lead) => lead.purchases.map((each) => each.bought_at) },
    { header: phrase('purchase_price'), value: (lead) => lead.purchases.map((each) => amountOf(each.price_cents)) },
    { header: phrase('do_not_contact'), value: (lead) => (lead.do_not_contact ? phrase('yes') : null) },
  ]
}

const readPage = async (caller: Caller, page: PageQuery): Promise<RowPage<Exported>> => {
  const businessId = caller.business._id
  const { rows, next_cursor } = await pageOf(
    Lead,
    { filter: inBusiness(caller), by: 'created_at', order: 'ascending' },
    page,
  )
  const carIds = rows.flatMap(({ vehicle_ids }) => vehicle_ids)
  const cars = await VehicleService.summaries(businessId, carIds)
  const purchasesOf = await readPurchases(businessId, rows)
  const exported = rows.map((lead) => ({
    ...lead,
    car_titles: lead.vehicle_ids.flatMap((id) => cars.get(id)?.title ?? []),
    purchases: purchasesOf(lead),
  }))
  return { rows: exported, next_cursor }
}

/** Every lead of a business as CSV, oldest first. */
export const csv = async (caller: Caller, { separator }: QueryOf<typeof leadFileApi.export>): Promise<Payload> => {
  const columns = columnsFor(caller, await MemberService.teamOf(caller.business._id))
  return csvFile(caller, { subject: 'leads', separator, columns, readPage: (page) => readPage(caller, page) })
}
