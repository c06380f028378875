import { dataPath } from '@/config/env.config'
import Lead from '@/models/Lead'
import { filesUnder } from '@/setup/disk'
import { rawDatabase } from '@/setup/store'
import { addSeller, CAR, PASSWORD, type TestMember } from './support/client'
import { connectChannel, useProviders } from './support/provider'
import { useServer } from './support/server'
import { dealerOf, download, minute, START } from './support/stories'

jest.setTimeout(60_000)

const server = useServer()
const newProvider = useProviders()
const at = (minutes: number) => server.setClock(minute(minutes))
const DAY = 24 * 60

const deleteBusiness = (owner: TestMember) =>
  owner.post('/me/deletion', { current_password: PASSWORD, delete_business: true }).expect(204)

/** The collections in which some row holds one of the texts. Events expire by themselves within a minute. */
const collectionsHolding = async (...texts: string[]) => {
  const names: string[] = []
  for (const collection of await rawDatabase().collections()) {
    const rows = JSON.stringify(await collection.find().toArray())
    if (collection.collectionName !== 'events' && texts.some((text) => rows.includes(text))) {
      names.push(collection.collectionName)
    }
  }
  return names.sort()
}

const storedFiles = async () => {
  const files: string[] = []
  for await (const file of filesUnder(dataPath())) {
    files.push(file)
  }
  return files
}

beforeEach(() => server.setClock(START))

it("removes every row and file of a business, keeps its slugs from others, and touches no one else's", async () => {
  const neighbour = await server.signUp()
  const theirCar = await neighbour.addCarWithPhoto()
  const filesBefore = await storedFiles()

  const { owner, car, schedule } = await dealerOf(await server.signUp(), await newProvider())
  const seller = await addSeller(owner)
  const slugs = [owner.business.slug, `${owner.business.slug}-new`]
  const store = `/public/${slugs[0]}`
  const customer = { name: 'Zebulon', phone: '2025550143' }
  await owner.patch('/business', { slug: slugs[1], phone: '2025550100' }).expect(200)
  await owner.put('/availability', {
    items: [{ weekday: 2, start_time: '09:00', end_time: '18:00', slot_minutes: 60 }],
  })
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3 }).expect(200)
  await owner.put('/chatbot', { enabled: true, greeting: 'Hello', questions: ['Which car?'] }).expect(200)
  const visitor = server.visitor()
  await visitor.post(`${store}/contacts`, { ...customer, message: 'Hi', vehicle_id: car.id }).expect(201)
  await visitor.post(`${store}/appointments`, { ...customer, kind: 'visit', starts_at: minute(27 * 60) }).expect(201)
  await visitor.post(`${store}/appraisals`, { ...customer, ...CAR, intent: 'sell' }).expect(201)
  const sold = await owner.addCar()
  await owner.post(`/vehicles/${sold.id}/status`, { status: 'sold' }).set('Idempotency-Key', 'one').expect(200)
  const lead = await Lead.collection.findOne({ business_id: owner.business.id })
  const moreThanABatch = Array.from({ length: 1200 }, (_, n) => ({
    ...lead,
    _id: `copy-${n}` as any,
    phones: [`+${n}`],
  }))
  await Lead.collection.insertMany(moreThanABatch)
  await schedule(20)
  await at(20)
  await at(25)

  await deleteBusiness(owner)
  await seller.get('/me').expect(401)
  await visitor.get(`${store}/vehicles`).expect(404)
  await visitor.get(`/public/${slugs[1]}/vehicles`).expect(404)
  await at(25)
  expect(await collectionsHolding('Zebulon', '2025550100', owner.member.email, seller.member.id)).toEqual([])
  expect(await storedFiles()).toEqual(filesBefore)

  await at(8 * DAY)
  expect(await collectionsHolding(owner.business.id)).toEqual(['businesses', 'turns'])
  for (const slug of slugs) {
    await neighbour.patch('/business', { slug }).expect(409)
  }
  await download(theirCar.photos[0].url)
})

