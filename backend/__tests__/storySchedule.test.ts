import * as StoryService from '@/services/stories/StoryService'
import { word } from '@/lang/i18n'
import { channelOf, connectChannel } from './support/provider'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6]

const newDealer = async (business?: object) => {
  await server.setClock(START)
  return dealerOf(await server.signUp(business))
}
const timesOf = (stories: any[]) => stories.map(({ scheduled_at }) => scheduled_at.slice(5, 16))
const daily = (time: string, from: string, until: string) => ({
  repeat: { weekdays: EVERY_DAY, times: [time], from: `2027-${from}`, until: `2027-${until}` },
})

it('keeps the wall clock across a clock change, and moves a skipped time on by the gap', async () => {
  const { trySchedule } = await newDealer()
  expect(timesOf((await trySchedule(daily('09:00', '03-13', '03-14')).expect(201)).body.items)).toEqual([
    '03-13T14:00',
    '03-14T13:00',
  ])
  expect(timesOf((await trySchedule(daily('02:30', '03-14', '03-14')).expect(201)).body.items)).toEqual(['03-14T07:30'])
})

it("reads a repeat in the store's zone, and an instant by its own offset", async () => {
  const { trySchedule } = await newDealer({ time_zone: 'America/Sao_Paulo', country: 'BR', currency: 'BRL' })
  expect(timesOf((await trySchedule(daily('18:00', '03-02', '03-02')).expect(201)).body.items)).toEqual(['03-02T21:00'])
  expect(timesOf((await trySchedule({ scheduled_at: '2027-03-03T18:00:00-03:00' }).expect(201)).body.items)).toEqual([
    '03-03T21:00',
  ])
  await trySchedule({ scheduled_at: '2027-03-04T18:00:00' }).expect(422)
})

it('takes a time 10 minutes ahead and not a second less, and does not move a posted Story', async () => {
  const { owner, trySchedule, schedule } = await newDealer()
  expect((await trySchedule({ scheduled_at: '2027-03-01T12:09:59Z' }).expect(422)).body.error.code).toBe('too_soon')
  await trySchedule({ scheduled_at: '2028-03-01T12:00:01Z' }).expect(422)
  const { id } = await schedule(10)
  expect((await owner.patch(`/stories/${id}`, { scheduled_at: minute(9) }).expect(422)).body.error.code).toBe(
    'too_soon',
  )
  await server.setClock(minute(10))
  await owner.post(`/stories/${id}/confirm`).expect(200)
  await owner.patch(`/stories/${id}`, { scheduled_at: minute(60) }).expect(409)
  for (const action of ['cancel', 'retry', 'confirm', 'dismiss']) {
    await owner.post(`/stories/${id}/${action}`).expect(409)
  }
})

it('leaves out what is too soon, points out a Story nearby, and refuses the same car at the same time', async () => {
  const { owner, trySchedule, schedule, all } = await newDealer()
  const first = await schedule(24 * 60 + 20)
  const { body } = await trySchedule(daily('07:05', '03-01', '03-03')).expect(201)
  expect(body).toMatchObject({ left_out: 1, nearby: [first.scheduled_at], items: { length: 2 } })
  expect((await trySchedule(daily('07:05', '03-03', '03-05')).expect(409)).body.error.code).toBe('duplicate_story')
  await owner.patch(`/stories/${first.id}`, { scheduled_at: body.items[0].scheduled_at }).expect(409)
  expect((await trySchedule(daily('09:00', '03-01', '12-31')).expect(422)).body.error.message).toContain('at most 200')
  expect(await all()).toHaveLength(3)
})

it('needs a connected social channel, and a car of its own that has a photo and is not sold', async () => {
  const { owner, trySchedule, sell } = await newDealer()
  const refusal = async (fields: object, status: number) =>
    (await trySchedule({ scheduled_at: minute(60), ...fields }).expect(status)).body.error
  expect((await refusal({ channel_id: (await channelOf(owner, 'social_b')).id }, 409)).code).toBe('reconnect_required')
  expect(
    (await refusal({ channel_id: (await connectChannel(owner, 'classified_a', { mode: 'feed' })).id }, 422)).fields,
  ).toHaveProperty('channel_id')
  expect((await refusal({ vehicle_id: (await owner.addCar()).id }, 422)).message).toBe('Add a photo of the car first.')
  await refusal({ vehicle_id: (await (await server.signUp()).addCarWithPhoto()).id }, 404)
  expect(Object.keys((await refusal({ design: { template: 'price_drop' } }, 422)).fields)).toEqual(['design.template'])
  expect(Object.keys((await refusal({ design: { photo_key: await owner.addPhoto() } }, 422)).fields)).toEqual([
    'design.photo_key',
  ])
  await sell()
  expect((await refusal({}, 409)).code).toBe('already_sold')
})

