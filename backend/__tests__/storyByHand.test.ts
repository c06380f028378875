import { connectChannel, useProviders } from './support/provider'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()
const newProvider = useProviders()
const DAY = 24 * 60
const at = (minutes: number) => server.setClock(minute(minutes))

const newDealer = async () => {
  await server.setClock(START)
  const dealer = await dealerOf(await server.signUp())
  const { owner, car } = dealer
  return {
    ...dealer,
    reprice: (price_cents: number) => owner.patch(`/vehicles/${car.id}`, { price_cents }).expect(200),
    confirm: async ({ id }: { id: string }) => (await owner.post(`/stories/${id}/confirm`).expect(200)).body,
  }
}

it("keeps the reminder's picture and text when the price is lowered before the confirmation", async () => {
  const { schedule, reprice, confirm } = await newDealer()
  const [story, untouched] = [await schedule(10), await schedule(11)]
  await at(11)
  const { artwork_url } = await confirm(untouched)
  await reprice(1_990_000)
  expect(await confirm(story)).toMatchObject({ artwork_url, caption: expect.stringContaining('$21,900') })
})

it.each([
  ['before', 5],
  ['after', 10],
])('keeps the picture that was last shared, %s its time', async (_when, minutes) => {
  const { owner, schedule, reprice, confirm } = await newDealer()
  const story = await schedule(10)
  await at(minutes)
  await reprice(2_090_000)
  await owner.post(`/stories/${story.id}/share`).expect(200)
  await reprice(1_990_000)
  expect((await confirm(story)).caption).toContain('$20,900')
  await owner.post(`/stories/${story.id}/share`).expect(409)
})

it('can be confirmed after it was missed, as posted at its own time', async () => {
  const { owner, schedule, read, confirm } = await newDealer()
  const story = await schedule(10)
  await at(10)
  await at(2 * DAY)
  expect((await read(story)).error_code).toBe('missed')
  expect(await confirm(story)).toMatchObject({ state: 'posted', posted_at: minute(10), error: null })
  expect((await owner.get('/home')).body.failed_publications).toBe(0)
})

it('moves to the day on which it was confirmed, when that is early, and reminds nobody', async () => {
  const { schedule, confirm, notices } = await newDealer()
  const story = await schedule(3 * DAY)
  await at(30)
  expect(await confirm(story)).toMatchObject({ scheduled_at: minute(30), posted_at: minute(30) })
  await at(3 * DAY)
  expect((await notices()).filter(({ kind }: any) => kind === 'story_due')).toEqual([])
})

it("keeps the mode that it was posted by, whatever its channel's is now", async () => {
  const { owner, schedule, read, confirm } = await newDealer()
  const byHand = await confirm(await schedule(10))
  await (await newProvider()).connect(owner)
  const automatic = await schedule(20)
  await at(20)
  expect((await read(byHand)).channel.mode).toBe('manual')
  await connectChannel(owner, 'social_a', { mode: 'manual' })
  expect(await read(automatic)).toMatchObject({ state: 'posted', channel: { mode: 'connector' } })
})

it('says that its car was deleted', async () => {
  const { owner, car, schedule, read } = await newDealer()
  const story = await schedule(10)
  await owner.delete(`/vehicles/${car.id}`).expect(204)
  expect([story.vehicle_deleted, await read(story)]).toMatchObject([
    false,
    { state: 'cancelled', vehicle_deleted: true },
  ])
})
