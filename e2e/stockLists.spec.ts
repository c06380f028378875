import type { Page } from '@playwright/test'
import { button } from './support/button'
import { hold, middleOf } from './support/drag'
import { expect, signIn, test, type TestMember } from './support/fixtures'
import { printedPdf } from './support/pdf'
import { expectAccessible, storefrontOf } from './support/storefront'

const sell = (owner: TestMember, { id }: { id: string }) =>
  owner.post(`/vehicles/${id}/status`, { status: 'sold' }).expect(200)

const comeBackTo = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))

test('the stock list counts, shows days in stock, sorts, and finds the cars without photos', async ({
  page,
  owner,
  standin,
}) => {
  await standin.setClock('2027-03-11T15:00:00Z')
  await owner.addCarWithPhoto({ model: 'Yaris', price_cents: 900_000, arrived_on: '2027-03-01' })
  await standin.setClock('2027-03-11T16:00:00Z')
  await owner.addCar({ model: 'Camry' })
  await signIn(page, owner, 'stock')
  const cars = page.getByText(/^Toyota \w+ 2021$/).filter({ visible: true })

  await expect(cars).toHaveText([/Camry/, /Yaris/])
  await expect(page.getByText('2 cars')).toBeVisible()
  await expect(page.getByText('10 days in stock')).toBeVisible()
  await button(page, 'Sort by: Latest added').click()
  await page.getByRole('radio', { name: 'Lowest price' }).click()
  await expect(cars).toHaveText([/Yaris/, /Camry/])
  await page.getByRole('radio', { name: 'No photos' }).click()
  await expect(cars).toHaveText([/Camry/])
  await expect(page.getByText('1 car', { exact: true })).toBeVisible()
})

test('the form takes a VIN, a stock number and a body style, and refuses a year far ahead', async ({ page, owner }) => {
  const car = await owner.addCar()
  await signIn(page, owner, `vehicle-form?id=${car.id}`)
  await page.getByLabel('Year').fill('2091')
  await page.getByLabel('VIN').fill('jtmbfrev0fj012345')
  await page.getByLabel('Stock number').fill('S-77')
  await button(page, /Body style/).click()
  await page.getByRole('radio', { name: 'Sedan' }).click()
  await button(page, 'Save').click()
  await expect(page.getByText('No car is of that year yet')).toBeVisible()
  await page.getByLabel('Year').fill('2019')
  await button(page, 'Save').click()
  await expect(page.getByText('JTMBFREV0FJ012345', { exact: true })).toBeVisible()
  expect((await owner.get(`/vehicles/${car.id}`)).body).toMatchObject({ stock_number: 'S-77', body_style: 'sedan' })
})

test("the PDF sheet is in the business's language, and keeps the description's lines", async ({ page, owner }) => {
  await owner.patch('/business', { language: 'pt' }).expect(200)
  const car = await owner.addCarWithPhoto({
    description: 'Único dono\nPneus novos',
    body_style: 'convertible',
    color: 'Prata metálico',
  })
  await signIn(page, owner, `stock/${car.id}/sheet`)
  await button(page, 'Print').click()
  await button(page, 'Continue anyway').click()

  const { text } = await printedPdf(page)
  for (const words of [/Câmbio/, /Automático/, /Escaneie/, /Único dono *\n+ *Pneus novos/]) {
    expect(text).toMatch(words)
  }
})

test.describe('a strip of more photos than fit', () => {
  const openStrip = async (page: Page, owner: TestMember) => {
    const photo_keys = await Promise.all(Array.from({ length: 8 }, () => owner.addPhoto()))
    await signIn(page, owner, `vehicle-form?id=${(await owner.addCar({ photo_keys })).id}`)
    return photo_keys
  }

  test('scrolls under a swipe', async ({ page, owner }) => {
    await openStrip(page, owner)
    const { x, y } = await middleOf(button(page, 'Photo 2'))
    const device = await page.context().newCDPSession(page)
    await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 100, y }] })
    for (let step = 1; step <= 5; step++) {
      await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: x + 100 - step * 55, y }] })
    }
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
    await expect(button(page, 'Photo 1, Cover')).not.toBeInViewport()
  })

  for (const pointer of ['mouse', 'touch'] as const) {
    test(`scrolls under a photo that is held at its edge by ${pointer}`, async ({ page, owner }) => {
      const keys = await openStrip(page, owner)
      const cover = await middleOf(button(page, 'Photo 1, Cover'))
      const held = await hold(page, pointer, button(page, 'Photo 1, Cover'))
      await held.moveTo({ ...cover, x: page.viewportSize()!.width - 25 })
      // At the strip's end, the last photo has made way for the one that is held.
      await expect.poll(async () => (await button(page, 'Photo 8').boundingBox())!.x).toBeLessThan(150)
      await expect(button(page, 'Photo 8')).toBeInViewport()
      await held.letGo()
      await expect(button(page, 'Photo 8').locator('img')).toHaveAttribute('src', new RegExp(keys[0]!))
    })
  }
})

test('the storefront keeps its top price and order in its address, and loses a car that is sold', async ({
  page,
  owner,
}) => {
  const yaris = await owner.addCarWithPhoto({ model: 'Yaris', price_cents: 1_000_000 })
  const camry = await owner.addCarWithPhoto({ model: 'Camry', price_cents: 1_400_000 })
  await owner.addCarWithPhoto({ model: 'Supra', price_cents: 4_000_000 })
  await owner.patch(`/vehicles/${yaris.id}`, { price_cents: 900_000, price_change: 'drop' }).expect(200)
  await page.goto(storefrontOf(owner))
  const cars = page.getByRole('listitem')

  await expect(page.getByText('3 cars')).toBeVisible()
  await page.getByLabel('Top price').selectOption({ label: '$15,000' })
  await page.getByLabel('Sort by').selectOption({ label: 'Lowest price' })
  await expect(page).toHaveURL(storefrontOf(owner, '?max_price_cents=1500000&sort=price_asc'))
  await page.reload()
  await expect(cars).toHaveText([/Yaris.*Was \$10,000/, /Camry/])
  await expectAccessible(page)

  await sell(owner, yaris)
  await comeBackTo(page)
  await expect(cars).toHaveText([/Camry/])
  await expect(page.getByText('1 car', { exact: true })).toBeVisible()

  await cars.getByRole('link').click()
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Camry/)
  await sell(owner, camry)
  await comeBackTo(page)
  await expect(page.getByText('This car is no longer for sale')).toBeVisible()
  await page.goBack()
  await expect(page.getByText('No car matches that')).toBeVisible()
})
