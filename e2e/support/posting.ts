import type { Page } from '@playwright/test'
import { clientOf, type TestMember } from './fixtures'

/** Monday 1 March 2027, 10:00 in New York. */
export const MONDAY = '2027-03-01T15:00:00Z'

/** Scripts the stand-in's provider, and answers what it holds. */
export const provider = async ({ url }: TestMember, script: object = {}) =>
  (await clientOf(url).post('/standin/provider', script).expect(200)).body

/** Connects a channel; a connector goes to the stand-in's provider, which is put in good health first. */
export const connect = async (owner: TestMember, mode = 'connector', kind = 'social_a') => {
  const { id } = (await owner.get('/channels')).body.items.find((channel: any) => channel.kind === kind)
  const { url, secret } = await provider(owner, { revoked: false, failures: [] })
  return (
    await owner.post(`/channels/${id}/connect`, mode === 'connector' ? { mode, url, secret } : { mode }).expect(200)
  ).body
}

export const schedule = async (member: TestMember, car: { id: string }, channel: { id: string }, fields: object) =>
  (await member.post('/stories', { vehicle_id: car.id, channel_id: channel.id, ...fields }).expect(201)).body.items

export const storiesOf = async (member: TestMember, query = ''): Promise<any[]> =>
  (await member.get(`/stories?limit=100&${query}`).expect(200)).body.items

/** What shows on the screen in front: those under it stay in the page, hidden. */
export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true })
