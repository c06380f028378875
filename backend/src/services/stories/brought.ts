import Sale from '@/models/Sale'
import { type Caller, inBusiness, seesAll } from '@/services/core/scope'
import * as ActivityService from '@/services/leads/timeline/ActivityService'

/** What a Story brought, as far as the caller may know: a seller counts their own leads and the sales credited to them. */
export interface Brought {
  leads: number
  sales: number
}

const salesByStory = async (caller: Caller, storyIds: string[]): Promise<Map<string | null, number>> => {
  const credited = seesAll(caller.member) ? {} : { member_id: caller.member._id }
  const sales = await Sale.find({ ...inBusiness(caller), story_id: { $in: storyIds }, ...credited }, 'story_id').lean()
  const counts = new Map<string | null, number>()
  for (const { story_id } of sales) {
    counts.set(story_id, (counts.get(story_id) ?? 0) + 1)
  }
  return counts
}

/** Counts what some Stories brought, and gives the way to look one up. */
export const countBrought = async (caller: Caller, storyIds: string[]): Promise<(storyId: string) => Brought> => {
  const leads = await ActivityService.leadsByStory(caller, storyIds)
  const sales = await salesByStory(caller, storyIds)
  return (storyId) => ({ leads: leads.get(storyId) ?? 0, sales: sales.get(storyId) ?? 0 })
}
