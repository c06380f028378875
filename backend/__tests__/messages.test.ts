import { randomUUID } from 'node:crypto'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MessagingService from '@/services/messages/MessagingService'
import { addSeller, eventually, type TestMember } from './support/client'
import { enquire, itemsAt } from './support/enquiries'
import { useProviders } from './support/provider'
import { useServer } from './support/server'

const server = useServer()
const startProvider = useProviders()

const threadOf = (member: TestMember, thread_id: string, thread_kind = 'lead') => {
  const path = `/messages?thread_kind=${thread_kind}&thread_id=${thread_id}`
  return {
    path,
    read: (query = '') => itemsAt(member, path + query),
    bodies: async (query = '') => (await itemsAt(member, path + query)).map(({ body }) => body),
    send: (body: string, more: object = {}) => member.post('/messages', { thread_kind, thread_id, body, ...more }),
  }
}

const withEnquiry = async () => {
  const owner = await server.signUp()
  const visitor = await enquire(owner, { message: 'Hello' })
  const [lead] = await itemsAt(owner, '/leads')
  return { owner, visitor, lead, thread: threadOf(owner, lead.id) }
}

const heard = (events: { type: string; data: any }[]) =>
  events.filter(({ type }) => type === 'message.new').map(({ data }) => data.body)

describe("a lead's thread", () => {
  test("every message is on the timeline, and the customer's sets a follow-up and a notice", async () => {
    await server.setClock('2027-03-01T15:00:00Z')
    const { owner, visitor, lead, thread } = await withEnquiry()
    await thread.send('Good morning').expect(201)
    await server.setClock('2027-03-01T15:10:00Z')
    await visitor.write('Can I come by?').expect(201)

    const timeline = (await itemsAt(owner, `/leads/${lead.id}/activities`)).filter(({ kind }) => kind === 'message')
    expect(timeline.map(({ body, author_name }) => [body, author_name])).toEqual([
      ['Can I come by?', null],
      ['Good morning', 'Olive Owner'],
      ['Hello', null],
    ])
    expect((await owner.get(`/leads/${lead.id}`)).body.next_action_at).toBe('2027-03-01T16:10:00.000Z')
    expect((await itemsAt(owner, '/notifications'))[0]).toMatchObject({
      body: 'Vera Visitor sent a message',
      target: { screen: 'conversation', id: lead.id },
    })
  })

  test('a reply goes where the customer last wrote, unless it names another conversation', async () => {
    const { owner, visitor, lead, thread } = await withEnquiry()
    const second = await enquire(owner, { name: 'Vera at work' })
    await thread.send('To the second').expect(201)
    await visitor.write('Back here').expect(201)
    await thread.send('To the first').expect(201)
    const conversations = await itemsAt(owner, `/leads/${lead.id}/conversations`)
    await thread.send('To the second again', { conversation_id: conversations[1].id }).expect(201)

    expect(conversations.map(({ name }) => name)).toEqual(['Vera Visitor', 'Vera at work'])
    expect(await visitor.bodies()).toEqual(['Hello', 'Back here', 'To the first'])
    expect(await second.bodies()).toEqual(['To the second', 'To the second again'])
  })

  test('a reply goes where the customer last wrote, also when they wrote twice in one instant', async () => {
    await server.setClock('2027-03-01T15:00:00Z')
    const { owner, visitor, thread } = await withEnquiry()
    const other = await enquire(owner, { message: 'From another browser' })
    await visitor.write('Back here').expect(201)
    await thread.send('Good').expect(201)
    expect([await visitor.bodies(), await other.bodies()]).toEqual([
      ['Hello', 'Back here', 'Good'],
      ['From another browser'],
    ])
  })

  test("a message to a lead who cannot be reached is kept and marked as not delivered, and never takes another's conversation", async () => {
    const { owner, thread } = await withEnquiry()
    const lead = (await owner.post('/leads', { name: 'Tom Reed', phone: '2025550177' }).expect(201)).body
    const walkIn = threadOf(owner, lead.id)
    await walkIn.send('Hi', { conversation_id: (await thread.read())[0].conversation_id }).expect(422)
    const { socket, events } = await owner.listen()
    socket.send(JSON.stringify({ type: 'message', thread_kind: 'lead', thread_id: lead.id, body: 'Hi' }))
    const kept = { state: 'failed', conversation_id: null, error: expect.stringContaining('had not written') }
    await eventually(() =>
      expect(events).toContainEqual({ type: 'message.new', data: expect.objectContaining({ body: 'Hi', ...kept }) }),
    )

    const { body } = await walkIn.send('Anyone?').expect(201)
    expect([body, ...(await walkIn.read())]).toMatchObject([kept, kept, kept])
    expect((await itemsAt(owner, `/leads/${lead.id}/activities`))[0]).toMatchObject({
      body: 'Anyone?',
      origin: 'Not delivered',
    })
    expect((await owner.get(`/leads/${lead.id}/conversations`)).body).toEqual({ items: [], reachable: false })
    expect((await owner.post(`/messages/${body.id}/retry`).expect(409)).body.error.code).toBe('no_conversation')
  })

  test('what was missed is read with `after`, also among messages of the same instant', async () => {
    await server.setClock('2027-03-01T15:00:00Z')
    const { owner, thread } = await withEnquiry()
    const held = (await thread.send('One').expect(201)).body
    await thread.send('Two').expect(201)
    await server.setClock('2027-03-01T15:01:00Z')
    await thread.send('Three').expect(201)

    expect(await thread.bodies(`&after=${held.id}`)).toEqual(['Two', 'Three'])
    expect(await thread.bodies(`&after=${held.sent_at}`)).toEqual(['Three'])
    expect(await thread.bodies('&order=newest&limit=2')).toEqual(['Three', 'Two'])
    await owner.get(`${thread.path}&after=${randomUUID()}`).expect(422)
  })

  test('only those who may see the lead read it, write in it or hear of it', async () => {
    const { owner, visitor, lead, thread } = await withEnquiry()
    const [seller, outsider] = [await addSeller(owner), await server.signUp()]
    const [mine, theirs] = [await owner.listen(), await seller.listen()]
    await visitor.write('Private').expect(201)
    await seller.get(thread.path).expect(403)
    await seller.get(`/leads/${lead.id}/conversations`).expect(403)
    await threadOf(seller, lead.id).send('Hi').expect(403)
    await outsider.get(thread.path).expect(404)

    await owner.patch(`/leads/${lead.id}`, { assigned_member_id: seller.member.id }).expect(200)
    await visitor.write('Shared').expect(201)
    await eventually(() =>
      expect([heard(mine.events), heard(theirs.events)]).toEqual([['Private', 'Shared'], ['Shared']]),
    )
  })

  test('a message sent on the socket and again by POST with the same key arrives once', async () => {
    const { owner, visitor, lead, thread } = await withEnquiry()
    const { socket, events } = await owner.listen()
    socket.send(
      JSON.stringify({ type: 'message', thread_kind: 'lead', thread_id: lead.id, body: 'Once', client_id: 'key-1' }),
    )
    const { body } = await thread.send('Once', { client_id: 'key-1' }).set('Idempotency-Key', 'key-1').expect(201)

    await eventually(() => expect(events).toContainEqual({ type: 'message.new', data: body }))
    expect(await visitor.bodies()).toEqual(['Hello', 'Once'])
  })

  test('a conversation follows its lead through a merge', async () => {
    const { owner, visitor, lead } = await withEnquiry()
    const kept = (await owner.post('/leads', { name: 'Tom Reed', phone: '2025550177' }).expect(201)).body
    await owner.post(`/leads/${kept.id}/merge`, { other_id: lead.id }).expect(200)
    await visitor.write('Still here').expect(201)
    await threadOf(owner, kept.id).send('So are we').expect(201)

    expect(await threadOf(owner, kept.id).bodies()).toEqual(['Hello', 'Still here', 'So are we'])
    expect(await visitor.bodies()).toEqual(['Hello', 'Still here', 'So are we'])
  })
})

