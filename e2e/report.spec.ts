import { readFile } from 'node:fs/promises'
import { addSeller, expect, signIn, test } from './support/fixtures'

test('an owner gives a car its cost, corrects its sale from the report and exports the sales', async ({
  page,
  owner,
}) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true })
  const seller = await addSeller(owner)
  await owner.post('/leads', { name: 'Casey Customer', phone: '2025550143' }).expect(201)
  const car = await owner.addCar()

  await signIn(page, owner, `stock/${car.id}`)
  await button('Edit').click()
  await page.getByRole('textbox', { name: 'Cost' }).fill('15,000')
  await button('Add the arrival date').click()
  await button('Save').click()
  await expect(button('Save')).toHaveCount(0)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)

  await page.goto('/app/leads?view=report')
  await expect(page.getByTestId('sale')).toContainText('$6,900 profit')
  await page.getByTestId('sale').getByRole('button').click()
  await page.getByRole('textbox', { name: 'Sale price' }).fill('21,000')
  await page.getByRole('button', { name: /^Buyer/ }).click()
  await page.getByText('Casey Customer').click()
  await page.getByRole('button', { name: /^Seller/ }).click()
  await page.getByRole('radio', { name: 'Sam Seller' }).click()
  await button('Save correction').click()
  await expect(page.getByTestId('sale')).toContainText(/Casey Customer.*By Sam Seller.*\$21,000\$6,000 profit/)
  expect((await seller.get('/sales')).body.items).toMatchObject([{ price_cents: 2_100_000 }])

  const [download] = await Promise.all([page.waitForEvent('download'), button('Export').click()])
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Sam Seller,Added by hand,21000.00,15000.00,6000.00,0',
  )
})
