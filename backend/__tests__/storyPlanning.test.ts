import Vehicle from '@/models/Vehicle'
import { addSeller } from './support/client'
import { channelOf, connectChannel } from './support/provider'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]

/** A dealer who posts by hand on both social networks. */
const newDealer = async () => {
  await server.setClock(START)
  const dealer = await dealerOf(await server.signUp())
  const second = await connectChannel(dealer.owner, 'social_b', { mode: 'manual' })
  const onBoth = { channel_id: undefined, channel_ids: [dealer.channel.id, second.id] }
  const on = (channel: { id: string }) => dealer.all(`channel_id=${channel.id}`)
  const suggest = async (query = '') =>
    (await dealer.owner.get(`/stories/suggestions?channel_ids=${onBoth.channel_ids}&${query}`).expect(200)).body.items
  const quieten = (date: string, quiet = true, member = dealer.owner) =>
    member.put('/stories/quiet-days', { date, quiet })
  return { ...dealer, second, onBoth, on, suggest, quieten }
}
const timesOf = (stories: any[]) => stories.map(({ scheduled_at }) => scheduled_at.slice(5, 16))
const statesOf = (stories: any[]) => stories.map(({ state }) => state)
const daily = (from: string, until: string) => ({
  repeat: { weekdays: EVERY_DAY, times: ['09:00'], from: `2027-${from}`, until: `2027-${until}` },
})

describe('several channels', () => {
  it('makes one Story for each, or none', async () => {
    const { owner, channel, second, onBoth, schedule, trySchedule, all } = await newDealer()
    await schedule(120, { channel_id: second.id })
    const marketplace = await channelOf(owner, 'classified_a')
    const at = { scheduled_at: minute(60) }
    await trySchedule({ ...onBoth, scheduled_at: minute(120) }).expect(409)
    await trySchedule({ ...onBoth, ...at, channel_ids: [channel.id, marketplace.id] }).expect(422)
    await trySchedule({ ...onBoth, ...at, channel_ids: [] }).expect(422)
    await trySchedule({ ...onBoth, ...at, channel_id: channel.id }).expect(422)
    expect(await all()).toHaveLength(1)

    const twice = [channel.id, second.id, channel.id]
    const { items } = (await trySchedule({ ...onBoth, ...at, channel_ids: twice }).expect(201)).body
    const group_id = items[0].group_id
    expect(group_id).not.toBeNull()
    expect(items).toMatchObject([
      { channel_id: channel.id, group_id },
      { channel_id: second.id, group_id },
    ])
  })

  it('moves, redesigns and cancels them together, unless told to keep to one channel', async () => {
    const { owner, channel, second, onBoth, trySchedule, on } = await newDealer()
    await trySchedule({ ...onBoth, ...daily('03-02', '03-04') }).expect(201)
    const [first, middle, last] = await on(channel)
    const later = { scheduled_at: '2027-03-03T15:00:00Z', design: { headline: 'Both' }, scope: 'following' }
    await owner.patch(`/stories/${middle.id}`, later).expect(200)
    await owner.post(`/stories/${last.id}/cancel`).expect(200)
    await owner.patch(`/stories/${first.id}`, { design: { headline: 'Alone' }, all_channels: false }).expect(200)
    await owner.patch(`/stories/${first.id}`, { scheduled_at: '2027-03-02T20:00:00Z' }).expect(200)

    const lines = (stories: any[]) =>
      stories.map(({ scheduled_at, state, design }) => `${scheduled_at.slice(8, 16)} ${state} ${design.headline}`)
    const shared = ['03T15:00 scheduled Both', '04T15:00 cancelled Both']
    expect(lines(await on(channel))).toEqual(['02T20:00 scheduled Alone', ...shared])
    expect(lines(await on(second))).toEqual(['02T14:00 scheduled ', ...shared])
  })

  it('refuses a move that clashes on the other channel, and moves neither', async () => {
    const { owner, second, onBoth, schedule, all } = await newDealer()
    const story = await schedule(60, onBoth)
    await schedule(120, { channel_id: second.id })
    await owner.patch(`/stories/${story.id}`, { scheduled_at: minute(120) }).expect(409)
    expect((await all()).map(({ scheduled_at }: any) => scheduled_at)).toEqual([minute(60), minute(60), minute(120)])
  })

  it('lets each fail and recover by itself', async () => {
    const { owner, channel, second, onBoth, trySchedule, on } = await newDealer()
    await trySchedule({ ...onBoth, ...daily('03-02', '03-04') }).expect(201)
    await owner.post(`/channels/${second.id}/disconnect`).expect(200)
    const [cancelled, retried] = await on(second)
    await owner.post(`/stories/${cancelled.id}/cancel`).expect(200)
    await connectChannel(owner, 'social_b', { mode: 'manual' })
    await owner.post(`/stories/${retried.id}/retry`, { scheduled_at: '2027-03-03T20:00:00Z' }).expect(200)
    await owner.patch(`/stories/${retried.id}`, { scheduled_at: '2027-03-03T21:00:00Z' }).expect(200)

    expect(statesOf(await on(second))).toEqual(['cancelled', 'scheduled', 'failed'])
    expect(statesOf(await on(channel))).toEqual(['scheduled', 'scheduled', 'scheduled'])
    expect(timesOf(await on(channel))).toEqual(['03-02T14:00', '03-03T14:00', '03-04T14:00'])
  })
})

