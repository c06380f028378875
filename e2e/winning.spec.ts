import { button } from './support/button'
import { addSeller, expect, signIn, test, type TestMember } from './support/fixtures'
import { addBuyer, addLead, cardIn, listOf, moveLead, readLead } from './support/leads'
import { MONDAY } from './support/posting'

const propose = async (owner: TestMember, lead: any, car: any, price_cents: number, fields: object = {}) => {
  const offer = { kind: 'cash', vehicle_id: car.id, price_cents, ...fields }
  return (await owner.post(`/leads/${lead.id}/proposals`, offer).expect(201)).body
}
const answer = (owner: TestMember, { id }: any, state: string) => owner.patch(`/proposals/${id}`, { state }).expect(200)

test('Won starts from the accepted car and price, never a declined one, and offers the after-sale steps', async ({
  page,
  owner,
  standin,
}) => {
  await standin.setClock(MONDAY)
  const first = await owner.addCar()
  const second = await owner.addCar({ model: 'Camry' })
  const lead = await addLead(owner, 'Ana Example', { vehicle_ids: [first.id, second.id] })
  await answer(owner, await propose(owner, lead, second, 2_500_000), 'accepted')
  await answer(owner, await propose(owner, lead, first, 1_000_000), 'declined')
  await signIn(page, owner, `leads/${lead.id}`)

  await button(page, 'Mark as won').click()
  const sheet = page.getByRole('dialog')
  await expect(page.getByLabel('Sale price')).toHaveValue('25,000')
  await button(sheet, 'Toyota Corolla 2021').click()
  await expect(page.getByLabel('Sale price')).toHaveValue('21,900')
  await button(sheet, 'Toyota Camry 2021').click()
  await button(page, 'Confirm sale').click()
  await expect(page.getByTestId('purchases')).toContainText(/Toyota Camry 2021.*\$25,000/)

  await button(page, /^Plan the after-sale steps/).click()
  await page.getByRole('switch', { name: 'Plates and paperwork' }).click()
  await button(page, 'Add 3 tasks').click()
  await expect(page.getByTestId('next-step')).toContainText(/After-sale · Tomorrow.*Deliver the car/)
  await button(page, '2 more tasks').click()
  await expect(page.getByTestId('later-task')).toHaveText([/Ask how the car is going/, /One year since the purchase/])

  await standin.setClock('2027-03-04T15:00:00Z')
  await page.goto(`${owner.url}/app`)
  await expect(page.getByTestId('after-sale')).toContainText(/Ana Example.*Deliver the car/)
  await expect(button(page, 'Overdue follow-ups: 0')).toBeVisible()
  await button(page.getByTestId('after-sale'), 'See all').click()
  await button(page, 'Follow-up done: Ana Example').click()
  await button(page, 'Done, no next step').click()
  await expect(page.getByTestId('follow-up').filter({ visible: true })).toContainText('Ask how the car is going')
  await expect.poll(() => listOf(owner, lead, 'tasks')).toHaveLength(2)
})

test('a win without a car from stock books the typed price, or none, and leaves the car for sale', async ({
  page,
  owner,
}) => {
  const car = await owner.addCar()
  const priced = await addLead(owner, 'Ana Example', { vehicle_ids: [car.id] })
  const unpriced = await addLead(owner, 'Tom Sample', { vehicle_ids: [car.id] })
  await signIn(page, owner, `leads/${priced.id}`)

  await button(page, 'Mark as won').click()
  await page.getByLabel('Sale price').fill('7,500')
  await button(page, 'Won without a car from stock').click()
  await expect(page.getByLabel('Sale price')).toHaveValue('7,500')
  await button(page, 'Confirm sale').click()
  await expect(page.getByText('Won for $7,500', { exact: true })).toBeVisible()
  expect(await listOf(owner, priced, 'purchases')).toMatchObject([{ vehicle_id: null, price_cents: 750_000 }])

  await page.goto(`${owner.url}/app/leads`)
  await button(page, 'Move Tom Sample to…').click()
  await page.getByRole('radio', { name: 'Won' }).click()
  await button(page, 'Won without a car from stock').click()
  await expect(page.getByLabel('Sale price')).toHaveValue('')
  await button(page, 'Confirm sale').click()
  await button(page, 'After-sale steps').click()
  await expect(button(page, 'Add 4 tasks')).toBeVisible()
  expect((await readLead(owner, unpriced)).value_cents).toBe(0)
  expect((await owner.get(`/vehicles/${car.id}`)).body.status).toBe('available')
})

