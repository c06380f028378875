import { SOCKET_UNAUTHORIZED } from '@forecourt/contract'
import AsyncLock from 'async-lock'
import type { WebSocket } from 'ws'
import type { Audience, EventRow } from '@/models/Event'
import Member, { type MemberRow } from '@/models/Member'
import { maySee } from '@/services/core/scope'
import { logFault } from '@/utils/logger'
import { signals } from './events'

/** Asks the client to reconnect, which is also when it fetches what it missed. */
const TRY_AGAIN = 1013
const MOST_UNSENT_BYTES = 1024 * 1024

const byBusiness = new Map<string, Map<WebSocket, MemberRow>>()
const inOrder = new AsyncLock({ maxPending: Infinity })

/** An event is for the whole team, for one member, or for those who may see its lead. */
const receives = (member: MemberRow, audience: Audience): boolean => {
  if (!audience) {
    return true
  }
  return 'member_id' in audience ? audience.member_id === member._id : maySee(member, audience)
}

const deliver = async (
  { business_id, event, audience }: EventRow,
  sockets: Map<WebSocket, MemberRow>,
): Promise<void> => {
  // Read for each event, so that a change of role or a removal holds on sockets that are already open.
  const team = await Member.find({ business_id }).lean()
  const text = JSON.stringify(event)
  for (const [socket, opener] of sockets) {
    const member = team.find(({ _id, token_epoch }) => _id === opener._id && token_epoch === opener.token_epoch)
    if (!member) {
      socket.close(SOCKET_UNAUTHORIZED)
    } else if (socket.bufferedAmount > MOST_UNSENT_BYTES) {
      socket.terminate()
    } else if (receives(member, audience)) {
      socket.send(text)
    }
  }
}

const closeAll = (sockets: Map<WebSocket, MemberRow>): void => sockets.forEach((_, socket) => socket.close(TRY_AGAIN))

signals.on('arrived', (row) => {
  const sockets = byBusiness.get(row.business_id)
  if (sockets) {
    inOrder
      .acquire(row.business_id, () => deliver(row, sockets))
      .catch((error: unknown) => {
        logFault('Delivering an event', error)
        closeAll(sockets)
      })
  }
})

// When this node stops or starts listening to the database, events may be missed, so every app
// reconnects and reads again.
signals.on('listening', () => byBusiness.forEach(closeAll))

/** Sends a socket the events that its member may read, until it closes. */
export const subscribe = (socket: WebSocket, member: MemberRow): void => {
  const sockets = byBusiness.get(member.business_id) ?? new Map<WebSocket, MemberRow>()
  sockets.set(socket, member)
  byBusiness.set(member.business_id, sockets)
  socket.once('close', () => {
    sockets.delete(socket)
    if (sockets.size === 0) {
      byBusiness.delete(member.business_id)
    }
  })
}
