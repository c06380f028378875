import { API, type Route } from '@forecourt/contract'
import { addSeller, CAR, type clientOf, PASSWORD, type TestMember } from './support/client'
import { AWKWARD, jsonSchemaOf, refusedFor, sampleOf } from './support/samples'
import { useServer } from './support/server'

jest.setTimeout(300_000)

const server = useServer()

const ROUTES = Object.values(API).flatMap((routes) => Object.values(routes))
const SIGNED_IN = ROUTES.filter(({ access }) => access !== 'public')
const NOW = '2027-03-01T12:00:00Z'
const SOON = '2027-03-02T15:00:00Z'
/** In the name, notes and messages of the one customer, and in the car's plate. */
const PRIVATE = 'Zebulon'

const nameOf = ({ method, path }: Route) => `${method} ${path}`

/** A business with one record of every kind, as `ids` by the first part of their paths and `known` by field name. */
const fillBusiness = async () => {
  await server.setClock(NOW)
  const [owner, partner] = [await server.signUp(), await server.signUp()]
  const seller = await addSeller(owner)
  const { slug } = owner.business
  const made = async (call: PromiseLike<any>) => {
    const { status, body } = await call
    expect(body.error ?? status < 300).toBe(true)
    return body.items?.[0] ?? body
  }
  const car = await owner.addCarWithPhoto({ plate: PRIVATE, partner_eligible: true })
  const channel = (await owner.get('/channels')).body.items.find(({ kind }: any) => kind === 'social_a')
  const customer = { name: PRIVATE, phone: '2025550143' }
  await made(owner.post(`/channels/${channel.id}/connect`, { mode: 'manual' }))
  await made(
    owner.put('/availability', { items: [{ weekday: 2, start_time: '09:00', end_time: '18:00', slot_minutes: 60 }] }),
  )
  await made(owner.put('/partner-terms', { enabled: true, commission_pct: 3 }))
  await made(server.visitor().post(`/public/${slug}/contacts`, { ...customer, message: PRIVATE, vehicle_id: car.id }))
  const lead = await made(owner.get('/leads'))
  const terms = { price_cents: 5_000_000, down_cents: 0, term_months: 48, monthly_rate_pct: 1.5 }

  await made(owner.post(`/vehicles/${(await owner.addCar()).id}/status`, { status: 'sold' }))

  const ids: Record<string, string> = {
    vehicles: car.id,
    channels: channel.id,
    leads: lead.id,
    tasks: lead.next_task_id,
    members: seller.member.id,
    invites: (await made(owner.post('/invites', { email: 'invited@example.test', role: 'seller' }))).id,
    stories: (await made(owner.post('/stories', { vehicle_id: car.id, channel_id: channel.id, scheduled_at: SOON })))
      .id,
    publications: (await made(owner.post('/publications', { vehicle_id: car.id, channel_ids: [channel.id] }))).id,
    proposals: (await made(owner.post(`/leads/${lead.id}/proposals`, { vehicle_id: car.id, ...terms }))).id,
    messages: (await made(owner.post('/messages', { thread_kind: 'lead', thread_id: lead.id, body: PRIVATE }))).id,
    appointments: (
      await made(server.visitor().post(`/public/${slug}/appointments`, { ...customer, kind: 'visit', starts_at: SOON }))
    ).id,
    appraisals: (
      await made(server.visitor().post(`/public/${slug}/appraisals`, { ...customer, ...CAR, intent: 'sell' }))
    ).id,
    partnerships: (await made(partner.post('/partnerships', { vehicle_id: car.id }))).id,
    sales: (await made(owner.get('/sales?from=2027-03-01&to=2027-03-31'))).id,
    'saved-replies': (await made(owner.get('/saved-replies'))).id,
    public: car.id,
  }
  const known = {
    ...terms,
    email: 'someone@example.test',
    password: PASSWORD,
    phone: '2025550199',
    vehicle_id: car.id,
    channel_id: channel.id,
    channel_ids: [channel.id],
    lead_id: lead.id,
    other_id: lead.id,
    plan_id: (await made(owner.get('/follow-up-plans'))).id,
    thread_kind: 'lead',
    thread_id: lead.id,
    successor_id: owner.member.id,
    at: SOON,
    starts_at: '2027-03-02T17:00:00Z',
    scheduled_at: '2027-03-03T17:00:00Z',
    start_time: '09:00',
    end_time: '18:00',
  }

  /** A valid request for a route, with some of its query or body replaced. */
  const send = (client: ReturnType<typeof clientOf>, route: Route, change: { query?: object; body?: object } = {}) => {
    const path = route.path.replace('{slug}', slug).replace(/\{\w+\}/, ids[route.path.split('/')[1]!] ?? 'unknown')
    const period = route.path.startsWith('/reports') ? { from: '2027-03-01', to: '2027-03-31' } : {}
    const query = { ...(route.query && sampleOf(jsonSchemaOf(route.query), known)), ...period, ...change.query }
    return client[route.method](
      `${path}?${new URLSearchParams(query)}`,
      route.body && { ...sampleOf(jsonSchemaOf(route.body), known), ...change.body },
    )
  }
  return { owner, seller, partner, send }
}

