import { DAY, MINUTE } from '@forecourt/rules'
import { adfOf, mailOf, PLAIN_MAIL } from './support/adf'
import { addSeller, clientOf, eventually, memberOf, signUpAt, type TestMember } from './support/client'
import { type Dovecot, MAIL_PASSWORD, startDovecot } from './support/dovecot'
import { nodeSettings, useProcesses } from './support/installation'
import { itemsAt } from './support/enquiries'
import { spawnServer } from './support/process'

jest.setTimeout(120_000)

const { startNode } = useProcesses()
let dovecot: Dovecot
let standin: Awaited<ReturnType<typeof spawnServer>>
let clock = Date.parse('2027-03-10T15:00:00Z')

/** Moves the clock on, which runs every reading that is then due. */
const pass = (time: number) => {
  clock += time
  return clientOf(standin.url)
    .post('/standin/clock', { now: new Date(clock) })
    .expect(200)
}

// A process reads the certificates that it trusts as it starts, so the server cannot be in this one.
beforeAll(async () => {
  dovecot = await startDovecot()
  const trusting = { NODE_EXTRA_CA_CERTS: dovecot.certificate, CONNECTOR_ALLOW_HOSTS: '127.0.0.1' }
  standin = await spawnServer({ HOST: '127.0.0.1', PORT: '0', RATE_LIMIT_FACTOR: '1000', ...trusting }, ['standin.js'])
  await pass(0)
})
afterAll(async () => {
  await standin?.stop()
  await dovecot?.discard()
})

const owners: TestMember[] = []
afterEach(() => Promise.all(owners.splice(0).map((owner) => owner.delete('/mailbox'))))

const setUp = async () => {
  const owner = await signUpAt(standin.url)
  owners.push(owner)
  return { owner, mailbox: dovecot.newMailbox() }
}
const leadMail = (name: string, phone: string) => mailOf(adfOf({ name, phone }))
const namesOf = async (owner: TestMember) => (await itemsAt(owner, '/leads?limit=100')).map(({ name }) => name).sort()
const statusOf = async (owner: TestMember) => (await owner.get('/mailbox').expect(200)).body
const alertsOf = async (owner: TestMember) =>
  (await itemsAt(owner, '/notifications')).filter(({ kind }) => kind === 'mailbox_error')

it('reads only mail that arrives after connecting, counts a copy once, and changes nothing in the folder', async () => {
  const { owner, mailbox } = await setUp()
  await mailbox.deliver(leadMail('Old Example', '2025550101'))
  const { text } = await owner.put('/mailbox', mailbox.form).expect(200)
  await mailbox.deliver(leadMail('Ana Example', '2025550102'))
  await mailbox.deliver(PLAIN_MAIL)
  await mailbox.deliver(PLAIN_MAIL)
  await pass(MINUTE)
  await pass(MINUTE)

  expect(await namesOf(owner)).toEqual(['Ana Example'])
  expect(await statusOf(owner)).toMatchObject({ mailbox: { state: 'connected' }, other_mail_count: 1 })
  const counts = await mailbox.act((client) => client.status('INBOX', { messages: true, unseen: true }))
  expect(counts).toMatchObject({ messages: 4, unseen: 4 })
  expect(text + standin.output()).not.toContain(MAIL_PASSWORD)
})

it('counts each message once when the folder is numbered anew', async () => {
  const { owner, mailbox } = await setUp()
  const folder = 'Leads'
  const old = () =>
    mailbox.deliver(leadMail('Old Example', '2025550101'), { folder, at: new Date(Date.now() - MINUTE) })
  await mailbox.act((client) => client.mailboxCreate(folder))
  await old()
  await owner.put('/mailbox', { ...mailbox.form, folder }).expect(200)
  await mailbox.deliver(PLAIN_MAIL, { folder })
  await pass(MINUTE)

  await mailbox.act(async (client) => {
    await client.mailboxDelete(folder)
    await client.mailboxCreate(folder)
  })
  await mailbox.deliver(leadMail('Bea Example', '2025550103'), { folder })
  await old()
  await mailbox.deliver(PLAIN_MAIL, { folder })
  await pass(MINUTE)
  expect(await namesOf(owner)).toEqual(['Bea Example'])
  expect((await statusOf(owner)).other_mail_count).toBe(1)
})

