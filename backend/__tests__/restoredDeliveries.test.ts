import path from 'node:path'
import { loadSettings } from '@/config/env.config'
import { runDueJobs, startJobs, stopJobs } from '@/jobs'
import Message from '@/models/Message'
import Publication from '@/models/Publication'
import Story from '@/models/Story'
import { startServer } from '@/setup/server'
import { freezeClock } from '@/utils/clock'
import { clientOf, signUpAt } from './support/client'
import { itemsAt } from './support/enquiries'
import { nodeSettings } from './support/installation'
import { forecourt } from './support/process'
import { useProviders } from './support/provider'
import { dealerOf, minute, START } from './support/stories'

const newProvider = useProviders()

afterAll(() => freezeClock(null))

const runJobsAt = (minutes: number) => {
  freezeClock(new Date(minute(minutes)))
  return runDueJobs()
}

it('sends nothing again after a restore that had gone out since the backup, and still sends the rest', async () => {
  const provider = await newProvider()
  const original = await nodeSettings()
  const backup = path.join(original.DATA_DIR!, '..', `${path.basename(original.DATA_DIR!)}.tgz`)
  freezeClock(new Date(START))
  loadSettings(original)
  const first = await startServer()

  const url = original.PUBLIC_URL!
  const { owner, car, channel, schedule } = await dealerOf(await signUpAt(url), provider)
  const messaging = await provider.connect(owner, 'messaging')
  await clientOf(url, provider.view().secret)
    .post(`/channels/${messaging.id}/inbound`, { id: '1', from: '+12025550143', body: 'Hi' })
    .expect(200)
  const [lead] = await itemsAt(owner, '/leads')
  await runJobsAt(0)
  await stopJobs()
  const [longAgo, justNow, later] = [await schedule(10), await schedule(170), await schedule(300)]
  const [ad] = (await owner.post('/publications', { vehicle_id: car.id, channel_ids: [channel.id] })).body.items
  const message = (await owner.post('/messages', { thread_kind: 'lead', thread_id: lead.id, body: 'Hello' })).body
  await forecourt(original, 'backup', backup)
  startJobs()
  await runJobsAt(10)
  await runJobsAt(170)
  await first.stop()

  const restored = await nodeSettings()
  await forecourt(restored, 'restore', backup)
  loadSettings(restored)
  const second = await startServer()
  try {
    await runJobsAt(180)
    await runJobsAt(300)
    const sends = [longAgo, justNow, later, ad, message].map(
      ({ id }) => provider.callsFor(id).filter((method) => method === 'PUT').length,
    )
    expect(sends).toEqual([1, 1, 1, 1, 1])
    expect([
      await Story.distinct('state'),
      await Publication.distinct('state'),
      (await Message.findById(message.id).lean())?.state,
    ]).toEqual([['posted'], ['published'], 'sent'])
  } finally {
    await second.stop()
  }
}, 120_000)
