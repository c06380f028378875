import Task from '@/models/Task'
import { addTask, changeTask, openTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { now } from '@/utils/clock'
import { leadByLead, type Operation } from './operation'

/**
 * Moves each lead's next step, and its other overdue ones, to one time; a lead with none gets one.
 * With a note, a new task takes the place of the next step, whose words stay on the timeline.
 * The task of a visit or a reservation that stands is tied to its day, and is left alone.
 */
export const rescheduling = (at: Date, note: string | undefined): Operation =>
  leadByLead({
    fits: { do_not_contact: false },

    apply: async (lead) => {
      const tasks = await openTasks(lead)
      const [next, ...later] = tasks.filter((task) => !task.outlasts_close)
      const overdue = later.filter((task) => task.at < now())
      const moved = next && !note ? [next, ...overdue] : overdue
      for (const task of moved) {
        await changeTask(task, { at })
      }
      const moved_tasks = moved.map((task) => ({ id: task._id, from: task.at }))
      if (next && !note) {
        return { moved_tasks }
      }
      if (next) {
        await changeTask(next, { state: 'cancelled', run_at: null })
        await ActivityService.keepPlans(lead, [next])
      }
      const added = await addTask(lead, { cause: 'member', at, note: note || null })
      return { moved_tasks, added_task_id: added._id, ...(next && { replaced_task_id: next._id }) }
    },

    undo: async (_lead, { moved_tasks = [], added_task_id, replaced_task_id }) => {
      const touched = [...moved_tasks.map(({ id }) => id), ...(added_task_id ? [added_task_id] : [])]
      if ((await Task.countDocuments({ _id: { $in: touched }, state: 'open', at })) < touched.length) {
        return false
      }
      const replaced = replaced_task_id ? await Task.findById(replaced_task_id).lean() : null
      const restored = replaced ? [...moved_tasks, { id: replaced._id, from: replaced.at }] : moved_tasks
      for (const { id, from } of restored) {
        // A time that has passed has rung already.
        await Task.updateOne({ _id: id }, { state: 'open', at: from, run_at: from > now() ? from : null })
      }
      if (added_task_id) {
        await Task.updateOne({ _id: added_task_id }, { state: 'cancelled', run_at: null })
      }
      return true
    },
  })
