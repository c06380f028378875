import * as BusinessService from '@/services/accounts/BusinessService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import type { TestMember } from './client'

let phones = 0

/** A valid United States number that no other lead of the test file has. */
export const freshPhone = () => `+1312555${String(1000 + phones++)}`

export const addLead = async (member: TestMember, fields: object = {}) =>
  (await member.post('/leads', { name: 'Casey Customer', phone: freshPhone(), ...fields }).expect(201)).body

export const leadOf = async (member: TestMember, { id }: { id: string }) =>
  (await member.get(`/leads/${id}`).expect(200)).body

export const moveLead = async (member: TestMember, { id }: { id: string }, stage: string, fields: object = {}) =>
  (await member.post(`/leads/${id}/stage`, { stage, ...fields }).expect(200)).body

export const planFollowUp = async (member: TestMember, { id }: { id: string }, at: string, note?: string) =>
  (await member.put(`/leads/${id}/follow-up`, { at, note }).expect(200)).body

/** A lead's timeline, newest first. */
export const timelineOf = async (member: TestMember, { id }: { id: string }, language = 'en'): Promise<any[]> =>
  (await member.get(`/leads/${id}/activities?limit=100`).set('Accept-Language', language).expect(200)).body.items

export const bodiesOf = (items: { body: string }[]) => items.map(({ body }) => body)

/** The names that a list gives for a query string. */
export const namesFor = async (member: TestMember, query: string | Record<string, string>): Promise<string[]> =>
  (await member.get(`/leads?${new URLSearchParams(query)}`).expect(200)).body.items.map(
    ({ name }: { name: string }) => name,
  )

/** The board's columns that are not empty, as [count, value]. */
export const totalsOf = async (member: TestMember, query = '') =>
  Object.fromEntries(
    (await member.get(`/leads/board?${query}`).expect(200)).body.columns
      .filter((column: any) => column.count || column.value_cents)
      .map((column: any) => [column.stage, [column.count, column.value_cents]]),
  )

export const noticesOf = async (member: TestMember) =>
  bodiesOf((await member.get('/notifications?limit=100').expect(200)).body.items)

/** A customer makes contact, by the way in that enquiries, bookings and appraisals share. */
export const makeContact = async (owner: TestMember, fields: Partial<IntakeService.Contact> = {}) => {
  const contact = {
    name: 'Vera Visitor',
    phone: freshPhone(),
    source: 'storefront',
    entry: { kind: 'message', body: 'Is it available?' },
    ...fields,
  } as const
  return leadOf(owner, {
    id: (await IntakeService.receiveContact(await BusinessService.byId(owner.business.id), contact))._id,
  })
}

/** One of the lists under a lead, such as `tasks` or `opportunities`. */
export const listOf = async (member: TestMember, { id }: { id: string }, list: string): Promise<any[]> =>
  (await member.get(`/leads/${id}/${list}`).expect(200)).body.items

/** What a lead's open tasks say, earliest first. */
export const taskNotesOf = async (member: TestMember, lead: { id: string }): Promise<string[]> =>
  (await listOf(member, lead, 'tasks')).map(({ note }) => note)

export const addTask = async (member: TestMember, { id }: { id: string }, at: string, note?: string) =>
  (await member.post(`/leads/${id}/tasks`, { at, note }).expect(201)).body

export const propose = async (
  member: TestMember,
  lead: { id: string },
  car: { id: string },
  price_cents: number,
  more = {},
) =>
  (
    await member
      .post(`/leads/${lead.id}/proposals`, { kind: 'cash', vehicle_id: car.id, price_cents, ...more })
      .expect(201)
  ).body

/** The report of a month of 2027, such as '03'. */
export const monthReport = async (member: TestMember, month: string) =>
  (await member.get(`/reports/funnel?from=2027-${month}-01&to=2027-${month}-28`).expect(200)).body
