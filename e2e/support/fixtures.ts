import { expect, type Page, test as base } from '@playwright/test'
import { clientOf, PASSWORD, signUpAt, type TestMember } from '../../backend/__tests__/support/client'
import { spawnServer } from '../../backend/__tests__/support/process'

export {
  addSeller,
  CAR,
  clientOf,
  PASSWORD,
  plainPhoto,
  signUpAt,
  type TestMember,
} from '../../backend/__tests__/support/client'
export { expect }

interface Standin {
  url: string
  /** Freezes the business clock until the test ends, and runs every job then due. */
  setClock: (now: string | Date | null) => Promise<unknown>
}

/**
 * Each worker has a stand-in of its own, and each test an `owner` with an empty business.
 * An error thrown in the page fails the test.
 */
export const test = base.extend<{ owner: TestMember }, { standin: Standin }>({
  standin: [
    async ({ browserName: _ }, use) => {
      const server = await spawnServer({ PORT: '0', RATE_LIMIT_FACTOR: '1000' }, ['standin.js'])
      await use({
        url: server.url,
        setClock: async (now) => clientOf(server.url).post('/standin/clock', { now }).expect(200),
      })
      await server.stop()
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ standin }, use) => {
    await use(standin.url)
    await standin.setClock(null)
  },
  owner: async ({ standin }, use) => use(await signUpAt(standin.url)),
  page: async ({ page }, use) => {
    const thrown: Error[] = []
    page.on('pageerror', (error) => thrown.push(error))
    await use(page)
    expect(thrown).toEqual([])
  },
})

/** Signs in through the form, then opens a screen by its path under /app. */
export const signIn = async (page: Page, { url, member }: TestMember, path = '') => {
  await page.goto(`${url}/app/sign-in`)
  await page.locator('input[type=email]').fill(member.email)
  await page.locator('input[type=password]').fill(PASSWORD)
  await page.locator('input[type=password]').press('Enter')
  await expect(page.locator('input[type=password]')).toHaveCount(0)
  if (path) {
    await page.goto(`${url}/app/${path}`)
  }
}

/** Waits until the app has fetched its screens ahead, so that any of them opens offline. */
export const everyScreenFetched = (page: Page) =>
  page.waitForFunction(() => performance.getEntriesByName('every screen fetched').length > 0)
