import type { Page } from '@playwright/test'
import { expect, signIn, signUpAt, test, type TestMember } from './support/fixtures'

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click()

test("a partner's deal on a car of 40,000 at 3% closes with 1,200 due", async ({ page, browser, owner, standin }) => {
  const car = await owner.addCar({
    make: 'Škoda',
    model: 'Octavia',
    price_cents: 4_000_000,
    plate: 'SECRET1',
    partner_eligible: true,
  })
  const partner = await signUpAt(standin.url, { name: 'Beta Autos' })
  await partner.post('/leads', { name: 'Carla Customer', phone: '2025550143' }).expect(201)

  await signIn(page, owner, 'partnerships')
  await page.getByRole('tab', { name: 'My terms' }).click()
  await page.getByRole('switch', { name: 'Share my cars with partners' }).click()
  await page.getByLabel('Commission').fill('3')
  await press(page, 'Save')
  await expect(page.getByText('Saved')).toBeVisible()
  await page.getByRole('tab', { name: 'Requests and deals' }).click()

  const theirs = await browser.newPage()
  await signIn(theirs, partner, 'partnerships?tab=stock')
  await theirs.getByLabel('Search make, model or year').fill('skoda')
  await press(theirs, /Škoda Octavia/)
  await expect(theirs.getByText('$1,200 at the asking price')).toBeVisible()
  await press(theirs, /^Your customer/)
  await theirs.getByText('Carla Customer').click()
  await press(theirs, 'Request partnership')
  await expect(theirs.getByText('Waiting for Test Motors to answer.')).toBeVisible()

  await press(page, /Škoda Octavia.*Beta Autos/)
  await press(page, 'Accept')
  await expect(theirs.getByText('Accepted', { exact: true }).last()).toBeVisible()
  await theirs.getByRole('textbox').last().fill('My customer can come on Friday')
  await press(theirs, 'Send')
  await expect(page.getByText('My customer can come on Friday')).toBeVisible()
  await press(page, 'Close as won')
  await expect(page.getByText('You will owe Beta Autos $1,200.')).toBeVisible()
  await press(page, 'Sell the car')

  for (const side of [page, theirs]) {
    await expect(side.getByText('$1,200 due').last()).toBeVisible()
  }
  expect((await owner.get(`/vehicles/${car.id}`)).body.status).toBe('sold')
  await expect(page.getByText('Carla')).toHaveCount(0)
  await expect(theirs.getByText('SECRET1')).toHaveCount(0)
  await press(page, 'Mark commission paid')
  await expect(theirs.getByText('$1,200 paid').last()).toBeVisible()
  await theirs.close()
})

test('a request is not accepted at a commission that its owner has not seen', async ({ page, owner, standin }) => {
  const car = await owner.addCar({ partner_eligible: true })
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const partner = await signUpAt(standin.url)
  const { body: request } = await partner.post('/partnerships', { vehicle_id: car.id }).expect(201)
  await page.routeWebSocket(/\/ws/, (socket) => socket.close())
  await signIn(page, owner, `partnerships/${request.id}`)
  await expect(page.getByText(/3%/)).toBeVisible()

  await owner.put('/partner-terms', { enabled: true, commission_pct: 5 }).expect(200)
  await press(page, 'Accept')
  await expect(page.getByText('The commission has just changed. Check it before you accept.')).toBeVisible()
  expect((await owner.get(`/partnerships/${request.id}`)).body.state).toBe('requested')
})

const requestFrom = async (owner: TestMember) => {
  const car = await owner.addCar({ partner_eligible: true })
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const partner = await signUpAt(owner.url, { name: 'Beta Autos' })
  const { id } = (await partner.post('/partnerships', { vehicle_id: car.id }).expect(201)).body
  return { partner, path: `/partnerships/${id}` }
}

test('a requester sees that the rate has changed, and withdraws', async ({ page, owner }) => {
  const { partner, path } = await requestFrom(owner)
  await signIn(page, partner, path.slice(1))
  await expect(page.getByText('The commission is fixed when they accept')).toBeVisible()
  await owner.patch('/partner-terms', { commission_pct: 1 }).expect(200)
  await expect(page.getByText('You asked at 3%. The commission is now 1%.')).toBeVisible()
  await press(page, 'Withdraw')
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click()
  await expect(page.getByText('Lost', { exact: true })).toBeVisible()
})

test("losing or winning a partner's lead says what becomes of the deal", async ({ page, owner }) => {
  const { path } = await requestFrom(owner)
  const { lead_id } = (await owner.patch(path, { state: 'accepted' }).expect(200)).body
  const moveTo = async (stage: string) => {
    await page.goto(`/app/leads/${lead_id}`)
    await press(page, `Mark as ${stage}`)
  }
  await signIn(page, owner)
  await moveTo('lost')
  await expect(page.getByText('The deal with Beta Autos stays open')).toBeVisible()
  await moveTo('won')
  await expect(page.getByText('You will owe Beta Autos $657.')).toBeVisible()
  await press(page, 'Sell the car')
  await expect.poll(async () => (await owner.get(`/leads/${lead_id}`)).body.stage).toBe('won')
  expect((await owner.get(path)).body.commission_state).toBe('due')
})
