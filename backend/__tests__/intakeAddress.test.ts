import { settings } from '@/config/env.config'
import { adfOf } from './support/adf'
import { addSeller, type TestMember } from './support/client'
import { itemsAt } from './support/enquiries'
import { useServer } from './support/server'

const server = useServer()

const ANA = { name: 'Ana Example', phone: '202 555 0143', message: 'Hello' }

const addressOf = async (owner: TestMember) => new URL((await owner.get('/lead-intake').expect(200)).body.url).pathname
const send = (path: string, type: string, body: string | Buffer) => server.visitor().post(path).type(type).send(body)
const wordsOf = async (owner: TestMember, lead: any) =>
  (await itemsAt(owner, `/leads/${lead.id}/activities`)).map(({ body }) => body)

it('makes a waiting lead of ADF, with its source, words, trade-in and car, and only once', async () => {
  const owner = await server.signUp()
  const car = await owner.addCar()
  const address = await addressOf(owner)
  const adf = adfOf({ comments: 'Cash &amp; trade? Ol&#225; <![CDATA[<b>]]>' })
  await Promise.all([send(address, 'application/xml', adf).expect(201), send(address, 'text/plain', adf).expect(201)])

  const leads = await itemsAt(owner, '/leads')
  expect(leads).toMatchObject([
    {
      name: 'Ana Example',
      phone: '+12025550143',
      source_label: 'Example Market',
      vehicle_ids: [car.id],
      task_count: 1,
    },
  ])
  const words = await wordsOf(owner, leads[0])
  expect(words).toEqual([expect.stringMatching(/Example Market.*Toyota Corolla 2021.*Cash & trade\? Olá <b>/)])
  expect(words[0]).toContain('Trade-in: 2015 Ford Focus, 92000 mi')
  expect(await itemsAt(owner, '/inbox')).toMatchObject([{ lead_id: leads[0].id }])
})

it('matches a car by VIN, then stock number, then words, and guesses none', async () => {
  const owner = await server.signUp()
  const byVin = await owner.addCar({ vin: '1HGCM82633A004352' })
  const byStock = await owner.addCar({ stock_number: 'A-17' })
  const byWords = await owner.addCar({ make: 'Mazda', model: 'CX-5', vin: 'JM3KFBCM1L0000001' })
  const address = await addressOf(owner)
  const cases: [string, string[]][] = [
    ['<vin>1hgcm82633a004352</vin><stock>A17</stock>', [byVin.id]],
    ['<vin>2HGCM82633A009999</vin><stock>a17</stock>', [byStock.id]],
    ['<year>2021</year><make>MAZDA</make><model>CX5</model>', [byWords.id]],
    ['<vin>JM3KFBCM1L0000002</vin><make>Mazda</make>', []],
    ['<year>2021</year><make>Toyota</make><model>Corolla</model>', []],
    ['', []],
  ]
  for (const [place, [vehicle, vehicle_ids]] of cases.entries()) {
    const phone = `202555011${place}`
    await send(address, 'xml', adfOf({ vehicle, phone })).expect(201)
    expect([vehicle, await itemsAt(owner, `/leads?q=${phone}`)]).toMatchObject([vehicle, [{ vehicle_ids }]])
  }
})

it('takes JSON and both kinds of form as the same enquiry, until the customer asks again a day later', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  const address = await addressOf(owner)
  await server.visitor().post(address, ANA).expect(201)
  await send(address, 'form', String(new URLSearchParams({ ...ANA, email: '' }))).expect(201)
  await server.visitor().post(address).field(ANA).expect(201)
  const [lead, another] = await itemsAt(owner, '/leads')
  expect(another).toBeUndefined()
  expect(lead.source_label).toBe('Web form')
  expect(await wordsOf(owner, lead)).toHaveLength(1)

  await server.setClock('2027-03-11T15:01:00Z')
  await server.visitor().post(address, ANA).expect(201)
  expect(await wordsOf(owner, lead)).toHaveLength(2)
})

it.each(['latin1', 'utf16le'] as const)('reads ADF that was saved as %s', async (encoding) => {
  const owner = await server.signUp()
  const adf = adfOf({ name: 'João Conceição' }).replace('UTF-8', encoding === 'latin1' ? 'ISO-8859-1' : 'UTF-16')
  const bytes = Buffer.from(encoding === 'latin1' ? adf : `\uFEFF${adf}`, encoding)
  await send(await addressOf(owner), 'xml', bytes).expect(201)
  expect(await itemsAt(owner, '/leads')).toMatchObject([{ name: 'João Conceição' }])
})

it.each([
  ['entities', `<!DOCTYPE adf [<!ENTITY a "word">]>${adfOf({ comments: '&a;' })}`, 422, 'declares entities'],
  ['a cut document', adfOf().slice(0, 400), 422, 'not a whole ADF document'],
  ['other XML', '<html><body>Hello</body></html>', 422, 'not a whole ADF document'],
  ['deep XML', `<adf>${'<a>'.repeat(20_000)}</adf>`, 422, 'nested'],
  ['ADF with no contact', adfOf({ phone: '12' }), 422, 'no valid phone or e-mail'],
  ['a bad phone', JSON.stringify({ ...ANA, phone: '12' }), 422, 'not a valid phone'],
  ['no contact', 'name=Ana', 422, 'phone or an e-mail'],
  ['nothing', '', 422, 'Enter a name'],
  ['too much', adfOf({ comments: 'x'.repeat(300_000) }), 413, '256 KB'],
])('refuses %s, naming the cause', async (_what, body, status, cause) => {
  const owner = await server.signUp()
  const response = await send(await addressOf(owner), 'text/plain', body).expect(status)
  expect(response.body.error.message).toContain(cause)
  expect(await itemsAt(owner, '/leads')).toEqual([])
})

it('shows the address only to owners, and ends it on renewal', async () => {
  const owner = await server.signUp()
  await (await addSeller(owner)).get('/lead-intake').expect(403)
  const first = await addressOf(owner)
  expect(await addressOf(owner)).toBe(first)
  await owner.post('/lead-intake/renew').expect(200)
  await server.visitor().post(first, ANA).expect(404)
  await server.visitor().post(`/lead-intake/${owner.business.id}`, ANA).expect(404)
  await server
    .visitor()
    .post(await addressOf(owner), ANA)
    .expect(201)
})

it('refuses new leads past the hourly limit, without counting them as had', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  const address = await addressOf(owner)
  const prospects = [0, 1, 2, 3].map(
    (place) => /<prospect[^]*<\/prospect>/.exec(adfOf({ phone: `202555012${place}` }))![0],
  )
  const adf = `<adf>${prospects.join('')}</adf>`
  const factor = jest.replaceProperty(settings, 'RATE_LIMIT_FACTOR', 0.01)
  const { body } = await send(address, 'xml', adf).expect(429)
  factor.restore()
  expect(body.error.code).toBe('rate_limited')
  await send(address, 'xml', adf).expect(201, { received: 4 })
  expect(await itemsAt(owner, '/leads')).toHaveLength(4)
})
