import type { Page } from '@playwright/test'
import { enquire, itemsAt } from '../backend/__tests__/support/enquiries'
import { expect, signIn, test } from './support/fixtures'

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last()
const box = (page: Page) => page.getByRole('textbox', { name: 'Write a message' })

/** Keeps the links that the app opens, and opens none. */
const catchLinks = async (page: Page) => {
  const links: string[] = []
  await page.exposeFunction('keepLink', (link: string) => links.push(link))
  await page.addInitScript('window.open = (link) => void window.keepLink(String(link))')
  return links
}

test('a new enquiry is answered with a saved reply in three taps from Home', async ({ page, owner }) => {
  const car = await owner.addCar()
  await signIn(page, owner)
  await expect(page.getByTestId('due-follow-ups')).toBeVisible()
  const visitor = await enquire(owner, { message: 'Is it still available?', vehicle_id: car.id })
  await expect(page.getByTestId('waiting')).toContainText(/Vera Visitor.*Is it still available\?.*1 min/)
  await expect(page.getByText('Vera Visitor', { exact: true })).toHaveCount(1)

  await page.getByText('Vera Visitor', { exact: true }).click()
  await button(page, 'Still available').click()
  await button(page, 'Send').click()

  await expect
    .poll(visitor.bodies)
    .toContainEqual(
      expect.stringMatching(/^Hi Vera, this is Olive at Test Motors\. The .*Corolla.* is still available/),
    )
  await page.goBack()
  await expect(page.getByTestId('waiting')).toHaveCount(0)
})

test('older waits leave the newest enquiry at the top of Home, and are a tap away', async ({ page, owner }) => {
  for (const place of [1, 2, 3, 4]) {
    await enquire(owner, { name: `Visitor ${place}`, phone: `202555010${place}` })
  }
  await signIn(page, owner)
  await expect(page.getByTestId('waiting')).toHaveText([/Visitor 4/, /Visitor 3/, /Visitor 2/])
  await button(page, /Others have waited longer/).click()
  await expect(page.getByTestId('waiting').filter({ visible: true })).toHaveText([
    /Visitor 1/,
    /Visitor 2/,
    /Visitor 3/,
    /Visitor 4/,
  ])
})

test('a car goes by the messaging app, and counts once the seller says so, offline too', async ({ page, owner }) => {
  const links = await catchLinks(page)
  const car = await owner.addCar()
  await enquire(owner, { message: 'Any saloons?' })
  await signIn(page, owner, 'settings')
  await button(page, /Messaging app/).click()
  await page.getByRole('radio', { name: 'Another' }).click()
  await page.getByRole('textbox', { name: 'Click-to-chat link' }).fill('file:///{phone}{text}')
  await button(page, 'Save').click()
  await expect(page.getByText(/It must start with/)).toBeVisible()
  await page.getByRole('textbox', { name: 'Click-to-chat link' }).fill('https://chat.invalid/{phone}?text={text}')
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await page.goto('/app/waiting')
  await page.getByText('Any saloons?').click()
  await button(page, 'Send a car').click()
  await button(page, /Corolla/).click()
  await button(page, /anyway/).click()
  await button(page, 'Send by Messaging app').click()
  await button(page, 'Not sent').click()
  const link = new URL(links[0]!)
  expect(link.origin + link.pathname).toBe('https://chat.invalid/12025550143')
  expect(link.searchParams.get('text')).toContain(`$21,900\n${car.storefront_url}`)
  await expect(box(page)).toHaveValue(/Corolla/)
  expect(await itemsAt(owner, '/inbox')).toHaveLength(1)

  await page.context().setOffline(true)
  await button(page, 'Send by SMS').click()
  await button(page, 'Yes, I sent it').click()
  await expect(box(page)).toHaveValue('')
  expect(links[1]).toMatch(/^sms:\+12025550143\?body=/)
  await page.goBack()
  await expect(page.getByText('Your answer is pending').last()).toBeVisible()
  await page.context().setOffline(false)
  await expect(page.getByText('Nobody is waiting')).toBeVisible()
})

test("a customer with only an e-mail is answered with an owner's own reply", async ({ page, owner }) => {
  const links = await catchLinks(page)
  const lead = (await owner.post('/leads', { name: 'Eli Example', email: 'eli@example.test' }).expect(201)).body
  await signIn(page, owner, 'saved-replies')
  await button(page, 'Add a reply').click()
  await page.getByRole('textbox', { name: 'Short name' }).fill('Thanks')
  await page.getByRole('textbox', { name: 'Text' }).fill('Thank you,')
  await button(page, "Customer's name").click()
  await button(page, 'Save').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)

  await page.goto(`/app/leads/${lead.id}/messages`)
  await button(page, 'Thanks').click()
  await button(page, 'Send by E-mail').click()
  await button(page, 'Yes, I sent it').click()
  await expect(page.getByText(/Olive Owner · E-mail/)).toBeVisible()
  expect(links).toEqual(['mailto:eli@example.test?body=Thank%20you%2C%20Eli'])
})

test('a calendar address is made only when asked for, beside a word on how late it can be', async ({ page, owner }) => {
  const address = async () => (await owner.get('/me/calendar?make=false').expect(200)).body.url
  await signIn(page, owner, 'settings')
  await button(page, /My calendar/).click()
  await expect(page.getByText(/can take a day or more/)).toBeVisible()
  await expect(button(page, 'Get my calendar address')).toBeVisible()
  expect(await address()).toBeNull()
  await button(page, 'Get my calendar address').click()
  await expect(page.getByText(/\/calendars\//)).toHaveText(/\.ics$/)
  await button(page, 'Turn off').click()
  await expect(page.getByText(/stop following it/)).toBeVisible()
  await button(page, 'Turn off').click()
  await expect.poll(address).toBeNull()
})
