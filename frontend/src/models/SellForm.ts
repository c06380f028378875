import { newAppraisalSchema } from '@forecourt/contract'
import { parseTypedNumber } from '@forecourt/rules'
import { z } from 'zod'

const { year, mileage } = newAppraisalSchema.shape
const textFields = newAppraisalSchema.pick({ name: true, phone: true, make: true, model: true, intent: true })

type Typed = z.input<typeof textFields> & { year: string; mileage: string }
type Offer = z.output<typeof textFields> & { year: number; mileage: number }

/** The form, which reads numbers as `locale` writes them. */
export const sellForm = (locale: string): z.ZodType<Offer, Typed> => {
  const typed = z
    .string()
    .trim()
    .min(1)
    .transform((text) => parseTypedNumber(text, locale) ?? NaN)
  return textFields.extend({ year: typed.pipe(year), mileage: typed.pipe(mileage) })
}

export const blankOffer: Typed = { name: '', phone: '', make: '', model: '', year: '', mileage: '', intent: 'sell' }
