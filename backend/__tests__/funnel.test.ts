import { DUE_FILTERS } from '@forecourt/contract'
import { isOverdue, STAGES } from '@forecourt/rules'
import fc from 'fast-check'
import Lead from '@/models/Lead'
import { addSeller, eventually, type TestMember } from './support/client'
import { importFile } from './support/leadFiles'
import {
  addLead,
  bodiesOf,
  leadOf,
  makeContact,
  moveLead,
  noticesOf,
  planFollowUp,
  timelineOf,
  totalsOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const undo = (owner: TestMember, car: { id: string }) =>
  owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
const reportOf = async (member: TestMember, query = 'from=2020-01-01&to=2099-12-31', language = 'en') =>
  (await member.get(`/reports/funnel?${query}`).set('Accept-Language', language).expect(200)).body

const countUp = (leads: any[]) =>
  Object.fromEntries(
    STAGES.map((stage) => [stage, leads.filter((lead) => lead.stage === stage)] as const)
      .filter(([, cards]) => cards.length > 0)
      .map(([stage, cards]) => [stage, [cards.length, cards.reduce((sum, card) => sum + card.value_cents, 0)]]),
  )

describe('stages', () => {
  it("C7 refuses Lost without a reason and writes nothing; with one, logs it in the reader's language", async () => {
    const owner = await server.signUp()
    const lead = await addLead(owner)
    for (const reason of [undefined, '   ']) {
      expect(
        (await owner.post(`/leads/${lead.id}/stage`, { stage: 'lost', reason }).expect(422)).body.error.fields,
      ).toHaveProperty('reason')
    }
    await moveLead(owner, lead, 'new')
    expect([await leadOf(owner, lead), await timelineOf(owner, lead)]).toEqual([lead, []])
    expect(await moveLead(owner, lead, 'lost', { reason: 'Moved abroad' })).toMatchObject({
      stage: 'lost',
      lost_reason: 'Moved abroad',
    })
    expect(await timelineOf(owner, lead, 'pt')).toMatchObject([
      { kind: 'stage_change', body: 'Movido de Novo para Perdido: Moved abroad', author_member_id: owner.member.id },
    ])
  })

  it('C8 counts 120 leads with one follow-up time, and pages each once', async () => {
    const owner = await server.signUp()
    const ids = await Promise.all(
      Array.from(
        { length: 120 },
        async () => (await planFollowUp(owner, await addLead(owner), '2099-03-10T15:00:00Z')).id,
      ),
    )
    const [column] = (await owner.get('/leads/board').expect(200)).body.columns
    expect([column.count, column.items.length]).toEqual([120, 10])
    const seen = column.items
    for (let cursor = column.next_cursor; cursor;) {
      const { body } = await owner.get(`/leads?stage=new&cursor=${cursor}`).expect(200)
      seen.push(...body.items)
      cursor = body.next_cursor
    }
    expect(seen.map(({ id }: any) => id).sort()).toEqual(ids.sort())
  }, 120_000)

  it('shows colleagues a move live', async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    const { socket, events } = await owner.listen()
    const lead = await moveLead(seller, await addLead(seller), 'contacted')
    await eventually(() =>
      expect(events.filter(({ type, data }) => type === 'lead.changed' && data.id === lead.id)).toHaveLength(2),
    )
    socket.close()
  })

  it('keeps every count equal to its list, whatever is done', async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    const start = Date.parse('2027-03-10T15:00:20Z')
    await server.setClock(new Date(start))
    const cars = [
      await owner.addCar(),
      await owner.addCar({ price_cents: 700 }),
      await owner.addCar({ price_cents: 90_000 }),
    ]
    const phones = Array.from({ length: 6 }, (_, n) => `+1202555010${n}`)
    const everyLead = async (member: TestMember): Promise<any[]> => (await member.get('/leads?limit=100')).body.items
    const steps = fc.sample(fc.tuple(fc.nat(12), fc.nat(99), fc.nat(99)), { seed: 4, numRuns: 130, unbiased: true })
    for (const [action, one, other] of steps) {
      const leads = await everyLead(owner)
      const [path, car] = [`/leads/${leads[one % leads.length]?.id}`, cars[other % cars.length]]
      const at = new Date(start + (other % 2 ? 1 : -1) * 7 ** (one % 8) * 5000).toISOString()
      await [
        () => makeContact(owner, { phone: phones[one % phones.length], vehicle_id: car.id }),
        () => addLead(seller, { vehicle_ids: [car.id] }),
        () => owner.post(`${path}/stage`, { stage: STAGES[other % STAGES.length], reason: 'Why not' }),
        () => owner.post(`${path}/stage`, { stage: 'won', vehicle_id: car.id, sale_price_cents: 1 + one }),
        () => owner.put(`${path}/follow-up`, { at }),
        () => owner.patch(path, { assigned_member_id: [owner, seller][other % 2]!.member.id }),
        () => owner.post(`/vehicles/${car.id}/status`, { status: 'available' }),
        () => owner.patch(`/vehicles/${car.id}`, { price_cents: 1000 * (one + 1) }),
        () =>
          one % 3 ? owner.post(`${path}/merge`, { other_id: leads[other % leads.length]?.id }) : owner.delete(path),
        () => owner.post(`${path}/proposals`, { kind: 'cash', vehicle_id: car.id, price_cents: 10 + other }),
        () => owner.post(`${path}/follow-up/done`, { next: other % 2 ? { at } : undefined }),
        () =>
          owner.post(`/vehicles/${car.id}/status`, {
            status: 'sold',
            lead_id: other % 2 ? leads[one % leads.length]?.id : undefined,
          }),
        () => importFile(seller, `name,phone,email\nImported,${phones[one % phones.length]},a@example.test`),
      ][action]!().then((answer) => expect(answer.status).not.toBe(500))

      for (const member of [owner, seller]) {
        const seen = await everyLead(member)
        expect(await totalsOf(member)).toEqual(countUp(seen))
        expect((await member.get('/home')).body.overdue_follow_ups).toBe(
          seen.filter((lead) => isOverdue(lead, new Date(start))).length,
        )
      }
    }
    expect(await Lead.countDocuments({ business_id: owner.business.id })).toBeGreaterThan(3)
  }, 240_000)

  it('totals a filtered board as its list, at any hour', async () => {
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    const start = Date.parse('2027-03-10T15:00:20Z')
    await server.setClock(new Date(start))
    const cars = [await owner.addCar({ price_cents: 700 }), await owner.addCar({ price_cents: 90_000 })]
    const offsets = [0, 1, 2, 3, 4, 5, 6, 7, 8].flatMap((power) => [1, -1].map((sign) => sign * 7 ** power * 3000))
    for (const [place, offset] of [...offsets, 0, null, null, null].entries()) {
      const [vehicle_id, phone] = [cars[place % 2].id, `+120255501${10 + place}`]
      const made =
        place % 3
          ? await addLead(seller, { phone, vehicle_ids: [vehicle_id] })
          : await makeContact(owner, { phone, vehicle_id })
      await (offset === null ? made : planFollowUp(owner, made, new Date(start + offset).toISOString()))
      await moveLead(owner, made, ['new', 'contacted', 'proposal', 'negotiating', 'lost'][place % 5]!, {
        reason: 'Why not',
      })
    }

    const narrowings = [
      '',
      'source=storefront',
      `source=manual&assigned_member_id=${seller.member.id}`,
      'q=toyota',
      'q=cor 2021',
    ]
    for (const later of [0, 10_000, 40_000, 3_600_000, 90 * 86_400_000]) {
      await server.setClock(new Date(start + later))
      for (const member of [owner, seller]) {
        for (const query of DUE_FILTERS.flatMap((due) => narrowings.map((narrowing) => `due=${due}&${narrowing}`))) {
          expect([later, query, await totalsOf(member, query)]).toEqual([
            later,
            query,
            countUp((await member.get(`/leads?limit=100&${query}`).expect(200)).body.items),
          ])
        }
      }
      expect(await totalsOf(owner, 'due=overdue')).toEqual(
        countUp(
          (await owner.get('/leads?limit=100')).body.items.filter((lead: any) =>
            isOverdue(lead, new Date(start + later)),
          ),
        ),
      )
      expect(await totalsOf(owner, 'due=overdue&source=storefront')).not.toEqual({})
    }
  }, 120_000)
})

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
    expect(bodiesOf(await timelineOf(owner, lead))[0]).toMatch(/^Moved from Won to Negotiating\. The car stays sold/)
    await owner.post(`/leads/${lead.id}/stage`, { stage: 'won', vehicle_id: car.id }).expect(409)
    expect(await moveLead(owner, lead, 'won')).toMatchObject({ sold_vehicle_id: car.id })
    expect((await reportOf(owner)).total).toMatchObject({ sales: 1, sales_cents: car.price_cents })
  })

  it('takes back a win that named no car when the card leaves Won', async () => {
    const owner = await server.signUp()
    const lead = await moveLead(owner, await addLead(owner), 'won', { sale_price_cents: 500 })
    expect([lead.value_cents, (await reportOf(owner)).total.sales]).toEqual([500, 1])
    await moveLead(owner, lead, 'contacted')
    expect((await reportOf(owner)).total.sales).toBe(0)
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
    expect(await leadOf(owner, lead)).toMatchObject({ stage: 'won', sold_vehicle_id: second.id })
    await undo(owner, second)
    expect((await leadOf(owner, lead)).stage).toBe('new')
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
    expect(await leadOf(owner, kept)).toMatchObject({ stage: 'won', sold_vehicle_id: first.id })
    await undo(owner, first)
    expect((await leadOf(owner, kept)).stage).toBe('contacted')
  })
})

