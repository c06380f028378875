import { gzipSync } from 'node:zlib'
import type { Page } from '@playwright/test'
import { importFile, manyCustomers } from '../backend/__tests__/support/leadFiles'
import { button } from './support/button'
import { hold } from './support/drag'
import { everyScreenFetched, expect, PASSWORD, signIn, test } from './support/fixtures'
import { addLead, cardIn } from './support/leads'

const scrollTo = (page: Page, share: number) =>
  page.getByTestId('lead-list').evaluate((list, part) => (list.scrollTop = list.scrollHeight * part), share)
/** Home, under the list, reads a few leads of its own. */
const isList = ({ pathname, searchParams }: URL) => pathname === '/leads' && !searchParams.has('limit')

test('a cached screen draws before the network answers', async ({ page, owner }) => {
  await addLead(owner, 'Ana Example')
  await signIn(page, owner, 'leads')
  await expect(cardIn(page, 'new', 'Ana Example')).toBeVisible()
  await page.waitForFunction(() => localStorage.getItem('forecourt.cache')?.includes('"columns"'))

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => {},
  )
  await page.reload()
  await expect(cardIn(page, 'new', 'Ana Example')).toBeVisible()
})

test.describe('the screens that are not in the first script', () => {
  const LATER = /\/Stock-[\w-]+\.js$/
  const openStock = (page: Page) => page.getByRole('tab', { name: 'Stock' }).click()

  test('are not waited for by Sign in or Home, and draw when they arrive', async ({ page, owner }) => {
    let arrive = () => {}
    const arrived = new Promise<void>((resolve) => (arrive = resolve))
    await page.route(LATER, (route) => arrived.then(() => route.continue()))
    await page.goto('/app/', { waitUntil: 'commit' })
    await page.locator('input[type=email]').fill(owner.member.email)
    await page.locator('input[type=password]').fill(PASSWORD)
    await button(page, 'Sign in').click()
    await expect(page.getByText('New leads')).toBeVisible()
    await openStock(page)
    await expect(page.getByRole('heading', { name: 'Loading' })).toBeVisible()
    arrive()
    await expect(page.getByRole('heading', { name: 'Stock' })).toBeVisible()
  })

  test('are fetched unasked, and open offline', async ({ page, owner, context }) => {
    await signIn(page, owner)
    await everyScreenFetched(page)
    await context.setOffline(true)
    await openStock(page)
    await expect(page.getByRole('heading', { name: 'Stock' })).toBeVisible()
  })

  test('are asked for again after a failure, and Try again does not reload without a server', async ({
    page,
    owner,
    context,
  }) => {
    await page.route(LATER, (route) => route.abort())
    await signIn(page, owner, 'stock')
    await expect(page.getByRole('heading', { name: 'Could not load this' })).toBeVisible()
    await context.setOffline(true)
    await button(page, 'Try again').click()
    await expect(page.getByRole('alert')).toBeVisible()
    await page.unroute(LATER)
    await context.setOffline(false)
    await expect(page.getByRole('heading', { name: 'Stock' })).toBeVisible()
  })

  test('come with a reload when a new release has removed their file', async ({ page, owner }) => {
    await signIn(page, owner)
    let loads = 0
    page.on('request', (request) => (loads += Number(request.isNavigationRequest())))
    await page.route(LATER, (route) => (loads < 2 ? route.fulfill({ status: 404 }) : route.continue()))
    await page.goto('/app/stock')
    await button(page, 'Try again').click()
    await expect(page.getByRole('heading', { name: 'Stock' })).toBeVisible()
  })
})

test('Sign in draws, in each language, from 350 kB of script', async ({ page }) => {
  const html = await (await page.request.get('/app/')).text()
  const first = html.match(/\/app\/assets\/[\w.-]+\.js/g)!
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !first.includes(pathname),
    () => {},
  )
  await page.goto('/app/', { waitUntil: 'commit' })
  await button(page, 'English').click()
  await expect(page.getByRole('dialog')).toContainText('Your language')
  await page.getByRole('dialog').getByText('Español').click()
  await button(page, 'Entrar').click()
  await expect(page.getByRole('alert').first()).toBeVisible()
  await expect(page.locator('body')).not.toContainText('missing')

  const sizes = await Promise.all(
    first.map(async (file) => gzipSync(await (await page.request.get(file)).body()).length),
  )
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(350_000)
})

test('the page is not blank while the first script arrives', async ({ page }) => {
  await page.route(/\.js$/, () => {})
  await page.goto('/app/', { waitUntil: 'commit' })
  await expect(page.getByRole('status')).toHaveText('Forecourt', { useInnerText: true })
})

