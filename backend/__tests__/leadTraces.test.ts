import mongoose from 'mongoose'
import { runDueJobs, startJobs, stopJobs } from '@/jobs'
import Mail from '@/models/Mail'
import Member from '@/models/Member'
import * as ReminderService from '@/services/leads/tasks/ReminderService'
import { addSeller, eventually, type TestMember } from './support/client'
import { enquire, itemsAt } from './support/enquiries'
import { addLead, planFollowUp } from './support/leads'
import { useServer } from './support/server'
import { dealerOf, START } from './support/stories'

const server = useServer()

const CUSTOMER = { name: 'Zelda Private', phone: '2025550143' }
const TRACES = /Zelda|2025550143|Secret/
const SLOT = '2027-03-01T15:00:00Z'
const TERMS = { price_cents: 2_000_000, down_cents: 0, term_months: 12, monthly_rate_pct: 1 }

const openStore = async () => {
  await server.setClock(START)
  const { owner, car, schedule } = await dealerOf(await server.signUp())
  const seller = await addSeller(owner)
  await owner.patch('/business', { lead_assignment: 'in_turn', booking_notice_email: true }).expect(200)
  await owner
    .put('/availability', { items: [{ weekday: 1, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }] })
    .expect(200)
  const visit = (path: string, fields: object) =>
    server
      .visitor()
      .post(`/public/${owner.business.slug}/${path}`, { ...CUSTOMER, ...fields })
      .expect(201)
  return { owner, seller, car, schedule, visit, book: () => visit('appointments', { kind: 'visit', starts_at: SLOT }) }
}

/** A seller's customer with everything that can hang off a lead, and the keyed requests that made some of it. */
const withEverything = async () => {
  const { owner, seller, car, schedule, visit, book } = await openStore()
  const story = await schedule(600)
  const visitor = await enquire(owner, { ...CUSTOMER, message: 'Secret wish', vehicle_id: car.id, story_id: story.id })
  await book()
  await visit('appraisals', { make: 'Secret', model: 'Car', year: 2015, mileage: 1, intent: 'sell' })
  const [lead] = await itemsAt(seller, '/leads')
  const rival = await server.signUp()
  await rival.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const requests: [string, object][] = [
    [`/leads/${lead.id}/activities`, { body: 'Secret note' }],
    [`/leads/${lead.id}/proposals`, { vehicle_id: car.id, ...TERMS }],
    [`/leads/${lead.id}/stage`, { stage: 'negotiating' }],
    ['/messages', { thread_kind: 'lead', thread_id: lead.id, body: 'Secret answer' }],
    ['/appointments', { lead_id: lead.id, kind: 'visit', starts_at: '2027-03-01T20:00:00Z' }],
    ['/partnerships', { vehicle_id: (await rival.addCar({ partner_eligible: true })).id, lead_id: lead.id }],
  ]
  const repeat = () =>
    Promise.all(
      requests.map(
        async ([path, body], key) => (await seller.post(path, body).set('Idempotency-Key', String(key))).status,
      ),
    )
  expect(await repeat()).toEqual([201, 201, 200, 201, 201, 201])
  await server.setClock('2027-03-01T14:00:00Z')
  return { owner, seller, rival, lead, story, visitor, repeat }
}
type Scene = Awaited<ReturnType<typeof withEverything>>

const LISTS = [
  '/leads',
  '/leads?q=zelda',
  '/leads?q=0143',
  '/leads?due=overdue',
  '/leads/board',
  '/appointments',
  '/appraisals',
  '/notifications',
  '/partnerships',
]

const expectNoTrace = async (member: TestMember, { lead, story }: Scene) => {
  for (const path of LISTS) {
    const { text } = await member.get(path).expect(200)
    expect([path, TRACES.test(text), text.includes(lead.id)]).toEqual([path, false, false])
  }
  expect((await member.get('/home')).body).toMatchObject({ appointments_today: 0, overdue_follow_ups: 0, new_leads: 0 })
  expect((await member.get('/reports/funnel?from=2027-01-01&to=2027-12-31')).body.total).toMatchObject({
    leads: 0,
    sales: 0,
  })
  expect((await member.get(`/stories/${story.id}`)).body.lead_count).toBe(0)
}

