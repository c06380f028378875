import type { Activity as ActivityView, BodyOf, inboxApi, Page, QueryOf, Waiting } from '@forecourt/contract'
import { word } from '@/lang/i18n'
import Lead, { IS_WAITING, type LeadRow } from '@/models/Lead'
import { type Caller, inSight } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { recordFirstReply } from '@/services/leads/funnel/opportunityWrites'
import { advanceTo } from '@/services/leads/funnel/stageWrites'
import { cancelTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { timeWritten } from '@/services/leads/timeline/NoteService'
import { recordAnswer } from '@/services/leads/waiting/waitWrites'
import { endWait } from '@/services/messages/replies'
import { conflict, found } from '@/utils/AppError'
import { pageOf } from '@/utils/paging'

const present = (caller: Caller, lead: LeadRow): Waiting => {
  const { since, at, body } = found(lead.unanswered)
  return {
    id: lead._id,
    lead_id: lead._id,
    name: lead.name,
    do_not_contact: lead.do_not_contact,
    assigned_member_id: lead.assigned_member_id,
    waiting_since: since.toISOString(),
    body: word(caller, body),
    wrote_at: at.toISOString(),
  }
}

/** A page of the caller's customers who are waiting for an answer. */
export const list = async (caller: Caller, query: QueryOf<typeof inboxApi.list>): Promise<Page<Waiting>> => {
  const { rows, next_cursor } = await pageOf(
    Lead,
    {
      filter: { ...inSight(caller), waiting_since: IS_WAITING },
      by: 'waiting_since',
      order: query.order === 'newest' ? 'descending' : 'ascending',
      select: 'name do_not_contact assigned_member_id waiting_since unanswered',
    },
    query,
  )
  return { items: rows.map((lead) => present(caller, lead)), next_cursor }
}

/** A member says that they sent a message from another app. It does all that a message sent in the chat does. */
export const recordSentByHand = async (
  caller: Caller,
  leadId: string,
  { via, body, written_at }: BodyOf<typeof inboxApi.sentByHand>,
): Promise<ActivityView> => {
  const lead = await LeadService.findVisible(caller, leadId)
  const created_at = timeWritten(written_at)
  const entry: ActivityService.Entry = {
    kind: 'message',
    body: body || { key: 'inbox.wrote_to_them' },
    origin: { key: `inbox.by_${via}` },
    author: caller.member,
    created_at,
  }
  const rows = await ActivityService.write([[lead, entry]])
  await recordFirstReply(lead, created_at)
  if (await recordAnswer(lead, created_at)) {
    await endWait(lead)
  }
  await advanceTo(lead, 'contacted', caller.member)
  await refreshLead(lead)
  const [view] = await ActivityService.presentAll(caller, rows)
  return found(view)
}

/** Takes off the list a customer whose words need no answer, such as a thank-you. The timeline says who did. */
export const dismiss = async (caller: Caller, leadId: string, seenAt: string | undefined): Promise<void> => {
  const lead = await LeadService.findVisible(caller, leadId)
  if (!lead.waiting_since || !lead.unanswered) {
    return
  }
  if (seenAt && lead.unanswered.at > new Date(seenAt)) {
    throw conflict('stale', 'inbox.wrote_again', { name: lead.name })
  }
  await recordAnswer(lead, lead.unanswered.at)
  await cancelTasks(lead, { cause: 'enquiry' })
  const entry: ActivityService.Entry = { kind: 'assignment', body: { key: 'inbox.dismissed' }, author: caller.member }
  await ActivityService.write([[lead, entry]])
  await refreshLead(lead)
}
