import type { Page } from '@playwright/test'
import pixelmatch from 'pixelmatch'
import sharp from 'sharp'
import { drawCar, drawLogo } from '../backend/src/standin/demo/carPictures'
import { button } from './support/button'
import { expect, plainPhoto, signIn, test } from './support/fixtures'
import { connect, MONDAY, provider, schedule } from './support/posting'

const WIDTH = 1080
const HEIGHT = 1920
/** The share of pixels that may differ: edges that two renderers smooth differently. */
const TOLERANCE = 0.002

// The preview is 216 points wide, so at this density it has the JPEG's own pixels.
test.use({ deviceScaleFactor: 5 })

const pixelsOf = async (picture: Buffer) => {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  expect([info.width, info.height]).toEqual([WIDTH, HEIGHT])
  return data
}

const difference = async (one: Buffer, other: Buffer) =>
  pixelmatch(await pixelsOf(one), await pixelsOf(other), undefined, WIDTH, HEIGHT, { threshold: 0.1 }) /
  (WIDTH * HEIGHT)

const settledPreview = async (page: Page) => {
  const preview = page.getByTestId('story-preview')
  await expect(preview).toHaveAttribute('aria-busy', 'false')
  await page.mouse.move(0, 0)
  return preview.screenshot({
    style: '[data-testid=story-preview] { border-radius: 0 !important } [data-testid=frame-photo] { display: none }',
  })
}

test('the preview keeps its picture until the next one and its photo have arrived', async ({ page, owner }) => {
  const car = await owner.addCar({
    photo_keys: [await owner.addPhoto(), await owner.addPhoto(await plainPhoto(640, 480, '#1565C0'))],
  })
  let letThrough = () => {}
  const held = new Promise<void>((resolve) => (letThrough = resolve))
  await page.route(car.photos[1].url, (route) => held.then(() => route.continue()))
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)
  const photo = page.getByTestId('story-preview').locator('image[href^=http]')
  await expect(photo).toHaveAttribute('href', car.photos[0].url)

  const asked = page.waitForRequest(car.photos[1].url)
  await page.getByRole('radio', { name: 'Photo 2' }).click()
  await asked
  await expect(photo).toHaveAttribute('href', car.photos[0].url)
  letThrough()
  await expect(photo).toHaveAttribute('href', car.photos[1].url)
})

for (const [design, shapes] of [
  ['Showroom', ['landscape', 'portrait']],
  ['Full photo', ['landscape', 'portrait']],
  ['Price drop', ['landscape', 'portrait']],
  ['Gallery', ['portrait']],
  ['Monthly payment', ['portrait']],
] as const) {
  for (const shape of shapes) {
    test(`the preview is the posted JPEG: ${design}, ${shape} photo`, async ({ page, owner, standin }) => {
      await standin.setClock(MONDAY)
      const logo = await owner
        .post('/media?use=logo')
        .attach('file', await drawLogo('Test Motors', '#14365C'), 'logo.png')
        .expect(201)
      await owner.patch('/business', { color: '#14365C', logo_key: logo.body.storage_key }).expect(200)
      const car = await owner.addCar({
        photo_keys: [
          await owner.addPhoto(await drawCar({ body: 'sedan', paint: '#B3261E', backdrop: 'hills' })),
          await owner.addPhoto(await drawCar({ body: 'suv', paint: '#1565C0', backdrop: 'city', portrait: true })),
          await owner.addPhoto(),
        ],
      })
      await owner.patch(`/vehicles/${car.id}`, { price_cents: 1_990_000, price_change: 'drop' }).expect(200)
      // The QR code holds the Story's id, so the Story has to exist before its preview can match.
      const [story] = await schedule(owner, car, await connect(owner), { scheduled_at: '2027-03-01T17:00:00Z' })
      await signIn(page, owner, `story-form?storyId=${story.id}`)
      const untouched = await settledPreview(page)

      await page.getByRole('radio', { name: shape === 'landscape' ? 'Photo 1' : 'Photo 2' }).click()
      await page.getByLabel('Headline').fill('🔥 Única dona & <revisões> em dia')
      await page.getByRole('checkbox', { name: 'QR code' }).click()
      await page.getByRole('radio', { name: design }).click()
      const preview = await settledPreview(page)
      await button(page, 'Save').click()
      await expect(page.getByTestId('story-preview')).toHaveCount(0)

      await standin.setClock(story.scheduled_at)
      const posted = await (
        await page.request.get((await provider(owner)).live[`/stories/${story.id}`].body.image_url)
      ).body()
      expect(await difference(preview, posted)).toBeLessThan(TOLERANCE)
      expect(await difference(untouched, posted)).toBeGreaterThan(10 * TOLERANCE)
    })
  }
}
