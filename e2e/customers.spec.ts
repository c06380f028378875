import type { Page } from '@playwright/test'
import { enquire } from '../backend/__tests__/support/enquiries'
import { button } from './support/button'
import { addSeller, clientOf, expect, signIn, test } from './support/fixtures'
import { addBuyer, addLead, listOf, moveLead, readLead } from './support/leads'
import { connect, provider } from './support/posting'
import { hang } from './support/weakSignal'

const box = (page: Page) => page.getByRole('textbox', { name: 'Write a message' })

test('a lead taken out of the funnel is under Customers, is found by a search, and comes back', async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await addLead(owner, 'Tom Sample')
  await signIn(page, owner, `leads/${lead.id}`)
  await button(page, 'More actions').click()
  await button(page, 'Take out of the funnel').click()
  await button(page.getByRole('dialog', { name: /^Take Ana/ }), 'Take out of the funnel').click()
  await expect(page.getByText('Past customer', { exact: true })).toBeVisible()

  await page.goto(`${owner.url}/app/leads`)
  await expect(page.getByTestId('lead-card')).toHaveText([/Tom Sample/])
  await button(page, 'Search').click()
  await page.getByRole('searchbox').fill('ana')
  await expect(page.getByText('Past customers: Ana Example')).toBeVisible()
  await button(page, 'See').click()
  await expect(page.getByRole('tab', { name: 'Customers' })).toHaveAttribute('aria-selected', 'true')
  await page.getByTestId('lead-card').filter({ hasText: 'Ana Example' }).click()
  await button(page, 'New opportunity').click()
  await expect(page.getByRole('radio', { name: 'New', exact: true })).toBeChecked()
  await expect(page.getByTestId('earlier-opportunities')).toContainText('Taken out')
})

test('a lead needs a phone or an e-mail, and a known e-mail opens its lead', async ({ page, owner }) => {
  await signIn(page, owner, 'lead-form')
  await page.getByLabel('Name').fill('Ana Example')
  await button(page, 'Save').click()
  await expect(page.getByText('Enter a phone or an e-mail')).toBeVisible()
  await page.getByLabel('E-mail').fill('ana@example.com')
  await button(page, 'Save').click()
  await expect(page.getByTestId('contact')).toContainText(/No phone.*ana@example\.com/)
  await expect(button(page, 'Call')).toHaveCount(0)
  const lead = page.url()

  await page.goto(`${owner.url}/app/lead-form`)
  await page.getByLabel('Name').fill('Anna E')
  await page.getByLabel('Phone').fill('2025550143')
  await page.getByLabel('E-mail').fill('ana@example.com')
  await button(page, 'Save').click()
  await expect(page).toHaveURL(lead)
  await expect(page.getByTestId('contact')).toContainText('+1 202 555 0143')
})

test('adding a lost customer again, or a buyer with a car, starts an opportunity with the seller chosen', async ({
  page,
  owner,
}) => {
  const seller = await addSeller(owner)
  const lost = await addLead(owner, 'Ana Example', { phone: '2025550143' })
  await moveLead(owner, lost, 'lost', { reason: 'Price too high' })
  const buyer = await addBuyer(owner, 'Tom Sample', { phone: '2025550144' })
  const next = await owner.addCar({ model: 'Camry' })
  await signIn(page, owner, 'lead-form')

  await page.getByLabel('Name').fill('Ana')
  await page.getByLabel('Phone').fill('2025550143')
  await button(page, /^Seller/).click()
  await page.getByRole('radio', { name: seller.member.name }).click()
  await button(page, 'Save').click()
  await expect(page.getByTestId('earlier-opportunities')).toContainText('Price too high')
  expect(await readLead(owner, lost)).toMatchObject({ stage: 'new', assigned_member_id: seller.member.id })

  await page.goto(`${owner.url}/app/lead-form?vehicleId=${next.id}`)
  await page.getByLabel('Name').fill('Tom')
  await page.getByLabel('Phone').fill('2025550144')
  await button(page, 'Save').click()
  await expect(page.getByTestId('cars')).toContainText('Toyota Camry 2021')
  await expect(page.getByTestId('purchases')).toContainText('Toyota Corolla 2021')
  expect(await readLead(owner, buyer.lead)).toMatchObject({ stage: 'new', vehicle_ids: [next.id] })
})

test('a buyer who writes stays Won, with Reply and New opportunity at the top', async ({ page, owner }) => {
  const { lead } = await addBuyer(owner, 'Vera Visitor', { phone: '2025550143' })
  await enquire(owner, { message: 'Thanks' })
  await signIn(page, owner, `leads/${lead.id}`)

  await expect(page.getByText('Won for $19,000', { exact: true })).toBeVisible()
  await expect(page.getByTestId('last-word')).toContainText('Thanks')
  await expect(button(page, 'Reply')).toBeInViewport()
  await expect(button(page, 'New opportunity')).toBeInViewport()
})

