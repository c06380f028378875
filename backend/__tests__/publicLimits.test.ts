import { settings } from '@/config/env.config'
import { addSeller, clientOf, PASSWORD, plainPhoto } from './support/client'
import { useProcesses } from './support/installation'
import { useServer } from './support/server'
import { minute, START } from './support/stories'

jest.setTimeout(120_000)

const server = useServer({ RATE_LIMIT_FACTOR: '1', TRUST_PROXY: '1' })
const { startNode } = useProcesses()

/** The header by which a proxy names a visitor's address. These are the addresses kept for examples. */
const from = (place: number) => ({ 'X-Forwarded-For': `192.0.2.${place}` })

const statusesOf = async (times: number, send: (n: number) => PromiseLike<{ status: number }>) => {
  const counts: Record<number, number> = {}
  for (let n = 0; n < times; n++) {
    const { status } = await send(n)
    counts[status] = (counts[status] ?? 0) + 1
  }
  return counts
}

it('lets a business send fifty invites a day, however many it withdraws', async () => {
  await server.setClock(START)
  const [owner, neighbour] = [await server.signUp(), await server.signUp()]
  const invite = (n: number, member = owner) =>
    member.post('/invites', { email: `n${n % 2}@example.test`, role: 'seller' })
  expect(await statusesOf(52, invite)).toEqual({ 201: 50, 429: 2 })
  expect((await invite(0)).body.error.message).toContain('50 invites')
  await invite(0, neighbour).expect(201)
  await server.setClock(minute(24 * 60))
  await invite(0).expect(201)
})

it("limits a visitor's pending bookings by phone, and by address for one who changes phones", async () => {
  await server.setClock(START)
  const owner = await server.signUp()
  await owner.put('/availability', {
    items: [{ weekday: 2, start_time: '09:00', end_time: '18:00', slot_minutes: 30 }],
  })
  const book = (slot: number, phone: string, address: number) =>
    server
      .visitor()
      .post(`/public/${owner.business.slug}/appointments`, {
        name: 'Ana Example',
        phone,
        kind: 'visit',
        starts_at: minute(26 * 60 + slot * 30),
        client_id: `00000000-0000-4000-8000-${String(slot).padStart(12, '0')}`,
      })
      .set(from(address))
  expect(await statusesOf(4, (n) => book(n, '2025550143', n))).toEqual({ 201: 3, 429: 1 })
  expect((await book(3, '2025550143', 9)).body.error.message).toContain('waiting to be confirmed')
  const { id } = (await book(0, '2025550143', 0).expect(201)).body
  await owner.patch(`/appointments/${id}`, { state: 'confirmed' }).expect(200)
  await book(3, '2025550143', 9).expect(201)

  expect(await statusesOf(11, (n) => book(4 + n, `20255501${50 + n}`, 20))).toEqual({ 201: 10, 429: 1 })
  await book(14, '2025550199', 21).expect(201)
})

it("limits the bytes that one address uploads, and that one business receives, but not a member's", async () => {
  const owner = await server.signUp()
  const photo = Buffer.concat([await plainPhoto(64, 48), Buffer.alloc(4 * 1024 * 1024)])
  const upload = (address: number) =>
    server
      .visitor()
      .post(`/media?storefront=${owner.business.slug}`)
      .set(from(address))
      .attach('file', photo, 'car.jpg')
  // 6 MB from an address and 41 MB to a business.
  settings.RATE_LIMIT_FACTOR = 0.02
  try {
    expect(await statusesOf(2, () => upload(30))).toEqual({ 201: 1, 429: 1 })
    expect(await statusesOf(9, (n) => upload(31 + n))).toEqual({ 201: 9 })
    expect((await upload(50).expect(429)).body.error.message).toContain('No more photos')
    await owner.addPhoto()
  } finally {
    settings.RATE_LIMIT_FACTOR = 1
  }
})

it('limits wrong passwords by account on all nodes together, and locks out neither its owner nor their team', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const { DATA_DIR, MONGODB_URI } = settings
  const second = await startNode({
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR,
    MONGODB_URI: MONGODB_URI!,
    TRUST_PROXY: '1',
  })
  const signIn = (email: string, password: string, address: number, url = server.url) =>
    clientOf(url).post('/auth/login', { email, password }).set(from(address))
  const { email } = owner.member
  const guess = (address: number) => (n: number) => signIn(email, 'a guess', address, n % 2 ? second.url : server.url)

  const atOnce = await Promise.all(Array.from({ length: 35 }, (_, n) => guess(100)(n)))
  expect(atOnce.filter(({ status }) => status === 401)).toHaveLength(10)
  expect((await signIn(email, PASSWORD, 100).expect(429)).body.error.message).toContain('Too many wrong passwords')
  expect(await statusesOf(35, () => signIn(seller.member.email, PASSWORD, 100))).toEqual({ 200: 35 })
  await signIn(email, PASSWORD, 101).expect(200)

  expect(await statusesOf(22, (n) => guess(110 + n)(n))).toEqual({ 401: 20, 429: 2 })
  await second.stop()
  await server.visitor().post('/auth/forgot', { email }).expect(204)
  const token = /token=(\S+)/.exec((await server.mailTo(email))[0]!.text)![1]
  await server.visitor().post('/auth/reset', { token, password: PASSWORD }).expect(200)
  await signIn(email, PASSWORD, 100).expect(200)
})

it('mails an account ten reset links an hour, and answers the same after that', async () => {
  const { email } = (await server.signUp()).member
  expect(await statusesOf(12, () => server.visitor().post('/auth/forgot', { email }).set(from(200)))).toEqual({
    204: 12,
  })
  expect(await server.mailTo(email)).toHaveLength(10)
})