describe('the messaging channel', () => {
  const withArrival = async () => {
    await server.setClock('2027-03-01T15:00:00Z')
    const [owner, provider] = [await server.signUp(), await startProvider()]
    const channel = await provider.connect(owner, 'messaging')
    const business = await BusinessService.byId(owner.business.id)
    const arrive = (id: string) =>
      MessagingService.receive(business, { id, from: '+1 202 555 0143', name: 'Mia Chen', body: `Message ${id}` })
    const { lead, conversation } = (await arrive('1'))!
    return { owner, provider, channel, business, arrive, conversation, lead, thread: threadOf(owner, lead._id) }
  }

  test('a phone has one conversation, and a repeated id has no second effect', async () => {
    const { owner, arrive, lead, thread } = await withArrival()
    expect(await arrive('1')).toBeNull()
    expect(await arrive('2')).toMatchObject({ lead: { _id: lead._id, source: 'chatbot' } })
    expect(await thread.bodies()).toEqual(['Message 1', 'Message 2'])
    expect(await itemsAt(owner, `/leads/${lead._id}/conversations`)).toMatchObject([
      { via: 'messaging', phone: '+12025550143' },
    ])
  })

  test("the team can write first, and the answer joins that conversation, also from a phone that was once another lead's", async () => {
    const { owner, provider, lead, arrive, thread } = await withArrival()
    await owner.patch(`/leads/${lead._id}`, { phone: '2025550188' }).expect(200)
    const { id } = (await owner.post('/leads', { name: 'Tom Reed', phone: '2025550143' }).expect(201)).body
    expect((await owner.get(`/leads/${id}/conversations`)).body).toEqual({ items: [], reachable: true })
    const sent = (await threadOf(owner, id).send('Your car is in').expect(201)).body
    await server.setClock('2027-03-01T15:00:01Z')
    expect(provider.liveBody(sent.id)).toMatchObject({ to: '+12025550143', body: 'Your car is in' })

    await arrive('2')
    expect(await threadOf(owner, id).read()).toMatchObject([
      { state: 'sent' },
      { body: 'Message 2', conversation_id: sent.conversation_id },
    ])
    expect(await thread.bodies()).toEqual(['Message 1'])
  })

  test('replies leave in order, also when the first needs a retry', async () => {
    const { provider, business, conversation, thread } = await withArrival()
    provider.script({ failures: [{ status: 503, method: 'PUT', times: 1 }] })
    const first = await MessagingService.sendAsBot(business, conversation._id, 'Welcome')
    const second = (await thread.send('I am Olive').expect(201)).body
    await server.setClock('2027-03-01T15:00:30Z')
    expect(provider.callsFor(second.id)).toEqual([])

    await server.setClock('2027-03-01T15:02:00Z')
    expect([first._id, second.id].map(provider.liveBody)).toEqual([
      { to: '+12025550143', body: 'Welcome' },
      { to: '+12025550143', body: 'I am Olive' },
    ])
    expect(await thread.read()).toMatchObject([
      { sender_kind: 'customer' },
      { sender_kind: 'bot', state: 'sent' },
      { state: 'sent', error: null },
    ])
  })

  test('a refused reply shows as failed with its reason, tells its writer, and can be sent again', async () => {
    const { owner, provider, thread } = await withArrival()
    provider.script({ failures: [{ status: 400, method: 'PUT', times: 1, message: 'Outside the reply window' }] })
    const { id } = (await thread.send('Still interested?').expect(201)).body
    await server.setClock('2027-03-01T15:00:01Z')
    expect((await thread.read())[1]).toMatchObject({
      state: 'failed',
      error: expect.stringContaining('Outside the reply window'),
    })
    expect((await itemsAt(owner, '/notifications'))[0].body).toContain('A message to Mia Chen was not delivered')

    await owner.post(`/messages/${id}/retry`).expect(200)
    await server.setClock('2027-03-01T15:00:02Z')
    expect((await thread.read())[1]).toMatchObject({ state: 'sent', error: null })
    await owner.post(`/messages/${id}/retry`).expect(409)
  })

  test('a refused reply is no answer: the timeline says so, and the customer waits until one goes out', async () => {
    const { owner, provider, lead, thread } = await withArrival()
    const path = `/leads/${lead._id}`
    const before = (await owner.get(path)).body
    const entry = async () => (await itemsAt(owner, `${path}/activities`)).find(({ body }) => body === 'Come by')
    provider.script({ failures: [{ status: 400, method: 'PUT', times: 1 }] })
    const { id } = (await thread.send('Come by', { marks_contacted: true }).expect(201)).body
    await server.setClock('2027-03-01T15:30:00Z')
    expect((await owner.get(path)).body).toEqual(before)
    expect(await entry()).toMatchObject({ unsent: true, origin: expect.stringMatching(/not delivered/i) })

    await owner.post(`/messages/${id}/retry`).expect(200)
    await server.setClock('2027-03-01T15:30:00Z')
    expect((await owner.get(path)).body).toMatchObject({
      stage: 'contacted',
      next_action_note: 'Follow up on your reply',
    })
    expect(await entry()).toMatchObject({ unsent: false, origin: null })
    const report = (await owner.get('/reports/funnel?from=2027-03-01&to=2027-03-01')).body
    expect(report.total.median_first_reply_minutes).toBe(30)
  })

  test('a reply is refused while the channel is disconnected', async () => {
    const { owner, channel, thread } = await withArrival()
    await owner.post(`/channels/${channel.id}/disconnect`).expect(200)
    expect((await thread.send('Hello?').expect(409)).body.error.code).toBe('reconnect_required')
  })
})

