import { monthOf as datesOf, STAGES } from '@forecourt/rules'
import type { TestMember } from '../client'
import { type Dealership, type ModelSale, monthOf, readAll } from './dealership'

const sum = (rows: any[], field: string): number => rows.reduce((total, row) => total + (row[field] ?? 0), 0)
const read = async (member: TestMember, path: string) => (await member.get(path).expect(200)).body

const factsOf = (sale: ModelSale) =>
  JSON.stringify([
    sale.month,
    sale.vehicle_id,
    sale.price_cents,
    sale.cost_cents,
    sale.member_id,
    sale.lead_id,
    sale.has_buyer,
  ])

/** The sales list is the ledger, each car is in it once, and the stock agrees. */
export const checkSales = async (shop: Dealership) => {
  const listed = (await readAll(shop.owner, '/sales')).map((sale) => ({ ...sale, month: monthOf(sale.sold_at) }))
  expect(listed.map(factsOf).sort()).toEqual(shop.sales.map(factsOf).sort())
  for (const sale of shop.sales.filter(({ id }) => !id)) {
    sale.id = listed.find(({ id }) => !shop.sales.some((known) => known.id === id)).id
  }

  const soldCars = await readAll(shop.owner, '/vehicles?status=sold')
  const ofCars = listed.filter(({ vehicle_id }) => vehicle_id)
  expect(soldCars.map((car) => [car.id, car.sale_price_cents, car.cost_cents, car.sold_at]).sort()).toEqual(
    ofCars.map((sale) => [sale.vehicle_id, sale.price_cents, sale.cost_cents, sale.sold_at]).sort(),
  )
  return listed
}

/**
 * A month's report adds up its listed sales and the ledger's losses. It answers what must last once the month is over.
 */
export const checkMonth = async (shop: Dealership, month: string, listed: any[]) => {
  const report = await read(shop.owner, `/reports/funnel?${new URLSearchParams({ ...datesOf(`${month}-01`) })}`)
  const sales = listed.filter((sale) => sale.month === month)
  const expectToCount = (figures: any, rows: any[]) =>
    expect([figures.sales, figures.sales_cents, figures.profit_cents ?? 0]).toEqual([
      rows.length,
      sum(rows, 'price_cents'),
      sum(rows, 'profit_cents'),
    ])

  expectToCount(report.total, sales)
  for (const seller of report.by_seller) {
    expectToCount(
      seller,
      sales.filter(({ member_id }) => member_id === seller.member_id),
    )
  }
  for (const row of report.by_source) {
    expectToCount(
      row,
      sales.filter(({ source }) => source === row.source),
    )
  }
  expect(sum(report.by_seller, 'sales')).toBe(sales.length)
  expect(sum(report.lost_reasons, 'count')).toBe(
    shop.losses.filter((loss) => monthOf(loss.split(' ')[0]!) === month).length,
  )

  return { sales: sales.map(({ lead_id, buyer_name, ...lasting }) => lasting), losses: report.lost_reasons }
}

/** Every count that a member sees equals its list. It answers their leads. */
export const checkCounts = async (shop: Dealership, member: TestMember) => {
  const [{ columns }, home, inFunnel, past, overdue, sales, chart] = await Promise.all([
    read(member, '/leads/board'),
    read(member, '/home'),
    readAll(member, '/leads'),
    readAll(member, '/leads?in_funnel=false'),
    readAll(member, '/leads?due=overdue'),
    readAll(member, '/sales'),
    read(member, '/reports/months'),
  ])
  const inStage = (wanted: string) => inFunnel.filter(({ stage }) => stage === wanted)
  expect(columns.map(({ stage, count, value_cents }: any) => [stage, count, value_cents])).toEqual(
    STAGES.map((stage) => [stage, inStage(stage).length, sum(inStage(stage), 'value_cents')]),
  )
  expect(home).toMatchObject({ new_leads: inStage('new').length, overdue_follow_ups: overdue.length })

  const credited = shop.sales.filter(({ member_id }) => member === shop.owner || member_id === member.member.id)
  expect(sales.map(({ id }) => id).sort()).toEqual(credited.map(({ id }) => id).sort())
  for (const bar of chart.items) {
    expect(bar.sales).toBe(credited.filter(({ month }) => bar.month.startsWith(month)).length)
  }

  const leads = [...inFunnel, ...past]
  const buyers = sales.flatMap(({ lead_id }) => lead_id ?? [])
  expect(leads.map(({ id }) => id)).toEqual(expect.arrayContaining(buyers))
  expect(new Set(leads.map(({ id }) => id)).size).toBe(leads.length)
  return leads
}
