import type { TaskCause } from '@forecourt/contract'
import type { QueryFilter } from 'mongoose'
import Lead, { type LeadRef, type LeadRow } from '@/models/Lead'
import Task, { type TaskRow } from '@/models/Task'
import { openOpportunity } from '@/services/leads/funnel/opportunityWrites'
import { now } from '@/utils/clock'

/* Each of these touches only the tasks that it names. The caller refreshes the lead. */

/** What a task is about: a lead has one open task for each, members' own tasks aside. */
export type TaskSubject = Pick<TaskRow, 'cause'> & Partial<Pick<TaskRow, 'record_id'>>
export type TaskFields = TaskSubject & Pick<TaskRow, 'at' | 'note'> & Partial<Pick<TaskRow, '_id' | 'outlasts_close'>>

export const EARLIEST_FIRST = { at: 1, created_at: 1, _id: 1 } as const

/** The tasks that a member or the customer asked for. Do not contact stops every other kind. */
const ASKED_FOR: TaskCause[] = ['member', 'enquiry', 'appointment', 'appraisal', 'reservation', 'partnership']

const ofLead = ({ _id, business_id }: LeadRef): { business_id: string; lead_id: string } => ({
  business_id,
  lead_id: _id,
})

/** A complete new row, with its reminder set. */
export const buildTask = (lead: LeadRef, opportunity_id: string | null, fields: TaskFields): TaskRow =>
  new Task({ ...ofLead(lead), opportunity_id, state: 'open', run_at: fields.at, ...fields }).toObject()

/** A lead's open tasks, earliest first. */
export const openTasks = (lead: LeadRef): Promise<TaskRow[]> =>
  Task.find({ ...ofLead(lead), state: 'open' })
    .sort(EARLIEST_FIRST)
    .lean()

/** A lead's open task about something. */
export const findOpenTask = (lead: LeadRef, { cause, record_id = null }: TaskSubject): Promise<TaskRow | null> =>
  Task.findOne({ ...ofLead(lead), state: 'open', cause, record_id }).lean()

/** Adds a task, to the open opportunity if there is one. */
export const addTask = async (lead: LeadRef, fields: TaskFields): Promise<TaskRow> => {
  const open = await openOpportunity(lead)
  const task = buildTask(lead, open?._id ?? null, fields)
  await Task.insertMany([task], { lean: true })
  return task
}

/** Changes an open task. A new time sets its reminder again. */
export const changeTask = async (task: TaskRow, change: Partial<TaskRow>): Promise<TaskRow> => {
  const isMoved = change.at && change.at.getTime() !== task.at.getTime()
  const update = isMoved ? { ...change, run_at: change.at } : change
  await Task.updateOne({ _id: task._id }, update)
  return { ...task, ...update } as TaskRow
}

/** Sets what Forecourt asks for about something, in place of what it asked for about it before. */
export const setTask = async (lead: LeadRef, fields: TaskFields): Promise<void> => {
  if (!ASKED_FOR.includes(fields.cause) && (await Lead.exists({ _id: lead._id, do_not_contact: true }))) {
    return
  }
  const earlier = await findOpenTask(lead, fields)
  if (!earlier) {
    await addTask(lead, fields)
    return
  }
  const open = await openOpportunity(lead)
  await changeTask(earlier, { outlasts_close: false, ...fields, opportunity_id: open?._id ?? null })
}

// A task that closed with its opportunity is cancelled too, so that reopening does not bring it back without a cause.
const cancel = async (filter: QueryFilter<TaskRow>): Promise<void> => {
  await Task.updateMany({ ...filter, state: { $in: ['open', 'closed'] } }, { state: 'cancelled', run_at: null })
}

/** Ends the tasks whose cause is over. */
export const cancelTasks = (lead: LeadRef, which: QueryFilter<TaskRow>): Promise<void> =>
  cancel({ ...which, ...ofLead(lead) })

/** Ends what Forecourt had set by itself for some leads that must not be contacted. */
export const cancelUnaskedTasks = (business_id: string, leadIds: string[]): Promise<void> =>
  cancel({ business_id, lead_id: { $in: leadIds }, cause: { $nin: ASKED_FOR } })

/** `setTask` for a batch of open leads. */
export const replaceTasks = async (business_id: string, leads: LeadRow[], fields: TaskFields): Promise<void> => {
  const { cause, record_id = null } = fields
  await cancel({ business_id, lead_id: { $in: leads.map(({ _id }) => _id) }, cause, record_id })
  const reachable = leads.filter((lead) => !lead.do_not_contact || ASKED_FOR.includes(cause))
  const tasks = reachable.map((lead) => buildTask(lead, lead.opportunity_id, fields))
  await Task.insertMany(tasks, { lean: true })
}

/**
 * Ends an opportunity's tasks as it closes, and gives those that it ended.
 * Those marked `outlasts_close` stay open, on the lead.
 */
export const closeTasks = async (lead: LeadRef, opportunity_id: string): Promise<TaskRow[]> => {
  const ofOpportunity = { ...ofLead(lead), opportunity_id, state: 'open' } as const
  await Task.updateMany({ ...ofOpportunity, outlasts_close: true }, { opportunity_id: null })
  const ended = await Task.find(ofOpportunity).sort(EARLIEST_FIRST).lean()
  await Task.updateMany(ofOpportunity, { state: 'closed', run_at: null })
  return ended
}

/** Brings back the tasks that closed with an opportunity. Only those still to come remind. */
export const restoreTasks = async (lead: LeadRef, opportunity_id: string): Promise<void> => {
  const closed = await Task.find({ ...ofLead(lead), opportunity_id, state: 'closed' }).lean()
  for (const { _id, at } of closed) {
    await Task.updateOne({ _id }, { state: 'open', run_at: at > now() ? at : null })
  }
}
