import { Readable } from 'node:stream'
import { LEAD_SOURCE_NAMES, type leadFileApi, type Lead as LeadView, type QueryOf } from '@forecourt/contract'
import { STAGE_NAMES, wallClockOf } from '@forecourt/rules'
import { stringify } from 'csv-stringify/sync'
import { word } from '@/lang/i18n'
import Lead from '@/models/Lead'
import * as MemberService from '@/services/accounts/MemberService'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { now } from '@/utils/clock'
import { pageOf } from '@/utils/paging'
import Payload from '@/utils/Payload'
import { asText } from '@/services/spreadsheets/cells'

const PAGE = 200

const COLUMNS = [
  'name',
  'phone',
  'other_phones',
  'email',
  'stage',
  'source',
  'seller',
  'vehicles',
  'value',
  'next_action_at',
  'next_action_note',
  'lost_reason',
  'created_at',
] as const

const SEPARATORS = { comma: { delimiter: ',', decimal: '.' }, semicolon: { delimiter: ';', decimal: ',' } }
type Marks = (typeof SEPARATORS)['comma']

const rowWriter = (
  { business, language }: Caller,
  sellers: Map<string | null, string>,
  { decimal }: Marks,
): ((lead: LeadView) => Record<(typeof COLUMNS)[number], string>) => {
  // Swedish writes 2027-03-01 18:00, which a spreadsheet reads as a date in any language.
  const clock = new Intl.DateTimeFormat('sv-SE', {
    dateStyle: 'short',
    timeStyle: 'short',
    timeZone: business.time_zone,
  })
  const local = (instant: string | null): string => (instant ? clock.format(new Date(instant)) : '')
  return (lead) => ({
    name: asText(lead.name),
    phone: asText(lead.phone),
    other_phones: asText(lead.other_phones.join(' / ')),
    email: asText(lead.email ?? ''),
    stage: STAGE_NAMES[lead.stage][language],
    source: LEAD_SOURCE_NAMES[lead.source][language],
    seller: asText(sellers.get(lead.assigned_member_id) ?? ''),
    vehicles: asText(lead.vehicles.map(({ title }) => title).join(' / ')),
    value: (lead.value_cents / 100).toFixed(2).replace('.', decimal),
    next_action_at: local(lead.next_action_at),
    next_action_note: asText(lead.next_action_note ?? ''),
    lost_reason: asText(lead.lost_reason ?? ''),
    created_at: local(lead.created_at),
  })
}

const lines = async function* (
  caller: Caller,
  sellers: Map<string | null, string>,
  marks: Marks,
): AsyncGenerator<string> {
  // A cell with either separator is quoted, whichever of them the spreadsheet splits at.
  const options = { delimiter: marks.delimiter, record_delimiter: 'windows', quoted_match: /[,;\t\r\n]/ }
  const rowOf = rowWriter(caller, sellers, marks)
  // Without the byte order mark, Excel reads UTF-8 as Windows-1252.
  yield stringify([COLUMNS.map((column) => word(caller, { key: `leadFiles.${column}` }))], { ...options, bom: true })
  let cursor: string | undefined
  do {
    const listing = {
      filter: inBusiness(caller),
      by: 'created_at',
      order: 'ascending',
      select: LeadService.SHOWN_FIELDS,
    } as const
    const { rows, next_cursor } = await pageOf(Lead, listing, { limit: PAGE, cursor })
    yield stringify((await LeadService.presentAll(caller, rows)).map(rowOf), { ...options, columns: [...COLUMNS] })
    cursor = next_cursor ?? undefined
  } while (cursor)
}

/** Every lead of a business as CSV, oldest first, read only as fast as the client takes it. */
export const csv = async (caller: Caller, { separator }: QueryOf<typeof leadFileApi.export>): Promise<Payload> => {
  const sellers = new Map<string | null, string>(
    (await MemberService.teamOf(caller.business._id)).map(({ _id, name }) => [_id, name]),
  )
  const name = `${caller.business.slug}-leads-${wallClockOf(now(), caller.business.time_zone).date}.csv`
  const content = Readable.from(lines(caller, sellers, SEPARATORS[separator]), { objectMode: false })
  return new Payload('text/csv; charset=utf-8', content, { 'Content-Disposition': `attachment; filename="${name}"` })
}
