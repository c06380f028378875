import { freezeClock } from '@/utils/clock'
import { addSeller, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const send = (member: TestMember, lines: string[], query = '') =>
  member.post(`/vehicles/import?${query}`).attach('file', Buffer.from(lines.join('\r\n')), 'stock.csv')
const importing = async (member: TestMember, lines: string[], query = '') =>
  (await send(member, lines, query).expect(200)).body
const stockOf = async (member: TestMember) => (await member.get('/vehicles?limit=100')).body.items.reverse()

const HEADERS = 'Make,Model,Year,Mileage,Price,Fuel,Transmission'
const GOLF = 'VW,Golf,2019,38852,8000,Petrol,Manual'
const VIN = 'WVWZZZ1KZ8W123456'

test.each([
  [
    'en',
    'Brand,Model,Reg Year,Miles,Asking price,fuelType,Gearbox',
    'VW,Golf,2019.0,"38,852"," £8,000",Petrol,Semi-Auto',
  ],
  [
    'pt',
    'Marca;Modelo;Ano Fab.;Ano Modelo;KM;Preço (R$);Combustível;Câmbio',
    'VW;Golf;2018;2019;38.852;R$ 8.000,00;Gasolina;Automatizado',
  ],
  [
    'es',
    'Marca;Modelo;Año;Kilómetros;Precio de venta;Combustible;Caja de cambios',
    'VW;Golf;2019;38 852;8.000 €;Nafta;Semiautomática',
  ],
])('reads a car as it is written in %s', async (_, headers, row) => {
  const owner = await server.signUp()
  expect(await importing(owner, [headers, row])).toEqual({ created: 1, merged: 0, skipped: [] })
  expect(await stockOf(owner)).toMatchObject([
    { make: 'VW', year: 2019, mileage: 38_852, price_cents: 800_000, fuel: 'gasoline', transmission: 'semi_automatic' },
  ])
  expect((await owner.get('/vehicles?q=volkswagen')).body.total).toBe(1)
  expect((await owner.get('/business')).body.units_locked).toBe(true)
})

test('a preview names each skipped row and each unused cell, and stores nothing', async () => {
  const owner = await server.signUp()
  const file = [
    `${HEADERS},VIN,Status`,
    `${GOLF},not a vin!,`,
    'VW,Polo,2091,1,8000,Petrol,Manual,,',
    'VW,Polo,2019,1,POA,Petrol,Manual,,',
    'VW,Polo,2019,1,8000,Petrol,,,',
    'VW,Polo,2019,1,8000,Petrol,Manual,,Sold',
  ]
  const { preview, ...counts } = await importing(owner, file, 'dry_run=true')

  expect(counts).toEqual({
    created: 1,
    merged: 0,
    skipped: [
      { row: 3, reason: 'Year: "2091" is not a valid value' },
      { row: 4, reason: 'Price: "POA" is not a valid value' },
      { row: 5, reason: 'Transmission: missing, and a new car needs it' },
      { row: 6, reason: 'Marked as sold. A file records no sales' },
    ],
  })
  expect(preview.warnings).toEqual([{ row: 2, reason: expect.stringContaining('VIN: "not a vin!"') }])
  expect(preview.sample).toEqual([
    { row: 2, outcome: 'created', title: 'VW Golf 2019', details: ['$8,000 · 38,852 mi', 'Gasoline · Manual'] },
  ])
  expect(await stockOf(owner)).toEqual([])
  expect(await importing(owner, file)).toEqual(counts)
})

test('a second import updates by VIN, stock number or plate, and an empty cell clears nothing', async () => {
  const owner = await server.signUp()
  await owner.addCarWithPhoto({ vin: VIN, color: 'Red' })
  await owner.addCar({ stock_number: '0042', mileage: 1 })
  await owner.addCar({ plate: 'AB12 CDE', mileage: 2 })
  const file = [
    'VIN,Stock no,Reg,Mileage,Colour',
    `${VIN.toLowerCase()},,TBC,100,`,
    ',42.0,TBC,200,Blue',
    ',,ab12cde,300,',
  ]

  expect(await importing(owner, file)).toEqual({ created: 0, merged: 3, skipped: [] })
  const stock = await stockOf(owner)
  expect(stock).toMatchObject([
    { mileage: 100, color: 'Red', plate: null, photos: [{}], entered_late: false },
    { mileage: 200, color: 'Blue' },
    { mileage: 300 },
  ])
  await importing(owner, file)
  expect(await stockOf(owner)).toEqual(stock)
})

test('a file without codes doubles nothing, and keeps cars that look the same apart', async () => {
  const owner = await server.signUp()
  const file = [HEADERS, ...Array.from({ length: 30 }, (_, at) => GOLF.replace('8000', String(8000 + at)))]

  expect(await importing(owner, file, 'dry_run=true')).toMatchObject({ created: 30, merged: 0 })
  expect(await importing(owner, file)).toMatchObject({ created: 30, merged: 0 })
  const stock = await stockOf(owner)
  expect(await importing(owner, file)).toMatchObject({ created: 0, merged: 30 })
  expect(await stockOf(owner)).toEqual(stock)
})

test('a car that was typed in without a code gains the one in the file', async () => {
  const owner = await server.signUp()
  await owner.addCar({ make: 'VW', model: 'Golf', year: 2019, mileage: 38_852 })
  await importing(owner, [`${HEADERS},Stock number`, `${GOLF},A1`, `${GOLF},A2`])
  expect(await stockOf(owner)).toHaveLength(2)
  expect((await owner.get('/vehicles?q=a1')).body.items).toMatchObject([{ entered_late: false }])
})

test('a row neither overwrites another car nor brings a sold one back, unless it arrived again', async () => {
  const owner = await server.signUp()
  freezeClock(new Date('2027-03-01T15:00:00Z'))
  await owner.addCar({ stock_number: '7' })
  const sold = await owner.addCar({ make: 'VW', model: 'Golf', year: 2019, vin: VIN })
  await owner.post(`/vehicles/${sold.id}/status`, { status: 'sold' }).expect(200)
  freezeClock(new Date('2027-06-01T15:00:00Z'))
  const headers = `${HEADERS},Stock number,VIN,Arrived`

  expect((await importing(owner, [headers, `${GOLF},7,,`, `${GOLF},,${VIN},`])).skipped).toEqual([
    { row: 2, reason: 'Stock number: another car has the same, Toyota Corolla 2021' },
    { row: 3, reason: expect.stringContaining('You sold this VW Golf 2019') },
  ])
  const back = [headers, `${GOLF},,${VIN},5/20/2027`]
  expect(await importing(owner, back)).toMatchObject({ created: 1 })
  expect(await importing(owner, back)).toMatchObject({ created: 0, merged: 1 })
})

test('an imported car has no arrival unless a date gives one', async () => {
  const owner = await server.signUp()
  await importing(owner, [`${HEADERS},Date in stock`, `${GOLF},`, `${GOLF},25/12/2025`])
  expect(await stockOf(owner)).toMatchObject([
    { entered_late: true, arrived_on: null },
    { entered_late: true, arrived_on: '2025-12-25' },
  ])
})

test('a lower price in a file is a drop, of which an interested customer is to hear', async () => {
  const owner = await server.signUp()
  freezeClock(new Date('2027-03-01T15:00:00Z'))
  const car = await owner.addCar({ vin: VIN })
  const lead = (await owner.post('/leads', { name: 'Ana', phone: '+12025550143', vehicle_ids: [car.id] })).body
  freezeClock(new Date('2027-03-09T15:00:00Z'))

  await importing(owner, ['VIN,Price', `${VIN},20900`])
  expect(await stockOf(owner)).toMatchObject([{ price_cents: 2_090_000, previous_price_cents: 2_190_000 }])
  expect(JSON.stringify((await owner.get(`/leads/${lead.id}/tasks`)).body)).toContain('$20,900')
})

test('a customer who is looking for many of its cars gets one task, however often the file is sent', async () => {
  const owner = await server.signUp()
  const looking = async (phone: string, words: string) =>
    (await owner.post('/leads', { name: 'Ana', phone, wanted: { words } }).expect(201)).body
  const golfBuyer = await looking('+12025550143', 'volkswagen golf')
  const rioBuyer = await looking('+12025550144', 'kia rio')
  const tasksOf = async ({ id }: { id: string }) => (await owner.get(`/leads/${id}/tasks`)).body.items
  const file = [HEADERS, ...Array(60).fill(GOLF)]

  await importing(owner, file)
  await importing(owner, file)
  expect(await tasksOf(golfBuyer)).toMatchObject([{ note: expect.stringContaining('VW Golf 2019') }])
  expect(await tasksOf(rioBuyer)).toEqual([])
})

test('only an owner imports costs, or exports', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const file = [`${HEADERS},Cost`, `${GOLF},6500`]

  await importing(seller, file)
  expect(await stockOf(owner)).toMatchObject([{ cost_cents: null }])
  await send(seller, file, 'columns=make,model,year,mileage,price,fuel,transmission,cost').expect(403)
  await seller.get('/vehicles/export').expect(403)
  await importing(owner, file)
  expect(await stockOf(owner)).toMatchObject([{ cost_cents: 650_000 }])
})

