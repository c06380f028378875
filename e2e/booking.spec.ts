import { button } from './support/button'
import { clientOf, expect, signIn, test, type TestMember } from './support/fixtures'
import { shown } from './support/posting'
import { fillVisitor, storefrontOf } from './support/storefront'

const hoursOn = (weekdays: number[], start_time = '10:00', end_time = '11:00') =>
  weekdays.map((weekday) => ({ weekday, start_time, end_time, slot_minutes: 60 }))
const book = ({ url, business }: TestMember, date: string, fields = {}) =>
  clientOf(url)
    .post(`/public/${business.slug}/appointments`, {
      name: 'Ana Example',
      phone: '2025550177',
      kind: 'visit',
      starts_at: `${date}T15:00:00Z`,
      ...fields,
    })
    .expect(201)

test.beforeEach(async ({ owner, standin }) => {
  await standin.setClock('2027-03-01T12:00:00Z')
  await owner.put('/availability', { items: hoursOn([1, 2, 3, 4, 5]) }).expect(200)
})

test("a visitor whose day's last slot is taken is told, with that day in view", async ({ page, owner }) => {
  await page.goto(storefrontOf(owner, '/book'))
  const day = page.getByRole('radio', { name: 'Thu, Mar 11' })
  await day.check()
  await page.getByRole('radio', { name: '10:00 AM' }).check()
  await fillVisitor(page)
  await book(owner, '2027-03-11')
  await button(page, 'Request this time').click()

  await expect(page.getByText('The last time on Thu, Mar 11 was just taken')).toBeInViewport()
  await expect(day).toBeChecked()
  await expect(day).toBeInViewport()
  await expect(page.getByRole('radio', { name: '10:00 AM' })).toHaveCount(0)
})

test("a visit's draft becomes a test drive under a car's link, which says so once the car is sold", async ({
  page,
  owner,
}) => {
  const car = await owner.addCar()
  await page.goto(storefrontOf(owner, '/book'))
  await fillVisitor(page)
  await page.goto(car.storefront_url)
  await page.getByRole('link', { name: 'Book a test drive' }).click()
  await expect(page.getByRole('radio', { name: 'Test drive' })).toBeChecked()
  await expect(page.getByLabel('Your name')).toHaveValue('Vera Visitor')

  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  await page.reload()
  await expect(page.getByRole('heading', { level: 1 })).toContainText('no longer')
  await expect(button(page, 'Request this time')).toHaveCount(0)
})

test("Monday's new hours, up to midnight, replace those of the other days that are ticked", async ({ page, owner }) => {
  await signIn(page, owner, 'availability')
  await button(page, /Mon.*10:00 AM/).click()
  for (const day of ['Tue', 'Wed', 'Thu', 'Fri']) {
    await page.getByRole('checkbox', { name: day }).click()
  }
  await page.getByLabel('From').fill('22:00')
  await page.getByLabel('Until').fill('00:00')
  await button(page, 'Save').click()
  await expect(page.getByText('Saved')).toBeVisible()
  expect((await owner.get('/availability')).body.items).toEqual(hoursOn([1, 2, 3, 4, 5], '22:00', '00:00'))
})

test('a booking stays under To confirm after its day, with its marks and the name that was given', async ({
  page,
  owner,
  standin,
}) => {
  const car = await owner.addCar()
  const lead = (await owner.post('/leads', { name: 'Ana Known', phone: '2025550177' }).expect(201)).body
  await book(owner, '2027-03-02', { name: 'Her Brother', vehicle_id: car.id })
  await owner.delete(`/vehicles/${car.id}`).expect(204)
  await owner.post(`/leads/${lead.id}/stage`, { stage: 'lost', reason: 'Price' }).expect(200)
  await standin.setClock('2027-03-04T12:00:00Z')
  await signIn(page, owner, 'agenda?view=toConfirm')
  await expect(shown(page, 'appointment')).toContainText(/Ana Known.*Booked as Her Brother.*Car deleted.*Lead lost/)
})
