import { randomUUID } from 'node:crypto'
import { useServer } from './support/server'

const server = useServer()

const PHONE_BROWSER =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.0 Mobile/15E148 Safari/604.1'

const TERMS = {
  price_cents: 4_700_000,
  fees: [{ label: 'Registration', amount_cents: 100_000 }],
  trade_in_payoff_cents: 200_000,
  trade_in_cents: 800_000,
  trade_in_title: 'Honda Fit 2015',
  down_cents: 1_000_000,
  term_months: 48,
  other_terms: [60, 36],
  monthly_rate_pct: 1.5,
}

const offer = async () => {
  await server.setClock('2027-03-01T15:00:00Z')
  const owner = await server.signUp()
  const car = await owner.addCar()
  const { body: lead } = await owner.post('/leads', { name: 'Ana Example', phone: '2025550143' }).expect(201)
  const propose = (fields: object = {}) =>
    owner.post(`/leads/${lead.id}/proposals`, { vehicle_id: car.id, ...TERMS, ...fields })
  const { body: proposal } = await propose().expect(201)
  const token = proposal.public_url.split('/').at(-1)
  const items = async (path: string) => (await owner.get(path).expect(200)).body.items
  return {
    owner,
    car,
    lead,
    proposal,
    token,
    propose,
    visit: (action: string, body?: object, { agent = PHONE_BROWSER, bearer = token } = {}) =>
      server.visitor(bearer).post(`/public/${owner.business.slug}/proposal/${action}`, body).set('User-Agent', agent),
    read: async () => (await owner.get(`/proposals/${proposal.id}`).expect(200)).body,
    timeline: async () => (await items(`/leads/${lead.id}/activities`)).map(({ body }: any) => body),
    notices: async () => (await items('/notifications')).map(({ body }: any) => body),
    tasks: async () => (await items(`/leads/${lead.id}/tasks`)).map(({ note }: any) => note),
  }
}
type Offered = Awaited<ReturnType<typeof offer>>

it("finances the car, the fees and the trade-in's debt, and keeps the lead's value the car's alone", async () => {
  const { owner, lead, proposal } = await offer()
  expect(proposal).toMatchObject({ price_cents: 4_700_000, installment_cents: 117_500, total_cents: 6_640_000 })
  expect(proposal.options.map(({ term_months }: any) => term_months)).toEqual([36, 48, 60])

  const accept = (term_months: number) => owner.patch(`/proposals/${proposal.id}`, { state: 'accepted', term_months })
  expect((await accept(24).expect(422)).body.error.fields).toHaveProperty('term_months')
  expect((await accept(60).expect(200)).body).toMatchObject({ ...proposal.options[2], options: proposal.options })
  expect((await owner.get(`/leads/${lead.id}`)).body.value_cents).toBe(4_700_000)
})

it('names the field that is wrong, and speaks of money and not of cents', async () => {
  const { propose } = await offer()
  const faults = async (fields: object) => (await propose(fields).expect(422)).body.error.fields
  expect(Object.keys(await faults({ trade_in_cents: 5_000_000, down_cents: 5_000_000 }))).toEqual(['trade_in_cents'])
  expect(Object.keys(await faults({ down_cents: 5_000_000 }))).toEqual(['down_cents'])
  expect(Object.keys(await faults({ fees: [{ label: ' ', amount_cents: 1 }] }))).toEqual(['fees.0.label'])
  expect(Object.keys(await faults({ other_terms: [12, 24, 36, 60] }))).toEqual(['other_terms'])
  expect(await faults({ price_cents: 2e12 })).toEqual({ price_cents: 'Must be 10 billion or less' })
})

it('is shared once, and only when a member says so', async () => {
  const { owner, proposal, timeline } = await offer()
  expect(proposal).toMatchObject({ state: 'sent', shared_at: null })
  const { body: shared } = await owner.post(`/proposals/${proposal.id}/shared`).expect(200)
  expect(shared.shared_at).toMatch(/^2027-03-01/)
  expect((await owner.post(`/proposals/${proposal.id}/shared`).expect(200)).body).toEqual(shared)
  expect((await timeline()).filter((entry: string) => entry.startsWith('Proposal shared'))).toHaveLength(1)
})

it('shows the figures and nothing of the customer, and only for the whole token', async () => {
  const { visit, token } = await offer()
  const { body, text } = await visit('open').expect(200)
  expect(body).toMatchObject({ fees: TERMS.fees, installment_cents: 117_500, accepted: false })
  expect(text).not.toMatch(/Ana|2025550143|Honda|lead_id/)
  await visit('open', undefined, { bearer: token.slice(0, -1) }).expect(404)
})

it('tells the seller of the first opening, and never of a link preview', async () => {
  const { visit, read, timeline, notices } = await offer()
  await visit('open', undefined, { agent: 'WhatsApp/2.23.20.0' }).expect(200)
  expect(await read()).toMatchObject({ opened_at: null, shared_at: null })

  await Promise.all([visit('open').expect(200), visit('open').expect(200)])
  const opened = 'Opened the proposal: Toyota Corolla 2021 for $47,000, 3 options'
  expect((await timeline()).filter((entry: string) => entry === opened)).toHaveLength(1)
  expect(await notices()).toEqual([`Ana Example · ${opened}`])
})

