import { wallClockOf } from '@forecourt/rules'
import { addSeller } from './support/client'
import { addLead, addTask, leadOf, listOf, makeContact, moveLead, taskNotesOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const WEDNESDAY = '2027-03-10T15:00:00Z'

const dealer = async () => {
  await server.setClock(WEDNESDAY)
  const owner = await server.signUp()
  const [silent, , afterSale] = (await owner.get('/follow-up-plans').expect(200)).body.items
  const start = (lead: { id: string }, plan: { id: string }, more = {}) =>
    owner.post(`/leads/${lead.id}/plan`, { plan_id: plan.id, ...more })
  return { owner, silent, afterSale, start }
}

it('makes each step a task within opening hours, once, until the customer answers', async () => {
  const { owner, silent, start } = await dealer()
  const monday = { weekday: 1, start_time: '14:00', end_time: '18:00', slot_minutes: 60 }
  await owner.put('/availability', { items: [monday] }).expect(200)
  const lead = await addLead(owner)
  await addTask(owner, lead, '2027-06-01T15:00:00Z', 'My own')
  await start(lead, silent).expect(200)
  expect((await start(lead, silent).expect(200)).body).toMatchObject({ plan_id: silent.id, task_count: 5 })
  const times = (await listOf(owner, lead, 'tasks')).map(({ at }) =>
    wallClockOf(new Date(at), owner.business.time_zone),
  )
  expect(times.slice(0, 4)).toEqual(['15', '15', '22', '29'].map((day) => ({ date: `2027-03-${day}`, time: '14:00' })))

  await makeContact(owner, { phone: lead.phone })
  expect((await listOf(owner, lead, 'tasks')).map(({ cause }) => cause)).toEqual(['enquiry', 'member'])
})

it('starts by itself once an enquiry is answered, and ends when they are reached', async () => {
  const { owner, silent } = await dealer()
  await owner.patch(`/follow-up-plans/${silent.id}`, { automatic: true }).expect(200)
  const lead = await makeContact(owner)
  const tried = (await owner.post(`/tasks/${lead.next_task_id}/done`, { kind: 'call' }).expect(200)).body
  expect(tried).toMatchObject({ plan_id: silent.id, task_count: 4 })
  const talked = await owner.post(`/tasks/${tried.next_task_id}/done`, { kind: 'call', reached: true })
  expect(talked.body).toMatchObject({ plan_id: null, task_count: 0 })
})

it('trades the chase for the after-sale steps at a win, which outlast a thank-you but not an undone sale', async () => {
  const { owner, silent, afterSale, start } = await dealer()
  await owner.patch(`/follow-up-plans/${afterSale.id}`, { automatic: true }).expect(200)
  const car = await owner.addCar()
  const lead = await addLead(owner)
  await start(lead, afterSale).expect(409)
  await start(lead, silent).expect(200)
  await moveLead(owner, lead, 'won', { vehicle_id: car.id })
  expect(await taskNotesOf(owner, lead)).toEqual(afterSale.steps.map(({ note }: any) => note))
  expect((await makeContact(owner, { phone: lead.phone })).task_count).toBe(5)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  expect(await taskNotesOf(owner, lead)).not.toContain('Deliver the car')
})

it("keeps a starter's untouched words in each reader's language, and lets only an owner edit", async () => {
  const { owner, silent, start } = await dealer()
  const seller = await addSeller(owner)
  const steps = [{ days: 9, note: 'Ours' }, silent.steps[2]]
  await seller.patch(`/follow-up-plans/${silent.id}`, { steps }).expect(403)
  await owner.patch(`/follow-up-plans/${silent.id}`, { steps }).expect(200)
  const { items } = (await seller.get('/follow-up-plans').set('Accept-Language', 'pt')).body
  expect(items[0].steps.map(({ note }: any) => note)).toEqual(['Oferecer um carro parecido', 'Ours'])
  const lead = await addLead(owner)
  await start(lead, silent).expect(200)
  await seller.post(`/leads/${lead.id}/plan/stop`).expect(403)
  expect((await owner.post(`/leads/${lead.id}/plan/stop`)).body.task_count).toBe(0)
})

it('sets no plan or task of its own for Do not contact, but still one to answer their own message', async () => {
  const { owner, silent, start } = await dealer()
  const car = await owner.addCar()
  const lead = await addLead(owner, { vehicle_ids: [car.id] })
  await start(lead, silent).expect(200)
  await owner.patch(`/leads/${lead.id}`, { do_not_contact: true }).expect(200)
  await start(lead, silent).expect(409)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  expect(await taskNotesOf(owner, lead)).toEqual([])
  expect(await makeContact(owner, { phone: lead.phone })).toMatchObject({ do_not_contact: true, task_count: 1 })

  const kept = await addLead(owner)
  expect((await owner.post(`/leads/${kept.id}/merge`, { other_id: lead.id })).body.do_not_contact).toBe(true)
})

it.each(['Do Not Contact', 'Não contatar', 'No contactar', 'Opt-out'])('imports the column %s', async (header) => {
  const { owner } = await dealer()
  const known = await addLead(owner, { name: 'Known' })
  const file = `Name,Phone,${header}\nKnown,${known.phone},x\nMarked,2025550143,Sim\nFree,2025550144,No\nBlank,2025550145,\n`
  await owner.post('/leads/import').attach('file', Buffer.from(file), 'customers.csv').expect(200)
  const { items } = (await owner.get('/leads?sort=name')).body
  expect(items.filter((lead: any) => lead.do_not_contact).map((lead: any) => lead.name)).toEqual(['Known', 'Marked'])
})

it('shows the last thing said, which an older note that waited offline does not replace', async () => {
  const { owner } = await dealer()
  const lead = await makeContact(owner)
  await owner.post(`/leads/${lead.id}/activities`, { body: 'Old', written_at: '2027-03-09T15:00:00Z' }).expect(201)
  expect((await leadOf(owner, lead)).last_word).toMatchObject({ body: 'Is it available?', from_customer: true })
  await server.setClock('2027-03-20T15:00:00Z')
  await owner.post(`/leads/${lead.id}/activities`, { body: 'Rang' }).expect(201)
  expect(await leadOf(owner, lead)).toMatchObject({
    last_word: { body: 'Rang' },
    quiet_since: '2027-03-20T15:00:00.000Z',
  })
})
