import { z } from 'zod'
import { cents, requiredText } from './common'

export const feeSchema = z.object({ label: requiredText(40), amount_cents: cents })

/** A fee that a business usually charges: an amount or, with `percent`, a share of the car's price. */
export const usualFeeSchema = feeSchema.extend({
  amount_cents: cents.default(0),
  percent: z.number().min(0).max(100).nullable().default(null),
})
