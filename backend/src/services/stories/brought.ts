import Activity from '@/models/Activity'
import Sale from '@/models/Sale'
import { createRowCache } from '@/realtime/cache'
import { type Caller, maySee, seesAll } from '@/services/core/scope'
import { briefsOf } from '@/services/leads/customers/leadContacts'

/**
 * What a Story brought, as far as the caller may know: a seller counts their own leads and the sales credited to them.
 */
export interface Brought {
  leads: number
  sales: number
}

interface Outcome {
  leadIds: Set<string>
  /** The member credited with each sale. */
  sellerIds: (string | null)[]
}

const loadOutcomes = async (business_id: string, storyIds: string[]): Promise<Map<string, Outcome>> => {
  const outcomes = new Map<string, Outcome>(storyIds.map((id) => [id, { leadIds: new Set(), sellerIds: [] }]))
  const fromTheseStories = { business_id, story_id: { $in: storyIds } }
  for (const { story_id, lead_id } of await Activity.find(fromTheseStories, 'story_id lead_id -_id').lean()) {
    outcomes.get(story_id ?? '')?.leadIds.add(lead_id)
  }
  for (const { story_id, member_id } of await Sale.find(fromTheseStories, 'story_id member_id').lean()) {
    outcomes.get(story_id ?? '')?.sellerIds.push(member_id)
  }
  return outcomes
}

// Speed target: signed-in lists. Without this, each list of Stories makes two more queries.
const outcomesOf = createRowCache(
  {
    outdatedBy: ['stories.changed', 'lead.changed', 'leads.changed', 'lead.removed', 'vehicle.changed'],
    capacity: 5000,
  },
  loadOutcomes,
)

const leadsInSight = async (caller: Caller, outcomes: Outcome[]): Promise<Set<string>> => {
  const leadIds = outcomes.flatMap((outcome) => [...outcome.leadIds])
  if (seesAll(caller.member)) {
    return new Set(leadIds)
  }
  const leads = await briefsOf(caller.business._id, leadIds)
  return new Set(leads.filter((lead) => maySee(caller.member, lead)).map(({ _id }) => _id))
}

/** Counts what some Stories brought, and gives the way to look one up. */
export const countBrought = async (caller: Caller, storyIds: string[]): Promise<(storyId: string) => Brought> => {
  const outcomes = await outcomesOf(caller.business._id, storyIds)
  const inSight = await leadsInSight(caller, [...outcomes.values()])
  return (storyId) => {
    const { leadIds = [], sellerIds = [] } = outcomes.get(storyId) ?? {}
    return {
      leads: [...leadIds].filter((id) => inSight.has(id)).length,
      sales: sellerIds.filter((id) => seesAll(caller.member) || id === caller.member._id).length,
    }
  }
}
