import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { eventually, memberOf, type TestMember } from './client'
import { totalsOf } from './leads'

const WRITERS = 4

const everyItem = async (member: TestMember, path: string, cursor = ''): Promise<any[]> => {
  const { items, next_cursor } = (await member.get(`${path}?limit=100&cursor=${cursor}`).expect(200)).body
  return next_cursor ? [...items, ...(await everyItem(member, path, next_cursor))] : items
}

/**
 * Adds leads, notes them and moves them without a pause, as the app's outbox would: a write that
 * gets no answer, or a 503,
 * is repeated with its key, on the next of `urls`. Any other refusal is a fault.
 */
export const startWriters = async (owner: TestMember, urls = [owner.url]) => {
  const car = await owner.addCar()
  const leads: { id: string; name: string }[] = []
  const faults: string[] = []
  const counts = { acknowledged: 0, repeated: 0 }
  let made = 0
  let state: 'writing' | 'finishing' | 'abandoned' = 'writing'

  const write = async (node: number, path: string, body: object, key = randomUUID()): Promise<any> => {
    const response = await memberOf(urls[node % urls.length]!, owner.session)
      .post(path, body)
      .set('Idempotency-Key', key)
      .catch(() => null)
    if (response && response.status !== 503) {
      counts.acknowledged++
      faults.push(...(response.ok ? [] : [`${path}: ${response.status} ${response.text}`]))
      return response.body
    }
    counts.repeated++
    await sleep(100)
    return state === 'abandoned' ? {} : write(node + 1, path, body, key)
  }

  const running = Promise.all(
    Array.from({ length: WRITERS }, async (_, node) => {
      while (state === 'writing') {
        const name = `Customer ${++made}`
        const { id } = await write(node, '/leads', { name, phone: String(2_022_000_000 + made), vehicle_ids: [car.id] })
        await write(node, `/leads/${id}/activities`, { body: `About ${name}` })
        await write(node, `/leads/${id}/stage`, { stage: 'contacted' })
        leads.push({ id, name })
      }
    }),
  )

  return {
    counts,
    /** Waits until some more writes have been acknowledged. */
    progress: (more: number, milliseconds = 60_000) => {
      const target = counts.acknowledged + more
      return eventually(() => expect(counts.acknowledged).toBeGreaterThanOrEqual(target), milliseconds)
    },
    abandon: () => {
      state = 'abandoned'
    },
    /** Stops, and checks that every write is there once and that the totals agree with the leads. */
    verify: async (reader = owner) => {
      state = 'finishing'
      await running
      expect(faults).toEqual([])
      const stored = (await everyItem(reader, '/leads')).filter(({ name }) => name.startsWith('Customer'))
      expect(stored.map(({ id, name, stage }) => `${id} ${name} ${stage}`).sort()).toEqual(
        leads.map(({ id, name }) => `${id} ${name} contacted`).sort(),
      )
      for (const { id, name } of leads) {
        const timeline = await everyItem(reader, `/leads/${id}/activities`)
        expect(timeline.filter(({ body }) => body === `About ${name}`)).toHaveLength(1)
        expect(timeline.filter(({ body }) => body.includes('Contacted'))).toHaveLength(1)
      }
      expect(await totalsOf(reader)).toEqual({ contacted: [leads.length, leads.length * car.price_cents] })
    },
  }
}
