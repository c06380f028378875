import { type LiveEvent, SOCKET_UNAUTHORIZED } from '@forecourt/contract'
import { focusManager } from '@tanstack/react-query'
import debounce from 'lodash.debounce'
import ReconnectingWebSocket from 'partysocket/ws'
import { IS_WEB } from '@/config/env.config'
import { serverUrl } from '@/stores/session'
import { type Area, queryClient, refresh } from './cache'
import { STALE_AFTER } from './liveAreas'
import * as RemovalService from './RemovalService'
import * as SessionService from './SessionService'
import * as TokenService from './TokenService'

const listeners = new Set<(event: LiveEvent) => void>()
const stale = new Set<Area>()
let socket: ReconnectingWebSocket | undefined

let refreshing = false

/**
 * Reads each stale area once for a burst of events. A refresh waits for the one before it: on a slow network, each
 * would otherwise cancel the last and none would finish.
 */
const refreshStale = debounce(
  async () => {
    if (refreshing || stale.size === 0) {
      return
    }
    refreshing = true
    const reading = refresh(...stale)
    stale.clear()
    await reading
    refreshing = false
    void refreshStale()
  },
  150,
  { maxWait: 1000 },
)

const receive = (event: LiveEvent): void => {
  // The server also answers what a client sends, and a newer one may know more events.
  if (!(event.type in STALE_AFTER)) {
    return
  }
  listeners.forEach((listener) => listener(event))
  if (event.type === 'lead.removed') {
    RemovalService.removeLeads([event.data])
  }
  // It does not say which leads, and some may have gone to a colleague.
  if (event.type === 'leads.changed') {
    RemovalService.markMissed()
    void RemovalService.catchUp()
  }
  if (event.type === 'member.changed' || event.type === 'business.changed') {
    void SessionService.sync()
  }
  STALE_AFTER[event.type].forEach((area) => stale.add(area))
  void refreshStale()
}

/** Keeps a socket open, with backoff, until the returned function is called. */
export const connect = (): (() => void) => {
  let token: string | undefined
  let refused: string | undefined
  const address = async (): Promise<string> => {
    token = await TokenService.accessToken(refused)
    return `${serverUrl().replace(/^http/, 'ws')}/ws?token=${token}`
  }
  const opened = new ReconnectingWebSocket(address, [], {
    minReconnectionDelay: 500,
    maxReconnectionDelay: 8000,
    maxEnqueuedMessages: 0,
  })
  opened.onmessage = ({ data }) => receive(JSON.parse(data))
  opened.onclose = ({ code }) => {
    refused = code === SOCKET_UNAUTHORIZED ? token : refused
    // A socket cannot tell a refused handshake from a dead server; a plain call can.
    void SessionService.sync()
  }
  opened.onopen = () => {
    // The events that were sent while no socket was open are lost.
    RemovalService.markMissed()
    void RemovalService.catchUp()
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false })
    void SessionService.sync()
  }
  socket = opened
  // A phone that slept or changed networks can hold a dead socket that never says so.
  const stopWatching = focusManager.subscribe((focused) => focused && !IS_WEB && opened.reconnect())
  return () => {
    stopWatching()
    refreshStale.cancel()
    opened.onclose = null
    opened.close()
  }
}

/** Calls `listener` with every event, until the returned function is called. */
export const subscribe = (listener: (event: LiveEvent) => void): (() => void) => {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** Sends on the socket; false when it is not open, and nothing was sent. */
export const send = (message: { type: string } & Record<string, unknown>): boolean => {
  if (socket?.readyState !== ReconnectingWebSocket.OPEN) {
    return false
  }
  socket.send(JSON.stringify(message))
  return true
}
