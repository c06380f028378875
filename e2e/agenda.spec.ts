import type { Page } from '@playwright/test'
import { clientOf, expect, signIn, test, type TestMember } from './support/fixtures'
import { shown } from './support/posting'

/** Monday 07:00 in New York. */
const NOW = '2027-03-01T12:00:00Z'
const TUESDAYS = { weekday: 2, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last()

const fillBooking = async (page: Page, { business }: TestMember, name: string, phone: string) => {
  await page.goto(`/s/${business.slug}`)
  await page.getByRole('link', { name: 'Book a visit' }).first().click()
  await page.getByRole('radio', { name: '10:00 AM' }).click()
  await page.getByLabel('Your name').fill(name)
  await page.getByLabel('Your phone').fill(phone)
}

const bookAsVisitor = ({ url, business }: TestMember, name: string, phone: string, time: string) =>
  clientOf(url)
    .post(`/public/${business.slug}/appointments`, {
      name,
      phone,
      kind: 'visit',
      starts_at: `2027-03-02T${time}:00-05:00`,
    })
    .expect(201)

test.beforeEach(({ standin, baseURL: _ }) => standin.setClock(NOW))

test('a visitor books Tuesday at 10:00, which gives a pending appointment, a lead and an e-mail', async ({
  page,
  context,
  owner,
  standin,
}) => {
  await signIn(page, owner, 'agenda')
  await button(page, 'Set hours').click()
  await button(page, 'Add hours').click()
  for (const day of ['Mon', 'Wed', 'Thu', 'Fri']) {
    await page.getByRole('checkbox', { name: day }).click()
  }
  await page.getByLabel('From').fill('10:00')
  await page.getByLabel('Until').fill('10:30')
  await button(page, 'Save').click()
  await expect(page.getByText('End at least one slot after the start')).toBeVisible()
  await page.getByLabel('Until').fill('11:00')
  await button(page, 'Save').click()
  await expect(button(page, /Tue.*10:00 AM–11:00 AM/)).toBeVisible()
  await button(page, 'Back').click()
  await page.getByRole('tab', { name: 'Week' }).click()
  await expect(page.getByText('Nothing booked')).toBeVisible()

  const visitor = await context.newPage()
  await fillBooking(visitor, owner, 'Ana Example', '(202) 555-0143')
  await button(visitor, 'Request this time').click()
  await expect(visitor.getByText('Visit: Tuesday, March 2, 10:00 AM.')).toBeVisible()

  await expect(page.getByRole('heading', { name: 'Tuesday, March 2' })).toBeVisible()
  await expect(shown(page, 'appointment')).toContainText(/10:00 AM.*Ana Example.*Pending/)
  await button(page, /Ana Example/).click()
  await button(page, 'Open lead').click()
  await expect(page.getByText('Booked: Visit on Tue, Mar 2, 10:00 AM')).toBeVisible()
  await standin.setClock(NOW)
  const { items } = (await clientOf(standin.url).get('/standin/mail')).body
  expect(items.filter(({ to }: { to: string }) => to === owner.member.email)).toMatchObject([
    { subject: 'New booking from Ana Example: Visit on Tue, Mar 2, 10:00 AM' },
  ])
})

test('the second visitor sees "slot taken" and fresh slots, with their form kept', async ({ page, owner }) => {
  await owner.put('/availability', { items: [TUESDAYS] }).expect(200)
  await fillBooking(page, owner, 'Ben Sample', '(202) 555-0144')
  await bookAsVisitor(owner, 'Ana Example', '2025550143', '10:00')
  await button(page, 'Request this time').click()

  await expect(page.getByText(/slot taken/i)).toBeVisible()
  await expect(page.getByRole('radio', { name: '10:00 AM' })).toHaveCount(0)
  await expect(page.getByLabel('Your name')).toHaveValue('Ben Sample')
  expect((await owner.get('/appointments')).body.items).toHaveLength(1)
  await page.getByRole('radio', { name: '11:00 AM' }).click()
  await button(page, 'Request this time').click()
  await expect(page.getByText('Request sent')).toBeVisible()
})

test('the agenda confirms, reschedules, cancels, restores, closes and books', async ({ page, owner }) => {
  await owner.put('/availability', { items: [TUESDAYS] }).expect(200)
  await bookAsVisitor(owner, 'Ana Example', '2025550143', '10:00')
  await bookAsVisitor(owner, 'Ben Sample', '2025550144', '12:00')
  await signIn(page, owner, 'agenda')
  await button(page, 'Later').click()
  const card = (name: string) => shown(page, 'appointment').filter({ hasText: name })
  const act = async (name: string, action: string) => {
    await card(name).getByText(name).click()
    await page.getByRole('dialog').getByRole('button', { name: action }).click()
  }

  await card('Ana').getByRole('button', { name: 'Confirm', exact: true }).click()
  await expect(card('Ana')).toContainText('Confirmed')
  await act('Ana', 'Reschedule')
  await expect(page.getByText('Already taken that day: 12:00 PM–1:00 PM')).toBeVisible()
  await page.getByLabel('Time', { exact: true }).fill('11:30')
  await button(page, 'Save').click()
  await expect(page.getByText('Slot taken. Choose another time.')).toBeVisible()
  await page.getByLabel('Time', { exact: true }).fill('15:00')
  await button(page, 'Save').click()
  await expect(card('Ana')).toContainText(/3:00 PM.*4:00 PM.*Confirmed/)
  await act('Ana', 'Mark done')
  await expect(page.getByText('This has not happened yet')).toBeVisible()
  await button(page, 'Mark done').click()
  await expect(card('Ana')).toContainText('Done')

  await act('Ben', 'Cancel appointment')
  await expect(page.getByText('Remember to tell Ben Sample.')).toBeVisible()
  await button(page, 'Cancel appointment').click()
  await expect(card('Ben')).toContainText('Cancelled')
  await act('Ben', 'Put back on the agenda')
  await expect(card('Ben')).toContainText('Pending')
  await act('Ben', 'Did not come')
  await expect(page.getByText('This has not happened yet')).toBeVisible()
  await button(page, 'Did not come').click()
  await expect(card('Ben')).toContainText('No-show')

  await button(page, 'Book a visit').click()
  await page.getByRole('dialog').getByText('Ben Sample').click()
  await page.getByRole('radio', { name: 'Test drive' }).click()
  await page.getByLabel('Date').fill('2027-03-04')
  await page.getByLabel('Time', { exact: true }).fill('17:15')
  await button(page, 'Book').click()
  await expect(page.getByText('Booked: Test drive on Thu, Mar 4, 5:15 PM')).toBeVisible()
  await expect(page.getByText('Did not come: Visit on Tue, Mar 2, 12:00 PM')).toBeVisible()
})
