import { addSeller, PASSWORD, type TestMember } from './support/client'
import { addLead, addTask } from './support/leads'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()

const addressOf = async (member: TestMember, query = '') =>
  (await member.get(`/me/calendar${query}`).expect(200)).body.url
const open = (url: string) => server.visitor().get(new URL(url).pathname)
/** With its long lines unfolded. */
const textOf = async (member: TestMember) =>
  (
    await open(await addressOf(member))
      .expect('Content-Type', /text\/calendar/)
      .expect(200)
  ).text.replace(/\r\n /g, '')
const titlesOf = async (member: TestMember) =>
  [...(await textOf(member)).matchAll(/^SUMMARY:(.*)/gm)].map(([, title]) => title)

it('carries follow-ups, visits and by-hand Stories with alarms and links, and no names or notes', async () => {
  await server.setClock(START)
  const { owner, schedule } = await dealerOf(await server.signUp())
  const lead = await addLead(owner, { name: 'Zebulon' })
  await addTask(owner, lead, '2027-01-04T15:00:00Z', 'Long overdue')
  await addTask(owner, lead, minute(60), 'Zebulon wants a discount')
  await owner.post('/appointments', { lead_id: lead.id, kind: 'test_drive', starts_at: minute(180) }).expect(201)
  const story = await schedule(300)

  const text = await textOf(owner)
  expect(await titlesOf(owner)).toEqual(expect.arrayContaining(['Follow-up', 'Test drive', 'Post a Story']))
  expect(text).toContain('DTSTART:20270301T130000Z')
  expect(text).toContain(`/app/leads/${lead.id}`)
  expect(text).toContain(`/app/stories/${story.id}`)
  expect(text.match(/BEGIN:VALARM/g)).toHaveLength(text.match(/BEGIN:VEVENT/g)!.length)
  expect(text).not.toMatch(/Zebulon|discount|Corolla|Olive|20270104/)
})

it("holds a member's own leads, and those of a colleague whom they cover", async () => {
  await server.setClock(START)
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  const cover = await addSeller(owner, 'Cora Cover')
  await addTask(seller, await addLead(seller), minute(60))
  expect(await titlesOf(seller)).toEqual(['Follow-up'])
  expect(await titlesOf(owner)).toEqual([])
  expect(await titlesOf(cover)).toEqual([])
  await owner
    .patch(`/members/${seller.member.id}`, { away: { until: '2027-03-05', covered_by_id: cover.member.id } })
    .expect(200)
  expect(await titlesOf(cover)).toEqual(['Follow-up'])
})

it('exists once asked for, and ends when renewed, turned off, or with a new password or a removal', async () => {
  const owner = await server.signUp()
  const seller = await addSeller(owner)
  expect(await addressOf(owner, '?make=false')).toBeNull()
  const first = await addressOf(owner)
  expect(await addressOf(owner)).toBe(first)
  await open(first.replace(owner.member.id, seller.member.id)).expect(404)

  const second = (await owner.post('/me/calendar').expect(200)).body.url
  await open(first).expect(404)
  await open(second).expect(200)
  await owner.delete('/me/calendar').expect(204)
  await open(second).expect(404)

  const sellers = await addressOf(seller)
  await owner.delete(`/members/${seller.member.id}?successor_id=${owner.member.id}`).expect(204)
  await open(sellers).expect(404)

  const third = await addressOf(owner)
  await owner.put('/me/password', { current_password: PASSWORD, new_password: 'another long password' }).expect(204)
  await open(third).expect(404)
})
