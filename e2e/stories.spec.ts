import sharp from 'sharp'
import { button } from './support/button'
import { addSeller, clientOf, expect, signIn, signUpAt, test } from './support/fixtures'
import { connect, MONDAY, provider, schedule, shown, storiesOf } from './support/posting'

test.beforeEach(({ standin, baseURL: _ }) => standin.setClock(MONDAY))

const timesOf = (stories: any[]) => stories.map(({ scheduled_at }) => scheduled_at.slice(5, 16))

test('a series from Vehicle detail: one is posted, a disconnect fails the rest, and reconnecting restores them', async ({
  page,
  owner,
  standin,
}) => {
  const car = await owner.addCarWithPhoto()
  await connect(owner)
  await signIn(page, owner, `stock/${car.id}`)

  await button(page, 'Schedule Story').click()
  await page.getByRole('radio', { name: 'Repeat' }).click()
  await page.getByRole('checkbox', { name: 'Tue' }).click()
  await page.getByLabel('Until').fill('2027-03-07')
  await expect(page.getByTestId('schedule-summary')).toContainText('4 Stories. First: Today 12:00 PM Last: Fri, Mar 5')
  await button(page, 'Schedule 4 Stories').click()
  await expect(shown(page, 'story').first()).toContainText('Scheduled')

  await standin.setClock('2027-03-01T17:00:00Z')
  await expect(shown(page, 'story').first()).toContainText('Posted')
  const [posted] = await storiesOf(owner, 'state=posted')
  expect((await provider(owner)).live).toHaveProperty([`/stories/${posted.id}`])

  await page.goto('/app/integrations')
  const card = shown(page, 'channel-social_a')
  await button(card, 'Disconnect').click()
  await expect(page.getByRole('dialog')).toContainText('This stops 3 scheduled Stories.')
  await button(page.getByRole('dialog'), 'Disconnect').click()
  await expect(card).toContainText('3 Stories will not go out.')

  await page.getByRole('button', { name: 'Notices, 1 unread' }).click()
  await page.getByText('Social network A was disconnected. 3 Stories will not go out').click()
  await expect(shown(page, 'story')).toHaveText([/Failed.*was disconnected/, /Failed/, /Failed/])

  // Tuesday's time passes while the channel is down.
  await standin.setClock('2027-03-02T19:00:00Z')
  await button(page.getByRole('alert'), 'Reconnect').click()
  const { url, secret } = await provider(owner)
  await button(card, 'Use a connector').click()
  await page.getByLabel('Connector address').fill(url)
  await page.getByLabel('Secret', { exact: true }).fill('not the secret')
  await button(page, 'Connect').click()
  await expect(page.getByText('This secret was not accepted.')).toBeVisible()
  await page.getByLabel('Secret', { exact: true }).fill(secret)
  await button(page, 'Connect').click()

  await button(card, 'Restore').click()
  await expect(page.getByRole('dialog')).toContainText('1 Story needs a new time')
  await expect(page.getByRole('dialog')).toContainText('Thu, Mar 4 12:00 PM')
  await button(page, 'Use this time').click()
  await expect(card).toContainText('3 Stories scheduled')
  await expect(button(card, 'Restore')).toHaveCount(0)
  expect(timesOf(await storiesOf(owner, 'state=scheduled'))).toEqual(['03-03T17:00', '03-04T17:00', '03-05T17:00'])
})

test.describe('on a phone set to Lisbon', () => {
  test.use({ timezoneId: 'Europe/Lisbon' })

  test('18:00 picked for a São Paulo store is stored as 21:00Z, and shown as 18:00 with the zone named', async ({
    page,
    standin,
  }) => {
    const owner = await signUpAt(standin.url, { time_zone: 'America/Sao_Paulo', country: 'BR', currency: 'BRL' })
    const car = await owner.addCarWithPhoto()
    await connect(owner)
    await signIn(page, owner, 'stories')

    await button(page, 'Schedule Story').click()
    await page.getByRole('button', { name: /Toyota Corolla/ }).click()
    await page.getByLabel('Date', { exact: true }).fill('2027-03-10')
    await page.getByLabel('Time', { exact: true }).fill('18:00')
    await expect(page.getByTestId('schedule-summary')).toContainText(/18:00\s+São Paulo time/)
    await button(page, 'Schedule').click()

    await expect(shown(page, 'story')).toContainText('18:00')
    await expect(page.getByText('São Paulo time')).toBeVisible()
    expect(await storiesOf(owner)).toMatchObject([{ vehicle_id: car.id, scheduled_at: '2027-03-10T21:00:00.000Z' }])
  })
})

