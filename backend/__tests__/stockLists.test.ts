import { freezeClock } from '@/utils/clock'
import { CAR, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

/** Follows a list to its end, two cars at a time, and gives the models in order and the count on each page. */
const walk = async (client: Pick<TestMember, 'get'>, address: string) => {
  const models: string[] = []
  let cursor = ''
  let total
  do {
    const { body } = await client.get(`${address}&limit=2&cursor=${cursor}`).expect(200)
    models.push(...body.items.map(({ model }: any) => model))
    cursor = body.next_cursor
    total = body.total
  } while (cursor)
  expect(total).toBe(models.length)
  return models.join(' ')
}

const lot = async () => {
  const owner = await server.signUp()
  const photo_keys = [await owner.addPhoto()]
  await owner.addCar({ model: 'A', price_cents: 300, year: 2015, mileage: 20, photo_keys })
  await owner.addCar({ model: 'B', price_cents: 100, year: 2019, mileage: 50 })
  const reserved = await owner.addCar({ model: 'C', price_cents: 500, year: 2012, mileage: 0, photo_keys })
  await owner.addCar({ model: 'D', price_cents: 400, year: 2020, mileage: 10, arrived_on: '2020-05-01' })
  await owner.addCar({ model: 'E', price_cents: 200, year: 2018, mileage: 30, photo_keys })
  const sold = await owner.addCar({ model: 'F', price_cents: 600, year: 2021, mileage: 40 })
  const deleted = await owner.addCar({ model: 'G' })
  await owner.post(`/vehicles/${reserved.id}/status`, { status: 'reserved' }).expect(200)
  await owner.post(`/vehicles/${sold.id}/status`, { status: 'sold' }).expect(200)
  await owner.delete(`/vehicles/${deleted.id}`).expect(204)
  return owner
}

test("the team's list is counted and sorted, and can show the cars without photos", async () => {
  const owner = await lot()
  const listed = (query: string) => walk(owner, `/vehicles?${query}`)

  expect(await listed('')).toBe('F E D C B A')
  expect(await listed('sort=price_asc')).toBe('B E A D C F')
  expect(await listed('sort=year_desc&status=available')).toBe('D B E A')
  expect(await listed('sort=longest_in_stock&status=in_stock')).toBe('D A B C E')
  expect(await listed('has_photos=false&status=in_stock')).toBe('D B')
  await owner.addCar({ model: 'H' })
  expect(await listed('has_photos=false&status=in_stock')).toBe('H D B')
})

test('the storefront sorts under a top price, with the cars without photos last', async () => {
  const { slug } = (await lot()).business
  const listed = (query: string) => walk(server.visitor(), `/public/${slug}/vehicles?${query}`)

  expect(await listed('')).toBe('E C A D B')
  expect(await listed('sort=price_desc')).toBe('C A E D B')
  expect(await listed('sort=year_asc')).toBe('C A E B D')
  expect(await listed('sort=mileage_asc')).toBe('C A E D B')
  expect(await listed('sort=price_asc&max_price_cents=400')).toBe('E A B D')
  await server.visitor().get(`/public/${slug}/vehicles?sort=longest_in_stock`).expect(422)
})

test('cars of one price are each listed once', async () => {
  const owner = await server.signUp()
  for (const model of 'ABCDE') {
    await owner.addCar({ model })
  }
  expect((await walk(owner, '/vehicles?sort=price_asc')).split(' ').sort().join('')).toBe('ABCDE')
})

test('the app, the storefront and partners find a car by the same words, and only the team by its codes', async () => {
  const [owner, partner] = [await server.signUp(), await server.signUp()]
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const add = (car: object) => owner.addCar({ transmission: 'manual', partner_eligible: true, ...car })
  await add({ make: 'Mercedes', model: 'C Class', version: 'C 200' })
  await add({ make: 'Mercedes', model: 'A Class' })
  await add({ model: 'RAV4', transmission: 'automatic', vin: 'jtm-bfrev0 fj012345', stock_number: 'S-77' })
  await add({ make: 'Volkswagen', model: 'Golf', fuel: 'diesel' })

  const searches = { 'c class': 'C Class', c200: 'C Class', 'rav 4': 'RAV4', automático: 'RAV4', 'vw diesel': 'Golf' }
  const publicly = (q: string) => walk(server.visitor(), `/public/${owner.business.slug}/vehicles?q=${encodeURI(q)}`)
  for (const [q, model] of Object.entries(searches)) {
    expect(await walk(owner, `/vehicles?q=${encodeURI(q)}`)).toBe(model)
    expect(await publicly(q)).toBe(model)
    expect((await partner.get(`/partner-stock?q=${encodeURI(q)}`)).body.items).toMatchObject([{ model }])
  }
  for (const q of ['JTMBFREV0FJ012345', '012345', 's77']) {
    expect(await walk(owner, `/vehicles?q=${q}`)).toBe('RAV4')
    expect(await publicly(q)).toBe('')
  }
})

test('the storefront marks a real price drop, and not a correction', async () => {
  const owner = await server.signUp()
  const car = await owner.addCar()
  const shown = async () => (await server.visitor().get(`/public/${owner.business.slug}/vehicles/${car.id}`)).body

  await owner.patch(`/vehicles/${car.id}`, { price_cents: 2_000_000, price_change: 'correction' }).expect(200)
  expect(await shown()).toMatchObject({ previous_price_cents: null })
  await owner.patch(`/vehicles/${car.id}`, { price_cents: 1_900_000, price_change: 'drop' }).expect(200)
  expect(await shown()).toMatchObject({ previous_price_cents: 2_000_000 })
})

test('a year far ahead is refused, and a car that is stored with one can still be edited', async () => {
  const owner = await server.signUp()
  freezeClock(new Date('2060-06-01'))
  const car = await owner.addCar({ year: 2062 })
  freezeClock(new Date('2027-06-01'))

  const { body } = await owner.post('/vehicles', { ...CAR, year: 2030 }).expect(422)
  expect(body.error.fields).toEqual({ year: 'No car is of that year yet' })
  await owner.patch(`/vehicles/${car.id}`, { year: 2061 }).expect(422)
  await owner.patch(`/vehicles/${car.id}`, { year: 2062, mileage: 1 }).expect(200)
  const { make, model, mileage } = CAR
  const offer = { name: 'Vera', phone: '+12025550143', intent: 'sell', make, model, mileage, year: 2099 }
  const refused = await server.visitor().post(`/public/${owner.business.slug}/appraisals`, offer).expect(422)
  expect(refused.body.error.fields).toHaveProperty('year')
})

test("a business's phone must be one that can be called", async () => {
  const owner = await server.signUp()
  const { body } = await owner.patch('/business', { phone: 'call us' }).expect(422)
  expect(body.error.fields.phone).toMatch(/not a valid phone/)
  await owner.patch('/business', { phone: '(202) 555-0143' }).expect(200)
  await owner.patch('/business', { phone: '' }).expect(200)
})
