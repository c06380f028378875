import { randomUUID } from 'node:crypto'
import { addSeller, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const TERMS = { enabled: true, commission_pct: 3, notes: 'Paid within a week' }
const CUSTOMER = { name: 'Carla Customer', phone: '2025550143' }

const itemsOf = async (member: TestMember, path: string): Promise<any[]> =>
  (await member.get(path).expect(200)).body.items
const read = async (member: TestMember, path: string) => (await member.get(path).expect(200)).body
const lastNotice = async (member: TestMember) => (await itemsOf(member, '/notifications'))[0].body

/** A dealer who shares a car, and a partner who has asked for it. */
const requested = async () => {
  const [dealer, partner] = [await server.signUp({ name: 'Alpha Cars' }), await server.signUp({ name: 'Beta Autos' })]
  await dealer.put('/partner-terms', TERMS).expect(200)
  const car = await dealer.addCar({ price_cents: 4_000_000, plate: 'SECRET1', partner_eligible: true })
  const customer = (await partner.post('/leads', CUSTOMER).expect(201)).body
  const { id } = (await partner.post('/partnerships', { vehicle_id: car.id, lead_id: customer.id }).expect(201)).body
  const setStatus = (body: object) => dealer.post(`/vehicles/${car.id}/status`, body)
  return { dealer, partner, car, customer, id, path: `/partnerships/${id}`, setStatus }
}
const accepted = async () => {
  const deal = await requested()
  const { lead_id } = (await deal.dealer.patch(deal.path, { state: 'accepted' }).expect(200)).body
  return { ...deal, lead_id, leadPath: `/leads/${lead_id}` }
}

it("finds only other businesses' eligible cars in stock while their terms are on, and never by plate", async () => {
  const [dealer, partner] = [await server.signUp({ currency: 'EUR' }), await server.signUp()]
  const make = `Make${randomUUID().slice(0, 6)}`
  const [shared, kept, sold] = [
    await dealer.addCar({ make, plate: 'SECRET1', partner_eligible: true }),
    await dealer.addCar({ make }),
    await dealer.addCar({ make, partner_eligible: true }),
  ]
  await dealer.post(`/vehicles/${sold.id}/status`, { status: 'sold' }).expect(200)
  const search = (member = partner, q = make) => itemsOf(member, `/partner-stock?q=${q}`)
  const ask = ({ id }: { id: string }, member = partner) => member.post('/partnerships', { vehicle_id: id })
  expect(await search()).toEqual([])
  await ask(shared).expect(404)

  await dealer.put('/partner-terms', TERMS).expect(200)
  const photo_keys = [await dealer.addPhoto(), await dealer.addPhoto()]
  await dealer.patch(`/vehicles/${shared.id}`, { photo_keys }).expect(200)
  expect(await search()).toMatchObject([
    {
      id: shared.id,
      photos: [{ storage_key: photo_keys[0] }],
      commission_pct: 3,
      notes: TERMS.notes,
      business: { currency: 'EUR' },
      partnership_id: null,
    },
  ])
  expect(JSON.stringify(await search(partner, ''))).not.toMatch(/SECRET1|plate|sale_price/)
  expect([await search(dealer), await search(partner, 'SECRET1')]).toEqual([[], []])
  await ask(kept).expect(404)
  await ask(sold).expect(404)
  await ask(shared, dealer).expect(422)

  const answers = await Promise.all([ask(shared), ask(shared)])
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409])
  expect(await search()).toMatchObject([{ partnership_id: (await itemsOf(partner, '/partnerships'))[0].id }])
  await dealer
    .patch(`/partnerships/${answers.find(({ status }) => status === 201)!.body.id}`, { state: 'rejected' })
    .expect(200)
  expect(await search()).toMatchObject([{ partnership_id: null }])
  await dealer.put('/partner-terms', { ...TERMS, enabled: false }).expect(200)
  expect(await search()).toEqual([])
})

