import { randomUUID } from 'node:crypto'
import { addSeller } from './support/client'
import { useProviders } from './support/provider'
import { useServer } from './support/server'

const server = useServer()
const newProvider = useProviders()
const PHONE = '+12025550143'

const setUp = async (enabled = true) => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const provider = await newProvider()
  const { secret } = provider.view()
  const channel = await provider.connect(owner, 'messaging')
  await owner.put('/chatbot', { enabled, greeting: 'Welcome!', questions: ['Which car?', 'What budget?'], handoff_member_id: seller.member.id }).expect(200)

  let read = 0
  /** What the customer has been sent since the last look. */
  const received = async () => {
    await server.setClock(new Date())
    const sent = provider.view().calls.filter(({ method }) => method === 'PUT').map(({ body }: any) => body)
    const fresh = sent.slice(read)
    read = sent.length
    expect(fresh.every(({ to }) => to === PHONE)).toBe(true)
    return fresh.map(({ body }) => body)
  }
  const deliver = (body: string, id: string = randomUUID(), token = secret) => server.visitor(token).post(`/channels/${channel.id}/inbound`, { id, from: PHONE, name: 'Ana', body })
  const write = async (body: string, id?: string) => {
    await deliver(body, id).expect(200)
    return received()
  }
  const lead = async () => (await owner.get('/leads')).body.items[0]
  return { owner, seller, channel, deliver, write, received, lead }
}

it('greets, asks in turn, shows matching cars with their links, and hands off', async () => {
  const { owner, seller, write, received, lead } = await setUp()
  const corolla = await owner.addCarWithPhoto()
  await owner.addCar({ model: 'Land Cruiser', price_cents: 8_000_000 })
  await owner.addCar({ make: 'Honda', model: 'Civic', price_cents: 1_500_000 })
  await owner.post(`/vehicles/${(await owner.addCar({ model: 'Yaris' })).id}/status`, { status: 'sold' }).expect(200)

  expect(await write('Hi', 'first')).toEqual(['Welcome!', 'Which car?'])
  expect(await write('Hi', 'first')).toEqual([])
  expect(await write('A Toyota')).toEqual(['What budget?'])
  expect((await seller.get('/notifications')).body.items).toEqual([])
  expect(await write('Up to 25k')).toEqual([`Toyota Corolla 2021, $21,900\n${corolla.storefront_url}`, 'Sam Seller from our team will continue with you here.'])

  const { id, ...handed } = await lead()
  expect(handed).toMatchObject({ source: 'chatbot', phone: PHONE, assigned_member_id: seller.member.id })
  expect((await seller.get(`/leads/${id}/activities`)).body.items[0]).toMatchObject({ kind: 'handoff', body: 'The chatbot handed over to Sam Seller' })
  expect((await seller.get('/notifications')).body.items).toHaveLength(1)
  expect((await seller.get(`/messages?thread_kind=lead&thread_id=${id}`)).body.items).toHaveLength(8)

  expect(await write('Thanks')).toEqual([])
  await seller.post('/messages', { thread_kind: 'lead', thread_id: id, body: 'Hello Ana' }).expect(201)
  expect(await received()).toEqual(['Hello Ana'])
})

it('hands off at once when asked for a person, to the seller who already knows the customer', async () => {
  const { owner, write, lead } = await setUp()
  await owner.post('/leads', { name: 'Ana Known', phone: '(202) 555-0143' }).expect(201)
  expect(await write('Can I talk to someone?')).toEqual(['Olive Owner from our team will continue with you here.'])
  expect(await lead()).toMatchObject({ name: 'Ana Known', assigned_member_id: owner.member.id })
})

it('stays silent once a member answers', async () => {
  const { owner, write, received, lead } = await setUp()
  await write('Hi')
  await owner.post('/messages', { thread_kind: 'lead', thread_id: (await lead()).id, body: 'I am here' }).expect(201)
  expect(await received()).toEqual(['I am here'])
  expect(await write('A Toyota')).toEqual([])
})

it('keeps the message and tells the team while it is off, and takes none without the secret or a connection', async () => {
  const { owner, channel, deliver, write, lead } = await setUp(false)
  await deliver('Hi', 'one', 'a guess').expect(401)
  expect(await write('Hi')).toEqual([])
  expect(await lead()).toMatchObject({ name: 'Ana', assigned_member_id: owner.member.id })
  expect((await owner.get('/notifications')).body.items).toHaveLength(1)
  await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
  await deliver('Hi again').expect(401)
})

it('hands off to the successor of a removed seller', async () => {
  const { owner, seller } = await setUp()
  await owner.delete(`/members/${seller.member.id}?successor_id=${owner.member.id}`).expect(204)
  expect((await owner.get('/chatbot')).body.handoff_member_id).toBe(owner.member.id)
})
