import request from 'supertest'
import type { TestMember } from './client'
import { connectChannel, type TestProvider } from './provider'

/** A Monday, 07:00 in New York. */
export const START = '2027-03-01T12:00:00.000Z'

/** The instant some minutes after `START`. */
export const minute = (minutes: number) => new Date(Date.parse(START) + minutes * 60_000).toISOString()

/** The content at one of the server's absolute addresses. */
export const download = async (url: string): Promise<Buffer> => (await request(url).get('').expect(200)).body

/** An owner with a car that has a photo, and a social channel: through a provider, or else by hand. */
export const dealerOf = async (owner: TestMember, provider?: TestProvider) => {
  const car = await owner.addCarWithPhoto()
  const channel = await (provider ? provider.connect(owner) : connectChannel(owner, 'social_a', { mode: 'manual' }))
  const trySchedule = (fields: object, member = owner) =>
    member.post('/stories', { vehicle_id: car.id, channel_id: channel.id, ...fields })
  return {
    owner,
    car,
    channel,
    trySchedule,
    schedule: async (minutes: number, fields: object = {}, member = owner) =>
      (await trySchedule({ scheduled_at: minute(minutes), ...fields }, member).expect(201)).body.items[0],
    read: async ({ id }: { id: string }) => (await owner.get(`/stories/${id}`).expect(200)).body,
    all: async (query = '') => (await owner.get(`/stories?limit=100&${query}`).expect(200)).body.items,
    notices: async (member = owner) => (await member.get('/notifications').expect(200)).body.items,
    sell: () => owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(200),
  }
}
