import { addSeller, type TestMember } from './support/client'
import { itemsAt } from './support/enquiries'
import { addLead, leadOf, listOf, makeContact, monthReport, moveLead, propose, totalsOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const withTwoCars = async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  const first = await owner.addCar({ price_cents: 2_000_000 })
  const second = await owner.addCar({ model: 'Camry', price_cents: 2_700_000 })
  return { owner, first, second, lead: await addLead(owner, { vehicle_ids: [first.id, second.id] }) }
}

const answer = (owner: TestMember, { id }: { id: string }, state: string) => owner.patch(`/proposals/${id}`, { state })
const choicesOf = async (owner: TestMember, lead: { id: string }) =>
  (await listOf(owner, lead, 'win-choices')).map(({ vehicle, price_cents }) => [vehicle.id, price_cents])
const salesOf = (owner: TestMember) => itemsAt(owner, '/sales?from=2027-01-01&to=2027-12-31')
const markSold = (owner: TestMember, car: { id: string }, fields = {}) =>
  owner.post(`/vehicles/${car.id}/status`, { status: 'sold', ...fields })

describe('what Won starts from', () => {
  it('is the accepted proposal, else the latest live one, else the asking price', async () => {
    const { owner, lead, first, second } = await withTwoCars()
    expect((await choicesOf(owner, lead))[0]).toEqual([first.id, 2_000_000])
    const accepted = await propose(owner, lead, second, 2_500_000)
    const later = await propose(owner, lead, first, 1_800_000)
    expect((await choicesOf(owner, lead))[0]).toEqual([first.id, 1_800_000])
    await answer(owner, accepted, 'accepted').expect(200)
    await answer(owner, later, 'declined').expect(200)
    expect(await choicesOf(owner, lead)).toEqual([
      [second.id, 2_500_000],
      [first.id, 2_000_000],
    ])
    expect((await leadOf(owner, lead)).value_cents).toBe(2_500_000)
  })

  it('is one live proposal after an accepted one is revised', async () => {
    const { owner, lead, second } = await withTwoCars()
    const old = await propose(owner, lead, second, 2_500_000)
    await answer(owner, old, 'accepted').expect(200)
    const revised = await propose(owner, lead, second, 2_400_000, { revises_id: old.id })
    await answer(owner, revised, 'accepted').expect(200)
    expect(await listOf(owner, lead, 'proposals')).toMatchObject([
      { state: 'accepted', replaced_by_id: null },
      { state: 'sent', replaced_by_id: revised.id },
    ])
    await answer(owner, revised, 'sent').expect(200)
    expect((await answer(owner, old, 'accepted').expect(409)).body.error.code).toBe('replaced')
    const again = { kind: 'cash', vehicle_id: second.id, price_cents: 100, revises_id: old.id }
    await owner.post(`/leads/${lead.id}/proposals`, again).expect(409)
  })

  it('leaves out the other proposals for a car while one is accepted', async () => {
    const { owner, lead, second } = await withTwoCars()
    const cheaper = await propose(owner, lead, second, 2_400_000)
    const dearer = await propose(owner, lead, second, 2_500_000)
    await answer(owner, dearer, 'accepted').expect(200)
    await answer(owner, cheaper, 'accepted').expect(409)
    await answer(owner, dearer, 'sent').expect(200)
    await answer(owner, cheaper, 'accepted').expect(200)
    expect((await leadOf(owner, lead)).value_cents).toBe(2_400_000)
  })
})

describe('a car that was sold to no buyer', () => {
  it.each(['naming the car', 'naming nothing', 'marking it sold to them'])(
    'is one sale when its lead is won by %s',
    async (way) => {
      const { owner, lead, first } = await withTwoCars()
      await markSold(owner, first, { sale_price_cents: 1_950_000 }).expect(200)
      expect((await choicesOf(owner, lead))[0]).toEqual([first.id, 1_950_000])
      await server.setClock('2027-04-02T15:00:00Z')
      if (way === 'marking it sold to them') {
        await markSold(owner, first, { lead_id: lead.id }).expect(200)
      } else {
        await moveLead(owner, lead, 'won', way === 'naming the car' ? { vehicle_id: first.id } : {})
      }
      expect(await salesOf(owner)).toMatchObject([
        { lead_id: lead.id, member_id: owner.member.id, price_cents: 1_950_000, sold_at: '2027-03-10T15:00:00.000Z' },
      ])
      expect(await leadOf(owner, lead)).toMatchObject({ stage: 'won', sold_vehicle_id: first.id, task_count: 0 })
      await markSold(owner, first, { lead_id: (await addLead(owner)).id }).expect(409)
    },
  )
})