test("the date rules answer as the dealer picks, by the server's clock", async ({ page, owner }) => {
  const car = await owner.addCarWithPhoto()
  await schedule(owner, car, await connect(owner), { scheduled_at: '2027-03-01T17:00:00Z' })
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)
  const summary = page.getByTestId('schedule-summary')
  const time = page.getByLabel('Time', { exact: true })

  await expect(summary).toContainText('Today 6:00 PM')
  await time.fill('10:09')
  await expect(page.getByRole('alert')).toContainText('at least 10 minutes ahead')
  await expect(button(page, 'Schedule')).toBeDisabled()
  await button(page, 'Use 10:15 AM').click()
  await expect(summary).toContainText('Today 10:15 AM')

  await time.fill('12:00')
  await expect(page.getByRole('alert')).toContainText('already has a Story on this channel')
  await expect(button(page, 'Schedule')).toBeDisabled()
  await time.fill('12:30')
  await expect(page.getByText('Another Story is within 30 minutes: Toyota Corolla 2021, Today 12:00 PM.')).toBeVisible()
  await expect(button(page, 'Schedule')).toBeEnabled()

  await page.getByLabel('Date', { exact: true }).fill('2027-03-14')
  await time.fill('02:30')
  await expect(page.getByText('The clocks skip 2:30 AM that day, so it goes out at 3:30 AM.')).toBeVisible()
  await page.getByLabel('Date', { exact: true }).fill('2028-03-02')
  await expect(page.getByRole('alert')).toContainText('at most a year ahead')

  await page.getByLabel('Date', { exact: true }).fill('2027-03-01')
  await page.getByRole('radio', { name: 'Repeat' }).click()
  await expect(page.getByText('1 is left out')).toBeVisible()
  await expect(summary).toContainText('5 Stories. First: Wed, Mar 3 2:30 AM Last: Fri, Mar 12')
  await page.getByRole('checkbox', { name: '6:00 PM' }).click()
  await page.getByLabel('Until').fill('2028-02-01')
  await expect(page.getByRole('alert')).toContainText('more than 200 Stories')
})

test('what a Story lacks is named with its fix, and scheduling says that it needs a connection', async ({
  page,
  owner,
  context,
}) => {
  const car = await owner.addCar()
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)

  await expect(button(page, 'Add a photo')).toBeVisible()
  await button(page, 'Post by hand').click()
  await expect(page.getByTestId('schedule-summary')).toContainText('Social network A · By hand')
  await expect(button(page, 'Schedule')).toBeDisabled()
  await owner.patch(`/vehicles/${car.id}`, { photo_keys: [await owner.addPhoto()] }).expect(200)
  await expect(button(page, 'Schedule')).toBeEnabled()
  await expect(page.getByRole('radio', { name: 'Price drop' })).toHaveCount(0)
  await owner.patch(`/vehicles/${car.id}`, { price_cents: 1_990_000, price_change: 'drop' }).expect(200)
  await expect(page.getByRole('radio', { name: 'Price drop' })).toBeChecked()

  await context.setOffline(true)
  await expect(page.getByText('Scheduling needs a connection.')).toBeVisible()
  await context.setOffline(false)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  await expect(page.getByText('This car is sold, so it gets no more Stories.')).toBeVisible()
  await expect(button(page, 'Schedule')).toBeDisabled()
})