it('moves a series by its own period with some stopped, and Restore puts those at the new time', async () => {
  const { owner, channel, trySchedule, all } = await newDealer()
  const [first] = (await trySchedule(daily('03-02', '03-04')).expect(201)).body.items
  await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
  await connectChannel(owner, 'social_a', { mode: 'manual' })
  await owner.post(`/stories/${first.id}/retry`).expect(200)
  await owner.patch(`/stories/${first.id}`, { scheduled_at: '2027-03-03T14:00:00Z', scope: 'following' }).expect(200)
  expect(statesOf(await all())).toEqual(['scheduled', 'failed', 'failed'])

  await owner.post('/stories/restore', { channel_id: channel.id }).expect(200)
  expect(timesOf(await all('state=scheduled'))).toEqual(['03-03T14:00', '03-04T14:00', '03-05T14:00'])
})

it('lets two own pictures share a time, but not one picture twice', async () => {
  const { owner, trySchedule } = await newDealer()
  const picture = (photo_key: string) =>
    trySchedule({ vehicle_id: null, scheduled_at: minute(60), design: { template: 'own_picture', photo_key } })
  const key = await owner.addPhoto()
  await picture(key).expect(201)
  await picture(key).expect(409)
  await picture(await owner.addPhoto()).expect(201)
})

describe('quiet days', () => {
  it('are skipped by repeats and plans, and still take a Story that is put there', async () => {
    const { trySchedule, suggest, quieten } = await newDealer()
    await quieten('2027-03-05').expect(200)
    expect((await quieten('2027-03-03').expect(200)).body.dates).toEqual(['2027-03-03', '2027-03-05'])
    expect(timesOf(await suggest('from=2027-03-03&days=3'))).toEqual(['03-04T17:00'])

    const { body } = await trySchedule(daily('03-02', '03-04')).expect(201)
    expect(timesOf(body.items)).toEqual(['03-02T14:00', '03-04T14:00'])
    expect(body.on_quiet_days).toBe(1)
    const refused = await trySchedule(daily('03-03', '03-03')).expect(422)
    expect(refused.body.error.fields.repeat).toContain('quiet day')
    await trySchedule({ scheduled_at: '2027-03-03T14:00:00Z' }).expect(201)
    expect((await quieten('2027-03-03', false).expect(200)).body.dates).toEqual(['2027-03-05'])
  })

  it("are an owner's to set, from today to a year ahead, for their business alone", async () => {
    const { owner, quieten } = await newDealer()
    await quieten('2027-02-28').expect(422)
    await quieten('2028-03-02').expect(422)
    await quieten('2027-03-01').expect(200)
    const seller = await addSeller(owner)
    await quieten('2027-03-02', true, seller).expect(403)
    expect((await seller.get('/stories/quiet-days').expect(200)).body.dates).toEqual(['2027-03-01'])
    expect((await (await server.signUp()).get('/stories/quiet-days').expect(200)).body.dates).toEqual([])
  })
})

