import {
  instant,
  type Message as MessageView,
  type messageApi,
  type NewMessage,
  type Page,
  type QueryOf,
} from '@forecourt/contract'
import type { QueryFilter } from 'mongoose'
import Message, { type MessageRow } from '@/models/Message'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { findPartnership } from '@/services/partnerships/access'
import { invalid } from '@/utils/AppError'
import { pageOf } from '@/utils/paging'
import * as ConversationService from './ConversationService'
import { present, type Written } from './messageWrites'
import { writeToPartner } from './partnerThread'

type Filter = QueryFilter<MessageRow>

/** Matches a thread that the caller may read. */
const threadOf = async (caller: Caller, kind: MessageView['thread_kind'], id: string): Promise<Filter> => {
  if (kind === 'lead') {
    const lead = await LeadService.findVisible(caller, id)
    return { business_id: lead.business_id, lead_id: lead._id }
  }
  const deal = await findPartnership(caller, id)
  return { business_id: deal.owner_business_id, partnership_id: id }
}

/** Matches what follows a message of the thread, or an instant. */
const following = async (thread: Filter, after: string): Promise<Filter> => {
  if (instant.safeParse(after).success) {
    return { created_at: { $gt: new Date(after) } }
  }
  const last = await Message.findOne({ ...thread, _id: after }, { created_at: 1 }).lean()
  if (!last) {
    throw invalid('after', 'messages.bad_after')
  }
  return { created_at: { $gte: last.created_at }, $nor: [{ created_at: last.created_at, _id: { $lte: after } }] }
}

/** A page of a thread. */
export const list = async (
  caller: Caller,
  { thread_kind, thread_id, after, order, ...query }: QueryOf<typeof messageApi.list>,
): Promise<Page<MessageView>> => {
  const thread = await threadOf(caller, thread_kind, thread_id)
  const filter = { ...thread, ...(after && (await following(thread, after))) }
  const { rows, next_cursor } = await pageOf(
    Message,
    { filter, by: 'created_at', order: order === 'newest' ? 'descending' : 'ascending' },
    query,
  )
  return { items: rows.map((row) => present(row, caller)), next_cursor }
}

/** A member's message, from a POST or from the socket. */
export const send = async (caller: Caller, input: NewMessage): Promise<MessageView> => {
  const { member, business } = caller
  const written: Written = {
    sender: member.name,
    sender_kind: 'member',
    sender_member_id: member._id,
    sender_business_id: business._id,
    body: input.body,
    client_id: input.client_id,
    marks_contacted: input.marks_contacted,
  }
  const write = input.thread_kind === 'lead' ? ConversationService.reply : writeToPartner
  return present(await write(caller, input, written), caller)
}