test.each(['en', 'pt', 'es'])('an export in %s is read back whole, here and by another dealer', async (language) => {
  const [owner, other] = [await server.signUp(), await server.signUp()]
  const facts = {
    model: '3008',
    version: '=1+1',
    color: 'Azul',
    fuel: 'flex',
    transmission: 'semi_automatic',
    body_style: 'pickup',
    vin: VIN,
    stock_number: '007',
    plate: 'ABC1D23',
    arrived_on: '2025-02-01',
    cost_cents: 123_456,
    description: 'One owner; "clean"\nNew tyres',
  }
  await owner.addCar(facts)
  await owner.addCar({ mileage: 55_555 })
  const { text } = await owner.get('/vehicles/export?separator=semicolon').set('Accept-Language', language).expect(200)
  expect(text).toContain("'=1+1")

  expect(await importing(other, [text])).toEqual({ created: 2, merged: 0, skipped: [] })
  expect((await stockOf(other))[0]).toMatchObject(facts)
  expect(await importing(owner, [text.replace('55555', '56000')])).toEqual({ created: 0, merged: 2, skipped: [] })
  expect((await stockOf(owner))[1].mileage).toBe(56_000)
})

test('a repeat after a lost answer gives the same answer and adds nothing', async () => {
  const owner = await server.signUp()
  const once = () => send(owner, [HEADERS, GOLF]).set('Idempotency-Key', 'stock-import-1').expect(200)
  expect((await once()).body).toEqual((await once()).body)
  expect(await stockOf(owner)).toHaveLength(1)
})

test('a file that is not of cars, or has too many, is refused whole', async () => {
  const owner = await server.signUp()
  expect((await send(owner, ['Name,Phone', 'Ana,2025550143']).expect(422)).body.error.message).toMatch(/headed Model/)
  await send(owner, [HEADERS, ...Array(50_001).fill(GOLF)]).expect(413)
  expect(await stockOf(owner)).toEqual([])
})
