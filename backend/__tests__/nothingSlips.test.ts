import { addSeller } from './support/client'
import { enquire, itemsAt } from './support/enquiries'
import { addLead, bodiesOf, leadOf, moveLead, taskNotesOf, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

/** Monday 07:00 in New York. */
const NOW = '2027-03-01T12:00:00.000Z'
const IN_AN_HOUR = '2027-03-01T13:00:00.000Z'
const FRIDAY = '2027-03-05T15:00:00Z'

const openStore = async () => {
  await server.setClock(NOW)
  const owner = await server.signUp()
  await owner
    .put('/availability', { items: [{ weekday: 5, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }] })
    .expect(200)
  const book = async () =>
    (
      await server
        .visitor()
        .post(`/public/${owner.business.slug}/appointments`, {
          name: 'Vera Visitor',
          phone: '2025550143',
          kind: 'visit',
          starts_at: FRIDAY,
        })
        .expect(201)
    ).body
  return { owner, book, onlyLead: async () => (await itemsAt(owner, '/leads'))[0], car: await owner.addCar() }
}

it('confirming a booking does not put off a message that came meanwhile', async () => {
  const { owner, book, onlyLead } = await openStore()
  const { id } = await book()
  const visitor = await enquire(owner, { message: 'Do you take trade-ins?' })
  await visitor.write('Hello?').expect(201)
  await owner.patch(`/appointments/${id}`, { state: 'confirmed' }).expect(200)
  expect(await onlyLead()).toMatchObject({
    next_action_at: IN_AN_HOUR,
    next_action_note: 'Answer their enquiry',
  })
})

it('answering an enquiry does not put off a booking that came meanwhile', async () => {
  const { owner, book, onlyLead } = await openStore()
  await enquire(owner)
  await book()
  await owner.post('/messages', { thread_kind: 'lead', thread_id: (await onlyLead()).id, body: 'Yes' }).expect(201)
  expect(await onlyLead()).toMatchObject({
    next_action_at: IN_AN_HOUR,
    next_action_note: 'Confirm their booking',
  })
})

it('keeps an unanswered enquiry beside the latest news of a car', async () => {
  const { owner, car, onlyLead } = await openStore()
  await enquire(owner, { vehicle_id: car.id })
  await owner.patch(`/vehicles/${car.id}`, { price_cents: 2_000_000, price_change: 'drop' }).expect(200)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  expect(await taskNotesOf(owner, await onlyLead())).toEqual([
    expect.stringContaining('was sold'),
    'Answer their enquiry',
  ])
})

it('tells a lead when the car that a member booked them to drive is sold first', async () => {
  const { owner, car } = await openStore()
  const lead = await addLead(owner)
  await owner
    .post('/appointments', { lead_id: lead.id, kind: 'test_drive', starts_at: FRIDAY, vehicle_id: car.id })
    .expect(201)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  expect(await leadOf(owner, lead)).toMatchObject({
    next_action_at: NOW,
    next_action_note: expect.stringContaining('was sold'),
  })
})

it('takes a new reason for a lead that is lost already, and writes nothing for the same one', async () => {
  const { owner } = await openStore()
  const lead = await moveLead(owner, await addLead(owner), 'lost', { reason: 'Price too high' })
  for (const reason of ['Price too high', 'Bought elsewhere']) {
    expect((await moveLead(owner, lead, 'lost', { reason })).lost_reason).toBe(reason)
  }
  expect(bodiesOf(await timelineOf(owner, lead))).toEqual([
    'Reason for losing changed: Bought elsewhere',
    'Moved from New to Lost: Price too high',
  ])
})

it.each([0, 1])(
  'values a merged lead by the later of two proposals made in one instant (lead %i stays)',
  async (stays) => {
    const { owner, car } = await openStore()
    const leads = [await addLead(owner), await addLead(owner)]
    for (const [place, { id }] of leads.entries()) {
      await owner
        .post(`/leads/${id}/proposals`, { kind: 'cash', vehicle_id: car.id, price_cents: 1000 * (place + 1) })
        .expect(201)
    }
    expect(
      (await owner.post(`/leads/${leads[stays].id}/merge`, { other_id: leads[1 - stays].id }).expect(200)).body
        .value_cents,
    ).toBe(2000)
  },
)

it("reports a car sold with no buyer in the whole business's sales, and in no seller's or source's", async () => {
  const { owner, car } = await openStore()
  const seller = await addSeller(owner)
  await moveLead(owner, await addLead(owner), 'won', { vehicle_id: (await owner.addCar()).id, sale_price_cents: 1000 })
  await moveLead(owner, await addLead(owner), 'won', { sale_price_cents: 200 })
  await seller.post(`/vehicles/${car.id}/status`, { status: 'sold', sale_price_cents: 30 }).expect(200)
  const report = async (query = '', member = owner) =>
    (await member.get(`/reports/funnel?from=2027-03-01&to=2027-03-01${query}`).expect(200)).body

  expect(await report()).toMatchObject({
    total: { sales: 3, sales_cents: 1230 },
    by_seller: [{ sales: 2 }, { member_id: null, name: 'No seller', sales: 1, sales_cents: 30 }],
  })
  expect([(await report('&source=manual')).total.sales, (await report('', seller)).total.sales]).toEqual([2, 0])
  await owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  expect((await report()).total).toMatchObject({ sales: 2, sales_cents: 1200 })
})
