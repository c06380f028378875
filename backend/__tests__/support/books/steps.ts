import { randomUUID } from 'node:crypto'
import { isBeingWorked, OPEN_STAGES } from '@forecourt/rules'
import { addSeller } from '../client'
import { importFile } from '../leadFiles'
import { addCar, type Dealership, type ModelSale, monthOf, passTime } from './dealership'

/** Chooses among some things by the step's own random numbers. */
export type Pick = <Thing>(things: readonly Thing[]) => Thing

/** Does one thing on the server and in the ledger. It answers 'correction' if it may change a finished month. */
type Step = (shop: Dealership, pick: Pick) => Promise<unknown>

/** Few, so that the same customers keep coming back. */
const PHONES = Array.from({ length: 9 }, (_, place) => `+1202555015${place}`)
const PRICES = [750_000, 1_900_000, 2_500_000]

const teamOf = (shop: Dealership) => [shop.owner, ...shop.sellers]
const saleOf = (shop: Dealership, carId: string) => shop.sales.find(({ vehicle_id }) => vehicle_id === carId)

const book = (shop: Dealership, car: Dealership['cars'][number] | null, lead: any, price_cents: number) => {
  shop.sales.push({
    vehicle_id: car?.id ?? null,
    lead_id: lead?.id ?? null,
    has_buyer: Boolean(lead),
    member_id: lead?.assigned_member_id ?? null,
    price_cents,
    cost_cents: car?.cost_cents ?? null,
    month: monthOf(shop.now),
  })
}

const nameBuyer = (sale: ModelSale, lead: any) =>
  Object.assign(sale, { lead_id: lead.id, has_buyer: true, member_id: sale.member_id ?? lead.assigned_member_id })

const repoint = (shop: Dealership, from: string, to: string | null) => {
  for (const sale of shop.sales.filter(({ lead_id }) => lead_id === from)) {
    sale.lead_id = to
  }
}

/** A step about one of the leads that pass a test; it does nothing when there is none. */
const withLead =
  (test: (lead: any) => boolean, act: (shop: Dealership, pick: Pick, lead: any) => ReturnType<Step>): Step =>
  async (shop, pick) => {
    const leads = shop.leads.filter(test)
    return leads.length > 0 ? act(shop, pick, pick(leads)) : undefined
  }
const anyLead = () => true

const withSale =
  (act: (shop: Dealership, pick: Pick, sale: ModelSale) => Promise<unknown>): Step =>
  async (shop, pick) => {
    if (shop.sales.length === 0) {
      return undefined
    }
    await act(shop, pick, pick(shop.sales))
    return 'correction'
  }

