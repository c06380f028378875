import { intakeApi, type IntakeForm, pathOf } from '@forecourt/contract'
import Business, { type BusinessRow } from '@/models/Business'
import LeadIntake from '@/models/LeadIntake'
import { emit } from '@/realtime/events'
import * as LimitService from '@/services/core/LimitService'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { found } from '@/utils/AppError'
import { publicUrl } from '@/utils/links'
import { newToken, sameSecret, signature } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import * as ArrivalService from './ArrivalService'
import type { Enquiry } from './enquiry'

/** It is signed, so nothing that opens the address is stored. */
const tokenOf = async (businessId: string): Promise<string> => {
  const intake = await LeadIntake.findById(businessId).lean()
  return `${businessId}.${signature(`lead intake ${businessId} ${intake?.address_seed ?? ''}`)}`
}

/** The business's intake address. */
export const read = async ({ business }: Caller): Promise<{ url: string }> => {
  const token = await tokenOf(business._id)
  return { url: publicUrl(pathOf(intakeApi.receive, { token })) }
}

/** Ends the intake address, and gives the new one. */
export const renew = async (caller: Caller): Promise<{ url: string }> => {
  const { _id } = caller.business
  await LeadIntake.updateOne({ _id }, { business_id: _id, address_seed: newToken() }, { upsert: true })
  await emit(_id, 'intake.changed', { id: _id })
  return read(caller)
}

const businessAt = async (token: string): Promise<BusinessRow> => {
  const [id = ''] = token.split('.')
  const isGenuine = sameSecret(token, await tokenOf(id))
  return found(isGenuine ? await Business.findOne({ _id: id, deleted: false }).lean() : null)
}

const enquiriesIn = async (business: BusinessRow, form: IntakeForm): Promise<Enquiry[]> => {
  if (form.adf) {
    const { readAdf } = await import('./adf')
    return readAdf(form.adf, business.country)
  }
  const enquiry = {
    name: form.name ?? '',
    phone: form.phone ? LeadService.readPhone(business, form.phone) : '',
    email: form.email ?? null,
    message: form.message ?? '',
    source: form.source ?? '',
    car: { vin: form.vin ?? '', stock_number: form.stock_number ?? '', words: form.car ?? '', trim: '' },
    trade_in: '',
    reference: '',
  }
  return [enquiry]
}

/** Takes what was sent to an intake address. The answer is the same for a repeat and for a known customer. */
export const receive = async (token: string, form: IntakeForm): Promise<{ received: number }> => {
  const business = await businessAt(token)
  const enquiries = await enquiriesIn(business, form)
  await transact(business._id, async () => {
    // Checked again under the lock, in case the address was renewed or the business deleted meanwhile.
    await businessAt(token)
    for (const enquiry of enquiries) {
      if (await ArrivalService.receiveOnce(business, enquiry, 'intake.web_form')) {
        await LimitService.spend([['leadsToIntakeAddress', business._id]])
      }
    }
  })
  return { received: enquiries.length }
}
