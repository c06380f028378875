import type { Page } from '@playwright/test'
import { clientOf, expect, plainPhoto, test, type TestMember } from './support/fixtures'
import { fillVisitor, storefrontOf } from './support/storefront'
import { hang, loseAnswer } from './support/weakSignal'

const TUESDAY_AT_TEN = '2027-03-02T15:00:00.000Z'

const itemsAt = async (member: TestMember, path: string) => (await member.get(path).expect(200)).body.items

test.describe('booking, from a browser in another zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' })

  test.beforeEach(async ({ owner, standin }) => {
    await standin.setClock('2027-03-01T15:00:00Z')
    await owner
      .put('/availability', { items: [{ weekday: 2, start_time: '10:00', end_time: '12:00', slot_minutes: 60 }] })
      .expect(200)
  })

  const pickTen = async (page: Page) => {
    await page.getByRole('radio', { name: 'Tue, Mar 2', exact: true }).check()
    await page.getByRole('radio', { name: '10:00 AM' }).check()
    await fillVisitor(page)
  }

  test("a visitor books a test drive at the dealer's 10:00", async ({ page, owner }) => {
    const car = await owner.addCar()
    await page.goto(car.storefront_url)
    await page.getByRole('link', { name: 'Book a test drive' }).click()
    await page.getByRole('button', { name: 'Request this time' }).click()
    await expect(page.getByText('Pick a time', { exact: true })).toBeVisible()
    await pickTen(page)
    await page.getByRole('button', { name: 'Request this time' }).click()

    await expect(page.getByRole('status')).toContainText('Test drive: Tuesday, March 2, 10:00 AM')
    expect(await itemsAt(owner, '/appointments')).toMatchObject([
      { state: 'pending', kind: 'test_drive', starts_at: TUESDAY_AT_TEN, vehicle_id: car.id },
    ])
  })

  test('a booking whose answer was lost is sent again, and not told that its own slot is taken', async ({
    page,
    owner,
  }) => {
    await page.goto(storefrontOf(owner, '/book'))
    await pickTen(page)
    await page.route('**/appointments', (route) => route.fetch().then(() => route.abort()), { times: 1 })
    await page.getByRole('button', { name: 'Request this time' }).click()
    await expect(page.getByRole('alert')).toContainText('We could not get through')
    await page.getByRole('button', { name: 'Request this time' }).click()

    await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible()
    expect(await itemsAt(owner, '/appointments')).toMatchObject([{ starts_at: TUESDAY_AT_TEN }])
  })

  for (const next of ['reloads', 'picks another time'] as const) {
    test(`a visitor whose answer was lost and who ${next} is shown their one booking`, async ({ page, owner }) => {
      await page.goto(storefrontOf(owner, '/book'))
      await pickTen(page)
      const answer = await loseAnswer(page, /\/appointments$/)
      await page.getByRole('button', { name: 'Request this time' }).click()
      await answer.lost()
      if (next === 'reloads') {
        await page.reload()
      } else {
        await page.getByRole('radio', { name: '11:00 AM' }).check()
        await page.getByRole('button', { name: 'Request this time' }).click()
      }
      await expect(page.getByRole('status')).toContainText('Visit: Tuesday, March 2, 10:00 AM')
      expect(await itemsAt(owner, '/appointments')).toMatchObject([{ starts_at: TUESDAY_AT_TEN }])
    })
  }

  test('a request that never arrived books nothing by itself after a reload', async ({ page, owner }) => {
    await page.goto(storefrontOf(owner, '/book'))
    await pickTen(page)
    const signal = await hang(page, /\/appointments$/)
    await page.getByRole('button', { name: 'Request this time' }).click()
    await signal.reached()
    await expect(page.getByLabel('Your name')).not.toBeEditable()
    await signal.drop()
    await page.reload()
    await expect(page.getByLabel('Your name')).toHaveValue('Vera Visitor')
    expect(await itemsAt(owner, '/appointments')).toEqual([])
  })

  test('"slot taken" keeps the form and shows fresh slots', async ({ page, owner }) => {
    await page.goto(storefrontOf(owner, '/book'))
    await pickTen(page)
    await clientOf(owner.url)
      .post(`/public/${owner.business.slug}/appointments`, {
        name: 'First',
        phone: '2025550177',
        kind: 'visit',
        starts_at: TUESDAY_AT_TEN,
      })
      .expect(201)
    await page.getByRole('button', { name: 'Request this time' }).click()

    await expect(page.getByRole('alert')).toContainText('Slot taken')
    await expect(page.getByRole('radio', { name: '10:00 AM' })).toHaveCount(0)
    await expect(page.getByLabel('Your name')).toHaveValue('Vera Visitor')
    await page.getByRole('radio', { name: '11:00 AM' }).check()
    await page.getByRole('button', { name: 'Request this time' }).click()
    await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible()
  })
})

