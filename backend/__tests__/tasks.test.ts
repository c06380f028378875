import { randomUUID } from 'node:crypto'
import { runDueJobs, startJobs, stopJobs } from '@/jobs'
import Task from '@/models/Task'
import { insertLeads } from '@/services/leads/customers/leadWrites'
import { BATCH } from '@/services/leads/funnel/CarChangeService'
import { addSeller, CAR } from './support/client'
import { itemsAt } from './support/enquiries'
import {
  addLead,
  addTask,
  bodiesOf,
  leadOf,
  listOf,
  moveLead,
  namesFor,
  noticesOf,
  taskNotesOf,
  timelineOf,
  totalsOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

/** Monday 07:00 in New York. */
const NOW = '2027-03-01T12:00:00.000Z'
const THIS_FRIDAY = '2027-03-05T15:00:00Z'
const IN_FOUR_WEEKS = '2027-03-26T15:00:00Z'
const VISITOR = { name: 'Vera Visitor', phone: '2025550143' }

const openStore = async () => {
  await server.setClock(NOW)
  const owner = await server.signUp()
  await owner
    .put('/availability', { items: [{ weekday: 5, start_time: '10:00', end_time: '13:00', slot_minutes: 60 }] })
    .expect(200)
  const send = async (form: string, fields: object) =>
    (
      await server
        .visitor()
        .post(`/public/${owner.business.slug}/${form}`, { ...VISITOR, ...fields })
        .expect(201)
    ).body
  return {
    owner,
    book: (starts_at: string) => send('appointments', { kind: 'visit', starts_at }),
    offerCar: (model: string) => send('appraisals', { ...CAR, model, intent: 'sell' }),
    setVisit: ({ id }: { id: string }, state: string) => owner.patch(`/appointments/${id}`, { state }).expect(200),
    onlyLead: async () => (await itemsAt(owner, '/leads'))[0],
  }
}

describe('a task ends with its cause', () => {
  it('offers another time at once when a visit a month away is cancelled, until one is booked', async () => {
    const { owner, book, setVisit, onlyLead } = await openStore()
    const visit = await book(IN_FOUR_WEEKS)
    await setVisit(visit, 'confirmed')
    await setVisit(visit, 'cancelled')
    expect(await onlyLead()).toMatchObject({ next_action_at: NOW, next_action_note: 'Offer another time to visit' })
    await book(THIS_FRIDAY)
    expect(await taskNotesOf(owner, await onlyLead())).toEqual(['Confirm their booking'])
  })

  it('leaves the earlier booking to confirm when the later is confirmed, and offers no other time while one stands', async () => {
    const { owner, book, setVisit, onlyLead } = await openStore()
    const earlier = await book(THIS_FRIDAY)
    const later = await book(IN_FOUR_WEEKS)
    await setVisit(later, 'confirmed')
    expect(await listOf(owner, await onlyLead(), 'tasks')).toMatchObject([
      { record_id: earlier.id, note: 'Confirm their booking' },
      { record_id: later.id, note: 'Follow up after the visit' },
    ])
    await setVisit(later, 'cancelled')
    expect(await listOf(owner, await onlyLead(), 'tasks')).toMatchObject([{ record_id: earlier.id }])
  })

  it("takes a closed appraisal's task, and no other", async () => {
    const { owner, offerCar, onlyLead } = await openStore()
    const closed = await offerCar('Yaris')
    const other = await offerCar('Camry')
    await owner.patch(`/appraisals/${closed.id}`, { state: 'closed' }).expect(200)
    expect(await listOf(owner, await onlyLead(), 'tasks')).toMatchObject([{ record_id: other.id }])
  })

  it('ends with a win, unless its visit still stands', async () => {
    const { owner, book, offerCar, onlyLead } = await openStore()
    await book(THIS_FRIDAY)
    await offerCar('Yaris')
    const lead = await onlyLead()
    await addTask(owner, lead, IN_FOUR_WEEKS, 'Ask about the loan')
    await moveLead(owner, lead, 'won', { sale_price_cents: 100 })
    expect(await taskNotesOf(owner, lead)).toEqual(['Confirm their booking'])
  })

  it('ends the news of a car that the lead no longer wants', async () => {
    const { owner } = await openStore()
    const car = await owner.addCar()
    const lead = await addLead(owner, { vehicle_ids: [car.id] })
    await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
    const other = await owner.addCar()
    const { body } = await owner.patch(`/leads/${lead.id}`, {
      add_vehicle_ids: [other.id],
      remove_vehicle_ids: [car.id],
    })
    expect(body).toMatchObject({ vehicle_ids: [other.id], task_count: 0 })
  })
})

it('reminds of an after-sale task, lists it apart, and never counts it as overdue', async () => {
  const { owner } = await openStore()
  const buyer = await moveLead(owner, await addLead(owner), 'won')
  await addTask(owner, buyer, THIS_FRIDAY, 'Hand over the plates')
  await addTask(owner, await addLead(owner, { name: 'Still open' }), IN_FOUR_WEEKS)
  await server.setClock('2027-03-06T12:00:00Z')
  expect(await noticesOf(owner)).toEqual(['Follow up with Casey Customer: Hand over the plates'])
  expect(await namesFor(owner, 'after_sale=true')).toEqual(['Casey Customer'])
  expect(await namesFor(owner, 'due=overdue')).toEqual([])
  expect((await owner.get('/home')).body.overdue_follow_ups).toBe(0)
})

it('finishes and snoozes the task that is named, and keeps it from a seller who does not have the lead', async () => {
  const { owner } = await openStore()
  const lead = await addLead(owner)
  const first = await addTask(owner, lead, THIS_FRIDAY, 'Call')
  const second = await addTask(owner, lead, IN_FOUR_WEEKS, 'Write')
  const seller = await addSeller(owner)
  await seller.post(`/tasks/${first.id}/done`, {}).expect(403)
  await seller.patch(`/tasks/${first.id}`, { at: NOW }).expect(403)

  await owner.patch(`/tasks/${first.id}`, { at: '2027-04-01T15:00:00Z' }).expect(200)
  expect(await leadOf(owner, lead)).toMatchObject({ next_task_id: second.id, task_count: 2 })
  const { body } = await owner.post(`/tasks/${first.id}/done`, { reached: true }).expect(200)
  expect(body).toMatchObject({ stage: 'contacted', next_action_note: 'Write', task_count: 1 })
  expect((await owner.patch(`/tasks/${first.id}`, { at: NOW }).expect(409)).body.error.code).toBe('task_ended')
})

describe('writes that waited offline', () => {
  it('add a lead, schedule, snooze and finish by the ids that the phone chose, once however often they are sent', async () => {
    const { owner } = await openStore()
    const lead = { id: randomUUID() }
    const task_id = randomUUID()
    const path = `/leads/${lead.id}`
    const writes = [
      () => owner.post('/leads', { ...VISITOR, new_id: lead.id }).expect(201),
      () => owner.post(`${path}/tasks`, { at: NOW, note: 'Call', new_id: task_id }).expect(201),
      () => owner.put(`${path}/follow-up`, { at: THIS_FRIDAY, task_id }).expect(200),
      () =>
        owner
          .post(`/tasks/${task_id}/done`, { next: { at: IN_FOUR_WEEKS, note: 'Write', new_id: nextId } })
          .expect(200),
    ]
    const nextId = randomUUID()
    for (const write of writes) {
      await write()
      await write()
    }
    expect(await listOf(owner, lead, 'tasks')).toMatchObject([{ id: nextId, note: 'Write' }])
    expect(bodiesOf(await timelineOf(owner, lead))).toEqual(['Follow-up done'])
    await (await server.signUp()).post('/leads', { ...VISITOR, new_id: lead.id }).expect(409)
  })

  it('keep their words when a colleague has finished the task, and touch no other', async () => {
    const { owner } = await openStore()
    const lead = await addLead(owner)
    const { id: task_id } = await addTask(owner, lead, NOW, 'Call')
    await addTask(owner, lead, THIS_FRIDAY, 'Write')
    await owner.post(`/tasks/${task_id}/done`, {}).expect(200)

    const done = { task_id, outcome: 'Left a message', written_at: '2027-03-01T11:00:00Z' }
    const finish = () => owner.post(`/leads/${lead.id}/follow-up/done`, done).set('Idempotency-Key', 'once').expect(200)
    await finish()
    await finish()
    await owner.put(`/leads/${lead.id}/follow-up`, { task_id, at: IN_FOUR_WEEKS }).expect(200)
    expect(bodiesOf(await timelineOf(owner, lead))).toEqual(['Follow-up done', 'Left a message'])
    expect(await taskNotesOf(owner, lead)).toEqual(['Write', 'Call'])
  })
})

it('tells many leads of a car in batches, lets other writes go on meanwhile, and gives the late ones the latest news', async () => {
  const { owner } = await openStore()
  const car = await owner.addCar({ price_cents: 1000 })
  const count = 2 * BATCH + 1
  const wanting = {
    name: 'Casey',
    phones: [],
    first_source: 'import',
    assigned_member_id: owner.member.id,
    opportunity: { vehicle_ids: [car.id] },
  }
  await insertLeads(owner.business.id, Array(count).fill(wanting))
  const openTasks = { business_id: owner.business.id, state: 'open' } as const

  await stopJobs()
  await owner.patch(`/vehicles/${car.id}`, { price_cents: 900, price_change: 'drop' }).expect(200)
  expect(await Task.countDocuments(openTasks)).toBe(BATCH)
  await addLead(owner)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  startJobs()
  await runDueJobs()

  expect(await Task.countDocuments(openTasks)).toBe(count)
  expect(await Task.distinct('note.key', openTasks)).toEqual(['leads.car_sold'])
  expect(await totalsOf(owner, 'due=today')).toEqual({ new: [count, count * 900] })
}, 120_000)
