// Retakes the manual's pictures from the demo. Each is a row of phone screens, saved in docs/images.
import { mkdir } from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { chromium, type Page } from '@playwright/test'
import sharp from 'sharp'
import { clientOf, memberOf } from '../backend/__tests__/support/client'
import { spawnServer } from '../backend/__tests__/support/process'
import playwright from './playwright.config'

const FOLDER = path.resolve(fileURLToPath(import.meta.url), '../../docs/images')
const OWNER = { email: 'owner@demo.example', password: 'any password' }
const PHONE = { width: 390, height: 844 }
const GAP = 20

/** The screens of each picture, by address. The ids are looked up, since every demo makes its own. */
const findPictures = async (url: string): Promise<Record<string, string[]>> => {
  const { body: session } = await clientOf(url).post('/auth/login', OWNER).expect(200)
  const owner = memberOf(url, session)
  const firstId = async (list: string): Promise<string> => (await owner.get(list).expect(200)).body.items[0].id

  const car = await firstId('/vehicles?q=mustang')
  const waiting = await firstId('/leads?q=Sofia')
  const buyer = await firstId('/leads?q=Ana')
  const proposal = await firstId(`/leads/${buyer}/proposals`)
  const failedStory = await firstId('/stories?state=failed')
  const schedule = `/app/story-form?vehicleId=${car}`

  return {
    overview: ['/app', '/app/leads', schedule, '/s/demo-motors'],
    'first-day': ['/app/vehicle-form', '/app/storefront', '/app/integrations'],
    stock: ['/app/stock', `/app/stock/${car}`, `/app/stock/${car}/publish`],
    stories: [schedule, '/app/stories', '/app/fill-week'],
    'story-failures': [`/app/stories/${failedStory}`, '/app/publications'],
    answering: ['/app/waiting', `/app/leads/${waiting}/messages`, '/app/lead-sources'],
    leads: ['/app/leads', `/app/leads/${buyer}`, '/app/follow-ups'],
    selling: [`/app/simulator?leadId=${buyer}&proposalId=${proposal}`, `/app/leads/${buyer}/proposals/${proposal}`],
    visits: [`/s/demo-motors/vehicles/${car}`, '/s/demo-motors/book', '/app/agenda?view=week'],
    team: ['/app/team', '/app/partnerships'],
    month: ['/app/leads?view=report', '/app/stories?view=results'],
    import: ['/app/import', '/app/stock-import'],
  }
}

const signIn = async (page: Page): Promise<void> => {
  await page.goto('/app/sign-in')
  const password = page.locator('input[type=password]')
  await page.locator('input[type=email]').fill(OWNER.email)
  await password.fill(OWNER.password)
  await password.press('Enter')
  await password.waitFor({ state: 'detached' })
}

const shoot = async (page: Page, address: string): Promise<Buffer> => {
  await page.goto(address, { waitUntil: 'networkidle' })
  await page.getByRole('heading').first().waitFor()
  // A screen's fade-in is run by script, so Playwright cannot skip it.
  await page.waitForTimeout(700)
  return page.screenshot()
}

const saveRow = async (name: string, screens: Buffer[]): Promise<void> => {
  const step = PHONE.width + GAP
  const width = GAP + screens.length * step
  const height = GAP + PHONE.height + GAP
  await sharp({ create: { width, height, channels: 3, background: '#D9D8D9' } })
    .composite(screens.map((input, index) => ({ input, left: GAP + index * step, top: GAP })))
    .webp({ quality: 85, smartSubsample: true })
    .toFile(path.join(FOLDER, `${name}.webp`))
}

// The demo's dealers take the server's time zone.
const settings = { PORT: '0', HOST: '127.0.0.1', RATE_LIMIT_FACTOR: '1000', TZ: 'America/New_York' }
const server = await spawnServer(settings, ['standin.js', '--demo'])
try {
  const pictures = await findPictures(server.url)
  const chosen = process.argv.slice(2)
  const wanted = Object.entries(pictures).filter(([name]) => chosen.length === 0 || chosen.includes(name))

  const browser = await chromium.launch(playwright.use?.launchOptions)
  const page = await browser.newPage({ baseURL: server.url, viewport: PHONE, hasTouch: true, locale: 'en-US' })
  await signIn(page)
  await mkdir(FOLDER, { recursive: true })
  for (const [name, addresses] of wanted) {
    const screens: Buffer[] = []
    for (const address of addresses) {
      screens.push(await shoot(page, address))
    }
    await saveRow(name, screens)
    console.log(`docs/images/${name}.webp`)
  }
  await browser.close()
} finally {
  await server.stop()
}
