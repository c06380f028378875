import { button } from './support/button'
import { expect, signIn, test } from './support/fixtures'
import { connect, MONDAY, provider, schedule, shown, storiesOf } from './support/posting'

test('a mistyped price is corrected with no saving, a real drop is kept, and its old price can be cleared', async ({
  page,
  owner,
}) => {
  const car = await owner.addCarWithPhoto({ price_cents: 21_900_000 })
  await signIn(page, owner, `stock/${car.id}`)
  const typePrice = async (price: string) => {
    await button(page, 'Edit').click()
    await page.getByRole('textbox', { name: 'Price', exact: true }).fill(price)
  }

  await typePrice('21,900')
  await expect(page.getByRole('radio', { name: 'Correction' })).toBeChecked()
  await button(page, 'Save').click()
  await expect(page.getByText('$21,900', { exact: true })).toBeVisible()
  await expect(page.getByText('$219,000')).toHaveCount(0)

  await typePrice('20,900')
  await page.getByRole('radio', { name: 'Price drop' }).click()
  await button(page, 'Save').click()
  await expect(button(page, 'Clear the old price')).toBeVisible()
  await button(page, 'Clear the old price').click()
  await button(page, 'Clear').click()
  await expect(button(page, 'Clear the old price')).toHaveCount(0)
  expect((await owner.get(`/vehicles/${car.id}`)).body).toMatchObject({
    price_cents: 2_090_000,
    previous_price_cents: null,
  })
})

