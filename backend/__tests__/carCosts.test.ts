import { addSeller, CAR } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const COST = 1_734_567

it("shows a car's cost to owners and to nobody else", async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  await owner.patch(`/members/${seller.member.id}`, { see_all: true }).expect(200)
  const car = await owner.addCar({ cost_cents: COST, partner_eligible: true })
  expect(car.cost_cents).toBe(COST)

  const { slug } = owner.business
  const answers = [
    await seller.get('/vehicles').expect(200),
    await seller.get(`/vehicles/${car.id}`).expect(200),
    await seller.patch(`/vehicles/${car.id}`, { color: 'Red' }).expect(200),
    await server.visitor().get(`/public/${slug}/vehicles`).expect(200),
    await server.visitor().get(`/public/${slug}/vehicles/${car.id}`).expect(200),
    await seller.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200),
  ]
  for (const { text } of answers) {
    expect(text).not.toMatch(new RegExp(`cost_cents|${COST}`))
  }
  expect((await owner.get(`/vehicles/${car.id}`)).body.cost_cents).toBe(COST)
})

it('lets no seller set or clear a cost', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const car = await owner.addCar({ cost_cents: COST })
  await seller.post('/vehicles', { ...CAR, cost_cents: 1 }).expect(403)
  await seller.patch(`/vehicles/${car.id}`, { cost_cents: null }).expect(403)
})

it('repeats an answer without its cost to someone who is an owner no longer', async () => {
  const owner = await server.signUp()
  const partner = await addSeller(owner, 'Pat Partner', 'owner')
  const add = () => partner.post('/vehicles', CAR).set('Idempotency-Key', 'one-car').expect(201)
  const first = (await add()).body
  await owner.patch(`/members/${partner.member.id}`, { role: 'seller' }).expect(200)
  const again = (await add()).body
  expect(first).toHaveProperty('cost_cents')
  expect(again.id).toBe(first.id)
  expect(again).not.toHaveProperty('cost_cents')
})

it("takes an arrival date up to today in the business's zone", async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-10T02:00:00Z')
  const car = await owner.addCar({ arrived_on: '2027-03-09' })
  expect(car.arrived_on).toBe('2027-03-09')
  const refusal = await owner.patch(`/vehicles/${car.id}`, { arrived_on: '2027-03-10' }).expect(422)
  expect(refusal.body.error.fields).toHaveProperty('arrived_on')
  expect((await owner.patch(`/vehicles/${car.id}`, { arrived_on: null })).body.arrived_on).toBeNull()
})
