import { type Lead, type Task, taskApi } from '@forecourt/contract'
import { useRead } from '@/hooks/useApi'
import { useOutbox } from '@/hooks/useOutbox'
import { followUpOutbox, type NewTask, type TaskChange } from '@/services/followUpOutbox'

/** A task as the screens show it. It is `pending` while this device holds a change to it that the server lacks. */
export type ShownTask = Pick<Task, 'id' | 'at' | 'note'> & { pending?: boolean }

/** A lead's earliest task, which every list of leads carries. */
export const nextTaskOf = ({
  next_task_id: id,
  next_action_at: at,
  next_action_note: note,
}: Lead): ShownTask | undefined => (id && at ? { id, at, note } : undefined)

/** The server may already list the task, when only its answer was lost. */
const withAdded = (tasks: ShownTask[], { new_id: id, at, note }: NewTask): ShownTask[] => [
  ...tasks.filter((task) => task.id !== id),
  { id, at, note: note || null, pending: true },
]

const withChange = (tasks: ShownTask[], { action, body }: TaskChange): ShownTask[] => {
  if (action === 'add') {
    return withAdded(tasks, body)
  }
  if (action === 'snooze') {
    const snoozed = (task: ShownTask): ShownTask => ({
      ...task,
      at: body.at,
      note: body.note ?? task.note,
      pending: true,
    })
    return tasks.map((task) => (task.id === body.task_id ? snoozed(task) : task))
  }
  const others = tasks.filter(({ id }) => id !== body.task_id)
  return body.next ? withAdded(others, body.next) : others
}

/** Tasks as they will be once this device's queued changes arrive, earliest first. */
export const useWithQueued = (leadId: string, tasks: ShownTask[]): ShownTask[] => {
  const queued = useOutbox(followUpOutbox).filter(({ payload, refusal }) => payload.leadId === leadId && !refusal)
  const changed = queued.reduce((held, { payload }) => withChange(held, payload), [...tasks])
  return changed.sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
}

/** A lead's next task, for a row of a list. */
export const useNextTask = (lead: Lead): ShownTask | undefined => {
  const next = nextTaskOf(lead)
  return useWithQueued(lead.id, next ? [next] : [])[0]
}

/** All of a lead's tasks. Most leads have one, which needs no request. */
export const useTasks = (lead: Lead): ShownTask[] => {
  const hasSeveral = lead.task_count > 1
  const all = useRead(taskApi.list, { params: { id: lead.id } }, { enabled: hasSeveral }).data?.items
  const next = nextTaskOf(lead)
  const onlyNext = next ? [next] : []
  return useWithQueued(lead.id, hasSeveral && all ? all : onlyNext)
}
