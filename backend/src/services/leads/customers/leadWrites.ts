import Lead, { type LeadRow } from '@/models/Lead'
import { emit } from '@/realtime/events'
import * as VehicleService from '@/services/stock/VehicleService'
import { transact } from '@/utils/transaction'
import { buildLead, type Cars, type LeadChange, type LeadFields, withDerivedFields } from './leadRows'
import * as LeadService from './LeadService'

/** What names a lead to the functions that read it afresh. */
export type LeadRef = Pick<LeadRow, '_id' | 'business_id'>

const carsOf = (businessId: string, leads: LeadChange[]): Promise<Cars> =>
  VehicleService.summaries(
    businessId,
    leads.flatMap(({ vehicle_ids = [] }) => vehicle_ids),
  )

/** Adds leads, with their totals. The caller tells the apps. */
export const insertLeads = async (businessId: string, fields: LeadFields[]): Promise<LeadRow[]> => {
  const cars = await carsOf(businessId, fields)
  const leads = fields.map((each) => buildLead(each, cars))
  if (leads.length > 0) {
    await Lead.insertMany(leads, { lean: true })
  }
  return leads
}

/** Changes leads that were read in this transaction, with their derived fields and totals. The caller tells the apps. */
export const updateLeads = async (
  businessId: string,
  changes: [before: LeadRow, change: LeadChange][],
): Promise<LeadRow[]> => {
  const cars = await carsOf(businessId, changes.flat())
  const leads = changes.map(([before, change]) => withDerivedFields({ ...before, ...change }, cars))
  if (leads.length > 0) {
    await Lead.bulkWrite(
      leads.map(({ _id, lease, leased_until, ...fields }) => ({
        updateOne: { filter: { _id }, update: { $set: fields } },
      })),
    )
  }
  return leads
}

/** Tells those who may see a lead that it, or what hangs off it, has changed. */
export const emitChanged = (lead: LeadRef & Pick<LeadRow, 'assigned_member_id'>): Promise<void> =>
  emit(lead.business_id, 'lead.changed', { id: lead._id }, lead)

/** Adds one lead. */
export const addLead = (fields: LeadFields): Promise<LeadRow> =>
  transact(fields.business_id, async () => {
    const [lead] = (await insertLeads(fields.business_id, [fields])) as [LeadRow]
    await emitChanged(lead)
    return lead
  })

/**
 * The one way in which a single lead is changed; it starts from the stored row, so an old copy does no harm.
 * Its seller and its stage change through `AssignmentService` and `stageWrites`, which do what must go with them.
 */
export const saveLead = ({ _id, business_id }: LeadRef, change: LeadChange): Promise<LeadRow> =>
  transact(business_id, async () => {
    const [lead] = (await updateLeads(business_id, [[await LeadService.find(business_id, _id), change]])) as [LeadRow]
    await emitChanged(lead)
    return lead
  })

/** Deletes a lead that was read in this transaction, and takes it off the totals. The caller deals with what hangs off it. */
export const deleteLead = async (lead: LeadRow): Promise<void> => {
  await Lead.deleteOne({ _id: lead._id })
}