describe('news of a car', () => {
  const NOW = '2027-03-10T15:00:00.000Z'

  it('tells each other open lead of a sale, with similar cars, and keeps the plan that it displaces', async () => {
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
      { body: expect.stringContaining('Bring the papers') },
    ])
    expect((await seller.get(`/leads/${waiting.id}/similar-vehicles`).expect(200)).body.items).toMatchObject([
      { id: similar.id },
    ])
    expect(await timelineOf(owner, lost)).toHaveLength(1)
    await server.setClock('2027-03-13T00:00:00Z')
    expect([await noticesOf(seller), await noticesOf(owner)]).toEqual([[`Follow up with Casey Customer: ${note}`], []])

    await undo(owner, car)
    expect((await leadOf(seller, waiting)).next_action_note).toBe('The Toyota Corolla 2021 is available again.')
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

it("reports a period of the business's calendar by stage, seller, source and lost reason", async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  await server.setClock('2027-03-01T04:59:00Z')
  const february = await addLead(seller)
  await server.setClock('2027-03-01T05:00:00Z')
  const [quick, slow] = [await makeContact(owner), await makeContact(owner), await makeContact(owner)]
  await server.setClock('2027-03-01T05:10:00Z')
  await owner.post(`/leads/${quick.id}/activities`, { kind: 'call', body: 'Spoke' }).expect(201)
  await server.setClock('2027-03-01T05:30:00Z')
  await moveLead(owner, quick, 'proposal')
  await owner.post(`/leads/${slow.id}/follow-up/done`, {}).expect(200)
  await moveLead(owner, quick, 'lost', { reason: 'Preço alto' })
  await moveLead(owner, slow, 'lost', { reason: 'Price too high: found one for less' })
  await moveLead(seller, await addLead(seller), 'won', { sale_price_cents: 300 })
  await moveLead(seller, february, 'won', { vehicle_id: (await owner.addCar({ price_cents: 700 })).id })

  expect(await reportOf(owner, 'from=2027-03-01&to=2027-03-01', 'es')).toMatchObject({
    total: { leads: 4, sales: 2, sales_cents: 1000, median_first_reply_minutes: 20 },
    funnel: [4, 2, 2, 1, 1].map((reached) => ({ reached })),
    by_seller: [
      { name: 'Sam Seller', leads: 1, sales: 2, median_first_reply_minutes: null },
      { name: 'Olive Owner', leads: 3, sales: 0 },
    ],
    by_source: [
      { source: 'manual', leads: 1, sales_cents: 1000 },
      { source: 'storefront', leads: 3 },
    ],
    lost_reasons: [{ reason: 'Precio muy alto', count: 2 }],
  })
  expect((await reportOf(owner, 'from=2027-03-01&to=2027-03-31&source=manual')).lost_reasons).toEqual([])
  expect((await reportOf(owner, 'from=2027-02-01&to=2027-02-28')).total).toMatchObject({ leads: 1, sales: 0 })
  await owner.get('/reports/funnel?from=2027-03-02&to=2027-03-01').expect(422)
})