it('copies the percentage at acceptance, and takes it of the sale price', async () => {
  const { dealer, partner, car, path } = await requested()
  expect(await lastNotice(dealer)).toBe(
    'Olive Owner of Beta Autos asked Alpha Cars for a partnership on the Toyota Corolla 2021',
  )
  await dealer.put('/partner-terms', { ...TERMS, commission_pct: 2.5 }).expect(200)
  expect((await read(partner, path)).commission_pct).toBe(2.5)
  const { lead_id } = (await dealer.patch(path, { state: 'accepted' }).expect(200)).body
  await dealer.patch(path, { state: 'accepted' }).expect(200)
  await dealer.put('/partner-terms', { ...TERMS, commission_pct: 1 }).expect(200)
  expect(await itemsOf(dealer, '/leads')).toMatchObject([
    { id: lead_id, name: 'Olive Owner (Beta Autos)', source: 'partner', phone: '', vehicle_ids: [car.id] },
  ])

  await dealer.patch(path, { state: 'closed_won', sale_price_cents: 3_800_000 }).expect(200)
  await dealer.patch(path, { state: 'closed_won', sale_price_cents: 100 }).expect(409)
  expect(await read(partner, path)).toMatchObject({
    state: 'closed_won',
    commission_pct: 2.5,
    commission_cents: 95_000,
    commission_state: 'due',
  })
  expect(await lastNotice(partner)).toBe('Alpha Cars owes a commission of $950 for the sale of the Toyota Corolla 2021')
  expect(await read(dealer, `/vehicles/${car.id}`)).toMatchObject({ status: 'sold', sale_price_cents: 3_800_000 })
  expect(await read(dealer, `/leads/${lead_id}`)).toMatchObject({
    stage: 'won',
    sold_vehicle_id: car.id,
    value_cents: 3_800_000,
  })
})

it("lets only the car's business decide, in order", async () => {
  const { dealer, partner, path } = await requested()
  await partner.patch(path, { state: 'accepted' }).expect(403)
  await (await addSeller(dealer)).patch(path, { state: 'accepted' }).expect(403)
  await (await server.signUp()).get(path).expect(404)
  await dealer.patch(path, { state: 'closed_won' }).expect(409)
  await dealer.patch(path, { commission_state: 'paid' }).expect(409)
  await dealer.patch(path, { state: 'accepted', sale_price_cents: 1 }).expect(422)
  await dealer.patch(path, { state: 'rejected' }).expect(200)
  await dealer.patch(path, { state: 'accepted' }).expect(409)
  expect(await lastNotice(partner)).toBe('Alpha Cars rejected the partnership on the Toyota Corolla 2021')
  expect(await itemsOf(dealer, '/leads')).toEqual([])
})

it("shows each side only its own lead, and only to that lead's viewers", async () => {
  const { dealer, partner, car, customer, path, lead_id, leadPath } = await accepted()
  const seller = await addSeller(partner)
  expect([(await read(partner, path)).lead_id, (await read(seller, path)).lead_id]).toEqual([customer.id, null])
  const everything = await Promise.all(
    ['/partnerships', '/notifications', '/leads', `${leadPath}/activities`].map((list) => read(dealer, list)),
  )
  expect(JSON.stringify(everything)).not.toMatch(new RegExp(`Carla|5550143|${customer.id}`))
  expect(JSON.stringify(await read(partner, '/partnerships'))).not.toMatch(new RegExp(`SECRET1|${lead_id}`))

  await dealer.patch(path, { state: 'closed_lost' }).expect(200)
  expect((await read(dealer, leadPath)).stage).toBe('lost')
  await seller.post('/partnerships', { vehicle_id: car.id, lead_id: customer.id }).expect(403)
  await seller.post('/partnerships', { vehicle_id: car.id, lead_id }).expect(404)
})

