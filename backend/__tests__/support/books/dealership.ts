import { after, HOUR, wallClockOf } from '@forecourt/rules'
import { addSeller, type TestMember } from '../client'
import type { useServer } from '../server'

const ZONE = 'America/New_York'

/** A sale as the model knows it. */
export interface ModelSale {
  id?: string
  vehicle_id: string | null
  lead_id: string | null
  has_buyer: boolean
  member_id: string | null
  price_cents: number
  cost_cents: number | null
  month: string
}

/** A business on the server, beside a plain ledger of what its books must say. */
export interface Dealership {
  server: ReturnType<typeof useServer>
  owner: TestMember
  sellers: TestMember[]
  now: Date
  cars: { id: string; cost_cents: number | null }[]
  /** Every lead, in the funnel or not, as the server last listed them, by phone. */
  leads: any[]
  sales: ModelSale[]
  /** Each loss, as its instant and its opportunity's id. */
  losses: string[]
  /** Every month so far, this one last. */
  months: string[]
}

export const monthOf = (instant: Date | string) => wallClockOf(new Date(instant), ZONE).date.slice(0, 7)

export const readAll = async (member: TestMember, path: string): Promise<any[]> => {
  const rows = []
  let cursor = ''
  do {
    const { body } = await member.get(`${path}${path.includes('?') ? '&' : '?'}limit=100${cursor}`).expect(200)
    rows.push(...body.items)
    cursor = body.next_cursor ? `&cursor=${body.next_cursor}` : ''
  } while (cursor)
  return rows
}

export const passTime = async (shop: Dealership, hours: number) => {
  shop.now = after(shop.now, hours * HOUR)
  await shop.server.setClock(shop.now)
  if (!shop.months.includes(monthOf(shop.now))) {
    shop.months.push(monthOf(shop.now))
  }
}

export const addCar = async (shop: Dealership, cost_cents: number | null) => {
  const { id } = await shop.owner.addCar({ cost_cents })
  shop.cars.push({ id, cost_cents })
}

export const openDealership = async (server: Dealership['server']): Promise<Dealership> => {
  const now = new Date('2027-03-20T15:00:00Z')
  await server.setClock(now)
  const owner = await server.signUp({ time_zone: ZONE })
  const sellers = [await addSeller(owner, 'Seller A'), await addSeller(owner, 'Seller B')]
  const shop = { server, owner, sellers, now, cars: [], leads: [], sales: [], losses: [], months: [monthOf(now)] }
  for (const cost of [1_500_000, null, 1_700_000]) {
    await addCar(shop, cost)
  }
  return shop
}
