import { rename, rm, writeFile, mkdir } from 'node:fs/promises'
import { dataPath } from '@/config/env.config'
import Mail from '@/models/Mail'
import Notification from '@/models/Notification'
import { addSeller, type TestMember } from './support/client'
import { itemsAt } from './support/enquiries'
import { addLead, addTask, bodiesOf, makeContact, moveLead, noticesOf, timelineOf } from './support/leads'
import { useServer } from './support/server'

const server = useServer()

const open = async () => {
  await server.setClock('2027-03-10T15:00:00Z')
  return server.signUp()
}

afterEach(() => jest.restoreAllMocks())

it('shows Do not contact on Waiting, the agenda, appraisals and the morning e-mail', async () => {
  const owner = await open()
  const lead = await makeContact(owner)
  await owner.post('/appointments', { lead_id: lead.id, kind: 'visit', starts_at: '2027-03-12T15:00:00Z' }).expect(201)
  const car = { make: 'Honda', model: 'Fit', year: 2015, mileage: 90_000, intent: 'trade_in', photo_keys: [] }
  await owner.post(`/leads/${lead.id}/appraisals`, car).expect(201)
  await owner.patch(`/leads/${lead.id}`, { do_not_contact: true }).expect(200)

  const marked = { do_not_contact: true }
  expect(await itemsAt(owner, '/inbox')).toMatchObject([marked])
  expect(await itemsAt(owner, '/appointments')).toMatchObject([{ lead: marked }])
  expect(await itemsAt(owner, '/appraisals')).toMatchObject([{ lead: marked }])
  await server.setClock('2027-03-11T15:00:00Z')
  expect((await server.mailTo(owner.member.email)).at(-1)?.text).toMatch(/Vera Visitor.* · Do not contact/)
})

it("lists the day's after-sale tasks in the morning e-mail, and never as overdue", async () => {
  const owner = await open()
  const buyer = await addLead(owner)
  const laterBuyer = await addLead(owner, { name: 'Lee Later' })
  await moveLead(owner, buyer, 'won')
  await moveLead(owner, laterBuyer, 'won')
  await addTask(owner, buyer, '2027-03-10T20:00:00Z', 'Hand over the plates')
  await addTask(owner, laterBuyer, '2027-04-10T20:00:00Z')
  await server.setClock('2027-03-11T15:00:00Z')
  const mail = (await server.mailTo(owner.member.email)).at(-1)
  expect(mail?.text).toMatch(/After-sale \(1\)\n\n.*Casey Customer.*Hand over the plates/)
  expect(mail?.text).not.toMatch(/Overdue|Lee Later/)
})

it('says on the timeline that a reminder was given up, and keeps its task', async () => {
  const owner = await open()
  const lead = await addLead(owner)
  await addTask(owner, lead, '2027-03-10T16:00:00Z', 'Call back')
  jest.spyOn(Notification, 'create').mockRejectedValue(new Error('A fault'))
  for (const minute of ['00', '01', '06', '21', '59']) {
    await server.setClock(`2027-03-10T16:${minute}:00Z`)
  }
  expect(bodiesOf(await timelineOf(owner, lead))).toEqual([expect.stringMatching(/stopped the reminder.*Call back/)])
  expect(await itemsAt(owner, `/leads/${lead.id}/tasks`)).toHaveLength(1)
})

describe('while mail cannot be sent', () => {
  beforeEach(async () => {
    await mkdir(dataPath('mail'), { recursive: true })
    await rename(dataPath('mail'), dataPath('mail.away'))
    await writeFile(dataPath('mail'), '')
  })
  afterEach(async () => {
    await rm(dataPath('mail'))
    await rename(dataPath('mail.away'), dataPath('mail'))
  })

  it('tells the owner once of the letters to an address that were given up', async () => {
    const owner = await open()
    await makeContact(owner)
    await makeContact(owner)
    for (let day = 11; day < 20; day++) {
      await server.setClock(`2027-03-${day}T15:00:00Z`)
    }
    const failures = (await noticesOf(owner)).filter((notice) => notice.includes('could not be sent'))
    expect(failures).toEqual([expect.stringContaining(owner.member.email)])
  })

  it.each<[string, (owner: TestMember, absentId: string, coverId: string) => PromiseLike<unknown>]>([
    ['their cover ends', (owner, absentId) => owner.patch(`/members/${absentId}`, { away: null }).expect(200)],
    [
      'they are removed',
      (owner, _absentId, coverId) => owner.delete(`/members/${coverId}?successor_id=${owner.member.id}`).expect(204),
    ],
  ])("drops a seller's waiting mail about a customer when %s", async (_, change) => {
    const owner = await open()
    const { member: cover } = await addSeller(owner, 'Cora Cover')
    const { member: absent } = await addSeller(owner, 'Abe Absent')
    const lead = await addLead(owner, { assigned_member_id: absent.id })
    await owner.patch(`/members/${absent.id}`, { away: { until: '2027-03-12', covered_by_id: cover.id } }).expect(200)
    await makeContact(owner, { phone: lead.phone })
    const readers = () => Mail.distinct('to', { lead_ids: lead.id })
    expect(await readers()).toContain(cover.email)
    await change(owner, absent.id, cover.id)
    expect(await readers()).toEqual([absent.email])
  })
})
