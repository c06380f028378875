import type { Message } from './messages'
import type { Publication } from './publications'
import type { Story } from './storySchemas'

interface Changed {
  id: string
}

/** What `/ws` sends, by type. Most events only name a record: the client reads it in its own language and scope. */
export interface EventData {
  'message.new': Message
  /** A message on the messaging channel was sent, failed or is being tried again. */
  'message.state': Changed
  'publication.state': Pick<Publication, 'id' | 'vehicle_id' | 'channel_id' | 'state'>
  'appointment.new': Changed & { starts_at: string; state: string }
  'appointment.changed': Changed
  'story.state': Pick<Story, 'id' | 'state'>
  /** Many Stories changed at once; `id` is their channel's or their business's. */
  'stories.changed': Changed
  'channel.state': Changed & { state: string }
  /** The lead, its timeline or its proposals changed. */
  'lead.changed': Changed
  /** The receiver can no longer see the lead: it was reassigned, merged away or erased. */
  'lead.removed': Changed & { merged_into?: string }
  /** Many leads changed at once; `id` is the business's. */
  'leads.changed': Changed
  /** To the member who is importing; `id` is the request's `progress_id`. */
  'import.progress': Changed & { done: number; total: number }
  /** The named sources, the intake address, the mailbox or its other mail; `id` is the business's. */
  'intake.changed': Changed
  'appraisal.changed': Changed
  'partnership.changed': Changed
  'vehicle.changed': Changed
  'business.changed': Changed
  'member.changed': Changed
  'notification.new': Changed
}

export type EventType = keyof EventData
export type LiveEvent = { [Type in EventType]: { type: Type; data: EventData[Type] } }[EventType]

/** The close code of a socket whose token has expired or whose member is gone. */
export const SOCKET_UNAUTHORIZED = 4401
