import { addSeller, type TestMember } from './support/client'
import { importFile, manyCustomers } from './support/leadFiles'
import { addLead, bodiesOf, moveLead, namesFor, noticesOf, timelineOf, totalsOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const read = async (member: TestMember, path: string) => (await member.get(path).expect(200)).body
const found = async (member: TestMember, q: string) => (await read(member, `/leads?q=${q}`)).items[0]
const notesOf = async (member: TestMember, q: string) => bodiesOf(await timelineOf(member, await found(member, q)))
const purchasesOf = async (member: TestMember, q: string) =>
  (await read(member, `/leads/${(await found(member, q)).id}/purchases`)).items

/** Imports a file, and holds the result to what its dry run said. */
const bringIn = async (member: TestMember, lines: string[], query = '') => {
  const { preview, ...foreseen } = (await importFile(member, lines.join('\n'), `dry_run=true&${query}`).expect(200))
    .body
  expect((await importFile(member, lines.join('\n'), query).expect(200)).body).toEqual(foreseen)
  return { ...foreseen, ...preview }
}

const OLD_CRM = [
  'Name,Phone,Owner,Status,Lead Source,Next step,Next step date,Car bought,Purchase date,Sale price,Lost reason,Notes',
  'Ana,2025550151,sam seller,Negotiation,Storefront,Send the quote,03/25/2027 2:30 PM,,,,,Likes red',
  'Bob,2025550152,Sam,Closed Won,Facebook,,,2019 Ford Focus,03/02/2027,"$12,500.50",,',
  'Cid,2025550153,,Closed Lost,,,,,,,Too far away,',
  'Dee,2025550154,Gone Away,Lukewarm,,Service call,01/05/2027,Fiat Uno,last spring,9k,,',
]

it('keeps the seller, stage, source, next step and purchase that the old CRM knew', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const { warnings, sample } = await bringIn(owner, OLD_CRM, 'stage=none')

  expect(await found(owner, 'Ana')).toMatchObject({
    assigned_member_id: seller.member.id,
    stage: 'negotiating',
    in_funnel: true,
    source: 'storefront',
    next_action_at: '2027-03-25T18:30:00.000Z',
    next_action_note: 'Send the quote',
  })
  expect(await found(owner, 'Bob')).toMatchObject({
    assigned_member_id: seller.member.id,
    stage: 'won',
    in_funnel: false,
  })
  expect(await purchasesOf(owner, 'Bob')).toMatchObject([
    { vehicle_title: '2019 Ford Focus', price_cents: 1_250_050, bought_at: '2027-03-02T17:00:00.000Z' },
  ])
  expect(sample[1].details).toContain('Bought: 2019 Ford Focus · Mar 2, 2027 · $12,500.50')
  expect(await found(owner, 'Bob')).toMatchObject({ source: 'import', source_label: 'Facebook' })
  expect(await notesOf(owner, 'Bob')).toEqual([])
  expect(await notesOf(owner, 'Dee')).toEqual([
    'Owner: Gone Away\nStatus: Lukewarm\nPurchase date: last spring\nSale price: 9k',
  ])
  expect(warnings.map(({ row }: any) => row)).toEqual([5, 5, 5, 5])
  expect(await found(owner, 'Cid')).toMatchObject({ stage: 'lost', lost_reason: 'Too far away' })

  const report = await read(owner, '/reports/funnel?from=2027-01-01&to=2027-03-31')
  expect(report).toMatchObject({ total: { leads: 1, sales: 0 }, lost_reasons: [] })
  expect((await read(owner, '/sales')).items).toEqual([])
  await server.setClock('2027-03-10T15:05:00Z')
  expect([...(await noticesOf(owner)), ...(await noticesOf(seller))]).toEqual([])
})

