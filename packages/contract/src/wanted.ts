import { z } from 'zod'
import { cents, items, page, pageQuery } from './common'
import { leadSchema } from './leads'
import { route } from './route'
import { vehicleSummarySchema } from './vehicles'

/** A kind of car that customers are looking for, and that nothing in stock fits. */
export const demandSchema = z.object({
  words: z.string(),
  customer_count: z.int(),
  /** The highest top price that any of them gave. */
  max_price_cents: cents.nullable(),
})
export type Demand = z.output<typeof demandSchema>

export const wantedApi = {
  customers: route({
    method: 'get',
    path: '/vehicles/{id}/matches',
    summary: "The caller's customers who are looking for a car like this one",
    access: 'member',
    query: pageQuery,
    response: page(leadSchema),
  }),
  vehicles: route({
    method: 'get',
    path: '/leads/{id}/matches',
    summary: 'The newest available cars that fit what a customer is looking for',
    access: 'member',
    response: items(vehicleSummarySchema),
  }),
  demand: route({
    method: 'get',
    path: '/most-wanted',
    summary: 'What customers are looking for and is not in stock, the most wanted first',
    access: 'owner',
    response: items(demandSchema),
  }),
}
