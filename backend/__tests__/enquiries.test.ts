import { randomUUID } from 'node:crypto'
import { enquire, itemsAt } from './support/enquiries'
import { connectChannel } from './support/provider'
import { useServer } from './support/server'

const server = useServer()

test('an enquiry makes a lead with its car, a timeline entry, a follow-up and a notice', async () => {
  const owner = await server.signUp()
  const car = await owner.addCar()
  await server.setClock('2027-03-01T15:00:00Z')
  const visitor = await enquire(owner, { message: 'Is it $& still %{car} available?', vehicle_id: car.id })

  const [lead] = await itemsAt(owner, '/leads')
  expect(lead).toMatchObject({
    name: 'Vera Visitor',
    phone: '+12025550143',
    source: 'storefront',
    stage: 'new',
    vehicle_ids: [car.id],
    next_action_at: '2027-03-01T16:00:00.000Z',
  })
  expect(await itemsAt(owner, `/leads/${lead.id}/activities`)).toMatchObject([
    {
      kind: 'message',
      body: 'Asked about the Toyota Corolla 2021: “Is it $& still %{car} available?”',
      vehicles: [{ id: car.id }],
    },
  ])
  expect(await itemsAt(owner, '/notifications')).toMatchObject([
    { body: 'New lead: Vera Visitor', target: { id: lead.id } },
  ])
  expect(await visitor.bodies()).toEqual(['Is it $& still %{car} available?'])
})

test('two spellings of a known phone write in at the same moment: one lead, both contacts, its name unchanged', async () => {
  const owner = await server.signUp()
  const known = (await owner.post('/leads', { name: 'Ana Lima', phone: '2025550143' }).expect(201)).body
  await Promise.all([
    enquire(owner, { name: 'A.', phone: '(202) 555-0143', message: 'First' }),
    enquire(owner, { name: 'B.', phone: '+1 202 555 0143', message: 'Second' }),
  ])

  expect(await itemsAt(owner, '/leads')).toMatchObject([{ id: known.id, name: 'Ana Lima' }])
  const messages = (await itemsAt(owner, `/leads/${known.id}/activities`)).filter(({ kind }) => kind === 'message')
  expect(messages.map(({ body }) => body).sort()).toEqual(['First', 'Second'])
})

test("a visitor who types another's phone reads only their own conversation, and learns of no match", async () => {
  const owner = await server.signUp()
  const customer = await enquire(owner, { name: 'Ana Lima', message: 'My budget is 20,000' })
  const [lead] = await itemsAt(owner, '/leads')
  await owner.post('/messages', { thread_kind: 'lead', thread_id: lead.id, body: 'We can do 19,500' }).expect(201)
  const stranger = await enquire(owner, { name: 'Someone Else' })
  await stranger.write('Hello').expect(201)

  const { body, text } = await stranger.read().expect(200)
  expect(body.items).toMatchObject([{ sender: 'Someone Else', mine: true, body: 'Hello' }])
  expect(text).not.toMatch(new RegExp(`Ana|${lead.id}`))
  expect(await customer.bodies()).toEqual(['My budget is 20,000', 'We can do 19,500'])
})

test('a token opens nothing at another dealer, when altered, or once the customer is erased', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()]
  const [visitor, neighbour] = [await enquire(owner), await enquire(owner, { phone: '2025550144' })]
  const path = `/public/${owner.business.slug}/conversation`

  await server.visitor(visitor.token).get(`/public/${other.business.slug}/conversation`).expect(401)
  await server
    .visitor(`${neighbour.token.split('.')[0]}.${visitor.token.split('.')[1]}`)
    .get(path)
    .expect(401)
  await server.visitor().post(path, { body: 'Hello' }).expect(401)
  await owner.get(path).expect(401)
  await server.visitor(visitor.token).get('/leads').expect(401)

  await owner.delete(`/leads/${(await itemsAt(owner, '/leads?q=0143'))[0].id}`).expect(204)
  await visitor.read().expect(401)
  await neighbour.read().expect(200)
})

test('an enquiry about a car that has just sold, or with an unknown car or Story, is kept', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()]
  const car = await owner.addCar()
  await owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200)
  await enquire(owner, { vehicle_id: car.id, story_id: randomUUID() })
  await enquire(owner, { vehicle_id: (await other.addCar({ make: 'Secret' })).id })

  const [lead] = await itemsAt(owner, '/leads')
  expect(await itemsAt(owner, `/leads/${lead.id}/activities`)).toMatchObject([
    { body: 'Asked to be contacted', vehicles: [] },
    { body: 'Asked about the Toyota Corolla 2021, which is no longer for sale', origin: null },
  ])
})

test('an enquiry names the Story that brought it', async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-01T15:00:00Z')
  const car = await owner.addCarWithPhoto()
  const channel = await connectChannel(owner, 'social_a', { mode: 'manual' })
  const [story] = (
    await owner
      .post('/stories', { vehicle_id: car.id, channel_id: channel.id, scheduled_at: '2027-03-01T23:00:00Z' })
      .expect(201)
  ).body.items
  await enquire(owner, { vehicle_id: car.id, story_id: story.id })

  const [lead] = await itemsAt(owner, '/leads')
  expect(await itemsAt(owner, `/leads/${lead.id}/activities`)).toMatchObject([
    { story_id: story.id, origin: expect.stringMatching(/Story.*Mar 1, 6:00 PM/) },
  ])
})

test('an enquiry or a message that is sent again after a lost answer has one effect', async () => {
  const owner = await server.signUp()
  const fields = { message: 'Hello', client_id: randomUUID() }
  const [first, again] = await Promise.all([enquire(owner, fields), enquire(owner, fields)])
  await Promise.all([1, 2].map(() => first.write('Anyone there?', { client_id: 'a' }).expect(201)))

  expect(again.token).toBe(first.token)
  expect(await first.bodies()).toEqual(['Hello', 'Anyone there?'])
  expect((await enquire(owner, { ...fields, name: 'Another' })).token).not.toBe(first.token)
})

test('an amendable enquiry that was edited between two tries stays one, and loses no edit', async () => {
  const owner = await server.signUp()
  const fields = { message: 'Hello', client_id: randomUUID(), amendable: true }
  const edited = { ...fields, message: 'Hello, is it there?', phone: '2025550199' }
  const first = await enquire(owner, fields)
  await enquire(owner, edited)
  expect((await enquire(owner, edited)).token).toBe(first.token)

  expect(await first.bodies()).toEqual(['Hello', 'Hello, is it there?'])
  const leads = (await owner.get('/leads')).body.items
  expect(leads).toHaveLength(1)
  const timeline = (await owner.get(`/leads/${leads[0].id}/activities`)).body.items
  expect(timeline.filter(({ body }: any) => body.includes('+1 202 555 0199'))).toHaveLength(1)
})

test('a phone that cannot be called is refused by its field, and leaves no lead', async () => {
  const owner = await server.signUp()
  const { body } = await server
    .visitor()
    .post(`/public/${owner.business.slug}/contacts`, { name: 'Vera', phone: '12345' })
    .expect(422)
  expect(Object.keys(body.error.fields)).toEqual(['phone'])
  expect(await itemsAt(owner, '/leads')).toEqual([])
})
