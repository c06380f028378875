import { insertLeads } from '@/services/leads/customers/leadWrites'
import { addSeller, type TestMember } from './support/client'
import {
  addLead,
  addTask,
  leadOf,
  makeContact,
  moveLead,
  namesFor,
  noticesOf,
  planFollowUp,
  taskNotesOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const NOW = '2027-03-10T15:00:00.000Z'
const LATER = '2027-03-15T15:00:00.000Z'

const bulk = async (member: TestMember, leads: { id: string }[], action: object) =>
  (await member.post('/leads/bulk', { ids: leads.map(({ id }) => id), ...action }).expect(200)).body
const undo = async (member: TestMember, { id }: { id: string }) =>
  (await member.post(`/leads/bulk/${id}/undo`).expect(200)).body

const twoSellers = async () => {
  await server.setClock(NOW)
  const owner = await server.signUp()
  return { owner, sam: await addSeller(owner, 'Sam Seller'), tess: await addSeller(owner, 'Tess Other') }
}

it("assigns a seller's own leads only, tells the heir once, and undoes all but what has moved on", async () => {
  const { owner, sam, tess } = await twoSellers()
  const stays = await addLead(sam, { name: 'Stays' })
  const movesOn = await addLead(sam, { name: 'Moves on' })
  const owners = await addLead(owner)
  expect((await sam.get('/leads/ids')).body.ids).toEqual([stays.id, movesOn.id])

  const change = await bulk(sam, [stays, movesOn, owners], { assigned_member_id: tess.member.id })
  expect(change).toMatchObject({ count: 2, skipped: 1, finished: true })
  expect(await noticesOf(tess)).toEqual(['Leads that Sam Seller gave you: 2.'])
  await tess.patch(`/leads/${movesOn.id}`, { assigned_member_id: owner.member.id }).expect(200)

  await tess.post(`/leads/bulk/${change.id}/undo`).expect(404)
  expect(await undo(sam, change)).toEqual({ left_alone: 1, finished: true })
  expect(await undo(sam, change)).toEqual({ left_alone: 0, finished: true })
  expect(await namesFor(sam, '')).toEqual(['Stays'])
  expect(await namesFor(tess, '')).toEqual([])
})

it.each([{ lost_reason: 'Stopped answering' }, { in_funnel: false }])(
  'brings back the stage and tasks when %j is undone, unless the customer has come back',
  async (action) => {
    const { owner } = await twoSellers()
    const quiet = await addLead(owner)
    const returns = await addLead(owner)
    await moveLead(owner, quiet, 'negotiating')
    await addTask(owner, quiet, LATER, 'Ring')
    const change = await bulk(owner, [quiet, returns], action)
    expect(await namesFor(owner, 'stage=negotiating')).toEqual([])
    expect(await taskNotesOf(owner, quiet)).toEqual([])
    const back = await makeContact(owner, { phone: returns.phone })

    expect(await undo(owner, change)).toMatchObject({ left_alone: 1 })
    expect(await leadOf(owner, quiet)).toMatchObject({ stage: 'negotiating', next_action_note: 'Ring' })
    expect((await leadOf(owner, returns)).opportunity_id).toBe(back.opportunity_id)
  },
)

it.each([undefined, 'Spring offer'])('reschedules with the note %s, and leaves a later snooze alone', async (note) => {
  const { owner } = await twoSellers()
  const planned = await addLead(owner)
  const unplanned = await addLead(owner)
  const snoozed = await addLead(owner)
  await addTask(owner, planned, '2027-03-01T15:00:00Z', 'Ring')
  await addTask(owner, planned, '2027-03-02T15:00:00Z', 'Write')
  const change = await bulk(owner, [planned, unplanned, snoozed], { follow_up: { at: LATER, note } })
  expect((await owner.get('/leads/due-counts')).body).toMatchObject({ overdue: 0, upcoming: 3, none: 0 })
  await planFollowUp(owner, snoozed, '2027-03-20T15:00:00Z')

  expect(await undo(owner, change)).toMatchObject({ left_alone: 1 })
  expect((await owner.get('/leads/due-counts')).body).toMatchObject({ overdue: 1, upcoming: 1, none: 1 })
  expect(await taskNotesOf(owner, planned)).toEqual(['Ring', 'Write'])
})

it('goes on in batches, undoes in batches, and forgets after ten minutes', async () => {
  const { owner, sam } = await twoSellers()
  const lead = { name: 'Many', phones: [], first_source: 'import' as const, opportunity: {} }
  await insertLeads(
    owner.business.id,
    Array.from({ length: 90 }, () => ({ ...lead, assigned_member_id: sam.member.id })),
  )
  const { ids } = (await sam.get('/leads/ids?stage=new')).body
  const change = (await sam.post('/leads/bulk', { ids, lost_reason: 'Old' }).expect(200)).body
  expect(change).toMatchObject({ count: 90, finished: false })
  await server.setClock(NOW)
  expect((await sam.get('/home')).body.new_leads).toBe(0)

  await undo(sam, change)
  await server.setClock(NOW)
  expect((await sam.get('/home')).body.new_leads).toBe(90)
  await server.setClock(LATER)
  await sam.post(`/leads/bulk/${change.id}/undo`).expect(404)
})

it('refuses no action, two actions, or a seller of another business', async () => {
  const { owner } = await twoSellers()
  const stranger = await server.signUp()
  const ids = [(await addLead(owner)).id]
  for (const action of [{}, { in_funnel: false, lost_reason: 'Old' }, { assigned_member_id: stranger.member.id }]) {
    await owner.post('/leads/bulk', { ids, ...action }).expect(422)
  }
  expect((await stranger.post('/leads/bulk', { ids, in_funnel: false })).body).toMatchObject({ count: 0, skipped: 1 })
})

it('takes 5,000 ids and no more', async () => {
  const { owner } = await twoSellers()
  const ids = Array.from({ length: 5000 }, () => crypto.randomUUID())
  expect((await owner.post('/leads/bulk', { ids, in_funnel: false }).expect(200)).body.skipped).toBe(5000)
  await owner.post('/leads/bulk', { ids: [...ids, ids[0]], in_funnel: false }).expect(422)
})

it('sorts by name across pages, whatever the case or accents', async () => {
  const { owner } = await twoSellers()
  for (const name of ['Zoe', 'Élan B', 'ana', '王伟', 'Ana']) {
    await addLead(owner, { name })
  }
  const names: string[] = []
  for (let cursor = ''; cursor !== null;) {
    const { body } = await owner.get(`/leads?sort=name&limit=1${cursor && `&cursor=${cursor}`}`).expect(200)
    names.push(body.items[0].name)
    cursor = body.next_cursor
  }
  expect(names).toEqual(['ana', 'Ana', 'Élan B', 'Zoe', '王伟'])
  expect(await namesFor(owner, 'sort=name&descending=true')).toEqual(names.toReversed())
})

it.each([undefined, 'Spring sale'])(
  "keeps a reservation's last day when rescheduling with the note %s",
  async (note) => {
    await server.setClock(NOW)
    const owner = await server.signUp()
    const lead = await addLead(owner)
    const car = await owner.addCar()
    await owner.put(`/vehicles/${car.id}/reservation`, { lead_id: lead.id, last_day: '2027-03-12' }).expect(200)
    const { next_task_id, next_action_at } = await leadOf(owner, lead)
    await bulk(owner, [lead], { follow_up: { at: LATER, note } })
    expect(await leadOf(owner, lead)).toMatchObject({ next_task_id, next_action_at, task_count: 2 })
  },
)
