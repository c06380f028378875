import { CAR, clientOf, eventually, signUpAt } from '../support/client'
import { itemsAt } from '../support/enquiries'
import { nodeSettings, useProcesses } from '../support/installation'
import { spawnServer } from '../support/process'
import { startReplicaSet } from '../support/replicaSet'
import { startWriters } from '../support/writers'

const { later, startNode } = useProcesses()

/** The server gives its database ten seconds; the driver by itself would take two minutes for each write in turn. */
const PATIENCE_MS = 30_000

it.each([
  ['is down', 'kill', 'start'],
  ['hangs', 'freeze', 'thaw'],
] as const)('refuses clearly while the database %s, and goes on when it is back', async (_, harm, mend) => {
  const database = await startReplicaSet(1, later)
  const member = await database.primary()
  const server = await startNode(await nodeSettings({ MONGODB_URI: database.uri }))
  const [owner, busy, visitor] = [await signUpAt(server.url), await signUpAt(server.url), clientOf(server.url)]
  const writers = await startWriters(busy)
  later(writers.abandon)
  const addCar = () => owner.post('/vehicles', CAR).set('Idempotency-Key', 'the one car')
  const store = `/public/${owner.business.slug}`
  const askAll = async () => {
    const calls = [
      visitor.get('/health'),
      owner.get('/leads'),
      addCar(),
      visitor.get(`${store}/vehicles`),
      visitor.post('/auth/refresh', owner.session),
    ]
    const page = visitor
      .get(`/s/${owner.business.slug}`)
      .timeout(PATIENCE_MS)
      .expect(503, /^The server cannot reach its database/)
    const [answers] = await Promise.all([
      Promise.all(calls.map((call) => call.timeout(PATIENCE_MS))),
      page,
      expect(owner.listen()).rejects.toThrow('503'),
    ])
    expect(answers.map(({ status, body }) => [status, body.error?.message])).toEqual(
      calls.map(() => [503, expect.stringContaining('cannot reach its database')]),
    )
  }

  await writers.progress(10)
  const logged = server.output().length
  later(member.thaw)
  await member[harm]()
  await askAll()
  await eventually(() => expect(server.output()).toContain('The database does not answer'), PATIENCE_MS)
  await askAll()
  await visitor.post(`${store}/contacts`, { name: 'Vera Visitor', phone: '2025550143' }).expect(503)
  const { repeated } = writers.counts
  await eventually(() => expect(writers.counts.repeated).toBeGreaterThan(repeated + 300), 60_000)

  member[mend]()
  await eventually(() => visitor.get('/health').expect(200), 60_000)
  await writers.progress(10)
  await writers.verify()
  await addCar().expect(201)
  expect([await itemsAt(owner, '/vehicles'), await itemsAt(owner, '/leads')]).toMatchObject([
    { length: 1 },
    { length: 0 },
  ])
  expect(server.output()).toContain('The database answers again')
  expect(server.output().slice(logged).split('\n').slice(8)).toEqual([])
})

it('stops on a signal while the database hangs, and says why it cannot start', async () => {
  const database = await startReplicaSet(1, later)
  const member = await database.primary()
  const settings = await nodeSettings({ MONGODB_URI: database.uri })
  const server = await startNode(settings)
  const writers = await startWriters(await signUpAt(server.url))
  later(writers.abandon)
  await writers.progress(5)
  later(member.thaw)
  member.freeze()

  let stopped = false
  void server.stop().then(() => (stopped = true))
  await expect(spawnServer(await nodeSettings(settings))).rejects.toThrow('The database cannot be reached')
  await eventually(() => expect(stopped).toBe(true), PATIENCE_MS)
})
