import { addSeller, CAR } from './support/client'
import { enquire, itemsAt } from './support/enquiries'
import {
  addLead,
  addTask,
  leadOf,
  listOf,
  makeContact,
  monthReport,
  moveLead,
  namesFor,
  noticesOf,
  taskNotesOf,
  totalsOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const MARCH = '2027-03-10T15:00:00Z'
const APRIL = '2027-04-10T15:00:00Z'

const inMarch = async () => {
  await server.setClock(MARCH)
  const owner = await server.signUp()
  return { owner, seller: await addSeller(owner, 'Alex Seller'), car: await owner.addCar() }
}

/** A customer whom Alex sold a car to for 19,000 in March. It is April now. */
const withBuyer = async () => {
  const { owner, seller, car } = await inMarch()
  const buyer = await moveLead(seller, await addLead(seller), 'won', {
    vehicle_id: car.id,
    sale_price_cents: 1_900_000,
  })
  const march = await monthReport(owner, '03')
  await server.setClock(APRIL)
  return { owner, seller, car, buyer, march }
}

/** A customer who asked in March, was answered in 20 minutes, and was lost. It is April now. */
const withLoss = async (reason = 'Price too high') => {
  const { owner, seller, car } = await inMarch()
  const lead = await makeContact(owner, { vehicle_id: car.id })
  await server.setClock('2027-03-10T15:20:00Z')
  await owner.post(`/leads/${lead.id}/activities`, { kind: 'call', body: 'Spoke' }).expect(201)
  await addTask(owner, lead, '2027-05-01T15:00:00Z', 'Send the brochure')
  await moveLead(owner, lead, 'lost', { reason })
  const march = await monthReport(owner, '03')
  await server.setClock(APRIL)
  return { owner, seller, car, lead, march }
}

describe('a finished month', () => {
  it('credits its seller after the lead is reassigned, and after that seller is removed', async () => {
    const { owner, seller, buyer, march } = await withBuyer()
    const other = await addSeller(owner, 'Blair Seller')
    expect(march.by_seller).toMatchObject([{ name: 'Alex Seller', sales: 1, sales_cents: 1_900_000 }])
    await owner.patch(`/leads/${buyer.id}`, { assigned_member_id: other.member.id }).expect(200)
    expect(await monthReport(owner, '03')).toEqual(march)
    await owner.delete(`/members/${seller.member.id}?successor_id=${other.member.id}`).expect(204)
    expect(await monthReport(owner, '03')).toEqual(march)
    expect((await monthReport(other, '03')).total.sales).toBe(0)
  })

  it('keeps its loss and its first reply when the customer enquires again', async () => {
    const { owner, lead, march } = await withLoss()
    expect(march).toMatchObject({ total: { median_first_reply_minutes: 20 }, lost_reasons: [{ count: 1 }] })
    await enquire(owner, { phone: lead.phone })
    expect(await monthReport(owner, '03')).toEqual(march)
    expect((await monthReport(owner, '04')).total).toMatchObject({ leads: 1, median_first_reply_minutes: null })
    expect(await listOf(owner, lead, 'opportunities')).toMatchObject([
      { stage: 'new', outcome: null, vehicle_ids: [] },
      { stage: 'lost', lost_reason: 'Price too high' },
    ])
  })

  it('keeps its sale and its loss when their customers are erased', async () => {
    for (const scene of [withBuyer, withLoss]) {
      const { owner, march } = await scene()
      await owner.delete(`/leads/${(await itemsAt(owner, '/leads'))[0].id}`).expect(204)
      expect(await monthReport(owner, '03')).toEqual(march)
    }
  })

  it('keeps a loss without a reason that names the erased customer', async () => {
    const { owner, lead } = await withLoss("Vera's husband said no")
    await owner.delete(`/leads/${lead.id}`).expect(204)
    expect((await monthReport(owner, '03')).lost_reasons).toEqual([{ reason: 'Erased with the customer', count: 1 }])
  })
})

describe('a buyer who comes back', () => {
  it('stays Won for a thank-you, with a task to answer that is never overdue', async () => {
    const { owner, seller, car, buyer } = await withBuyer()
    const visitor = await enquire(owner, { phone: buyer.phone, message: 'Thanks' })
    await visitor.write('It drives well').expect(201)
    await enquire(owner, { phone: buyer.phone, vehicle_id: car.id })
    await server.setClock('2027-04-11T15:00:00Z')
    expect(await leadOf(seller, buyer)).toMatchObject({
      stage: 'won',
      task_count: 1,
      next_action_note: 'Answer their enquiry',
    })
    expect(await noticesOf(seller)).toContain('Casey Customer sent a message')
    expect((await seller.get('/home')).body).toMatchObject({ new_leads: 0, overdue_follow_ups: 0 })
    expect(await namesFor(seller, 'after_sale=true')).toEqual(['Casey Customer'])

    await moveLead(seller, buyer, 'won')
    await seller.post('/messages', { thread_kind: 'lead', thread_id: buyer.id, body: 'Enjoy it' }).expect(201)
    expect(await leadOf(seller, buyer)).toMatchObject({ purchase_count: 1, task_count: 0 })
  })

  it('starts a new opportunity with only the new car, and keeps the purchase', async () => {
    const { owner, buyer, march } = await withBuyer()
    const next = await owner.addCar({ model: 'Camry' })
    await enquire(owner, { phone: buyer.phone, vehicle_id: next.id })
    expect(await leadOf(owner, buyer)).toMatchObject({ stage: 'new', source: 'storefront', vehicle_ids: [next.id] })
    expect(await listOf(owner, buyer, 'purchases')).toMatchObject([
      { price_cents: 1_900_000, seller_name: 'Alex Seller' },
    ])
    expect(await monthReport(owner, '03')).toEqual(march)
  })

  it('starts one by offering a car', async () => {
    const { owner, buyer } = await withBuyer()
    const offer = { ...CAR, name: 'Casey', phone: buyer.phone, intent: 'sell' }
    await server.visitor().post(`/public/${owner.business.slug}/appraisals`, offer).expect(201)
    expect(await leadOf(owner, buyer)).toMatchObject({ stage: 'new', source: 'appraisal' })
  })

  it('gets one opportunity from two taps on New opportunity', async () => {
    const { seller, buyer } = await withBuyer()
    const answers = await Promise.all([1, 2].map(() => seller.post(`/leads/${buyer.id}/opportunities`, {})))
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409])
    expect(await totalsOf(seller)).toEqual({ new: [1, 0] })
  })
})

