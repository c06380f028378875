import { setTimeout as sleep } from 'node:timers/promises'
import { eventually, memberOf, signUpAt } from '../support/client'
import { enquire, itemsAt } from '../support/enquiries'
import { nodeSettings, useProcesses } from '../support/installation'
import { useProviders } from '../support/provider'
import { startReplicaSet } from '../support/replicaSet'
import { dealerOf } from '../support/stories'
import { startWriters } from '../support/writers'

const { later, startNode } = useProcesses()
const newProvider = useProviders()

/** More than one node holds of a channel at a time, which is 32. */
const STORIES = 48

it('works as two nodes on a replica set of three, through the death of its primary and then of a node', async () => {
  const database = await startReplicaSet(3, later)
  const settings = await nodeSettings({ MONGODB_URI: database.uri })
  const [one, two] = await Promise.all([startNode(settings), startNode(await nodeSettings(settings))])
  const provider = await newProvider()
  const { owner: atOne, car, channel } = await dealerOf(await signUpAt(one.url), provider)
  const atTwo = memberOf(two.url, atOne.session)
  await enquire(atOne, { message: 'Hello' })
  const [lead] = await itemsAt(atOne, '/leads')

  // A socket may be closed while its node finds the new primary, and the app then opens another.
  const messageCrosses = (body: string) =>
    eventually(async () => {
      const { socket, events } = await atTwo.listen()
      later(() => socket.terminate())
      await atOne.post('/messages', { thread_kind: 'lead', thread_id: lead.id, body }).expect(201)
      await eventually(() =>
        expect(events).toContainEqual({ type: 'message.new', data: expect.objectContaining({ body }) }),
      )
    }, 40_000)

  /** The median of several edits, since a busy machine can stall any one. */
  const pagesFollow = async (name: string) => {
    const page = async () => (await atTwo.get(`/s/${atOne.business.slug}/vehicles/${car.id}`).expect(200)).text
    const waits: number[] = []
    for (let edit = 0; edit < 7; edit++) {
      await page()
      await atOne.patch(`/vehicles/${car.id}`, { version: `${name} ${edit}` }).expect(200)
      const editedAt = Date.now()
      await eventually(async () => expect(await page()).toContain(`${name} ${edit}`))
      waits.push(Date.now() - editedAt)
    }
    expect(waits.sort((first, second) => first - second)[3]).toBeLessThan(1000)
  }

  /**
   * Makes Stories due, does `harm` while both nodes wait for the provider's answers, and expects
   * each to be posted once.
   */
  const storiesPostOnce = async (harm: () => Promise<unknown>) => {
    const items = Array.from({ length: STORIES }, (_, index) => ({
      vehicle_id: car.id,
      scheduled_at: new Date(Date.now() + 3_600_000 + index * 1000),
    }))
    const ids: string[] = (
      await atTwo.post('/stories/batch', { channel_id: channel.id, items }).expect(201)
    ).body.items.map(({ id }: any) => id)
    provider.script({ hold: true })
    // Real servers have no clock control.
    const rows = database.client.db().collection('stories')
    await rows.updateMany({ state: 'scheduled' }, { $set: { scheduled_at: new Date(), run_at: new Date() } })
    await eventually(() => expect(ids.filter(provider.liveBody).length).toBeGreaterThan(32), 30_000)
    await harm()
    provider.script({ hold: false })
    await eventually(async () => expect(await rows.countDocuments({ state: { $ne: 'posted' } })).toBe(0), 120_000)
    expect(ids.map((id) => provider.callsFor(id).filter((method) => method === 'PUT').length)).toEqual(
      Array(STORIES).fill(1),
    )
  }

  await messageCrosses('Before')
  await pagesFollow('Before')

  const customers = await signUpAt(two.url)
  const writers = await startWriters(customers, [one.url, two.url])
  later(writers.abandon)
  await writers.progress(10)
  await storiesPostOnce(async () => (await database.primary()).kill())
  await writers.progress(10)
  await writers.verify()
  await messageCrosses('After')
  await pagesFollow('After')

  await storiesPostOnce(one.kill)
  await atTwo.get('/health').expect(200)
})

it('frees a business whose node died in the middle of a transaction', async () => {
  const database = await startReplicaSet(1, later)
  const settings = await nodeSettings({ MONGODB_URI: database.uri })
  const [one, two] = [await startNode(settings), await startNode(await nodeSettings(settings))]
  const owner = await signUpAt(two.url)
  const writers = await startWriters(memberOf(one.url, owner.session))
  later(writers.abandon)

  await eventually(async () => {
    process.kill(one.pid, 'SIGCONT')
    await writers.progress(2)
    process.kill(one.pid, 'SIGSTOP')
    await sleep(300)
    expect(
      await database.client
        .db('admin')
        .aggregate([{ $currentOp: {} }, { $match: { type: 'idleSession' } }])
        .toArray(),
    ).not.toEqual([])
  }, 60_000).finally(one.kill)

  // MongoDB by itself would hold the business for a minute or more.
  await owner.patch('/business', { city: 'Elsewhere' }).timeout(30_000).expect(200)
  expect(two.output()).toContain('Ending a transaction that a node left open')
  await startNode(settings)
  await writers.verify(owner)
})
