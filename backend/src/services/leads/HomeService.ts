import type { Home } from '@forecourt/contract'
import { countAppointmentsToday } from '@/services/agenda/countToday'
import { type Caller, inSight } from '@/services/core/scope'
import * as StoryService from '@/services/stories/StoryService'
import { now } from '@/utils/clock'
import * as TotalService from './TotalService'

/** Home's four counts, each over what the caller may see. */
export const counts = async (caller: Caller): Promise<Home> => {
  const [{ due, new_leads }, appointments_today, failed_publications] = await Promise.all([
    TotalService.waiting(inSight(caller), now()),
    countAppointmentsToday(caller),
    StoryService.countFailures(caller.business._id),
  ])
  return { appointments_today, overdue_follow_ups: due, new_leads, failed_publications }
}