test("a partnership's thread joins its two businesses, and no third", async () => {
  const [owner, partner, outsider] = [
    await server.signUp(),
    await server.signUp({ name: 'Partner Autos' }),
    await server.signUp(),
  ]
  await owner.put('/partner-terms', { enabled: true, commission_pct: 3, notes: '' }).expect(200)
  const deal = (
    await partner.post('/partnerships', { vehicle_id: (await owner.addCar({ partner_eligible: true })).id }).expect(201)
  ).body
  const [ours, theirs, others] = [owner, partner, outsider].map((member) => threadOf(member, deal.id, 'partnership'))
  const sockets = [await owner.listen(), await partner.listen()]
  await theirs!.send('I have a buyer').expect(201)
  await ours!.send('Bring them in').expect(201)

  expect(await theirs!.read()).toMatchObject([
    { sender_business_id: partner.business.id },
    { sender_business_id: owner.business.id },
  ])
  await eventually(() =>
    sockets.forEach(({ events }) => expect(heard(events)).toEqual(['I have a buyer', 'Bring them in'])),
  )
  expect((await itemsAt(owner, '/notifications'))[0].body).toBe('Olive Owner of Partner Autos sent a message')
  await others!.send('Me too').expect(404)
  await outsider.get(others!.path).expect(404)
})