describe('a plan', () => {
  it('advertises no monthly payment before the dealer has chosen its terms', async () => {
    const { suggest } = await newDealer()
    const templates = (await suggest('from=2027-03-08&days=28')).map(({ design }: any) => design.template)
    expect(new Set(templates)).toEqual(new Set(['showroom', 'full_photo']))
  })

  it('fills four weeks on two channels with varied designs and photos, and keeps the last payment terms', async () => {
    const { owner, car, onBoth, schedule, suggest } = await newDealer()
    const photo_keys = [await owner.addPhoto(), await owner.addPhoto(), await owner.addPhoto()]
    await owner.patch(`/vehicles/${car.id}`, { photo_keys }).expect(200)
    const payment = { down_pct: 10, term_months: 36, monthly_rate_pct: 0.5 }
    await schedule(60, { design: { template: 'payment', payment } })

    const plan = await suggest('from=2027-03-08&days=28')
    const designs = plan.map(({ design }: any) => design)
    expect(plan).toHaveLength(28)
    expect(new Set(designs.map(({ template }: any) => template))).toEqual(
      new Set(['showroom', 'full_photo', 'gallery', 'payment']),
    )
    expect(new Set(designs.map(({ photo_key }: any) => photo_key))).toEqual(new Set([null, ...photo_keys.slice(1)]))
    expect(designs.find(({ template }: any) => template === 'payment').payment).toEqual(payment)

    const items = plan.map(({ scheduled_at, design }: any) => ({ vehicle_id: car.id, scheduled_at, design }))
    expect((await owner.post('/stories/batch', { ...onBoth, items }).expect(201)).body.items).toHaveLength(56)
    await owner.post('/stories/batch', { ...onBoth, items }).expect(409)
    expect(await suggest('from=2027-03-08&days=28')).toEqual([])
  })

  it('finds the news and the oldest car in a large stock', async () => {
    const { car, suggest } = await newDealer()
    const { _id, ...row } = (await Vehicle.findById(car.id).lean())!
    const dayAgo = (days: number) => new Date(Date.parse(START) - days * 86_400_000)
    const drop = { previous_price_cents: row.price_cents + 100, price_dropped_at: dayAgo(1) }
    await Vehicle.insertMany(
      Array.from({ length: 300 }, (_, age) => ({
        ...row,
        model: `Aged ${age}`,
        created_at: dayAgo(60 + age),
        ...(age === 150 && drop),
      })),
    )
    const plan = await suggest()
    expect(plan.slice(0, 3).map(({ vehicle, reason }: any) => `${vehicle.title} ${reason}`)).toEqual([
      'Toyota Corolla 2021 new_arrival',
      'Toyota Aged 150 2021 price_drop',
      'Toyota Aged 299 2021 longest_unshown',
    ])
  })
})

it('tells the owners once that the coming week is empty, and not when it has a Story', async () => {
  const empty = await newDealer()
  const planned = await newDealer()
  await planned.trySchedule({ scheduled_at: '2027-03-09T17:00:00Z' }).expect(201)
  await server.setClock('2027-03-03T14:00:00Z')
  expect(await empty.notices()).toEqual([])

  for (const day of ['04', '05', '06']) {
    await server.setClock(`2027-03-${day}T14:00:00Z`)
  }
  expect(await empty.notices()).toMatchObject([
    { body: expect.stringContaining('Sun, Mar 7'), target: { screen: 'fill_week', date: '2027-03-07' } },
  ])
  expect(await planned.notices()).toEqual([])
})
