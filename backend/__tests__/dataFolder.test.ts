import { chmodSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'
import { dataPath, settings } from '@/config/env.config'
import { runDueJobs } from '@/jobs'
import { filesUnder } from '@/setup/disk'
import { doChores } from '@/setup/housekeeping'
import { officialBuildFor } from '@/setup/mongodProgram'
import { backdate, isPrivate, namesIn } from './support/operator'
import { useProviders } from './support/provider'
import { useServer } from './support/server'
import { scratchFolder } from './support/settings'
import { dealerOf, download, minute, START } from './support/stories'

const folder = scratchFolder()
mkdirSync(path.join(folder, 'mail'))
chmodSync(path.join(folder, 'mail'), 0o755)
chmodSync(folder, 0o755)

const server = useServer({ DATA_DIR: folder })
const newProvider = useProviders()

const mailText = async () => {
  await runDueJobs()
  return namesIn(folder, 'mail')
    .map((name) => readFileSync(dataPath('mail', name), 'utf8'))
    .join()
}

it('closes a data folder and a mail folder that were open to others, and each letter in it', async () => {
  await (await server.signUp()).post('/invites', { email: 'new@example.test', role: 'seller' }).expect(201)
  await runDueJobs()
  const [letter] = namesIn(folder, 'mail')
  expect([isPrivate(folder), isPrivate(folder, 'mail'), isPrivate(folder, 'mail', letter!)]).toEqual([true, true, true])
})

it("deletes an erased customer's mail from the folder, and no one else's", async () => {
  await server.setClock('2027-03-01T12:00:00Z')
  const owner = await server.signUp()
  await owner.put('/availability', {
    items: [{ weekday: 2, start_time: '09:00', end_time: '18:00', slot_minutes: 60 }],
  })
  const book = (name: string, phone: string, starts_at: string) =>
    server.visitor().post(`/public/${owner.business.slug}/appointments`, { name, phone, starts_at, kind: 'visit' })
  await book('Zebulon', '2025550143', '2027-03-02T15:00:00Z').expect(201)
  await book('Yolanda', '2025550144', '2027-03-02T16:00:00Z').expect(201)
  expect(await mailText()).toContain('Zebulon')

  await owner.delete(`/leads/${(await owner.get('/leads?q=Zebulon')).body.items[0].id}`).expect(204)
  expect(await mailText()).not.toContain('Zebulon')
  expect(await mailText()).toContain('Yolanda')
})

it('sweeps old mail and old artwork, but no thumbnail', async () => {
  const ages = {
    'mail/old.eml': 15,
    'mail/recent.eml': 13,
    'media/stories/ab/old-full.jpg': 91,
    'media/stories/ab/old-thumb.jpg': 91,
    'media/stories/ab/recent-full.jpg': 89,
  }
  mkdirSync(dataPath('media/stories/ab'), { recursive: true })
  for (const [file, days] of Object.entries(ages)) {
    writeFileSync(dataPath(file), '')
    backdate(dataPath(file), days)
  }
  await doChores(new AbortController().signal)
  expect(namesIn(folder, 'mail').filter((name) => /^(old|recent)/.test(name))).toEqual(['recent.eml'])
  expect(namesIn(folder, 'media/stories/ab')).toEqual(['old-thumb.jpg', 'recent-full.jpg'])
})

it("draws an old Story's swept artwork again, and shows its thumbnail once the photo is gone too", async () => {
  await server.setClock(START)
  const { owner, car, schedule, read } = await dealerOf(await server.signUp(), await newProvider())
  const story = await schedule(20)
  await server.setClock(minute(20))
  await server.setClock(minute(25))
  const widthAfterSweep = async () => {
    for await (const file of filesUnder(dataPath('media/stories'))) {
      backdate(file, 91)
    }
    await doChores(new AbortController().signal)
    return (await sharp(await download((await read(story)).artwork_url)).metadata()).width
  }
  expect(await widthAfterSweep()).toBe(1080)

  await owner.patch(`/vehicles/${car.id}`, { photo_keys: [] }).expect(200)
  await server.setClock(minute(100 * 24 * 60))
  expect(await widthAfterSweep()).toBeLessThan(1080)
})

it("refuses a connector's delivery with 401 after APP_SECRET has changed", async () => {
  const provider = await newProvider()
  const channel = await provider.connect(await server.signUp(), 'messaging')
  const former = settings.APP_SECRET
  settings.APP_SECRET = 'b'.repeat(32)
  try {
    await server
      .visitor(provider.view().secret)
      .post(`/channels/${channel.id}/inbound`, {
        id: 'one',
        from: '+12025550143',
        name: 'Ana',
        body: 'Hi',
      })
      .expect(401)
  } finally {
    settings.APP_SECRET = former
  }
})

it("downloads Ubuntu's MongoDB for Debian on Arm, which has no build of its own", () => {
  expect(officialBuildFor('arm64', 'NAME="Debian GNU/Linux"\nID=debian\n').os).toMatchObject({ dist: 'ubuntu' })
  expect(officialBuildFor('x64', 'ID=debian\n')).toEqual({})
  expect(officialBuildFor('arm64', 'ID=ubuntu\nID_LIKE=debian\n')).toEqual({})
})
