import type { Page } from '@playwright/test'
import { button } from './support/button'
import { expect, signIn, signUpAt, test } from './support/fixtures'
import { printedPdf } from './support/pdf'

const DISCLAIMER = /not a bank offer or a credit approval/

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true })
const column = (page: Page, months: number) => page.getByRole('radio', { name: new RegExp(`^${months} `) })
const fill = async (page: Page, fields: Record<string, string>) => {
  for (const [name, text] of Object.entries(fields)) {
    await field(page, name).fill(text)
  }
}

test('simulates 50,000 with 10,000 down over 48 months at 1.5%, beside three other terms', async ({ page, owner }) => {
  await signIn(page, owner, 'simulator')
  await expect(page.getByText(DISCLAIMER)).toBeInViewport()
  await fill(page, { Price: '50,000', 'Down payment': '10,000', 'Monthly rate': '1.5' })
  await expect(column(page, 48)).toHaveText('48 monthsInstallment1,175.00Interest16,400.00Total66,400.00')
  await expect(page.getByText(DISCLAIMER)).toBeInViewport()

  await page.getByRole('checkbox', { name: '24 months' }).click()
  await page.getByRole('checkbox', { name: '72 months' }).click()
  await expect(page.getByText(/Up to 4 terms/)).toBeVisible()
  await expect(page.getByRole('radio', { name: /months/ })).toHaveCount(4)
})

test('a down payment equal to the price is an error, with no result', async ({ page, owner }) => {
  await signIn(page, owner, 'simulator')
  await fill(page, { Price: '50,000', 'Monthly rate': '1.5' })
  await expect(column(page, 48)).toBeVisible()
  await fill(page, { 'Down payment': '50,000' })
  await expect(page.getByText('The down payment must be less than the price')).toBeVisible()
  await expect(page.getByRole('radio', { name: /months/ })).toHaveCount(0)
  await expect(button(page, 'Save as proposal')).toBeDisabled()
  await expect(page.getByText(DISCLAIMER)).toBeInViewport()
})

test("a lead's proposal is worked out offline, saved online, shared, accepted and won", async ({
  page,
  context,
  owner,
}) => {
  const name = 'Ana <b>Example</b>'
  const car = await owner.addCarWithPhoto()
  const { body: lead } = await owner.post('/leads', { name, phone: '2025550143', vehicle_ids: [car.id] }).expect(201)
  await signIn(page, owner, `leads/${lead.id}`)
  await button(page, /^Add a proposal/).click()
  await expect(field(page, 'Price')).toHaveValue('21,900')

  await context.setOffline(true)
  await fill(page, { Price: '21,000', 'Down payment': '1,000', 'Trade-in': '8,000', 'Monthly rate': '0' })
  await expect(column(page, 48)).toContainText('250')
  await button(page, 'Save as proposal').click()
  await button(page, 'Save proposal').click()
  await expect(page.getByText(/Saving a proposal needs a connection/)).toBeVisible()
  await context.setOffline(false)
  await button(page, 'Save proposal').click()

  await button(page, 'Share').click()
  await button(page, 'Share as PDF').click()
  const { text, pages } = await printedPdf(page, 'Letter')
  expect(pages).toBe(1)
  expect(text.replace(/\s+/g, ' ')).toMatch(
    /Test Motors.*Ana <b>Example<\/b>.*Toyota Corolla 2021.*Trade-in \$8,000.*48 × \$250.*Valid until.*not a bank offer/,
  )
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await button(page, 'Share').click()
  await button(page, 'Share as text').click()
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toMatch(/Installments: 48 × \$250[^]*not a bank offer/)

  await button(page, 'Accepted').click()
  await expect(field(page, 'Sale price')).toHaveValue('21,000')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Confirm/ })
    .click()
  await expect
    .poll(async () => (await owner.get(`/leads/${lead.id}`)).body)
    .toMatchObject({ stage: 'won', value_cents: 2_100_000, sold_vehicle_id: car.id })
})

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-BR', viewport: { width: 360, height: 740 } })

  test('1.400,50 is 140050 cents when saved, and when reopened and saved twice more', async ({ page, standin }) => {
    const owner = await signUpAt(standin.url, {
      country: 'BR',
      currency: 'BRL',
      language: 'pt',
      time_zone: 'America/Sao_Paulo',
    })
    const { body: lead } = await owner
      .post('/leads', { name: 'Ana Exemplo', phone: '31988887777', vehicle_ids: [(await owner.addCar()).id] })
      .expect(201)
    await signIn(page, owner, `simulator?leadId=${lead.id}`)
    await expect(field(page, 'Preço')).toHaveValue('21.900')
    await fill(page, { Entrada: '1.400,50', 'Taxa ao mês': '1,49' })
    for (let saved = 1; saved <= 3; saved++) {
      await expect(field(page, 'Entrada')).toHaveValue('1.400,50')
      await button(page, 'Salvar como proposta').click()
      await button(page, 'Salvar proposta').click()
      await button(page, 'Revisar').click()
      const { items } = (await owner.get(`/leads/${lead.id}/proposals`)).body
      expect(items.map(({ down_cents, monthly_rate_pct }: any) => [down_cents, monthly_rate_pct])).toEqual(
        Array(saved).fill([140_050, 1.49]),
      )
    }
  })
})
