import { addSeller, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const TERMS = { price_cents: 5_000_000, down_cents: 1_000_000, term_months: 48, monthly_rate_pct: 1.5 }

const buyerOf = async (member: TestMember, phone = '2025550143') => {
  const car = await member.addCar({ version: 'XEi' })
  const { body: lead } = await member.post('/leads', { name: 'Ana Example', phone }).expect(201)
  return {
    car,
    lead,
    propose: (fields: object = {}) =>
      member.post(`/leads/${lead.id}/proposals`, { vehicle_id: car.id, ...TERMS, ...fields }),
    readLead: async () => (await member.get(`/leads/${lead.id}`).expect(200)).body,
    timeline: async () =>
      (await member.get(`/leads/${lead.id}/activities`).expect(200)).body.items.map(({ body }: any) => body),
  }
}

it("computes the figures whatever the client claims, and makes the proposal the lead's value", async () => {
  const owner = await server.signUp()
  const { car, propose, readLead, timeline } = await buyerOf(owner)
  await server.setClock('2027-03-02T03:00:00Z')
  const { body } = await propose({ installment_cents: 1, total_cents: 1 }).expect(201)

  expect(body).toMatchObject({
    ...TERMS,
    kind: 'financed',
    installment_cents: 117_500,
    total_cents: 6_640_000,
    interest_cents: 1_640_000,
    state: 'sent',
    valid_until: '2027-03-08',
  })
  expect(await readLead()).toMatchObject({ stage: 'proposal', value_cents: 5_000_000, vehicle_ids: [car.id] })
  expect((await timeline()).slice(0, 2)).toEqual([
    'Proposal: Toyota Corolla 2021 for $50,000, 48 × $1,175',
    expect.stringMatching(/New.*Proposal/),
  ])
})

it('refuses figures outside the limits, naming the field, and stores nothing', async () => {
  const owner = await server.signUp()
  const { lead, propose, readLead } = await buyerOf(owner)
  const faults = Object.entries({
    down_cents: [-1, 5_000_000, 5_000_001, undefined],
    term_months: [5, 73, 12.5, '48', undefined],
    monthly_rate_pct: [-0.01, 10.01, null],
    price_cents: [10.5],
    trade_in_cents: [1_000_001],
    valid_until: ['2020-01-01', '2027-02-30'],
    revises_id: [lead.id],
    kind: ['lease'],
  })
  for (const [field, values] of faults) {
    for (const value of values) {
      expect(Object.keys((await propose({ [field]: value }).expect(422)).body.error.fields)).toEqual([field])
    }
  }
  expect((await owner.get(`/leads/${lead.id}/proposals`)).body.items).toEqual([])
  expect((await readLead()).stage).toBe('new')
  await propose({ down_cents: 0, term_months: 6, monthly_rate_pct: 0 }).expect(201)
  await propose({ down_cents: 4_999_999, term_months: 72, monthly_rate_pct: 10 }).expect(201)
})

it('counts a trade-in within the down payment, and takes a cash offer without terms', async () => {
  const owner = await server.signUp()
  const { car, lead, propose, timeline } = await buyerOf(owner)
  expect((await propose({ trade_in_cents: 800_000, trade_in_title: 'Honda Fit 2015' }).expect(201)).body).toMatchObject(
    { down_cents: 1_000_000, trade_in_cents: 800_000, trade_in_title: 'Honda Fit 2015', installment_cents: 117_500 },
  )

  const cash = (trade_in_cents: number) =>
    owner.post(`/leads/${lead.id}/proposals`, {
      kind: 'cash',
      vehicle_id: car.id,
      price_cents: 2_000_000,
      trade_in_cents,
    })
  expect((await cash(800_000).expect(201)).body).toMatchObject({
    kind: 'cash',
    down_cents: 800_000,
    term_months: 0,
    interest_cents: 0,
    total_cents: 2_000_000,
  })
  expect((await timeline())[0]).toBe('Proposal: Toyota Corolla 2021 for $20,000 in cash')
  await cash(2_000_000).expect(422)
})

it("keeps a proposal as it was made, through a revision and the car's edit and deletion", async () => {
  const owner = await server.signUp()
  const { car, lead, propose, readLead } = await buyerOf(owner)
  const { body: first } = await propose().expect(201)
  await owner.post(`/leads/${lead.id}/stage`, { stage: 'negotiating' }).expect(200)
  await owner.patch(`/vehicles/${car.id}`, { model: 'Yaris', version: 'XL', price_cents: 100 }).expect(200)
  const { body: second } = await propose({ price_cents: 4_800_000, revises_id: first.id }).expect(201)
  expect(await readLead()).toMatchObject({ stage: 'negotiating', value_cents: 4_800_000 })

  await owner.patch(`/proposals/${first.id}`, { state: 'sent', price_cents: 1 }).expect(422)
  await owner.delete(`/vehicles/${car.id}`).expect(204)
  const { items } = (await owner.get(`/leads/${lead.id}/proposals`).expect(200)).body
  expect(items).toEqual([
    { ...second, vehicle: expect.anything() },
    { ...first, vehicle: expect.anything(), replaced_by_id: second.id },
  ])
  expect(items[1]).toMatchObject({ vehicle_title: 'Toyota Corolla 2021', vehicle_version: 'XEi' })
})

it('records an answer once, and neither offers nor accepts a car that someone else bought', async () => {
  const owner = await server.signUp()
  const { car, propose, readLead, timeline } = await buyerOf(owner)
  const [{ body: one }, { body: other }] = [await propose(), await propose()]
  await owner.patch(`/proposals/${one.id}`, { state: 'accepted' }).expect(200)
  await owner.patch(`/proposals/${one.id}`, { state: 'accepted' }).expect(200)
  expect((await timeline()).filter((entry: string) => entry.startsWith('Proposal accepted'))).toHaveLength(1)
  expect((await readLead()).stage).toBe('proposal')

  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  expect((await propose().expect(409)).body.error.code).toBe('already_sold')
  await owner.patch(`/proposals/${other.id}`, { state: 'accepted' }).expect(409)
  await owner.patch(`/proposals/${other.id}`, { state: 'declined' }).expect(200)
})

it('follows its lead: hidden from colleagues and rivals, kept by a merge, gone with an erasure', async () => {
  const [owner, rival] = [await server.signUp(), await server.signUp()]
  const seller = await addSeller(owner)
  const { car, lead, propose } = await buyerOf(owner)
  const { body: proposal } = await propose().expect(201)
  for (const [stranger, status] of [
    [seller, 403],
    [rival, 404],
  ] as const) {
    await stranger.get(`/leads/${lead.id}/proposals`).expect(status)
    await stranger.post(`/leads/${lead.id}/proposals`, { vehicle_id: car.id, ...TERMS }).expect(status)
    await stranger.get(`/proposals/${proposal.id}`).expect(status)
    await stranger.patch(`/proposals/${proposal.id}`, { state: 'declined' }).expect(status)
  }
  await propose({ vehicle_id: (await rival.addCar()).id }).expect(404)

  const { lead: kept } = await buyerOf(owner, '2025550144')
  await owner.post(`/leads/${kept.id}/merge`, { other_id: lead.id }).expect(200)
  expect((await owner.get(`/proposals/${proposal.id}`).expect(200)).body.lead_id).toBe(kept.id)
  await owner.delete(`/leads/${kept.id}`).expect(204)
  await owner.get(`/proposals/${proposal.id}`).expect(404)
})
