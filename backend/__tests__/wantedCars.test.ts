import { BATCH } from '@/services/leads/funnel/CarChangeService'
import { FILE_BATCH } from '@/services/leads/wanted/WantedNewsService'
import { insertLeads } from '@/services/leads/customers/leadWrites'
import { addSeller, type TestMember } from './support/client'
import { itemsAt } from './support/enquiries'
import {
  addLead,
  bodiesOf,
  freshPhone,
  leadOf,
  listOf,
  moveLead,
  namesFor,
  noticesOf,
  taskNotesOf,
  timelineOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const CRV = { make: 'Honda', model: 'CR-V', year: 2020, price_cents: 2_000_000 }
const WANTED = { words: 'honda crv', max_price_cents: 2_000_000, min_year: 2020 }
const ARRIVED = 'The Honda CR-V 2020 has arrived, at $20,000. They are looking for one'

const looking = (member: TestMember, wanted: object = {}, name = 'Casey Customer') =>
  addLead(member, { name, wanted: { ...WANTED, ...wanted } })
const edit = (member: TestMember, path: string, { id }: { id: string }, body: object) =>
  member.patch(`/${path}/${id}`, body).expect(200)
const setStatus = (member: TestMember, { id }: { id: string }, status: string) =>
  member.post(`/vehicles/${id}/status`, { status }).expect(200)
const importStock = (owner: TestMember, ...rows: string[]) =>
  owner
    .post('/vehicles/import')
    .attach(
      'file',
      Buffer.from(
        ['Make,Model,Year,Mileage,Price,Fuel,Transmission', ...rows.map((row) => `${row},Diesel,Manual`)].join('\n'),
      ),
      'stock.csv',
    )
    .expect(200)

it('notes what a customer is looking for, once, and refuses words that find nothing', async () => {
  const owner = await server.signUp()
  const lead = await looking(owner)
  expect(lead.wanted).toEqual(WANTED)
  await edit(owner, 'leads', lead, { wanted: WANTED })
  const refused = await owner.patch(`/leads/${lead.id}`, { wanted: { words: '?!' } }).expect(422)
  expect(Object.values(refused.body.error.fields)).toEqual(['Enter a make, a model or a kind of car'])
  expect((await edit(owner, 'leads', lead, { wanted: null })).body.wanted).toBeNull()
  expect(bodiesOf(await timelineOf(owner, lead))).toEqual([
    'No longer looking for: honda crv, 2020 or newer, up to $20,000',
    'Looking for: honda crv, 2020 or newer, up to $20,000',
  ])
})

it('tells the seller of each customer whom a new car fits, lost and past ones too', async () => {
  await server.setClock('2027-03-01T15:00:00Z')
  const owner = await server.signUp()
  const fitted = [
    await looking(owner),
    await looking(owner),
    await looking(owner, { max_price_cents: null, min_year: null }),
  ]
  await moveLead(owner, fitted[1], 'lost', { reason: 'No car that fits' })
  await edit(owner, 'leads', fitted[2], { in_funnel: false })
  const others = [
    await looking(owner, { words: 'honda civic' }),
    await looking(owner, { max_price_cents: 1_999_999 }),
    await looking(owner, { min_year: 2021 }),
    (await edit(owner, 'leads', await looking(owner), { do_not_contact: true })).body,
  ]
  const car = await owner.addCar(CRV)
  for (const lead of fitted) {
    expect(await listOf(owner, lead, 'tasks')).toMatchObject([{ note: ARRIVED, cause: 'wanted', record_id: car.id }])
    expect(await listOf(owner, lead, 'matches')).toMatchObject([{ id: car.id }])
  }
  for (const lead of others) {
    expect(await taskNotesOf(owner, lead)).toEqual([])
  }
  expect(await namesFor(owner, 'after_sale=true')).toHaveLength(2)
  await server.setClock('2027-03-01T15:01:00Z')
  expect((await noticesOf(owner)).filter((notice) => notice.includes(ARRIVED))).toHaveLength(3)
})

it('tells of a price that drops into the budget, once for each customer and car', async () => {
  const owner = await server.signUp()
  const car = await owner.addCar({ ...CRV, price_cents: 2_200_000 })
  const [tight, roomy] = [await looking(owner), await looking(owner, { max_price_cents: 3_000_000 })]
  await edit(owner, 'vehicles', car, { price_cents: 1_950_000 })
  expect(await taskNotesOf(owner, tight)).toEqual(['The Honda CR-V 2020 is now within their budget, at $19,500'])
  expect(await taskNotesOf(owner, roomy)).toEqual([])

  await owner.post(`/leads/${tight.id}/follow-up/done`, {}).expect(200)
  await edit(owner, 'vehicles', car, { price_cents: 2_200_000 })
  await edit(owner, 'vehicles', car, { price_cents: 1_900_000 })
  expect(await taskNotesOf(owner, tight)).toEqual([])
})

it('withdraws the task when the car goes, and sets it again when the car returns', async () => {
  const owner = await server.signUp()
  const lead = await looking(owner)
  const car = await owner.addCar(CRV)
  for (const status of ['sold', 'reserved']) {
    await setStatus(owner, car, status)
    expect(await leadOf(owner, lead)).toMatchObject({ task_count: 0 })
    await setStatus(owner, car, 'available')
    expect(await taskNotesOf(owner, lead)).toEqual([
      'The Honda CR-V 2020 is available again, at $20,000. They are looking for one',
    ])
  }
  await edit(owner, 'leads', lead, { wanted: { words: 'honda' } })
  expect(await taskNotesOf(owner, lead)).toHaveLength(1)
  await edit(owner, 'leads', lead, { wanted: { words: 'mazda' } })
  expect(await taskNotesOf(owner, lead)).toEqual([])
})

it('ends the search of a customer who buys such a car, and keeps one through a merge', async () => {
  const owner = await server.signUp()
  const kept = await addLead(owner)
  await owner.post(`/leads/${kept.id}/merge`, { other_id: (await looking(owner)).id }).expect(200)
  const other = await moveLead(owner, kept, 'won', { vehicle_id: (await owner.addCar()).id })
  expect(other.wanted).toEqual(WANTED)
  expect((await moveLead(owner, kept, 'won', { vehicle_id: (await owner.addCar(CRV)).id })).wanted).toBeNull()
  expect(await taskNotesOf(owner, kept)).toEqual([])
})

it('makes one task for a whole imported file', async () => {
  const owner = await server.signUp()
  await owner.addCar(CRV)
  const many = await looking(owner, { words: 'honda', min_year: null })
  const one = await looking(owner, { words: 'golf' })
  const none = await looking(owner)
  await importStock(
    owner,
    ...[2015, 2016, 2017, 2018].map((year) => `Honda,Civic,${year},50000,9000`),
    'Volkswagen,Golf,2021,30000,15000',
  )
  expect(await taskNotesOf(owner, many)).toEqual([
    'Cars that they are looking for have arrived: Honda Civic 2018, Honda Civic 2017, Honda Civic 2016 and more',
  ])
  expect(await taskNotesOf(owner, one)).toEqual([
    'The Volkswagen Golf 2021 has arrived, at $15,000. They are looking for one',
  ])
  expect(await taskNotesOf(owner, none)).toEqual([])
})

it('reaches more customers than one batch holds', async () => {
  await server.setClock('2027-03-01T15:00:00Z')
  const owner = await server.signUp()
  const wanted = { words: 'honda', keys: ['honda'], max_price_cents: null, min_year: null }
  const person = {
    name: 'Past',
    first_source: 'import',
    assigned_member_id: owner.member.id,
    opportunity: null,
    wanted,
  } as const
  const leads = await insertLeads(
    owner.business.id,
    Array.from({ length: Math.max(BATCH, FILE_BATCH) + 1 }, () => ({ ...person, phones: [freshPhone()] })),
  )
  const last = { id: leads.at(-1)!._id }
  const car = await owner.addCar(CRV)
  await importStock(owner, 'Honda,Civic,2018,50000,9000', 'Honda,Jazz,2018,50000,9000')
  await server.setClock('2027-03-01T15:00:00Z')
  expect(await taskNotesOf(owner, last)).toHaveLength(2)
  await setStatus(owner, car, 'sold')
  await server.setClock('2027-03-01T15:00:00Z')
  expect(await taskNotesOf(owner, last)).toHaveLength(1)
}, 60_000)

it("lists a car's matches in seller scope, and shows an owner what is wanted and not in stock", async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  await looking(owner, {}, 'Owners')
  await looking(seller, {}, 'Sellers')
  await looking(seller, { words: 'CR-V Honda', max_price_cents: 1_500_000 })
  await looking(seller, { words: 'Golf', max_price_cents: 900_000 })
  await looking(owner, { words: 'golf', max_price_cents: 1_200_000 })
  const car = await owner.addCar(CRV)
  const matchesFor = async (member: TestMember) =>
    (await itemsAt(member, `/vehicles/${car.id}/matches`)).map(({ name }) => name)
  expect(await matchesFor(owner)).toEqual(['Sellers', 'Owners'])
  expect(await matchesFor(seller)).toEqual(['Sellers'])
  expect(await itemsAt(owner, '/most-wanted')).toEqual([
    { words: 'Golf', customer_count: 2, max_price_cents: 1_200_000 },
    { words: 'CR-V Honda', customer_count: 1, max_price_cents: 1_500_000 },
  ])
  await seller.get('/most-wanted').expect(403)
})
