import { addSeller, type TestMember } from './support/client'
import {
  addLead,
  bodiesOf,
  leadOf,
  makeContact,
  moveLead,
  noticesOf,
  planFollowUp,
  taskNotesOf,
  timelineOf,
  totalsOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const undo = (owner: TestMember, car: { id: string }) =>
  owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
const reportOf = async (member: TestMember, query = 'from=2020-01-01&to=2099-12-31', language = 'en') =>
  (await member.get(`/reports/funnel?${query}`).set('Accept-Language', language).expect(200)).body

describe('the sale', () => {
  it('sells a car once, whichever of two buyers is first', async () => {
    const owner = await server.signUp()
    const car = await owner.addCar()
    const leads = [await addLead(owner), await addLead(owner)]
    const answers = await Promise.all(
      leads.map(({ id }) =>
        owner.post(`/leads/${id}/stage`, { stage: 'won', vehicle_id: car.id, sale_price_cents: 2_000_000 }),
      ),
    )
    const [won, refused] = answers.sort((one, other) => one.status - other.status)
    expect(won!.body).toMatchObject({ stage: 'won', sold_vehicle_id: car.id, value_cents: 2_000_000 })
    expect([refused!.status, refused!.body.error.code]).toEqual([409, 'already_sold'])
    expect((await owner.get(`/vehicles/${car.id}`)).body).toMatchObject({ status: 'sold', sale_price_cents: 2_000_000 })
    expect(bodiesOf(await timelineOf(owner, won!.body))).toEqual([
      'Moved from New to Won: bought the Toyota Corolla 2021 for $20,000',
    ])
    expect(await totalsOf(owner)).toEqual({ new: [1, 0], won: [1, 2_000_000] })
  })

  it('wins the buyer named in Mark sold, and takes them back on undo', async () => {
    const owner = await server.signUp()
    const car = await owner.addCar()
    const lead = await planFollowUp(
      owner,
      await moveLead(owner, await addLead(owner), 'proposal'),
      '2099-01-01T15:00:00Z',
      'Ask about the trade-in',
    )
    await owner.post(`/vehicles/${car.id}/status`, { status: 'sold', lead_id: lead.id }).expect(200)
    expect(await leadOf(owner, lead)).toMatchObject({
      stage: 'won',
      value_cents: car.price_cents,
      next_action_at: null,
    })
    expect(bodiesOf(await timelineOf(owner, lead))[1]).toContain('Ask about the trade-in')
    await undo(owner, car)
    expect(await leadOf(owner, lead)).toMatchObject({
      stage: 'proposal',
      sold_vehicle_id: null,
      next_action_note: 'The sale of the Toyota Corolla 2021 was undone',
    })
    expect((await reportOf(owner)).total.sales).toBe(0)
  })

  it('keeps the sale when its card leaves Won, and counts it once when the card returns', async () => {
    const owner = await server.signUp()
    const car = await owner.addCar()
    const lead = await moveLead(owner, await addLead(owner), 'won', { vehicle_id: car.id })
    await moveLead(owner, lead, 'negotiating')
    expect((await owner.get(`/vehicles/${car.id}`)).body.status).toBe('sold')
    expect(bodiesOf(await timelineOf(owner, lead))[0]).toMatch(
      /^Moved from Won to Negotiating: a new opportunity. The sale stands/,
    )
    await owner.post(`/leads/${lead.id}/stage`, { stage: 'won', vehicle_id: car.id }).expect(409)
    expect(await moveLead(owner, lead, 'won')).toMatchObject({ sold_vehicle_id: car.id })
    expect((await reportOf(owner)).total).toMatchObject({ sales: 1, sales_cents: car.price_cents })
  })

  it("keeps a repeat buyer's past sale, and undoes each sale on its own", async () => {
    const owner = await server.signUp()
    const [first, second] = [await owner.addCar({ price_cents: 100 }), await owner.addCar({ price_cents: 200 })]
    const lead = await moveLead(owner, await addLead(owner), 'won', { vehicle_id: first.id })
    expect(await makeContact(owner, { phone: lead.phone, vehicle_id: second.id })).toMatchObject({
      stage: 'new',
      sold_vehicle_id: null,
      value_cents: 200,
    })
    await moveLead(owner, lead, 'won', { vehicle_id: second.id })
    expect((await reportOf(owner)).total).toMatchObject({ sales: 2, sales_cents: 300 })
    await undo(owner, first)
    expect(await leadOf(owner, lead)).toMatchObject({ stage: 'new', vehicle_ids: [first.id], purchase_count: 1 })
    await undo(owner, second)
    expect(await leadOf(owner, lead)).toMatchObject({ stage: 'new', purchase_count: 0 })
  })

  it('undoes the sales of two buyers who were merged', async () => {
    const owner = await server.signUp()
    const [first, second] = [await owner.addCar(), await owner.addCar()]
    const kept = await moveLead(owner, await moveLead(owner, await addLead(owner), 'contacted'), 'won', {
      vehicle_id: first.id,
    })
    const gone = await moveLead(owner, await addLead(owner), 'won', { vehicle_id: second.id })
    await owner.post(`/leads/${kept.id}/merge`, { other_id: gone.id }).expect(200)
    await undo(owner, second)
    expect(await leadOf(owner, kept)).toMatchObject({ stage: 'new', purchase_count: 1 })
    await undo(owner, first)
    expect((await leadOf(owner, kept)).stage).toBe('contacted')
  })
})

describe('news of a car', () => {
  const NOW = '2027-03-10T15:00:00.000Z'

  it('tells each other open lead of a sale, with similar cars, beside what was planned', async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    await server.setClock(NOW)
    const [car, similar] = [
      await owner.addCar(),
      await owner.addCar({ make: 'Honda', model: 'Civic' }),
      await owner.addCar({ make: 'Porsche', price_cents: 9_000_000 }),
    ]
    const wanting = { vehicle_ids: [car.id] }
    const waiting = await planFollowUp(
      seller,
      await addLead(seller, wanting),
      '2027-03-12T15:00:00Z',
      'Bring the papers',
    )
    const lost = await moveLead(owner, await addLead(owner, wanting), 'lost', { reason: 'Gone' })
    await moveLead(owner, await addLead(owner, { name: 'Secret Buyer', ...wanting }), 'won', { vehicle_id: car.id })

    const note = 'The Toyota Corolla 2021 was sold. Offer another car. Similar in stock: Honda Civic 2021.'
    expect(await leadOf(seller, waiting)).toMatchObject({ next_action_at: NOW, next_action_note: note })
    expect(await timelineOf(seller, waiting)).toMatchObject([
      { kind: 'stock', body: note, vehicles: [{ id: similar.id }] },
    ])
    expect(await taskNotesOf(seller, waiting)).toEqual([note, 'Bring the papers'])
    expect((await seller.get(`/leads/${waiting.id}/similar-vehicles`).expect(200)).body.items).toMatchObject([
      { id: similar.id },
    ])
    expect(await timelineOf(owner, lost)).toHaveLength(1)
    await server.setClock('2027-03-13T00:00:00Z')
    expect([await noticesOf(seller), await noticesOf(owner)]).toEqual([
      expect.arrayContaining([`Follow up with Casey Customer: ${note}`]),
      [],
    ])

    await undo(owner, car)
    expect(await taskNotesOf(seller, waiting)).toEqual([
      'Bring the papers',
      'The Toyota Corolla 2021 is available again.',
    ])
  })

  it('follows every change of price, but raises only a drop, and lets go of a deleted car', async () => {
    const owner = await server.signUp()
    await server.setClock(NOW)
    const car = await owner.addCar()
    const lead = await addLead(owner, { vehicle_ids: [car.id] })
    await owner.patch(`/vehicles/${car.id}`, { price_cents: 2_300_000 }).expect(200)
    expect(await leadOf(owner, lead)).toMatchObject({ value_cents: 2_300_000, next_action_at: null })
    await owner.patch(`/vehicles/${car.id}`, { price_cents: 2_000_000, price_change: 'drop' }).expect(200)
    expect(await leadOf(owner, lead)).toMatchObject({
      next_action_at: NOW,
      next_action_note: 'The Toyota Corolla 2021 dropped in price from $23,000 to $20,000.',
    })
    await owner.delete(`/vehicles/${car.id}`).expect(204)
    expect(await leadOf(owner, lead)).toMatchObject({
      vehicle_ids: [],
      next_action_note: 'The Toyota Corolla 2021 left the stock. Offer another car.',
    })
    expect(await totalsOf(owner)).toEqual({ new: [1, 0] })
  })
})
