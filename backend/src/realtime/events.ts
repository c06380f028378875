import { EventEmitter } from 'node:events'
import type { EventData, EventType, LiveEvent } from '@forecourt/contract'
import Event, { type Audience, type EventRow } from '@/models/Event'
import { afterCommit } from '@/utils/transaction'

interface Signals {
  /**
   * A change has committed, here or on another node.
   * Its own node hears it before answering the request, and again later.
   */
  committed: [businessId: string, type: EventType]
  /** An event has come off the change stream. */
  arrived: [row: EventRow]
  /** Whether the change stream is open; while it is not, events are missed. */
  listening: [open: boolean]
}

export const signals = new EventEmitter<Signals>().setMaxListeners(0)

/**
 * Tells caches and sockets on every node of a change, once it commits.
 * Pass the lead as `audience` for whatever belongs to one.
 */
export const emit = async <Type extends EventType>(
  businessId: string,
  type: Type,
  data: EventData[Type],
  audience: Audience = null,
): Promise<void> => {
  // A caller may pass a whole lead, of which only the seller is stored.
  const narrowed =
    audience &&
    ('assigned_member_id' in audience
      ? { assigned_member_id: audience.assigned_member_id }
      : { member_id: audience.member_id })
  await Event.create({ business_id: businessId, event: { type, data } as LiveEvent, audience: narrowed })
  afterCommit(() => signals.emit('committed', businessId, type))
}
