import { addSeller } from './support/client'
import { enquire } from './support/enquiries'
import {
  addLead,
  addTask,
  freshPhone,
  leadOf,
  listOf,
  makeContact,
  monthReport,
  moveLead,
  namesFor,
  totalsOf,
} from './support/leads'
import { useServer } from './support/server'

const server = useServer()

describe('a past customer', () => {
  const withPastCustomer = async () => {
    await server.setClock('2027-03-10T15:00:00Z')
    const owner = await server.signUp()
    const lead = await addLead(owner, { name: 'Pat Past' })
    await addTask(owner, lead, '2027-03-01T15:00:00Z')
    return { owner, lead: (await owner.patch(`/leads/${lead.id}`, { in_funnel: false }).expect(200)).body }
  }

  it('is on no board, count or figure, and is found by a search and among the customers', async () => {
    const { owner, lead } = await withPastCustomer()
    expect(lead).toMatchObject({ in_funnel: false, stage: 'contacted', task_count: 0 })
    for (const query of ['', 'stage=contacted', 'due=none', 'q=pat&stage=contacted', 'q=pat&in_funnel=true']) {
      expect([query, await namesFor(owner, query)]).toEqual([query, []])
    }
    for (const query of ['in_funnel=false', 'q=pat']) {
      expect(await namesFor(owner, query)).toEqual(['Pat Past'])
    }
    expect(await totalsOf(owner, 'q=pat')).toEqual({})
    expect((await owner.get('/home')).body).toMatchObject({ new_leads: 0, overdue_follow_ups: 0 })
    expect(await monthReport(owner, '03')).toMatchObject({ total: { leads: 0 }, lost_reasons: [] })
    expect(await namesFor(await addSeller(owner), 'in_funnel=false')).toEqual([])
  })

  it('is brought in by their own contact, or by New opportunity', async () => {
    const wrote = await withPastCustomer()
    await enquire(wrote.owner, { phone: wrote.lead.phone })
    expect(await totalsOf(wrote.owner)).toEqual({ new: [1, 0] })

    const { owner, lead } = await withPastCustomer()
    await owner.post(`/leads/${lead.id}/opportunities`, {}).expect(201)
    expect(await listOf(owner, lead, 'opportunities')).toMatchObject([{ outcome: null }, { outcome: 'withdrawn' }])
  })

  it('reads Won if they bought, and their sale stays', async () => {
    const { owner, lead } = await withPastCustomer()
    await moveLead(owner, lead, 'won', { sale_price_cents: 500 })
    await owner.patch(`/leads/${lead.id}`, { in_funnel: false }).expect(200)
    expect(await leadOf(owner, lead)).toMatchObject({ in_funnel: false, stage: 'won' })
    expect(await namesFor(owner, 'stage=won')).toEqual([])
    expect((await monthReport(owner, '03')).total.sales_cents).toBe(500)
  })
})

describe('who is the same customer', () => {
  const email = 'casey@example.test'

  it('takes a lead with an e-mail and no phone, but not one with neither', async () => {
    const owner = await server.signUp()
    const lead = await addLead(owner, { phone: '', email })
    expect(lead).toMatchObject({ phone: '', email })
    expect((await owner.post('/leads', { name: 'Nobody' }).expect(422)).body.error.fields).toHaveProperty('phone')
    await owner.patch(`/leads/${lead.id}`, { email: null }).expect(422)
    expect((await owner.post('/leads', { name: 'Again', email }).expect(409)).body.error).toMatchObject({
      code: 'duplicate_email',
      details: { lead_id: lead.id },
    })
  })

  it('matches an e-mail only when one side has no phone and one lead has it', async () => {
    const owner = await server.signUp()
    const lead = await addLead(owner, { phone: undefined, email })
    const phone = freshPhone()
    expect(await makeContact(owner, { phone, email })).toMatchObject({ id: lead.id, phone })
    expect((await makeContact(owner, { phone: '', email })).id).toBe(lead.id)
    const spouse = await makeContact(owner, { email })
    const unsure = await makeContact(owner, { phone: '', email })
    expect(new Set([lead.id, spouse.id, unsure.id]).size).toBe(3)
  })

  it.each(['\uFE0D', '\u200B', '\u202A', '\u2060'])(
    'reads and finds a pasted phone with the invisible %j',
    async (mark) => {
      const owner = await server.signUp()
      const pasted = `${mark}+1 202 ${mark}555-0143${mark}`
      expect((await addLead(owner, { phone: pasted })).phone).toBe('+12025550143')
      expect(await namesFor(owner, { q: pasted })).toEqual(['Casey Customer'])
    },
  )
})

it('finds a lead by its e-mail, its notes, any of its phones, and part of a name without spaces', async () => {
  const owner = await server.signUp()
  const name = '山田太郎'
  const lead = await addLead(owner, { name, email: 'taro.yamada@example.test' })
  const other = await addLead(owner, { phone: '2025550188' })
  await addLead(owner, { name: 'Someone Else' })
  await owner.post(`/leads/${other.id}/activities`, { body: 'Needs a towbar for the caravan' }).expect(201)
  await owner.post(`/leads/${lead.id}/follow-up/done`, { outcome: 'Prefers diésel' }).expect(200)
  await owner.post(`/leads/${lead.id}/merge`, { other_id: other.id }).expect(200)
  for (const q of [
    '太郎',
    '田太',
    'Taro.Yamada@example.test',
    'yamada',
    'carav',
    'towbar 山田',
    'diesel',
    '555-0188',
  ]) {
    expect([q, await namesFor(owner, { q })]).toEqual([q, [name]])
  }
  expect(await namesFor(owner, { q: '郎太' })).toEqual([])
  expect(await namesFor(await addSeller(owner), 'q=towbar')).toEqual([])
})