test('a Story posted by hand is confirmed two days later, with the picture that was shared', async ({
  page,
  owner,
  standin,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await standin.setClock(MONDAY)
  const car = await owner.addCarWithPhoto()
  const [story] = await schedule(owner, car, await connect(owner, 'manual'), { scheduled_at: '2027-03-01T17:00:00Z' })
  await standin.setClock('2027-03-01T17:00:00Z')
  await owner.patch(`/vehicles/${car.id}`, { price_cents: 2_090_000 }).expect(200)
  await signIn(page, owner, `stories/${story.id}`)
  const noted = page.waitForResponse(/\/share$/)
  await button(page, 'Post now').click()
  await noted

  await owner.patch(`/vehicles/${car.id}`, { price_cents: 1_990_000 }).expect(200)
  await standin.setClock('2027-03-03T17:00:00Z')
  await expect(page.getByText('Did you post it?')).toBeVisible()
  await button(page, 'I posted it').click()
  await expect(button(page, 'Schedule it again')).toBeVisible()
  expect(await storiesOf(owner)).toMatchObject([{ state: 'posted', caption: expect.stringContaining('$20,900') }])

  await owner.delete(`/vehicles/${car.id}`).expect(204)
  await page.reload()
  await expect(page.getByTestId('story-history')).toBeVisible()
  await expect(button(page, 'Schedule it again')).toHaveCount(0)
})

test('Stories stopped by a new time zone or by an undone sale are restored from Home', async ({
  page,
  owner,
  standin,
}) => {
  await standin.setClock(MONDAY)
  const car = await owner.addCarWithPhoto()
  await schedule(owner, car, await connect(owner), { scheduled_at: '2027-03-01T17:00:00Z' })
  await owner.patch('/business', { time_zone: 'Europe/Lisbon' }).expect(200)
  await signIn(page, owner)
  await expect(page.getByText('Social network A: the time zone changed')).toBeVisible()
  await button(page, 'Restore').click()
  await button(page, 'Use this time').click()
  await expect
    .poll(() => storiesOf(owner))
    .toMatchObject([{ state: 'scheduled', scheduled_at: '2027-03-02T12:00:00.000Z' }])

  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  await expect(page.getByText('Social network A: a sale was undone')).toBeVisible()
  await button(page, 'Restore').click()
  await expect(page.getByText('1 Story restored')).toBeVisible()
})

test('an ad to take down opens first from its notice, and one whose update failed says that it is still up', async ({
  page,
  owner,
  standin,
}) => {
  await standin.setClock(MONDAY)
  const [sold, live] = [await owner.addCarWithPhoto(), await owner.addCarWithPhoto({ model: 'Yaris' })]
  const [byHand, automatic] = [await connect(owner, 'manual'), await connect(owner, 'connector', 'classified_a')]
  await owner.post('/publications', { vehicle_id: sold.id, channel_ids: [byHand.id] }).expect(201)
  await owner.post('/publications', { vehicle_id: live.id, channel_ids: [automatic.id] }).expect(201)
  await standin.setClock(MONDAY)
  await owner.post(`/vehicles/${sold.id}/status`, { status: 'sold' }).expect(200)
  await standin.setClock(MONDAY)

  await signIn(page, owner, 'notices')
  await page.getByText(/^Take the ad for Toyota Corolla 2021 down/).click()
  await expect(shown(page, 'ad')).toHaveText([/Corolla.*Delete the ad/, /Yaris.*Published/])

  await provider(owner, { failures: [{ status: 400, method: 'PUT', message: 'Account under review' }] })
  await owner.patch(`/vehicles/${live.id}`, { price_cents: 1_990_000 }).expect(200)
  await expect(page.getByText('Still up, with the old price')).toBeVisible()
  await page.getByRole('radio', { name: 'Published' }).click()
  await expect(shown(page, 'ad')).toHaveText([/Yaris.*Still up, with the old price/])
  await provider(owner, { failures: [] })
  await button(shown(page, 'ad'), 'Retry').click()
  await expect(shown(page, 'ad')).toHaveText([/Yaris.*Published/])
})

test('Publications shows an old failure, and never says that nothing was published', async ({
  page,
  owner,
  standin,
}) => {
  await standin.setClock(MONDAY)
  await schedule(owner, await owner.addCarWithPhoto(), await connect(owner), { scheduled_at: '2027-03-01T17:00:00Z' })
  await standin.setClock('2027-03-08T17:00:00Z')
  await signIn(page, owner, 'publications')
  await expect(shown(page, 'story')).toContainText('Missed')
  await page.getByRole('radio', { name: 'Published' }).click()
  await expect(button(page, 'See what failed')).toBeVisible()
  await button(page, 'See what failed').click()
  await expect(shown(page, 'story')).toContainText('Missed')
})

test('a channel that a colleague connects while Publish is open is pointed out, and not ticked', async ({
  page,
  owner,
}) => {
  const car = await owner.addCarWithPhoto()
  await connect(owner, 'feed', 'classified_a')
  await signIn(page, owner, `stock/${car.id}/publish`)
  await expect(button(page, 'Publish on 1 channel')).toBeEnabled()
  await connect(owner, 'manual')
  await expect(page.getByText('It was just connected or changed.')).toBeVisible()
  await expect(button(page, 'Publish on 1 channel')).toBeEnabled()
  await page.getByRole('checkbox', { name: /Social network A/ }).click()
  await expect(button(page, 'Publish on 2 channels')).toBeEnabled()
})

test('leaving a feed says what follows, and a provider that hangs on Connect is named as the cause', async ({
  page,
  owner,
}) => {
  await connect(owner, 'feed', 'classified_a')
  const { url, secret } = await provider(owner, { failures: [{ status: 'timeout', path: '/status' }] })
  await signIn(page, owner, 'integrations')
  await button(shown(page, 'channel-classified_a'), 'Edit').click()
  await page.getByRole('radio', { name: 'Automatic' }).click()
  await expect(page.getByText('its ads are sent through the connector instead')).toBeVisible()
  await page.getByPlaceholder('https://').fill(url)
  await page.getByLabel('Secret', { exact: true }).fill(secret)
  await button(page, 'Save').click()
  await expect(page.getByText(/15 seconds/)).toBeVisible({ timeout: 25_000 })
  await provider(owner, { failures: [] })
})
