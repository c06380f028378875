import type { Locator, Page } from '@playwright/test'
import { button } from './support/button'
import { hold, middleOf } from './support/drag'
import { expect, signIn, signUpAt, test, type TestMember } from './support/fixtures'
import { connect, MONDAY, schedule, shown, storiesOf } from './support/posting'
import { loseAnswer } from './support/weakSignal'

test.beforeEach(({ standin, baseURL: _ }) => standin.setClock(MONDAY))

const timesOf = (stories: any[]) => stories.map(({ scheduled_at }) => scheduled_at.slice(5, 16))
const summaryOf = (page: Page) => shown(page, 'schedule-summary')
const connectBoth = async (owner: TestMember) => [await connect(owner), await connect(owner, 'manual', 'social_b')]
const onBoth = async (owner: TestMember, fields: object) => {
  const channel_ids = (await connectBoth(owner)).map(({ id }) => id)
  const car = await owner.addCarWithPhoto()
  return (await owner.post('/stories', { vehicle_id: car.id, channel_ids, ...fields }).expect(201)).body.items
}

test('from an empty calendar, four weeks on two channels with five designs take under 20 taps', async ({
  page,
  owner,
}) => {
  const photo_keys = [await owner.addPhoto(), await owner.addPhoto(), await owner.addPhoto()]
  await owner.addCar({ photo_keys })
  const civic = await owner.addCarWithPhoto({ make: 'Honda', model: 'Civic' })
  await owner.patch(`/vehicles/${civic.id}`, { price_cents: 1_700_000, price_change: 'drop' }).expect(200)
  const channels = await connectBoth(owner)
  await signIn(page, owner, 'stories')
  let taps = 0
  const tap = async (target: Locator) => {
    taps += 1
    await target.click()
  }

  await tap(button(page, 'Next week'))
  await tap(button(page, 'Fill my week'))
  await expect(summaryOf(page)).toContainText('14 Stories. First: Sun, Mar 7')
  await tap(page.getByRole('radio', { name: '4 weeks' }))
  await tap(page.getByRole('checkbox', { name: 'Social network B' }))
  await expect(summaryOf(page)).toContainText(/Last: Sat, Apr 3.*Social network A \+ Social network B/)
  await tap(
    page
      .getByTestId('suggestion')
      .last()
      .getByText(/Toyota Corolla|Honda Civic/),
  )
  await tap(page.getByRole('radio', { name: 'Monthly payment' }))
  await tap(button(page, 'Close'))
  await tap(button(page, 'Schedule 56 Stories'))

  await expect(shown(page, 'story')).toHaveCount(2)
  expect(taps).toBeLessThan(20)
  for (const { id } of channels) {
    const stories = await storiesOf(owner, `channel_id=${id}`)
    expect(stories).toHaveLength(56)
    expect(new Set(stories.map(({ design }) => design.template)).size).toBe(5)
  }
})

test('a plan under review stays while a colleague adds a car, and each Story is edited in place', async ({
  page,
  owner,
}) => {
  await owner.addCarWithPhoto()
  await connect(owner)
  await signIn(page, owner, 'fill-week')
  const suggestions = page.getByTestId('suggestion')
  await expect(suggestions).toHaveCount(7)
  const before = await suggestions.allTextContents()

  await owner.addCarWithPhoto({ make: 'Honda', model: 'Civic' })
  await expect(page.getByText('The stock or the calendar has changed')).toBeVisible()
  expect(await suggestions.allTextContents()).toEqual(before)

  await suggestions.first().getByText('Toyota Corolla').click()
  await page.getByLabel('Headline').fill('One owner')
  await page.getByLabel('Time', { exact: true }).fill('09:00')
  await expect(page.getByRole('dialog')).toContainText('at least 10 minutes ahead')
  await page.getByLabel('Time', { exact: true }).fill('13:30')
  await button(page, 'Close').click()
  await button(page, 'Plan again').click()
  await button(page, 'Schedule 14 Stories').click()
  await expect(shown(page, 'story')).toHaveCount(2)
  expect((await storiesOf(owner))[0]).toMatchObject({
    scheduled_at: '2027-03-01T18:30:00.000Z',
    design: { headline: 'One owner' },
  })
})