it('closes the other deals as lost on a sale, and tells their partners no price', async () => {
  const { dealer, partner, car, id, path, setStatus } = await accepted()
  const rival = await server.signUp()
  const waiting = (await rival.post('/partnerships', { vehicle_id: car.id }).expect(201)).body
  for (const partnership_id of [waiting.id, (await accepted()).id]) {
    expect((await setStatus({ status: 'sold', partnership_id }).expect(422)).body.error.fields).toHaveProperty(
      'partnership_id',
    )
  }
  expect((await read(dealer, `/vehicles/${car.id}`)).status).toBe('available')

  await setStatus({ status: 'sold', partnership_id: id, sale_price_cents: 3_712_300 }).expect(200)
  expect(await read(partner, path)).toMatchObject({ state: 'closed_won', commission_cents: 111_369 })
  expect(await itemsOf(rival, '/partnerships')).toMatchObject([
    { state: 'closed_lost', sale_price_cents: null, commission_cents: null, vehicle: { price_cents: 4_000_000 } },
  ])
  expect(await lastNotice(rival)).toBe('Alpha Cars sold the Toyota Corolla 2021 to another buyer')
})

it("owes nothing for a buyer of the dealer's own, and the commission when the partner's lead is won", async () => {
  const direct = await accepted()
  await direct.setStatus({ status: 'sold', partnership_id: null }).expect(200)
  expect(await read(direct.partner, direct.path)).toMatchObject({ state: 'closed_lost', commission_state: 'none' })
  expect((await read(direct.dealer, direct.leadPath)).stage).toBe('lost')

  const { dealer, partner, car, path, leadPath } = await accepted()
  await dealer.post(`${leadPath}/stage`, { stage: 'won', vehicle_id: car.id }).expect(200)
  expect(await read(partner, path)).toMatchObject({ state: 'closed_won', commission_cents: 120_000 })
})

it.each([false, true])(
  'withdraws an unpaid commission on undo, and keeps a sale whose commission is paid (buyer named: %s)',
  async (named) => {
    const { dealer, partner, car, id, path, leadPath, setStatus } = await accepted()
    const lead_id = named ? (await dealer.post('/leads', CUSTOMER).expect(201)).body.id : undefined
    await setStatus({ status: 'sold', partnership_id: id, lead_id }).expect(200)
    expect((await read(dealer, leadPath)).stage).toBe('won')
    await setStatus({ status: 'available' }).expect(200)
    expect(await read(partner, path)).toMatchObject({
      state: 'accepted',
      commission_state: 'none',
      commission_cents: null,
      sale_price_cents: null,
    })
    expect((await read(dealer, leadPath)).stage).toBe('new')

    await dealer.patch(path, { state: 'closed_won' }).expect(200)
    await partner.patch(path, { commission_state: 'paid' }).expect(403)
    await dealer.patch(path, { commission_state: 'paid' }).expect(200)
    expect((await setStatus({ status: 'available' }).expect(409)).body.error.code).toBe('commission_paid')
    expect((await read(dealer, `/vehicles/${car.id}`)).status).toBe('sold')
  },
)

it.each([false, true])(
  "counts a sale once when it names both a buyer and a partner (partner's lead won beforehand: %s)",
  async (wonBefore) => {
    const { dealer, car, id, leadPath } = await accepted()
    if (wonBefore) {
      await dealer.post(`${leadPath}/stage`, { stage: 'won' }).expect(200)
    }
    const buyer = (await dealer.post('/leads', CUSTOMER).expect(201)).body
    const win = (fields: object) =>
      dealer.post(`/leads/${buyer.id}/stage`, {
        stage: 'won',
        partnership_id: id,
        sale_price_cents: 3_900_000,
        ...fields,
      })
    expect((await win({}).expect(422)).body.error.fields).toHaveProperty('vehicle_id')
    await win({ vehicle_id: car.id }).expect(200)

    expect((await read(dealer, '/leads/board')).columns.find(({ stage }: any) => stage === 'won').value_cents).toBe(
      3_900_000,
    )
    expect((await read(dealer, '/reports/funnel?from=2020-01-01&to=2099-01-01')).total).toMatchObject({
      sales: 1,
      sales_cents: 3_900_000,
    })
  },
)

