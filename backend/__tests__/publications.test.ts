import { parse } from 'csv-parse/sync'
import { eventually } from './support/client'
import { channelOf, connectChannel, useProviders } from './support/provider'
import { useServer } from './support/server'
import { download, minute, START } from './support/stories'

const server = useServer()
const newProvider = useProviders()
const at = (minutes: number) => server.setClock(minute(minutes))

const newSeller = async (mode: 'connector' | 'feed' | 'manual' = 'connector', fields: object = {}) => {
  await server.setClock(START)
  const [owner, provider] = [await server.signUp(), await newProvider()]
  const car = await owner.addCarWithPhoto({ plate: 'ABC1D23', ...fields })
  const channel = await (mode === 'connector'
    ? provider.connect(owner, 'classified_a')
    : connectChannel(owner, mode === 'feed' ? 'classified_a' : 'social_a', { mode }))
  const tryPublish = (channel_ids = [channel.id]) => owner.post('/publications', { vehicle_id: car.id, channel_ids })
  return {
    owner,
    provider,
    car,
    channel,
    tryPublish,
    publish: async () => (await tryPublish().expect(201)).body.items[0],
    /** The car's latest ad, once the jobs due at some minute have run. */
    adAt: async (minutes: number) =>
      at(minutes).then(async () => (await owner.get(`/publications?vehicle_id=${car.id}`).expect(200)).body.items[0]),
    reprice: (price_cents: number) => owner.patch(`/vehicles/${car.id}`, { price_cents }).expect(200),
    sell: () => owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200),
  }
}

it('publishes a car once, sends its public edits, and removes it when it is sold', async () => {
  const { owner, provider, car, publish, tryPublish, adAt, reprice, sell } = await newSeller()
  const { socket, events } = await owner.listen()
  const { id } = await publish()
  expect(await adAt(0)).toMatchObject({ state: 'published', external_id: 'stand-in-1' })
  await eventually(() =>
    expect(events.filter(({ type }) => type === 'publication.state').map(({ data }) => data.state)).toEqual([
      'queued',
      'publishing',
      'published',
    ]),
  )
  socket.close()
  expect(provider.liveBody(id)).toMatchObject({
    vehicle: { id: car.id, currency: 'USD' },
    image_urls: [car.photos[0].url],
    link: car.storefront_url,
  })
  expect(JSON.stringify(provider.liveBody(id))).not.toContain('ABC1D23')

  expect((await publish()).id).toBe(id)
  await owner.patch(`/vehicles/${car.id}`, { plate: 'XYZ9876' }).expect(200)
  await at(0)
  await reprice(1_990_000)
  await at(0)
  expect(provider.liveBody(id).vehicle.price_cents).toBe(1_990_000)
  await sell()
  expect([(await adAt(0)).state, provider.callsFor(id), provider.view().live]).toEqual([
    'removed',
    ['PUT', 'PUT', 'DELETE'],
    {},
  ])
  await tryPublish().expect(409)
})

it('publishes on no channel when one of those chosen is in error, or takes no ads', async () => {
  const { owner, provider, channel, tryPublish, adAt } = await newSeller()
  const feed = await connectChannel(owner, 'classified_b', { mode: 'feed' })
  provider.script({ revoked: true })
  await owner.post(`/channels/${channel.id}/check`).expect(200)
  expect((await tryPublish([feed.id, channel.id]).expect(409)).body.error).toMatchObject({
    code: 'reconnect_required',
    details: { channel_id: channel.id },
  })
  await tryPublish([feed.id, (await channelOf(owner, 'messaging')).id]).expect(422)
  expect(await adAt(0)).toBeUndefined()
})

