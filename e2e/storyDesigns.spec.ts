import type { Page } from '@playwright/test'
import { drawCar } from '../backend/src/standin/demo/carPictures'
import { button } from './support/button'
import { expect, signIn, test } from './support/fixtures'
import { connect, MONDAY } from './support/posting'

const carPhoto = (view: 'right' | 'left' | 'front' = 'right') =>
  drawCar({ body: 'sedan', paint: '#B3261E', backdrop: 'hills', view })

const schedule = async (page: Page) => {
  const saved = page.waitForResponse(
    (response) => response.url().endsWith('/stories') && response.request().method() === 'POST',
  )
  await button(page, 'Schedule').click()
  return (await (await saved).json()).items[0]
}

const choosePicture = async (page: Page, name: string, buffer: Buffer) => {
  const chooser = page.waitForEvent('filechooser')
  await button(page, /(Choose a|Change the) picture/).click()
  await (await chooser).setFiles({ name, mimeType: 'image/jpeg', buffer })
}

test.beforeEach(async ({ owner, standin }) => {
  await standin.setClock(MONDAY)
  await connect(owner)
})

test('a photo is framed by pinching, by dragging with a mouse, and by buttons', async ({ page, owner }) => {
  const car = await owner.addCar({ photo_keys: [await owner.addPhoto(await carPhoto())] })
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)
  await page.getByRole('radio', { name: 'Full photo' }).click()
  await button(page, 'Frame the photo').click()
  const stage = page.getByTestId('framing')
  const photo = stage.locator('image[href^=http]')
  const read = async (name: string) => Number(await photo.getAttribute(name))
  await expect(photo).toHaveAttribute('width', '1080')
  await stage.hover()
  const box = (await stage.boundingBox())!
  const x = box.x + box.width / 2
  const y = box.y + box.height / 2

  const browser = await page.context().newCDPSession(page)
  const fingers = (apart: number) => [
    { x: x - apart, y, id: 0 },
    { x: x + apart, y, id: 1 },
  ]
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) })
  for (let apart = 35; apart <= 100; apart += 5) {
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) })
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await expect.poll(() => read('width')).toBeGreaterThan(1600)

  await button(page, 'Reset').click()
  await expect(photo).toHaveAttribute('width', '1080')
  await button(page, 'Fill').click()
  await expect(photo).toHaveAttribute('x', '-740')

  await page.mouse.move(x, y)
  await page.mouse.down()
  await page.mouse.move(x + 80, y, { steps: 8 })
  await page.mouse.up()
  await expect.poll(() => read('x')).toBeGreaterThan(-560)
  const dragged = await read('x')
  await button(page, 'Move left').click()
  await expect.poll(() => read('x')).toBe(dragged - 48)

  await button(page, 'Done').click()
  const { design } = await schedule(page)
  expect(design.framing.zoom).toBe(1)
  expect(design.framing.x).toBeLessThan(0.46)
})

test('terms, a call to action and a badge are checked at their fields, and saved', async ({ page, owner }) => {
  const photo_keys = []
  for (const view of ['right', 'front', 'left', 'front'] as const) {
    photo_keys.push(await owner.addPhoto(await carPhoto(view)))
  }
  const car = await owner.addCar({ photo_keys })
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)
  await page.getByRole('radio', { name: 'Gallery' }).click()
  await page.getByRole('radio', { name: 'Monthly payment' }).click()
  await page.getByLabel('Months').fill('100')
  await expect(page.getByText('Must be 72 or less')).toBeVisible()
  await expect(button(page, 'Schedule')).toBeDisabled()
  await page.getByLabel('Months').fill('36')

  await page.getByLabel('Headline').fill('🔥 할인')
  await expect(page.getByText('The picture cannot show these characters: 할인')).toBeVisible()
  await button(page, 'Call to action and badge').click()
  await page.getByRole('textbox', { name: 'Call to action' }).fill('Book a test drive')
  await page.getByRole('radio', { name: 'My own' }).click()
  await page.getByLabel('Badge text').fill('Low miles')
  await page.getByLabel('Headline').fill('🔥 Hot deal')
  await page.getByLabel('Headline').blur()

  expect((await schedule(page)).design).toMatchObject({
    template: 'payment',
    payment: { term_months: 36 },
    headline: '🔥 Hot deal',
    call_to_action: 'Book a test drive',
    badge: 'Low miles',
  })
})

test('an own picture is scheduled from the Stories tab, and a bad file loses nothing', async ({ page, owner }) => {
  await signIn(page, owner, 'stories')
  await button(page, 'Schedule Story').first().click()
  await button(page, /Own picture/).click()
  await expect(button(page, 'Schedule')).toBeDisabled()
  await page.getByLabel('Headline').fill('Open on Sunday')
  await choosePicture(page, 'lot.jpg', await carPhoto())
  const picture = page.getByTestId('story-preview').locator('image[href^=http]')
  await expect(picture).toHaveCount(1)
  const address = await picture.getAttribute('href')

  await choosePicture(page, 'broken.jpg', (await carPhoto()).subarray(0, 4000))
  await expect(page.getByRole('alert').filter({ hasText: 'broken.jpg' })).toBeVisible()
  const story = await schedule(page)
  expect(story).toMatchObject({ vehicle_id: null, title: 'Open on Sunday' })
  expect(address).toContain(story.design.photo_key)
  await expect(page.getByTestId('story').filter({ hasText: 'Open on Sunday' })).toBeVisible()
})

test('a sale offers its Sold Story', async ({ page, owner }) => {
  const car = await owner.addCar({ photo_keys: [await owner.addPhoto(await carPhoto())] })
  await signIn(page, owner, `stock/${car.id}`)
  await button(page, 'Mark sold').click()
  await button(page, 'Confirm sale').click()
  await page.getByRole('alert').getByRole('button', { name: 'Sold Story' }).click()
  await expect(page.getByRole('radiogroup', { name: 'Design' }).getByRole('radio')).toHaveText(['Sold'])
  expect((await schedule(page)).design.template).toBe('sold')
})