test('winning with a car that was sold to no buyer names the buyer of that one sale', async ({ page, owner }) => {
  const car = await owner.addCar()
  const lead = await addLead(owner, 'Ana Example', { vehicle_ids: [car.id] })
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold', sale_price_cents: 2_000_000 }).expect(200)
  await signIn(page, owner, `leads/${lead.id}`)

  await button(page, 'Mark as won').click()
  await expect(page.getByText(/already marked sold, to no buyer/)).toBeVisible()
  await button(page, 'Confirm sale').click()
  await expect(page.getByTestId('purchases')).toContainText('$20,000')
  expect((await owner.get('/sales')).body.items).toMatchObject([{ lead_id: lead.id, price_cents: 2_000_000 }])
})

test('a second car is sold to a buyer, and one of the two sales is undone', async ({ page, owner }) => {
  const { lead, car } = await addBuyer(owner, 'Ana Example')
  await owner.addCar({ model: 'Camry' })
  await signIn(page, owner, `leads/${lead.id}`)

  await button(page, 'Add to this lead').click()
  await button(page, 'Record another sale').click()
  await button(page, /^Car sold/).click()
  await button(page, /Toyota Camry/).click()
  await button(page, 'Confirm sale').click()
  await expect(page.getByText('Won for $40,900', { exact: true })).toBeVisible()

  await button(page, 'Undo sale').last().click()
  await button(page.getByRole('dialog'), 'Undo sale').click()
  await expect(page.getByText('Won for $21,900', { exact: true })).toBeVisible()
  expect((await owner.get(`/vehicles/${car.id}`)).body.status).toBe('available')
})

test('a replaced proposal cannot be accepted, shared or won by', async ({ page, owner }) => {
  const car = await owner.addCar()
  const lead = await addLead(owner, 'Ana Example', { vehicle_ids: [car.id] })
  const old = await propose(owner, lead, car, 2_100_000)
  await answer(owner, old, 'accepted')
  await signIn(page, owner, `leads/${lead.id}`)
  await button(page, /\$21,000/)
    .first()
    .click()
  await expect(button(page, /^Mark as won.*21,000/)).toBeVisible()

  await answer(owner, await propose(owner, lead, car, 2_000_000, { revises_id: old.id }), 'accepted')
  await expect(page.getByText(/Another proposal replaces this one/)).toBeVisible()
  await expect(button(page, /^(Mark as won|Share|Accepted)/)).toHaveCount(0)
  await button(page, 'Open').click()
  await expect(button(page, /^Mark as won.*20,000/)).toBeVisible()
})

test('a move out of Won asks whether it is a new opportunity or a slip, which only an owner undoes', async ({
  page,
  owner,
}) => {
  const returning = await addBuyer(owner, 'Ana Example')
  const slip = await addBuyer(owner, 'Tom Sample')
  await signIn(page, owner, 'leads?view=list')

  await button(page, 'Move Ana Example to…').click()
  await page.getByRole('radio', { name: 'Contacted' }).click()
  await button(page, /^New opportunity/).click()
  await expect.poll(() => readLead(owner, returning.lead)).toMatchObject({ stage: 'contacted', purchase_count: 1 })

  await button(page, 'Move Tom Sample to…').click()
  await page.getByRole('radio', { name: 'Negotiating' }).click()
  await button(page, /^It was a slip: undo the sale/).click()
  await expect.poll(() => readLead(owner, slip.lead)).toMatchObject({ stage: 'negotiating', purchase_count: 0 })
  expect((await owner.get(`/vehicles/${slip.car.id}`)).body.status).toBe('available')

  await page.getByTestId('lead-card').filter({ hasText: 'Ana Example' }).click()
  await expect(page.getByTestId('purchases')).toContainText('$19,000')
  await expect(page.getByTestId('earlier-opportunities')).toContainText('Won')
})

