import { addSeller, CAR, plainPhoto, type TestMember } from './support/client'
import { addLead, bodiesOf, listOf, moveLead, propose, taskNotesOf, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const CIVIC = { make: 'Honda', model: 'Civic', year: 2017, mileage: 81_000 }
const fetchPhoto = (url: string) => server.visitor().get(url.replace(/^https?:\/\/[^/]+/, ''))

const open = async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const lead = await addLead(seller)
  const car = await owner.addCar()
  const photo = (
    await seller
      .post('/media?use=appraisal')
      .attach('file', await plainPhoto(64, 48), 'theirs.jpg')
      .expect(201)
  ).body
  return {
    owner,
    seller,
    lead,
    car,
    photo,
    appraise: (fields: object = {}, member = seller) =>
      member.post(`/leads/${lead.id}/appraisals`, {
        ...CIVIC,
        intent: 'trade_in',
        photo_keys: [photo.storage_key],
        ...fields,
      }),
    win: () => moveLead(seller, lead, 'won', { vehicle_id: car.id }),
    waiting: (member = seller) => listOf(member, lead, 'trade-ins'),
    stock: (member: TestMember, trade_in_id: string, more: object = {}) =>
      member.post('/vehicles', { ...CAR, ...CIVIC, trade_in_id, ...more }),
  }
}

it("appraises a walk-in's car in seller scope, with private photos", async () => {
  const { owner, seller, lead, photo, appraise } = await open()
  await appraise({}, await addSeller(owner, 'Other Seller')).expect(403)
  expect((await appraise().expect(201)).body).toMatchObject({
    state: 'reviewing',
    photos: [{ storage_key: photo.storage_key }],
  })
  expect(await taskNotesOf(seller, lead)).toEqual(['Make an offer for their Honda Civic 2017'])
  expect((await appraise({ model: 'Jazz', offered_cents: 400_000 }).expect(201)).body.state).toBe('offered')
  expect(bodiesOf(await timelineOf(seller, lead))[0]).toBe('Offered $4,000 for their Honda Jazz 2017')
  await fetchPhoto(photo.url).expect(200)
  expect((await fetchPhoto(photo.url.split('?')[0])).ok).toBe(false)
  await seller.post('/vehicles', { ...CAR, photo_keys: [photo.storage_key] }).expect(422)
})

it("adds a sale's trade-in to stock once, with its photos and a cost that the seller never sees", async () => {
  const { owner, seller, lead, car, photo, appraise, win, waiting, stock } = await open()
  const { id } = (await appraise({ offered_cents: 700_000 }).expect(201)).body
  await propose(seller, lead, car, car.price_cents, { trade_in_cents: 750_000, trade_in_title: 'Honda Civic 2017' })
  expect(await waiting()).toEqual([])
  await stock(seller, id).expect(422)
  await win()
  expect(await waiting(owner)).toMatchObject([{ id, car: CIVIC, cost_cents: 750_000 }])
  expect((await waiting())[0]).not.toHaveProperty('cost_cents')
  await stock(await addSeller(owner, 'Other Seller'), id).expect(403)

  const added = (await stock(seller, id, { photo_keys: [photo.storage_key] }).expect(201)).body
  expect(added).not.toHaveProperty('cost_cents')
  expect((await owner.get(`/vehicles/${added.id}`)).body.cost_cents).toBe(750_000)
  expect(await waiting()).toEqual([])
  expect((await stock(owner, id).expect(409)).body.error.code).toBe('already_stocked')

  await owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  await win()
  expect(await waiting()).toEqual([])
  await owner.delete(`/leads/${lead.id}`).expect(204)
  await server.setClock('2099-01-01T00:00:00Z')
  await fetchPhoto(added.photos[0].url).expect(200)
  await fetchPhoto(photo.url).expect(404)
})

it("takes the appraisal's offer when the sale had no proposal, and an owner's own cost", async () => {
  await server.setClock('2027-03-01T15:00:00Z')
  const { owner, appraise, win, waiting, stock } = await open()
  await appraise({ intent: 'sell', offered_cents: 100_000 }).expect(201)
  const { id } = (await appraise({ offered_cents: 700_000 }).expect(201)).body
  await win()
  expect(await waiting(owner)).toMatchObject([{ id, cost_cents: 700_000 }])
  expect((await stock(owner, id, { cost_cents: 720_000 }).expect(201)).body.cost_cents).toBe(720_000)
})

it('offers a trade-in that was never appraised, again if its car is deleted, and none that the proposal left out', async () => {
  const { owner, seller, lead, car, appraise, win, waiting, stock } = await open()
  const { id } = await propose(seller, lead, car, car.price_cents, {
    trade_in_cents: 300_000,
    trade_in_title: 'Old van',
  })
  await win()
  const added = (await stock(owner, id).expect(201)).body
  expect(added.cost_cents).toBe(300_000)
  await owner.delete(`/vehicles/${added.id}`).expect(204)
  expect(await waiting()).toMatchObject([{ id, title: 'Old van', car: null }])

  await appraise({ offered_cents: 700_000 }).expect(201)
  const second = await owner.addCar()
  await propose(seller, lead, second, second.price_cents)
  await moveLead(seller, lead, 'won', { vehicle_id: second.id })
  expect(await waiting()).toHaveLength(1)
})
