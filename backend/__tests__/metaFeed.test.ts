import { parse } from 'csv-parse/sync'
import { connectChannel } from './support/provider'
import { useServer } from './support/server'
import { START } from './support/stories'

const server = useServer()

const COMPLETE = { vin: 'JTMBFREV0FJ012345', body_style: 'pickup', color: 'Red' }

const dealerWithFeed = async (...cars: object[]) => {
  await server.setClock(START)
  const owner = await server.signUp()
  const channel = await connectChannel(owner, 'classified_a', { mode: 'feed' })
  const published = []
  for (const fields of cars) {
    const car = await owner.addCarWithPhoto(fields)
    await owner.post('/publications', { vehicle_id: car.id, channel_ids: [channel.id] }).expect(201)
    published.push(car)
  }
  await server.setClock(START)
  const rowsAt = async (url: string): Promise<Record<string, string>[]> =>
    parse((await server.visitor().get(new URL(url).pathname).expect(200)).text, { columns: true })
  return { owner, channel, published, rowsAt }
}

test("the second address has Meta's columns and values, and the first keeps its own", async () => {
  const { owner, channel, published, rowsAt } = await dealerWithFeed({ ...COMPLETE, transmission: 'cvt', fuel: 'lpg' })
  const place = {
    address: '=100 Example Avenue',
    province: 'IL',
    postal_code: '60601',
    coordinates: '(41.8781,-87.6298)',
  }
  await owner.patch('/business', place).expect(200)
  await owner.post(`/vehicles/${published[0].id}/status`, { status: 'reserved' }).expect(200)

  const [row] = await rowsAt(channel.meta_feed_url)
  expect(row).toMatchObject({
    description: 'Toyota Corolla 2021',
    price: '21900 USD',
    'mileage.unit': 'MI',
    vin: COMPLETE.vin,
    body_style: 'TRUCK',
    fuel_type: 'OTHER',
    transmission: 'AUTOMATIC',
    state_of_vehicle: 'USED',
    availability: 'NOT_AVAILABLE',
    'address.addr1': "'=100 Example Avenue",
    'address.city': 'Exampleton',
    'address.region': 'IL',
    'address.postal_code': '60601',
    'address.country': 'US',
    latitude: '41.8781',
    longitude: '-87.6298',
    'image[0].url': published[0].photos[0].url,
  })
  expect(row).not.toHaveProperty(['image[20].url'])

  const [plain] = await rowsAt(channel.feed_url)
  expect(plain).toMatchObject({ transmission: 'cvt', fuel_type: 'lpg', availability: 'reserved', 'mileage.unit': 'mi' })
  expect(Object.keys(plain!)).toHaveLength(45)

  await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
  await server.visitor().get(new URL(channel.meta_feed_url).pathname).expect(404)
})

test('the owner learns which published cars lack what', async () => {
  const { owner, published } = await dealerWithFeed(COMPLETE, { model: 'Bare' }, { ...COMPLETE, vin: 'AB12345' })
  await owner.addCar({ model: 'Unpublished' })
  const gaps = async () =>
    (await owner.get('/feed-gaps').expect(200)).body.items.map(({ lacks }: any) => lacks.join()).sort()

  expect(await gaps()).toEqual(['vin', 'vin,body_style,color'])
  await owner.patch(`/vehicles/${published[1].id}`, { ...COMPLETE, photo_keys: [] }).expect(200)
  expect(await gaps()).toEqual(['photos', 'vin'])
})

test.each(['north', '95, 10', '41.8 -200', '41,87'])('refuses "%s" as coordinates', async (coordinates) => {
  await (await server.signUp()).patch('/business', { coordinates }).expect(422)
})