it('closes the deals of a deleted car', async () => {
  const { dealer, partner, car, customer, path } = await accepted()
  await dealer.delete(`/vehicles/${car.id}`).expect(204)
  expect(await read(partner, path)).toMatchObject({ state: 'closed_lost', vehicle: { title: 'Toyota Corolla 2021' } })
  expect((await itemsOf(partner, `/leads/${customer.id}/activities`))[0].body).toBe(
    'Alpha Cars took the Toyota Corolla 2021 out of stock',
  )
})

it('leaves no request open on a car that is sold at the same moment', async () => {
  const { dealer, car, setStatus } = await requested()
  const rivals = [await server.signUp(), await server.signUp(), await server.signUp()]
  await Promise.all([
    ...rivals.map((rival) => rival.post('/partnerships', { vehicle_id: car.id })),
    setStatus({ status: 'sold' }).expect(200),
  ])
  expect(new Set((await itemsOf(dealer, '/partnerships')).map(({ state }) => state))).toEqual(new Set(['closed_lost']))
})

it('follows merges and erasures on both sides, and outlives them', async () => {
  const { dealer, partner, customer, path, lead_id } = await accepted()
  const kept = (await partner.post('/leads', { name: 'Kim Kept', phone: '2025550177' }).expect(201)).body
  await partner.post(`/leads/${kept.id}/merge`, { other_id: customer.id }).expect(200)
  expect((await read(partner, path)).lead_id).toBe(kept.id)
  for (const [side, id] of [
    [dealer, lead_id],
    [partner, kept.id],
  ] as const) {
    await side.delete(`/leads/${id}`).expect(204)
    expect((await read(side, path)).lead_id).toBeNull()
  }
  expect((await dealer.patch(path, { state: 'closed_won' }).expect(200)).body.commission_cents).toBe(120_000)
})

it("never merges a partner's lead, and books its deal as one sale from a partner", async () => {
  const { dealer, path, leadPath, lead_id } = await accepted()
  const { id } = (await dealer.post('/leads', CUSTOMER).expect(201)).body
  await dealer.post(`/leads/${id}/merge`, { other_id: lead_id }).expect(409)
  await dealer.patch(leadPath, { phone: '2025550177' }).expect(422)
  await dealer.post(`${leadPath}/stage`, { stage: 'won', sale_price_cents: 100 }).expect(422)
  await dealer.patch(path, { state: 'closed_won', expected_state: 'requested' }).expect(409)
  await dealer.patch(path, { state: 'closed_won' }).expect(200)
  expect(await itemsOf(dealer, '/sales?from=2020-01-01&to=2099-01-01')).toMatchObject([{ lead_id, source: 'partner' }])
})

it('changes only the terms that are sent, and refuses a request at a rate that has changed', async () => {
  const { dealer, partner } = await requested()
  expect((await dealer.patch('/partner-terms', { commission_pct: 1 }).expect(200)).body).toMatchObject({
    enabled: true,
    commission_pct: 1,
  })
  const vehicle_id = (await dealer.addCar({ partner_eligible: true })).id
  const { body } = await partner.post('/partnerships', { vehicle_id, expected_commission_pct: 3 }).expect(409)
  expect(body.error).toMatchObject({ code: 'stale', details: { present: 1 } })
})

it('tells the successor of a seller who has left', async () => {
  const { dealer, partner } = await requested()
  const [seller, successor] = [await addSeller(partner), await addSeller(partner, 'Tess Trader')]
  const { id } = (
    await seller.post('/partnerships', { vehicle_id: (await dealer.addCar({ partner_eligible: true })).id }).expect(201)
  ).body
  await partner.delete(`/members/${seller.member.id}?successor_id=${successor.member.id}`).expect(204)
  await dealer.patch(`/partnerships/${id}`, { state: 'accepted' }).expect(200)
  expect(await lastNotice(successor)).toBe('Alpha Cars accepted the partnership on the Toyota Corolla 2021, at 3%')
})