test('a Story is moved and redesigned with the rest of its series, and cancelled alone', async ({ page, owner }) => {
  const repeat = { weekdays: [2, 3, 4], times: ['09:00'], from: '2027-03-01', until: '2027-03-07' }
  const [, second] = await schedule(owner, await owner.addCarWithPhoto(), await connect(owner), { repeat })
  await signIn(page, owner, `stories/${second.id}`)

  await button(page, 'Move or redesign').click()
  await page.getByRole('radio', { name: 'Full photo' }).click()
  await page.getByLabel('Time', { exact: true }).fill('19:30')
  await page.getByRole('radio', { name: 'This and later ones' }).click()
  await button(page, 'Save this and later ones').click()
  await expect(page.getByText('Wed, Mar 3 7:30 PM', { exact: true })).toBeVisible()

  await button(page, 'Cancel Story').click()
  await button(page, 'Only this Story').click()
  await expect(button(page, 'Schedule it again')).toBeVisible()
  const stories = await storiesOf(owner)
  expect(timesOf(stories)).toEqual(['03-02T14:00', '03-04T00:30', '03-05T00:30'])
  expect(stories.map(({ state, design }) => `${state} ${design.template}`)).toEqual([
    'scheduled showroom',
    'cancelled full_photo',
    'scheduled full_photo',
  ])
})

test('failed Stories say why, and are retried, given a new time or dismissed', async ({ page, owner, standin }) => {
  const repeat = { weekdays: [1], times: ['11:00', '11:05', '11:10'], from: '2027-03-01', until: '2027-03-01' }
  await schedule(owner, await owner.addCarWithPhoto(), await connect(owner), { repeat })
  await provider(owner, { failures: [{ status: 400, method: 'PUT', message: 'Daily limit reached' }] })
  await standin.setClock('2027-03-01T16:10:00Z')
  await provider(owner, { failures: [] })
  await signIn(page, owner, 'stories')

  await page.getByRole('tab', { name: 'Failed (3)' }).click()
  await expect(shown(page, 'story').first()).toContainText('Daily limit reached')
  await button(page, 'Retry').first().click()
  await expect(shown(page, 'story')).toHaveCount(2)
  await button(page, 'New time').first().click()
  await page.getByRole('radio', { name: 'Today 6:00 PM' }).click()
  await button(page, 'Schedule').click()
  await expect(shown(page, 'story')).toHaveCount(1)
  await button(page, 'Dismiss').click()

  await button(page, 'See the week').click()
  await expect(shown(page, 'story')).toHaveText([/11:10 AM/, /11:10 AM/, /6:00 PM.*Scheduled/])
  await shown(page, 'story').filter({ hasText: 'Posted' }).click()
  await expect(page.getByTestId('story-history')).toContainText('Daily limit reached')
  expect((await owner.get('/home')).body.failed_publications).toBe(0)
})

test('Fill my week suggests from the stock at the usual times, and takes swaps and drops', async ({ page, owner }) => {
  await owner.addCarWithPhoto()
  const civic = await owner.addCarWithPhoto({ make: 'Honda', model: 'Civic' })
  await owner.patch(`/vehicles/${civic.id}`, { price_cents: 1_700_000, price_change: 'drop' }).expect(200)
  await connect(owner)
  await signIn(page, owner, 'stories')

  await button(page, 'Fill my week').click()
  const suggestions = page.getByTestId('suggestion')
  await expect(suggestions).toHaveCount(12)
  await page.getByRole('checkbox', { name: '12:00 PM' }).click()
  await expect(suggestions).toHaveCount(6)
  await expect(suggestions.nth(0)).toContainText(/6:00 PM\s*Toyota Corolla 2021.*New arrival/)
  await expect(suggestions.nth(1)).toContainText(/Honda Civic 2021.*Price drop/)

  await suggestions.nth(0).getByRole('button', { name: /^Swap/ }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Honda Civic/ })
    .click()
  await suggestions.nth(1).getByRole('button', { name: /^Drop/ }).click()
  await button(page, 'See how they look').click()
  await button(page, 'Next Story').click()
  await expect(page.getByRole('dialog')).toContainText('Wed, Mar 3 6:00 PM · 2/5')
  await expect(page.getByTestId('story-preview')).toHaveAttribute('aria-busy', 'false')
  await button(page, 'Remove').click()
  await expect(page.getByRole('dialog')).toContainText('Thu, Mar 4 6:00 PM · 2/4')
  await button(page, 'Close').click()
  await button(page, 'Schedule 4 Stories').click()

  await expect(shown(page, 'story')).toContainText(/6:00 PM.*Honda Civic/)
  const stories = await storiesOf(owner)
  expect(timesOf(stories)).toEqual([1, 4, 5, 6].map((day) => `03-0${day}T23:00`))
  expect(stories[0].design.template).toBe('price_drop')
})

