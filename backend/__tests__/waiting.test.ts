import Lead, { IS_WAITING } from '@/models/Lead'
import { addSeller, CAR, type TestMember } from './support/client'
import { enquire, itemsAt } from './support/enquiries'
import { leadOf, makeContact, moveLead, noticesOf, taskNotesOf, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

/** A time on Monday the 1st of March, or on a later day, in New York. */
const at = (time: string, day = 1) => new Date(`2027-03-0${day}T${time}:00-05:00`).toISOString()
const waitingFor = async (member: TestMember) => (await itemsAt(member, '/inbox')).map(({ name }) => name)
const mailOf = async (member: TestMember, now: string) => {
  await server.setClock(now)
  return (await server.mailTo(member.member.email)).filter(({ subject }) => !/follow-up|invite/i.test(subject))
}

const withEnquiry = async () => {
  await server.setClock(at('10:00'))
  const owner = await server.signUp()
  const visitor = await enquire(owner, { message: 'Is it available?' })
  const [lead] = await itemsAt(owner, '/leads')
  return { owner, visitor, lead }
}

describe('Waiting', () => {
  it('lists the longest wait first with the latest words, until a message goes out', async () => {
    const { owner, visitor, lead } = await withEnquiry()
    await server.setClock(at('10:05'))
    await makeContact(owner, { name: 'Later Larry' })
    await server.setClock(at('10:10'))
    await visitor.write('Hello?').expect(201)

    const first = (await owner.get('/inbox?limit=1').expect(200)).body
    expect(first.items).toMatchObject([{ lead_id: lead.id, waiting_since: at('10:00'), body: 'Hello?' }])
    expect(await itemsAt(owner, `/inbox?cursor=${first.next_cursor}`)).toMatchObject([{ name: 'Later Larry' }])
    expect(await itemsAt(owner, '/inbox?order=newest&limit=1')).toMatchObject([{ name: 'Later Larry' }])

    await owner.post('/messages', { thread_kind: 'lead', thread_id: lead.id, body: 'It is.' }).expect(201)
    expect(await waitingFor(owner)).toEqual(['Later Larry'])
    await server.setClock(at('10:20'))
    await visitor.write('Good').expect(201)
    expect((await itemsAt(owner, '/inbox'))[1]).toMatchObject({ waiting_since: at('10:20') })
  })

  it('takes a call that reached them as an answer, but no note, missed call, ticked task or failed message', async () => {
    const owner = await server.signUp()
    const { id } = await makeContact(owner)
    await owner.post(`/leads/${id}/activities`, { body: 'Seen' }).expect(201)
    await owner.post('/messages', { thread_kind: 'lead', thread_id: id, body: 'Goes nowhere' }).expect(201)
    await owner.post(`/leads/${id}/follow-up/done`, { kind: 'call', outcome: 'No answer' }).expect(200)
    expect(await waitingFor(owner)).toHaveLength(1)
    await owner.post(`/leads/${id}/follow-up/done`, { kind: 'call', reached: true }).expect(200)
    expect(await waitingFor(owner)).toEqual([])
  })

  it('needs no task to answer after a call that reached them', async () => {
    const { owner, lead } = await withEnquiry()
    await owner.post(`/leads/${lead.id}/follow-up/done`, { task_id: null, kind: 'call', reached: true }).expect(200)
    expect(await taskNotesOf(owner, lead)).toEqual([])
  })

  it('drops a lost lead, brings it back on Undo, and lists a buyer who writes', async () => {
    const { owner, visitor, lead } = await withEnquiry()
    await moveLead(owner, lead, 'lost', { reason: 'Slip' })
    expect(await waitingFor(owner)).toEqual([])
    await moveLead(owner, lead, 'new', { reopen: true })
    expect(await waitingFor(owner)).toHaveLength(1)

    await moveLead(owner, lead, 'won')
    await owner.post(`/leads/${lead.id}/opportunities`, {}).expect(201)
    expect(await waitingFor(owner)).toEqual([])
    await moveLead(owner, lead, 'won')
    await visitor.write('Where are my plates?').expect(201)
    expect(await itemsAt(owner, '/inbox')).toMatchObject([{ body: 'Where are my plates?' }])
  })

  it('keeps the earlier start and the later words of two merged leads', async () => {
    const { owner, lead } = await withEnquiry()
    await server.setClock(at('11:00'))
    const other = await makeContact(owner, { entry: { kind: 'message', body: 'Me again' } })
    await owner.post(`/leads/${other.id}/merge`, { other_id: lead.id }).expect(200)
    expect(await itemsAt(owner, '/inbox')).toMatchObject([{ waiting_since: at('10:00'), body: 'Me again' }])
  })

  it('lets words go unanswered, unless newer ones have come', async () => {
    const { owner, visitor, lead } = await withEnquiry()
    const dismiss = (expected_wrote_at: string) =>
      owner.post(`/leads/${lead.id}/no-answer-needed`, { expected_wrote_at })
    await server.setClock(at('10:01'))
    await visitor.write('Never mind').expect(201)
    await dismiss(at('10:00')).expect(409)
    await dismiss(at('10:01')).expect(204)
    await dismiss(at('10:01')).expect(204)
    expect(await waitingFor(owner)).toEqual([])
    expect((await timelineOf(owner, lead)).filter(({ body }) => body === 'No answer needed')).toHaveLength(1)
    expect(await taskNotesOf(owner, lead)).toEqual([])
  })

  it("shows and mails a seller's customers only to them and to whoever covers", async () => {
    await server.setClock(at('10:00'))
    const owner = await server.signUp()
    const seller = await addSeller(owner)
    const cover = await addSeller(owner, 'Cora Cover')
    const other = await addSeller(owner, 'Otto Other')
    await owner.patch('/business', { lead_assignment: 'member', lead_assignee_id: seller.member.id }).expect(200)
    await owner
      .patch(`/members/${seller.member.id}`, { away: { until: '2027-03-05', covered_by_id: cover.member.id } })
      .expect(200)
    const { id } = await makeContact(owner)

    for (const member of [owner, seller, cover]) {
      expect(await waitingFor(member)).toEqual(['Vera Visitor'])
    }
    expect(await waitingFor(other)).toEqual([])
    await other.post(`/leads/${id}/sent-by-hand`, { via: 'sms' }).expect(403)
    await other.post(`/leads/${id}/no-answer-needed`, {}).expect(403)
    const enquiriesOf = async (member: TestMember) =>
      (await mailOf(member, at('10:00'))).filter(({ subject }) => subject.includes('Vera')).length
    expect(await enquiriesOf(seller)).toBe(1)
    expect(await enquiriesOf(cover)).toBe(1)
    expect(await enquiriesOf(other)).toBe(0)
  })

  it('reads only the rows that it returns, in the order of an index', async () => {
    const { owner } = await withEnquiry()
    const { id } = await makeContact(owner)
    await owner.post(`/leads/${id}/sent-by-hand`, { via: 'sms' }).expect(201)
    for (const whose of [{}, { assigned_member_id: owner.member.id }]) {
      const plan: any = await Lead.find({ business_id: owner.business.id, ...whose, waiting_since: IS_WAITING })
        .sort({ waiting_since: 1, _id: 1 })
        .explain('executionStats')
      expect(plan.executionStats.totalDocsExamined).toBe(1)
      expect(JSON.stringify(plan.queryPlanner.winningPlan)).not.toContain('"SORT"')
    }
  })
})

describe('a message sent by hand', () => {
  it('is an answer on the timeline, once, and leaves the channels as they were', async () => {
    const { owner, visitor, lead } = await withEnquiry()
    const channels = await itemsAt(owner, '/channels')
    for (let tries = 0; tries < 2; tries++) {
      await owner
        .post(`/leads/${lead.id}/sent-by-hand`, { via: 'messaging', body: 'It is!' })
        .set('Idempotency-Key', 'one')
        .expect(201)
    }
    expect(await waitingFor(owner)).toEqual([])
    expect((await timelineOf(owner, lead)).filter(({ body }) => body === 'It is!')).toMatchObject([
      { origin: 'Messaging app' },
    ])
    expect((await leadOf(owner, lead)).stage).toBe('contacted')
    expect(await taskNotesOf(owner, lead)).toEqual(['Follow up on your reply'])
    expect(await visitor.bodies()).toEqual(['Is it available?'])
    expect(await itemsAt(owner, '/channels')).toEqual(channels)
  })

  it('does not answer what they wrote while its record waited offline', async () => {
    const { owner, visitor, lead } = await withEnquiry()
    await server.setClock(at('10:30'))
    await visitor.write('And the price?').expect(201)
    await owner.post(`/leads/${lead.id}/sent-by-hand`, { via: 'sms', written_at: at('10:10') }).expect(201)
    expect(await itemsAt(owner, '/inbox')).toMatchObject([{ waiting_since: at('10:30'), body: 'And the price?' }])
  })

  it('has a link that the owner sets, of a safe kind only', async () => {
    const owner = await server.signUp()
    await owner.patch('/business', { chat_link: 'https://chat.example/{phone}?text={text}' }).expect(200)
    const { body } = await owner.patch('/business', { chat_link: 'javascript://x/%0A{phone}{text}' }).expect(422)
    expect(body.error.fields.chat_link).toContain('https://')
  })
})

describe('the mail of an enquiry', () => {
  it('goes at once, and once for a customer who keeps writing', async () => {
    const { owner, visitor, lead } = await withEnquiry()
    await visitor.write('Hello?').expect(201)
    await owner.post('/messages', { thread_kind: 'lead', thread_id: lead.id, body: 'Yes' }).expect(201)
    await visitor.write('Good').expect(201)
    const mail = await mailOf(owner, at('10:00'))
    expect(mail).toMatchObject([{ subject: 'New enquiry from Vera Visitor' }])
    expect(mail[0]!.text).toMatch(new RegExp(`Is it available\\?[^]*/app/leads/${lead.id}/messages`))

    await server.setClock(at('15:00'))
    await visitor.write('I am outside').expect(201)
    expect(await mailOf(owner, at('15:00'))).toHaveLength(2)
  })

  it('covers an appraisal, adds nothing to a booking, and can be turned off', async () => {
    await server.setClock(at('10:00'))
    const owner = await server.signUp()
    const site = `/public/${owner.business.slug}`
    await owner
      .put('/availability', { items: [{ weekday: 2, start_time: '09:00', end_time: '18:00', slot_minutes: 60 }] })
      .expect(200)
    await owner
      .post(`${site}/appointments`, { name: 'Bo', phone: '2025550101', kind: 'visit', starts_at: at('10:00', 2) })
      .expect(201)
    expect(await mailOf(owner, at('10:00'))).toHaveLength(1)
    await owner.post(`${site}/appraisals`, { name: 'Al', phone: '2025550102', ...CAR, intent: 'sell' }).expect(201)
    expect(await mailOf(owner, at('10:00'))).toHaveLength(2)
    await owner.patch('/me', { enquiry_email: false }).expect(200)
    await enquire(owner)
    expect(await mailOf(owner, at('10:00'))).toHaveLength(2)
  })
})

it('tells an owner once of waits that are too long, counting only opening hours', async () => {
  await server.setClock(at('17:45'))
  const owner = await server.signUp()
  const alerts = async (now: string) => {
    await server.setClock(now)
    return (await noticesOf(owner)).filter((notice) => notice.includes('still waiting'))
  }
  await owner.patch('/business', { waiting_alert_minutes: 30 }).expect(200)
  await makeContact(owner)
  await server.setClock(at('22:00'))
  await makeContact(owner, { name: 'Nina Night' })
  await makeContact(owner, { name: 'Ned Night' })
  const { id } = await makeContact(owner, { name: 'Andy Answered' })
  await owner.post(`/leads/${id}/sent-by-hand`, { via: 'sms' }).expect(201)

  expect(await alerts(at('09:14', 2))).toEqual([])
  expect(await alerts(at('09:15', 2))).toEqual(['Vera Visitor is still waiting for an answer'])
  expect((await alerts(at('09:30', 2)))[0]).toBe('2 customers are still waiting for an answer')
  expect(await alerts(at('12:00', 2))).toHaveLength(2)
  expect((await mailOf(owner, at('12:00', 2))).filter(({ subject }) => subject.includes('still waiting'))).toHaveLength(
    2,
  )
})

it("starts with saved replies in the business's language, which only its owners change", async () => {
  const owner = await server.signUp({ language: 'pt' })
  const seller = await addSeller(owner)
  const stranger = await server.signUp()
  const [first, second, ...rest] = await itemsAt(seller, '/saved-replies')
  expect(first.body).toContain('Olá, {name}!')

  await seller.patch(`/saved-replies/${first.id}`, { title: 'Mine' }).expect(403)
  await stranger.patch(`/saved-replies/${first.id}`, { title: 'Mine' }).expect(404)
  await owner.patch(`/saved-replies/${first.id}`, { title: 'Oi' }).expect(200)
  await owner.delete(`/saved-replies/${second.id}`).expect(204)
  const added = (await owner.post('/saved-replies', { title: 'Mapa', body: '<b>%{x}</b> $&' }).expect(201)).body
  expect(await itemsAt(seller, '/saved-replies')).toEqual([{ ...first, title: 'Oi' }, ...rest, added])
  expect(added.body).toBe('<b>%{x}</b> $&')
})
