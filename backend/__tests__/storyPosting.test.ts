import * as BusinessService from '@/services/accounts/BusinessService'
import { addSeller, eventually } from './support/client'
import { channelOf, useProviders } from './support/provider'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()
const newProvider = useProviders()
const DAY = 24 * 60

const newDealer = async () => {
  await server.setClock(START)
  const provider = await newProvider()
  const dealer = await dealerOf(await server.signUp(), provider)
  return {
    ...dealer,
    provider,
    failedOnHome: async () => (await dealer.owner.get('/home').expect(200)).body.failed_publications,
  }
}
const at = (minutes: number) => server.setClock(minute(minutes))
const PUT_503 = { method: 'PUT', status: 503 } as const

it('posts a Story once, at its time, with its link and caption', async () => {
  const { owner, provider, car, schedule, read } = await newDealer()
  const story = await schedule(30, { design: { headline: 'One owner' } })
  const { socket, events } = await owner.listen()
  await at(29)
  expect(provider.callsFor(story.id)).toEqual([])
  await at(30)
  await at(90)
  const posted = await read(story)
  expect(provider.callsFor(story.id)).toEqual(['PUT'])
  expect(posted).toMatchObject({ state: 'posted', external_id: 'stand-in-1', posted_at: minute(30), error: null })
  expect(provider.liveBody(story.id)).toEqual({
    image_url: posted.artwork_url,
    link: `${car.storefront_url}?story=${story.id}`,
    caption: 'One owner\nToyota Corolla 2021 · 38,400 mi · $21,900',
  })
  await eventually(() =>
    expect(events).toContainEqual({ type: 'story.state', data: { id: story.id, state: 'posted' } }),
  )
  socket.close()
})

it('tries at 0, +1, +6 and +21 minutes, asking before each and after the last, and then fails with the reason', async () => {
  const { owner, provider, schedule, read, notices, failedOnHome } = await newDealer()
  provider.script({ failures: [PUT_503] })
  const story = await schedule(10)
  for (const [now, next] of [
    [10, 11],
    [11, 16],
    [16, 31],
  ] as const) {
    await at(now)
    await at(next - 0.01)
    expect(await read(story)).toMatchObject({ state: 'scheduled', next_attempt_at: minute(next) })
  }
  await at(31)
  expect(provider.callsFor(story.id)).toEqual(['PUT', 'GET', 'PUT', 'GET', 'PUT', 'GET', 'PUT', 'GET'])
  expect(await read(story)).toMatchObject({
    state: 'failed',
    error: 'The provider is having trouble (error 503).',
    next_attempt_at: null,
    history: { length: 5 },
  })
  expect([await failedOnHome(), await notices()]).toMatchObject([1, [{ target: { screen: 'story', id: story.id } }]])
  await at(55)
  expect(provider.callsFor(story.id)).toHaveLength(8)

  provider.script({ failures: [] })
  await owner.post(`/stories/${story.id}/retry`).expect(200)
  await at(55)
  expect([(await read(story)).state, provider.callsFor(story.id).slice(8), await failedOnHome()]).toEqual([
    'posted',
    ['GET', 'PUT'],
    0,
  ])
})

it.each([503, 429, 'drop'] as const)('stays connected after one %s, and posts at the first retry', async (status) => {
  const { owner, provider, schedule, read } = await newDealer()
  provider.script({ failures: [{ status, times: 1 }] })
  const story = await schedule(10)
  await at(10)
  expect((await channelOf(owner)).state).toBe('connected')
  await at(11)
  expect([(await read(story)).state, provider.callsFor(story.id)]).toEqual(['posted', ['PUT', 'GET', 'PUT']])
})