it('retries after 1, 5 and 15 minutes, and then by hand', async () => {
  const { owner, provider, publish, adAt } = await newSeller()
  provider.script({ failures: [{ method: 'PUT', status: 503, times: 4 }] })
  const { id } = await publish()
  for (const [now, next] of [
    [0, 1],
    [1, 6],
    [6, 21],
  ] as const) {
    expect(await adAt(now)).toMatchObject({ state: 'queued', next_attempt_at: minute(next) })
    await owner.post(`/publications/${id}/retry`).expect(409)
  }
  expect(await adAt(21)).toMatchObject({
    state: 'failed',
    error: 'The provider is having trouble (error 503).',
    next_attempt_at: null,
  })
  expect((await owner.get('/home')).body.failed_publications).toBe(1)
  await owner.post(`/publications/${id}/retry`).expect(200)
  expect(await adAt(21)).toMatchObject({ state: 'published', error: null })
})

it.each([
  [false, ['PUT', 'GET']],
  [true, ['PUT', 'GET', 'PUT']],
])('sends an ad that proves live again only if the car changed meanwhile (%s)', async (changed, calls) => {
  const { provider, publish, adAt, reprice } = await newSeller()
  provider.script({ failures: [{ status: 503, times: 1, takes_effect: true }] })
  const { id } = await publish()
  await at(0)
  await reprice(changed ? 1_990_000 : 2_190_000)
  expect([(await adAt(1)).state, provider.callsFor(id), provider.liveBody(id).vehicle.price_cents]).toEqual([
    'published',
    calls,
    changed ? 1_990_000 : 2_190_000,
  ])
})

it.each(['sale', 'edit'])('lets a %s reach an ad that is in flight', async (change) => {
  const { provider, publish, adAt, reprice, sell } = await newSeller()
  provider.script({ hold: true })
  const { id } = await publish()
  await eventually(() => expect(provider.callsFor(id)).toEqual(['PUT']))
  await (change === 'sale' ? sell() : reprice(1_990_000))
  provider.script({ hold: false })
  expect([(await adAt(0)).state, provider.liveBody(id)?.vehicle.price_cents]).toEqual(
    change === 'sale' ? ['removed', undefined] : ['published', 1_990_000],
  )
})

it('calls an ad removed only once it is, and shows a removal that keeps failing', async () => {
  const { owner, provider, publish, adAt, sell } = await newSeller()
  const { id } = await publish()
  await at(0)
  provider.script({ failures: [{ method: 'DELETE', status: 503 }] })
  await sell()
  for (const minutes of [0, 1, 6]) {
    expect(await adAt(minutes)).toMatchObject({ state: 'published', removing: true, error: expect.any(String) })
  }
  expect(await adAt(21)).toMatchObject({ state: 'failed', removing: true })
  expect((await owner.get('/notifications')).body.items).toMatchObject([
    { body: expect.stringContaining('may still be up') },
  ])
  provider.script({ failures: [] })
  await owner.post(`/publications/${id}/retry`).expect(200)
  expect([await adAt(21), provider.view().live]).toMatchObject([{ state: 'removed', removing: false, error: null }, {}])
})

it("sends an edit made while disconnected after the reconnect, and removes a sold car's ad even while disconnected", async () => {
  const { owner, provider, channel, publish, adAt, reprice, sell } = await newSeller()
  const { id } = await publish()
  await at(0)
  await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
  await reprice(1_990_000)
  expect(await adAt(0)).toMatchObject({
    state: 'published',
    failed_update: 'price',
    error: 'Marketplace A was disconnected.',
  })
  await provider.connect(owner, 'classified_a')
  expect([(await adAt(0)).state, provider.liveBody(id).vehicle.price_cents]).toEqual(['published', 1_990_000])
  await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
  await sell()
  expect([(await adAt(0)).state, provider.liveBody(id)]).toEqual(['removed', undefined])
})

it('finds an ad live that a disconnect left unconfirmed, so that edits reach it', async () => {
  const { owner, provider, channel, publish, adAt } = await newSeller()
  provider.script({ failures: [{ method: 'PUT', status: 503, takes_effect: true }] })
  const { id } = await publish()
  await at(0)
  await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
  expect([(await adAt(0)).state, provider.callsFor(id)]).toEqual(['published', ['PUT', 'GET']])
})

