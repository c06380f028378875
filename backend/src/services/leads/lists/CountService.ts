import { type leadApi, type leadBulkApi, MOST_BULK_LEADS, type QueryOf, type ResponseOf } from '@forecourt/contract'
import Lead from '@/models/Lead'
import Vehicle from '@/models/Vehicle'
import { type Caller, inBusiness, inSight, seesAll } from '@/services/core/scope'
import { found } from '@/utils/AppError'
import { filterOf, type ListFilter, stagesOf } from './leadQueries'

/** How many leads each list of follow-ups holds. */
export const dueCounts = async (
  caller: Caller,
  whose: QueryOf<typeof leadApi.dueCounts>,
): Promise<ResponseOf<typeof leadApi.dueCounts>> => {
  const count = (list: ListFilter): Promise<number> =>
    Lead.countDocuments(filterOf(caller, { ...whose, ...list }, stagesOf(list))).exec()
  const [overdue, today, upcoming, none, after_sale] = await Promise.all([
    count({ due: 'overdue' }),
    count({ due: 'today' }),
    count({ due: 'upcoming' }),
    count({ due: 'none' }),
    count({ after_sale: true }),
  ])
  return { overdue, today, upcoming, none, after_sale }
}

/** The ids behind "all that match". */
export const matchingIds = async (
  caller: Caller,
  filters: ListFilter,
): Promise<ResponseOf<typeof leadBulkApi.matching>> => {
  const rows = await Lead.find(filterOf(caller, filters, stagesOf(filters)), '_id')
    .sort({ due_at: 1, _id: 1 })
    .limit(MOST_BULK_LEADS + 1)
    .lean()
  return { ids: rows.slice(0, MOST_BULK_LEADS).map(({ _id }) => _id), has_more: rows.length > MOST_BULK_LEADS }
}

/** Whether a colleague's customer, whom the caller may not see, wants this car. It says nothing of who or how many. */
export const colleaguesInterest = async (caller: Caller, vehicleId: string): Promise<{ asked: boolean }> => {
  found(await Vehicle.exists({ _id: vehicleId, ...inBusiness(caller) }))
  const outOfSight = { ...inBusiness(caller), vehicle_ids: vehicleId, $nor: [inSight(caller)] }
  return { asked: !seesAll(caller.member) && (await Lead.exists(outOfSight)) !== null }
}
