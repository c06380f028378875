import { parse } from 'csv-parse/sync'
import Activity from '@/models/Activity'
import Lead from '@/models/Lead'
import { addSeller, eventually, type TestMember } from './support/client'
import { importFile, manyCustomers } from './support/leadFiles'
import { useServer } from './support/server'

const server = useServer()

const leadsOf = async (member: TestMember) => (await member.get('/leads?limit=100').expect(200)).body.items
const timelineOf = async (member: TestMember, { id }: { id: string }) =>
  (await member.get(`/leads/${id}/activities`).expect(200)).body.items.map(({ body }: any) => body)
const addLead = async (member: TestMember, name: string, phone: string, fields = {}) =>
  (await member.post('/leads', { name, phone, ...fields }).expect(201)).body

it('a name that holds the separator, imported twice, is one lead with its whole name', async () => {
  const owner = await server.signUp()
  const content = 'name;phone\n"Silva; Ana";2025550143\n'
  expect((await importFile(owner, content).expect(200)).body).toEqual({ created: 1, merged: 0, skipped: [] })
  expect((await importFile(owner, content).expect(200)).body).toEqual({ created: 0, merged: 1, skipped: [] })
  expect(await leadsOf(owner)).toMatchObject([
    { name: 'Silva; Ana', phone: '+12025550143', source: 'import', stage: 'new', assigned_member_id: owner.member.id },
  ])
})

it("can start past customers in Contacted, out of Home's new leads, and moves no known one", async () => {
  const owner = await server.signUp()
  await addLead(owner, 'Known', '2022000000')
  await importFile(owner, manyCustomers(3), 'stage=won').expect(422)
  await importFile(owner, manyCustomers(3), 'stage=contacted').expect(200)
  expect((await owner.get('/leads/board').expect(200)).body.columns.slice(0, 2)).toMatchObject([
    { count: 1, items: [{ name: 'Known' }] },
    { count: 2 },
  ])
  expect((await owner.get('/home').expect(200)).body.new_leads).toBe(1)
})

it('does just what its dry run said, with repeats near and far, and alerts nobody', async () => {
  const owner = await server.signUp()
  await addLead(owner, 'Known', '2022000005')
  const content = `${manyCustomers(600)}Again,(202) 200-0000\nNew,2025550143\nNew again,+1 202 555 0143\nNew once more,202.555.0143\nNobody,12\n`
  const { preview, ...foreseen } = (await importFile(owner, content, 'dry_run=true').expect(200)).body
  expect(foreseen).toEqual({
    created: 600,
    merged: 4,
    skipped: [{ row: 606, reason: '"12" is not a valid phone number' }],
  })
  expect(await leadsOf(owner)).toHaveLength(1)

  expect((await importFile(owner, content, 'dry_run=false').expect(200)).body).toEqual(foreseen)
  expect((await owner.get('/leads/board')).body.columns[0].count).toBe(601)
  expect((await owner.get('/leads?q=5550143')).body.items).toMatchObject([{ name: 'New', next_action_at: null }])
  expect((await owner.get('/notifications')).body.items).toEqual([])
  expect(await server.mailTo(owner.member.email)).toEqual([])
})

it('keeps on the timeline what a lead has no field for', async () => {
  const owner = await server.signUp()
  await importFile(
    owner,
    'Name,Home Phone,Mobile Phone,Email,Notes\nAna,2025550111,2025550112,ana at example,"Wants a pickup\nin red"',
  ).expect(200)
  const [lead] = await leadsOf(owner)
  expect(lead).toMatchObject({ phone: '+12025550112', other_phones: ['+12025550111'], email: null })
  expect(await timelineOf(owner, lead)).toEqual(['Email: ana at example\nWants a pickup\nin red'])
})

it("tells a seller only whose a colleague's customer is, and changes nothing of theirs", async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const theirs = await addLead(owner, 'Private Person', '2025550143')
  const before = await timelineOf(owner, theirs)
  const content = 'Name,Phone,Email,Notes\nGuess,2025550143,guess@example.test,Mine now\nOwn,2025550144,,\n'
  for (const query of ['dry_run=true', '']) {
    const { body, text } = await importFile(seller, content, query).expect(200)
    expect(body).toMatchObject({
      created: 1,
      merged: 0,
      skipped: [{ row: 2, reason: 'Already a customer of Olive Owner' }],
    })
    expect(text).not.toMatch(new RegExp(`Private|${theirs.id}`))
  }
  expect((await owner.get(`/leads/${theirs.id}`)).body).toEqual(theirs)
  expect(await timelineOf(owner, theirs)).toEqual(before)
  expect(await leadsOf(seller)).toMatchObject([{ name: 'Own' }])
  await seller.get('/leads/export').expect(403)
})

