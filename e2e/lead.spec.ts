import type { Page } from '@playwright/test'
import { button } from './support/button'
import { addSeller, expect, signIn, test } from './support/fixtures'
import { activitiesOf, addLead, cardIn, readLead } from './support/leads'

const stored = (page: Page, key: string) => page.evaluate((name) => localStorage.getItem(name) ?? '', key)

/** Cuts the app off from the API. Its own files still load, as they would from a phone's storage. */
const unplug = async (page: Page) => {
  let plugged = false
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => (plugged ? route.continue() : route.abort('internetdisconnected')),
  )
  await page.routeWebSocket(/\/ws/, (socket) => (plugged ? void socket.connectToServer() : socket.close()))
  return () => (plugged = true)
}

test('a note written offline is pending, outlives a restart, and arrives once with the time that it was written', async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await addLead(owner, 'Tom Sample')
  await signIn(page, owner, 'leads')
  await expect(cardIn(page, 'new', 'Ana Example')).toBeVisible()
  await expect.poll(() => stored(page, 'forecourt.cache')).toContain('/leads/board')

  const plugIn = await unplug(page)
  await page.reload()
  await expect(page.getByTestId('lead-card')).toHaveCount(2)
  await button(page, 'Search').click()
  await page.getByRole('searchbox').fill('ana')
  await expect(page.getByTestId('lead-list').getByTestId('lead-card')).toHaveText([/Ana Example/])
  await page.getByTestId('lead-card').click()
  await page.getByLabel('Add a note').fill('Prefers the longer term')
  await button(page, 'Save the note').click()
  const note = page.getByTestId('entry').filter({ hasText: 'Prefers the longer term' })
  await expect(note).toContainText('Pending')
  await expect(note).toBeInViewport()
  const restartedAt = Date.now()

  await page.reload()
  await expect(note).toContainText('Pending')
  expect(await activitiesOf(owner, lead, 'note')).toEqual([])

  plugIn()
  await expect(note).not.toContainText('Pending')
  await expect(note).toHaveCount(1)
  const notes = await activitiesOf(owner, lead, 'note')
  expect(notes).toMatchObject([{ body: 'Prefers the longer term', author_member_id: owner.member.id }])
  expect(Date.parse(notes[0].created_at)).toBeLessThanOrEqual(restartedAt)
})

test('a lead that is reassigned while open says so, and leaves no trace on the device', async ({ page, owner }) => {
  const seller = await addSeller(owner)
  const lead = await addLead(seller, 'Ana Example', { followUp: { at: new Date(Date.now() - 60_000).toISOString() } })
  await addLead(seller, 'Tom Sample')
  await signIn(page, seller)
  await expect(page.getByTestId('follow-up')).toContainText('Ana Example')
  await page.getByRole('tab', { name: 'Leads' }).click()
  await cardIn(page, 'new', 'Ana Example').click()
  await expect(page.getByTestId('contact')).toBeVisible()
  await expect.poll(() => stored(page, 'forecourt.cache')).toContain('Ana Example')

  await owner.patch(`/leads/${lead.id}`, { assigned_member_id: owner.member.id }).expect(200)
  await expect(page.getByText('This lead is not assigned to you.')).toBeVisible()
  await expect(page.getByText('Ana Example')).toHaveCount(0)
  await expect.poll(() => stored(page, 'forecourt.cache')).not.toContain('Ana Example')
  await button(page, 'Back to leads').click()
  await expect(page.getByTestId('lead-card')).toHaveText([/Tom Sample/])
  await page.getByRole('tab', { name: 'Home' }).click()
  await expect(button(page, 'Overdue follow-ups: 0')).toBeVisible()
})

test("a walk-in takes a name and a phone; a known phone opens its lead, and a colleague's says whose it is", async ({
  page,
  owner,
}) => {
  const seller = await addSeller(owner)
  const car = await owner.addCar()
  await addLead(owner, 'Private Person', { phone: '2025550199' })
  await signIn(page, seller, 'lead-form')
  const add = async (name: string, phone: string) => {
    await page.getByLabel('Name').fill(name)
    await page.getByLabel('Phone').fill(phone)
    await page.getByLabel('Phone').press('Enter')
  }

  await add('Ana Example', '202 555 0199')
  await expect(page.getByText('This phone belongs to a customer of Olive Owner.')).toBeVisible()
  await expect(page.getByText('Private Person')).toHaveCount(0)
  await add('Ana Example', '(202) 555-0143')
  await expect(page.getByTestId('contact')).toContainText('+1 202 555 0143')
  const lead = page.url()

  await page.goto(`${owner.url}/app/lead-form?vehicleId=${car.id}`)
  await add('Anna E', '+1 202 555 0143')
  await expect(page).toHaveURL(lead)
  await expect(page.getByRole('heading', { name: 'Ana Example' })).toBeVisible()
  await expect(page.getByTestId('cars')).toContainText('Toyota Corolla 2021')
})

