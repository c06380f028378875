import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { API, errorSchema } from '@forecourt/contract'
import sharp from 'sharp'
import request from 'supertest'
import WebSocket from 'ws'

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

const ROUTES = Object.values(API)
  .flatMap((routes) => Object.values(routes))
  .sort((one, other) => Number(one.path.includes('{')) - Number(other.path.includes('{')))

/** Every answer that any test gets is held to the contract. */
const holdToContract = (method: Method, path: string) => (response: request.Response) => {
  const route = ROUTES.find(
    (known) => known.method === method && new RegExp(`^${known.path.replace(/\{\w+\}/g, '[^/]+')}(\\?|$)`).test(path),
  )
  const checked = route && (response.status >= 400 ? errorSchema : route.response)?.safeParse(response.body)
  if (checked?.error) {
    throw new Error(`${method} ${path} answered ${response.status} outside the contract: ${checked.error.message}`)
  }
}

/** Calls a server over HTTP; each method gives a supertest request. */
export const clientOf = (url: string, token?: string) => {
  const send = (method: Method) => (path: string, body?: object) => {
    const agent = request(url)
    const call = agent[method](path)
      .set(token ? { Authorization: `Bearer ${token}` } : {})
      .expect(holdToContract(method, path))
    return body ? call.send(body) : call
  }
  return { url, get: send('get'), post: send('post'), put: send('put'), patch: send('patch'), delete: send('delete') }
}

export const PASSWORD = 'correct horse battery'

export const CAR = {
  make: 'Toyota',
  model: 'Corolla',
  year: 2021,
  mileage: 38_400,
  price_cents: 2_190_000,
  fuel: 'gasoline',
  transmission: 'automatic',
}

export const plainPhoto = (width = 640, height = 480, background = '#B3261E') =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer()

/** Tries `check` until it stops throwing. */
export const eventually = async <Result>(
  check: () => Result | Promise<Result>,
  milliseconds = 10_000,
): Promise<Result> => {
  for (const deadline = Date.now() + milliseconds; ; await sleep(25)) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) {
        throw error
      }
    }
  }
}

const unique = () => randomUUID().slice(0, 8)

/** A signed-in member, with shortcuts for what many tests need first. */
export const memberOf = (url: string, session: any) => {
  const client = clientOf(url, session.access_token)
  const addPhoto = async (content?: Buffer): Promise<string> =>
    (
      await client
        .post('/media')
        .attach('file', content ?? (await plainPhoto()), 'car.jpg')
        .expect(201)
    ).body.storage_key

  return {
    ...client,
    session,
    member: session.member,
    business: session.business,
    addPhoto,
    addCar: async (fields: object = {}) => (await client.post('/vehicles', { ...CAR, ...fields }).expect(201)).body,
    addCarWithPhoto: async (fields: object = {}) =>
      (await client.post('/vehicles', { ...CAR, photo_keys: [await addPhoto()], ...fields }).expect(201)).body,
    /** Opens /ws; `events` fills as they arrive. */
    listen: async () => {
      const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${session.access_token}`)
      const events: { type: string; data: any }[] = []
      socket.on('message', (data) => events.push(JSON.parse(String(data))))
      await once(socket, 'open')
      return { socket, events }
    },
  }
}

export type TestMember = ReturnType<typeof memberOf>

/** The owner of a new business. */
export const signUpAt = async (url: string, business: object = {}): Promise<TestMember> =>
  memberOf(
    url,
    (
      await clientOf(url)
        .post('/auth/signup', {
          name: 'Olive Owner',
          email: `owner-${unique()}@example.test`,
          password: PASSWORD,
          business: {
            name: 'Test Motors',
            city: 'Exampleton',
            slug: `test-${unique()}`,
            time_zone: 'America/New_York',
            country: 'US',
            currency: 'USD',
            ...business,
          },
        })
        .expect(201)
    ).body,
  )

/** A new member of an owner's team. */
export const addSeller = async (owner: TestMember, name = 'Sam Seller', role = 'seller'): Promise<TestMember> => {
  const email = `seller-${unique()}@example.test`
  const { code } = (await owner.post('/invites', { email, role }).expect(201)).body
  return memberOf(
    owner.url,
    (await clientOf(owner.url).post('/invites/accept', { code, name, email, password: PASSWORD }).expect(201)).body,
  )
}
