import type { Wanted } from '@forecourt/contract'
import { carMatches, carQueryKeys } from '@forecourt/rules'
import { isDeepStrictEqual } from 'node:util'
import type { Wording } from '@/lang/i18n'
import Lead, { type LeadRow, type WantedCar } from '@/models/Lead'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import { cancelTasks, openTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { carsThatFit } from './fitting'

const asStored = ({ words, max_price_cents = null, min_year = null }: Wanted): WantedCar => ({
  words,
  keys: carQueryKeys(words).sort(),
  max_price_cents,
  min_year,
})

const describe = ({ words, max_price_cents, min_year }: WantedCar): Wording | string => {
  const withYear: Wording | string = min_year
    ? { key: 'wanted.from_year', values: { what: words, year: String(min_year) } }
    : words
  return max_price_cents
    ? { key: 'wanted.up_to', values: { what: withYear, price: { cents: max_price_cents } } }
    : withYear
}

const cancelUnfitTasks = async (lead: LeadRow, wanted: WantedCar | null): Promise<void> => {
  const tasks = await openTasks(lead)
  const namedIds = tasks.flatMap(({ record_id }) => record_id ?? [])
  const fittingIds = wanted
    ? await Vehicle.distinct('_id', { ...carsThatFit(lead.business_id, wanted), _id: { $in: namedIds } })
    : []
  await cancelTasks(lead, { cause: 'wanted', record_id: { $nin: fittingIds } })
}

/** Notes what a customer is looking for, or that they no longer are. The caller refreshes the lead. */
export const setWanted = async (lead: LeadRow, input: Wanted | null, by: ActivityService.Author): Promise<void> => {
  const wanted = input && asStored(input)
  const told = wanted ?? lead.wanted
  if (!told || isDeepStrictEqual(wanted, lead.wanted)) {
    return
  }
  await Lead.updateOne({ _id: lead._id }, { wanted })
  await cancelUnfitTasks(lead, wanted)
  const body: Wording = { key: wanted ? 'wanted.noted' : 'wanted.cleared', values: { what: describe(told) } }
  await ActivityService.write([[lead, { kind: 'wanted', body, author: by }]])
}

/** A customer who buys the kind of car that they were looking for has found it, whatever its price and year. */
export const endSearchIfFound = async (lead: LeadRow, vehicleId: string): Promise<void> => {
  const car: VehicleRow | null = lead.wanted && (await Vehicle.findById(vehicleId).lean())
  if (car && lead.wanted && carMatches(car, lead.wanted.words)) {
    await setWanted(lead, null, null)
  }
}