test.describe('Sell my car', () => {
  const photoNamed = async (name: string) => ({ name, mimeType: 'image/jpeg', buffer: await plainPhoto() })
  const pick = (page: Page, files: Awaited<ReturnType<typeof photoNamed>>[]) =>
    page.locator('input[type=file]').setInputFiles(files)

  test.beforeEach(async ({ page, owner }) => {
    await page.goto(storefrontOf(owner))
    await page.getByRole('link', { name: 'Sell my car' }).click()
    for (const [label, typed] of Object.entries({
      Make: 'Ford',
      Model: 'Ranger',
      Year: '2018',
      'Mileage (mi)': '82,500',
    })) {
      await page.getByLabel(label, { exact: true }).fill(typed)
    }
    await fillVisitor(page)
  })

  test('the eleventh photo is refused, and ten outlive a reload with the text', async ({ page, owner }) => {
    await page.getByRole('radio', { name: 'Trade it in' }).check()
    await pick(page, await Promise.all(Array.from({ length: 11 }, (_, index) => photoNamed(`car-${index + 1}.jpg`))))
    await expect(page.getByRole('alert')).toHaveText('At most 10 photos. Not added: car-11.jpg.')
    await expect(page.locator('img')).toHaveCount(10)

    await page.reload()
    await page.getByRole('button', { name: 'Ask for an offer' }).click()
    await expect(page.getByRole('status')).toContainText('Ford Ranger 2018')
    expect(await itemsAt(owner, '/appraisals')).toMatchObject([
      { intent: 'trade_in', mileage: 82_500, photos: { length: 10 } },
    ])
    await page.reload()
    await expect(page.getByLabel('Make', { exact: true })).toHaveValue('')
    await expect(page.getByText('Photos (0/10)')).toBeVisible()
  })

  test('an offer whose answer was lost is taken once, though it is sent again after a reload', async ({
    page,
    owner,
  }) => {
    await page.route('**/appraisals', (route) => route.fetch().then(() => route.abort()), { times: 1 })
    await page.getByRole('button', { name: 'Ask for an offer' }).click()
    await expect(page.getByRole('alert')).toContainText('We could not get through')
    await page.reload()
    await page.getByRole('button', { name: 'Ask for an offer' }).click()
    await expect(page.getByRole('status')).toContainText('Ford Ranger 2018')
    expect(await itemsAt(owner, '/appraisals')).toHaveLength(1)
  })

  test('a file of the wrong kind, size or content is refused by its name', async ({ page }) => {
    await pick(page, [
      { name: 'car.gif', mimeType: 'image/gif', buffer: Buffer.from('GIF89a') },
      { name: 'huge.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(10 * 1024 * 1024 + 1) },
      { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Only text') },
      await photoNamed('good.jpg'),
    ])
    await expect(page.getByRole('alert')).toContainText(
      /"car.gif" is not a JPEG or PNG.*"huge.jpg" is over 10 MB.*"notes.jpg" is not a picture/,
    )
    await expect(page.locator('img')).toHaveAttribute('alt', 'good.jpg')
  })

  test('a photo that did not go up holds the form back until it is tried again', async ({ page, owner }) => {
    await page.route('**/media?*', (route) => route.abort())
    await pick(page, [await photoNamed('car.jpg')])
    await page.getByRole('button', { name: 'Ask for an offer' }).click()
    await expect(page.getByRole('alert')).toContainText('Some photos were not sent')

    await page.unrouteAll()
    await page.getByRole('button', { name: 'Try again: car.jpg' }).click()
    await page.getByRole('button', { name: 'Ask for an offer' }).click()
    await expect(page.getByRole('status')).toContainText('Ford Ranger 2018')
    expect(await itemsAt(owner, '/appraisals')).toMatchObject([{ photos: { length: 1 } }])
  })
})

test('Contact shows a bad phone beside its field, outlasts a lost connection, and names the Story that brought it', async ({
  page,
  owner,
}) => {
  const car = await owner.addCar()
  const story = '0194f3a0-0000-7000-8000-000000000001'
  await page.goto(`${car.storefront_url}?story=${story}`, { waitUntil: 'networkidle' })
  await page.getByRole('link', { name: 'Contact', exact: true }).click()
  await fillVisitor(page, 'Vera Visitor', '555')
  await page.getByRole('button', { name: 'Send' }).click()
  await expect(page.getByLabel('Your phone')).toHaveAccessibleDescription(/not a valid phone/)

  await fillVisitor(page)
  await page.context().setOffline(true)
  await page.getByRole('button', { name: 'Send' }).click()
  await expect(page.getByRole('alert')).toContainText('We could not get through')
  await page.context().setOffline(false)
  const sent = page.waitForRequest('**/contacts')
  await page.getByRole('button', { name: 'Send' }).click()

  expect((await sent).postDataJSON()).toMatchObject({ vehicle_id: car.id, story_id: story })
  await expect(page.getByText('we have your enquiry')).toBeVisible()
  expect(await itemsAt(owner, '/leads')).toMatchObject([{ name: 'Vera Visitor', vehicle_ids: [car.id] }])
})