describe('adding a known customer again', () => {
  it('starts a new opportunity for a lost one, with the seller chosen', async () => {
    const { owner, seller, lead, march } = await withLoss()
    const again = { name: 'Vera', phone: lead.phone, assigned_member_id: seller.member.id }
    await seller.post('/leads', again).expect(409)
    expect(await addLead(owner, again)).toMatchObject({ id: lead.id, name: 'Vera Visitor', stage: 'new' })
    expect(await totalsOf(seller)).toEqual({ new: [1, 0] })
    expect((await monthReport(owner, '04')).by_seller).toMatchObject([{ name: 'Alex Seller', leads: 1 }])
    expect(await monthReport(owner, '03')).toEqual(march)
  })

  it('starts one for a buyer only with a car', async () => {
    const { owner, buyer } = await withBuyer()
    const again = { name: 'Casey', phone: buyer.phone }
    expect((await owner.post('/leads', again).expect(409)).body.error.details).toEqual({ lead_id: buyer.id })
    const vehicle_ids = [(await owner.addCar()).id]
    expect(await addLead(owner, { ...again, vehicle_ids })).toMatchObject({ id: buyer.id, stage: 'new', vehicle_ids })
  })
})

describe('moving back', () => {
  const reachedOf = async (owner: any) => (await monthReport(owner, '03')).funnel.map(({ reached }: any) => reached)

  it('leaves no trace of a slip, and keeps a stage that stood', async () => {
    const { owner } = await inMarch()
    const lead = await makeContact(owner)
    const untouched = await monthReport(owner, '03')
    await server.setClock('2027-03-10T15:05:00Z')
    await moveLead(owner, lead, 'negotiating')
    await server.setClock('2027-03-10T15:07:00Z')
    await moveLead(owner, lead, 'new')
    expect(await monthReport(owner, '03')).toEqual(untouched)

    await moveLead(owner, lead, 'proposal')
    await server.setClock('2027-03-11T15:00:00Z')
    await moveLead(owner, lead, 'new')
    expect(await reachedOf(owner)).toEqual([1, 1, 1, 0, 0])
  })

  it('out of Lost starts a new opportunity, unless the member takes the loss back', async () => {
    const anew = await withLoss()
    await moveLead(anew.owner, anew.lead, 'contacted')
    expect(await monthReport(anew.owner, '03')).toEqual(anew.march)

    const { owner, lead } = await withLoss()
    await moveLead(owner, lead, 'contacted', { reopen: true })
    expect((await monthReport(owner, '03')).lost_reasons).toEqual([])
    expect(await listOf(owner, lead, 'opportunities')).toHaveLength(1)
    expect(await taskNotesOf(owner, lead)).toEqual(['Answer their enquiry', 'Send the brochure'])
  })

  it('out of Lost within minutes takes the loss back', async () => {
    const { owner } = await inMarch()
    const lead = await moveLead(owner, await addLead(owner), 'lost', { reason: 'Wrong card' })
    await moveLead(owner, lead, 'new')
    expect(await monthReport(owner, '03')).toMatchObject({ total: { leads: 1 }, lost_reasons: [] })
  })
})

it('refuses a move or a change of status from a screen that is out of date', async () => {
  const { owner, car, buyer, march } = await withBuyer()
  const refused = [
    await owner.post(`/leads/${buyer.id}/stage`, { stage: 'negotiating', expected_stage: 'new' }),
    await owner.post(`/vehicles/${car.id}/status`, { status: 'available', expected_status: 'reserved' }),
  ]
  expect(refused.map(({ status, body }) => [status, body.error.code])).toEqual(Array(2).fill([409, 'stale']))
  expect(await leadOf(owner, buyer)).toEqual(buyer)
  expect(await monthReport(owner, '03')).toEqual(march)
})

it('holds the last 30 days of Won and Lost on the board, and lists the rest latest first', async () => {
  const { owner } = await withBuyer()
  await moveLead(owner, await addLead(owner, { name: 'Recent' }), 'won', { sale_price_cents: 700 })
  await addLead(owner, { name: 'Open' })
  expect(await totalsOf(owner, 'closed_days=30')).toEqual({ new: [1, 0], won: [1, 700] })
  expect(await namesFor(owner, 'closed_days=30')).toEqual(['Recent', 'Open'])
  expect(await namesFor(owner, 'stage=won')).toEqual(['Recent', 'Casey Customer'])
})
