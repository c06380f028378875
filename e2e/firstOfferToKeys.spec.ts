import type { Page } from '@playwright/test'
import { button } from './support/everyWrite'
import { addSeller, expect, plainPhoto, signIn, test } from './support/fixtures'
import { addLead, listOf } from './support/leads'
import { pickPhotos } from './support/stock'

const fill = async (page: Page, fields: Record<string, string>) => {
  for (const [label, typed] of Object.entries(fields)) {
    await page
      .getByRole('textbox', { name: new RegExp(`^${label}( \\(optional\\))?$`) })
      .last()
      .fill(typed)
  }
}

const chooseEngine = async (page: Page) => {
  for (const [label, option] of Object.entries({ Fuel: 'Gasoline', Transmission: 'Automatic' })) {
    await page.getByRole('button', { name: `${label}:` }).click()
    await page.getByRole('dialog').getByText(option, { exact: true }).click()
  }
}

test('a walk-in goes from "looking for" to the keys, with their trade-in in stock and the right profit', async ({
  page,
  browser,
  owner,
}) => {
  test.slow()
  const seller = await addSeller(owner)
  const lead = await addLead(seller, 'Wes Example')
  const office = await browser.newPage({ viewport: page.viewportSize() })
  const addToLead = async (item: string) => {
    await button(page, 'Add to this lead').click()
    await page.getByRole('dialog').getByText(item, { exact: true }).click()
  }

  await test.step('the seller notes what they are looking for', async () => {
    await signIn(page, seller, `leads/${lead.id}`)
    await addToLead('Looking for')
    await fill(page, { Car: 'honda crv', 'Top price': '25,000', 'From year': '2019' })
    await button(page, 'Save').click()
    await expect(page.getByTestId('looking-for')).toContainText('Nothing in stock fits yet.')
  })

  await test.step('the car arrives', async () => {
    await signIn(office, owner, 'vehicle-form')
    await fill(office, {
      Make: 'Honda',
      Model: 'CR-V',
      Year: '2021',
      Mileage: '30,000',
      Price: '24,000',
      Cost: '20,000',
    })
    await chooseEngine(office)
    await button(office, 'Save').click()
    await expect(office.getByTestId('looking-customers')).toContainText('Wes Example')
    await expect(page.getByText('The Honda CR-V 2021 has arrived, at $24,000').first()).toBeVisible()
    await page.getByTestId('looking-for').scrollIntoViewIfNeeded()
  })

  await test.step('their own car is appraised', async () => {
    await addToLead('Appraise their car')
    await pickPhotos(page, { 'front.jpg': await plainPhoto() })
    await fill(page, { Make: 'Ford', Model: 'Focus', Year: '2016', Mileage: '90,000', 'Offered value': '6,000' })
    await button(page, 'Save').click()
    await expect(page.getByTestId('appraisal')).toContainText('$6,000')
  })

  await test.step('a proposal has a fee and three options', async () => {
    await page.getByRole('button', { name: 'Add Honda CR-V 2021' }).click()
    await expect(page.getByTestId('cars')).toContainText('Honda CR-V 2021')
    await addToLead('Add a proposal')
    await page
      .getByText(/Ford Focus 2016.*\$6,000/)
      .last()
      .click()
    await fill(page, { Price: '23,500', 'Monthly rate': '0.8' })
    await page.getByRole('button', { name: /Fees and taxes/ }).click()
    await button(page, 'Add a fee').click()
    await fill(page, { 'Fee 1': 'Registration', 'Amount 1': '350' })
    await button(page, 'Done').click()
    await button(page, 'Save as proposal').click()
    await page.getByRole('checkbox', { name: 'Also offer 36 months' }).click()
    await page.getByRole('checkbox', { name: 'Also offer 60 months' }).click()
    await button(page, 'Save proposal').click()
    await expect(button(page, 'Accepted')).toBeVisible()
  })

  await test.step('the customer chooses on the link', async () => {
    const [proposal] = await listOf(seller, lead, 'proposals')
    expect(proposal.options).toHaveLength(3)
    const customer = await browser.newPage({ viewport: page.viewportSize() })
    await customer.goto(proposal.public_url)
    await expect(customer.getByText('Registration').first()).toBeVisible()
    await customer.getByRole('button', { name: 'I prefer 60 months' }).click()
    await expect(customer.getByText('Your choice').first()).toBeVisible()
    await customer.close()
  })

  await test.step('they accept, leave a deposit and buy', async () => {
    await page.reload()
    await button(page, 'Accepted').click()
    await expect(button(page, 'Confirm sale')).toBeVisible()
    await button(page, 'Reserve instead').click()
    await fill(page, { Deposit: '500' })
    await button(page, 'Reserve').click()
    await expect(page.getByTestId('reservation').last()).toContainText('Deposit $500')
    expect(await listOf(seller, lead, 'proposals')).toMatchObject([{ state: 'accepted', term_months: 60 }])
    await button(page, /Mark as won/).click()
    await expect(page.getByText('Their deposit of $500 is part of this price.')).toBeVisible()
    await button(page, 'Confirm sale').click()
  })

  await test.step('the trade-in goes into stock', async () => {
    await page.getByText('Add to stock').last().click()
    await expect(page.getByRole('textbox', { name: 'Model', exact: true })).toHaveValue('Focus')
    await expect(page.getByRole('textbox', { name: 'Cost' })).toHaveCount(0)
    const storefront = `/public/${owner.business.slug}/vehicles`
    expect((await owner.get(storefront)).body.items).toEqual([])
    await fill(page, { Price: '7,900' })
    await chooseEngine(page)
    await button(page, 'Save').click()
    await expect(button(page, 'Mark sold')).toBeVisible()
    const { items } = (await owner.get('/vehicles?status=in_stock')).body
    expect(items).toMatchObject([{ model: 'Focus', mileage: 90_000, cost_cents: 600_000, photos: [{}] }])
  })

  await test.step("the report has the car's own profit, without the fee", async () => {
    await office.goto(`${owner.url}/app/leads?view=report`)
    await expect(office.getByTestId('sale')).toContainText(/Wes Example.*\$23,500\$3,500 profit/)
  })
  await office.close()
})
