import { DUE_FILTERS } from '@forecourt/contract'
import { isOverdue, STAGES } from '@forecourt/rules'
import fc from 'fast-check'
import Lead from '@/models/Lead'
import { addSeller, eventually, type TestMember } from './support/client'
import { importFile } from './support/leadFiles'
import { addLead, leadOf, makeContact, moveLead, planFollowUp, timelineOf, totalsOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const reportOf = async (member: TestMember, query = 'from=2020-01-01&to=2099-12-31', language = 'en') =>
  (await member.get(`/reports/funnel?${query}`).set('Accept-Language', language).expect(200)).body

const countUp = (leads: any[]) =>
  Object.fromEntries(
    STAGES.map((stage) => [stage, leads.filter((lead) => lead.stage === stage)] as const)
      .filter(([, cards]) => cards.length > 0)
      .map(([stage, cards]) => [stage, [cards.length, cards.reduce((sum, card) => sum + card.value_cents, 0)]]),
  )

describe('stages', () => {
  it("refuses Lost without a reason and writes nothing; with one, logs it in the reader's language", async () => {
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

  it('counts 120 leads with one follow-up time, and pages each once', async () => {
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