test('a seller can start a new opportunity for a buyer, but not undo the sale', async ({ page, owner }) => {
  const seller = await addSeller(owner)
  const { lead } = await addBuyer(owner, 'Ana Example', { assigned_member_id: seller.member.id })
  await signIn(page, seller, `leads/${lead.id}`)

  await button(page, 'More actions').click()
  await button(page, 'Move Ana Example to…').click()
  await page.getByRole('dialog').getByRole('radio', { name: 'New' }).click()
  await expect(button(page, /^It was a slip.*Only an owner/)).toBeDisabled()
  await button(page, 'Close').click()
  await button(page, 'New opportunity').click()
  await expect(page.getByRole('radio', { name: 'New', exact: true })).toBeChecked()
  await expect(page.getByTestId('purchases')).toContainText('Toyota Corolla 2021')
  await expect(button(page, 'Undo sale')).toHaveCount(0)
})

test('a move out of Lost either takes the loss back or leaves it in its month', async ({ page, owner }) => {
  const slip = await addLead(owner, 'Ana Example')
  const returning = await addLead(owner, 'Tom Sample')
  await moveLead(owner, slip, 'lost', { reason: 'Price too high' })
  await moveLead(owner, returning, 'lost', { reason: 'Price too high' })
  await signIn(page, owner, 'leads?view=list')

  for (const [name, why] of [
    ['Ana Example', /^It was a slip: reopen/],
    ['Tom Sample', /^New opportunity/],
  ] as const) {
    await button(page, `Move ${name} to…`).click()
    await page.getByRole('radio', { name: 'Contacted' }).click()
    await button(page, why).click()
  }
  await expect.poll(() => listOf(owner, slip, 'opportunities')).toMatchObject([{ outcome: null }])
  await expect
    .poll(() => listOf(owner, returning, 'opportunities'))
    .toMatchObject([{ outcome: null }, { outcome: 'lost' }])
})

test("a sale asked for on a stale screen does not follow a colleague's", async ({ page, owner }) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, `leads/${lead.id}`)
  await button(page, 'Mark as won').click()
  await page.getByLabel('Sale price').fill('7,500')
  await button(page, 'Won without a car from stock').click()

  await moveLead(owner, lead, 'won', { sale_price_cents: 700_000 })
  await button(page, 'Confirm sale').click()
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await expect(page.getByRole('alert')).toBeVisible()
  expect(await listOf(owner, lead, 'purchases')).toMatchObject([{ price_cents: 700_000 }])
})

test('all six columns fit a desk, and Won holds 30 days with the rest a tap away', async ({ page, owner, standin }) => {
  await standin.setClock('2027-01-15T15:00:00Z')
  await addBuyer(owner, 'Ana Example')
  await standin.setClock(MONDAY)
  await addBuyer(owner, 'Tom Sample')
  await page.setViewportSize({ width: 1440, height: 900 })
  await signIn(page, owner, 'leads')

  await expect(cardIn(page, 'won', 'Tom Sample')).toBeVisible()
  await expect(page.getByTestId('column-new')).toBeInViewport({ ratio: 0.99 })
  await expect(page.getByTestId('column-lost')).toBeInViewport({ ratio: 0.99 })
  await expect(page.getByTestId('column-won').getByRole('heading')).toHaveText('Won · 1$19,000')
  await button(page.getByTestId('column-won'), 'See all').click()
  await expect(page.getByTestId('lead-row')).toHaveText([/Tom Sample/, /Ana Example/])
})