it.each<[string, (scene: Scene) => Promise<unknown>]>([
  [
    'reassigned',
    ({ owner, lead }) => owner.patch(`/leads/${lead.id}`, { assigned_member_id: owner.member.id }).expect(200),
  ],
  [
    "merged into a colleague's",
    async ({ owner, lead }) =>
      owner.post(`/leads/${(await addLead(owner)).id}/merge`, { other_id: lead.id }).expect(200),
  ],
  [
    'reassigned, and see-all then taken away',
    async ({ owner, seller, lead, repeat }) => {
      await owner.patch(`/members/${seller.member.id}`, { see_all: true }).expect(200)
      await owner.patch(`/leads/${lead.id}`, { assigned_member_id: owner.member.id }).expect(200)
      expect(await repeat()).not.toContain(403)
      await owner.patch(`/members/${seller.member.id}`, { see_all: false }).expect(200)
    },
  ],
])('a lead that has everything leaves its seller no trace when it is %s', async (_how, takeAway) => {
  const scene = await withEverything()
  const { owner, seller, visitor, story, repeat } = scene
  expect((await seller.get(`/stories/${story.id}`)).body.lead_count).toBe(1)
  await takeAway(scene)
  const { events } = await seller.listen()
  await visitor.write('Secret again').expect(201)
  const marker = await owner.addCar()
  await eventually(() => expect(events).toContainEqual({ type: 'vehicle.changed', data: { id: marker.id } }))

  expect(JSON.stringify(events)).not.toMatch(TRACES)
  await expectNoTrace(seller, scene)
  expect(await repeat()).toEqual(Array(6).fill(403))
  expect((await owner.get(`/stories/${story.id}`)).body.lead_count).toBe(1)
})

it('repeats the answer to a seller who added a lead for a colleague', async () => {
  const { owner, seller } = await openStore()
  const add = async () =>
    (
      await seller
        .post('/leads', { ...CUSTOMER, assigned_member_id: owner.member.id })
        .set('Idempotency-Key', 'once')
        .expect(201)
    ).body
  expect(await add()).toEqual(await add())
})

it("erases a merged lead that has everything from every collection, and keeps its sale and its partner's deal", async () => {
  const scene = await withEverything()
  const { owner, rival, lead, visitor, repeat } = scene
  const kept = await addLead(owner)
  await owner.post(`/leads/${kept.id}/merge`, { other_id: lead.id }).expect(200)
  await owner
    .post(`/leads/${kept.id}/stage`, { stage: 'won', vehicle_id: (await owner.addCar()).id, sale_price_cents: 500 })
    .expect(200)
  await owner.delete(`/leads/${kept.id}`).expect(204)
  await runDueJobs()

  // Live events last a minute, and a blanked reply keeps only ids.
  for (const model of Object.values(mongoose.models).filter(
    ({ modelName }) => !['Event', 'Receipt'].includes(modelName),
  )) {
    const stored = JSON.stringify(
      await model.collection
        .find({ $or: [{ business_id: owner.business.id }, { business_ids: owner.business.id }] })
        .toArray(),
    )
    expect([model.modelName, TRACES.test(stored), stored.includes(lead.id) || stored.includes(kept.id)]).toEqual([
      model.modelName,
      false,
      false,
    ])
  }
  expect(await repeat()).toEqual(Array(6).fill(404))
  await visitor.read().expect(401)
  expect(await itemsAt(rival, '/partnerships')).toHaveLength(1)
  expect((await owner.get('/reports/funnel?from=2027-01-01&to=2027-12-31')).body.total).toMatchObject({
    leads: 1,
    sales: 1,
    sales_cents: 500,
  })
})

it('withdraws waiting mail that names a customer: from a seller who loses them, and from all at an erasure', async () => {
  const { owner, seller, book } = await openStore()
  await stopJobs()
  try {
    await book()
    const [lead] = await itemsAt(seller, '/leads')
    const morningMail = async ({ member }: TestMember) =>
      ReminderService.sendMorningMail(
        (await Member.findOneAndUpdate({ _id: member.id }, { run_at: new Date(START) }).lean())!,
      )
    const waitingFor = () =>
      Promise.all(
        [owner, seller].map(({ member }) => Mail.countDocuments({ to: member.email, subject: /Zelda|Today/ })),
      )
    await planFollowUp(seller, lead, SLOT)
    await morningMail(seller)
    expect(await waitingFor()).toEqual([1, 2])

    await owner.patch(`/leads/${lead.id}`, { assigned_member_id: owner.member.id }).expect(200)
    await morningMail(owner)
    expect(await waitingFor()).toEqual([2, 0])
    await owner.delete(`/leads/${lead.id}`).expect(204)
    expect(await waitingFor()).toEqual([0, 0])
  } finally {
    startJobs()
  }
})
