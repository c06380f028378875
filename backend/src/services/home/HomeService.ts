import type { Home } from '@forecourt/contract'
import Lead from '@/models/Lead'
import { countAppointmentsToday } from '@/services/agenda/countToday'
import { type Caller, inSight } from '@/services/core/scope'
import * as StoryService from '@/services/stories/StoryService'
import { now } from '@/utils/clock'
import { dueIn } from '@/services/leads/lists/leadQueries'

/** Home's four counts, each over what the caller may see. */
export const counts = async (caller: Caller): Promise<Home> => {
  const [overdue_follow_ups, new_leads, appointments_today, failed_publications] = await Promise.all([
    Lead.countDocuments(dueIn(inSight(caller), { $lt: now() })),
    Lead.countDocuments({ ...inSight(caller), stage: 'new' }),
    countAppointmentsToday(caller),
    StoryService.countFailures(caller.business._id),
  ])
  return { appointments_today, overdue_follow_ups, new_leads, failed_publications }
}