it('counts no imported win or loss, until the lead is worked and lost here', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  await bringIn(
    owner,
    OLD_CRM.filter((line) => /^(Name|Bob|Cid)/.test(line)),
  )
  const report = () => read(owner, '/reports/funnel?from=2027-03-01&to=2027-03-31')
  expect(await found(owner, 'Bob')).toMatchObject({ stage: 'won', closed_at: '2027-03-02T17:00:00.000Z' })
  expect(await report()).toMatchObject({ total: { leads: 0, sales: 0 }, lost_reasons: [] })

  await moveLead(owner, await found(owner, 'Cid'), 'contacted', { reopen: true })
  await moveLead(owner, await found(owner, 'Cid'), 'lost', { reason: 'Price too high' })
  expect((await report()).lost_reasons).toEqual([{ reason: 'Price too high', count: 1 }])
})

it('adds nothing when the same file comes again, even after its next step is done', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  await addSeller(owner)
  await addLead(owner, { name: 'Robert Known', phone: '2025550152' })
  await bringIn(owner, OLD_CRM, 'stage=none')
  await owner.post(`/leads/${(await found(owner, 'Ana')).id}/follow-up/done`, {}).expect(200)
  const everything = () =>
    Promise.all(
      ['Ana', 'Robert', 'Cid', 'Dee'].map(async (name) => [
        await found(owner, name),
        await notesOf(owner, name),
        await purchasesOf(owner, name),
      ]),
    )
  const before = await everything()

  expect(await bringIn(owner, OLD_CRM, 'stage=none')).toMatchObject({ created: 0, merged: 4 })
  expect(await everything()).toEqual(before)
  expect(await found(owner, 'Robert')).toMatchObject({ stage: 'new', purchase_count: 1 })
})

it('leaves 3,000 past customers outside the funnel, where a search finds them', async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp()
  await addLead(owner, { name: 'Forgotten' })
  expect((await importFile(owner, manyCustomers(3000), 'stage=none').expect(200)).body.created).toBe(3000)

  expect(await totalsOf(owner)).toEqual({ new: [1, 0] })
  expect((await read(owner, '/home')).new_leads).toBe(1)
  expect(await namesFor(owner, 'due=none')).toEqual(['Forgotten'])
  expect((await read(owner, '/reports/funnel?from=2027-03-01&to=2027-03-31')).total.leads).toBe(1)
  expect(await found(owner, '2022002999')).toMatchObject({ name: 'Customer 2999', in_funnel: false })
}, 60_000)

it('loses nothing of a column that it knows', async () => {
  const owner = await server.signUp()
  await bringIn(owner, [
    'Person - First name,Person - Last name,Company,Person - Phone - Work,Person - Phone - Home,Home Email,Work Email',
    'Ana,Silva,Acme,202-555-0161 x12,202 555 0162,,a@example.com',
    'Bob,Jones,,2025550163,555-01,b@example.com,bob@example.org',
  ])
  expect(await found(owner, 'Ana')).toMatchObject({
    name: 'Ana Silva',
    phone: '+12025550161',
    other_phones: ['+12025550162'],
    email: 'a@example.com',
  })
  expect(await notesOf(owner, 'Ana')).toEqual(['Company: Acme\nPerson - Phone - Work: 202-555-0161 x12'])
  expect(await notesOf(owner, 'Bob')).toEqual(['Person - Phone - Home: 555-01\nWork Email: bob@example.org'])
})

it('knows a customer by any of their phones, but two who share a second phone stay two', async () => {
  const owner = await server.signUp()
  await addLead(owner, { name: 'Known', phone: '2025550170' })
  const result = await bringIn(owner, [
    'Name,Mobile,Work phone',
    'Known again,2025550171,2025550170',
    'Ana,2025550172,2025550179',
    'Bob,2025550173,2025550179',
    'Ana at work,2025550179,',
  ])
  expect(result).toMatchObject({ created: 2, merged: 2 })
  expect(await namesFor(owner, 'q=2025550171')).toEqual(['Known'])
  expect(await notesOf(owner, 'Bob')).toEqual(['Phone: +1 202 555 0179'])
  await owner.post('/leads', { name: 'Twice', phone: '2025550179' }).expect(409)
})

