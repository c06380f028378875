import type { Page } from '@playwright/test'
import { button, testWrites, type } from './support/everyWrite'
import { addSeller, expect, signIn, test, type TestMember } from './support/fixtures'
import { addLead, listOf, readLead } from './support/leads'
import { MONDAY } from './support/posting'

const openFromPlus = async (page: Page, owner: TestMember, item: string) => {
  const car = await owner.addCar()
  const lead = await addLead(owner, 'Ana Example', { vehicle_ids: [car.id] })
  await signIn(page, owner, `leads/${lead.id}`)
  await button(page, 'Add to this lead').click()
  await page.getByRole('dialog').getByText(item, { exact: true }).click()
}

testWrites({
  'what a customer is looking for': {
    prepare: (page, owner) => openFromPlus(page, owner, 'Looking for').then(() => type(page, 'Car', 'Golf')),
    button: 'Save',
    path: /^\/leads\/[\w-]+$/,
    outcome: ['/leads', { items: [{ wanted: { words: 'Golf' } }] }],
  },
  'a reservation': {
    prepare: (page, owner) => openFromPlus(page, owner, 'Reserve a car').then(() => type(page, 'Deposit', '500')),
    button: 'Reserve',
    path: /\/reservation$/,
    outcome: ['/leads', { items: [{ task_count: 1, vehicles: [{ status: 'reserved' }] }] }],
  },
  "a walk-in's appraisal": {
    prepare: async (page, owner) => {
      await openFromPlus(page, owner, 'Appraise their car')
      for (const [label, typed] of Object.entries({ Make: 'Honda', Model: 'Civic', Year: '2017', Mileage: '81000' })) {
        await type(page, label, typed)
      }
    },
    button: 'Save',
    path: /\/appraisals$/,
    change: (page) => type(page, 'Mileage', '82000'),
    outcome: ['/appraisals', { items: [{ mileage: 81_000 }] }],
  },
})

test('a reservation made on the car warns a colleague who sells it, without naming the customer', async ({
  page,
  browser,
  owner,
  standin,
}) => {
  await standin.setClock(MONDAY)
  const seller = await addSeller(owner)
  const car = await owner.addCarWithPhoto()
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, `stock/${car.id}`)
  await button(page, 'Reserve').click()
  await page.getByText('Reserve for a customer').click()
  await page.getByRole('button', { name: /^Customer/ }).click()
  await page.getByRole('dialog').getByText('Ana Example').click()
  await type(page, 'Deposit', '500')
  await button(page, 'Reserve').click()
  await expect(page.getByTestId('reservation')).toContainText(/Reserved for Ana Example.*Deposit \$500/)
  await page.getByTestId('reservation').scrollIntoViewIfNeeded()
  await button(page, 'Mark sold').click()
  await expect(page.getByRole('button', { name: /^Buyer.*Ana Example/ })).toBeVisible()

  const theirs = await browser.newPage({ viewport: page.viewportSize() })
  await signIn(theirs, seller, `stock/${car.id}`)
  await expect(button(theirs, 'Make available')).toBeDisabled()
  await button(theirs, 'Mark sold').click()
  await expect(theirs.getByRole('dialog')).toContainText(`Reserved for a customer of ${owner.member.name}`)
  await expect(theirs.getByText(/Ana Example|\$500/)).toHaveCount(0)
  await button(theirs, 'Sell anyway').click()
  await expect(theirs.getByRole('dialog')).toHaveCount(0)
  expect(JSON.stringify(await listOf(owner, lead, 'tasks'))).toContain('settle their deposit of $500')
  await theirs.close()
})

test('losing a lead for want of a car offers to note it, and the owner sees it among the most wanted', async ({
  page,
  owner,
}) => {
  const lead = await addLead(owner, 'Ana Example')
  await signIn(page, owner, `leads/${lead.id}`)
  await page.getByText('Lost', { exact: true }).click()
  await page.getByText('No car that fits').click()
  await expect(page.getByText('You get a task when such a car comes in')).toBeAttached()
  await button(page, 'Looking for').click()
  await type(page, 'Car', 'diesel SUV')
  await type(page, 'Top price', '18,000')
  await button(page, 'Save').click()
  await expect(page.getByTestId('looking-for')).toContainText('Nothing in stock fits yet.')
  expect(await readLead(owner, lead)).toMatchObject({ stage: 'lost', wanted: { max_price_cents: 1_800_000 } })

  await page.goto('/app/stock')
  await button(page, 'More actions').click()
  await page.getByText('Most wanted').click()
  await expect(page.getByText('diesel SUV')).toBeVisible()
  await expect(page.getByText('1 waiting')).toBeVisible()
})
