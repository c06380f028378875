import * as VisitService from '@/services/stories/VisitService'
import { addSeller } from './support/client'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()
const MARCH = '/stories/results?from=2027-03-01&to=2027-03-31'

it('adds up visits, leads and sales by Story, design, weekday and hour, and a seller counts only their own', async () => {
  await server.setClock(START)
  const { owner, car, schedule, read } = await dealerOf(await server.signUp())
  const [sam, tess] = [await addSeller(owner), await addSeller(owner, 'Tess Trader')]
  const monday = await schedule(60)
  // 23:00 on Tuesday in New York, which is Wednesday in UTC.
  const tuesday = await schedule(40 * 60, { design: { template: 'full_photo' } })
  await schedule(10 * 24 * 60)
  for (const [story, visits] of [
    [monday, 3],
    [tuesday, 1],
  ]) {
    await server.setClock(story.scheduled_at)
    await owner.post(`/stories/${story.id}/confirm`).expect(200)
    for (let visit = 0; visit < visits; visit += 1) {
      await VisitService.count(story.id)
    }
  }
  for (const phone of ['2025550143', '2025550144']) {
    const enquiry = { name: 'Vic Visitor', phone, vehicle_id: car.id, story_id: tuesday.id }
    await server.visitor().post(`/public/${owner.business.slug}/contacts`, enquiry).expect(201)
  }
  const [buyer] = (await owner.get('/leads')).body.items
  await owner.patch(`/leads/${buyer.id}`, { assigned_member_id: sam.member.id }).expect(200)
  await server.setClock(minute(45 * 60))
  await sam.post(`/vehicles/${car.id}/status`, { status: 'sold', lead_id: buyer.id }).expect(200)

  const ofMonday = { stories: 1, visits: 3, leads: 0, sales: 0 }
  const ofTuesday = { stories: 1, visits: 1, leads: 2, sales: 1 }
  expect((await owner.get(MARCH).expect(200)).body).toMatchObject({
    totals: { stories: 2, visits: 4, leads: 2, sales: 1 },
    by_design: [
      { template: 'showroom', ...ofMonday },
      { template: 'full_photo', ...ofTuesday },
    ],
    by_weekday: [
      { weekday: 1, ...ofMonday },
      { weekday: 2, ...ofTuesday },
    ],
    by_hour: [
      { hour: 8, ...ofMonday },
      { hour: 23, ...ofTuesday },
    ],
    best: [{ id: tuesday.id }, { id: monday.id }],
  })
  expect(await read(tuesday)).toMatchObject({ visit_count: 1, lead_count: 2, sale_count: 1 })
  expect((await sam.get(MARCH)).body.totals).toEqual({ stories: 2, visits: 4, leads: 1, sales: 1 })
  expect((await tess.get(MARCH)).body.totals).toEqual({ stories: 2, visits: 4, leads: 0, sales: 0 })
  expect((await (await server.signUp()).get(MARCH)).body.totals.stories).toBe(0)
  expect((await owner.get('/stories/results?from=2027-03-02&to=2027-03-02')).body.totals).toEqual(ofTuesday)
})

it('refuses a period that runs backwards or is longer than a year', async () => {
  const owner = await server.signUp()
  await owner.get('/stories/results?from=2027-03-02&to=2027-03-01').expect(422)
  await owner.get('/stories/results?from=2025-03-01&to=2027-03-01').expect(422)
})
