import jsQR from 'jsqr'
import sharp from 'sharp'
import { button } from './support/button'
import { CAR, expect, plainPhoto, signIn, test, type TestMember } from './support/fixtures'
import { hold, middleOf } from './support/drag'
import { printedPdf } from './support/pdf'
import { fillVehicle, pickPhotos } from './support/stock'

const stockOf = async (member: TestMember) => (await member.get('/vehicles')).body.items

test('a car saved offline is pending with its photo, outlives a restart, can be corrected, and arrives once', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, 'stock')
  await expect(page.getByText('Add your first vehicle').filter({ visible: true })).toBeVisible()
  // The page itself still loads, as an installed app would.
  const api = (url: URL) => !url.pathname.startsWith('/app')
  await page.route(api, (route) => route.abort())

  await button(page, 'Add vehicle').first().click()
  await pickPhotos(page, { 'front.jpg': await plainPhoto() })
  await expect(page.getByText('1 photo is not uploaded yet')).toBeVisible()
  await fillVehicle(page)
  await button(page, 'Save').click()
  await expect(page.getByText('Pending', { exact: true })).toBeVisible()
  await expect(page).toHaveURL('/app/stock')

  await page.reload()
  await page.getByText('Toyota Corolla 2021').click()
  await page.getByLabel('Price').fill('20,500')
  await button(page, 'Save').click()
  await expect(page.getByText('$20,500')).toBeVisible()
  expect(await stockOf(owner)).toEqual([])

  await page.unroute(api)
  await page.reload()
  await expect(page.getByText('Available').nth(1)).toBeVisible()
  expect(await stockOf(owner)).toMatchObject([{ price_cents: 2_050_000, photos: [{ position: 0 }] }])
})

test('a car whose creation arrived without an answer is not doubled', async ({ page, owner }) => {
  await signIn(page, owner, 'vehicle-form')
  await fillVehicle(page)
  await page.route(
    '**/vehicles',
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )
  await button(page, 'Save').click()
  await expect(page.getByText('Available').nth(1)).toBeVisible()
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0)
  expect(await stockOf(owner)).toHaveLength(1)
})

test('a file that is no photo is named, and the draft keeps everything else', async ({ page, owner }) => {
  await signIn(page, owner, 'vehicle-form')
  await fillVehicle(page)
  await pickPhotos(page, { 'good.jpg': await plainPhoto(), 'car.jpg': Buffer.from('Not a picture') })
  await expect(page.getByText('"car.jpg" is not a picture')).toBeVisible()
  await button(page, 'Remove').click()
  await button(page, 'Save').click()
  await expect(page.getByText('$21,900')).toBeVisible()
  expect(await stockOf(owner)).toMatchObject([{ ...CAR, photos: [{ position: 0 }] }])
})

for (const pointer of ['mouse', 'touch'] as const) {
  test(`photos are dragged into order by ${pointer}, and the edit leaves a colleague's change alone`, async ({
    page,
    owner,
  }) => {
    const keys = [await owner.addPhoto(), await owner.addPhoto(await plainPhoto(640, 480, '#1565C0'))]
    const car = await owner.addCar({ photo_keys: keys })
    await signIn(page, owner, `stock/${car.id}`)
    await button(page, 'Edit').click()
    const second = await middleOf(button(page, 'Photo 2'))
    const held = await hold(page, pointer, button(page, 'Photo 1, Cover'))
    await held.moveTo({ ...second, x: second.x + 50 })
    await held.letGo()
    await expect(button(page, 'Photo 1, Cover').locator('img')).toHaveAttribute('src', new RegExp(keys[1]!))
    await owner.patch(`/vehicles/${car.id}`, { mileage: 40_000 }).expect(200)
    await button(page, 'Save').click()
    await expect
      .poll(() => stockOf(owner))
      .toMatchObject([{ mileage: 40_000, photos: [{ storage_key: keys[1] }, { storage_key: keys[0] }] }])
  })
}

test('a denied camera says why it is needed', async ({ page, owner }) => {
  await signIn(page, owner, 'vehicle-form')
  await button(page, 'Camera').click()
  await expect(page.getByText('Forecourt needs the camera')).toBeVisible()
})

test('a car is reserved, sold at an agreed price, and put back by the owner', async ({ page, owner }) => {
  const car = await owner.addCar()
  await signIn(page, owner, `stock/${car.id}`)
  await button(page, 'Reserve').click()
  await expect(page.getByText('Reserved', { exact: true })).toBeVisible()
  await button(page, 'Mark sold').click()
  await expect(page.getByLabel('Sale price')).toHaveValue('21,900')
  await page.getByLabel('Sale price').fill('21,000')
  await button(page, 'Confirm sale').click()
  await expect(page.getByText('Sold for $21,000')).toBeVisible()
  await button(page, 'Undo sale').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Undo sale' }).click()
  await expect(page.getByText('Available', { exact: true })).toBeVisible()
})

test("the PDF sheet is one page with the car's data and a QR code that opens its storefront page", async ({
  page,
  owner,
}, info) => {
  const car = await owner.addCarWithPhoto({
    version: '<b>XEi</b> 2.0',
    description: 'One owner, full service history. '.repeat(100),
    plate: 'ABC1D23',
  })
  await signIn(page, owner, `stock/${car.id}`)
  await button(page, 'PDF sheet').click()
  await button(page, 'Print').click()
  await button(page, 'Continue anyway').click()

  expect((await printedPdf(page, 'Letter')).pages).toBe(1)
  const { text, pages, picture } = await printedPdf(page)
  await info.attach('sheet', { body: picture, contentType: 'image/png' })
  expect(pages).toBe(1)
  for (const fact of ['Test Motors', 'Toyota Corolla 2021', '<b>XEi</b> 2.0', '$21,900', '38,400 mi', 'Automatic']) {
    expect(text).toContain(fact)
  }
  const {
    data,
    info: { width, height },
  } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  const link = jsQR(new Uint8ClampedArray(data), width, height)!.data
  expect(link).toBe(car.storefront_url)
  await page.goto(link)
  await expect(page.getByRole('heading', { level: 1 })).toContainText('Toyota Corolla')
})
