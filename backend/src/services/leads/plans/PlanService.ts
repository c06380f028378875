import {
  type BodyOf,
  type FollowUpPlan as PlanView,
  type leadApi,
  type Lead as LeadView,
  MOST_PLANS,
  type PlanFields,
} from '@forecourt/contract'
import { word, type Wording } from '@/lang/i18n'
import { newId } from '@/models/fields'
import FollowUpPlans, { type Plan } from '@/models/FollowUpPlans'
import type { LeadRow } from '@/models/Lead'
import { emit } from '@/realtime/events'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { cancelTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { conflict, found, invalid } from '@/utils/AppError'
import { plansOf, readStepTimes, startPlan } from './planWrites'
import { STARTER_PLANS } from './starterPlans'

const STARTER_TEXTS = STARTER_PLANS.flatMap(({ name, steps }) => [name, ...steps.map(({ note }) => note)])

const presentAll = async (caller: Caller, plans: Plan[]): Promise<PlanView[]> => {
  const timeOf = await readStepTimes(caller.business._id)
  return plans.map((plan) => ({
    ...plan,
    name: word(caller, plan.name),
    steps: plan.steps.map(({ days, note }) => ({ days, note: word(caller, note), at: timeOf(days).toISOString() })),
  }))
}

/** A starter's text that comes back unchanged still reads in each member's language. */
const stored = (caller: Caller, typed: string): Wording | string =>
  STARTER_TEXTS.find((text) => word(caller, text) === typed) ?? typed

const storedSteps = (caller: Caller, steps: PlanFields['steps']): Plan['steps'] =>
  steps.map(({ days, note }) => ({ days, note: stored(caller, note) })).sort((one, other) => one.days - other.days)

const saveAll = async ({ business: { _id } }: Caller, plans: Plan[]): Promise<void> => {
  await FollowUpPlans.updateOne({ _id }, { plans }, { upsert: true })
  await emit(_id, 'business.changed', { id: _id })
}

/** Saves one plan among its business's. Making it automatic ends that for the others of its kind. */
const save = async (caller: Caller, plans: Plan[], plan: Plan): Promise<PlanView> => {
  const afterwards = (other: Plan): Plan =>
    plan.automatic && other.kind === plan.kind ? { ...other, automatic: false } : other
  await saveAll(
    caller,
    plans.map((each) => (each.id === plan.id ? plan : afterwards(each))),
  )
  const [view] = await presentAll(caller, [plan])
  return found(view)
}

/** The business's plans. */
export const list = async (caller: Caller): Promise<{ items: PlanView[] }> => ({
  items: await presentAll(caller, await plansOf(caller.business._id)),
})

/** Adds a plan. */
export const create = async (caller: Caller, input: PlanFields): Promise<PlanView> => {
  const plans = await plansOf(caller.business._id)
  if (plans.length >= MOST_PLANS) {
    throw invalid('name', 'team.too_many_plans', { limit: MOST_PLANS })
  }
  const plan = { ...input, id: newId(), steps: storedSteps(caller, input.steps) }
  return save(caller, [...plans, plan], plan)
}

/** Edits a plan. */
export const change = async (caller: Caller, id: string, input: Partial<PlanFields>): Promise<PlanView> => {
  const plans = await plansOf(caller.business._id)
  const plan = found(plans.find((each) => each.id === id))
  const name = input.name ? stored(caller, input.name) : plan.name
  const steps = input.steps ? storedSteps(caller, input.steps) : plan.steps
  return save(caller, plans, { ...plan, ...input, name, steps })
}

/** Deletes a plan. */
export const remove = async (caller: Caller, id: string): Promise<void> => {
  const plans = await plansOf(caller.business._id)
  const plan = found(plans.find((each) => each.id === id))
  await saveAll(
    caller,
    plans.filter((each) => each !== plan),
  )
}

const requireFit = (lead: LeadRow, plan: Plan): void => {
  if (lead.do_not_contact) {
    throw conflict('do_not_contact', 'team.plan_no_contact')
  }
  if (plan.kind === 'open' && !LeadService.isOpen(lead)) {
    throw conflict('plan_unfit', 'team.plan_needs_open')
  }
  if (plan.kind === 'after_sale' && LeadService.shownStage(lead) !== 'won') {
    throw conflict('plan_unfit', 'team.plan_needs_buyer')
  }
}

/** A member starts a plan for a lead. */
export const start = async (
  caller: Caller,
  leadId: string,
  { plan_id, skipped_steps = [] }: BodyOf<typeof leadApi.startPlan>,
): Promise<LeadView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const plan = (await plansOf(lead.business_id)).find(({ id }) => id === plan_id)
  if (!plan) {
    throw invalid('plan_id', 'team.plan_unknown')
  }
  requireFit(lead, plan)
  const steps = plan.steps.filter((_, place) => !skipped_steps.includes(place))
  if (steps.length === 0) {
    throw invalid('skipped_steps', 'team.plan_no_steps')
  }
  await startPlan(lead, { ...plan, steps }, caller.member)
  return LeadService.present(caller, await refreshLead(lead))
}

/** A member stops the plan that a lead shows. */
export const stop = async (caller: Caller, leadId: string): Promise<LeadView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  if (lead.plan_id) {
    await cancelTasks(lead, { cause: 'plan', record_id: lead.plan_id })
    const entry = { kind: 'assignment', body: { key: 'team.plan_stopped' }, author: caller.member } as const
    await ActivityService.write([[lead, entry]])
  }
  return LeadService.present(caller, await refreshLead(lead))
}