describe('a win without a car from stock', () => {
  it('books the typed price, and no amount without one', async () => {
    const { owner, lead, first } = await withTwoCars()
    expect((await moveLead(owner, lead, 'won', { sale_price_cents: 750_000 })).value_cents).toBe(750_000)
    await moveLead(owner, await addLead(owner, { vehicle_ids: [first.id] }), 'won')
    expect((await monthReport(owner, '03')).total).toMatchObject({ sales: 2, sales_cents: 750_000 })
    expect((await owner.get(`/vehicles/${first.id}`)).body.status).toBe('available')
  })

  it('is booked once when it is sent twice, and a second time only on purpose', async () => {
    const { owner, lead } = await withTwoCars()
    await moveLead(owner, lead, 'won', { sale_price_cents: 500 })
    await moveLead(owner, lead, 'won', { sale_price_cents: 500 })
    await owner.post(`/leads/${lead.id}/stage`, { stage: 'won', sale_price_cents: 600 }).expect(409)
    expect(await salesOf(owner)).toHaveLength(1)
    await moveLead(owner, lead, 'won', { sale_price_cents: 600, expected_stage: 'won' })
    expect(await totalsOf(owner)).toEqual({ won: [1, 1100] })
  })

  it('stands when its card leaves Won, until an owner undoes it', async () => {
    const { owner, first } = await withTwoCars()
    const seller = await addSeller(owner)
    const lead = await moveLead(seller, await addLead(seller, { vehicle_ids: [first.id] }), 'won', {
      sale_price_cents: 500,
    })
    await moveLead(seller, lead, 'contacted')
    const [{ sale_id }] = await listOf(seller, lead, 'purchases')
    await seller.post(`/sales/${sale_id}/undo`).expect(403)
    await owner.post(`/sales/${sale_id}/undo`).expect(204)
    await owner.post(`/sales/${sale_id}/undo`).expect(404)
    expect(await salesOf(owner)).toEqual([])
    expect(await listOf(seller, lead, 'opportunities')).toMatchObject([{ stage: 'contacted', vehicle_ids: [first.id] }])
  })
})

describe('Undo sale', () => {
  const undo = (owner: TestMember, car: { id: string }) =>
    owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)

  it('leaves an opportunity won while it holds another sale', async () => {
    const { owner, lead, first, second } = await withTwoCars()
    await moveLead(owner, lead, 'proposal')
    await moveLead(owner, lead, 'won', { vehicle_id: first.id })
    await moveLead(owner, lead, 'won', { vehicle_id: second.id })
    expect(await totalsOf(owner)).toEqual({ won: [1, 4_700_000] })
    await undo(owner, first)
    expect(await leadOf(owner, lead)).toMatchObject({
      stage: 'won',
      sold_vehicle_id: second.id,
      value_cents: 2_700_000,
    })
    await undo(owner, second)
    expect(await listOf(owner, lead, 'opportunities')).toMatchObject([{ stage: 'proposal', outcome: null }])
  })

  it('joins the opportunity that is open', async () => {
    const { owner, lead, first } = await withTwoCars()
    const third = await owner.addCar({ model: 'Yaris' })
    await moveLead(owner, lead, 'won', { vehicle_id: first.id })
    await makeContact(owner, { phone: lead.phone, vehicle_id: third.id })
    await undo(owner, first)
    const opportunities = await listOf(owner, lead, 'opportunities')
    expect(opportunities).toMatchObject([{ outcome: null, vehicle_ids: expect.arrayContaining([first.id, third.id]) }])
    expect(await listOf(owner, lead, 'tasks')).toMatchObject(Array(2).fill({ opportunity_id: opportunities[0].id }))
  })

  it('returns only the car when its buyer was erased', async () => {
    const { owner, lead, first } = await withTwoCars()
    await moveLead(owner, lead, 'won', { vehicle_id: first.id })
    await owner.delete(`/leads/${lead.id}`).expect(204)
    const other = await addLead(owner)
    await owner.post(`/leads/${other.id}/stage`, { stage: 'won', vehicle_id: first.id }).expect(409)
    expect((await undo(owner, first)).body.status).toBe('available')
    expect(await salesOf(owner)).toEqual([])
  })
})