test('the notice of an empty week opens its plan, ready to accept', async ({ page, owner, standin }) => {
  await owner.addCarWithPhoto()
  await connect(owner)
  await standin.setClock('2027-03-04T14:00:00Z')
  await signIn(page, owner, 'stories')
  await button(page, 'Notices, 1 unread').click()
  await page.getByText('The week from Sun, Mar 7 has no Stories yet').click()
  await button(page, 'Schedule 7 Stories').click()
  await expect(shown(page, 'story')).toHaveCount(1)
  expect(timesOf(await storiesOf(owner))).toEqual(
    ['07', '08', '09', '10', '11', '12', '13'].map((day) => `03-${day}T17:00`),
  )
})

test('a Story on two channels is one row, which is dragged to a day, or moved without a drag', async ({
  page,
  owner,
}) => {
  await onBoth(owner, { scheduled_at: '2027-03-01T17:00:00Z' })
  await signIn(page, owner, 'stories')
  await expect(shown(page, 'story')).toHaveText([/Social network A \+ Social network B/])

  const thursday = await middleOf(page.getByRole('radio', { name: /Thursday/ }))
  const finger = await hold(page, 'touch', shown(page, 'story'))
  await finger.moveTo(thursday)
  await finger.letGo()
  await expect(page.getByText('Moved: Thu, Mar 4')).toBeVisible()
  expect(timesOf(await storiesOf(owner))).toEqual(['03-04T17:00', '03-04T17:00'])
  await button(page, 'Undo').click()

  await button(page, /^Move Toyota Corolla 2021, Today/).click()
  await button(page, /^Monday, March 15/).click()
  await expect(page.getByText('Moved: Mon, Mar 15 12:00')).toBeVisible()
  expect(timesOf(await storiesOf(owner))).toEqual(['03-15T16:00', '03-15T16:00'])
})

test('at a desk a mouse drags a Story to another column', async ({ page, owner }) => {
  await page.setViewportSize({ width: 1280, height: 800 })
  await onBoth(owner, { scheduled_at: '2027-03-02T17:00:00Z' })
  await signIn(page, owner, 'stories')
  const friday = page.getByRole('group', { name: /Friday/ })
  const mouse = await hold(page, 'mouse', shown(page, 'story'))
  await mouse.moveTo(await middleOf(friday))
  await mouse.letGo()
  await expect(friday.getByTestId('story')).toHaveCount(1)
  expect(timesOf(await storiesOf(owner))).toEqual(['03-05T17:00', '03-05T17:00'])
})

test('a channel that fails gets a line of its own, and one channel can be cancelled alone', async ({ page, owner }) => {
  const [, second] = await onBoth(owner, { scheduled_at: '2027-03-01T17:00:00Z' })
  await owner.post(`/channels/${second.channel_id}/disconnect`).expect(200)
  await signIn(page, owner, 'stories')
  await expect(shown(page, 'story-channel')).toHaveText([/network A.*Scheduled/, /network B.*Failed/])

  await shown(page, 'story-channel').first().click()
  await expect(page.getByRole('heading', { name: 'Also on' })).toBeVisible()
  await button(page, 'Cancel Story').click()
  await button(page, 'Only on Social network A').click()
  await expect(button(page, 'Schedule it again')).toBeVisible()
  expect((await storiesOf(owner)).map(({ state }) => state)).toEqual(['cancelled', 'failed'])
})

test('the month shows its gaps, and filling it skips a quiet day', async ({ page, owner }) => {
  await onBoth(owner, { repeat: { weekdays: [1, 3], times: ['12:00'], from: '2027-03-01', until: '2027-03-14' } })
  await signIn(page, owner, 'stories')
  await page.getByRole('tab', { name: 'Month' }).click()
  await expect(page.getByTestId('gap')).toHaveCount(27)
  await button(page, 'Mark quiet days').click()
  await button(page, /^Friday, March 26/).click()
  await expect(button(page, 'Friday, March 26, 0 Stories, Quiet day')).toBeVisible()
  await button(page, 'Done').click()
  await expect(page.getByText('26 days have no Story')).toBeVisible()

  await button(page, 'Fill this month').click()
  await button(page, 'Schedule 26 Stories').click()
  await expect(page.getByText('26 Stories scheduled')).toBeVisible()
  expect(timesOf(await storiesOf(owner)).filter((time) => time.startsWith('03-26'))).toEqual([])
})