it('has one effect and one answer for an Idempotency-Key, sent at once or again after stopping halfway', async () => {
  const owner = await server.signUp()
  const send = (content = manyCustomers(900)) => importFile(owner, content).set('Idempotency-Key', 'import-1')
  const insertMany = Lead.insertMany.bind(Lead) as any
  const failing = jest
    .spyOn(Lead, 'insertMany')
    .mockImplementationOnce(insertMany)
    .mockRejectedValueOnce(new Error('The disk is full'))
  await send().expect(500)
  failing.mockRestore()

  const answers = [...(await Promise.all([send().expect(200), send().expect(200)])), await send().expect(200)]
  expect(answers.map(({ body }) => body)).toEqual(Array(3).fill({ created: 900, merged: 0, skipped: [] }))
  expect(await Lead.countDocuments({ business_id: owner.business.id })).toBe(900)
  expect(await Activity.countDocuments({ business_id: owner.business.id })).toBe(0)
  await send(manyCustomers(901)).expect(409)
})

it('reports progress to the importer alone', async () => {
  const owner = await server.signUp()
  const [own, colleagues] = [await owner.listen(), await (await addSeller(owner)).listen()]
  await importFile(owner, manyCustomers(300), 'progress_id=mine').expect(200)
  await eventually(() => expect(colleagues.events.map(({ type }) => type)).toContain('leads.changed'))
  expect(own.events).toContainEqual({ type: 'import.progress', data: { id: 'mine', done: 0, total: 300 } })
  expect(colleagues.events.map(({ type }) => type)).not.toContain('import.progress')
  own.socket.close()
  colleagues.socket.close()
})

it.each([
  ['en', 'comma', ','],
  ['pt', 'semicolon', ';'],
  ['es', 'comma', ','],
])('an export in %s opens as text, and comes back unchanged', async (language, separator, delimiter) => {
  const [owner, successor] = [await server.signUp({ language }), await server.signUp()]
  const names = ['=1+1', "'=1+1", '@SUM(A1)', '-Ana', '007', 'Silva; "Ana", =2', "'t Hooft", 'Conceição']
  const leads = []
  for (const [at, name] of names.entries()) {
    leads.push(await addLead(owner, name, `202555014${at + 2}`, { email: `c${at}@example.test` }))
  }
  await owner.post(`/leads/${leads[0].id}/stage`, { stage: 'won', vehicle_id: (await owner.addCar()).id }).expect(200)
  await owner.post(`/leads/${leads[1].id}/stage`, { stage: 'lost', reason: '=HYPERLINK("x")' }).expect(200)
  const before = await leadsOf(owner)

  const { text, headers } = await owner
    .get(`/leads/export?separator=${separator}`)
    .set('Accept-Language', language)
    .expect(200)
  expect(headers['content-disposition']).toMatch(/^attachment; filename=".+\.csv"$/)
  const rows: string[][] = parse(text, { bom: true, delimiter })
  expect(rows[1]!.slice(0, 2)).toEqual(["'=1+1", "'+12025550142"])
  expect(rows.flat().filter((cell) => /^[=+\-@]|^007/.test(cell))).toEqual([])

  expect((await importFile(owner, text).expect(200)).body).toEqual({ created: 0, merged: names.length, skipped: [] })
  expect(await leadsOf(owner)).toEqual(before)
  await importFile(successor, text).expect(200)
  const identities = (items: any[]) => items.map(({ name, phone, email }) => [phone, name, email]).sort()
  expect(identities(await leadsOf(successor))).toEqual(identities(before))
})

it("exports each lead once across its pages, and none of another business's", async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-02T03:00:00Z')
  await importFile(owner, manyCustomers(1100)).expect(200)
  const rows: Record<string, string>[] = parse((await owner.get('/leads/export').expect(200)).text, {
    bom: true,
    columns: true,
  })
  expect(rows.map(({ Name }) => Name)).toEqual(Array.from({ length: 1100 }, (_, at) => `Customer ${at}`))
  expect(rows[0]).toMatchObject({ Stage: 'New', Seller: 'Olive Owner', Added: '2027-03-01 22:00' })
})
