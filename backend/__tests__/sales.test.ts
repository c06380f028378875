import { parse } from 'csv-parse/sync'
import { addSeller, type TestMember } from './support/client'
import { addLead, bodiesOf, leadOf, moveLead, noticesOf, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const MARCH = 'from=2027-03-01&to=2027-03-31'
const APRIL = 'from=2027-04-01&to=2027-04-30'

const read = async (member: TestMember, path: string) => (await member.get(path).expect(200)).body
const salesOf = async (member: TestMember, query = '') => (await read(member, `/sales?${query}`)).items
const reportOf = (member: TestMember, query: string) => read(member, `/reports/funnel?${query}`)

/** Sam sells a car that cost 15,000 for 19,000, late on the last evening of March. */
const marchSale = async () => {
  await server.setClock('2027-04-01T03:30:00Z')
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const car = await owner.addCar({ cost_cents: 1_500_000, arrived_on: '2027-03-01' })
  const lead = await addLead(seller, { name: '=Casey' })
  await moveLead(seller, lead, 'won', { vehicle_id: car.id, sale_price_cents: 1_900_000 })
  await server.setClock('2027-04-10T15:00:00Z')
  const [sale] = await salesOf(owner)
  return { owner, seller, car, lead, sale }
}

it("lists a sale in its month of the business's calendar, with profit and days in stock for an owner", async () => {
  const { owner, seller, car, lead } = await marchSale()
  await owner.post(`/vehicles/${(await owner.addCar()).id}/status`, { status: 'sold' }).expect(200)

  expect(await salesOf(owner, MARCH)).toMatchObject([
    { vehicle_id: car.id, lead_id: lead.id, member_id: seller.member.id, profit_cents: 400_000, days_in_stock: 30 },
  ])
  const figures = { sales: 1, sales_cents: 1_900_000, profit_cents: 400_000, average_days_in_stock: 30 }
  expect(await reportOf(owner, MARCH)).toMatchObject({
    total: figures,
    by_seller: [{ name: 'Sam Seller', ...figures }],
    by_source: [{ source: 'manual', ...figures }],
  })
  expect((await reportOf(owner, APRIL)).total).toMatchObject({ sales: 1, profit_cents: null, sales_with_cost: 0 })
  const { items: months } = await read(owner, '/reports/months')
  expect(months).toHaveLength(12)
  expect(months.slice(-3)).toEqual([
    { month: '2027-02-01', sales: 0, sales_cents: 0 },
    { month: '2027-03-01', sales: 1, sales_cents: 1_900_000 },
    { month: '2027-04-01', sales: 1, sales_cents: 2_190_000 },
  ])
  await owner.get('/sales?from=2027-03-02&to=2027-03-01').expect(422)
})

it("shows a seller their own sales without costs, and without the buyer once that lead is a colleague's", async () => {
  const { owner, seller, lead } = await marchSale()
  const colleague = await addSeller(owner, 'Cal Colleague')
  await owner.patch(`/leads/${lead.id}`, { assigned_member_id: colleague.member.id }).expect(200)

  expect(await salesOf(seller)).toMatchObject([{ price_cents: 1_900_000, lead_id: null, buyer_name: null }])
  expect(await salesOf(colleague)).toEqual([])
  expect(await salesOf(colleague, `assigned_member_id=${seller.member.id}`)).toEqual([])

  await owner.patch(`/members/${colleague.member.id}`, { see_all: true }).expect(200)
  expect(await salesOf(colleague)).toHaveLength(1)
  for (const member of [seller, colleague]) {
    expect(JSON.stringify([await salesOf(member), await reportOf(member, MARCH)])).not.toMatch(/cost|profit/)
    await member.get('/sales/export').expect(403)
  }
})

it('exports the sales of a period for a spreadsheet, naming a seller who has left', async () => {
  const { owner, seller } = await marchSale()
  await owner.delete(`/members/${seller.member.id}?successor_id=${owner.member.id}`).expect(204)
  const { text } = await owner.get(`/sales/export?${MARCH}&separator=semicolon`).expect(200)
  expect(parse(text, { bom: true, delimiter: ';', columns: true })).toEqual([
    {
      Date: '2027-03-31 23:30',
      Car: 'Toyota Corolla 2021',
      Buyer: "'=Casey",
      Seller: 'Sam Seller',
      Source: 'Added by hand',
      Price: '19000,00',
      Cost: '15000,00',
      'Gross profit': '4000,00',
      'Days in stock': '30',
    },
  ])
  expect((await reportOf(owner, MARCH)).by_seller).toMatchObject([{ name: 'Sam Seller', sales: 1 }])
})

it('corrects a sale in the report, on the car and on the lead, and says so once on the timeline', async () => {
  const { owner, seller, car, lead, sale } = await marchSale()
  const correction = {
    member_id: owner.member.id,
    price_cents: 1_850_000,
    cost_cents: 1_612_300,
    sold_on: '2027-04-02',
  }
  await seller.patch(`/sales/${sale.id}`, correction).expect(403)
  await owner.patch(`/sales/${sale.id}`, { sold_on: '2027-04-11' }).expect(422)
  await owner.patch(`/sales/${sale.id}`, correction).expect(200)
  await owner.patch(`/sales/${sale.id}`, correction).expect(200)

  const sold_at = '2027-04-03T03:30:00.000Z'
  expect((await reportOf(owner, MARCH)).total.sales).toBe(0)
  expect((await reportOf(owner, APRIL)).by_seller).toMatchObject([{ name: 'Olive Owner', profit_cents: 237_700 }])
  expect(await read(owner, `/vehicles/${car.id}`)).toMatchObject({
    sale_price_cents: 1_850_000,
    cost_cents: 1_612_300,
    sold_at,
  })
  expect(await leadOf(seller, lead)).toMatchObject({ stage: 'won', value_cents: 1_850_000, closed_at: sold_at })
  expect(
    bodiesOf(await timelineOf(seller, lead))
      .filter((body) => body.includes('corrected'))
      .sort(),
  ).toEqual([
    'Sale corrected (Toyota Corolla 2021): cost',
    'Sale corrected (Toyota Corolla 2021): date from Mar 31, 2027 to Apr 2, 2027',
    'Sale corrected (Toyota Corolla 2021): price from $19,000 to $18,500',
    'Sale corrected (Toyota Corolla 2021): seller from Sam Seller to Olive Owner',
  ])
})

it('takes a cost or an arrival date that an owner gives a sold car as a correction of its sale', async () => {
  const { owner, seller, car } = await marchSale()
  await seller.patch(`/vehicles/${car.id}`, { color: 'Red', price_cents: 100 }).expect(200)
  await owner.patch(`/vehicles/${car.id}`, { cost_cents: 2_000_000, arrived_on: '2027-03-21' }).expect(200)
  expect(await salesOf(owner)).toMatchObject([{ price_cents: 1_900_000, profit_cents: -100_000, days_in_stock: 10 }])
})

it('names the buyer of a sale that had none, which stays one sale in its month', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  await owner.post(`/vehicles/${(await owner.addCar()).id}/status`, { status: 'sold' }).expect(200)
  await server.setClock('2027-04-10T15:00:00Z')
  const lead = await addLead(seller)
  const [{ id }] = await salesOf(owner)

  await owner.patch(`/sales/${id}`, { lead_id: lead.id }).expect(200)
  await owner.patch(`/sales/${id}`, { lead_id: lead.id }).expect(200)
  await owner.patch(`/sales/${id}`, { lead_id: (await addLead(owner)).id }).expect(409)
  expect(await salesOf(seller, MARCH)).toMatchObject([{ id, lead_id: lead.id, member_id: seller.member.id }])
  expect(await salesOf(owner)).toHaveLength(1)
  expect(await leadOf(owner, lead)).toMatchObject({ stage: 'won', value_cents: 2_190_000 })
})

