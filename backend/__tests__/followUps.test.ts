import { randomUUID } from 'node:crypto'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import { addSeller } from './support/client'
import { enquire, itemsAt } from './support/enquiries'
import { addLead, leadOf, moveLead, namesFor, noticesOf, planFollowUp, taskNotesOf, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const entry = { kind: 'message', body: 'Hello' } as const

it('reminds once at 09:45 in Warsaw on both sides of the change of clocks', async () => {
  await server.setClock('2027-03-26T12:00:00Z')
  const owner = await server.signUp({ time_zone: 'Europe/Warsaw' })
  await planFollowUp(owner, await addLead(owner, { name: 'Saturday' }), '2027-03-27T09:45:00+01:00', 'Call')
  await planFollowUp(owner, await addLead(owner, { name: 'Sunday' }), '2027-03-28T09:45:00+02:00')
  const at = async (instant: string) => {
    await server.setClock(instant)
    return [(await noticesOf(owner)).length, (await server.mailTo(owner.member.email)).length]
  }
  expect(await at('2027-03-27T05:59:00Z')).toEqual([0, 0])
  expect(await at('2027-03-27T08:44:59Z')).toEqual([0, 1])
  expect(await at('2027-03-27T08:45:00Z')).toEqual([1, 1])
  expect(await at('2027-03-28T05:00:00Z')).toEqual([1, 2])
  expect(await at('2027-03-28T07:44:59Z')).toEqual([1, 2])
  expect(await at('2027-03-28T07:45:00Z')).toEqual([2, 2])
  expect(await at('2027-03-28T20:00:00Z')).toEqual([2, 2])
  expect(await noticesOf(owner)).toEqual(['Follow up with Sunday', 'Follow up with Saturday: Call'])
  const [, mail] = await server.mailTo(owner.member.email)
  expect(mail!.subject).toBe('Today at Test Motors: 2 follow-ups')
  expect(mail!.text).toMatch(
    /Today \(1\)\s+9:45\sAM · Sunday · \+1 312.*Overdue \(1\)\s+Sat.*9:45\sAM · Saturday.*: Call/s,
  )
})

it('lists 22:30 in São Paulo under its own day, and as overdue only afterwards', async () => {
  const owner = await server.signUp({ time_zone: 'America/Sao_Paulo' })
  await planFollowUp(owner, await addLead(owner), '2027-03-10T22:30:00-03:00')
  const at = async (instant: string) => {
    await server.setClock(instant)
    const lists = await Promise.all(
      ['overdue', 'today', 'upcoming', 'none'].map(async (due) => (await namesFor(owner, { due })).map(() => due)),
    )
    return [...lists.flat(), (await owner.get('/home').expect(200)).body.overdue_follow_ups]
  }
  expect(await at('2027-03-09T23:59:00-03:00')).toEqual(['upcoming', 0])
  expect(await at('2027-03-10T00:00:00-03:00')).toEqual(['today', 0])
  expect(await at('2027-03-10T22:30:00-03:00')).toEqual(['today', 0])
  expect(await at('2027-03-10T22:30:01-03:00')).toEqual(['overdue', 1])
  expect(await at('2028-01-01T00:00:00-03:00')).toEqual(['overdue', 1])
})

it('mails each member only their own list, in their language, unless they turn it off or have none', async () => {
  await server.setClock('2027-03-09T20:00:00Z')
  const owner = await server.signUp()
  const [seller, quiet] = [await addSeller(owner), await addSeller(owner)]
  await seller.patch('/me', { language: 'pt' }).expect(200)
  await quiet.patch('/me', { morning_email: false }).expect(200)
  await planFollowUp(seller, await addLead(seller, { name: 'Mine' }), '2027-03-10T15:00:00Z')
  await planFollowUp(quiet, await addLead(quiet, { name: 'Theirs' }), '2027-03-10T15:00:00Z')
  await server.setClock('2027-03-10T12:00:00Z')
  const [mine, theirs, owners] = await Promise.all(
    [seller, quiet, owner].map(async ({ member }) =>
      (await server.mailTo(member.email)).filter(({ text }) => text.includes('follow-ups')),
    ),
  )
  expect([mine, theirs, owners]).toMatchObject([
    [{ subject: 'Hoje em Test Motors: 1 retorno', text: expect.stringMatching(/10:00\sAM · Mine/) }],
    [],
    [],
  ])
  expect(mine![0]!.text).not.toContain('Theirs')
})

it('snoozes with its note, and reminds at the new time only, and never once closed', async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-10T12:00:00Z')
  const lead = await planFollowUp(owner, await addLead(owner), '2027-03-10T13:00:00Z', 'Send the photos')
  await moveLead(owner, await planFollowUp(owner, await addLead(owner), '2027-03-10T13:00:00Z'), 'lost', {
    reason: 'Gone',
  })
  expect((await planFollowUp(owner, lead, '2027-03-10T16:00:00Z')).next_action_note).toBe('Send the photos')
  await server.setClock('2027-03-10T15:00:00Z')
  expect([await noticesOf(owner), await namesFor(owner, 'due=overdue')]).toEqual([[], []])
  await server.setClock('2027-03-10T16:00:00Z')
  await planFollowUp(owner, lead, '2027-03-10T16:00:00Z', 'Send the video')
  await server.setClock('2027-03-10T17:00:00Z')
  expect((await owner.get('/notifications')).body.items).toMatchObject([
    { kind: 'follow_up', target: { screen: 'lead', id: lead.id } },
  ])
})

