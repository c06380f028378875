import { rename } from 'node:fs/promises'
import { model, mongo, Schema } from 'mongoose'
import { createWorker } from '@/jobs/runner'
import { jobFields, type JobRow, rowFields } from '@/models/fields'
import Story from '@/models/Story'
import { mediaPath } from '@/services/media/mediaFiles'
import { now } from '@/utils/clock'
import { itemsAt } from './support/enquiries'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const Chore = model<JobRow>('Chore', new Schema<JobRow>({ ...rowFields, ...jobFields }))

const server = useServer()
const at = (minutes: number) => server.setClock(minute(minutes))

afterEach(() => Chore.deleteMany())

/** A dealer who posts by hand, and whose car's photo has gone from the disk. */
const dealerWithoutFile = async () => {
  await server.setClock(START)
  const dealer = await dealerOf(await server.signUp())
  const file = mediaPath(dealer.car.photos[0].storage_key, 'vehicle', 'large')
  await rename(file, `${file}.away`)
  return { ...dealer, putFileBack: () => rename(`${file}.away`, file) }
}

it("fails a Story whose photo's file is missing after four attempts, says so, and reminds once it is mended", async () => {
  const { owner, schedule, read, notices, putFileBack } = await dealerWithoutFile()
  const story = await schedule(10)
  for (const minutes of [10, 11, 16]) {
    await at(minutes)
  }
  expect((await read(story)).state).toBe('scheduled')
  await at(31)
  expect(await read(story)).toMatchObject({
    state: 'failed',
    error_code: 'server_fault',
    error: expect.stringContaining('its photo'),
  })
  expect(await Story.findById(story.id).lean()).toMatchObject({
    run_at: null,
    job_fault: { attempts: 4, ended: true, error: expect.stringContaining('Error') },
  })
  expect([await notices(), (await owner.get('/home')).body.failed_publications]).toMatchObject([
    [{ kind: 'stories_failed' }],
    1,
  ])

  await putFileBack()
  await owner.post(`/stories/${story.id}/retry`).expect(200)
  await at(32)
  expect((await notices())[0].kind).toBe('story_due')
  expect(await Story.findById(story.id).lean()).not.toHaveProperty('job_fault')
})

it('fails an ad whose job keeps throwing', async () => {
  const { owner, car, channel } = await dealerWithoutFile()
  await owner.post('/publications', { vehicle_id: car.id, channel_ids: [channel.id] }).expect(201)
  for (const minutes of [0, 1, 6, 21]) {
    await at(minutes)
  }
  expect(await itemsAt(owner, '/publications')).toMatchObject([
    { state: 'failed', error: expect.stringContaining('A fault on the server') },
  ])
})

it('uses up no attempt while the database is out of reach, and runs the job afterwards', async () => {
  await server.setClock(START)
  const { _id } = await Chore.create({ run_at: now() })
  let runs = 0
  const worker = createWorker({
    model: Chore,
    concurrency: 1,
    run: async () => {
      if (++runs <= 10) {
        throw new mongo.MongoNetworkError('connection closed')
      }
      await Chore.deleteOne({ _id })
    },
  })
  for (let outage = 0; outage < 10; outage++) {
    await worker.drain()
    const afterLease = await Chore.findByIdAndUpdate(_id, { leased_until: new Date(0) }).lean()
    expect([afterLease?.run_at, afterLease?.job_fault]).toEqual([now(), undefined])
  }
  await worker.drain()
  expect([runs, await Chore.exists({ _id })]).toEqual([11, null])
})

it('ends a job even if giving it up throws too', async () => {
  await server.setClock(START)
  const { _id } = await Chore.create({ run_at: now() })
  const broken = () => Promise.reject(new Error('broken'))
  const worker = createWorker({ model: Chore, concurrency: 1, run: broken, giveUp: broken })
  for (const minutes of [0, 1, 6, 21, 60]) {
    await at(minutes)
    await worker.drain()
  }
  expect(await Chore.findById(_id).lean()).toMatchObject({
    run_at: null,
    job_fault: { attempts: 4, error: 'Error: broken', ended: true },
  })
})
