import mongoose, { type Model } from 'mongoose'
import type { LeadRow } from '@/models/Lead'

interface HangingRow {
  _id: string
  business_id: string
  lead_id: string | null
  assigned_member_id?: string | null
}

/** Every model of a business's rows that has all of some fields. */
export const modelsWith = (...fields: (keyof HangingRow)[]): Model<HangingRow>[] =>
  Object.values(mongoose.models).filter(({ schema }) => ['business_id', ...fields].every((field) => schema.path(field)))

/** Gives the rows that are listed apart from a lead its present seller. */
export const followSeller = async ({ _id, business_id, assigned_member_id }: LeadRow): Promise<void> => {
  for (const model of modelsWith('lead_id', 'assigned_member_id')) {
    await model.updateMany({ business_id, lead_id: _id }, { assigned_member_id })
  }
}
