import { addDays, isLiveProposal, startOfWork, wallClockOf } from '@forecourt/rules'
import type { LeadRef } from '@/models/Lead'
import Proposal, { type ProposalRow } from '@/models/Proposal'
import Task from '@/models/Task'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import type { Reactions } from '@/services/core/reactions'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { openOpportunity } from '@/services/leads/funnel/opportunityWrites'
import { cancelTasks, setTask } from '@/services/leads/tasks/taskWrites'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import { replaceRivalsAmong } from './replacing'

/**
 * When a new proposal's seller is reminded: the morning before its last day or, if that has passed, of its last day.
 */
export const reminderTime = (validUntil: string, zone: string): Date | null => {
  const mornings = [addDays(validUntil, -1), validUntil].map((date) => startOfWork(date, zone))
  return mornings.find((morning) => morning > now()) ?? null
}

const leadOf = ({ lead_id, business_id }: ProposalRow): LeadRef => ({ _id: lead_id, business_id })

const awaitsAnswer = (row: ProposalRow): boolean => row.state === 'sent' && isLiveProposal(row)

const isWorthChasing = async (row: ProposalRow, today: string): Promise<boolean> => {
  if (!awaitsAnswer(row) || row.valid_until < today) {
    return false
  }
  const opportunity = await openOpportunity(leadOf(row))
  const carInStock = await Vehicle.exists({ _id: row.vehicle_id, in_stock: true })
  return opportunity?._id === row.opportunity_id && carInStock !== null
}

/** A proposal's job: the task to get an answer before it expires. */
export const remind = ({ _id, business_id }: ProposalRow): Promise<void> =>
  transact(business_id, async () => {
    const row = await Proposal.findOneAndUpdate({ _id, run_at: { $lte: now() } }, { run_at: null }).lean()
    const { time_zone } = await BusinessService.byId(business_id)
    if (!row || !(await isWorthChasing(row, wallClockOf(now(), time_zone).date))) {
      return
    }
    const values = {
      car: row.vehicle_title,
      day: { instant: startOfWork(row.valid_until, time_zone), style: 'day' },
    } as const
    await setTask(leadOf(row), {
      cause: 'proposal',
      record_id: _id,
      at: now(),
      note: { key: 'proposals.expiring', values },
    })
    await refreshLead(leadOf(row))
  })

/** Ends the tasks of a lead's proposals that were answered or replaced. The caller refreshes the lead. */
export const endSettledTasks = async (lead: LeadRef): Promise<void> => {
  const rows = await Proposal.find({ business_id: lead.business_id, lead_id: lead._id }).lean()
  const awaitedIds = rows.filter(awaitsAnswer).map(({ _id }) => _id)
  await cancelTasks(lead, { cause: 'proposal', record_id: { $nin: awaitedIds } })
}

const endTasksForCar = async ({ _id: vehicle_id, business_id }: VehicleRow): Promise<void> => {
  const rows = await Proposal.find({ business_id, vehicle_id, state: 'sent' }, 'lead_id').lean()
  const tasks = await Task.find({
    business_id,
    lead_id: { $in: rows.map(({ lead_id }) => lead_id) },
    record_id: { $in: rows.map(({ _id }) => _id) },
    state: 'open',
  }).lean()
  for (const task of tasks) {
    const lead = { _id: task.lead_id, business_id }
    await cancelTasks(lead, { _id: task._id })
    await refreshLead(lead)
  }
}

/** Nobody chases an offer for a car that has gone, or one that a merge has replaced. */
export const reactions: Reactions = {
  vehicleSold: (_caller, { vehicle }) => endTasksForCar(vehicle),
  vehicleDeleted: (_caller, vehicle) => endTasksForCar(vehicle),
  leadsMerged: async ({ _id: business_id }, keptId, goneId) => {
    await replaceRivalsAmong(business_id, [keptId, goneId])
    await endSettledTasks({ _id: keptId, business_id })
    await endSettledTasks({ _id: goneId, business_id })
  },
}