test('a weekly series on two channels moves by a week, with no clash with itself', async ({ page, owner }) => {
  const [first] = await onBoth(owner, {
    repeat: { weekdays: [2], times: ['12:00'], from: '2027-03-15', until: '2027-03-31' },
  })
  await signIn(page, owner, `story-form?storyId=${first.id}`)
  await page.getByLabel('Date', { exact: true }).fill('2027-03-23')
  await expect(page.getByRole('alert')).toContainText('already has a Story')
  await page.getByRole('radio', { name: 'This and later ones' }).click()
  await button(page, 'Save this and later ones').click()
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
  expect(timesOf(await storiesOf(owner))).toEqual(
    ['03-23', '03-23', '03-30', '03-30', '04-06', '04-06'].map((day) => `${day}T16:00`),
  )
})

test('a repeat starts at a usual time and not at the earliest, and leaves out quiet days', async ({ page, owner }) => {
  const car = await owner.addCarWithPhoto()
  await connect(owner)
  await owner.put('/stories/quiet-days', { date: '2027-03-03', quiet: true }).expect(200)
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)
  await page.getByRole('radio', { name: 'Today 10:15' }).click()
  await page.getByRole('radio', { name: 'Repeat' }).click()
  await expect(summaryOf(page)).toContainText('5 Stories. First: Today 12:00')
  await expect(page.getByText('1 is left out, as it falls on a quiet day.')).toBeVisible()
})

test('a Story whose answer is lost keeps its time, and tapped again is one Story', async ({ page, owner }) => {
  const car = await owner.addCarWithPhoto()
  await connect(owner)
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)
  await expect(summaryOf(page)).toContainText('Today 12:00')
  const answer = await loseAnswer(page, /\/stories$/)
  await button(page, 'Schedule').click()
  await answer.lost()
  await expect(page.getByRole('radio', { name: 'Today 12:00' })).toHaveCount(0)
  await expect(summaryOf(page)).toContainText('Today 12:00')
  await button(page, 'Schedule').click()
  await expect(summaryOf(page)).toHaveCount(0)
  expect(await storiesOf(owner)).toHaveLength(1)
})

test("a form's channel never changes unannounced", async ({ page, owner }) => {
  const car = await owner.addCarWithPhoto()
  const [first, second] = await connectBoth(owner)
  await signIn(page, owner, `story-form?vehicleId=${car.id}`)
  await expect(summaryOf(page)).toContainText('Social network A')
  await owner.post(`/channels/${first.id}/disconnect`).expect(200)
  await expect(page.getByText('Social network A is no longer connected.')).toBeVisible()
  await expect(button(page, 'Schedule')).toBeDisabled()

  await button(page, 'Leave it out').click()
  await page.getByRole('checkbox', { name: 'Social network B' }).click()
  await button(page, 'Schedule').click()
  await expect(page.getByText('1 Story scheduled')).toBeVisible()
  expect(await storiesOf(owner)).toMatchObject([{ channel_id: second.id }])
})

test('Results count the people who follow a link, with no cookie, and no robot or reload', async ({
  page,
  owner,
  standin,
  browser,
  request,
}) => {
  const car = await owner.addCarWithPhoto()
  const [story] = await schedule(owner, car, await connect(owner), { scheduled_at: '2027-03-01T17:00:00Z' })
  const userAgent =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/22B83 Instagram 360.0.0.30.109'
  const home = `${standin.url}/s/${owner.business.slug}`
  const link = `${home}/vehicles/${car.id}?story=${story.id}`
  const fetchAs = async (agent: string, url = link) =>
    expect(await request.get(url, { headers: { 'User-Agent': agent } })).toBeOK()
  await fetchAs(userAgent)

  await standin.setClock(story.scheduled_at)
  for (const robot of ['facebookexternalhit/1.1', 'WhatsApp/2.23.20.0', 'TelegramBot (like TwitterBot)']) {
    await fetchAs(robot)
  }
  await fetchAs(userAgent, `${home}?story=nonsense`)
  await fetchAs(userAgent, `${home}?story=${story.id}`)
  const phone = await browser.newContext({ userAgent })
  const visitor = await phone.newPage()
  await visitor.goto(link)
  await visitor.reload()
  expect(await phone.cookies()).toEqual([])
  await phone.close()

  await signIn(page, owner, 'stories')
  await page.getByRole('tab', { name: 'Results' }).click()
  const totals = '1 Story · 2 visits · 0 leads · 0 sales'
  await expect(page.getByTestId('result')).toContainText([totals, totals, totals])
  await expect(page.getByTestId('result')).toContainText(['Showroom', 'Mon', '12:00'])
})

test('a business on UTC reads "Universal time"', async ({ page, standin }) => {
  await signIn(page, await signUpAt(standin.url, { time_zone: 'UTC' }), 'stories')
  await expect(page.getByText('Universal time (UTC)')).toBeVisible()
})
