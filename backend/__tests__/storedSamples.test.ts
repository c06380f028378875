import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import sharp from 'sharp'
import { dataPath, loadSettings } from '@/config/env.config'
import { runDueJobs } from '@/jobs'
import { LATEST_FORMAT } from '@/setup/migrations'
import { startServer } from '@/setup/server'
import { freezeClock } from '@/utils/clock'
import { clientOf, memberOf, PASSWORD } from './support/client'
import { itemsAt } from './support/enquiries'
import { nodeSettings } from './support/installation'
import { addLead } from './support/leads'
import { forecourt } from './support/process'
import { download } from './support/stories'

const SAMPLES = path.join(__dirname, 'samples')
const names = readdirSync(SAMPLES)
  .filter((file) => file.endsWith('.tgz'))
  .map((file) => path.basename(file, '.tgz'))

it('has a sample of the present format, for later releases to open', () => {
  expect(names).toContain(`format-${LATEST_FORMAT}`)
})

it.each(names)(
  'restores the sample of %s, reads it back and works on',
  async (name) => {
    const { made_at, email, answers } = JSON.parse(readFileSync(path.join(SAMPLES, `${name}.json`), 'utf8'))
    // The sample's connector is long gone, and its port may be another program's.
    const settings = await nodeSettings({ CONNECTOR_ALLOW_HOSTS: '' })
    await forecourt(settings, 'restore', path.join(SAMPLES, `${name}.tgz`))
    freezeClock(new Date(made_at))
    loadSettings(settings)
    const { stop } = await startServer()
    try {
      const url = settings.PUBLIC_URL!
      const owner = memberOf(
        url,
        (await clientOf(url).post('/auth/login', { email, password: PASSWORD }).expect(200)).body,
      )
      for (const [address, facts] of Object.entries<object>(answers)) {
        expect({ [address]: (await owner.get(address).expect(200)).body }).toMatchObject({ [address]: facts })
      }

      const car = (await itemsAt(owner, '/vehicles')).find(({ photos }) => photos.length > 0)
      const appraisal = (await itemsAt(owner, '/appraisals')).find(({ photos }) => photos.length > 0)
      const stories = await itemsAt(owner, '/stories')
      const artwork = ['posted', 'scheduled'].map((wanted) => stories.find(({ state }) => state === wanted).artwork_url)
      for (const picture of [car.photos[0].url, appraisal.photos[0].url, ...artwork]) {
        expect((await sharp(await download(picture)).metadata()).format).toBe('jpeg')
      }
      expect(await itemsAt(owner, `/vehicles?q=${car.model}`)).toContainEqual(car)
      await addLead(owner, { phone: '+13125550199', vehicle_ids: [car.id] })
      // The letter that was waiting is encrypted, so it goes out only if the secret came too.
      await runDueJobs()
      expect(readdirSync(dataPath('mail'))).toHaveLength(1)
    } finally {
      await stop()
    }
  },
  120_000,
)
