import { addSeller, CAR, eventually } from './support/client'
import { useServer } from './support/server'

const server = useServer()

it('keeps a car with its photos in order, and changes only what is sent', async () => {
  const owner = await server.signUp()
  const keys = [await owner.addPhoto(), await owner.addPhoto()]
  const car = await owner.addCar({
    photo_keys: keys,
    plate: 'ABC1D23',
    partner_eligible: true,
    description: 'One owner',
  })
  expect(car).toMatchObject({
    ...CAR,
    status: 'available',
    photos: keys.map((storage_key, position) => ({ storage_key, position })),
  })

  const { body } = await owner.patch(`/vehicles/${car.id}`, { photo_keys: keys.toReversed() }).expect(200)
  expect(body.photos.map((photo: any) => photo.storage_key)).toEqual(keys.toReversed())
  expect({ ...body, photos: [], updated_at: '' }).toEqual({ ...car, photos: [], updated_at: '' })
})

it("refuses a 31st photo, and another business's", async () => {
  const [owner, rival] = [await server.signUp(), await server.signUp()]
  const key = await rival.addPhoto()
  expect(
    (await rival.post('/vehicles', { ...CAR, photo_keys: Array(31).fill(key) }).expect(422)).body.error.fields,
  ).toEqual({ photo_keys: 'At most 30' })
  expect((await owner.post('/vehicles', { ...CAR, photo_keys: [key] }).expect(422)).body.error.fields).toHaveProperty(
    'photo_keys',
  )
  expect((await owner.get('/vehicles')).body.items).toEqual([])
})

it('searches by the start of any word, whatever the case or accents, and by status', async () => {
  const owner = await server.signUp()
  await owner.addCar({ make: 'Citroën', model: 'C4 Cactus', plate: 'XYZ-9876' })
  await owner.addCar({ make: 'Land Rover', model: 'Discovery' })
  const honda = await owner.addCar({ make: 'Honda', model: 'CR-V' })
  await owner.post(`/vehicles/${honda.id}/status`, { status: 'reserved' }).expect(200)
  const makes = async (query: string) =>
    (await owner.get(`/vehicles?${encodeURI(query)}`).expect(200)).body.items.map((car: any) => car.make)

  expect(await makes('q=CITROEN cac')).toEqual(['Citroën'])
  expect(await makes('q=xyz9876')).toEqual(['Citroën'])
  expect(await makes('q=dis')).toEqual(['Land Rover'])
  for (const query of ['q=crv', 'q=cr-v', 'q=reserved', 'status=reserved']) {
    expect(await makes(query)).toEqual(['Honda'])
  }
  for (const query of ['q=.*', 'q=honda cactus', 'q=honda&status=sold']) {
    expect(await makes(query)).toEqual([])
  }
  expect(await makes('q=&status=')).toHaveLength(3)
})

it('pages through cars added in the same instant, giving each once', async () => {
  const owner = await server.signUp()
  const ids: string[] = []
  for (const instant of ['2027-03-01T10:00:00Z', '2027-03-02T10:00:00Z']) {
    await server.setClock(instant)
    for (let n = 0; n < 5; n++) {
      ids.unshift((await owner.addCar()).id)
    }
  }
  const seen: string[] = []
  let cursor = ''
  do {
    const { body } = await owner.get(`/vehicles?limit=3&cursor=${cursor}`).expect(200)
    seen.push(...body.items.map((car: any) => car.id))
    cursor = body.next_cursor
  } while (cursor)
  expect(seen).toEqual(ids)
  await owner.get('/vehicles?cursor=nonsense').expect(422)
})

it('remembers the price before a drop, and forgets it after a rise', async () => {
  const owner = await server.signUp()
  const { id } = await owner.addCar({ price_cents: 1000 })
  const previous = async (change: object) =>
    (await owner.patch(`/vehicles/${id}`, change).expect(200)).body.previous_price_cents
  expect([
    await previous({ price_cents: 900, price_change: 'drop' }),
    await previous({ color: 'Red' }),
    await previous({ price_cents: 950 }),
  ]).toEqual([1000, 1000, null])
})

it('sells a car once, and lets only an owner undo it', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const { id } = await owner.addCar()
  const setStatus = (member: typeof owner, status: string) => member.post(`/vehicles/${id}/status`, { status })

  const tries = await Promise.all([setStatus(seller, 'sold'), setStatus(owner, 'sold')])
  expect(tries.map(({ body }) => body.error?.code ?? body.sale_price_cents).sort()).toEqual([
    CAR.price_cents,
    'already_sold',
  ])
  await owner.delete(`/vehicles/${id}`).expect(409)
  await setStatus(seller, 'available').expect(403)
  expect((await setStatus(owner, 'available').expect(200)).body).toMatchObject({
    status: 'available',
    sale_price_cents: null,
  })
  await seller.delete(`/vehicles/${id}`).expect(204)
  await owner.get(`/vehicles/${id}`).expect(404)
  expect((await owner.get('/vehicles?q=toyota')).body.items).toEqual([])
})

it('gives repeats of an Idempotency-Key one effect, bound to the member and body', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const add = (member: typeof owner, car = CAR) => member.post('/vehicles', car).set('Idempotency-Key', 'draft-1')

  const replies = await Promise.all([1, 2, 3, 4].map(() => add(owner).expect(201)))
  expect(new Set(replies.map(({ text }) => text)).size).toBe(1)
  await add(owner, { ...CAR, year: 2020 }).expect(409)
  await add(seller).expect(201)
  expect((await owner.get('/vehicles')).body.items).toHaveLength(2)
})

it("tells the team's sockets of a change, and no other business's", async () => {
  const [owner, rival] = [await server.signUp(), await server.signUp()]
  const [ours, theirs] = [await owner.listen(), await rival.listen()]
  const changed = ({ events }: typeof ours) =>
    events.filter(({ type }) => type === 'vehicle.changed').map(({ data }) => data.id)
  const [car, theirCar] = [await owner.addCar(), await rival.addCar()]
  await eventually(() => expect([changed(ours), changed(theirs)]).toEqual([[car.id], [theirCar.id]]))
})
