import { LEAD_SOURCES, type LeadSource } from '@forecourt/contract'
import { isOpenStage, MINUTE, OPEN_STAGES, type Stage } from '@forecourt/rules'
import Lead, { type LeadRow } from '@/models/Lead'
import Tally from '@/models/Tally'

/** A business's leads, or one seller's. */
export interface Whose {
  business_id: string
  assigned_member_id?: string | null
}

export type Counted = Pick<LeadRow, 'assigned_member_id' | 'source' | 'stage' | 'value_cents' | 'next_action_at'>
export const COUNTED_FIELDS = 'assigned_member_id source stage value_cents next_action_at'

type Counts = Record<string, number>

/** The leads in a stage, and their value; of one source, or of all. */
export type StageTotals = (stage: Stage, source?: LeadSource) => { count: number, value_cents: number }

/**
 * Open follow-ups are counted by their minute, written as three digits of this base: a sheet for each place holds the counts of
 * its next digit. All that are due before a minute are then on three sheets, however many they are.
 */
const BASE = 256

const minuteOf = (instant: Date): number => Math.floor(instant.getTime() / MINUTE)

const placesOf = (minute: number): { sheet: string, digit: number }[] => {
  const [high, middle] = [Math.floor(minute / BASE ** 2), Math.floor(minute / BASE) % BASE]
  return [{ sheet: 'due', digit: high }, { sheet: `due ${high}`, digit: middle }, { sheet: `due ${high} ${middle}`, digit: minute % BASE }]
}

const sheetId = ({ business_id, assigned_member_id }: Whose, sheet: string): string => `${business_id} ${assigned_member_id ?? 'team'} ${sheet}`

const entriesOf = ({ source, stage, value_cents, next_action_at }: Counted): [sheet: string, key: string, amount: number][] => [
  ['stages', `${source} ${stage}`, 1],
  ['stages', `${source} ${stage} value`, value_cents],
  ...(next_action_at && isOpenStage(stage) ? placesOf(minuteOf(next_action_at)) : []).map(({ sheet, digit }): [string, string, number] => [sheet, String(digit), 1]),
]

/** Takes some leads, as they were, off the totals, and puts others, as they are, on. */
export const adjust = async (business_id: string, before: Counted[], after: Counted[]): Promise<void> => {
  const sheets = new Map<string, Counts>()
  const count = (lead: Counted, sign: number): void => {
    for (const [sheet, key, amount] of entriesOf(lead)) {
      for (const assigned_member_id of new Set([null, lead.assigned_member_id])) {
        const id = sheetId({ business_id, assigned_member_id }, sheet)
        const counts = sheets.get(id) ?? {}
        counts[key] = (counts[key] ?? 0) + sign * amount
        sheets.set(id, counts)
      }
    }
  }
  before.forEach((lead) => count(lead, -1))
  after.forEach((lead) => count(lead, 1))

  const writes = [...sheets].flatMap(([_id, counts]) => {
    const changed = Object.entries(counts).filter(([, amount]) => amount !== 0).map(([key, amount]) => [`counts.${key}`, amount])
    return changed.length > 0 ? { updateOne: { filter: { _id }, update: { $inc: Object.fromEntries(changed), $set: { business_id } }, upsert: true, setDefaultsOnInsert: false } } : []
  })
  if (writes.length > 0) {
    await Tally.bulkWrite(writes)
  }
}

/** Counts a business's leads from scratch, after they were inserted in bulk. */
export const recount = async (business_id: string): Promise<void> => {
  await Tally.deleteMany({ business_id })
  await adjust(business_id, [], await Lead.find({ business_id }, `${COUNTED_FIELDS} -_id`).hint('created').lean())
}

const read = async (whose: Whose, sheets: string[]): Promise<Counts[]> => {
  const ids = sheets.map((sheet) => sheetId(whose, sheet))
  const rows = await Tally.find({ _id: { $in: ids } }).lean()
  return ids.map((id) => rows.find(({ _id }) => _id === id)?.counts ?? {})
}

const sum = (amounts: (number | undefined)[]): number => amounts.reduce((total: number, amount = 0) => total + amount, 0)

const stagesOn = (counts: Counts = {}): StageTotals => (stage, source) => {
  const total = (suffix: string): number => sum((source ? [source] : LEAD_SOURCES).map((each) => counts[`${each} ${stage}${suffix}`]))
  return { count: total(''), value_cents: total(' value') }
}

/** The funnel's true counts and values. */
export const byStage = async (whose: Whose): Promise<StageTotals> => stagesOn((await read(whose, ['stages']))[0])

/** How many leads are new, and how many open ones have a follow-up before an instant. */
export const waiting = async (whose: Whose, instant: Date): Promise<{ new_leads: number, due: number }> => {
  const minute = minuteOf(instant)
  const places = placesOf(minute)
  const [stages, ...sheets] = await read(whose, ['stages', ...places.map(({ sheet }) => sheet)])
  const earlier = places.flatMap(({ digit }, place) => Object.entries(sheets[place] ?? {}).map(([key, count]) => (Number(key) < digit ? count : 0)))
  const thisMinute = sheets[2]?.[minute % BASE] && await Lead
    .countDocuments({ ...whose, stage: { $in: [...OPEN_STAGES] }, due_at: { $gte: new Date(minute * MINUTE), $lt: instant } })
    .hint(whose.assigned_member_id ? 'seller_stage' : 'team_stage')
  return { new_leads: stagesOn(stages)('new').count, due: sum([...earlier, thisMinute]) }
}

/** Counts one more lead given out in turn, and says how many went before it. */
export const takeTurn = async (business_id: string): Promise<number> => {
  const before = await Tally
    .findOneAndUpdate({ _id: sheetId({ business_id }, 'turns') }, { $inc: { 'counts.given': 1 }, business_id }, { upsert: true, setDefaultsOnInsert: false }).lean()
  return before?.counts.given ?? 0
}
