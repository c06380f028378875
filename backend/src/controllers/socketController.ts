import type { IncomingMessage, Server } from 'node:http'
import type { Duplex } from 'node:stream'
import { SOCKET_UNAUTHORIZED } from '@forecourt/contract'
import { type WebSocket, WebSocketServer } from 'ws'
import { z } from 'zod'
import { describeError } from '@/middlewares/answerError'
import type { Input } from '@/middlewares/perform'
import { validate } from '@/middlewares/validate'
import { subscribe } from '@/realtime/sockets'
import * as TokenService from '@/services/accounts/TokenService'
import type { Caller } from '@/services/core/scope'
import { AppError, invalid, notFound } from '@/utils/AppError'
import { unlessDown } from '@/utils/outage'

const PING_MS = 30_000
const MOST_WAITING = 50
const GOING_AWAY = 1001

/** `client_id` does for a socket what Idempotency-Key does for a POST. */
const frameSchema = z.looseObject({ type: z.literal('message'), client_id: z.string().max(100).optional() })

type SendMessage = (input: Input) => Promise<unknown>

const parse = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch (error) {
    throw invalid('body', 'errors.unreadable', { cause: (error as Error).message })
  }
}

const listen = (socket: WebSocket, token: string, caller: Caller, sendMessage: SendMessage): void => {
  let inOrder = Promise.resolve()
  let waiting = 0
  const refuse = (fault: unknown, client_id?: string): void =>
    socket.send(
      JSON.stringify({ type: 'error', data: { ...describeError(fault, caller, 'A socket message').error, client_id } }),
    )

  const handle = async (text: string): Promise<void> => {
    let key: string | undefined
    try {
      const frame = validate(frameSchema, parse(text), caller.language)
      key = frame.client_id
      await unlessDown(async () =>
        sendMessage({ caller: await TokenService.identify(token), params: {}, body: frame, key }),
      )
    } catch (fault) {
      refuse(fault, key)
    }
    waiting--
  }

  socket.on('message', (data) => {
    if (waiting >= MOST_WAITING) {
      refuse(new AppError(429, 'rate_limited', { key: 'errors.rate_limited' }))
    } else {
      waiting++
      inOrder = inOrder.then(() => handle(String(data)))
    }
  })
}

/** Closes a socket when its token expires or its peer stops answering. */
const supervise = (socket: WebSocket, expiresAt: number): void => {
  let answered = true
  const expiry = setTimeout(() => socket.close(SOCKET_UNAUTHORIZED), expiresAt - Date.now())
  const pings = setInterval(() => {
    if (answered) {
      answered = false
      socket.ping()
    } else {
      socket.terminate()
    }
  }, PING_MS)
  socket.on('pong', () => {
    answered = true
  })
  socket.on('error', () => socket.terminate())
  socket.on('close', () => {
    clearTimeout(expiry)
    clearInterval(pings)
  })
}

/** Serves /ws?token= until the function that it returns is called. */
export const serveSockets = (server: Server, sendMessage: SendMessage): (() => void) => {
  const sockets = new WebSocketServer({ noServer: true, maxPayload: 64 * 1024 })

  const accept = async (request: IncomingMessage, connection: Duplex, head: Buffer): Promise<void> => {
    const [path, search] = (request.url ?? '').split('?')
    if (path !== '/ws') {
      throw notFound()
    }
    const token = new URLSearchParams(search).get('token') ?? ''
    const [{ exp }, caller] = await Promise.all([
      TokenService.claimsOf(token),
      unlessDown(() => TokenService.identify(token)),
    ])
    sockets.handleUpgrade(request, connection, head, (socket) => {
      supervise(socket, exp * 1000)
      subscribe(socket, caller.member)
      listen(socket, token, caller, sendMessage)
    })
  }

  server.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy())
    accept(request, connection, head).catch((fault: unknown) => {
      const { status, error } = describeError(fault, { language: 'en' }, 'Opening a socket')
      connection.end(`HTTP/1.1 ${status} ${error.code}\r\nConnection: close\r\n\r\n`)
    })
  })

  return () => sockets.clients.forEach((socket) => socket.close(GOING_AWAY))
}
