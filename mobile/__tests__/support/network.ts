import { authApi } from '@forecourt/contract'
import { randomUUID } from 'node:crypto'
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios'
import * as EntryService from '@/services/EntryService'
import { http } from '@/services/http'
import { useSession } from '@/stores/session'

export const standin: { url: string; email: string; password: string; ids: any; days: any } = JSON.parse(
  process.env.STANDIN!,
)

/**
 * The request never leaves, it arrives but its answer is lost, it times out, or something on the
 * way answers with a status.
 */
type Fault = 'offline' | 'lost answer' | 'time-out' | number

const faults: { path: string; fault: Fault; times: number }[] = []
const overHttp = axios.getAdapter('http')

/** Every request that the app has tried, as "post /auth/refresh". */
export const requests: string[] = []

/** Has the next requests under a path fail. The stand-in's own faults would reach the other test files too. */
export const fail = (path: string, fault: Fault, times = Infinity) => faults.push({ path, fault, times })

const delays: { path: string; wait: () => Promise<void> }[] = []

/** Holds back the answer to the next request under a path, until it is released. */
export const delay = (path: string) => {
  let release = () => {}
  const released = new Promise<void>((resolve) => (release = resolve))
  const arrived = new Promise<void>((resolve) =>
    delays.push({ path, wait: () => Promise.resolve(resolve()).then(() => released) }),
  )
  return { arrived, release }
}

export const mend = () => faults.splice(0)

http.defaults.proxy = false
http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  requests.push(`${config.method} ${config.url}`)
  const waiting = faults.find(({ path, times }) => times > 0 && config.url!.startsWith(path))
  if (!waiting) {
    const place = delays.findIndex(({ path }) => config.url!.startsWith(path))
    return overHttp(config).finally(place < 0 ? undefined : delays.splice(place, 1)[0]!.wait)
  }
  waiting.times--
  if (waiting.fault === 'lost answer') {
    await overHttp(config)
  }
  const response =
    typeof waiting.fault === 'number'
      ? ({ status: waiting.fault, headers: {}, data: '', config } as AxiosResponse)
      : undefined
  if (waiting.fault === 'time-out') {
    throw new AxiosError('Timed out', AxiosError.ETIMEDOUT, config)
  }
  throw new AxiosError(
    'Failed',
    response ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_NETWORK,
    config,
    undefined,
    response,
  )
}

useSession.setState({ typedServer: standin.url })

/** Signs the app in as the owner of a new business, and answers how to sign in again. */
export const signUp = async () => {
  const slug = `test-${randomUUID().slice(0, 8)}`
  const credentials = { email: `${slug}@example.test`, password: standin.password }
  await EntryService.enter(authApi.signUp, {
    name: 'Olive Owner',
    ...credentials,
    business: { name: 'Test Motors', city: 'Exampleton', slug, country: 'US' },
  })
  return credentials
}

export const CAR = {
  make: 'Honda',
  model: 'Civic',
  year: 2019,
  mileage: 50_000,
  price_cents: 1_740_000,
  fuel: 'gasoline',
  transmission: 'manual',
} as const

afterEach(() => {
  mend()
  requests.length = 0
})
