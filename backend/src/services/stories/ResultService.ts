import type { QueryOf, ResponseOf, storyApi, StoryTotals } from '@forecourt/contract'
import { dayRange, daysBetween, wallClockOf, weekdayOf } from '@forecourt/rules'
import Story from '@/models/Story'
import { type Caller, inBusiness } from '@/services/core/scope'
import { invalid } from '@/utils/AppError'
import { countBrought } from './brought'
import * as StoryService from './StoryService'

const MOST_DAYS = 366
const BEST = 10

type Results = ResponseOf<typeof storyApi.results>

/** One posted Story, with what it is grouped by. */
interface Result extends StoryTotals {
  id: string
  template: Results['by_design'][number]['template']
  weekday: number
  hour: number
}

const total = (results: Result[]): StoryTotals => {
  const sum = (field: keyof StoryTotals): number => results.reduce((soFar, result) => soFar + result[field], 0)
  return { stories: sum('stories'), visits: sum('visits'), leads: sum('leads'), sales: sum('sales') }
}

const totalsBy = <Field extends 'template' | 'weekday' | 'hour'>(
  results: Result[],
  field: Field,
): (StoryTotals & Pick<Result, Field>)[] => {
  const values = new Set(results.map((result) => result[field]))
  return [...values].map((value) => {
    const totals = total(results.filter((result) => result[field] === value))
    return { ...totals, [field]: value } as StoryTotals & Pick<Result, Field>
  })
}

const bestFirst = (a: StoryTotals, b: StoryTotals): number =>
  b.sales - a.sales || b.leads - a.leads || b.visits - a.visits

const findResults = async (caller: Caller, firstDate: string, days: number): Promise<Result[]> => {
  const zone = caller.business.time_zone
  const { from, to } = dayRange(firstDate, zone, days)
  const stories = await Story.find(
    { ...inBusiness(caller), state: 'posted', dismissed: false, scheduled_at: { $gte: from, $lt: to } },
    'scheduled_at design.template visit_count',
  ).lean()
  const broughtBy = await countBrought(
    caller,
    stories.map(({ _id }) => _id),
  )
  return stories.map(({ _id, scheduled_at, design, visit_count }) => {
    const { date, time } = wallClockOf(scheduled_at, zone)
    const groups = { template: design.template, weekday: weekdayOf(date), hour: Number(time.slice(0, 2)) }
    return { id: _id, ...groups, stories: 1, visits: visit_count, ...broughtBy(_id) }
  })
}

/** What the Stories posted between two dates have brought so far, whenever the visit, enquiry or sale came. */
export const read = async (caller: Caller, { from, to }: QueryOf<typeof storyApi.results>): Promise<Results> => {
  const days = daysBetween(from, to) + 1
  if (days < 1 || days > MOST_DAYS) {
    throw invalid('to', days < 1 ? 'stories.ends_before_start' : 'stories.period_too_long')
  }
  const results = await findResults(caller, from, days)
  const bestIds = results
    .filter(({ visits, leads, sales }) => visits + leads + sales > 0)
    .sort(bestFirst)
    .slice(0, BEST)
    .map(({ id }) => id)
  const best = await Story.find({ ...inBusiness(caller), _id: { $in: bestIds } }).lean()
  best.sort((a, b) => bestIds.indexOf(a._id) - bestIds.indexOf(b._id))
  return {
    totals: total(results),
    by_design: totalsBy(results, 'template').sort((a, b) => b.visits / b.stories - a.visits / a.stories),
    by_weekday: totalsBy(results, 'weekday').sort((a, b) => a.weekday - b.weekday),
    by_hour: totalsBy(results, 'hour').sort((a, b) => a.hour - b.hour),
    best: await StoryService.present(caller, best),
  }
}
