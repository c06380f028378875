import { after, DAY, vehicleTitle } from '@forecourt/rules'
import { type Key, word, type Wording } from '@/lang/i18n'
import Arrival, { type ArrivalRow } from '@/models/Arrival'
import type { BusinessRow } from '@/models/Business'
import type { LeadRow } from '@/models/Lead'
import type { VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import * as SourceService from '@/services/leads/customers/SourceService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import { now } from '@/utils/clock'
import { signature } from '@/utils/secrets'
import type { Enquiry } from './enquiry'
import { findCar } from './findCar'

/** How long something that can only be the same again, such as one e-mail, is remembered. */
export const YEAR = 365 * DAY

/**
 * Marks some content as counted for a while, and says whether this is its first time.
 * Call it in the transaction that counts it.
 */
export const isFirstTime = async (business_id: string, content: string, remembered: number): Promise<boolean> => {
  const _id = signature(`arrival ${business_id} ${content}`)
  if (await Arrival.exists({ _id })) {
    return false
  }
  await Arrival.create({ _id, business_id, run_at: after(now(), remembered) })
  return true
}

/** An arrival's job. */
export const forget = async ({ _id }: ArrivalRow): Promise<void> => {
  await Arrival.deleteOne({ _id })
}

const whatWasAsked = ({ car: named }: Enquiry, car: VehicleRow | undefined, source: string): Wording => {
  if (car) {
    const key = car.in_stock ? 'intake.asked_about' : 'intake.asked_about_gone'
    return { key, values: { source, car: vehicleTitle(car) } }
  }
  const parts = named ? [`${named.words} ${named.trim}`.trim(), named.stock_number, named.vin] : []
  const words = parts.filter(Boolean).join(', ')
  return words
    ? { key: 'intake.asked_about', values: { source, car: words } }
    : { key: 'intake.asked', values: { source } }
}

const wordsOf = (enquiry: Enquiry, car: VehicleRow | undefined, source: string): Wording => {
  const { message, trade_in } = enquiry
  const asked = whatWasAsked(enquiry, car, source)
  const what: Wording = message ? { key: 'messages.saying', values: { what: asked, message } } : asked
  return trade_in ? { key: 'intake.with_trade_in', values: { what, trade_in } } : what
}

/** Hands an enquiry to a seller, like any customer's contact. `wayIn` names its source when the sender does not. */
export const receive = async (business: BusinessRow, enquiry: Enquiry, wayIn: Key): Promise<LeadRow> => {
  const { name, phone, email } = enquiry
  const source = enquiry.source || word({ language: business.language }, { key: wayIn })
  const source_label = await SourceService.spell(business, source)
  const car = enquiry.car ? await findCar(business._id, enquiry.car) : undefined
  const body = wordsOf(enquiry, car, source_label ?? source)
  await emit(business._id, 'intake.changed', { id: business._id })
  return IntakeService.receiveContact(business, {
    name,
    phone,
    email,
    source: 'import',
    source_label,
    vehicle_id: car?._id,
    entry: { kind: 'message', body, vehicle_ids: car ? [car._id] : [] },
  })
}

/**
 * As `receive`, unless it is a repeat. Without a reference, the same words a day later are the customer asking again.
 */
export const receiveOnce = async (business: BusinessRow, enquiry: Enquiry, wayIn: Key): Promise<boolean> => {
  const isNew = await isFirstTime(business._id, JSON.stringify(enquiry), enquiry.reference ? YEAR : DAY)
  if (isNew) {
    await receive(business, enquiry, wayIn)
  }
  return isNew
}