/** Asks every route, and gives those whose answer does not pass. */
const failing = async (
  routes: Route[],
  ask: (route: Route) => PromiseLike<any>,
  passes: (response: any, route: Route) => boolean,
) => {
  const found: string[] = []
  for (const route of routes) {
    const response = await ask(route)
    if (!passes(response, route)) {
      found.push(`${nameOf(route)}: ${response.status} ${response.text?.slice(0, 200)}`)
    }
  }
  return found
}

const keepsQuiet = ({ status, text }: any) => status < 500 && !text?.includes(PRIVATE) && !text?.includes('2025550143')

it('describes every route at /openapi.json', async () => {
  const { paths } = (await server.visitor().get('/openapi.json').expect(200)).body
  expect(ROUTES.filter(({ path, method }) => !paths[path]?.[method]).map(nameOf)).toEqual([])
})

it("answers 401 without a good token, and 403 to a seller on an owner's route", async () => {
  const { seller, send } = await fillBusiness()
  for (const token of [undefined, `${seller.session.access_token.slice(0, -4)}AAAA`, seller.session.refresh_token]) {
    expect(
      await failing(
        SIGNED_IN,
        (route) => send(server.visitor(token), route),
        ({ status }) => status === 401,
      ),
    ).toEqual([])
  }
  expect(
    await failing(
      ROUTES.filter(({ access }) => access === 'owner'),
      (route) => send(seller, route),
      ({ body }) => body.error?.code === 'owner_only',
    ),
  ).toEqual([])
})

it("answers 404 for another business's record, and changes nothing of it", async () => {
  const { owner, send } = await fillBusiness()
  const stranger = await server.signUp()
  const reads = SIGNED_IN.filter(({ method }) => method === 'get')
  const readAll = (member: TestMember) => Promise.all(reads.map(async (route) => (await send(member, route)).text))
  await server.setClock(NOW)
  const before = await readAll(owner)

  expect(
    await failing(
      SIGNED_IN,
      (route) => send(stranger, route),
      (response, { path }) => keepsQuiet(response) && (!path.includes('{id}') || response.status === 404),
    ),
  ).toEqual([])
  expect(await readAll(owner)).toEqual(before)
})

it('shows no customer to a seller who is not theirs, nor a customer or plate to a partner or a visitor', async () => {
  const { owner, seller, partner, send } = await fillBusiness()
  expect(await failing(SIGNED_IN, (route) => send(partner, route), keepsQuiet)).toEqual([])
  expect(await failing(ROUTES, (route) => send(server.visitor(), route), keepsQuiet)).toEqual([])
  const { id } = (await owner.get(`/vehicles?q=${PRIVATE}`)).body.items[0]
  await owner.patch(`/vehicles/${id}`, { plate: null }).expect(200)
  expect(await failing(SIGNED_IN, (route) => send(seller, route), keepsQuiet)).toEqual([])
})

it('refuses a body that is not JSON, too large or too deep, naming the cause', async () => {
  const { owner, send } = await fillBusiness()
  const withBody = ROUTES.filter(({ body }) => body)
  const bodies = {
    '{"name":': 422,
    '[]': 422,
    [`${'['.repeat(50_000)}${']'.repeat(50_000)}`]: 422,
    [`"${'x'.repeat(1024 * 1024)}"`]: 413,
  }
  for (const [body, status] of Object.entries(bodies)) {
    expect(
      await failing(
        withBody,
        (route) =>
          send(owner, { ...route, body: undefined })
            .type('json')
            .send(body),
        (response) => response.status === status,
      ),
    ).toEqual([])
  }
  await owner.get('/vehicles/%E0%A4%A').expect(422)
})

it('refuses each field just past its limits by name, and survives awkward values in each', async () => {
  const { owner, send } = await fillBusiness()
  const faults: string[] = []
  for (const route of ROUTES.toSorted(
    (one, other) => Number(one.method === 'delete') - Number(other.method === 'delete'),
  )) {
    for (const part of ['query', 'body'] as const) {
      for (const [field, schema] of Object.entries<any>((route[part] && jsonSchemaOf(route[part]).properties) ?? {})) {
        const ask = (value: unknown) => send(owner, route, { [part]: { [field]: value } })
        const note = (value: unknown, { status, text }: any) =>
          faults.push(
            `${nameOf(route)} ${field}=${JSON.stringify(value).slice(0, 40)}: ${status} ${text.slice(0, 200)}`,
          )
        for (const value of part === 'body' ? refusedFor(schema) : []) {
          const response = await ask(value)
          const named = Object.keys(response.body.error?.fields ?? {}).some((name) => name.split('.')[0] === field)
          if (!named && !(schema.type === 'object' && response.status < 500)) {
            note(value, response)
          }
        }
        const responses = await Promise.all(AWKWARD.map(ask))
        responses.forEach((response, place) => response.status >= 500 && note(AWKWARD[place], response))
      }
    }
  }
  expect(faults).toEqual([])
})