it('keeps other mail for owners, one call from a lead, until 14 days pass or its customer is erased', async () => {
  const { owner, mailbox } = await setUp()
  await owner.put('/mailbox', mailbox.form).expect(200)
  await mailbox.deliver(mailOf('Your invoice is ready.'))
  await mailbox.deliver(`${PLAIN_MAIL}And on Sunday?`)
  await mailbox.deliver(PLAIN_MAIL)
  await pass(MINUTE)
  await (await addSeller(owner)).get('/other-mail').expect(403)
  const [priya, , invoice] = await itemsAt(owner, '/other-mail')
  await (await signUpAt(standin.url)).post(`/other-mail/${priya.id}/lead`).expect(404)
  await owner.post(`/other-mail/${invoice.id}/lead`).expect(422)

  const { body: lead } = await owner.post(`/other-mail/${priya.id}/lead`).expect(201)
  expect(lead).toMatchObject({ name: 'Priya Sample', phone: '+12025550182', source_label: 'Example Market' })
  await owner.post(`/other-mail/${priya.id}/lead`).expect(404)
  await owner.delete(`/leads/${lead.id}`).expect(204)
  await pass(13 * DAY)
  expect(await itemsAt(owner, '/other-mail')).toEqual([invoice])
  await pass(DAY)
  expect(await itemsAt(owner, '/other-mail')).toEqual([])
})

it('tells the owners once of a refused password, and catches up when it is entered again', async () => {
  const { owner, mailbox } = await setUp()
  await owner.put('/mailbox', mailbox.form).expect(200)
  await pass(0)
  await mailbox.changePassword('another')
  await mailbox.deliver(leadMail('Ana Example', '2025550102'))
  await pass(MINUTE)
  await pass(60 * MINUTE)
  expect((await statusOf(owner)).mailbox).toMatchObject({
    state: 'error',
    last_error: expect.stringContaining('refused'),
  })
  expect(await alertsOf(owner)).toHaveLength(1)

  await owner.put('/mailbox', { ...mailbox.form, password: 'another' }).expect(200)
  await pass(0)
  expect(await namesOf(owner)).toEqual(['Ana Example'])
})

it('retries a server that is down before telling anyone, and mends itself', async () => {
  const { owner, mailbox } = await setUp()
  await owner.put('/mailbox', mailbox.form).expect(200)
  await pass(0)
  await mailbox.deliver(leadMail('Ana Example', '2025550102'))
  await dovecot.stop()
  const states = []
  for (const minutes of [1, 1, 5, 15]) {
    await pass(minutes * MINUTE)
    states.push((await statusOf(owner)).mailbox.state)
  }
  await dovecot.start()
  await pass(5 * MINUTE)
  expect(states).toEqual(['connected', 'connected', 'connected', 'error'])
  expect(await alertsOf(owner)).toHaveLength(1)
  expect((await statusOf(owner)).mailbox).toMatchObject({ state: 'connected', last_error: null })
  expect(await namesOf(owner)).toEqual(['Ana Example'])
})

it('names the field that is wrong, and sends a stored password to no other account', async () => {
  const { owner, mailbox } = await setUp()
  const faultsOf = async (change: object) =>
    (await owner.put('/mailbox', { ...mailbox.form, ...change }).expect(422)).body.error.fields
  expect(await faultsOf({ password: 'wrong' })).toEqual({ password: expect.stringContaining('refused') })
  expect(await faultsOf({ folder: 'Missing' })).toEqual({ folder: expect.stringContaining('no folder') })
  expect(await faultsOf({ host: 'localhost' })).toEqual({ host: expect.stringContaining('public host') })
  expect((await statusOf(owner)).mailbox).toBeNull()

  await owner.put('/mailbox', mailbox.form).expect(200)
  await owner.put('/mailbox', { ...mailbox.form, password: '' }).expect(200)
  expect(await faultsOf({ user: 'other@dealer.example', password: '' })).toHaveProperty('password')
})

it.each([
  ['a certificate that it does not trust', { CONNECTOR_ALLOW_HOSTS: '127.0.0.1' }, 'no trusted certificate'],
  ['a private host that the operator has not allowed', { CONNECTOR_ALLOW_HOSTS: '' }, 'public host'],
])('refuses %s before signing in', async (_what, settings, cause) => {
  const node = await startNode(await nodeSettings(settings))
  const { form } = dovecot.newMailbox()
  const { body } = await (await signUpAt(node.url)).put('/mailbox', form).expect(422)
  expect(body.error.fields.host).toContain(cause)
  expect(dovecot.log()).not.toContain(form.user)
})

it('counts each message once between two nodes', async () => {
  const settings = await nodeSettings({ NODE_EXTRA_CA_CERTS: dovecot.certificate })
  const first = await startNode(settings)
  const second = await startNode(await nodeSettings(settings))
  const owner = await signUpAt(first.url)
  const mailbox = dovecot.newMailbox()
  await owner.put('/mailbox', mailbox.form).expect(200)
  await mailbox.act(async (client) => {
    for (let place = 0; place < 30; place++) {
      await client.append('INBOX', mailOf(`Message ${place}`))
    }
  })
  await eventually(async () => {
    await Promise.all([owner.post('/mailbox/check'), memberOf(second.url, owner.session).post('/mailbox/check')])
    expect((await statusOf(owner)).other_mail_count).toBeGreaterThanOrEqual(30)
  }, 60_000)
  const bodies = (await itemsAt(owner, '/other-mail?limit=100')).map(({ body }) => body)
  expect(new Set(bodies).size).toBe(bodies.length)
})
