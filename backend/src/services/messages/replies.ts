import { quickFollowUpTime } from '@forecourt/rules'
import Activity from '@/models/Activity'
import type { LeadRow } from '@/models/Lead'
import type { MessageRow } from '@/models/Message'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { emitChanged, refreshLead } from '@/services/leads/customers/leadWrites'
import { recordFirstReply } from '@/services/leads/funnel/opportunityWrites'
import { advanceTo } from '@/services/leads/funnel/stageWrites'
import { startAutomaticPlan } from '@/services/leads/plans/planWrites'
import { cancelTasks, findOpenTask, openTasks, setTask } from '@/services/leads/tasks/taskWrites'
import { followTimeline } from '@/services/leads/timeline/lastWord'
import { recordAnswer } from '@/services/leads/waiting/waitWrites'
import { now } from '@/utils/clock'

/* Only a member's message that went out answers the customer. Its entry on the timeline has the message's id. */

/**
 * Ends the task to answer. An open lead that is left with no task gets the automatic plan, or one for the next morning.
 */
export const endWait = async (lead: LeadRow): Promise<void> => {
  const waiting = await findOpenTask(lead, { cause: 'enquiry' })
  await cancelTasks(lead, { cause: 'enquiry' })
  if (waiting && LeadService.isOpen(lead) && (await openTasks(lead)).length === 0) {
    if (await startAutomaticPlan(lead, 'open')) {
      return
    }
    const { time_zone } = await BusinessService.byId(lead.business_id)
    const at = quickFollowUpTime('tomorrow_morning', now(), time_zone)
    await setTask(lead, { cause: 'reply', at, note: { key: 'leads.after_reply' } })
  }
}

/** A member's message has gone out. A customer who has written again since it was typed is still waiting. */
export const recordSent = async (lead: LeadRow, message: MessageRow): Promise<void> => {
  const { _id, sender_member_id, created_at } = message
  if (!sender_member_id) {
    return
  }
  await Activity.updateOne({ _id }, { origin: null })
  await followTimeline(await Activity.find({ _id }).lean())
  await recordFirstReply(lead, now())
  if (await recordAnswer(lead, created_at)) {
    await endWait(lead)
  }
  if (message.marks_contacted) {
    await advanceTo(lead, 'contacted', { _id: sender_member_id, name: message.sender })
  }
  await refreshLead(lead)
}

/** A member's message has failed, which its entry on the timeline now says. */
export const recordFailed = async (lead: LeadRow, { _id }: MessageRow): Promise<void> => {
  await Activity.updateOne({ _id }, { origin: { key: 'messages.undelivered' } })
  await emitChanged(lead)
}
