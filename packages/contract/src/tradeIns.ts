import { z } from 'zod'
import { cents, id, items } from './common'
import { photoSchema } from './media'
import { route } from './route'
import { carFields } from './vehicles'

/** A car that was taken in a sale. To add it to stock, send its id as a new vehicle's `trade_in_id`. */
export const tradeInSchema = z.object({
  id,
  lead_id: id,
  /** Empty when the proposal gave it no name. */
  title: z.string(),
  /** Null when it was never appraised. */
  car: z.object(carFields).nullable(),
  /** The appraisal's, which are private. The new vehicle gets copies of those named in its `photo_keys`. */
  photos: z.array(photoSchema),
  /** What was allowed for it. Absent for anyone but an owner. */
  cost_cents: cents.optional(),
})
export type TradeIn = z.output<typeof tradeInSchema>

export const tradeInApi = {
  list: route({
    method: 'get',
    path: '/leads/{id}/trade-ins',
    summary: "The trade-ins of a customer's sales of the last 30 days that are not in stock yet",
    access: 'member',
    response: items(tradeInSchema),
  }),
}
