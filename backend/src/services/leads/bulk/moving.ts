import { OPEN_STAGES } from '@forecourt/rules'
import type { Trace } from '@/models/BulkChange'
import type { LeadRow } from '@/models/Lead'
import Opportunity, { type OpportunityRow } from '@/models/Opportunity'
import { stageOf } from '@/services/leads/funnel/opportunityRows'
import { currentOpportunity, discardOpportunity, isEmpty, makeCurrent } from '@/services/leads/funnel/opportunityWrites'
import { close, leaveFunnel, recordMove, reopen, startOpportunity } from '@/services/leads/funnel/stageWrites'
import { found } from '@/utils/AppError'
import { leadByLead, type Operation } from './operation'

/** A lead's opportunity, if it is still closed as the change left it. */
const stillClosed = (lead: LeadRow, { opportunity_id, closed_at }: Trace): Promise<OpportunityRow | null> =>
  Opportunity.findOne({ _id: opportunity_id ?? '', lead_id: lead._id, closed_at }).lean()

/** Loses open leads. */
export const losing = (reason: string): Operation =>
  leadByLead({
    fits: { stage: { $in: [...OPEN_STAGES] } },
    apply: async (lead, by) => {
      const lost = await close(lead, found(await currentOpportunity(lead)), 'lost', { by, why: reason })
      return { opportunity_id: lost._id, closed_at: lost.closed_at }
    },
    undo: async (lead, trace, by) => {
      const lost = lead.opportunity_id === trace.opportunity_id ? await stillClosed(lead, trace) : null
      if (lost?.lost_reason !== reason) {
        return false
      }
      await reopen(lead, lost, lost.stage, { by })
      return true
    },
  })

/** Makes leads past customers. A partner's lead follows its deal, and stays. */
export const takingOut: Operation = leadByLead({
  fits: { stage: { $ne: 'none' }, source: { $ne: 'partner' } },
  apply: async (lead, by) => {
    await leaveFunnel(lead, by)
    const { _id, closed_at } = found(await Opportunity.findById(lead.opportunity_id).lean())
    return { opportunity_id: _id, closed_at }
  },
  undo: async (lead, trace, by) => {
    const left = lead.stage === 'none' ? await stillClosed(lead, trace) : null
    if (left?.outcome === 'withdrawn') {
      await reopen(lead, left, left.stage, { by })
    } else if (left) {
      await makeCurrent(lead, left)
      await recordMove(lead, 'none', stageOf(left), { by })
    }
    return left !== null
  },
})

/** Starts an opportunity for past customers. */
export const bringingBack: Operation = leadByLead({
  fits: { stage: 'none', do_not_contact: false },
  apply: async (lead, by) => ({ opportunity_id: (await startOpportunity(lead, { source: 'manual' }, { by }))._id }),
  undo: async (lead, { opportunity_id }, by) => {
    const open = lead.stage === 'new' && lead.opportunity_id === opportunity_id && (await currentOpportunity(lead))
    if (!open || !(await isEmpty(open))) {
      return false
    }
    await discardOpportunity(open)
    await makeCurrent(lead, null)
    await recordMove(lead, 'new', 'none', { by })
    return true
  },
})
