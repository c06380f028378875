import { channelOf, useProviders } from './support/provider'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()
const newProvider = useProviders()
const DAY = 24 * 60
const at = (minutes: number) => server.setClock(minute(minutes))

const newDealer = async () => {
  await server.setClock(START)
  const provider = await newProvider()
  const dealer = await dealerOf(await server.signUp(), provider)
  const { owner, car, channel } = dealer
  return {
    ...dealer,
    provider,
    undoSale: () => owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200),
    restore: async () => (await owner.post('/stories/restore', { channel_id: channel.id }).expect(200)).body,
  }
}

it('offers new times to the Stories whose time of day has passed in a zone further east, and posts none of them', async () => {
  const { owner, provider, schedule, read, notices, restore } = await newDealer()
  // 07:00 in New York is 12:00 in Lisbon, so 08:00 and 11:30 have passed there, and 18:00 has not.
  const [morning, justNow, evening] = [await schedule(60), await schedule(270), await schedule(660)]
  await owner.patch('/business', { time_zone: 'Europe/Lisbon' }).expect(200)
  await at(1)
  expect([await read(morning), await read(justNow), await read(evening)]).toMatchObject([
    { state: 'failed', error_code: 'zone_changed' },
    { state: 'failed', error_code: 'zone_changed' },
    { state: 'scheduled', scheduled_at: '2027-03-01T18:00:00.000Z' },
  ])
  expect(provider.view().live).toEqual({})
  expect(await notices()).toMatchObject([{ body: '2 Stories need a new time, since the time zone changed.' }])
  expect(await channelOf(owner)).toMatchObject({ stopped_stories: 2, stopped_by: 'zone_changed' })
  expect((await restore()).too_late).toMatchObject([
    { story: { id: morning.id }, suggested_at: '2027-03-02T08:00:00.000Z' },
    { story: { id: justNow.id }, suggested_at: '2027-03-02T11:30:00.000Z' },
  ])
})

it('leaves a Story that is minutes away alone when the new zone keeps the same time', async () => {
  const { owner, schedule, read } = await newDealer()
  const story = await schedule(10)
  await at(5)
  await owner.patch('/business', { time_zone: 'America/Toronto' }).expect(200)
  await at(10)
  expect((await read(story)).state).toBe('posted')
})

describe('undoing a sale', () => {
  it('lets the Stories that the sale cancelled be restored, but not one that a member cancelled', async () => {
    const { owner, schedule, read, sell, undoSale, restore } = await newDealer()
    const [passed, ahead, unwanted] = [await schedule(10), await schedule(DAY + 60), await schedule(2 * DAY)]
    await owner.post(`/stories/${unwanted.id}/cancel`).expect(200)
    await sell()
    await at(30)
    await undoSale()
    expect(await channelOf(owner)).toMatchObject({ stopped_stories: 2, stopped_by: 'sale_undone' })
    expect(await restore()).toMatchObject({ restored: 1, too_late: [{ story: { id: passed.id } }] })
    await at(DAY + 60)
    expect([(await read(ahead)).state, (await read(unwanted)).state]).toEqual(['posted', 'cancelled'])
  })

  it('never brings back a Sold Story, however often the car is sold', async () => {
    const { schedule, read, sell, undoSale } = await newDealer()
    await sell()
    const announcement = await schedule(DAY, { design: { template: 'sold' } })
    await undoSale()
    await sell()
    await undoSale()
    expect((await read(announcement)).state).toBe('cancelled')
  })

  it('does not post again a Story whose try went live while its provider could not be asked', async () => {
    const { owner, provider, schedule, read, sell, undoSale } = await newDealer()
    provider.script({
      failures: [
        { method: 'PUT', status: 503, takes_effect: true },
        { method: 'GET', path: '/stories', status: 400 },
      ],
    })
    const story = await schedule(10)
    await at(10)
    await sell()
    await at(11)
    await undoSale()
    await at(11)
    provider.script({ failures: [] })
    await owner.post(`/stories/${story.id}/retry`).expect(200)
    await at(12)
    expect([(await read(story)).state, provider.callsFor(story.id).lastIndexOf('PUT')]).toEqual(['posted', 0])
  })
})

it('posts a Story with no car, and one of a sold car, once each after a try that went live with an error', async () => {
  const { owner, provider, schedule, read, sell } = await newDealer()
  const design = { template: 'own_picture', photo_key: await owner.addPhoto() }
  const ownPicture = await schedule(10, { vehicle_id: undefined, design })
  await sell()
  const sold = await schedule(10, { design: { template: 'sold' } })
  provider.script({ failures: [{ method: 'PUT', status: 503, takes_effect: true }] })
  await at(10)
  await at(11)
  for (const story of [ownPicture, sold]) {
    expect([(await read(story)).state, provider.callsFor(story.id)]).toEqual(['posted', ['PUT', 'GET']])
  }
})