test('finishing or snoozing one of several tasks leaves the others', async ({ page, owner }) => {
  const lead = await addLead(owner, 'Ana Example')
  for (const [days, note] of [
    [10, 'Send the figures'],
    [20, 'Ask about the trade-in'],
    [30, 'Book a test drive'],
  ] as const) {
    const at = new Date(Date.now() + days * 86_400_000).toISOString()
    await owner.post(`/leads/${lead.id}/tasks`, { at, note }).expect(201)
  }
  await signIn(page, owner, `leads/${lead.id}`)

  await button(page, '2 more tasks').click()
  await button(page, 'Done: Ask about the trade-in').click()
  await button(page, 'No next step').click()
  await button(page, 'Snooze: Book a test drive').click()
  await button(page, /^In an hour/).click()
  await expect
    .poll(() => listOf(owner, lead, 'tasks'))
    .toMatchObject([{ note: 'Book a test drive' }, { note: 'Send the figures' }])
  await expect(page.getByTestId('later-task')).toHaveText([/Send the figures/])
})

test('a reply that the provider refuses leaves the customer waiting', async ({ page, owner }) => {
  const channel = await connect(owner, 'connector', 'messaging')
  const { secret } = await provider(owner, { failures: [{ method: 'PUT', status: 400 }] })
  const inbound = { id: 'first', from: '+12025550143', name: 'Ana Example', body: 'Is it still available?' }
  await clientOf(owner.url, secret).post(`/channels/${channel.id}/inbound`, inbound).expect(200)
  const [lead] = (await owner.get('/leads')).body.items
  await signIn(page, owner, `leads/${lead.id}`)

  await button(page, 'Reply').click()
  await box(page).fill('It is.')
  await button(page, 'Send').click()
  await expect(button(page, 'Try again')).toBeVisible()
  await button(page, 'Back').click()
  await expect(page.getByTestId('entry').first()).toContainText('Not delivered')
  await expect(page.getByTestId('last-word')).toContainText('Is it still available?')
  await expect(button(page, 'Reply')).toBeVisible()
  expect(await readLead(owner, lead)).toMatchObject({ stage: 'new', next_action_at: lead.next_action_at })
  await provider(owner, { failures: [] })
})

test.describe('after a merge', () => {
  const setUp = async (owner: any) => {
    const visitor = await enquire(owner, { message: 'Is it still available?' })
    const [gone] = (await owner.get('/leads')).body.items
    const kept = await addLead(owner, 'Ana Example')
    const merge = () => owner.post(`/leads/${kept.id}/merge`, { other_id: gone.id }).expect(200)
    return { visitor, gone, kept, merge }
  }

  test("the other lead's open chat and draft are the merged lead's", async ({ page, owner }) => {
    const { visitor, gone, kept, merge } = await setUp(owner)
    await signIn(page, owner, `leads/${gone.id}/messages`)
    await box(page).fill('It is.')

    await merge()
    await expect(page).toHaveURL(new RegExp(`/leads/${kept.id}/messages$`))
    await expect(box(page)).toHaveValue('It is.')
    await button(page, 'Send').click()
    await expect.poll(visitor.bodies).toEqual(['Is it still available?', 'It is.'])
  })

  test('a reply and a draft that waited on a closed device reach the merged lead', async ({ page, owner }) => {
    const { visitor, gone, kept, merge } = await setUp(owner)
    await page.routeWebSocket(/\/ws/, (socket) => socket.close())
    await signIn(page, owner, `leads/${gone.id}/messages`)
    const signal = await hang(page, /^\/messages$/)
    await box(page).fill('It is.')
    await button(page, 'Send').click()
    await signal.reached()
    await box(page).fill('Come on Saturday')

    await merge()
    await signal.drop()
    await page.reload()
    await expect(page).toHaveURL(new RegExp(`/leads/${kept.id}/messages$`))
    await expect(box(page)).toHaveValue('Come on Saturday')
    await expect.poll(visitor.bodies).toEqual(['Is it still available?', 'It is.'])
  })

  test("the other lead's notice and address open the merged lead", async ({ page, owner }) => {
    const { gone, kept, merge } = await setUp(owner)
    await merge()
    await signIn(page, owner)
    await button(page, /^Notices/).click()
    await button(page, /Vera Visitor/)
      .first()
      .click()
    await expect(page).toHaveURL(new RegExp(`/leads/${kept.id}`))

    await page.goto(`${owner.url}/app/leads/${gone.id}`)
    await expect(page).toHaveURL(new RegExp(`/leads/${kept.id}$`))
    await expect(page.getByTestId('last-word')).toContainText('Is it still available?')
  })
})