it('moves, redesigns and cancels one Story or the rest of its series', async () => {
  const { owner, trySchedule, all } = await newDealer()
  const { items } = (await trySchedule(daily('09:00', '03-11', '03-14')).expect(201)).body
  await owner
    .patch(`/stories/${items[1].id}`, {
      scheduled_at: '2027-03-13T09:00:00-05:00',
      design: { headline: 'Weekend' },
      scope: 'following',
    })
    .expect(200)
  await owner.patch(`/stories/${items[0].id}`, { design: { show_price: false } }).expect(200)
  await owner.post(`/stories/${items[2].id}/cancel`, { scope: 'following' }).expect(200)

  const stories = await all()
  expect(timesOf(stories)).toEqual(['03-11T14:00', '03-13T14:00', '03-14T13:00', '03-15T13:00'])
  expect(stories.map(({ state, design }: any) => [state, design.headline, design.show_price])).toEqual([
    ['scheduled', '', false],
    ['scheduled', 'Weekend', true],
    ['cancelled', 'Weekend', true],
    ['cancelled', 'Weekend', true],
  ])
  expect(stories[3].history.map(({ kind }: any) => kind)).toEqual(['scheduled', 'moved', 'redesigned', 'cancelled'])
  expect(timesOf(await all('state=cancelled&order=latest'))).toEqual(['03-15T13:00', '03-14T13:00'])
  expect(timesOf(await all('from=2027-03-13T14:00:00Z&to=2027-03-14T13:00:00Z'))).toEqual(['03-13T14:00'])
})

it.each([
  [0, ['03-13T14:00', '03-14T13:00', '03-15T13:00']],
  [1, ['03-13T07:30', '03-14T13:00', '03-15T13:00']],
])('moves a 02:30 series to 09:00 from its Story %s, though the clocks skipped one 02:30', async (index, times) => {
  const { owner, trySchedule, all } = await newDealer()
  const { items } = (await trySchedule(daily('02:30', '03-13', '03-15')).expect(201)).body
  await owner
    .patch(`/stories/${items[index].id}`, { scheduled_at: `2027-${times[index]}:00Z`, scope: 'following' })
    .expect(200)
  expect(timesOf(await all())).toEqual(times)
})

it('gives a series its skipped 02:30 back in a zone that has one', async () => {
  const { owner, trySchedule, all } = await newDealer()
  await trySchedule(daily('02:30', '03-13', '03-14')).expect(201)
  await owner.patch('/business', { time_zone: 'America/Sao_Paulo' }).expect(200)
  expect(timesOf(await all())).toEqual(['03-13T05:30', '03-14T05:30'])
})

it('keeps Stories at their wall-clock time when the store changes its zone', async () => {
  const { owner, schedule, read, notices } = await newDealer()
  const story = await schedule(11 * 60)
  await owner.patch('/business', { time_zone: 'America/Los_Angeles' }).expect(200)
  expect((await read(story)).scheduled_at).toBe(minute(14 * 60))
  await server.setClock(minute(11 * 60))
  expect(await notices()).toEqual([])
  await server.setClock(minute(14 * 60))
  expect(await notices()).toMatchObject([{ kind: 'story_due' }])
})

it('proposes a week that is accepted in one request, all or none', async () => {
  const { owner, channel, all } = await newDealer()
  const cheaper = await owner.addCarWithPhoto({ model: 'Yaris' })
  await owner.patch(`/vehicles/${cheaper.id}`, { price_cents: 1_900_000, price_change: 'drop' }).expect(200)
  await owner.addCar({ model: 'No photo' })
  const propose = async () => (await owner.get(`/stories/suggestions?channel_id=${channel.id}`).expect(200)).body.items
  const week = await propose()
  expect(week).toHaveLength(14)
  expect(new Set(week.map(({ vehicle, reason }: any) => `${vehicle.title} ${reason}`))).toEqual(
    new Set(['Toyota Corolla 2021 new_arrival', 'Toyota Yaris 2021 price_drop']),
  )

  const items = week.map(({ vehicle, scheduled_at, template }: any) => ({
    vehicle_id: vehicle.id,
    scheduled_at,
    design: { template },
  }))
  await owner.post('/stories/batch', { channel_id: channel.id, items: [...items, items[0]] }).expect(409)
  expect(await all()).toEqual([])
  await owner.post('/stories/batch', { channel_id: channel.id, items }).expect(201)
  expect(await propose()).toEqual([])
})

it('counts the leads that a Story brought, each once', async () => {
  const { owner, car, schedule, all } = await newDealer()
  const [story] = [await schedule(60), await schedule(120)]
  const counts = async () => (await all()).map(({ lead_count }: any) => lead_count)
  expect(await counts()).toEqual([0, 0])
  for (const phone of ['2025550143', '(202) 555-0143', '2025550144']) {
    await server
      .visitor()
      .post(`/public/${owner.business.slug}/contacts`, {
        name: 'Vic Visitor',
        phone,
        vehicle_id: car.id,
        story_id: story.id,
      })
      .expect(201)
  }
  expect(await counts()).toEqual([2, 0])
  const [one, other] = (await owner.get('/leads')).body.items
  await owner.post(`/leads/${one.id}/merge`, { other_id: other.id }).expect(200)
  expect(await counts()).toEqual([1, 0])
  await owner.delete(`/leads/${one.id}`).expect(204)
  expect(await counts()).toEqual([0, 0])
})

it('shows and names a Story only within its business', async () => {
  const [{ owner, schedule }, rival] = [await newDealer(), await server.signUp()]
  const { id } = await schedule(60)
  await rival.get(`/stories/${id}`).expect(404)
  await rival.post(`/stories/${id}/cancel`).expect(404)
  expect((await rival.get('/stories')).body.items).toEqual([])
  expect(await StoryService.credit(rival.business.id, id)).toBeNull()
  expect(word({ language: 'en', business: owner.business }, (await StoryService.credit(owner.business.id, id))!)).toBe(
    'From the Story of Toyota Corolla 2021 on Social network A, Mon, Mar 1, 8:00 AM',
  )
})
