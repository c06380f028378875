import { itemsAt } from './support/enquiries'
import { addLead } from './support/leads'
import { useServer } from './support/server'
import { dealerOf, minute, START } from './support/stories'

const server = useServer()

/** A car that a lead is interested in, priced at `START`. */
const carAt = async (price_cents: number) => {
  await server.setClock(START)
  const owner = await server.signUp()
  const { trySchedule } = await dealerOf(owner)
  const car = await owner.addCarWithPhoto({ price_cents })
  const lead = await addLead(owner, { vehicle_ids: [car.id] })
  return {
    oldPriceAfter: async (minutes: number, change: object) => {
      await server.setClock(minute(minutes))
      return (await owner.patch(`/vehicles/${car.id}`, change).expect(200)).body.previous_price_cents
    },
    buyerWasWoken: async () =>
      JSON.stringify([
        await itemsAt(owner, `/leads/${lead.id}/activities`),
        (await owner.get(`/leads/${lead.id}`)).body,
      ]).includes('$219,000'),
    scheduleDrop: () =>
      trySchedule({ vehicle_id: car.id, scheduled_at: minute(9999), design: { template: 'price_drop' } }),
    patch: (change: object) => owner.patch(`/vehicles/${car.id}`, change),
  }
}

it.each([
  [59, undefined, false],
  [60, undefined, true],
  [5, 'drop', true],
  [5000, 'correction', false],
])('219,000 lowered after %d minutes, called %s, is a drop: %s', async (minutes, price_change, isDrop) => {
  const { oldPriceAfter, buyerWasWoken, scheduleDrop } = await carAt(21_900_000)
  expect(await oldPriceAfter(minutes, { price_cents: 2_190_000, price_change })).toBe(isDrop ? 21_900_000 : null)
  expect([await buyerWasWoken(), (await scheduleDrop()).status]).toEqual([isDrop, isDrop ? 201 : 422])
})

it('counts the hour from the last change of price, and keeps a real drop through its correction', async () => {
  const { oldPriceAfter } = await carAt(2_500_000)
  expect(await oldPriceAfter(5000, { price_cents: 2_290_000 })).toBe(2_500_000)
  expect(await oldPriceAfter(5001, { price_cents: 2_190_000 })).toBe(2_500_000)
  expect(await oldPriceAfter(9000, { price_cents: 21_900_000 })).toBeNull()
  expect(await oldPriceAfter(9001, { price_cents: 2_190_000 })).toBeNull()
})

it('lets a member clear the old price, but not make one up', async () => {
  const { oldPriceAfter, scheduleDrop, patch } = await carAt(2_500_000)
  await oldPriceAfter(5000, { price_cents: 2_190_000 })
  expect(await oldPriceAfter(5001, { previous_price_cents: null })).toBeNull()
  await scheduleDrop().expect(422)
  await patch({ previous_price_cents: 9_000_000 }).expect(422)
})