describe('never twice', () => {
  it('sends nothing while the provider cannot say what became of a try', async () => {
    const { provider, schedule, read } = await newDealer()
    provider.script({
      failures: [
        { ...PUT_503, takes_effect: true },
        { method: 'GET', status: 500, times: 1 },
      ],
    })
    const story = await schedule(10)
    for (const minutes of [10, 11, 16]) {
      await at(minutes)
    }
    expect([(await read(story)).state, provider.callsFor(story.id)]).toEqual(['posted', ['PUT', 'GET', 'GET']])
  })

  it.each([
    [false, 'failed'],
    [true, 'posted'],
  ])('does not repeat a refusal; one that took effect (%s) is %s', async (takes_effect, state) => {
    const { provider, schedule, read } = await newDealer()
    provider.script({ failures: [{ method: 'PUT', status: 400, message: 'Caption too long', takes_effect }] })
    const story = await schedule(10)
    await at(10)
    expect(await read(story)).toMatchObject({
      state,
      error: takes_effect ? null : 'The provider refused: Caption too long',
    })
    await at(40)
    expect(provider.callsFor(story.id).filter((method) => method === 'PUT')).toHaveLength(1)
  })

  it.each(['disconnected', 'connected elsewhere', 'down for hours'])(
    'asks the provider that had the try, though the channel is then %s',
    async (change) => {
      const { owner, channel, provider, schedule, read } = await newDealer()
      const other = await newProvider()
      provider.script({ failures: [{ ...PUT_503, takes_effect: true }] })
      const story = await schedule(10)
      await at(10)
      await {
        disconnected: () => owner.post(`/channels/${channel.id}/disconnect`),
        'connected elsewhere': () => other.connect(owner),
      }[change]?.()
      await at(change === 'down for hours' ? 400 : 11)
      expect([(await read(story)).state, provider.callsFor(story.id), other.callsFor(story.id)]).toEqual([
        'posted',
        ['PUT', 'GET'],
        [],
      ])
    },
  )

  it('asks by the new secret once a revoked channel is reconnected', async () => {
    const { owner, provider, schedule, read } = await newDealer()
    provider.script({ failures: [{ ...PUT_503, takes_effect: true }] })
    const story = await schedule(10)
    await at(10)
    provider.script({ secret: 'a new secret' })
    await at(11)
    expect((await read(story)).error_code).toBe('access_lost')
    await provider.connect(owner)
    await at(12)
    expect((await read(story)).state).toBe('posted')
  })
})

describe('stopping a Story whose last try is unconfirmed', () => {
  const withLiveTry = async () => {
    const dealer = await newDealer()
    dealer.provider.script({ failures: [{ ...PUT_503, takes_effect: true, times: 1 }] })
    const repeat = { weekdays: [1, 2], times: ['07:10'], from: '2027-03-01', until: '2027-03-02' }
    const [story, next] = (await dealer.trySchedule({ repeat }).expect(201)).body.items
    await at(10)
    return { ...dealer, story, next }
  }
  const kindsOf = ({ history }: any) => history.map(({ kind }: any) => kind)

  it('asks before a cancel, which answers alike when repeated and still reaches the rest of the series', async () => {
    const { owner, story, next, read, notices } = await withLiveTry()
    const cancel = async () =>
      (
        await owner
          .post(`/stories/${story.id}/cancel`, { scope: 'following' })
          .set('Idempotency-Key', 'once')
          .expect(200)
      ).body
    const answer = await cancel()
    expect(kindsOf(answer)).toEqual(['scheduled', 'attempt_failed', 'posted'])
    expect([await cancel(), (await read(next)).state, await notices()]).toEqual([answer, 'cancelled', []])
  })

  it('asks before a disconnect, whose notice counts only what it stops', async () => {
    const { owner, channel, story, read, notices } = await withLiveTry()
    expect((await owner.post(`/channels/${channel.id}/disconnect`).expect(200)).body.stopped_stories).toBe(1)
    expect(kindsOf(await read(story))).toEqual(['scheduled', 'attempt_failed', 'posted'])
    expect(await notices()).toMatchObject([{ body: expect.stringContaining('1 Story will not go out') }])
  })

  it('cancels all the same when the provider does not answer, and says so if it then proves live', async () => {
    const { owner, provider, story, read, notices } = await withLiveTry()
    provider.script({ delay_ms: 7000 })
    expect((await owner.post(`/stories/${story.id}/cancel`).expect(200)).body.state).toBe('cancelled')
    provider.script({ delay_ms: 0 })
    await at(10)
    await eventually(async () =>
      expect([await read(story), await notices()]).toMatchObject([
        { state: 'posted' },
        [{ body: expect.stringContaining('did go out after all') }],
      ]),
    )
  }, 30_000)

  it('looks once more at a try that was never answered, which a slow provider may finish after the sale', async () => {
    const { provider, schedule, read, sell } = await newDealer()
    provider.script({
      failures: [
        { method: 'PUT', status: 'drop', takes_effect: true },
        { method: 'GET', status: 404, times: 1 },
      ],
    })
    const story = await schedule(10)
    await at(10)
    await sell()
    await at(10)
    expect((await read(story)).state).toBe('cancelled')
    await at(11)
    expect([(await read(story)).state, provider.callsFor(story.id)]).toEqual(['posted', ['PUT', 'GET', 'GET']])
  })
})

it('shows what a provider says of its own trouble', async () => {
  const { provider, schedule, read } = await newDealer()
  provider.script({ failures: [{ ...PUT_503, message: 'Back at noon' }] })
  const story = await schedule(10)
  await at(10)
  expect((await read(story)).error).toBe('The provider is having trouble (error 503). It says: Back at noon')
})

