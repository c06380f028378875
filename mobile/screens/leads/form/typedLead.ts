import { email, fault, leadFieldsSchema, PHONE_OR_EMAIL, text } from '@forecourt/contract'
import { BAD_PHONE, normalizePhone, QUICK_FOLLOW_UPS } from '@forecourt/rules'
import { z } from 'zod'
import { currentBusiness } from '@/stores/session'

const isPhone = (typed: string): boolean => typed === '' || normalizePhone(typed, currentBusiness().country) !== null

/** A lead as it is typed: an empty e-mail box means none. */
export const typedLeadSchema = leadFieldsSchema.extend({
  phone: text(40),
  email: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(email.nullable()),
})

/** The phone is checked here too, since offline the server would refuse it only after the customer has left. */
export const reachableLeadSchema = typedLeadSchema
  .refine((lead) => Boolean(lead.phone || lead.email), fault(PHONE_OR_EMAIL, 'phone'))
  .refine((lead) => isPhone(lead.phone), fault(BAD_PHONE, 'phone'))

/** The new-lead form also takes a note and a first follow-up, which are queued behind the lead. */
export const walkInSchema = reachableLeadSchema.safeExtend({
  note: text(2000),
  first_step: z.enum(QUICK_FOLLOW_UPS).nullable(),
})
export type WalkIn = z.output<typeof walkInSchema>
