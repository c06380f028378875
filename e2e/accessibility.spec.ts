import { createRequire } from 'node:module'
import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import { memberOf } from '../backend/__tests__/support/client'
import { spawnServer } from '../backend/__tests__/support/process'
import type * as Screens from '../mobile/navigation/screens'
import type { ScreenName, ScreenParams } from '../mobile/navigation/types'
import { clientOf, expect, PASSWORD, signIn, test as base } from './support/fixtures'
import { sendEnquiry, storefrontOf } from './support/storefront'

// The app's files are CommonJS to Node.
const { SCREENS } = createRequire(import.meta.url)('../mobile/navigation/screens') as typeof Screens

const WINDOWS = { phone: { width: 360, height: 740 }, desk: { width: 1280, height: 800 } }

/** An id, a phrase's key or placeholder, a code such as closed_won, or a value that was not there. */
const RAW_TEXT =
  /[\da-f]{8}-[\da-f]{4}-|\[missing|%\{|\b[a-z]+_[a-z_]+\b|\b(undefined|null|NaN|Invalid Date)\b|\[object/

/** The demo's owner, and a record of each kind. */
const openDemo = async (url: string) => {
  const owner = memberOf(
    url,
    (await clientOf(url).post('/auth/login', { email: 'owner@demo.example', password: PASSWORD }).expect(200)).body,
  )
  const first = async (path: string): Promise<string> => (await owner.get(path).expect(200)).body.items[0].id
  const lead = await first('/leads?stage=proposal')
  return {
    owner,
    lead,
    proposal: await first(`/leads/${lead}/proposals`),
    talker: await first('/leads?q=Sofia'),
    car: await first('/vehicles?q=Corolla'),
    story: await first('/stories?state=scheduled&order=latest'),
    failedStory: await first('/stories?state=failed'),
    appraisal: await first('/appraisals'),
    deal: await first('/partnerships'),
  }
}

type Demo = Awaited<ReturnType<typeof openDemo>>

interface Visit<Name extends ScreenName> {
  params?: ScreenParams[Name]
  /** The buttons that open its sheets. */
  sheets?: (string | RegExp)[]
}

/** The compiler asks for a line here for every screen of the navigator. */
const visitsOf = ({
  lead,
  proposal,
  talker,
  car,
  story,
  failedStory,
  appraisal,
  deal,
}: Demo): { [Name in ScreenName]: Visit<Name>[] } => ({
  SignIn: [{ sheets: ['English'] }],
  SignUp: [{ sheets: [/United States/] }],
  JoinTeam: [{}],
  ForgotPassword: [{}],
  ResetPassword: [{ params: { token: 'abc' } }],
  Home: [{}],
  Notifications: [{}],
  Team: [{ sheets: ['Invite someone', /Sam Seller/] }],
  StorefrontSettings: [{}],
  StorefrontPreview: [{}],
  Settings: [{ sheets: [/New leads go to/] }],
  Account: [{}],
  FollowUpPlans: [{}],
  LeadSources: [{}],
  OtherMail: [{}],
  SavedReplies: [{}],
  Waiting: [{}],
  Leads: [
    { sheets: ['Filter'] },
    { params: { view: 'list' } },
    { params: { view: 'customers' } },
    { params: { view: 'report' } },
  ],
  Lead: [{ params: { id: lead }, sheets: ['More actions'] }],
  LeadForm: [{}],
  LeadMerge: [{ params: { id: lead, otherId: talker } }],
  FollowUps: [{}],
  Simulator: [{ params: { vehicleId: car } }],
  Proposal: [{ params: { leadId: lead, id: proposal } }],
  LeadImport: [{}],
  Conversation: [{ params: { leadId: talker } }],
  Stock: [{}],
  StockImport: [{}],
  MostWanted: [{}],
  Vehicle: [{ params: { id: car }, sheets: ['Mark sold'] }],
  VehicleForm: [{ params: { id: car }, sheets: ['Photo 2', /^Fuel/] }],
  VehiclePdf: [{ params: { id: car } }],
  Stories: [
    {},
    { params: { view: 'month' } },
    { params: { view: 'results' } },
    { params: { filter: 'failed' }, sheets: ['New time'] },
  ],
  Story: [{ params: { id: story }, sheets: ['Cancel Story'] }, { params: { id: failedStory } }],
  StoryForm: [{ params: { vehicleId: car }, sheets: ['Enlarge the preview', 'Frame the photo', 'Choose a car'] }],
  FillWeek: [{ sheets: ['Add a time', 'See how they look'] }],
  Integrations: [{ sheets: ['Use a connector', 'Disconnect'] }],
  MetaFeed: [{ sheets: ['Complete it'] }],
  Publications: [{}],
  Publish: [{ params: { vehicleId: car } }],
  ChatbotSettings: [{}],
  Agenda: [{}],
  Availability: [{}],
  AppointmentForm: [{ params: { leadId: lead } }],
  AppraisalForm: [{ params: { leadId: lead } }],
  Appraisals: [{}],
  Appraisal: [{ params: { id: appraisal } }],
  Partnerships: [{}, { params: { tab: 'stock' }, sheets: [/Leaf/] }, { params: { tab: 'terms' } }],
  Partnership: [{ params: { id: deal } }],
})

const addressOf = (name: ScreenName, params: Record<string, string> = {}) => {
  const query = new URLSearchParams(params)
  const path = SCREENS[name].path.replace(/:(\w+)/g, (_, key: string) => {
    query.delete(key)
    return params[key]!
  })
  return `/app/${path}?${query}`
}

const test = base.extend<object, { demo: Demo }>({
  demo: [
    async ({ browserName: _ }, use) => {
      const server = await spawnServer({ PORT: '0', RATE_LIMIT_FACTOR: '1000' }, ['standin.js', '--demo'])
      await use(await openDemo(server.url))
      await server.stop()
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ demo }, use) => use(demo.owner.url),
  page: async ({ page, baseURL }, use) => {
    const elsewhere: string[] = []
    await page.route(
      ({ origin }) => origin !== baseURL,
      (route) => {
        elsewhere.push(route.request().url())
        return route.abort()
      },
    )
    await use(page)
    expect(elsewhere).toEqual([])
  },
})

/** Texts that reach past the window's edge, other than in a strip that is made to scroll. */
const spilledTexts = () => {
  const inStrip = (element: Element | null): boolean =>
    element !== null && (/auto|scroll/.test(getComputedStyle(element).overflowX) || inStrip(element.parentElement))
  const spilled = [...document.querySelectorAll('body *')].filter(
    (element) =>
      element.childElementCount === 0 &&
      element.textContent &&
      element.getBoundingClientRect().right > innerWidth + 1 &&
      !inStrip(element),
  )
  return document.documentElement.scrollWidth > innerWidth
    ? ['the page']
    : spilled.map(({ textContent }) => textContent)
}

const expectSound = async (page: Page, place: string, part = 'body') => {
  await expect(page.locator(part).locator('h1:visible, h2:visible').first(), place).toBeVisible()
  await expect(page.locator(part).locator('[role=progressbar]:visible, [aria-busy=true]:visible'), place).toHaveCount(0)
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'], iframes: false })
  const { violations } = await (part === 'body' ? axe : axe.include(part)).analyze()
  const text = await page.locator(part).innerText()
  expect
    .soft(
      [
        ...violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .map(({ id, nodes }) => `${id}: ${nodes[0]!.html} ${nodes[0]!.failureSummary}`),
        ...(await page.evaluate(spilledTexts)).map((spilled) => `too wide: ${spilled}`),
        // Addresses that are there to be copied hold ids.
        ...text
          .replace(/http\S+/g, '')
          .split('\n')
          .filter((line) => RAW_TEXT.test(line) || /^Could not (load|update)/.test(line)),
      ],
      place,
    )
    .toEqual([])
}

/** Looks at the open page and its sheets, in each window. */
const inspect = async (page: Page, place: string, sheets: (string | RegExp)[] = []) => {
  for (const [size, viewport] of Object.entries(WINDOWS)) {
    await page.setViewportSize(viewport)
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))))
    await expectSound(page, `${place} at ${size} width`)
    for (const opener of sheets) {
      await page.getByRole('button', { name: opener, exact: true }).first().click()
      await expect(page.getByTestId('sheet-stage')).toHaveCSS('opacity', '1')
      await expectSound(page, `${place}, ${opener}, at ${size} width`, '[role=dialog]')
      await page.keyboard.press('Escape')
      await expect(page.getByRole('dialog')).toHaveCount(0)
    }
  }
}

