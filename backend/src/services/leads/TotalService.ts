import { MINUTE, OPEN_STAGES, type Stage } from '@forecourt/rules'
import type { QueryFilter } from 'mongoose'
import Lead, { type LeadRow } from '@/models/Lead'
import Tally, { type Totals } from '@/models/Tally'
import { found } from '@/utils/AppError'
import { type Counted, COUNTED_FIELDS, EVERY_LEAD, linesOf, placesOf, sheetId, type Whose } from './totalSheets'

interface Total {
  count: number
  value_cents: number
}

/** A span of `due_at`. Without an end, it takes in the leads that have no follow-up. */
export interface DuePeriod {
  $gte?: Date
  $lt?: Date
}

/** Takes some leads, as they were, off the totals, and puts others, as they are, on. */
export const adjust = async (business_id: string, before: Counted[], after: Counted[]): Promise<void> => {
  const sheets = new Map<string, Record<string, number>>()
  const count = (lead: Counted, sign: number): void => {
    for (const { sheet, line } of linesOf(business_id, lead)) {
      const amounts = sheets.get(sheet) ?? {}
      for (const [field, amount] of Object.entries({ count: 1, value_cents: lead.value_cents })) {
        const path = `lines.${line}.${lead.stage}.${field}`
        amounts[path] = (amounts[path] ?? 0) + sign * amount
      }
      sheets.set(sheet, amounts)
    }
  }
  before.forEach((lead) => count(lead, -1))
  after.forEach((lead) => count(lead, 1))

  const writes = [...sheets].flatMap(([_id, amounts]) => {
    const changed = Object.entries(amounts).filter(([, amount]) => amount !== 0)
    return changed.length > 0
      ? {
          updateOne: {
            filter: { _id },
            update: { $inc: Object.fromEntries(changed), $set: { business_id } },
            upsert: true,
            setDefaultsOnInsert: false,
          },
        }
      : []
  })
  if (writes.length > 0) {
    await Tally.bulkWrite(writes)
  }
}

/** Counts a business's leads from scratch, after they were inserted in bulk. */
export const recount = async (business_id: string): Promise<void> => {
  await Tally.deleteMany({ business_id })
  await adjust(business_id, [], await Lead.find({ business_id }, `${COUNTED_FIELDS} -_id`).lean())
}

/** The count and value of a stage's leads. */
export const inStage = (totals: Totals, stage: Stage): Total => ({
  count: totals[stage]?.count ?? 0,
  value_cents: totals[stage]?.value_cents ?? 0,
})

/** Adds up the open stages of some totals, and takes off those of others. */
const sumOpen = (added: Totals[], taken: Totals[] = []): Totals =>
  Object.fromEntries(
    OPEN_STAGES.map((stage) => {
      const sum = (parts: Totals[], field: keyof Total): number =>
        parts.reduce((total, part) => total + (part[stage]?.[field] ?? 0), 0)
      return [
        stage,
        {
          count: sum(added, 'count') - sum(taken, 'count'),
          value_cents: sum(added, 'value_cents') - sum(taken, 'value_cents'),
        },
      ]
    }),
  )

const countOpen = (totals: Totals = {}): number =>
  OPEN_STAGES.reduce((count, stage) => count + inStage(totals, stage).count, 0)

/** The totals of the leads that match a query, which are counted one by one. */
export const ofMatches = async (filter: QueryFilter<LeadRow>): Promise<Totals> => {
  // Inside $facet, MongoDB 8.0 groups index keys in a third of the time that it takes for a bare $group.
  const [result] = await Lead.aggregate<{ stages: (Total & { _id: Stage })[] }>([
    { $match: filter },
    { $facet: { stages: [{ $group: { _id: '$stage', count: { $sum: 1 }, value_cents: { $sum: '$value_cents' } } }] } },
  ])
  return Object.fromEntries(result?.stages.map(({ _id, ...total }) => [_id, total]) ?? [])
}

/** The totals of all leads, then those of the open ones that are due before each of some instants. */
const read = async (whose: Whose, instants: Date[]): Promise<[all: Totals, ...before: Totals[]]> => {
  const rows = await Tally.find(
    { _id: { $in: [EVERY_LEAD, ...instants.flatMap(placesOf)].map(({ sheet }) => sheetId(whose, sheet)) } },
    'lines',
  ).lean()
  const linesOn = (sheet: string): Record<number, Totals> =>
    rows.find(({ _id }) => _id === sheetId(whose, sheet))?.lines ?? {}

  const before: Totals[] = []
  for (const instant of instants) {
    const places = placesOf(instant)
    const parts = places.flatMap(({ sheet, line }) =>
      Object.entries(linesOn(sheet)).flatMap(([other, totals]) => (Number(other) < line ? totals : [])),
    )
    const minute = found(places.at(-1))
    const due_at = { $gte: new Date(minute.line * MINUTE), $lt: instant }
    if (due_at.$gte < instant && countOpen(linesOn(minute.sheet)[minute.line]) > 0) {
      parts.push(await ofMatches({ ...whose, stage: { $in: [...OPEN_STAGES] }, due_at }))
    }
    before.push(sumOpen(parts))
  }
  return [linesOn(EVERY_LEAD.sheet)[EVERY_LEAD.line] ?? {}, ...before]
}

/** The funnel's true counts and values. */
export const ofAll = async (whose: Whose): Promise<Totals> => (await read(whose, []))[0]

/** The same for the open leads that are due in a period. */
export const ofDue = async (whose: Whose, { $gte: from, $lt: to }: DuePeriod): Promise<Totals> => {
  const [all, ...before] = await read(
    whose,
    [to, from].filter((instant) => instant !== undefined),
  )
  const [untilEnd = {}, ...untilStart] = to ? before : [all, ...before]
  return sumOpen([untilEnd], untilStart)
}

/** How many leads are new, and how many open ones have a follow-up before an instant. */
export const waiting = async (whose: Whose, instant: Date): Promise<{ new_leads: number; due: number }> => {
  const [all, due] = await read(whose, [instant])
  return { new_leads: inStage(all, 'new').count, due: countOpen(due) }
}

/** Counts one more lead given out in turn, and says how many went before it. */
export const takeTurn = async (business_id: string): Promise<number> => {
  const before = await Tally.findOneAndUpdate(
    { _id: sheetId({ business_id }, 'turns') },
    { $inc: { turns: 1 }, business_id },
    { upsert: true, setDefaultsOnInsert: false },
  ).lean()
  return before?.turns ?? 0
}
