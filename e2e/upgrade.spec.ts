import { mkdtemp, readFile, rm } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { memberOf } from '../backend/__tests__/support/client'
import { DIST, forecourt, spawnServer } from '../backend/__tests__/support/process'
import { button } from './support/button'
import { clientOf, expect, PASSWORD, signIn, test as base } from './support/fixtures'
import { unplug } from './support/weakSignal'

const SAMPLES = path.join(DIST, '../backend/__tests__/samples')

/** Today's server, on the data of the first release. */
const test = base.extend({
  baseURL: async ({ browserName: _ }, use) => {
    const folder = await mkdtemp(path.join(os.tmpdir(), 'forecourt-'))
    const settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: path.join(folder, 'data'), CONNECTOR_ALLOW_HOSTS: '' }
    await forecourt(settings, 'restore', path.join(SAMPLES, 'format-1.tgz'))
    const server = await spawnServer(settings)
    await use(server.url)
    await server.stop()
    await rm(folder, { recursive: true, force: true })
  },
})

// The first release's app wrote device-format-1.json, against that same data. Only its refresh token was replaced.
test("what the first release's app stored opens offline, and its unsent work arrives", async ({ page, baseURL }) => {
  const url = baseURL!
  const sample = await readFile(path.join(SAMPLES, 'device-format-1.json'), 'utf8')
  const { lead, car, story, storage } = JSON.parse(sample.replaceAll('http://127.0.0.1:47811', url))
  // A stored cache lasts two weeks, and the sample has to last longer.
  storage['forecourt.cache'] = JSON.stringify({ ...JSON.parse(storage['forecourt.cache']), timestamp: Date.now() })
  await page.goto('/health')
  await page.evaluate((held) => Object.assign(localStorage, held), storage)

  const plugIn = await unplug(page)
  const screens = {
    '': /Overdue/,
    leads: lead.name,
    [`leads/${lead.id}`]: 'A note from before the upgrade',
    [`leads/${lead.id}/messages`]: 'A reply from before the upgrade',
    stock: 'Toyota Queued',
    [`stock/${car.id}`]: 'Mark sold',
    [`stories/${story.id}`]: 'Scheduled',
    team: 'owner@demo.example',
  }
  for (const [screen, text] of Object.entries(screens)) {
    await page.goto(`/app/${screen}`)
    await expect(page.getByText(text).filter({ visible: true }).first(), screen).toBeVisible()
    await expect(button(page, 'Review').last()).toBeVisible()
  }

  plugIn()
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible()
  const session = await clientOf(url).post('/auth/login', { email: 'owner@demo.example', password: PASSWORD })
  const owner = memberOf(url, session.body)
  await signIn(page, owner, `leads/${lead.id}/messages`)
  await expect(page.getByRole('textbox', { name: 'Write a message' })).toHaveValue('Half a sentence from before')

  const read = async (address: string) => (await owner.get(address).expect(200)).body
  await expect.poll(async () => (await read('/vehicles?q=queued')).items).toHaveLength(1)
  const edited = await read(`/vehicles/${car.id}`)
  expect(edited.mileage).toBe(12_345)
  expect(edited.photos[0].storage_key).toBe(car.cover)
  const timeline = JSON.stringify(await read(`/leads/${lead.id}/activities?limit=100`))
  expect(timeline).toContain('A note from before the upgrade')
  const thread = JSON.stringify(await read(`/messages?thread_kind=lead&thread_id=${lead.id}`))
  expect(thread).toContain('A reply from before the upgrade')
})
