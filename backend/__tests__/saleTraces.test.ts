import { addSeller } from './support/client'
import { itemsAt } from './support/enquiries'
import { importFile } from './support/leadFiles'
import { addLead, leadOf, listOf, moveLead, noticesOf, propose } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const open = async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  return { owner, car: await owner.addCar() }
}

it('keeps the corrections of a sale that has no buyer, without its cost, and tells of its undoing', async () => {
  const { owner, car } = await open()
  const seller = await addSeller(owner, 'Sam Seller')
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold', sale_price_cents: 1_000_000 }).expect(200)
  const [sale] = await itemsAt(owner, '/sales')
  const correction = { member_id: seller.member.id, price_cents: 900_000, cost_cents: 777_700 }
  await owner.patch(`/sales/${sale.id}`, correction).expect(200)
  const repeated = await owner.patch(`/sales/${sale.id}`, correction).expect(200)

  const [{ corrections }] = await itemsAt(seller, '/sales')
  expect(corrections).toEqual(repeated.body.corrections)
  expect(corrections).toMatchObject([
    { author_name: owner.member.name, what: expect.stringContaining('to Sam Seller') },
    { what: expect.stringMatching(/from .*10,000.* to .*9,000/) },
    { what: 'cost' },
  ])

  await owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  for (const member of [owner, seller]) {
    expect(await noticesOf(member)).toEqual([expect.stringMatching(/undid the sale of .*9,000/)])
  }
})

it('leaves an imported buyer in Won when a later sale to them is undone', async () => {
  const { owner, car } = await open()
  await importFile(owner, 'Name,Phone,Stage\nOld Buyer,2025550143,Won\n').expect(200)
  const [lead] = await itemsAt(owner, '/leads?stage=won')
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold', lead_id: lead.id }).expect(200)
  await owner.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  expect((await leadOf(owner, lead)).stage).toBe('won')
})

it('leaves one accepted proposal for a car after a merge', async () => {
  const { owner, car } = await open()
  const kept = await addLead(owner)
  const gone = await addLead(owner)
  const earlier = await propose(owner, kept, car, 1_000_000)
  const later = await propose(owner, gone, car, 900_000)
  for (const { id } of [earlier, later]) {
    await owner.patch(`/proposals/${id}`, { state: 'accepted' }).expect(200)
  }
  await owner.post(`/leads/${kept.id}/merge`, { other_id: gone.id }).expect(200)
  expect(await listOf(owner, kept, 'proposals')).toMatchObject([
    { id: later.id, state: 'accepted', replaced_by_id: null },
    { id: earlier.id, state: 'sent', replaced_by_id: later.id },
  ])
})

it('offers the trade-in of a lost customer who accepts after all', async () => {
  const { owner, car } = await open()
  const lead = await addLead(owner)
  const { id } = await propose(owner, lead, car, 1_000_000, { trade_in_cents: 300_000, trade_in_title: 'Honda Fit' })
  await moveLead(owner, lead, 'lost', { reason: 'Price' })
  await server.setClock('2027-03-12T15:00:00Z')
  await owner.patch(`/proposals/${id}`, { state: 'accepted' }).expect(200)
  await moveLead(owner, lead, 'won', { vehicle_id: car.id })
  expect(await listOf(owner, lead, 'trade-ins')).toMatchObject([{ title: 'Honda Fit', cost_cents: 300_000 }])
})