it('leaves a channel in error when a check that began before the denial passes after it', async () => {
  const { owner, channel, provider, schedule } = await newDealer()
  await schedule(10)
  provider.script({ delay_ms: 2000, failures: [{ method: 'PUT', status: 403 }] })
  const checking = owner.post(`/channels/${channel.id}/check`).then()
  await eventually(() => expect(provider.callsFor('/status')).toHaveLength(2))
  provider.script({ delay_ms: 0 })
  await Promise.all([at(10), checking])
  expect((await channelOf(owner)).state).toBe('error')
})

describe.each(['sold', 'cancelled'])('a Story that is %s', (how) => {
  const stop = (dealer: Awaited<ReturnType<typeof newDealer>>, story: any) =>
    how === 'sold' ? dealer.sell() : dealer.owner.post(`/stories/${story.id}/cancel`).expect(200)

  it.each([
    [false, 'cancelled'],
    [true, 'posted'],
  ])('while waiting for a retry, the earlier try live: %s', async (takes_effect, state) => {
    const dealer = await newDealer()
    dealer.provider.script({ failures: [{ ...PUT_503, takes_effect, times: 1 }] })
    const story = await dealer.schedule(10)
    await at(10)
    await stop(dealer, story)
    await at(11)
    expect((await dealer.read(story)).state).toBe(state)
    expect(dealer.provider.callsFor(story.id).lastIndexOf('PUT')).toBe(0)
  })

  it.each([
    [[PUT_503], 'cancelled'],
    [[], 'posted'],
  ])('while a try is in flight, which meets %j', async (failures, state) => {
    const dealer = await newDealer()
    dealer.provider.script({ hold: true, failures })
    const story = await dealer.schedule(10)
    const running = at(10).then()
    await eventually(() => expect(dealer.provider.callsFor(story.id)).toEqual(['PUT']))
    await stop(dealer, story)
    dealer.provider.script({ hold: false, failures: [] })
    await running
    await at(11)
    expect((await dealer.read(story)).state).toBe(state)
    expect(dealer.provider.callsFor(story.id).lastIndexOf('PUT')).toBe(0)
  })
})

it('posts what is 5 minutes overdue, and fails what is hours overdue as missed, in one notice', async () => {
  const { owner, provider, schedule, all, notices } = await newDealer()
  for (const minutes of [10, 20, 30, 365]) {
    await schedule(minutes)
  }
  await at(370)
  expect((await all()).map(({ state, error_code }: any) => error_code ?? state)).toEqual([
    'missed',
    'missed',
    'missed',
    'posted',
  ])
  expect(Object.keys(provider.view().live)).toHaveLength(1)
  expect(await notices()).toMatchObject([{ body: '3 Stories missed their time. Give them a new one.' }])
  expect(await server.mailTo(owner.member.email)).toMatchObject([{ subject: expect.stringContaining('3 Stories') }])
})

it('tells of Stories that are refused together in one notice, and dismisses one or all', async () => {
  const { owner, provider, schedule, notices, failedOnHome } = await newDealer()
  provider.script({ failures: [{ method: 'PUT', status: 400 }] })
  const [first] = [await schedule(10), await schedule(11), await schedule(12)]
  await at(12)
  expect([await notices(), await server.mailTo(owner.member.email)]).toMatchObject([
    [{ body: '3 Stories could not be posted.' }],
    { length: 1 },
  ])
  await owner.post(`/stories/${first.id}/dismiss`).expect(200)
  expect(await failedOnHome()).toBe(2)
  expect([(await owner.post('/stories/dismiss').expect(200)).body, await failedOnHome()]).toEqual([{ dismissed: 2 }, 0])
})

it('finds a revoked channel within the hour, fails its Stories in one notice, and restores them after a reconnect', async () => {
  const { owner, channel, provider, schedule, trySchedule, all, notices, failedOnHome } = await newDealer()
  const [late] = [await schedule(DAY), await schedule(DAY + 120), await schedule(DAY + 240)]
  provider.script({ revoked: true })
  await at(60)
  expect(await channelOf(owner)).toMatchObject({ state: 'error', scheduled_stories: 0, stopped_stories: 3 })
  expect([await failedOnHome(), await notices(), await server.mailTo(owner.member.email)]).toMatchObject([
    3,
    [{ body: expect.stringContaining('3 Stories will not go out') }],
    { length: 1 },
  ])
  await trySchedule({ scheduled_at: minute(2 * DAY) }).expect(409)
  await owner.post('/stories/restore', { channel_id: channel.id }).expect(409)

  await at(DAY + 30)
  provider.script({ revoked: false })
  await provider.connect(owner)
  const { body } = await owner.post('/stories/restore', { channel_id: channel.id }).expect(200)
  expect(body).toMatchObject({ restored: 2, too_late: [{ story: { id: late.id }, suggested_at: minute(2 * DAY) }] })
  const times = [{ id: late.id, scheduled_at: minute(2 * DAY) }]
  expect((await owner.post('/stories/restore', { channel_id: channel.id, times }).expect(200)).body).toEqual({
    restored: 1,
    too_late: [],
  })
  await at(DAY + 120)
  expect((await all()).map(({ state }: any) => state)).toEqual(['posted', 'scheduled', 'scheduled'])
})

