import type { Page } from '@playwright/test'
import type { TestMember } from './fixtures'

let added = 0

/** Adds a lead with a phone of its own, and a follow-up if one is given. */
export const addLead = async (
  member: TestMember,
  name: string,
  { followUp, ...fields }: { followUp?: object; [field: string]: unknown } = {},
) => {
  const { body: lead } = await member
    .post('/leads', { name, phone: `202556${String(++added).padStart(4, '0')}`, ...fields })
    .expect(201)
  return followUp ? (await member.put(`/leads/${lead.id}/follow-up`, followUp).expect(200)).body : lead
}

export const readLead = async (member: TestMember, { id }: { id: string }) =>
  (await member.get(`/leads/${id}`).expect(200)).body

export const activitiesOf = async (member: TestMember, { id }: { id: string }, kind: string): Promise<any[]> =>
  (await member.get(`/leads/${id}/activities?limit=100`).expect(200)).body.items.filter(
    (activity: any) => activity.kind === kind,
  )

export const column = (page: Page, stage: string) => page.getByTestId(`column-${stage}`)

export const cardIn = (page: Page, stage: string, name: string) =>
  column(page, stage).getByTestId('lead-card').filter({ hasText: name })

export const moveLead = (member: TestMember, { id }: { id: string }, stage: string, fields: object = {}) =>
  member.post(`/leads/${id}/stage`, { stage, ...fields }).expect(200)

/** One of a lead's lists: its tasks, opportunities or purchases. */
export const listOf = async (member: TestMember, { id }: { id: string }, list: string): Promise<any[]> =>
  (await member.get(`/leads/${id}/${list}`).expect(200)).body.items

/** Adds a lead who has bought a car for $19,000. */
export const addBuyer = async (owner: TestMember, name: string, fields: Record<string, unknown> = {}) => {
  const car = await owner.addCar()
  const lead = await addLead(owner, name, { vehicle_ids: [car.id], ...fields })
  await moveLead(owner, lead, 'won', { vehicle_id: car.id, sale_price_cents: 1_900_000 })
  return { lead, car }
}
