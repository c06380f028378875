import type { PlanKind } from '@forecourt/contract'
import { planStepTime } from '@forecourt/rules'
import Availability from '@/models/Availability'
import FollowUpPlans, { type Plan } from '@/models/FollowUpPlans'
import type { LeadRef, LeadRow } from '@/models/Lead'
import * as BusinessService from '@/services/accounts/BusinessService'
import { addTask, cancelTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { now } from '@/utils/clock'
import { STARTER_PLANS } from './starterPlans'

/* A plan under way is nothing but its open tasks. The caller refreshes the lead. */

/** A business's follow-up plans. */
export const plansOf = async (businessId: string): Promise<Plan[]> =>
  (await FollowUpPlans.findById(businessId).lean())?.plans ?? STARTER_PLANS

/** Gives a function that says when a step would be due if its plan started now. */
export const readStepTimes = async (businessId: string): Promise<(days: number) => Date> => {
  const { time_zone } = await BusinessService.byId(businessId)
  const openings = (await Availability.findById(businessId).lean())?.openings ?? []
  return (days) => planStepTime(now(), days, openings, time_zone)
}

/** Ends the plan that waits for a customer's answer. After-sale steps belong to no opportunity, and stay. */
export const stopFollowUpPlan = (lead: LeadRef): Promise<void> =>
  cancelTasks(lead, { cause: 'plan', opportunity_id: { $ne: null } })

/** Makes a plan's tasks, in place of those left of a plan of its kind and of the usual step after a reply. */
export const startPlan = async (lead: LeadRef, plan: Plan, author: ActivityService.Author): Promise<void> => {
  const isAfterSale = plan.kind === 'after_sale'
  await (isAfterSale ? cancelTasks(lead, { cause: 'plan', opportunity_id: null }) : stopFollowUpPlan(lead))
  await cancelTasks(lead, { cause: 'reply' })
  const timeOf = await readStepTimes(lead.business_id)
  for (const { days, note } of plan.steps) {
    await addTask(lead, { cause: 'plan', record_id: plan.id, at: timeOf(days), note })
  }
  const body = { key: 'team.plan_started', values: { name: plan.name } } as const
  await ActivityService.write([[lead, { kind: 'assignment', body, author }]])
}

/** Starts the plan of a kind that an owner has made automatic, and says whether there was one. */
export const startAutomaticPlan = async (lead: LeadRow, kind: PlanKind): Promise<boolean> => {
  const plan = (await plansOf(lead.business_id)).find((each) => each.automatic && each.kind === kind)
  if (!plan || lead.do_not_contact || lead.source === 'partner') {
    return false
  }
  await startPlan(lead, plan, null)
  return true
}
