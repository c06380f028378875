import { addSeller, type TestMember } from './support/client'
import { addLead, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const MARCH = 'from=2027-03-01&to=2027-03-31'

const linesOf = async (member: TestMember, filter = '') =>
  (await member.get(`/reports/funnel?${MARCH}${filter}`).expect(200)).body.by_source_label.map(
    ({ name, leads, sales }: any) => [name, leads, sales],
  )

it('offers three sources at first, and lets only an owner change them', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  expect((await seller.get('/lead-sources')).body.offered).toEqual(['Walk-in', 'Phone', 'Referral'])
  await seller.patch('/lead-sources', { add: 'Radio' }).expect(403)
  await owner.patch('/lead-sources', { add: ' Car   Market ', remove: 'phone' }).expect(200)
  await owner.patch('/lead-sources', { add: 'car market' }).expect(200)
  expect((await seller.get('/lead-sources')).body.offered).toEqual(['Walk-in', 'Referral', 'Car Market'])
})

it("files a source under one spelling, filters by it, and keeps a colleague's out of a seller's list", async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const first = await addLead(owner, { phone: '2025550101', source_label: 'Feirão' })
  const second = await addLead(owner, { phone: '2025550102', source_label: 'FEIRAO' })
  await addLead(owner, { phone: '2025550103', source_label: '' })
  expect(second).toMatchObject({ source: 'manual', source_label: 'Feirão' })

  const { items } = (await owner.get(`/leads?source_label=${encodeURIComponent('Feirão')}`)).body
  expect(items.map(({ id }: any) => id)).toEqual([first.id, second.id])
  expect((await owner.get('/lead-sources')).body.known).toEqual(['Walk-in', 'Phone', 'Referral', 'Feirão'])
  expect((await seller.get('/lead-sources')).body.known).not.toContain('Feirão')
})

it('splits the report by source, with Stories on their own line, and a sale keeps the source of its time', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  const car = await owner.addCarWithPhoto()
  const channel = (await owner.get('/channels')).body.items.find(({ kind }: any) => kind === 'social_a')
  await owner.post(`/channels/${channel.id}/connect`, { mode: 'manual' }).expect(200)
  const planned = { vehicle_id: car.id, channel_id: channel.id, scheduled_at: '2027-03-11T15:00:00Z' }
  const { body } = await owner.post('/stories', planned).expect(201)
  const story_id = (body.items?.[0] ?? body).id
  const contacts = `/public/${owner.business.slug}/contacts`
  await server.visitor().post(contacts, { name: 'Ana', phone: '2025550111', story_id }).expect(201)
  await server.visitor().post(contacts, { name: 'Bea', phone: '2025550112' }).expect(201)
  const buyer = await addLead(owner, { source_label: 'Walk-in' })
  await owner.post(`/leads/${buyer.id}/stage`, { stage: 'won', vehicle_id: car.id }).expect(200)
  expect(await linesOf(owner)).toEqual([
    ['Walk-in', 1, 1],
    ['Storefront', 1, 0],
    ['Stories', 1, 0],
  ])
  expect(await linesOf(owner, '&source_label=Walk-in')).toEqual([['Walk-in', 1, 1]])

  await owner.patch(`/leads/${buyer.id}`, { source_label: 'Referral' }).expect(200)
  expect((await owner.get('/sales?source_label=Walk-in')).body.items).toMatchObject([{ source_label: 'Walk-in' }])
  expect(JSON.stringify(await timelineOf(owner, buyer))).toContain('Source corrected to: Referral')
})