it('hands a choice and a question to the seller once each, and leaves accepting to a member', async () => {
  const { owner, proposal, visit, read, timeline, notices, tasks } = await offer()
  const question = { question: 'Is the warranty included?', client_id: randomUUID() }
  await visit('choice', { term_months: 24 }).expect(422)
  for (let tries = 0; tries < 2; tries++) {
    await visit('choice', { term_months: 36 }).expect(200)
    await visit('questions', question).expect(200)
  }
  expect((await timeline()).slice(0, 2)).toEqual([question.question, expect.stringMatching(/^Prefers .* 36 × /)])
  expect(await notices()).toHaveLength(2)
  expect(await tasks()).toEqual(['Answer about the proposal'])
  expect(await read()).toMatchObject({ state: 'sent', preferred_term_months: 36 })

  expect((await owner.patch(`/proposals/${proposal.id}`, { state: 'accepted' })).body.term_months).toBe(36)
  await visit('choice', { term_months: 60 }).expect(409)
})

it('puts a question from the link on Waiting, and mails it to the seller', async () => {
  const { owner, lead, visit } = await offer()
  await visit('questions', { question: 'Is the warranty included?' }).expect(200)
  expect((await owner.get('/inbox')).body.items).toMatchObject([
    { lead_id: lead.id, body: 'Is the warranty included?' },
  ])
  await server.setClock('2027-03-01T15:01:00Z')
  expect((await server.mailTo(owner.member.email)).at(-1)?.text).toContain('Is the warranty included?')
})

it.each<[string, (offered: Offered) => PromiseLike<unknown>]>([
  ['it expires', () => server.setClock('2027-03-09T12:00:00Z')],
  ['it is replaced', ({ propose, proposal }) => propose({ revises_id: proposal.id }).expect(201)],
  ['it is withdrawn', ({ owner, proposal }) => owner.patch(`/proposals/${proposal.id}`, { state: 'withdrawn' })],
  ['the car is sold', ({ owner, car }) => owner.post(`/vehicles/${car.id}/status`, { status: 'sold' })],
  ['the car is deleted', ({ owner, car }) => owner.delete(`/vehicles/${car.id}`)],
  ['the customer is erased', ({ owner, lead }) => owner.delete(`/leads/${lead.id}`)],
])('closes the link when %s', async (_name, change) => {
  const offered = await offer()
  await offered.visit('open').expect(200)
  await change(offered)
  await offered.visit('open').expect(410)
  await offered.visit('choice', { term_months: 36 }).expect(410)
  await offered.visit('questions', { question: 'Hello?' }).expect(410)
})

it('says that its car was deleted', async () => {
  const { owner, car, proposal, read } = await offer()
  await owner.delete(`/vehicles/${car.id}`).expect(204)
  expect((await read()).vehicle.deleted).toBe(true)
  const { body } = await owner.patch(`/proposals/${proposal.id}`, { state: 'accepted' }).expect(404)
  expect(body.error.message).toBe('This car was deleted from stock.')
})

describe('the morning before its last day', () => {
  const thatMorning = async () => {
    await server.setClock('2027-03-07T18:00:00Z')
  }

  it.each<[string, (offered: Offered) => PromiseLike<unknown>]>([
    ['an answer', ({ owner, proposal }) => owner.patch(`/proposals/${proposal.id}`, { state: 'declined' }).expect(200)],
    ['a revision', ({ propose, proposal }) => propose({ revises_id: proposal.id }).expect(201)],
    ["the car's deletion", ({ owner, car }) => owner.delete(`/vehicles/${car.id}`).expect(204)],
  ])('it makes a task, which ends with %s', async (_name, change) => {
    const offered = await offer()
    const task = 'The proposal for the Toyota Corolla 2021 ends on Mon, Mar 8'
    await thatMorning()
    expect(await offered.tasks()).toEqual([task])
    await change(offered)
    expect(await offered.tasks()).not.toContain(task)
  })

  it('it makes none for a customer who must not be contacted', async () => {
    const { owner, lead, tasks } = await offer()
    await owner.patch(`/leads/${lead.id}`, { do_not_contact: true }).expect(200)
    await thatMorning()
    expect(await tasks()).toEqual([])
  })
})

it('keeps the usual fees, and lists the cars within a price', async () => {
  const { owner, car } = await offer()
  const { body } = await owner.patch('/business', { usual_fees: [{ label: 'Sales tax', percent: 6.25 }] }).expect(200)
  expect(body.usual_fees).toEqual([{ label: 'Sales tax', percent: 6.25, amount_cents: 0 }])
  await owner.addCar({ price_cents: car.price_cents + 1 })
  const cars = await owner.get(`/vehicles?status=in_stock&sort=price_desc&max_price_cents=${car.price_cents}`)
  expect(cars.body.items.map(({ id }: any) => id)).toEqual([car.id])
})
