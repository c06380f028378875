import type { Page } from '@playwright/test'
import { spawnServer } from '../backend/__tests__/support/process'
import { button } from './support/button'
import { expect, plainPhoto, signUpAt, test } from './support/fixtures'
import { fillVisitor, storefrontOf } from './support/storefront'
import { hang, loseAnswer } from './support/weakSignal'

/** Sends a form into a hanging signal, then sends it again and loses the answer. */
const failTwice = async (page: Page, action: string, path: RegExp) => {
  const signal = await hang(page, path)
  await button(page, action).click()
  await signal.reached()
  await expect(page.getByLabel('Your name')).not.toBeEditable()
  await signal.drop()
  await expect(page.getByRole('alert')).toContainText('We could not get through')
  const answer = await loseAnswer(page, path)
  await button(page, action).click()
  await answer.lost()
}

test('Contact, edited after a hanging request and a lost answer, makes one enquiry', async ({ page, owner }) => {
  await page.goto(storefrontOf(owner, '/contact'))
  await fillVisitor(page)
  await page.getByLabel('Message (optional)').fill('Open today?')
  await failTwice(page, 'Send', /\/contacts$/)
  await page.getByLabel('Message (optional)').fill('Open tomorrow?')
  await button(page, 'Send').click()
  await expect(page.getByRole('log')).toContainText(/Open today\?.*Open tomorrow\?/)
})

test('Sell my car, edited after a hanging request and a lost answer, makes one request', async ({ page, owner }) => {
  await page.goto(storefrontOf(owner, '/sell'))
  for (const [label, typed] of Object.entries({
    Make: 'Ford',
    Model: 'Ranger',
    Year: '2018',
    'Mileage (mi)': '8250',
  })) {
    await page.getByLabel(label, { exact: true }).fill(typed)
  }
  await fillVisitor(page)
  await failTwice(page, 'Ask for an offer', /\/appraisals$/)
  await page.getByLabel('Mileage (mi)').fill('82,500')
  await button(page, 'Ask for an offer').click()
  await expect(page.getByRole('status')).toContainText('Ford Ranger 2018')
  expect((await owner.get('/appraisals')).body.items).toMatchObject([{ mileage: 82_500 }])
})

/** A business on a server with a tenth of every limit: one pending booking, and 30 MB of photos a day. */
const limited = test.extend({
  owner: async ({ browserName: _ }, use) => {
    const server = await spawnServer({ PORT: '0', RATE_LIMIT_FACTOR: '0.1' }, ['standin.js'])
    await use(await signUpAt(server.url))
    await server.stop()
  },
})

limited('a visitor with too many pending bookings is told, and keeps their form', async ({ page, owner }) => {
  const hours = { start_time: '09:00', end_time: '18:00', slot_minutes: 60 }
  await owner.put('/availability', { items: [1, 2, 3].map((weekday) => ({ weekday, ...hours })) }).expect(200)
  const book = async () => {
    await page.goto(storefrontOf(owner, '/book'))
    await page.getByRole('radio', { name: /:00/ }).last().check()
    await fillVisitor(page)
    await button(page, 'Request this time').click()
  }
  await book()
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible()
  await book()
  await expect(page.getByRole('alert')).toContainText('bookings waiting to be confirmed')
  await expect(page.getByLabel('Your name')).toHaveValue('Vera Visitor')
})

limited("a visitor past the day's photos is told once, and keeps those that went up", async ({ page, owner }) => {
  const buffer = Buffer.concat([await plainPhoto(), Buffer.alloc(9_900_000)])
  const files = [1, 2, 3, 4, 5].map((n) => ({ name: `${n}.jpg`, mimeType: 'image/jpeg', buffer }))
  await page.goto(storefrontOf(owner, '/sell'))
  await page.locator('input[type=file]').setInputFiles(files)
  await expect(page.getByText('Photos (3/10)')).toBeVisible()
  await expect(page.getByRole('alert')).toHaveText(
    'No more photos can be sent today. Send the form without them, or try again tomorrow.',
  )
})