it("stops asking for a reconnect once a failed ad's channel is back", async () => {
  const { owner, provider, publish, adAt } = await newSeller()
  provider.script({ revoked: true })
  const { id } = await publish()
  await at(0)
  expect((await owner.get('/notifications')).body.items).toMatchObject([
    { body: expect.stringContaining('Reconnect it') },
  ])
  provider.script({ revoked: false })
  await provider.connect(owner, 'classified_a')
  expect(await adAt(0)).toMatchObject({
    state: 'failed',
    error: 'Access to Marketplace A was lost.',
    next_attempt_at: null,
  })
  await owner.post(`/publications/${id}/retry`).expect(200)
  expect((await adAt(0)).state).toBe('published')
})

it('calls an ad removed when a last try that failed took it down', async () => {
  const { provider, publish, adAt, sell } = await newSeller()
  await publish()
  await at(0)
  provider.script({ failures: [{ method: 'DELETE', status: 400, takes_effect: true }] })
  await sell()
  expect((await adAt(0)).state).toBe('removed')
})

it.each([
  [503, ['PUT', 'DELETE']],
  ['drop', ['PUT', 'DELETE', 'DELETE']],
] as const)('removes an ad twice only if its try (%s) may still be running', async (status, calls) => {
  const { provider, publish, adAt, sell } = await newSeller()
  provider.script({ failures: [{ method: 'PUT', status }] })
  const { id } = await publish()
  await at(0)
  await sell()
  await at(0)
  expect([(await adAt(30)).state, provider.callsFor(id)]).toEqual(['removed', calls])
})

describe('a channel that is connected elsewhere', () => {
  it('has its ad published anew there, and taken down where it was', async () => {
    const { owner, provider, publish } = await newSeller()
    await publish()
    await at(0)
    const other = await newProvider()
    await other.connect(owner, 'classified_a')
    const { id } = await publish()
    await at(0)
    expect([provider.view().live, other.callsFor(id)]).toEqual([{}, ['PUT']])
  })

  it.each(['edit', 'sale'])('lets the %s reach an ad when the provider has only moved', async (change) => {
    const { owner, provider, publish, adAt, reprice, sell } = await newSeller()
    const { id } = await publish()
    await at(0)
    const moved = await newProvider()
    Object.assign(moved.view().live, provider.view().live)
    provider.script({ failures: [{ status: 'drop' }] })
    await moved.connect(owner, 'classified_a')
    await (change === 'sale' ? sell() : reprice(1_990_000))
    expect([(await adAt(0)).state, moved.liveBody(id)?.vehicle.price_cents]).toEqual(
      change === 'sale' ? ['removed', undefined] : ['published', 1_990_000],
    )
  })
})

it('lists published cars in a feed whose cells stay text, until they are sold or the channel is disconnected', async () => {
  const { owner, car, channel, publish, adAt, reprice, sell } = await newSeller('feed', {
    description: '=1+1, "clean"\nOne owner',
    version: '@GLi',
  })
  const path = new URL(channel.feed_url).pathname
  const rows = async () =>
    parse(
      (
        await server
          .visitor()
          .get(path)
          .expect(200)
          .expect('Content-Type', /text\/csv/)
      ).text,
      { columns: true },
    )
  expect(await rows()).toEqual([])
  await publish()
  await at(0)
  expect(await rows()).toMatchObject([
    {
      vehicle_id: car.id,
      description: '\'=1+1, "clean"\nOne owner',
      trim: "'@GLi",
      url: car.storefront_url,
      price: '21900 USD',
      'mileage.value': '38400',
      'mileage.unit': 'mi',
      availability: 'available',
      'image[0].url': car.photos[0].url,
      'image[1].url': '',
    },
  ])
  await reprice(1_990_050)
  expect(await rows()).toMatchObject([{ price: '19900.50 USD' }])
  await sell()
  expect([await rows(), (await adAt(0)).state]).toEqual([[], 'removed'])

  await owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  expect(await rows()).toEqual([])
  await publish()
  expect((await adAt(0)).state).toBe('published')
  await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
  await server.visitor().get(path).expect(404)
  expect((await adAt(0)).state).toBe('removed')
})

