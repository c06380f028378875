import type { appraisalApi, Appraisal as AppraisalView, BodyOf } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import Appraisal from '@/models/Appraisal'
import { type Caller, inBusiness } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { isPartnersLead } from '@/services/leads/customers/matching'
import { startOpportunity } from '@/services/leads/funnel/stageWrites'
import { setTask } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as MediaService from '@/services/media/MediaService'
import { requireRealYear } from '@/services/stock/modelYear'
import { now } from '@/utils/clock'
import * as AppraisalService from './AppraisalService'

/** A member's appraisal of a lead's car. Without a value, it leaves a task to make an offer. */
export const appraise = async (
  caller: Caller,
  leadId: string,
  form: BodyOf<typeof appraisalApi.create>,
): Promise<AppraisalView> => {
  const { offered_cents = null, ...input } = form
  const lead = await LeadService.findVisible(caller, leadId)
  requireRealYear(input.year)
  const { _id: id, photo_keys } = await Appraisal.create({
    ...input,
    ...inBusiness(caller),
    lead_id: lead._id,
    assigned_member_id: lead.assigned_member_id,
    photo_keys: [...new Set(input.photo_keys)],
    state: 'reviewing',
  })
  await MediaService.hold(lead.business_id, id, 'appraisal', photo_keys)

  if (!LeadService.isOpen(lead) && !isPartnersLead(lead)) {
    await startOpportunity(lead, { source: 'manual' }, { by: caller.member })
  }
  const values = { car: vehicleTitle(input) }
  await ActivityService.write([
    [
      lead,
      { kind: 'appraisal', body: { key: `appraisals.${input.intent}`, values }, author: caller.member, record_id: id },
    ],
  ])
  if (offered_cents === null) {
    await setTask(lead, { cause: 'appraisal', record_id: id, at: now(), note: { key: 'appraisals.step', values } })
  }
  return AppraisalService.change(caller, id, { offered_cents })
}
