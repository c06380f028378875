import { isDeepStrictEqual } from 'node:util'
import type { appraisalApi, BodyOf } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import Appraisal, { type AppraisalRow } from '@/models/Appraisal'
import type { BusinessRow } from '@/models/Business'
import { emit } from '@/realtime/events'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { noteOtherPhone } from '@/services/leads/timeline/corrections'
import * as MediaService from '@/services/media/MediaService'

/**
 * A visitor sent their form again. What they edited in between replaces what they first sent, and the timeline says so.
 */
export const amendAppraisal = async (
  business: BusinessRow,
  earlier: AppraisalRow,
  form: BodyOf<typeof appraisalApi.submit>,
): Promise<void> => {
  const { make, model, year, mileage, intent } = form
  const car = { make, model, year, mileage, intent, photo_keys: [...new Set(form.photo_keys)] }
  const id = earlier._id
  const lead = await LeadService.find(business._id, earlier.lead_id)
  await noteOtherPhone(business, lead, form)
  if (isDeepStrictEqual(earlier, { ...earlier, ...car })) {
    return
  }
  await MediaService.hold(business._id, id, 'appraisal', car.photo_keys)
  await Appraisal.updateOne({ _id: id }, car)
  const body = { key: 'appraisals.amended', values: { car: vehicleTitle(car) } } as const
  await ActivityService.add(lead, { kind: 'appraisal', body, record_id: id })
  await emit(business._id, 'appraisal.changed', { id }, lead)
}
