import { randomUUID } from 'node:crypto'
import Message from '@/models/Message'
import { addSeller, type TestMember } from './support/client'
import { useProviders } from './support/provider'
import { useServer } from './support/server'

const server = useServer()
const newProvider = useProviders()
const PHONE = '+12025550143'
const LATER = new Date(Date.now() + 86_400_000).toISOString()

const setUp = async (enabled = true) => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const provider = await newProvider()
  const { secret } = provider.view()
  const channel = await provider.connect(owner, 'messaging')
  await owner
    .put('/chatbot', {
      enabled,
      greeting: 'Welcome!',
      questions: ['Which car?', 'What budget?'],
      handoff_member_id: seller.member.id,
    })
    .expect(200)

  let read = 0
  /** What the customer has been sent since the last look. */
  const received = async () => {
    await server.setClock(new Date())
    const sent = provider
      .view()
      .calls.filter(({ method }) => method === 'PUT')
      .map(({ body }: any) => body)
    const fresh = sent.slice(read)
    read = sent.length
    expect(fresh.every(({ to }) => to === PHONE)).toBe(true)
    return fresh.map(({ body }) => body)
  }
  const deliver = (body: string, id: string = randomUUID(), token = secret) =>
    server.visitor(token).post(`/channels/${channel.id}/inbound`, { id, from: PHONE, name: 'Ana', body })
  const write = async (body: string, id?: string) => {
    await deliver(body, id).expect(200)
    return received()
  }
  const lead = async () => (await owner.get('/leads')).body.items[0]
  return { owner, seller, provider, channel, deliver, write, received, lead }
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
  expect(await write('Up to 25k')).toEqual([
    `Toyota Corolla 2021, $21,900\n${corolla.storefront_url}`,
    'Sam Seller from our team will continue with you here.',
  ])

  const { id, ...handed } = await lead()
  expect(handed).toMatchObject({ source: 'chatbot', phone: PHONE, assigned_member_id: seller.member.id })
  expect((await seller.get(`/leads/${id}/activities`)).body.items[0]).toMatchObject({
    kind: 'handoff',
    body: 'The chatbot handed over to Sam Seller',
  })
  expect((await seller.get('/notifications')).body.items).toHaveLength(1)
  expect((await seller.get(`/messages?thread_kind=lead&thread_id=${id}`)).body.items).toHaveLength(8)

  expect(await write('Thanks')).toEqual([])
  await seller.post('/messages', { thread_kind: 'lead', thread_id: id, body: 'Hello Ana' }).expect(201)
  expect(await received()).toEqual(['Hello Ana'])
})

it('hands off at once when asked for a person', async () => {
  const { write } = await setUp()
  expect(await write('Can I talk to someone?')).toEqual(['Sam Seller from our team will continue with you here.'])
})

it('mails the seller once, at the handoff, and leaves the customer waiting for them', async () => {
  const { seller, write } = await setUp()
  const mail = async () => (await server.mailTo(seller.member.email)).filter(({ subject }) => subject.includes('Ana'))
  await write('Hi')
  expect(await mail()).toEqual([])
  await write('Can I talk to someone?')
  await write('Anyone there?')
  expect(await mail()).toMatchObject([{ text: expect.stringContaining('Can I talk to someone?') }])
  expect((await seller.get('/inbox').expect(200)).body.items).toMatchObject([{ body: 'Anyone there?' }])
})

it('leaves a known customer to their seller, who is told', async () => {
  const { owner, write, lead } = await setUp()
  await owner.post('/leads', { name: 'Ana Known', phone: '(202) 555-0143' }).expect(201)
  expect([await write('Hi'), await write('Can I talk to someone?')]).toEqual([[], []])
  expect(await lead()).toMatchObject({ name: 'Ana Known', assigned_member_id: owner.member.id })
  expect((await owner.get('/notifications')).body.items[0].body).toContain('Ana Known')
})

it.each<[string, (owner: TestMember, path: string) => PromiseLike<{ ok: boolean }>]>([
  ['writes a note', (owner, path) => owner.post(`${path}/activities`, { kind: 'note', body: 'Called her' })],
  ['moves the lead', (owner, path) => owner.post(`${path}/stage`, { stage: 'contacted' })],
  ['plans a step', (owner, path) => owner.post(`${path}/tasks`, { at: LATER })],
  [
    'puts the answer off',
    async (owner, path) => {
      const [task] = (await owner.get(`${path}/tasks`)).body.items
      return owner.patch(`/tasks/${task.id}`, { at: LATER })
    },
  ],
  ['marks Do not contact', (owner, path) => owner.patch(path, { do_not_contact: true })],
])('stops, and takes no lead away, once a member %s', async (_, act) => {
  const { owner, write, lead } = await setUp()
  await write('Hi')
  const { id, assigned_member_id } = await lead()
  expect((await act(owner, `/leads/${id}`)).ok).toBe(true)
  expect(await write('A person, please')).toEqual([])
  expect(await lead()).toMatchObject({ assigned_member_id })
})

it('spends no question on a greeting or a photo, and never says that nothing fits', async () => {
  const { owner, write, lead } = await setUp()
  await owner.addCar()
  await write('Hi')
  expect([await write('Good morning'), await write('')]).toEqual([['Which car?'], ['Which car?']])
  await write('Anything')
  expect((await write('1200'))[0]).toMatch(/^You can see all our cars at http/)
  expect(await lead()).toMatchObject({ last_word: { body: '1200', from_customer: true } })
})

