import { expect } from '@playwright/test'
import { button } from './support/button'
import { enterCar, open, signUp, test } from './support/installation'
import { sendEnquiry } from './support/storefront'

test('a new business adds a car with two photos, which is in Inventory and on the storefront, and brings a lead', async ({
  device,
}) => {
  const owner = await device()
  await signUp(owner, 'Olive Owner', 'Sample Motors')
  await button(owner, /^Add your first vehicle/).click()
  await enterCar(owner, ['red', 'navy'])
  await open(owner, 'Stock')
  await expect(button(owner, /Toyota Corolla 2021/)).toContainText(/\$21,900.*Available/s)

  const visitor = await device()
  await visitor.goto('/s/sample-motors')
  const card = visitor.getByRole('link', { name: /Toyota Corolla/ })
  await expect(card).toContainText('$21,900')
  await expect(card).not.toContainText('Reserved')
  await card.click()
  await expect(visitor.getByRole('heading', { level: 1 })).toContainText('Toyota Corolla')
  await visitor.reload()
  const listing = JSON.parse((await visitor.locator('script[type="application/ld+json"]').textContent())!)
  expect(listing).toMatchObject({ image: { length: 2 }, offers: { availability: 'https://schema.org/InStock' } })
  for (const photo of listing.image) {
    await expect(await visitor.request.get(photo)).toBeOK()
  }
  await sendEnquiry(visitor, 'Is it still available?')

  await open(owner, 'Home')
  await button(owner, 'New leads: 1').click()
  await owner.getByTestId('lead-card').filter({ hasText: 'Vera Visitor' }).click()
  await expect(owner.getByTestId('contact')).toContainText('+1 202 555 0143')
  await expect(owner.getByTestId('cars')).toContainText('Toyota Corolla 2021')
  await expect(owner.getByTestId('timeline')).toContainText('Is it still available?')
})
