import type { Contact } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Conversation, { type ConversationRow } from '@/models/Conversation'
import { idOfForm } from '@/models/fields'
import Message from '@/models/Message'
import type { VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import type { Entry } from '@/services/leads/timeline/ActivityService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { noteOtherPhone } from '@/services/leads/timeline/corrections'
import * as ShowroomService from '@/services/storefront/ShowroomService'
import * as StoryService from '@/services/stories/StoryService'
import { transact } from '@/utils/transaction'
import { addToConversation, within } from './messageWrites'
import * as VisitorService from './VisitorService'

const wordsOf = (car: VehicleRow | null, message: string | undefined): Wording | string => {
  if (!car) {
    return message || { key: 'messages.asked' }
  }
  const what: Wording = {
    key: car.in_stock ? 'messages.asked_about' : 'messages.asked_about_gone',
    values: { car: vehicleTitle(car) },
  }
  return message ? { key: 'messages.saying', values: { what, message } } : what
}

/**
 * An enquiry's line on the timeline.
 * A car or a Story that is not this business's is left out, and the enquiry is still taken.
 */
const entryOf = async (
  { _id: business_id }: BusinessRow,
  { message, vehicle_id, story_id }: Contact,
): Promise<Entry> => {
  const car = vehicle_id ? await ShowroomService.findEver(business_id, vehicle_id) : null
  const origin = story_id ? await StoryService.credit(business_id, story_id) : null
  return {
    kind: 'message',
    body: wordsOf(car, message),
    vehicle_ids: car ? [car._id] : [],
    origin,
    story_id: origin && story_id,
  }
}

const start = async (business: BusinessRow, contact: Contact, _id: string): Promise<void> => {
  const { name, message, vehicle_id } = contact
  const phone = LeadService.readPhone(business, contact.phone)
  const entry = { ...(await entryOf(business, contact)), record_id: _id }
  const lead = await IntakeService.receiveContact(business, { name, phone, source: 'storefront', vehicle_id, entry })
  const conversation = await Conversation.create({
    _id,
    business_id: business._id,
    lead_id: lead._id,
    via: 'storefront',
    name,
    phone,
    vehicle_id: entry.vehicle_ids?.[0],
  })
  if (message) {
    await addToConversation(lead, conversation.toObject(), { sender: name, sender_kind: 'customer', body: message })
  }
}

/** A visitor sent their form again. What they edited in between joins the same enquiry. */
const amend = async (business: BusinessRow, conversation: ConversationRow, contact: Contact): Promise<void> => {
  const { name, message: body } = contact
  const lead = await LeadService.find(business._id, conversation.lead_id)
  await noteOtherPhone(business, lead, contact)
  if (body && !(await Message.exists({ ...within(conversation), body }))) {
    const entry = { kind: 'message', body, record_id: conversation._id } as const
    await IntakeService.receiveMessage(business, lead._id, { source: 'storefront', entry })
    await addToConversation(lead, conversation, { sender: name, sender_kind: 'customer', body })
  }
}

/**
 * A visitor's enquiry.
 * It always starts a conversation of its own, so the answer never reveals whether the phone belongs to a customer.
 */
export const contact = async (slug: string, input: Contact): Promise<{ conversation_token: string }> => {
  const business = await BusinessService.bySlug(slug)
  const id = idOfForm(business._id, input)
  await transact(business._id, async () => {
    const earlier = await Conversation.findById(id).lean()
    await (earlier ? amend(business, earlier, input) : start(business, input, id))
  })
  return { conversation_token: VisitorService.tokenOf(id) }
}
