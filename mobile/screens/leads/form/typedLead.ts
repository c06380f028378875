import { email, newLeadSchema } from '@forecourt/contract'
import { z } from 'zod'
import { ApiError } from '@/services/ApiError'

/** A lead as it is typed: an empty e-mail box means none. */
export const leadFormSchema = newLeadSchema.extend({
  email: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(email.nullable()),
})

/** Whether a save failed because another lead has the phone, and which one if the member may open it. */
export const duplicateOf = (error: unknown): { message: string; leadId?: string } | undefined =>
  error instanceof ApiError && error.code === 'duplicate_phone'
    ? { message: error.message, leadId: z.string().safeParse(error.details?.lead_id).data }
    : undefined