it('takes ads down before their channel goes, through an outage of the provider, and posts no waiting Story', async () => {
  const provider = await newProvider()
  const { owner, car, schedule } = await dealerOf(await server.signUp(), provider)
  const portal = await provider.connect(owner, 'classified_a')
  const feed = await connectChannel(owner, 'classified_b', { mode: 'feed' })
  await owner.post('/publications', { vehicle_id: car.id, channel_ids: [portal.id, feed.id] }).expect(201)
  await schedule(30)
  await at(0)
  const readFeed = () => server.visitor().get(new URL(feed.feed_url).pathname)
  expect(Object.keys(provider.view().live)).toHaveLength(1)
  expect((await readFeed()).text).toContain(car.id)

  provider.script({ failures: [{ status: 500, method: 'DELETE' }] })
  await deleteBusiness(owner)
  for (const minutes of [0, 15, 30, 60, 120, 180]) {
    await at(minutes)
  }
  expect(Object.keys(provider.view().live)).toHaveLength(1)
  expect((await readFeed().expect(200)).text).not.toContain(car.id)

  provider.script({ failures: [] })
  await at(300)
  await at(320)
  expect(provider.view().live).toEqual({})
  expect(await collectionsHolding(car.id, portal.id)).toEqual([])
  await readFeed().expect(200)
  await at(8 * DAY)
  await readFeed().expect(404)
})

describe.each(['dealer', 'requester'] as const)('when the %s of some deals is deleted', (leaver) => {
  it('its partner keeps them, their chat and their commission, and the open ones close as lost', async () => {
    const dealer = await server.signUp({ name: 'Alpha Cars' })
    const requester = await server.signUp({ name: 'Beta Autos' })
    await dealer.put('/partner-terms', { enabled: true, commission_pct: 3 })
    const deal = async (...states: string[]) => {
      const car = await dealer.addCarWithPhoto({
        partner_eligible: true,
        plate: leaver === 'dealer' ? 'SECRET1' : null,
        cost_cents: 1_234_567,
      })
      const { id } = (await requester.post('/partnerships', { vehicle_id: car.id }).expect(201)).body
      for (const state of states) {
        await dealer.patch(`/partnerships/${id}`, { state }).expect(200)
      }
      return id
    }
    const [won, open, asked] = [await deal('accepted', 'closed_won'), await deal('accepted'), await deal()]
    await dealer.post('/messages', { thread_kind: 'partnership', thread_id: won, body: 'Paying Friday' }).expect(201)

    const [goes, stays] = leaver === 'dealer' ? [dealer, requester] : [requester, dealer]
    await deleteBusiness(goes)
    await at(8 * DAY)

    const read = async (path: string) => (await stays.get(path).expect(200)).body
    expect((await read('/partnerships')).items).toMatchObject([
      { id: asked, state: 'closed_lost' },
      { id: open, state: 'closed_lost' },
      {
        id: won,
        state: 'closed_won',
        commission_cents: 65_700,
        partner_name: goes.business.name,
        vehicle: { title: 'Toyota Corolla 2021' },
      },
    ])
    expect((await read(`/messages?thread_kind=partnership&thread_id=${won}`)).items[0].body).toBe('Paying Friday')
    await stays.post('/messages', { thread_kind: 'partnership', thread_id: won, body: 'Hello?' }).expect(409)
    expect(JSON.stringify(await read('/notifications'))).toContain(`${goes.business.name} closed its account`)
    expect((await read('/leads')).items.filter(({ stage }: any) => !['won', 'lost'].includes(stage))).toEqual([])
    if (leaver === 'dealer') {
      expect(await collectionsHolding('SECRET1', 'secret1', ':1234567')).toEqual([])
      expect((await read('/partner-stock')).items).toEqual([])
    }

    await deleteBusiness(stays)
    await at(16 * DAY)
    expect(await collectionsHolding(won)).toEqual([])
  })
})
