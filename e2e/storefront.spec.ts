import { gzipSync } from 'node:zlib'
import { expect, plainPhoto, signUpAt, test } from './support/fixtures'
import { expectAccessible, storefrontOf } from './support/storefront'

const SCRIPT_BUDGET = 160_000

test.describe('without script', () => {
  test.use({ javaScriptEnabled: false })

  test('the HTML holds the cars, and what a shared link shows', async ({ page, owner }) => {
    const car = await owner.addCarWithPhoto({ plate: 'ABC1D23' })
    await owner.addCar({ make: 'Honda', model: 'Civic' })
    await page.goto(storefrontOf(owner))
    await page.getByRole('searchbox').fill('corolla')
    await page.keyboard.press('Enter')
    await expect(page.getByRole('listitem')).toHaveCount(1)
    await page.getByRole('link', { name: /Toyota Corolla 2021/ }).click()

    await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
      'content',
      'Toyota Corolla 2021 · $21,900 | Test Motors',
    )
    await expect(page.locator('meta[property="og:image"]')).toHaveAttribute('content', car.photos[0].medium_url)
    expect(JSON.parse((await page.locator('script[type="application/ld+json"]').textContent())!)).toMatchObject({
      '@type': 'Car',
      mileageFromOdometer: { value: 38_400, unitCode: 'SMI' },
      offers: { price: '21900.00', priceCurrency: 'USD' },
    })
    expect(await page.content()).not.toContain('ABC1D23')
  })
})

test('the first load keeps to its script budget, and asks no other host for anything', async ({ page, owner }) => {
  const car = await owner.addCarWithPhoto()
  for (const path of ['', `/vehicles/${car.id}`]) {
    await page.goto(storefrontOf(owner, path), { waitUntil: 'networkidle' })
    const loaded = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name))
    const scripts = await Promise.all(
      loaded
        .filter((url) => url.endsWith('.js'))
        .map(async (url) => gzipSync(await (await page.request.get(url)).body()).length),
    )

    expect(scripts.length).toBeGreaterThan(0)
    expect(scripts.reduce((sum, bytes) => sum + bytes)).toBeLessThanOrEqual(SCRIPT_BUDGET)
    expect(loaded.filter((url) => !url.startsWith(owner.url))).toEqual([])
  }
})

test('what a dealer typed stays text, and no inline script may run', async ({ page, owner }) => {
  const typed = '</script><img src=x onerror="alert(1)"> $& "quoted"'
  await owner.patch('/business', { name: '<b>Motors</b>', about: typed }).expect(200)
  const car = await owner.addCar({ description: typed })
  const response = await page.goto(storefrontOf(owner, `/vehicles/${car.id}`))

  expect(response!.headers()['content-security-policy']).toContain("script-src 'self';")
  await expect(page.getByText(typed)).toHaveCount(2)
  await expect(page.locator('img, b')).toHaveCount(0)
  await page.goto(storefrontOf(owner, `?q=${encodeURIComponent(typed)}`))
  await expect(page.getByRole('heading', { name: `Results for “${typed}”` })).toBeVisible()
})

test('a visitor pages through the stock, comes back to their place, and searches', async ({ page, owner }) => {
  const oldest = await owner.addCar({ make: 'Citroën', model: 'C3' })
  await owner.post(`/vehicles/${oldest.id}/status`, { status: 'reserved' }).expect(200)
  await Promise.all(Array.from({ length: 24 }, () => owner.addCar()))
  await page.goto(storefrontOf(owner), { waitUntil: 'networkidle' })
  await page.getByRole('link', { name: 'Show more cars' }).click()
  await expect(page.getByRole('listitem')).toHaveCount(25)

  const card = page.getByRole('link', { name: /Citroën C3 2021.*Reserved/ })
  await card.click()
  await expect(page.getByText('Another customer has reserved this car')).toBeInViewport()
  await page.goBack()
  await expect(card).toBeInViewport()

  await page.getByRole('searchbox').fill('CITROEN')
  await expect(page.getByRole('listitem')).toHaveCount(1)
  await page.getByRole('searchbox').fill('zeppelin')
  await expect(page.getByText('No car matches that')).toBeVisible()
})

