import { useServer } from './support/server'

const server = useServer()

const keysOf = (car: any): string[] => car.photos.map((photo: any) => photo.storage_key)

it('changing the cover keeps the photos that a colleague added, and does not bring back one they removed', async () => {
  const owner = await server.signUp()
  const [front, side, back] = [await owner.addPhoto(), await owner.addPhoto(), await owner.addPhoto()]
  const car = await owner.addCar({ photo_keys: [front, side, back] })
  const change = async (photo_changes: object) =>
    keysOf((await owner.patch(`/vehicles/${car.id}`, { photo_changes }).expect(200)).body)

  const added = [await owner.addPhoto(), await owner.addPhoto(), await owner.addPhoto()]
  await change({ add: added, remove: [back] })
  expect(await change({ order: [side, front, back] })).toEqual([side, front, ...added])
  expect(await change({ add: added, remove: [back] })).toEqual([side, front, ...added])
})

it('photos that together pass the limit are refused, and the car keeps what it had', async () => {
  const owner = await server.signUp()
  const held = await owner.addPhoto()
  const car = await owner.addCar({ photo_keys: [held] })
  const add = []
  for (let count = 0; count < 30; count++) {
    add.push(await owner.addPhoto())
  }
  const { body } = await owner.patch(`/vehicles/${car.id}`, { photo_changes: { add } }).expect(422)
  expect(body.error.fields.photo_changes).toMatch(/31 photos.*at most 30/)
  expect(keysOf((await owner.get(`/vehicles/${car.id}`)).body)).toEqual([held])
})

it("making a reserved car available does not undo a colleague's sale", async () => {
  const owner = await server.signUp()
  const car = await owner.addCar()
  const setStatus = (body: object) => owner.post(`/vehicles/${car.id}/status`, body)
  await setStatus({ status: 'reserved', expected_status: 'available' }).expect(200)
  await setStatus({ status: 'sold' }).expect(200)

  const { body } = await setStatus({ status: 'available', expected_status: 'reserved' }).expect(409)
  expect(body.error).toMatchObject({ code: 'stale' })
  expect((await owner.get(`/vehicles/${car.id}`)).body.status).toBe('sold')
  await setStatus({ status: 'available', expected_status: 'sold' }).expect(200)
})