export const STEPS = {
  wait: (shop, pick) => passTime(shop, pick([0.05, 1, 30, 200, 400])),

  addCar: (shop, pick) => addCar(shop, pick([null, 1_200_000])),

  enquire: async ({ server, owner, cars }, pick) => {
    const contact = {
      name: 'Vera Visitor',
      phone: pick(PHONES),
      message: 'Hello',
      vehicle_id: pick([null, ...cars])?.id,
    }
    await server.visitor().post(`/public/${owner.business.slug}/contacts`, contact).expect(201)
  },

  addLead: async (shop, pick) => {
    const lead = { name: 'Casey Customer', phone: pick(PHONES), assigned_member_id: pick(teamOf(shop)).member.id }
    const { status } = await shop.owner.post('/leads', { ...lead, vehicle_ids: pick([[], [pick(shop.cars).id]]) })
    expect([200, 201, 409]).toContain(status)
  },

  move: withLead(anyLead, async (shop, pick, lead) => {
    const reopen = lead.stage === 'lost' && pick([true, false])
    await shop.owner.post(`/leads/${lead.id}/stage`, { stage: pick(OPEN_STAGES), reopen }).expect(200)
    // A loss that was imported is in no month.
    const loss = reopen && lead.closed_at ? shop.losses.indexOf(`${lead.closed_at} ${lead.opportunity_id}`) : -1
    if (loss < 0) {
      return undefined
    }
    shop.losses.splice(loss, 1)
    return 'correction'
  }),

  lose: withLead(isBeingWorked, async (shop, pick, lead) => {
    const reason = pick(['Price too high', 'Moved away'])
    const { body } = await shop.owner.post(`/leads/${lead.id}/stage`, { stage: 'lost', reason }).expect(200)
    shop.losses.push(`${shop.now.toISOString()} ${body.opportunity_id}`)
  }),

  win: withLead(anyLead, async (shop, pick, lead) => {
    const car = pick(shop.cars)
    const sale = saleOf(shop, car.id)
    const sale_price_cents = sale ? undefined : pick(PRICES)
    const { status } = await shop.owner.post(`/leads/${lead.id}/stage`, {
      stage: 'won',
      reopen: false,
      vehicle_id: car.id,
      sale_price_cents,
    })
    if (sale?.has_buyer) {
      // Winning again with one's own car may count as a repeat.
      expect(sale.lead_id === lead.id ? [200, 409] : [409]).toContain(status)
      return undefined
    }
    expect(status).toBe(200)
    if (sale) {
      nameBuyer(sale, lead)
      return 'correction'
    }
    return book(shop, car, lead, sale_price_cents!)
  }),

  winWithoutCar: withLead(isBeingWorked, async (shop, pick, lead) => {
    // With no price, or that of a sold car, a win may mean a car that the lead wanted or has just bought.
    const mayOmitPrice = lead.vehicle_ids.length + lead.purchase_count === 0
    const sale_price_cents = pick(mayOmitPrice ? [undefined, 640_000] : [640_000])
    await shop.owner.post(`/leads/${lead.id}/stage`, { stage: 'won', sale_price_cents }).expect(200)
    book(shop, null, lead, sale_price_cents ?? 0)
  }),

  markSold: async (shop, pick) => {
    const car = pick(shop.cars)
    const lead = pick([null, pick([null, ...shop.leads])])
    const sale_price_cents = pick(PRICES)
    if (!saleOf(shop, car.id)) {
      await shop.owner
        .post(`/vehicles/${car.id}/status`, { status: 'sold', lead_id: lead?.id, sale_price_cents })
        .expect(200)
      book(shop, car, lead, sale_price_cents)
    } else if (!lead) {
      await shop.owner.post(`/vehicles/${car.id}/status`, { status: 'sold' }).expect(409)
    }
  },

  undo: withSale(async (shop, pick, sale) => {
    const { owner } = shop
    const byCar = sale.vehicle_id && pick([true, false])
    const { status } = await (byCar
      ? owner.post(`/vehicles/${sale.vehicle_id}/status`, { status: 'available' })
      : owner.post(`/sales/${sale.id}/undo`))
    expect(status).toBeLessThan(300)
    shop.sales.splice(shop.sales.indexOf(sale), 1)
  }),

  correct: withSale(async (shop, pick, sale) => {
    const month = pick(shop.months)
    const buyer = sale.has_buyer ? undefined : pick(shop.leads)
    const change: Partial<ModelSale> = pick([
      { price_cents: pick(PRICES) },
      { cost_cents: pick([null, 1_000_000]) },
      { member_id: pick(teamOf(shop)).member.id },
      { month },
    ])
    const body = { ...change, sold_on: change.month && `${month}-01`, lead_id: buyer?.id }
    await shop.owner.patch(`/sales/${sale.id}`, body).expect(200)
    Object.assign(buyer ? nameBuyer(sale, buyer) : sale, change)
    const car = shop.cars.find(({ id }) => id === sale.vehicle_id)
    Object.assign(car ?? {}, { cost_cents: sale.cost_cents })
  }),

  reassign: withLead(anyLead, async (shop, pick, lead) => {
    await shop.owner.patch(`/leads/${lead.id}`, { assigned_member_id: pick(teamOf(shop)).member.id }).expect(200)
  }),

  planFollowUp: withLead(anyLead, async (shop, _pick, lead) => {
    const at = new Date(shop.now.getTime() + 1_800_000).toISOString()
    await shop.owner.post(`/leads/${lead.id}/tasks`, { at }).expect(201)
  }),

  takeOut: withLead(isBeingWorked, async (shop, _pick, lead) => {
    await shop.owner.patch(`/leads/${lead.id}`, { in_funnel: false }).expect(200)
  }),

  merge: withLead(anyLead, async (shop, pick, lead) => {
    const other = pick(shop.leads)
    if (other !== lead) {
      const { body } = await shop.owner.post(`/leads/${lead.id}/merge`, { other_id: other.id }).expect(200)
      repoint(shop, body.id === lead.id ? other.id : lead.id, body.id)
    }
  }),

  import: async (shop, pick) => {
    const row = () => {
      const purchase = pick([',,', `Old Ford,${pick(shop.months)}-01,9000`])
      return `Ida Imported,${pick(PHONES)},${pick(['', 'Won', 'Lost', 'Proposal'])},${purchase}`
    }
    const file = ['Name,Phone,Stage,Car bought,Purchase date,Purchase price', row(), row()].join('\n')
    await importFile(shop.owner, file, `stage=${pick(['none', 'new'])}`).expect(200)
  },

  erase: withLead(anyLead, async (shop, _pick, lead) => {
    await shop.owner.delete(`/leads/${lead.id}`).expect(204)
    repoint(shop, lead.id, null)
  }),

  replaceSeller: async (shop, pick) => {
    const leaver = pick(shop.sellers)
    shop.sellers = shop.sellers.filter((seller) => seller !== leaver)
    const successor = pick(teamOf(shop)).member
    await shop.owner.delete(`/members/${leaver.member.id}?successor_id=${successor.id}`).expect(204)
    shop.sellers.push(await addSeller(shop.owner, `Seller ${randomUUID()}`))
  },
} satisfies Record<string, Step>
