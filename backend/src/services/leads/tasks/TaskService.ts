import type { BodyOf, leadApi, Lead as LeadView, taskApi, Task as TaskView } from '@forecourt/contract'
import { word } from '@/lang/i18n'
import type { LeadRow } from '@/models/Lead'
import Task, { type TaskRow } from '@/models/Task'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { recordFirstReply } from '@/services/leads/funnel/opportunityWrites'
import { advanceTo } from '@/services/leads/funnel/stageWrites'
import { startAutomaticPlan, stopFollowUpPlan } from '@/services/leads/plans/planWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as NoteService from '@/services/leads/timeline/NoteService'
import { recordAnswer } from '@/services/leads/waiting/waitWrites'
import { conflict, found } from '@/utils/AppError'
import { addTask, cancelTasks, changeTask, openTasks } from './taskWrites'

type NewTask = BodyOf<typeof taskApi.create>
type TaskEdit = BodyOf<typeof taskApi.change>
type Outcome = BodyOf<typeof leadApi.finishTask>

const present = (caller: Caller, row: TaskRow): TaskView => ({
  id: row._id,
  lead_id: row.lead_id,
  opportunity_id: row.opportunity_id,
  at: row.at.toISOString(),
  note: row.note && word(caller, row.note),
  cause: row.cause,
  record_id: row.record_id,
})

const findWithLead = async (caller: Caller, id: string): Promise<{ task: TaskRow; lead: LeadRow }> => {
  const task = found(await Task.findOne({ _id: id, ...inBusiness(caller) }).lean())
  return { task, lead: await LeadService.findVisible(caller, task.lead_id) }
}

/** The task that a follow-up route acts on: the one that it names, open or not, else the lead's earliest. */
const taskMeant = async (lead: LeadRow, id = lead.next_task_id): Promise<TaskRow | null> =>
  id ? Task.findOne({ _id: id, business_id: lead.business_id, lead_id: lead._id }).lean() : null

/** Adds a member's task, once for its `new_id`. */
const add = async (lead: LeadRow, { at, note, new_id }: NewTask): Promise<TaskRow> => {
  const earlier = new_id ? await Task.findById(new_id).lean() : null
  if (earlier && earlier.lead_id !== lead._id) {
    throw conflict('id_taken', 'leads.id_taken')
  }
  return (
    earlier ?? addTask(lead, { ...(new_id && { _id: new_id }), cause: 'member', at: new Date(at), note: note || null })
  )
}

/** Moves or rewords a task. With new words it is the member's own, and the words that it had stay on the timeline. */
const edit = async (caller: Caller, lead: LeadRow, task: TaskRow, { at, note }: TaskEdit): Promise<TaskRow> => {
  const time = at ? new Date(at) : task.at
  const isReworded = note !== undefined && note !== word(caller, task.note ?? '')
  if (!isReworded) {
    return changeTask(task, { at: time })
  }
  await ActivityService.keepPlans(lead, task.note ? [task] : [])
  return changeTask(task, { at: time, note: note || null, cause: 'member', record_id: null, outlasts_close: false })
}

/** Records how a task went and what comes next. What was typed is kept even if the task has ended meanwhile. */
const finish = async (caller: Caller, lead: LeadRow, task: TaskRow | null, input: Outcome): Promise<LeadView> => {
  const { outcome, kind, next } = input
  const isRepeat = task?.state === 'done' && !outcome
  if (task && task.state !== 'done') {
    await changeTask(task, { state: 'done', run_at: null })
  }
  if (!isRepeat) {
    const created_at = NoteService.timeWritten(input.written_at)
    const body = outcome || ({ key: kind === 'call' ? 'leads.called' : 'leads.follow_up_done' } as const)
    await NoteService.write(lead, { kind, body, origin: task?.note, author: caller.member, created_at })
    await recordFirstReply(lead, created_at)
  }
  if (input.reached) {
    if (await recordAnswer(lead, NoteService.timeWritten(input.written_at))) {
      await cancelTasks(lead, { cause: 'enquiry' })
    }
    await advanceTo(lead, 'contacted', caller.member)
    await stopFollowUpPlan(lead)
  } else if (task?.state === 'open' && task.cause === 'enquiry' && !next && LeadService.isOpen(lead)) {
    await startAutomaticPlan(lead, 'open')
  }
  if (next) {
    await add(lead, next)
  }
  return LeadService.present(caller, await refreshLead(lead))
}

/** A lead's open tasks. */
export const list = async (caller: Caller, leadId: string): Promise<{ items: TaskView[] }> => {
  const tasks = await openTasks(await LeadService.findVisible(caller, leadId))
  return { items: tasks.map((task) => present(caller, task)) }
}

/** Adds a task beside those that a lead has. */
export const create = async (caller: Caller, leadId: string, input: NewTask): Promise<TaskView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const task = await add(lead, input)
  await refreshLead(lead)
  return present(caller, task)
}

/** Snoozes or rewords a task. */
export const change = async (caller: Caller, id: string, input: TaskEdit): Promise<TaskView> => {
  const { task, lead } = await findWithLead(caller, id)
  if (task.state !== 'open') {
    throw conflict('task_ended', 'leads.task_ended')
  }
  const changed = await edit(caller, lead, task, input)
  await refreshLead(lead)
  return present(caller, changed)
}

/** Finishes a task. */
export const finishTask = async (caller: Caller, id: string, input: Outcome): Promise<LeadView> => {
  const { task, lead } = await findWithLead(caller, id)
  return finish(caller, lead, task, input)
}

/** Sets a lead's next step: moves the task meant, or adds one in its place if it has ended. */
export const setFollowUp = async (
  caller: Caller,
  leadId: string,
  input: BodyOf<typeof leadApi.setFollowUp>,
): Promise<LeadView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const task = await taskMeant(lead, input.task_id)
  if (task?.state === 'open') {
    await edit(caller, lead, task, input)
  } else {
    await add(lead, { ...input, note: input.note ?? word(caller, task?.note ?? '') })
  }
  return LeadService.present(caller, await refreshLead(lead))
}

/** Finishes a lead's next step. */
export const completeFollowUp = async (
  caller: Caller,
  leadId: string,
  input: BodyOf<typeof leadApi.completeFollowUp>,
): Promise<LeadView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  return finish(caller, lead, await taskMeant(lead, input.task_id), input)
}
