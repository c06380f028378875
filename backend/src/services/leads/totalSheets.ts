import type { LeadSource } from '@forecourt/contract'
import { isOpenStage, MINUTE } from '@forecourt/rules'
import type { LeadRow } from '@/models/Lead'

/** A business's leads, or one seller's; of one source, or of all. */
export interface Whose {
  business_id: string
  assigned_member_id?: string | null
  source?: LeadSource
}

export type Counted = Pick<LeadRow, 'assigned_member_id' | 'source' | 'stage' | 'value_cents' | 'next_action_at'>
export const COUNTED_FIELDS = 'assigned_member_id source stage value_cents next_action_at'

/** A line of a sheet, which holds a count and a value for each stage. */
export interface Place {
  sheet: string
  line: number
}

/** Where every lead is counted. */
export const EVERY_LEAD: Place = { sheet: 'stages', line: 0 }

/**
 * The minutes that a line spans, on sheets from the coarsest to the finest. A finer sheet divides one line of the sheet before it,
 * so all the follow-ups before a minute are on the earlier lines of four sheets, however many they are.
 */
const SPANS = [40 ** 3, 40 ** 2, 40, 1]

/** Where an open lead is counted by the minute of its follow-up. */
export const placesOf = (instant: Date): Place[] => {
  const lines = SPANS.map((span) => Math.floor(instant.getTime() / MINUTE / span))
  return lines.map((line, depth) => ({ sheet: `due ${depth} ${lines[depth - 1] ?? 'all'}`, line }))
}

export const sheetId = ({ business_id, assigned_member_id, source }: Whose, sheet: string): string =>
  `${business_id} ${assigned_member_id ?? 'team'} ${source ?? 'all'} ${sheet}`

/** Each line on which a lead is counted, its sheet named by its id. */
export const linesOf = (business_id: string, lead: Counted): Place[] => {
  const places = [EVERY_LEAD, ...(lead.next_action_at && isOpenStage(lead.stage) ? placesOf(lead.next_action_at) : [])]
  return [...new Set([null, lead.assigned_member_id])].flatMap((assigned_member_id) =>
    [undefined, lead.source].flatMap((source) =>
      places.map(({ sheet, line }) => ({ sheet: sheetId({ business_id, assigned_member_id, source }, sheet), line })),
    ),
  )
}