it.each(['disconnected', 'plan_locked', 'access_lost'])(
  "fails a channel's Stories at once, in one notice, when it is %s",
  async (error_code) => {
    const { owner, provider, schedule, all, notices } = await newDealer()
    const { id } = await provider.connect(owner, 'social_b')
    for (const minutes of [10, 11, DAY]) {
      await schedule(minutes, { channel_id: id })
    }
    if (error_code === 'access_lost') {
      provider.script({ revoked: true })
      await at(11)
    } else {
      await (error_code === 'disconnected'
        ? owner.post(`/channels/${id}/disconnect`).expect(200)
        : BusinessService.update(owner.business.id, { plan: 'free' }))
    }
    expect([await all(), await notices()]).toMatchObject([
      Array(3).fill({ state: 'failed', error_code }),
      [{ kind: 'stories_stopped' }],
    ])
  },
)

it('lets a provider that hangs delay no other', async () => {
  const [slow, quick] = [await newDealer(), await newDealer()]
  slow.provider.script({ hold: true })
  const items = Array.from({ length: 150 }, (_, index) => ({
    vehicle_id: slow.car.id,
    scheduled_at: minute(10 + index / 1000),
  }))
  await slow.owner.post('/stories/batch', { channel_id: slow.channel.id, items }).expect(201)
  const story = await quick.schedule(11)
  const running = at(11).then()
  await eventually(async () => expect((await quick.read(story)).state).toBe('posted'))
  slow.provider.script({ hold: false })
  await running
  expect(slow.provider.view().calls.filter(({ method }) => method === 'PUT')).toHaveLength(150)
})

it('stops the Stories of a car that loses its last photo, until it has one again', async () => {
  const { owner, car, schedule, read, notices } = await newDealer()
  const story = await schedule(30)
  await owner.patch(`/vehicles/${car.id}`, { photo_keys: [] }).expect(200)
  expect([await read(story), await notices()]).toMatchObject([
    { state: 'failed', error_code: 'no_photo', artwork_url: null },
    { length: 1 },
  ])
  await owner.post(`/stories/${story.id}/retry`).expect(422)
  await owner.patch(`/vehicles/${car.id}`, { photo_keys: [await owner.addPhoto()] }).expect(200)
  await at(30)
  expect((await read(story)).state).toBe('posted')
  await owner.delete(`/vehicles/${car.id}`).expect(204)
  expect((await read(story)).artwork_url).not.toBeNull()
})

it('reminds whoever scheduled a Story by hand, or their successor, and counts it posted only when they confirm', async () => {
  await server.setClock(START)
  const { owner, schedule, read, notices } = await dealerOf(await server.signUp())
  const [leaver, successor] = [await addSeller(owner), await addSeller(owner, 'Sue Successor')]
  const [done, forgotten] = [await schedule(10, {}, leaver), await schedule(20, {}, leaver)]
  await owner.delete(`/members/${leaver.member.id}?successor_id=${successor.member.id}`).expect(204)
  await at(10)
  expect(await read(done)).toMatchObject({ state: 'scheduled', awaiting_confirmation: true, next_attempt_at: null })
  expect([await notices(), await notices(successor)]).toMatchObject([
    [],
    [{ kind: 'story_due', target: { id: done.id } }],
  ])
  expect((await server.mailTo(successor.member.email)).at(-1)).toMatchObject({
    attachments: ['story.jpg'],
    text: expect.stringContaining('$21,900'),
  })
  expect((await successor.post(`/stories/${done.id}/confirm`).expect(200)).body).toMatchObject({
    state: 'posted',
    awaiting_confirmation: false,
  })

  await at(DAY + 19)
  expect((await read(forgotten)).awaiting_confirmation).toBe(true)
  await at(DAY + 20)
  expect(await read(forgotten)).toMatchObject({ state: 'failed', error_code: 'missed' })
})
