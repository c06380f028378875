import { spawnServer } from '../backend/__tests__/support/process'
import { button } from './support/button'
import { addSeller, expect, signIn, signUpAt, test } from './support/fixtures'
import { connect, MONDAY, provider, schedule, shown } from './support/posting'

test('marking a published vehicle sold removes its publication, and it leaves the storefront', async ({
  page,
  owner,
}) => {
  const car = await owner.addCarWithPhoto()
  await connect(owner, 'connector', 'classified_a')
  await signIn(page, owner, `stock/${car.id}`)
  const storefront = async () => (await page.request.get(owner.business.storefront_url)).text()

  await button(page, 'Publish').click()
  await button(page, 'Publish on 1 channel').click()
  await expect(shown(page, 'ad')).toContainText(/Marketplace A.*Published/)
  const [ad] = (await owner.get('/publications')).body.items
  expect((await provider(owner)).live).toHaveProperty([`/listings/${ad.id}`])
  expect(await storefront()).toContain('Corolla')

  await button(page, 'Done').click()
  await button(page, 'Mark sold').click()
  await button(page, 'Confirm sale').click()
  await expect(shown(page, 'ad')).toContainText('Removed')
  expect((await provider(owner)).live).not.toHaveProperty([`/listings/${ad.id}`])
  expect(await storefront()).not.toContain('Corolla')
})

test('publishing on a channel in the error state is blocked with a reconnect prompt', async ({ page, owner }) => {
  const car = await owner.addCarWithPhoto()
  const channel = await connect(owner, 'connector', 'classified_a')
  await provider(owner, { revoked: true })
  await owner.post(`/channels/${channel.id}/check`).expect(200)
  await signIn(page, owner, `stock/${car.id}/publish`)

  await expect(page.getByRole('alert')).toContainText('Reconnect Marketplace A to publish there.')
  await expect(button(page, 'Publish')).toBeDisabled()
  expect((await owner.get('/publications')).body.items).toEqual([])

  await button(page, 'Reconnect').click()
  const card = shown(page, 'channel-classified_a')
  await expect(card).toContainText('The provider no longer accepts the secret.')
  await button(card, 'Reconnect').click()
  await page.getByLabel('Secret', { exact: true }).fill((await provider(owner, { revoked: false })).secret)
  await button(page, 'Connect').click()
  await expect(card).toContainText('Connected')
  await button(page, 'Back').click()
  await expect(button(page, 'Publish on 1 channel')).toBeEnabled()
})

test("Home's count opens the failed ads and Stories, and Retry sends each again", async ({ page, owner, standin }) => {
  await standin.setClock(MONDAY)
  const car = await owner.addCarWithPhoto()
  const channel = await connect(owner)
  await provider(owner, { failures: [{ status: 400, method: 'PUT', message: 'Account under review' }] })
  await owner.post('/publications', { vehicle_id: car.id, channel_ids: [channel.id] }).expect(201)
  await schedule(owner, car, channel, { scheduled_at: '2027-03-01T17:00:00Z' })
  await standin.setClock('2027-03-01T17:00:00Z')
  await provider(owner, { failures: [] })
  await signIn(page, owner)

  await page.getByRole('button', { name: /Failed publications/ }).click()
  for (const row of [shown(page, 'ad'), shown(page, 'story')]) {
    await expect(row).toContainText('Account under review')
    await button(row, 'Retry').click()
  }
  await expect(page.getByText('Nothing has failed')).toBeVisible()
  await page.getByRole('radio', { name: 'All' }).click()
  await expect(shown(page, 'ad')).toContainText('Published')
  await expect(shown(page, 'story')).toContainText('Posted')
})

test('a feed and posting by hand connect in one tap, and a by-hand ad is shared, confirmed and taken down', async ({
  page,
  owner,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText())
  const car = await owner.addCarWithPhoto()
  await signIn(page, owner, 'integrations')
  const features = page.getByTestId('feature')
  await expect(features.first()).toContainText('Not available. No social network is connected.')

  await button(page.getByTestId('channel-social_a'), 'Post by hand').click()
  await expect(features.first()).toContainText('Available: Social network A (by hand)')
  await button(page.getByTestId('channel-classified_a'), 'Use a feed').click()
  await button(page, 'Copy: Address for the marketplace').click()
  await button(page, 'Continue anyway').click()
  await expect.poll(clipboard).toMatch(/\/feeds\/.+\.csv$/)
  const feed = await clipboard()

  await page.goto(`/app/stock/${car.id}/publish`)
  await expect(button(page, 'Publish on 2 channels')).toBeEnabled()
  await context.setOffline(true)
  await expect(page.getByText('Publishing needs a connection.')).toBeVisible()
  await context.setOffline(false)
  await button(page, 'Publish on 2 channels').click()
  await expect(shown(page, 'ad')).toHaveText([/Marketplace A.*Published/, /Social network A.*Your turn/])
  expect(await (await page.request.get(feed)).text()).toContain(car.id)

  const byHand = shown(page, 'ad').last()
  const download = page.waitForEvent('download')
  await button(byHand, 'Post now').click()
  expect((await download).suggestedFilename()).toBe('Toyota Corolla 2021.jpg')
  expect(await clipboard()).toContain('$21,900')
  await button(byHand, 'I posted it').click()
  await expect(byHand).toContainText('Published')

  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  await button(byHand, 'I took it down').click()
  await expect(shown(page, 'ad')).toHaveText([/Removed/, /Removed/])
})

test('a seller sees the channels and cannot connect or disconnect them', async ({ page, owner }) => {
  await connect(owner)
  await signIn(page, await addSeller(owner), 'integrations')

  await button(page, 'Check').click()
  await expect(page.getByText('Social network A is working')).toBeVisible()
  await expect(page.getByText('Only an owner can connect or disconnect a channel.')).toBeVisible()
  await expect(page.getByRole('button', { name: /Disconnect|Post by hand|Use a/ })).toHaveCount(0)
})

test('channels outside the plan show a lock, and the features say why they are missing', async ({ page }) => {
  const server = await spawnServer({ PORT: '0', DEFAULT_PLAN: 'free' }, ['standin.js'])
  try {
    const owner = await signUpAt(server.url)
    await signIn(page, owner, 'integrations')
    await expect(page.getByTestId('channel-social_b')).toContainText('Not on your plan')
    await expect(page.getByTestId('channel-social_b').getByRole('button')).toHaveCount(0)
    await expect(page.getByTestId('feature').filter({ hasText: 'Chatbot' })).toContainText(
      'Not available. It comes with the Pro plan.',
    )

    await page.goto(`${server.url}/app/stock/${(await owner.addCar()).id}/publish`)
    await expect(page.getByText('Not on your plan')).toHaveCount(2)
  } finally {
    await server.stop()
  }
})
