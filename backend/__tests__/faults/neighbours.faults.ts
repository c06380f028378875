import { renameSync, rmSync, writeFileSync } from 'node:fs'
import { dataPath } from '@/config/env.config'
import { plainPhoto } from '../support/client'
import { useMailServer } from '../support/mailServer'
import { useProviders } from '../support/provider'
import { useServer } from '../support/server'
import { dealerOf, minute, START } from '../support/stories'

const server = useServer({ PUBLIC_URL: 'http://127.0.0.1' })
const mail = useMailServer()
const newProvider = useProviders()

/** A call outside gets fifteen seconds. */
const PATIENCE_MS = 40_000
const at = (minutes: number) => server.setClock(minute(minutes)).timeout(PATIENCE_MS)

beforeEach(() => server.setClock(START))

it('sends a letter once, after the mail server has been down, has refused it and has hung', async () => {
  const owner = await server.signUp()
  await mail.stop()
  await owner.post('/invites', { email: 'invited@example.test', role: 'seller' }).expect(201)
  await at(0)
  await mail.start()
  mail.mood = 'refusing'
  await at(1)
  mail.mood = 'hanging'
  await Promise.all([at(6), owner.addCar()])
  mail.mood = 'taking'
  await at(20)
  expect(mail.received).toEqual([])
  await at(21)
  await at(2000)
  expect(mail.received).toEqual([{ to: ['invited@example.test'], raw: expect.stringContaining('Test Motors') }])
})

it('posts a Story once through a provider that hangs, and shows the failure of one that is down', async () => {
  const provider = await newProvider()
  const { owner, schedule, read, notices } = await dealerOf(await server.signUp(), provider)
  const [first, second] = [await schedule(10), await schedule(60)]
  provider.script({ failures: [{ status: 'timeout', method: 'PUT', times: 1, takes_effect: true }] })
  await Promise.all([at(10), owner.addCar()])
  expect(await read(first)).toMatchObject({
    state: 'scheduled',
    error: expect.stringContaining('15 seconds'),
    next_attempt_at: minute(11),
  })
  await at(11)
  expect([(await read(first)).state, provider.callsFor(first.id)]).toEqual(['posted', ['PUT', 'GET']])

  await provider.stop()
  for (const minutes of [60, 61, 66, 81]) {
    await at(minutes)
  }
  expect(await read(second)).toMatchObject({ state: 'failed', error_code: 'unreachable' })
  expect(await notices()).toContainEqual(expect.objectContaining({ kind: 'stories_failed' }))
})

it('refuses photos and artwork clearly while the media folder is unusable, does all else, and recovers', async () => {
  const { owner, car, schedule } = await dealerOf(await server.signUp())
  const artwork = new URL((await schedule(600)).artwork_url).pathname
  const upload = async () =>
    owner
      .post('/media')
      .set('Idempotency-Key', 'one photo')
      .attach('file', await plainPhoto(), 'car.jpg')
  // A file in its place stops root too.
  renameSync(dataPath('media'), dataPath('elsewhere'))
  writeFileSync(dataPath('media'), '')

  const asVisitor = server
    .visitor()
    .post(`/media?storefront=${owner.business.slug}`)
    .attach('file', await plainPhoto(), 'mine.jpg')
  for (const { status, body } of [await upload(), await asVisitor, await owner.get(artwork)]) {
    expect([status, body.error.message]).toEqual([503, expect.stringContaining('files right now')])
  }
  await owner.patch(`/vehicles/${car.id}`, { mileage: 40_000 }).expect(200)
  await owner.get(`/public/${owner.business.slug}/vehicles`).expect(200)

  rmSync(dataPath('media'))
  renameSync(dataPath('elsewhere'), dataPath('media'))
  await owner.get(new URL((await upload()).body.url).pathname).expect(200)
  await owner.get(artwork).expect(200)
})
