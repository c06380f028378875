import { HOLDING_STATES, quickFollowUpTime } from '@forecourt/rules'
import Appointment, { type AppointmentRow } from '@/models/Appointment'
import type { BusinessRow } from '@/models/Business'
import type { LeadRow } from '@/models/Lead'
import { cancelTasks, findOpenTask, setTask, type TaskFields } from '@/services/leads/tasks/taskWrites'
import { now } from '@/utils/clock'

/* Each appointment has a task of its own, which follows its state. The caller refreshes the lead. */

/** The task of a booking that waits to be confirmed. */
export const confirmTask = (appointmentId: string): Omit<TaskFields, 'at'> => ({
  cause: 'appointment',
  record_id: appointmentId,
  note: { key: 'agenda.step_confirm' },
  outlasts_close: true,
})

/** With a visit booked, there is no other time left to offer. */
export const cancelRebooking = (lead: LeadRow): Promise<void> =>
  cancelTasks(lead, { cause: 'appointment', 'note.key': 'agenda.step_rebook' })

const hasStandingVisit = async ({ _id, business_id }: LeadRow): Promise<boolean> =>
  Boolean(
    await Appointment.exists({ business_id, lead_id: _id, state: { $in: HOLDING_STATES }, ends_at: { $gt: now() } }),
  )

/** Brings an appointment's task in step with it, after it was moved or changed state. */
export const followAppointment = async (business: BusinessRow, lead: LeadRow, row: AppointmentRow): Promise<void> => {
  const subject = { cause: 'appointment', record_id: row._id } as const
  const task = await findOpenTask(lead, subject)
  const afterVisit = { ...subject, note: { key: 'agenda.step_after' } } as const
  if (HOLDING_STATES.includes(row.state)) {
    await cancelRebooking(lead)
  }
  switch (row.state) {
    case 'pending': {
      const inAnHour = quickFollowUpTime('in_an_hour', now(), business.time_zone)
      return setTask(lead, { ...confirmTask(row._id), at: task && task.at < inAnHour ? task.at : inAnHour })
    }
    case 'confirmed':
      return setTask(lead, { ...afterVisit, at: row.ends_at, outlasts_close: true })
    case 'done':
      // Without a task, the seller has followed up already.
      return task ? setTask(lead, { ...afterVisit, at: task.at < now() ? task.at : now() }) : undefined
    default:
      await cancelTasks(lead, subject)
      if (lead.stage !== 'lost' && !(await hasStandingVisit(lead))) {
        await cancelRebooking(lead)
        await setTask(lead, { ...subject, note: { key: 'agenda.step_rebook' }, at: now() })
      }
  }
}
