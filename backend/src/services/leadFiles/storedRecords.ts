import Activity from '@/models/Activity'
import type { LeadRow, PastPurchase } from '@/models/Lead'
import Sale from '@/models/Sale'
import Task from '@/models/Task'
import type { Records } from './additions'

/** Reads what some leads have bought, here and before Forecourt, and gives it by lead. */
export const readPurchases = async (
  business_id: string,
  leads: LeadRow[],
): Promise<(lead: LeadRow) => PastPurchase[]> => {
  const buyerIds = leads.filter((lead) => lead.purchase_count > lead.past_purchases.length).map(({ _id }) => _id)
  const sales = buyerIds.length > 0 ? await Sale.find({ business_id, lead_id: { $in: buyerIds } }).lean() : []
  const here = ({ _id }: LeadRow): PastPurchase[] =>
    sales
      .filter(({ lead_id }) => lead_id === _id)
      .map((sale) => ({
        vehicle_title: sale.vehicle_title,
        price_cents: sale.price_cents || null,
        bought_at: sale.sold_at,
      }))
  return (lead) => [...lead.past_purchases, ...here(lead)]
}

/** Reads some leads' notes, purchases and tasks, ended ones too, and gives them by lead. */
export const readRecords = async (business_id: string, leads: LeadRow[]): Promise<(lead: LeadRow) => Records> => {
  const ofLeads = { business_id, lead_id: { $in: leads.map(({ _id }) => _id) } }
  const notes = leads.length > 0 ? await Activity.find({ ...ofLeads, kind: 'note' }, 'lead_id body').lean() : []
  const tasks = leads.length > 0 ? await Task.find(ofLeads, 'lead_id at note').lean() : []
  const purchasesOf = await readPurchases(business_id, leads)
  return (lead) => ({
    notes: notes.filter(({ lead_id }) => lead_id === lead._id).map(({ body }) => body),
    tasks: tasks.filter(({ lead_id }) => lead_id === lead._id),
    purchases: purchasesOf(lead),
  })
}
