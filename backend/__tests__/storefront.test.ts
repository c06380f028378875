import { randomUUID } from 'node:crypto'
import { useServer } from './support/server'

const server = useServer()

const publicOf =
  (owner: { business: { slug: string } }) =>
  (path = '') =>
    server.visitor().get(`/public/${owner.business.slug}${path}`)

test("the public stock shows a car without its plate or anything of the team's", async () => {
  const owner = await server.signUp()
  const car = await owner.addCarWithPhoto({ plate: 'ABC1D23', partner_eligible: true })
  const get = publicOf(owner)

  const { body } = await get(`/vehicles/${car.id}`).expect(200)
  expect(Object.keys(body).sort()).toEqual([
    'body_style',
    'color',
    'description',
    'fuel',
    'id',
    'make',
    'mileage',
    'model',
    'photos',
    'previous_price_cents',
    'price_cents',
    'status',
    'storefront_url',
    'transmission',
    'version',
    'year',
  ])
  expect(body.photos).toEqual(car.photos)
  expect((await get('/vehicles').expect(200)).body).toEqual({ items: [body], next_cursor: null, total: 1 })
  expect((await get('/vehicles?q=ABC1D23').expect(200)).body.items).toEqual([])
  expect((await get().expect(200)).text).not.toMatch(/plan|lead_|booking_|example\.test/)
})

test('the same answer comes compressed or plain, as the caller accepts', async () => {
  const owner = await server.signUp()
  const car = await owner.addCar({ description: 'One careful owner. '.repeat(60) })
  for (const path of ['/vehicles', `/vehicles/${car.id}`]) {
    const gzipped = await publicOf(owner)(path).set('Accept-Encoding', 'gzip').expect('Content-Encoding', 'gzip')
    const plain = await publicOf(owner)(path).set('Accept-Encoding', 'identity').expect(200)
    expect(plain.headers['content-encoding']).toBeUndefined()
    expect(plain.body).toEqual(gzipped.body)
  }
})

test('a change shows at once: reserved is marked, and sold or deleted is gone', async () => {
  const owner = await server.signUp()
  const [car, other] = [await owner.addCar(), await owner.addCar()]
  const get = publicOf(owner)
  const statuses = async () => (await get('/vehicles').expect(200)).body.items.map(({ status }: any) => status)
  expect(await statuses()).toEqual(['available', 'available'])

  await owner.post(`/vehicles/${car.id}/status`, { status: 'reserved' }).expect(200)
  expect(await statuses()).toEqual(['available', 'reserved'])
  await get(`/vehicles/${car.id}`).expect(200)

  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  await owner.delete(`/vehicles/${other.id}`).expect(204)
  expect(await statuses()).toEqual([])
  expect((await get('/vehicles?q=toyota').expect(200)).body.items).toEqual([])
  await get(`/vehicles/${car.id}`).expect(404)
  await get(`/vehicles/${other.id}`).expect(404)
})

test('search ignores case and accents, and pages give each car once', async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-01T12:00:00Z')
  const ids = []
  for (const model of ['C3', 'C4', 'C5']) {
    ids.unshift((await owner.addCar({ make: 'Citroën', model })).id)
  }
  await owner.addCar()

  const first = (await publicOf(owner)('/vehicles?q=CITROEN&limit=2').expect(200)).body
  const second = (await publicOf(owner)(`/vehicles?q=CITROEN&limit=2&cursor=${first.next_cursor}`).expect(200)).body
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids)
  expect(second.next_cursor).toBeNull()
  await publicOf(owner)('/vehicles?cursor=nonsense').expect(422)
})

test('an old slug still answers, with the new addresses', async () => {
  const owner = await server.signUp()
  const car = await owner.addCar()
  await publicOf(owner)(`/vehicles/${car.id}`).expect(200)
  const slug = `moved-${randomUUID().slice(0, 8)}`
  await owner.patch('/business', { slug }).expect(200)

  expect((await publicOf(owner)().expect(200)).body.slug).toBe(slug)
  expect((await publicOf(owner)(`/vehicles/${car.id}`).expect(200)).body.storefront_url).toContain(`/s/${slug}/`)
  await server
    .visitor()
    .get(`/s/${owner.business.slug}/vehicles/${car.id}?story=1`)
    .expect(301)
    .expect('Location', `/s/${slug}/vehicles/${car.id}?story=1`)
})

test("an unknown dealer, and another dealer's car, are not found", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()]
  await publicOf(owner)(`/vehicles/${(await other.addCar()).id}`).expect(404)
  await server.visitor().get('/public/no-such-dealer/vehicles').expect(404)
})
