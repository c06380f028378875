import { addSeller, type TestMember } from './support/client'
import { addLead, bodiesOf, leadOf, listOf, moveLead, noticesOf, taskNotesOf, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const LAST_DAY = 'Last day of their reservation of the Toyota Corolla 2021: sell, extend or release it'

const open = async () => {
  await server.setClock('2027-03-01T15:00:00Z')
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const car = await owner.addCar({ partner_eligible: true })
  const lead = await addLead(seller)
  const path = `/vehicles/${car.id}`
  const reserve = (member: TestMember, fields: object = {}) =>
    member.put(`${path}/reservation`, { lead_id: lead.id, deposit_cents: 50_000, last_day: '2027-03-05', ...fields })
  const { id } = (await reserve(seller).expect(200)).body
  return {
    owner,
    seller,
    car,
    lead,
    id,
    reserve,
    held: async (member = owner) => (await member.get(`${path}/reservation`).expect(200)).body.reservation,
    status: async () => (await owner.get(path)).body.status,
    setStatus: (member: TestMember, status: string, more: object = {}) =>
      member.post(`${path}/status`, { status, ...more }),
  }
}
const codeOf = async (request: PromiseLike<any>) => (await request).body.error?.code

it('shows on the car, the lead and the timeline, once however often it is sent', async () => {
  const { seller, car, lead, id, reserve, held, status } = await open()
  expect((await reserve(seller).expect(200)).body.id).toBe(id)
  expect(await status()).toBe('reserved')
  expect(await held()).toMatchObject({
    lead_id: lead.id,
    lead_name: 'Casey Customer',
    deposit_cents: 50_000,
    last_day: '2027-03-05',
  })
  expect(await listOf(seller, lead, 'reservations')).toMatchObject([{ id, vehicle_title: 'Toyota Corolla 2021' }])
  expect((await leadOf(seller, lead)).vehicle_ids).toEqual([car.id])
  expect(bodiesOf(await timelineOf(seller, lead))).toEqual([
    'Reserved the Toyota Corolla 2021 until Fri, Mar 5 · deposit $500',
  ])
})

it('tells a colleague only whose it is, and lets them neither take, change nor release it', async () => {
  const { owner, id, reserve, held, setStatus } = await open()
  const colleague = await addSeller(owner, 'Other Seller')
  expect(await held(colleague)).toMatchObject({
    seller_name: 'Sam Seller',
    lead_id: null,
    lead_name: null,
    deposit_cents: null,
  })
  await reserve(colleague).expect(403)
  expect(await codeOf(reserve(colleague, { lead_id: (await addLead(colleague)).id }))).toBe('reserved')
  await setStatus(colleague, 'available', { reservation_id: id }).expect(403)
})

it('sets a task for the last day, which outlives a loss and follows an extension, and releases nothing', async () => {
  const { seller, lead, id, reserve, status } = await open()
  await moveLead(seller, lead, 'lost', { reason: 'Stopped answering' })
  await reserve(seller, { last_day: '2027-02-28' }).expect(422)
  await reserve(seller, { last_day: '2027-03-08', expected_id: id }).expect(200)
  expect(await listOf(seller, lead, 'tasks')).toMatchObject([
    { note: LAST_DAY, at: expect.stringContaining('2027-03-08') },
  ])
  await server.setClock('2027-03-20T15:00:00Z')
  expect((await noticesOf(seller)).filter((notice) => notice.includes(LAST_DAY))).toHaveLength(1)
  expect([await status(), (await leadOf(seller, lead)).stage]).toEqual(['reserved', 'lost'])
})

it('warns on every way to a sale to someone else, and then has the deposit settled', async () => {
  const { owner, seller, car, lead, id, held, status, setStatus } = await open()
  const other = await addLead(owner)
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const deal = (await (await server.signUp()).post('/partnerships', { vehicle_id: car.id }).expect(201)).body
  await owner.patch(`/partnerships/${deal.id}`, { state: 'accepted' }).expect(200)

  expect(await codeOf(setStatus(owner, 'sold'))).toBe('reserved')
  expect(await codeOf(setStatus(owner, 'sold', { lead_id: other.id }))).toBe('reserved')
  expect(await codeOf(owner.post(`/leads/${other.id}/stage`, { stage: 'won', vehicle_id: car.id }))).toBe('reserved')
  expect(await codeOf(owner.patch(`/partnerships/${deal.id}`, { state: 'closed_won' }))).toBe('reserved')
  expect([await status(), (await leadOf(owner, other)).stage]).toEqual(['reserved', 'new'])

  await owner.patch(`/partnerships/${deal.id}`, { state: 'closed_won', reservation_id: id }).expect(200)
  expect(await held()).toBeNull()
  expect(await taskNotesOf(seller, lead)).toContain(
    'Their reserved Toyota Corolla 2021 was sold. Tell them, and settle their deposit of $500',
  )
})

it('ends with the sale to its customer, and does not return with an undo', async () => {
  const { owner, seller, car, lead, held, status, setStatus } = await open()
  await moveLead(seller, lead, 'won', { vehicle_id: car.id })
  expect(await taskNotesOf(seller, lead)).toEqual([])
  expect(bodiesOf(await timelineOf(seller, lead))).toContain('Bought the reserved Toyota Corolla 2021 · deposit $500')
  await setStatus(owner, 'available').expect(200)
  expect([await status(), await held()]).toEqual(['available', null])
})

it('leaves no deposit to settle once its customer is named as the buyer', async () => {
  const { owner, seller, car, lead, id, setStatus } = await open()
  await setStatus(owner, 'sold', { reservation_id: id }).expect(200)
  await moveLead(seller, lead, 'won', { vehicle_id: car.id })
  expect(await taskNotesOf(seller, lead)).toEqual([])
})

it('is released only by someone who saw it, and is not brought back by a stale screen', async () => {
  const { owner, seller, lead, id, reserve, status, setStatus } = await open()
  expect(await codeOf(setStatus(owner, 'available'))).toBe('reserved')
  await setStatus(owner, 'available', { reservation_id: id }).expect(200)
  expect(await taskNotesOf(seller, lead)).toEqual([])
  expect(await codeOf(reserve(seller, { expected_id: id }))).toBe('stale')
  expect(await status()).toBe('available')

  await reserve(owner, { lead_id: (await addLead(owner)).id }).expect(200)
  expect(await codeOf(setStatus(owner, 'sold', { reservation_id: id }))).toBe('reserved')
})

it('follows a merge, and leaves the car reserved for nobody when the customer is erased', async () => {
  const { owner, seller, lead, held, status, setStatus } = await open()
  const kept = await addLead(owner, { name: 'Kept' })
  await owner.post(`/leads/${kept.id}/merge`, { other_id: lead.id }).expect(200)
  expect((await held()).lead_name).toBe('Kept')
  expect((await held(seller)).lead_name).toBeNull()
  expect(await taskNotesOf(owner, kept)).toEqual([LAST_DAY])
  await owner.delete(`/leads/${kept.id}`).expect(204)
  expect([await status(), await held()]).toEqual(['reserved', null])
  await setStatus(seller, 'available').expect(200)
})

it('tells the seller when the car is deleted', async () => {
  const { owner, seller, car, lead } = await open()
  await owner.delete(`/vehicles/${car.id}`).expect(204)
  expect(await listOf(seller, lead, 'reservations')).toEqual([])
  expect((await taskNotesOf(seller, lead)).join()).toContain('settle their deposit of $500')
})
