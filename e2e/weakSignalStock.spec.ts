import type { Page } from '@playwright/test'
import { button } from './support/button'
import { expect, plainPhoto, signIn, test, type TestMember } from './support/fixtures'
import { fillVehicle, pickPhotos } from './support/stock'
import { answerWith, hang } from './support/weakSignal'

const stockOf = async (member: TestMember): Promise<any[]> => (await member.get('/vehicles')).body.items
const keysOf = (car: any): string[] => car.photos.map((photo: any) => photo.storage_key)
const shownText = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true })

test('a car with three photos is pending while requests hang, outlives a restart, and arrives once', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, 'vehicle-form')
  await fillVehicle(page)
  const signal = await hang(page)
  const photo = await plainPhoto()
  await pickPhotos(page, { 'front.jpg': photo, 'side.jpg': photo, 'back.jpg': photo })
  await expect(page.getByText('Photos · 3 of 30')).toBeVisible()
  await button(page, 'Save').click()
  await expect(shownText(page, 'Pending')).toBeVisible()

  await page.reload()
  await expect(shownText(page, 'Pending')).toBeVisible()
  expect(await stockOf(owner)).toEqual([])
  await signal.drop()
  await expect(shownText(page, 'Pending')).toHaveCount(0, { timeout: 45_000 })
  expect((await stockOf(owner)).map((car) => car.photos.length)).toEqual([3])
})

test('during a slow save the form takes no typing and offers no Discard', async ({ page, owner }) => {
  await signIn(page, owner, 'storefront')
  const about = page.getByRole('textbox', { name: 'About' })
  await about.fill('Family run.')
  const signal = await hang(page, /^\/business$/)
  await button(page, 'Save').click()
  await signal.reached()
  await expect(about).not.toBeEditable()
  await button(page, 'Back').click()
  await expect(page.getByText('Still saving.')).toBeVisible()
  await expect(button(page, 'Discard')).toHaveCount(0)

  await signal.release()
  await expect(about).toBeEditable()
  expect((await owner.get('/business')).body.about).toBe('Family run.')
})

test('a pending car that is discarded while its photo uploads is never published', async ({ page, owner }) => {
  await signIn(page, owner, 'vehicle-form')
  await fillVehicle(page)
  const signal = await hang(page, /^\/media$/)
  await pickPhotos(page, { 'front.jpg': await plainPhoto() })
  await signal.reached()
  await button(page, 'Save').click()
  await page.getByText('Toyota Corolla 2021').click()
  await button(page, 'Discard').click()
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click()
  await signal.release()
  await expect(page.getByText('Add your first vehicle').filter({ visible: true })).toBeVisible()
  expect(await stockOf(owner)).toEqual([])
})

test('an upload that gets 503 says so, and does not blame the connection', async ({ page, owner }) => {
  await signIn(page, owner, 'vehicle-form')
  const outage = await answerWith(page, /^\/media$/, 503)
  await pickPhotos(page, { 'front.jpg': await plainPhoto() })
  await expect(page.getByText('The server did not answer as expected (503)')).toBeVisible()
  await expect(page.getByText(/connection/)).toHaveCount(0)
  outage.restore()
  await button(page, 'Try again').click()
  await expect(button(page, 'Photo 1, Cover')).toBeVisible()
})

test('a car with an unsent edit is listed once', async ({ page, owner }) => {
  await owner.addCar()
  await signIn(page, owner, 'stock')
  await page.getByText('Toyota Corolla 2021').click()
  await button(page, 'Edit').click()
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('20,500')
  await hang(page, /^\/vehicles\//)
  await button(page, 'Save').click()
  await expect(shownText(page, 'Pending')).toBeVisible()
  await expect(shownText(page, 'Toyota Corolla 2021')).toHaveCount(1)
})

test('changing the cover keeps the three photos that a colleague added meanwhile', async ({ page, owner }) => {
  const [front, side] = [await owner.addPhoto(), await owner.addPhoto()]
  const car = await owner.addCar({ photo_keys: [front, side] })
  await signIn(page, owner, `stock/${car.id}`)
  await button(page, 'Edit').click()
  await button(page, 'Photo 2').click()
  await button(page, 'Make it the cover').click()
  const added = [await owner.addPhoto(), await owner.addPhoto(), await owner.addPhoto()]
  await owner.patch(`/vehicles/${car.id}`, { photo_keys: [front, side, ...added] }).expect(200)
  await button(page, 'Save').click()
  await expect.poll(async () => keysOf((await stockOf(owner))[0])).toEqual([side, front, ...added])
})

test("Make available on a stale screen leaves a colleague's sale alone", async ({ page, owner }) => {
  const car = await owner.addCar()
  await owner.post(`/vehicles/${car.id}/status`, { status: 'reserved' }).expect(200)
  await signIn(page, owner, `stock/${car.id}`)
  const signal = await hang(page, /\/status$/)
  await button(page, 'Make available').click()
  await signal.reached()
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  await signal.release()
  await expect(page.getByText('This has changed since you opened it.')).toBeVisible()
  expect(await stockOf(owner)).toMatchObject([{ status: 'sold' }])
})
