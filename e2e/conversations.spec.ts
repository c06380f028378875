import type { Page } from '@playwright/test'
import { enquire, itemsAt } from '../backend/__tests__/support/enquiries'
import { expect, signIn, test, type TestMember } from './support/fixtures'
import { expectAccessible, sendEnquiry, storefrontOf } from './support/storefront'

const box = (page: Page) => page.getByRole('textbox', { name: 'Write a message' })

const say = async (page: Page, text: string) => {
  await box(page).fill(text)
  await page.getByRole('button', { name: 'Send', exact: true }).click()
}

const openThread = async (page: Page, owner: TestMember) =>
  signIn(page, owner, `leads/${(await itemsAt(owner, '/leads'))[0].id}/messages`)

test('a visitor and a seller talk live, and the visitor finds the conversation again', async ({
  page: seller,
  browser,
  owner,
}) => {
  const car = await owner.addCar()
  const visitor = await (await browser.newContext()).newPage()
  const addresses: string[] = []
  visitor.on('request', (request) => addresses.push(request.url()))
  await visitor.goto(car.storefront_url)
  const answer = visitor.waitForResponse('**/contacts')
  await sendEnquiry(visitor, 'Is it still available?')
  const { conversation_token } = await (await answer).json()

  await openThread(seller, owner)
  await expect(seller.getByText('To Vera Visitor · Storefront chat')).toBeVisible()
  await say(seller, 'It is. Come and see it.')
  await expect(visitor.getByRole('log')).toContainText('It is. Come and see it.')
  await say(visitor, 'Saturday at ten?')
  await expect(seller.getByText('Saturday at ten?')).toBeVisible()
  await expectAccessible(visitor)

  await owner.patch('/business', { slug: `${owner.business.slug}-new` }).expect(200)
  await visitor.goto(storefrontOf(owner))
  await visitor.getByRole('link', { name: 'Your messages' }).click()
  await expect(visitor.getByRole('log')).toContainText(/still available.*Come and see it.*Saturday at ten/)
  expect(addresses.join()).not.toContain(conversation_token)
  await visitor.context().close()
})

test('after a drop the thread has what it missed, and what was written meanwhile arrives once', async ({
  page,
  owner,
}) => {
  const visitor = await enquire(owner, { message: 'Hello' })
  let reachable = true
  const sockets: { close: () => unknown }[] = []
  await page.routeWebSocket(/\/ws/, (socket) => {
    sockets.push(socket)
    return reachable ? socket.connectToServer() : socket.close()
  })
  await openThread(page, owner)
  await expect(page.getByText('Hello', { exact: true })).toBeVisible()

  reachable = false
  await page.context().setOffline(true)
  sockets.forEach((socket) => socket.close())
  await visitor.write('Are you there?').expect(201)
  await say(page, 'Written in a tunnel')
  await expect(page.getByText('Pending', { exact: true })).toBeVisible()

  reachable = true
  await page.context().setOffline(false)
  await expect(page.getByText('Are you there?')).toBeVisible()
  await expect.poll(visitor.bodies).toEqual(['Hello', 'Are you there?', 'Written in a tunnel'])
  await expect(page.getByText('Written in a tunnel')).toHaveCount(1)
})

test('a half-written reply outlives a restart, and keeps its conversation when another one starts', async ({
  page,
  owner,
}) => {
  const first = await enquire(owner, { message: 'Best price?' })
  await openThread(page, owner)
  await box(page).fill('For you, 19,500')
  const second = await enquire(owner, { name: 'Someone Else', message: 'Same phone, another browser' })
  await expect(page.getByText('Same phone, another browser')).toBeVisible()
  await page.reload()
  await expect(box(page)).toHaveValue('For you, 19,500')
  await expect(page.getByText('To Vera Visitor · Storefront chat')).toBeVisible()
  await page.getByRole('button', { name: 'Send', exact: true }).click()
  await expect.poll(first.bodies).toEqual(['Best price?', 'For you, 19,500'])

  await page.getByRole('button', { name: 'Change' }).click()
  await page.getByRole('radio', { name: /Someone Else/ }).click()
  await say(page, 'Who is this?')
  await expect.poll(second.bodies).toEqual(['Same phone, another browser', 'Who is this?'])
})

test('a lead who never wrote is written to by hand, until they have a chat', async ({ page, owner }) => {
  await owner.post('/leads', { name: 'Tom Reed', phone: '2025550177' }).expect(201)
  await openThread(page, owner)
  await expect(page.getByText('They have not written yet')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Send by SMS' })).toBeVisible()

  await enquire(owner, { name: 'Tom Reed', phone: '2025550177' })
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeVisible()
})
