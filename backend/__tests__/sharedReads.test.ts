import { addSeller, plainPhoto } from './support/client'
import { useServer } from './support/server'

const server = useServer()

it('gives each of many simultaneous requests its own member and its own rights', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()]
  const seller = await addSeller(owner)
  const lead = (await owner.post('/leads', { name: 'Ada Example', phone: '202 555 0101' }).expect(201)).body
  const callers = Array.from({ length: 10 }, () => [owner, seller, stranger]).flat()

  const members = await Promise.all(callers.map(async (caller) => (await caller.get('/me')).body.id))
  expect(members).toEqual(callers.map(({ member }) => member.id))
  for (const path of [`/leads/${lead.id}`, `/leads/${lead.id}/activities`]) {
    expect(await Promise.all(callers.map(async (caller) => (await caller.get(path)).status))).toEqual(
      Array(10).fill([200, 403, 404]).flat(),
    )
  }
})

it("shows a car's change at once in the lists that name it", async () => {
  const owner = await server.signUp()
  const car = await owner.addCar()
  await owner.post('/leads', { name: 'Ada Example', phone: '202 555 0101', vehicle_ids: [car.id] }).expect(201)
  const shown = async () => (await owner.get('/leads').expect(200)).body.items[0].vehicles[0].price_cents

  for (const price_cents of [3_000_000, 3_100_000, 3_200_000]) {
    await Promise.all([shown(), owner.patch(`/vehicles/${car.id}`, { price_cents }).expect(200), shown()])
    expect([await shown(), await shown()]).toEqual([price_cents, price_cents])
  }
})

it('opens every size of a private photo with its proof, and no other photo', async () => {
  const { business } = await server.signUp()
  const upload = async () =>
    (
      await server
        .visitor()
        .post(`/media?storefront=${business.slug}`)
        .attach('file', await plainPhoto(), 'mine.jpg')
        .expect(201)
    ).body
  const [mine, other] = [await upload(), await upload()]
  const borrowed = `${other.url.split('?')[0]}?${mine.url.split('?')[1]}`
  expect(
    await Promise.all(
      [mine.url, mine.medium_url, mine.thumb_url, borrowed].map(async (url) => (await fetch(url)).status),
    ),
  ).toEqual([200, 200, 200, 404])
})