test('the gallery follows a swipe and its thumbnails', async ({ page, owner }) => {
  const photo_keys = await Promise.all(
    ['#B3261E', '#14365C', '#2E7D32'].map(async (paint) => owner.addPhoto(await plainPhoto(640, 480, paint))),
  )
  const car = await owner.addCar({ photo_keys })
  await page.goto(storefrontOf(owner, `/vehicles/${car.id}`), { waitUntil: 'networkidle' })

  const touch = await page.context().newCDPSession(page)
  for (const [type, x] of [
    ['touchStart', 350],
    ['touchMove', 280],
    ['touchMove', 180],
    ['touchMove', 60],
  ] as const) {
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y: 250 }] })
    // At a finger's pace: all at once, the fling can carry on to the third photo.
    await page.waitForTimeout(100)
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await expect(page.getByAltText('photo 2 of 3')).toBeInViewport({ ratio: 0.99 })
  await expect(page.getByText('2 / 3')).toBeVisible()
  await page.getByRole('button', { name: 'Show photo 3' }).click()
  await expect(page.getByAltText('photo 3 of 3')).toBeInViewport({ ratio: 0.99 })
})

test("a printed link outlives a change of slug and the car's sale", async ({ page, owner }) => {
  const car = await owner.addCar()
  await owner.addCar({ make: 'Honda', model: 'Civic' })
  const slug = `${owner.business.slug}-new`
  expect((await page.goto(car.storefront_url))!.status()).toBe(200)
  await owner.patch('/business', { slug }).expect(200)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)

  expect((await page.goto(`${car.storefront_url}?from=windscreen`))!.status()).toBe(410)
  await expect(page).toHaveURL(`/s/${slug}/vehicles/${car.id}?from=windscreen`)
  await expect(page.getByRole('heading', { name: 'This car is no longer for sale' })).toBeVisible()
  await expect(page.getByRole('listitem')).toHaveText([/Honda Civic/])
})

test('a wrong address gets a page that says so', async ({ page, owner }) => {
  const answers = {
    '/s/no-such-dealer': 'There is no dealer',
    [storefrontOf(owner, '/nothing')]: 'We could not find',
    [storefrontOf(owner, '/vehicles/123')]: 'no longer for sale',
  }
  for (const [address, heading] of Object.entries(answers)) {
    expect((await page.goto(address))!.status()).toBe(404)
    await expect(page.getByRole('heading', { level: 1 })).toContainText(heading)
  }
  await page.goto(storefrontOf(owner, '?cursor=nonsense'))
  await expect(page).toHaveURL(storefrontOf(owner))
})

test("pages are accessible in a pale brand colour, in the dealer's language, and fit a small phone", async ({
  page,
  standin,
}) => {
  const owner = await signUpAt(standin.url, {
    language: 'pt',
    country: 'BR',
    currency: 'BRL',
    time_zone: 'America/Sao_Paulo',
  })
  await owner
    .patch('/business', {
      color: '#F9E000',
      about: 'Carros revisados.',
      phone: '(31) 3888-7777',
      address: 'Rua Exemplo, 1',
    })
    .expect(200)
  await owner
    .put('/availability', { items: [{ weekday: 2, start_time: '10:00', end_time: '12:00', slot_minutes: 60 }] })
    .expect(200)
  const car = await owner.addCar({ photo_keys: [await owner.addPhoto(), await owner.addPhoto()] })
  await page.setViewportSize({ width: 360, height: 740 })

  const pages = {
    '': 'R$ 21.900',
    [`/vehicles/${car.id}`]: 'Ficha do carro',
    '/contact': 'Seu nome',
    '/book': 'Test drive',
    '/sell': 'Dar na troca',
    '/conversation': 'Nenhuma conversa',
  }
  for (const [path, text] of Object.entries(pages)) {
    await page.goto(storefrontOf(owner, path))
    await expect(page.getByText(text).first()).toBeVisible()
    await expectAccessible(page)
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360)
  }
})