test('a tab that was left keeps its place, reads nothing, and catches up when it is chosen again', async ({
  page,
  owner,
}) => {
  await importFile(owner, manyCustomers(20)).expect(200)
  await signIn(page, owner, 'leads?view=list')
  const list = page.getByTestId('lead-list')
  await expect(list.getByTestId('lead-card')).toHaveCount(20)
  await list.evaluate((element) => (element.scrollTop = 300))
  await page.getByRole('tab', { name: 'Stock' }).click()
  await expect(page.getByRole('heading', { name: 'Stock' })).toBeVisible()
  await expect(list).toBeHidden()

  let reads = 0
  page.on('request', (request) => (reads += Number(isList(new URL(request.url())))))
  const [first] = (await owner.get('/leads')).body.items
  await owner.patch(`/leads/${first.id}`, { name: 'Renamed Meanwhile' }).expect(200)
  await page.waitForTimeout(1000)
  expect(reads).toBe(0)

  await page.getByRole('tab', { name: 'Leads' }).click()
  await expect(list).toContainText('Renamed Meanwhile')
  expect(await list.evaluate((element) => element.scrollTop)).toBe(300)
})

test("the browser's Back leads from a screen of the drawer to the tab under it, and from there to Home", async ({
  page,
  owner,
}) => {
  await signIn(page, owner)
  await page.getByRole('tab', { name: 'Stock' }).click()
  await page.getByRole('tab', { name: 'More' }).click()
  await button(page, 'Agenda').click()
  await expect(page).toHaveURL('/app/agenda')
  for (const name of ['Stock', 'Home']) {
    await page.goBack()
    await expect(page.getByRole('tab', { name, selected: true })).toBeVisible()
  }
})

test('a drag causes no React render per frame', async ({ page, owner }) => {
  // React tells its developer tools of every commit, in a production build too.
  await page.addInitScript(
    'commits = 0; __REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => commits++ }',
  )
  const commits = () => page.evaluate<number>('commits')
  await addLead(owner, 'Ana Example')
  await signIn(page, owner, 'leads')
  const card = await hold(page, 'touch', cardIn(page, 'new', 'Ana Example'))
  await expect(page.getByTestId('drop-lost')).toBeVisible()
  const lifted = page.getByTestId('lead-card').last()
  const [before, from] = [await commits(), await lifted.boundingBox()]
  for (const y of [600, 300, 600, 300, 600]) {
    await card.moveTo({ x: 200, y })
  }
  expect((await lifted.boundingBox())!.y).toBeGreaterThan(from!.y + 200)
  expect(before).toBeGreaterThan(0)
  // Of 60 moves. The clock's minute or a late answer may draw once or twice meanwhile.
  expect((await commits()) - before).toBeLessThan(10)
})

test('a list of 10,000 rows mounts only what shows', async ({ page, owner }) => {
  const lead = await addLead(owner, 'Ana Example')
  const items = Array.from({ length: 10_000 }, (_, place) => ({ ...lead, id: `${place}`, name: `Buyer ${place}` }))
  await page.route(isList, (route) => route.fulfill({ json: { items, next_cursor: null } }))
  await signIn(page, owner, 'leads?view=list')
  const cards = page.getByTestId('lead-list').getByTestId('lead-card')
  await expect(cards.first()).toContainText('Buyer 0')
  await expect(async () => {
    await scrollTo(page, 1)
    expect(Number(/Buyer (\d+)/.exec(await cards.last().innerText())![1])).toBeGreaterThan(300)
  }).toPass({ intervals: [100] })
  expect(await cards.count()).toBeLessThan(100)
})

test('a change reads again only the pages in view of a long list, and the others as they are scrolled to', async ({
  page,
  owner,
}) => {
  await importFile(owner, manyCustomers(300)).expect(200)
  const { items, next_cursor } = (await owner.get('/leads?limit=100')).body
  const { items: rest } = (await owner.get(`/leads?limit=100&cursor=${next_cursor}`)).body
  let reads = 0
  let ended = false
  page.on('response', async (response) => {
    if (isList(new URL(response.url()))) {
      reads++
      ended ||= (await response.json().catch(() => ({}))).next_cursor === null
    }
  })
  await signIn(page, owner, 'leads?view=list')
  const cards = page.getByTestId('lead-list').getByTestId('lead-card')
  const rename = ({ id }: { id: string }, name: string) => owner.patch(`/leads/${id}`, { name }).expect(200)
  await expect(cards.first()).toBeVisible()
  ended = false
  await expect.poll(() => scrollTo(page, 1).then(() => ended), { intervals: [100], timeout: 60_000 }).toBe(true)
  await scrollTo(page, 0)
  await expect(cards.first()).toBeInViewport()
  await page.waitForTimeout(1000)

  reads = 0
  await rename(rest[50], 'Far Below')
  await rename(items[0], 'On Top')
  await expect(cards.first()).toContainText('On Top')
  await page.waitForTimeout(1000)
  // Two changes, each worth the first page and its neighbour, of thirteen.
  expect(reads).toBeLessThanOrEqual(4)

  await expect(async () => {
    await page.getByTestId('lead-list').evaluate((list) => (list.scrollTop += 600))
    await expect(cards.filter({ hasText: 'Far Below' })).toHaveCount(1, { timeout: 300 })
  }).toPass({ intervals: [0] })
})
