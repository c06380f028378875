import { PASSWORD, type TestMember } from './support/client'
import { useServer } from './support/server'

const server = useServer()

const read = async (member: TestMember, path: string) => (await member.get(path).expect(200)).body
const lastNotice = async (member: TestMember) => (await read(member, '/notifications')).items[0].body

const requested = async () => {
  const dealer = await server.signUp({ name: 'Alpha Cars' })
  const partner = await server.signUp({ name: 'Beta Autos' })
  await dealer.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  const car = await dealer.addCar({ partner_eligible: true })
  const ask = () => partner.post('/partnerships', { vehicle_id: car.id })
  const path = `/partnerships/${(await ask().expect(201)).body.id}`
  const move = async (state: string) => (await dealer.patch(path, { state }).expect(200)).body
  return { dealer, partner, car, ask, path, move }
}

it('tells the requester when a deal is accepted at another rate than they saw', async () => {
  const { dealer, partner, path, move } = await requested()
  await dealer.patch('/partner-terms', { commission_pct: 1.5 }).expect(200)
  await move('accepted')
  expect(await lastNotice(partner)).toContain('at 1.5%, not the 3% that you saw')
  expect(await read(partner, path)).toMatchObject({ requested_pct: 3, commission_pct: 1.5 })
})

it('lets only the requester withdraw, once, and ask again', async () => {
  const { dealer, partner, path, ask } = await requested()
  await dealer.post(`${path}/withdraw`).expect(403)
  await partner.post(`${path}/withdraw`).expect(200)
  expect((await partner.post(`${path}/withdraw`).expect(200)).body.state).toBe('closed_lost')
  expect(await lastNotice(dealer)).toContain('Beta Autos withdrew')
  expect((await read(dealer, '/notifications')).items).toHaveLength(2)
  await ask().expect(201)
})

it("closes the partner's lead when they withdraw from a deal", async () => {
  const { dealer, partner, path, move } = await requested()
  const { id, lead_id } = await move('accepted')
  expect((await read(dealer, `/partnerships?lead_id=${lead_id}`)).items).toMatchObject([{ id }])
  await partner.get(`/partnerships?lead_id=${lead_id}`).expect(404)
  await partner.post(`${path}/withdraw`).expect(200)
  expect((await read(dealer, `/leads/${lead_id}`)).stage).toBe('lost')
})

it('refuses a withdrawal from a won deal, and says that its car was sold', async () => {
  const { partner, path, move, ask } = await requested()
  await move('accepted')
  await move('closed_won')
  await partner.post(`${path}/withdraw`).expect(409)
  expect((await ask().expect(404)).body.error.message).toBe('This car has just been sold.')
})

it('does not reopen the deal of a deleted partner when its sale is undone', async () => {
  const { dealer, partner, car, path, move } = await requested()
  const { lead_id } = await move('accepted')
  await move('closed_won')
  await partner.post('/me/deletion', { current_password: PASSWORD, delete_business: true }).expect(204)
  await server.setClock(new Date())
  await dealer.post(`/vehicles/${car.id}/status`, { status: 'available' }).expect(200)
  expect(await read(dealer, path)).toMatchObject({ state: 'closed_lost', commission_state: 'none' })
  expect((await read(dealer, `/leads/${lead_id}`)).stage).toBe('lost')
})