it('records the outcome under what was planned, and sets the next step or none', async () => {
  const owner = await server.signUp()
  const lead = await planFollowUp(owner, await addLead(owner), '2099-03-10T13:00:00Z', 'Ask about financing')
  const done = async (body: object) => (await owner.post(`/leads/${lead.id}/follow-up/done`, body).expect(200)).body
  expect(await done({ kind: 'call', outcome: 'Approved', next: { at: '2099-03-11T10:00:00-05:00' } })).toMatchObject({
    next_action_at: '2099-03-11T15:00:00.000Z',
    next_action_note: null,
  })
  expect((await done({})).next_action_at).toBeNull()
  expect(await timelineOf(owner, lead)).toMatchObject([
    { kind: 'follow_up', body: 'Follow-up done' },
    { kind: 'call', body: 'Approved', origin: 'Ask about financing' },
  ])
  await owner.put(`/leads/${lead.id}/follow-up`, { at: '2099-03-11T10:00:00' }).expect(422)
})

it('sets a follow-up an hour after a customer writes unless one is sooner, and moves it on with the reply', async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-10T15:00:00Z')
  const visitor = await enquire(owner)
  const [lead] = await itemsAt(owner, '/leads')
  const reply = () => owner.post('/messages', { thread_kind: 'lead', thread_id: lead.id, body: 'Hello' }).expect(201)
  expect(lead).toMatchObject({ next_action_at: '2027-03-10T16:00:00.000Z', next_action_note: 'Answer their enquiry' })
  await server.setClock('2027-03-10T15:20:00Z')
  await visitor.write('Hello').expect(201)
  expect((await leadOf(owner, lead)).next_action_at).toBe('2027-03-10T16:00:00.000Z')
  await reply()
  expect(await leadOf(owner, lead)).toMatchObject({
    next_action_at: '2027-03-11T14:00:00.000Z',
    next_action_note: 'Follow up on your reply',
  })

  await planFollowUp(owner, lead, '2027-03-12T15:00:00Z', 'Friday test drive')
  await reply()
  await visitor.write('Hello').expect(201)
  expect(await leadOf(owner, lead)).toMatchObject({
    next_action_at: '2027-03-10T16:20:00.000Z',
    next_action_note: 'Answer their message',
  })
  expect(await taskNotesOf(owner, lead)).toEqual(['Answer their message', 'Friday test drive'])
})

it('keeps a note once, at the time that it was written and never in the future, and pages the timeline', async () => {
  const owner = await server.signUp()
  await server.setClock('2027-03-10T15:00:00Z')
  const lead = await addLead(owner)
  const path = `/leads/${lead.id}/activities`
  const key = randomUUID()
  await owner.post(path, { body: 'Fast clock', written_at: '2027-03-11T15:00:00Z' }).expect(201)
  await Promise.all(
    [1, 2].map(() =>
      owner
        .post(path, { body: 'Offline %{name}', written_at: '2027-03-09T10:00:00Z' })
        .set('Idempotency-Key', key)
        .expect(201),
    ),
  )
  await owner.post(path, { body: ' ' }).expect(422)
  const first = (await owner.get(`${path}?limit=1`).expect(200)).body
  expect(first.items).toMatchObject([{ body: 'Fast clock', created_at: '2027-03-10T15:00:00.000Z' }])
  expect((await owner.get(`${path}?cursor=${first.next_cursor}`).expect(200)).body).toMatchObject({
    items: [{ body: 'Offline %{name}', created_at: '2027-03-09T10:00:00.000Z' }],
    next_cursor: null,
  })
})

it("gives a partner's leads no phone, however many there are", async () => {
  const owner = await server.signUp()
  const business = await BusinessService.byId(owner.business.id)
  await IntakeService.openPartnerLead(business, 'One Autos', { entry })
  await IntakeService.openPartnerLead(business, 'Two Autos', { entry })
  expect((await owner.get('/leads?source=partner').expect(200)).body.items).toMatchObject([
    { phone: '' },
    { phone: '' },
  ])
})