test('by hand: at its time a Story hands over its picture, and is posted only once confirmed', async ({
  page,
  owner,
  standin,
}) => {
  const seller = await addSeller(owner)
  await schedule(seller, await owner.addCarWithPhoto(), await connect(owner, 'manual'), {
    scheduled_at: '2027-03-01T17:00:00Z',
  })
  await signIn(page, seller, 'stories')
  await expect(shown(page, 'story')).toContainText('Scheduled')
  await expect(button(page, 'Post now')).toHaveCount(0)

  await standin.setClock('2027-03-01T17:00:00Z')
  const download = page.waitForEvent('download')
  await button(page, 'Post now').click()
  expect(await sharp(await (await download).path()).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1920,
  })
  expect(await storiesOf(owner)).toMatchObject([{ state: 'scheduled' }])

  await button(page, 'I posted it').click()
  await expect(shown(page, 'story')).toContainText('Posted')
})

test('a new Story starts on the day in view, and a posted one is scheduled again with its design', async ({
  page,
  owner,
  standin,
}) => {
  const [story] = await schedule(owner, await owner.addCarWithPhoto(), await connect(owner), {
    scheduled_at: '2027-03-01T17:00:00Z',
    design: { template: 'full_photo', headline: 'One owner' },
  })
  await standin.setClock(story.scheduled_at)
  await signIn(page, owner, 'stories')

  await page.getByRole('radio', { name: /Thursday/ }).click()
  await button(page, 'Schedule Story').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Toyota Corolla/ })
    .click()
  await expect(page.getByTestId('schedule-summary')).toContainText('Thu, Mar 4 12:00 PM')

  await page.goto(`/app/stories/${story.id}`)
  await button(page, 'Schedule it again').click()
  await button(page, 'Schedule').click()
  await expect(page.getByText('1 Story scheduled')).toBeVisible()
  expect(await storiesOf(owner, 'state=scheduled')).toMatchObject([
    { scheduled_at: '2027-03-01T23:00:00.000Z', design: story.design },
  ])
})

test('at a desk the whole week shows, and each day takes another Story', async ({ page, owner }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await schedule(owner, await owner.addCarWithPhoto(), await connect(owner), {
    repeat: { weekdays: [2, 5], times: ['12:00', '18:00'], from: '2027-03-01', until: '2027-03-07' },
  })
  await signIn(page, owner, 'stories')
  const friday = page.getByRole('group', { name: /Friday/ })
  await expect(shown(page, 'story')).toHaveCount(4)

  await friday.getByRole('button', { name: /^Schedule a Story/ }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Toyota Corolla/ })
    .click()
  await button(page, 'Schedule').click()
  await expect(friday.getByTestId('story')).toHaveText([/12:00 PM/, /3:00 PM/, /6:00 PM/])
})

test('a Story shows the leads that it brought', async ({ page, owner, standin }) => {
  const car = await owner.addCarWithPhoto()
  const [story] = await schedule(owner, car, await connect(owner), { scheduled_at: '2027-03-01T17:00:00Z' })
  await standin.setClock(story.scheduled_at)
  await clientOf(owner.url)
    .post(`/public/${owner.business.slug}/contacts`, {
      name: 'Ana Example',
      phone: '2025550143',
      vehicle_id: car.id,
      story_id: story.id,
    })
    .expect(201)
  await signIn(page, owner, 'stories')

  await expect(shown(page, 'story')).toContainText('1 lead')
  await shown(page, 'story').click()
  await expect(page.getByText('1 lead', { exact: true })).toBeVisible()
})
