import type { QueryFilter } from 'mongoose'
import type { Trace } from '@/models/BulkChange'
import type { LeadRow } from '@/models/Lead'
import type { MemberRow } from '@/models/Member'

/** One kind of change to many leads. The caller refreshes them, and tells the apps. */
export interface Operation {
  /** Few enough leads for one transaction to hold up the business's other writes for well under a second. */
  batch: number
  /** Matches the leads that it can change. */
  fits: QueryFilter<LeadRow>
  apply: (leads: LeadRow[], by: MemberRow) => Promise<Trace[]>
  /** Takes it back where a lead is still as the change left it, and says for how many it did. */
  undo: (changed: [LeadRow, Trace][], by: MemberRow) => Promise<number>
}

/** An operation that takes the same steps as the change of a single lead. `undo` says whether it could. */
export const leadByLead = (steps: {
  fits: Operation['fits']
  apply: (lead: LeadRow, by: MemberRow) => Promise<Omit<Trace, 'lead_id'>>
  undo: (lead: LeadRow, trace: Trace, by: MemberRow) => Promise<boolean>
}): Operation => ({
  batch: 40,
  fits: steps.fits,
  apply: async (leads, by) => {
    const traces: Trace[] = []
    for (const lead of leads) {
      traces.push({ lead_id: lead._id, ...(await steps.apply(lead, by)) })
    }
    return traces
  },
  undo: async (changed, by) => {
    let restored = 0
    for (const [lead, trace] of changed) {
      restored += Number(await steps.undo(lead, trace, by))
    }
    return restored
  },
})