const tour = async (page: Page, demo: Demo, names: ScreenName[]) => {
  for (const name of names) {
    for (const { params, sheets } of visitsOf(demo)[name]) {
      const address = addressOf(name, params as Record<string, string>)
      await page.goto(address)
      await inspect(page, address, sheets)
    }
  }
}

test('every screen of the app is accessible, fits and reads as words', async ({ page, demo }) => {
  test.setTimeout(600_000)
  const names = Object.keys(SCREENS) as ScreenName[]
  await tour(
    page,
    demo,
    names.filter((name) => SCREENS[name].audience),
  )
  await signIn(page, demo.owner)
  await tour(
    page,
    demo,
    names.filter((name) => !SCREENS[name].audience),
  )
})

test('every page of the storefront is accessible, fits and reads as words', async ({ page, demo }) => {
  const { owner, car, lead } = demo
  for (const path of [
    '',
    '?q=zzz',
    '/contact',
    '/book',
    '/sell',
    '/nowhere',
    `/vehicles/${car}/contact`,
    `/vehicles/${car}/book`,
    `/vehicles/${car}`,
  ]) {
    await page.goto(storefrontOf(owner, path))
    await inspect(page, path)
  }
  await sendEnquiry(page, 'Is it still there?')
  await inspect(page, 'conversation')

  const { body: proposals } = await owner.get(`/leads/${lead}/proposals`).expect(200)
  const { pathname, search, hash } = new URL(proposals.items[0].public_url)
  await page.goto(pathname + search + hash)
  await inspect(page, 'proposal')
})