it('takes a customer who has only an e-mail address, and matches by it only where a phone cannot decide', async () => {
  const owner = await server.signUp()
  const far = manyCustomers(300).trim().split('\n').slice(1)
  const result = await bringIn(owner, [
    'Name,Phone,Email',
    'Ana,,ana@example.test',
    'Bob,2025550182,family@example.test',
    'Eve,2.02555E+09,eve@example.test',
    ...far,
    'Ana Silva,2025550181,ANA@example.test',
    'Cid,2025550183,family@example.test',
    'Eve,,eve@example.test',
  ])
  expect(result).toMatchObject({ created: 304, merged: 2, skipped: [], warnings: [{ row: 4 }] })
  expect(await found(owner, 'Ana')).toMatchObject({ name: 'Ana', phone: '+12025550181' })
  expect(await found(owner, 'Eve')).toMatchObject({ phone: '', email: 'eve@example.test' })

  const shared = ['Name,Email', 'Dee,family@example.test']
  expect(await bringIn(owner, shared)).toMatchObject({ created: 1 })
  expect(await bringIn(owner, shared)).toMatchObject({ created: 0, merged: 1 })
})

it('reads the usual Brazilian layout', async () => {
  const owner = await server.signUp({ country: 'BR', currency: 'BRL', time_zone: 'America/Sao_Paulo' })
  await bringIn(owner, [
    'Nome;DDD;Telefone;DDD;Celular;Veículo;Data da compra;Valor',
    'Conceição;31;3888-7777;011;98888-7777;Onix 2020;05/03/2024;R$ 65.900,00',
  ])
  expect(await found(owner, 'Conceicao')).toMatchObject({ phone: '+5511988887777', other_phones: ['+553138887777'] })
  expect(await purchasesOf(owner, 'Conceicao')).toMatchObject([
    { vehicle_title: 'Onix 2020', price_cents: 6_590_000, bought_at: '2024-03-05T15:00:00.000Z' },
  ])
})

it("keeps a seller's import their own, whomever the file names", async () => {
  const seller = await addSeller(await server.signUp())
  const { warnings } = await bringIn(seller, ['Name,Phone,Seller', 'Ana,2025550191,Olive Owner'])
  expect(await namesFor(seller, '')).toEqual(['Ana'])
  expect(warnings).toHaveLength(1)
})

it.each([
  ['en', 'comma'],
  ['pt', 'semicolon'],
  ['es', 'semicolon'],
])('moves a business by its export in %s, and changes nothing where it came from', async (language, separator) => {
  await server.setClock('2027-03-10T15:00:00Z')
  const owner = await server.signUp({ language })
  const successor = await server.signUp()
  await Promise.all([addSeller(owner), addSeller(successor)])
  await bringIn(owner, [...OLD_CRM, 'Bob,2025550152 / 2025550155,,,,,,Ford Ka,2020-01-02,,,'], 'stage=none')
  await moveLead(owner, await addLead(owner, { name: 'Eve' }), 'won', { vehicle_id: (await owner.addCar()).id })
  const names = ['Ana', 'Bob', 'Cid', 'Dee', 'Eve']
  const picture = (member: TestMember) =>
    Promise.all(
      names.map(async (name) => {
        const { phone, other_phones, stage, source, next_action_at, next_action_note, ...lead } = await found(
          member,
          name,
        )
        const purchases = (await purchasesOf(member, name)).map((each: any) => [
          each.vehicle_title,
          each.price_cents,
          each.bought_at,
        ])
        const isOwners = lead.assigned_member_id === member.member.id
        return { phone, other_phones, stage, source, next_action_at, next_action_note, purchases, isOwners }
      }),
    )
  const before = await picture(owner)

  const { text } = await owner.get(`/leads/export?separator=${separator}`).set('Accept-Language', language).expect(200)
  expect(await bringIn(successor, [text])).toMatchObject({ created: 5, warnings: [] })
  expect(await picture(successor)).toEqual(before)
  expect(await bringIn(owner, [text])).toMatchObject({ created: 0, merged: 5 })
  expect(await picture(owner)).toEqual(before)
})