it('has a member put an ad up, reprice it and take it down by hand', async () => {
  const { owner, publish, adAt, reprice, sell } = await newSeller('manual')
  const { id, artwork_url } = await publish()
  expect(await adAt(0)).toMatchObject({ state: 'publishing', awaiting_confirmation: true })
  expect((await download(artwork_url)).subarray(0, 2).toString('hex')).toBe('ffd8')
  expect((await owner.post(`/publications/${id}/confirm`).expect(200)).body.state).toBe('published')
  await owner.post(`/publications/${id}/confirm`).expect(409)
  await reprice(1_990_000)
  await sell()
  expect(await adAt(0)).toMatchObject({ state: 'published', removing: true, awaiting_confirmation: true })
  expect(
    (await server.mailTo(owner.member.email)).map(({ subject, attachments }) => [subject, ...attachments]).sort(),
  ).toEqual([
    ['Post the ad for Toyota Corolla 2021 on Social network A, then confirm it.', 'ad.jpg'],
    ['Take the ad for Toyota Corolla 2021 down from Social network A, then confirm it.'],
    ['Toyota Corolla 2021 now costs $19,900. Change its ad on Social network A.'],
  ])
  expect((await owner.post(`/publications/${id}/confirm`).expect(200)).body.state).toBe('removed')
})

it('carries the ads of a feed over to the connector that replaces it', async () => {
  const { owner, provider, publish, adAt } = await newSeller('feed')
  const { id } = await publish()
  await at(0)
  await provider.connect(owner, 'classified_a')
  expect(await adAt(0)).toMatchObject({ id, state: 'published', external_id: 'stand-in-1' })
  expect(provider.callsFor(id)).toEqual(['PUT'])
})

it.each([
  ['price', { price_cents: 1_990_000 }],
  ['details', { color: 'Green' }],
])('keeps a live ad published when the update of its %s fails, until Retry mends it', async (failed_update, edit) => {
  const { owner, provider, car, publish, adAt } = await newSeller()
  const { id } = await publish()
  await at(0)
  provider.script({ failures: [{ method: 'PUT', status: 400, message: 'Under review' }] })
  await owner.patch(`/vehicles/${car.id}`, edit).expect(200)
  expect(await adAt(0)).toMatchObject({
    state: 'published',
    failed_update,
    error: 'The provider refused: Under review',
  })
  for (const query of ['state=published', 'needs_attention=true']) {
    expect((await owner.get(`/publications?${query}`).expect(200)).body.items).toMatchObject([{ id }])
  }
  expect((await owner.get('/home')).body.failed_publications).toBe(1)

  provider.script({ failures: [] })
  await owner.post(`/publications/${id}/retry`).expect(200)
  expect(await adAt(0)).toMatchObject({ state: 'published', failed_update: null, error: null })
  expect(provider.liveBody(id).vehicle).toMatchObject(edit)
  expect((await owner.get('/home')).body.failed_publications).toBe(0)
})

it("asks for a sold car's ad to be taken down by hand, though nobody confirmed posting it", async () => {
  const { owner, publish, adAt, sell } = await newSeller('manual')
  const { id } = await publish()
  await at(0)
  expect((await owner.get('/home')).body.failed_publications).toBe(0)
  await sell()
  expect(await adAt(0)).toMatchObject({ removing: true, awaiting_confirmation: true })
  expect((await owner.get('/home')).body.failed_publications).toBe(1)
  expect((await owner.get('/notifications')).body.items[0].body).toContain('Take the ad for Toyota Corolla 2021 down')
  expect((await owner.post(`/publications/${id}/confirm`).expect(200)).body.state).toBe('removed')
  expect((await owner.get('/home')).body.failed_publications).toBe(0)
})
