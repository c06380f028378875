import os from 'node:os'
import mongoose from 'mongoose'
import { eventually, signUpAt } from './support/client'
import { spawnServer } from './support/process'
import { useProviders } from './support/provider'
import { freshSettings } from './support/settings'
import { dealerOf } from './support/stories'

const newProvider = useProviders()
const cleanUps: (() => Promise<unknown>)[] = []

afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())))

/**
 * An installation whose nodes are real processes. They have no clock control, so its Stories' rows are moved instead.
 */
const newInstallation = async (count: number) => {
  const settings = freshSettings()
  const startNode = async () => {
    const node = await spawnServer(settings)
    cleanUps.push(node.kill)
    return node
  }
  const [node, provider] = [await startNode(), await newProvider()]
  const { owner, car, channel } = await dealerOf(await signUpAt(node.url), provider)
  const items = Array.from({ length: count }, (_, index) => ({
    vehicle_id: car.id,
    scheduled_at: new Date(Date.now() + 3_600_000 + index * 1000),
  }))
  const stories = (await owner.post('/stories/batch', { channel_id: channel.id, items }).expect(201)).body.items

  const database = await new mongoose.mongo.MongoClient(settings.MONGODB_URI!, { runtimeAdapters: { os } }).connect()
  cleanUps.push(() => database.close())
  const rows = database.db().collection('stories')
  return {
    node,
    provider,
    stories,
    rows,
    startNode,
    makeDue: () => rows.updateMany({}, { $set: { scheduled_at: new Date(), run_at: new Date() } }),
    allPosted: () => eventually(async () => expect(await rows.countDocuments({ state: 'posted' })).toBe(count), 30_000),
  }
}

it('does not post again after the server is killed between the provider taking a Story and our saving that', async () => {
  const {
    node,
    provider,
    stories: [story],
    rows,
    startNode,
    makeDue,
    allPosted,
  } = await newInstallation(1)
  provider.script({ hold: true })
  await makeDue()
  await eventually(() => expect(provider.liveBody(story.id)).toBeDefined())
  await node.kill()
  await rows.updateMany({}, { $set: { leased_until: new Date() } })
  await startNode()
  await allPosted()
  expect(provider.callsFor(story.id)).toEqual(['PUT', 'GET'])
  expect(node.output()).not.toContain(provider.view().secret)
}, 90_000)

it('makes one call for each Story that two nodes find due', async () => {
  const { provider, stories, startNode, makeDue, allPosted } = await newInstallation(80)
  await startNode()
  // One node holds at most 32 of a channel's Stories, so more in flight proves that both are at work.
  provider.script({ hold: true })
  await makeDue()
  await eventually(() => expect(Object.keys(provider.view().live).length).toBeGreaterThan(32))
  provider.script({ hold: false })
  await allPosted()
  expect(stories.map(({ id }: any) => provider.callsFor(id))).toEqual(Array(80).fill(['PUT']))
}, 90_000)