it('takes no budget from a model, or from the answer about a down payment', async () => {
  const { owner, write } = await setUp()
  await owner.patch('/chatbot', { questions: ['Which car?', 'How much can you put down?'] }).expect(200)
  await owner.addCar({ make: 'Ram', model: '1500' })
  await write('Hi')
  await write('Ram 1500')
  expect((await write('$5,000'))[0]).toContain('Ram 1500 2021')
})

it('keeps a message without text, from a foreign number without its plus', async () => {
  const { owner, provider, channel, lead } = await setUp(false)
  const photo = { id: 'photo', from: '5531998765432' }
  await server.visitor(provider.view().secret).post(`/channels/${channel.id}/inbound`, photo).expect(200)
  const { id, phone } = await lead()
  expect(phone).toBe('+5531998765432')
  expect((await owner.get(`/leads/${id}/activities`)).body.items[0]).toMatchObject({
    body: expect.stringContaining('without text'),
    from_customer: true,
  })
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

it('takes a customer who has no name, and names the field of a bad phone', async () => {
  const { provider, channel, lead } = await setUp(false)
  const send = (fields: object) =>
    server
      .visitor(provider.view().secret)
      .post(`/channels/${channel.id}/inbound`, { id: randomUUID(), from: PHONE, body: 'Hi', ...fields })
  await send({ name: '' }).expect(200)
  await send({ name: null }).expect(200)
  expect((await lead()).name).toContain('0143')
  expect(Object.keys((await send({ from: 'nobody' }).expect(422)).body.error.fields)).toEqual(['from'])
})

it("does not take another provider's message for a repeat", async () => {
  const { owner, deliver, lead } = await setUp(false)
  await deliver('Hi', '1').expect(200)
  const other = await newProvider()
  await other.connect(owner, 'messaging')
  await deliver('Still there?', '1', other.view().secret).expect(200)
  expect((await owner.get(`/messages?thread_kind=lead&thread_id=${(await lead()).id}`)).body.items).toHaveLength(2)
})

describe('a connector without GET /messages/{id}', () => {
  const replyMeeting = async (lookUp: number, failure: { status: number | 'drop'; takes_effect?: boolean }) => {
    await server.setClock('2027-03-01T12:00:00Z')
    const { owner, provider, deliver, lead } = await setUp(false)
    await deliver('Hi').expect(200)
    provider.script({
      failures: [
        { method: 'GET', path: '/messages', status: lookUp },
        { method: 'PUT', times: 1, ...failure },
      ],
    })
    const thread_id = (await lead()).id
    const { id } = (await owner.post('/messages', { thread_kind: 'lead', thread_id, body: 'Hello Ana' }).expect(201))
      .body
    const replyAt = async (minute: string) => {
      await server.setClock(`2027-03-01T12:${minute}:00Z`)
      const { state, error } = (await owner.get(`/messages?thread_kind=lead&thread_id=${thread_id}`)).body.items[1]
      return { state, error, puts: provider.callsFor(id).filter((method) => method === 'PUT').length }
    }
    await replyAt('00')
    return { owner, id, replyAt }
  }

  it.each([400, 403, 404, 405, 501])('that answers it with %s gets a message again after an error', async (lookUp) => {
    const { id, replyAt } = await replyMeeting(lookUp, { status: 503 })
    expect(await replyAt('01')).toEqual({ state: 'sent', error: null, puts: 2 })
    expect((await Message.findById(id).lean())?.attempt).toBeNull()
  })

  it("gets a message that it never answered again only on a member's word", async () => {
    const { owner, id, replyAt } = await replyMeeting(405, { status: 'drop', takes_effect: true })
    await replyAt('01')
    expect(await replyAt('30')).toEqual({
      state: 'failed',
      error: expect.stringContaining('cannot say whether it arrived'),
      puts: 1,
    })
    await owner.post(`/messages/${id}/retry`).expect(200)
    expect(await replyAt('30')).toMatchObject({ state: 'sent', puts: 2 })
  })
})

it('shows a failed message as sent once the provider can say that it arrived', async () => {
  const { owner, provider, write, lead } = await setUp()
  provider.script({
    failures: [
      { method: 'PUT', status: 400, takes_effect: true },
      { method: 'GET', status: 503, times: 1 },
    ],
  })
  await write('A person, please')
  const state = async () =>
    (await owner.get(`/messages?thread_kind=lead&thread_id=${(await lead()).id}`)).body.items[1].state
  expect(await state()).toBe('failed')
  await server.setClock(new Date(Date.now() + 120_000))
  expect(await state()).toBe('sent')
})

it('hands off to the successor of a removed seller', async () => {
  const { owner, seller } = await setUp()
  await owner.delete(`/members/${seller.member.id}?successor_id=${owner.member.id}`).expect(204)
  expect((await owner.get('/chatbot')).body.handoff_member_id).toBe(owner.member.id)
})

it('changes only the settings that are sent', async () => {
  const owner = await server.signUp()
  const settings = { enabled: true, greeting: 'Hello', questions: ['Which car?'], handoff_member_id: owner.member.id }
  await owner.put('/chatbot', settings).expect(200)
  await owner.patch('/chatbot', { greeting: 'Welcome' }).expect(200)
  expect((await owner.get('/chatbot')).body).toMatchObject({ ...settings, greeting: 'Welcome' })
})