test.describe('with the phone in another zone than the store', () => {
  test.use({ timezoneId: 'Europe/Lisbon' })

  test("a follow-up is snoozed, picked in the store's time, and done from Home", async ({ page, owner, standin }) => {
    await standin.setClock('2027-03-10T15:00:00Z')
    const lead = await addLead(owner, 'Ana Example', {
      followUp: { at: '2027-03-08T14:00:00Z', note: 'Send the figures' },
    })
    await signIn(page, owner, `leads/${lead.id}`)
    await expect(page.getByTestId('next-step')).toContainText('2 days late')

    await button(page, 'Snooze').click()
    await button(page, /^Pick a time/).click()
    await page.getByLabel('Date').fill('2027-03-10')
    await page.getByLabel('Time', { exact: true }).fill('08:00')
    await button(page, 'Save').click()
    await expect(page.getByText('Choose a time that is still to come')).toBeVisible()
    await page.getByLabel('Time', { exact: true }).fill('22:30')
    await button(page, 'Save').click()
    await expect(page.getByTestId('next-step')).toContainText('Next step · Today 10:30 PMSend the figures')
    expect((await readLead(owner, lead)).next_action_at).toBe('2027-03-11T03:30:00.000Z')

    await button(page, 'Back').click()
    await button(page, 'Follow-up done: Ana Example').click()
    await page.getByLabel('What happened').fill('She wants 48 months')
    await button(page, /^Tomorrow morning/).click()
    await expect(page.getByText('All caught up')).toBeVisible()
    expect((await readLead(owner, lead)).next_action_at).toBe('2027-03-11T14:00:00.000Z')
    expect((await activitiesOf(owner, lead, 'follow_up')).map(({ body }) => body).join()).toContain(
      'She wants 48 months',
    )
  })
})

test('Call asks how it went, and an unanswered call keeps what was to be done', async ({ page, owner }) => {
  const lead = await addLead(owner, 'Ana Example', {
    followUp: { at: new Date(Date.now() - 60_000).toISOString(), note: 'Send the figures' },
  })
  await signIn(page, owner, 'follow-ups')
  await button(page, 'Call Ana Example').click()
  // The browser's own question about the dialler takes the pointer, so the page is driven directly.
  await page.getByRole('radio', { name: 'No answer' }).dispatchEvent('click')
  await button(page, /^In an hour/).dispatchEvent('click')
  await expect(page.getByText('Nothing is overdue')).toBeVisible()
  expect((await readLead(owner, lead)).next_action_note).toBe('Send the figures')
  expect(await activitiesOf(owner, lead, 'call')).toMatchObject([{ body: expect.stringContaining('No answer') }])
})

test('a merge shows what it will do, then does it', async ({ page, owner }) => {
  const inDays = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString()
  const lead = await addLead(owner, 'Ana E', {
    phone: '2025550143',
    followUp: { at: inDays(5), note: 'Ask about the trade-in' },
  })
  const other = await addLead(owner, 'Ana Example', {
    phone: '2025550144',
    followUp: { at: inDays(2), note: 'Send the figures' },
  })
  await owner.post(`/leads/${lead.id}/activities`, { body: 'Came in on Saturday' }).expect(201)
  await signIn(page, owner, `leads/${lead.id}`)

  await button(page, 'More actions').click()
  await button(page, 'Merge with another lead').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Ana Example/ })
    .click()
  await button(page, 'Swap').click()
  await expect(page.getByTestId('merge-preview')).toContainText(/Ana Example.*0144.*0143.*Send the figures/s)
  await button(page, 'Merge').click()

  await expect(page).toHaveURL(new RegExp(`/leads/${other.id}$`))
  await expect(page.getByTestId('next-step')).toContainText('Send the figures')
  await expect(page.getByTestId('contact')).toContainText(/0144.*0143/s)
  await expect(page.getByTestId('timeline')).toContainText('Came in on Saturday')
  await button(page, '1 more task').click()
  await expect(page.getByTestId('later-task')).toContainText('Ask about the trade-in')
  expect((await readLead(owner, lead)).id).toBe(other.id)
})

test('when the car that a lead wants is sold, a similar one can take its place; the owner can erase the customer', async ({
  page,
  owner,
}) => {
  const wanted = await owner.addCar()
  await owner.addCar({ year: 2022 })
  const lead = await addLead(owner, 'Ana Example', { vehicle_ids: [wanted.id] })
  await signIn(page, owner, `leads/${lead.id}`)
  await expect(page.getByTestId('cars')).toContainText('Toyota Corolla 2021')

  await owner.post(`/vehicles/${wanted.id}/status`, { status: 'sold' }).expect(200)
  await button(page, 'Add Toyota Corolla 2022').click()
  await expect(page.getByTestId('cars')).toContainText('Toyota Corolla 2022')

  await button(page, 'More actions').click()
  await button(page, 'Erase customer').click()
  await expect(page.getByRole('dialog', { name: 'Erase Ana Example?' })).toContainText('up to 7 days')
  await button(page, 'Erase customer').click()
  await expect(button(page, 'New leads: 0')).toBeVisible()
  await owner.get(`/leads/${lead.id}`).expect(404)
})

test("a new owner's checklist follows what the business has, and stays hidden once dismissed", async ({
  page,
  owner,
}) => {
  await signIn(page, owner)
  const checklist = page.getByTestId('checklist')
  await expect(checklist).toContainText('0 of 7 done')
  await owner.addCar()
  await addLead(owner, 'Ana Example')
  await expect(checklist).toContainText('2 of 7 done')
  await expect(checklist).not.toContainText('Add your first vehicle')

  await button(page, 'Hide').click()
  await page.reload()
  await expect(button(page, 'New leads: 1')).toBeVisible()
  await expect(checklist).toHaveCount(0)
})
