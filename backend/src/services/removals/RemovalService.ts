import type { Removal } from '@forecourt/contract'
import Lead from '@/models/Lead'
import Partnership from '@/models/Partnership'
import { type Caller, inSight } from '@/services/core/scope'

/**
 * Which of the ids that a device holds it must forget. The device says what it has, so the server keeps no list of
 * erased customers, and the answer is the same for a lead that was erased, is a colleague's or never existed.
 */
export const check = async (caller: Caller, ids: string[]): Promise<{ items: Removal[] }> => {
  const leads = await Lead.distinct('_id', { ...inSight(caller), _id: { $in: ids } })
  // A chat's draft is kept by its thread's id, which may be a partnership's.
  const partnerships = await Partnership.distinct('_id', { business_ids: caller.business._id, _id: { $in: ids } })
  const inView = new Set([...leads, ...partnerships])
  const gone = [...new Set(ids)].filter((id) => !inView.has(id))
  if (gone.length === 0) {
    return { items: [] }
  }
  const keptLeads = await Lead.find({ ...inSight(caller), merged_ids: { $in: gone } }, 'merged_ids').lean()
  const mergedInto = new Map(keptLeads.flatMap((lead) => lead.merged_ids.map((id) => [id, lead._id])))
  return { items: gone.map((id) => ({ id, merged_into: mergedInto.get(id) })) }
}