it("works a partner's commission out again from a corrected price, unless it is paid", async () => {
  const owner = await server.signUp()
  const partner = await server.signUp()
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const car = await owner.addCar({ partner_eligible: true })
  const deal = `/partnerships/${(await partner.post('/partnerships', { vehicle_id: car.id }).expect(201)).body.id}`
  await owner.patch(deal, { state: 'accepted' }).expect(200)
  await owner.patch(deal, { state: 'closed_won', sale_price_cents: 2_000_000 }).expect(200)
  const [{ id }] = await salesOf(owner)

  await partner.patch(`/sales/${id}`, { price_cents: 1 }).expect(404)
  await owner.patch(`/sales/${id}`, { price_cents: 1_900_000 }).expect(200)
  expect(await read(partner, deal)).toMatchObject({ sale_price_cents: 1_900_000, commission_cents: 57_000 })
  expect(await noticesOf(partner)).toContainEqual(expect.stringMatching(/corrected.*\$570/))

  await owner.patch(deal, { commission_state: 'paid' }).expect(200)
  const refusal = await owner.patch(`/sales/${id}`, { price_cents: 1_800_000 }).expect(409)
  expect(refusal.body.error.code).toBe('commission_paid')
  await owner.patch(`/sales/${id}`, { cost_cents: 1_000_000 }).expect(200)
  expect(await salesOf(owner)).toMatchObject([{ price_cents: 1_900_000, cost_cents: 1_000_000 }])
})
