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
