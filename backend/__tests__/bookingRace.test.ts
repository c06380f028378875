import { addDays, instantAt, wallClockOf, weekdayOf } from '@forecourt/rules'
import { clientOf, eventually, signUpAt } from './support/client'
import { spawnServer } from './support/process'
import { freshSettings } from './support/settings'

const nodes: Awaited<ReturnType<typeof spawnServer>>[] = []

afterAll(() => Promise.all(nodes.map((node) => node.stop())), 60_000)

it('gives one appointment to 200 bookings at once for overlapping times, over two server processes', async () => {
  const settings = freshSettings()
  nodes.push(await spawnServer(settings))
  nodes.push(await spawnServer(settings))
  const owner = await signUpAt(nodes[0]!.url, { time_zone: 'UTC' })
  const store = `/public/${owner.business.slug}`
  const date = addDays(wallClockOf(new Date(), 'UTC').date, 3)
  const minutes = ['00', '10', '20', '30', '40']
  await owner
    .put('/availability', {
      items: minutes.map((past) => ({
        weekday: weekdayOf(date),
        start_time: `10:${past}`,
        end_time: `11:${past}`,
        slot_minutes: 60,
      })),
    })
    .expect(200)
  const offered = () =>
    Promise.all(
      nodes.map(
        async ({ url }) =>
          (await clientOf(url).get(`${store}/slots`)).body.items.filter((slot: any) => slot.starts_at.startsWith(date))
            .length,
      ),
    )
  expect(await offered()).toEqual([5, 5])

  const answers = await Promise.all(
    Array.from({ length: 200 }, (_, visitor) =>
      clientOf(nodes[visitor % 2]!.url).post(`${store}/appointments`, {
        name: `Visitor ${visitor}`,
        phone: `${visitor < 100 ? 202 : 212}55501${String(visitor % 100).padStart(2, '0')}`,
        kind: 'visit',
        starts_at: instantAt({ date, time: `10:${minutes[visitor % 5]}` }, 'UTC').toISOString(),
      }),
    ),
  )

  expect(answers.filter(({ status }) => status === 201)).toHaveLength(1)
  expect(answers.filter(({ status, body }) => status === 409 && body.error.code === 'slot_taken')).toHaveLength(199)
  expect((await owner.get('/appointments')).body.items).toHaveLength(1)
  expect((await owner.get('/leads')).body.items).toHaveLength(1)
  await eventually(async () => expect(await offered()).toEqual([0, 0]))
}, 180_000)
