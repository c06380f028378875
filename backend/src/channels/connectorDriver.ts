import axios, { type AxiosError, type AxiosResponse } from 'axios'
import { z } from 'zod'
import type { Wording } from '@/lang/i18n'
import type { Connector } from '@/models/Channel'
import { unseal } from '@/utils/secrets'
import { addressFault, agentsFor } from './addressGuard'
import { ChannelFault, type Driver, type Live } from './driver'

const TIMEOUT_SECONDS = 15
const LONGEST_ANSWER = 64 * 1024
const LONGEST_TEXT = 300

/** These errors mean that the call never reached the provider. */
const NEVER_SENT = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH']
/**
 * How servers and their gateways answer a route that they lack, 404 aside.
 * A connector need not have `GET /messages/{id}`.
 */
const NO_SUCH_ROUTE = [400, 403, 405, 501]
const GATEWAY_TIMEOUT = 504

const name = z.union([z.string().min(1), z.number()]).transform(String)
const account = z.object({ account: name.nullish() })
const receipt = z.object({ external_id: name })
const refusal = z.object({ message: z.string().trim().min(1) })

const client = axios.create({
  adapter: 'http',
  proxy: false,
  maxRedirects: 0,
  maxContentLength: LONGEST_ANSWER,
  validateStatus: null,
})

const open = (sealed: string): string => {
  try {
    return unseal(sealed)
  } catch {
    throw new ChannelFault('denied', { key: 'channels.secret_lost' })
  }
}

/** Speaks the connector protocol to one address. */
const connectorDriver = ({ url, secret: sealed }: Connector): Driver => {
  /** A provider's words are shown to the whole team, so the secret is cut out if they repeat it. */
  const quote = (text: string): string => text.replaceAll(open(sealed), '…').slice(0, LONGEST_TEXT)

  const faultOf = ({ status, data }: AxiosResponse<unknown>): ChannelFault => {
    if (status === 401 || status === 403) {
      return new ChannelFault('denied', { key: 'channels.denied' })
    }
    if (status < 400) {
      return new ChannelFault('refused', { key: 'channels.redirects' })
    }
    const message = refusal.safeParse(data).data?.message
    if (status === 429 || status >= 500) {
      const fault: Wording = { key: status === 429 ? 'channels.busy' : 'channels.provider_down', values: { status } }
      return new ChannelFault(
        'passing',
        message ? { key: 'channels.it_says', values: { fault, message: quote(message) } } : fault,
        status === GATEWAY_TIMEOUT,
      )
    }
    return new ChannelFault(
      'refused',
      message
        ? { key: 'channels.refused_with', values: { message: quote(message) } }
        : { key: 'channels.refused', values: { status } },
    )
  }

  const call = async (
    method: 'GET' | 'PUT' | 'DELETE',
    path: string,
    data?: object,
  ): Promise<AxiosResponse<unknown>> => {
    const key = addressFault(url)
    if (key) {
      throw new ChannelFault('refused', { key })
    }
    const headers = { Authorization: `Bearer ${open(sealed)}` }
    const signal = AbortSignal.timeout(TIMEOUT_SECONDS * 1000)
    // axios's own error holds the secret, so it is replaced and never logged.
    return client
      .request({ method, url: url + path, data, headers, signal, ...agentsFor(url) })
      .catch((error: AxiosError) => {
        if (error.message.startsWith('maxContentLength')) {
          throw new ChannelFault('passing', { key: 'channels.unreadable' }, true)
        }
        const reason: Wording = signal.aborted
          ? { key: 'channels.no_answer', values: { seconds: TIMEOUT_SECONDS } }
          : { key: 'channels.no_connection' }
        throw new ChannelFault('passing', reason, !NEVER_SENT.includes(error.code ?? ''))
      })
  }

  const read = <Shape extends z.ZodType>(response: AxiosResponse<unknown>, shape: Shape): z.output<Shape> => {
    if (response.status >= 300) {
      throw faultOf(response)
    }
    const answer = shape.safeParse(response.data)
    if (!answer.success) {
      throw new ChannelFault('passing', { key: 'channels.unreadable' }, true)
    }
    return answer.data
  }

  const readLive = (response: AxiosResponse<unknown>): Live => ({
    kind: 'live',
    external_id: read(response, receipt).external_id.slice(0, LONGEST_TEXT),
  })

  return {
    capabilities: { callsProvider: true, byHand: false },
    status: async () => {
      const answer = read(await call('GET', '/status'), account)
      return { kind: 'works', account: answer.account ? quote(answer.account) : null }
    },
    send: async (resource, id, body) => readLive(await call('PUT', `/${resource}/${id}`, body)),
    find: async (resource, id) => {
      const response = await call('GET', `/${resource}/${id}`)
      if (resource === 'messages' && NO_SUCH_ROUTE.includes(response.status)) {
        throw new ChannelFault('unsupported', { key: 'channels.cannot_say' })
      }
      return response.status === 404 ? { kind: 'not_live' } : readLive(response)
    },
    remove: async (id) => {
      const response = await call('DELETE', `/listings/${id}`)
      if (response.status >= 300 && response.status !== 404) {
        throw faultOf(response)
      }
      return { kind: 'not_live' }
    },
  }
}

export default connectorDriver
