import type { BodyOf, leadApi, Lead as LeadView } from '@forecourt/contract'
import { progressOf } from '@forecourt/rules'
import type { LeadRow } from '@/models/Lead'
import type { Caller } from '@/services/core/scope'
import * as SaleService from '@/services/stock/SaleService'
import { now } from '@/utils/clock'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { withoutBareSale, withSale } from './BuyerService'
import { firstReply } from '@/services/leads/tasks/followUps'
import * as LeadService from '@/services/leads/customers/LeadService'
import { saveLead } from '@/services/leads/customers/leadWrites'
import * as stageWrites from './stageWrites'

type StageChange = BodyOf<typeof leadApi.setStage>

const win = async (
  caller: Caller,
  lead: LeadRow,
  { vehicle_id, sale_price_cents, partnership_id }: StageChange,
): Promise<LeadRow> => {
  const by = caller.member
  if (vehicle_id) {
    await SaleService.sell(caller, vehicle_id, { lead_id: lead._id, sale_price_cents, partnership_id })
    return LeadService.find(lead.business_id, lead._id)
  }
  // A card that was dragged out of Won and back returns to the sale that still stands, which is not counted twice.
  const hasCar = Boolean(lead.sales.at(-1)?.vehicle_id)
  const isSameSale = lead.stage === 'won' ? hasCar || !sale_price_cents : hasCar && !sale_price_cents
  return stageWrites.moveTo(lead, 'won', {
    by,
    change: isSameSale ? undefined : { sales: withSale(lead, null, sale_price_cents ?? lead.value_cents) },
  })
}

/** A member's move in the funnel. A car that the lead bought stays sold, so that a returning buyer can be worked again. */
export const setStage = async (caller: Caller, id: string, input: StageChange): Promise<LeadView> => {
  const lead = await LeadService.findVisible(caller, id)
  const { stage, reason } = input
  if (stage === 'won') {
    return LeadService.present(caller, await win(caller, lead, input))
  }
  if (stage === 'lost' && lead.stage === 'lost' && reason && reason !== lead.lost_reason) {
    await ActivityService.write([
      [lead, { kind: 'note', body: { key: 'leads.new_reason', values: { why: reason } }, author: caller.member }],
    ])
    return LeadService.present(caller, await saveLead(lead, { lost_reason: reason }))
  }
  const change = { sales: withoutBareSale(lead), ...(progressOf(stage) > progressOf('new') && firstReply(lead, now())) }
  return LeadService.present(caller, await stageWrites.moveTo(lead, stage, { by: caller.member, why: reason, change }))
}
