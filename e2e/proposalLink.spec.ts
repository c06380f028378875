import type { Page } from '@playwright/test'
import { button } from './support/button'
import { expect, signIn, test } from './support/fixtures'
import { printedPdf } from './support/pdf'

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })

test('a yearly rate, the usual tax and a budget make three options, of which the customer picks one', async ({
  page,
  context,
  owner,
}) => {
  await owner.addCar({ model: 'Land Cruiser', price_cents: 6_000_000 })
  await owner.addCarWithPhoto()
  const { body: lead } = await owner.post('/leads', { name: 'Ana Example', phone: '2025550143' }).expect(201)
  await signIn(page, owner, 'settings')
  await button(page, /^Usual fees and taxes/).click()
  await button(page, 'Add a percentage').click()
  await field(page, 'Fee 1').fill('Sales tax')
  await field(page, 'Percentage 1').fill('6.25')
  await button(page, 'Save').click()
  await expect(button(page, /^Usual fees and taxes.*Sales tax/)).toBeVisible()

  await page.goto(page.url().replace('settings', `simulator?leadId=${lead.id}`))
  await field(page, 'Down payment').fill('2,000')
  await field(page, 'Trade-in').fill('8,000')
  await field(page, 'Monthly rate').fill('7.9')
  await expect(page.getByText('7.9% a month is 94.8% a year.')).toBeVisible()
  await button(page, 'It is yearly').click()
  await expect(field(page, 'Yearly rate')).toHaveValue('7.9')

  await button(page, 'Fees and taxes').click()
  await button(page, 'Sales tax 6.25%').click()
  await button(page, 'Add a fee').click()
  await field(page, 'Fee 2').fill('Registration')
  await field(page, 'Amount 2').fill('199.99')
  await field(page, 'Owed on the trade-in').fill('1,500')
  await button(page, 'Done').click()

  await button(page, 'Monthly budget').click()
  await field(page, 'Can pay a month').fill('400')
  await expect(page.getByText('In stock within it: 1')).toBeVisible()
  await button(page, /Toyota Corolla/).click()
  await expect(page.getByText('$14,968.74', { exact: true })).toBeVisible()

  await button(page, 'Save as proposal').click()
  await page.getByRole('checkbox', { name: 'Also offer 36 months' }).click()
  await page.getByRole('checkbox', { name: 'Also offer 60 months' }).click()
  await button(page, 'Save proposal').click()
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible()
  await button(page, 'Share').click()
  await button(page, 'Share as PDF').click()
  const { text, pages } = await printedPdf(page, 'Letter')
  expect(pages).toBe(1)
  expect(text.replace(/\s+/g, ' ')).toMatch(
    /Sales tax \$1,368.75.*Subtotal \$24,968.74.*Down payment \$2,000.*financed \$14,968.74.*7.9%.*Option 3.*not a bank offer/,
  )
  await expect(page.getByText('Sent', { exact: true })).toBeVisible()

  const [proposal] = (await owner.get(`/leads/${lead.id}/proposals`)).body.items
  const customer = await context.newPage()
  const response = await customer.goto(proposal.public_url)
  expect(response?.headers()).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  })
  expect(await response?.text()).not.toContain(proposal.id)
  await expect(customer.getByText('$14,968.74')).toBeVisible()
  await expect(customer.getByText(/This is no contract/)).toBeVisible()
  await button(customer, 'I prefer 60 months').click()
  await expect(customer.getByText(/^Your choice/)).toBeVisible()
  await field(customer, 'Do you have a question?').fill('Can the first one be in May?')
  await button(customer, 'Send question').click()
  await expect(customer.getByText(/^Your question was sent/)).toBeVisible()

  await page.bringToFront()
  await expect(page.getByText(/The customer prefers 60/)).toBeVisible()
  await button(page, 'Accepted').click()
  await expect
    .poll(async () => (await owner.get(`/proposals/${proposal.id}`)).body)
    .toMatchObject({ state: 'accepted', term_months: 60, price_cents: 2_190_000 })

  await owner.patch(`/proposals/${proposal.id}`, { state: 'withdrawn' }).expect(200)
  expect((await customer.reload())?.status()).toBe(410)
  await expect(customer.getByRole('heading', { name: 'This proposal is no longer open' })).toBeVisible()
})
