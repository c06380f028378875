import type { BodyOf, Chatbot, chatbotApi } from '@forecourt/contract'
import { asksForPerson, budgetOf, carsFor, queryTerms, vehicleTitle } from '@forecourt/rules'
import { word, type Wording } from '@/lang/i18n'
import BotTalk from '@/models/BotTalk'
import type { BusinessRow } from '@/models/Business'
import Conversation from '@/models/Conversation'
import Message from '@/models/Message'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MemberService from '@/services/accounts/MemberService'
import * as ChannelService from '@/services/channels/ChannelService'
import * as AssignmentService from '@/services/leads/sellers/AssignmentService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { mailEnquiry } from '@/services/leads/waiting/enquiryMail'
import { mediaUrl } from '@/services/media/mediaFiles'
import { within } from '@/services/messages/messageWrites'
import * as MessagingService from '@/services/messages/MessagingService'
import { forbidden, found, notFound } from '@/utils/AppError'
import { storefrontUrl, vehicleUrl } from '@/utils/links'
import { transact } from '@/utils/transaction'
import * as ChatbotService from './ChatbotService'

/** How many cars of each kind of candidate are weighed. */
const MOST_WEIGHED = 200
const MOST_TERMS = 50

type Say = (text: Wording | string, image?: string) => Promise<unknown>

/** What the bot has heard from a phone so far; null once it has handed over, or a member has answered. */
const heardFrom = async (business: BusinessRow, phone: string): Promise<string[] | null> => {
  const conversation = await Conversation.findOne({
    business_id: business._id,
    handle: LeadService.readPhone(business, phone, 'from'),
  }).lean()
  if (!conversation) {
    return []
  }
  const talk = await BotTalk.findById(conversation._id).lean()
  return talk?.handed_off || (await Message.exists({ ...within(conversation), sender_kind: 'member' }))
    ? null
    : (talk?.heard ?? [])
}

const matchingCars = async ({ _id }: BusinessRow, heard: string[]): Promise<VehicleRow[]> => {
  const affordable = {
    business_id: _id,
    in_stock: true,
    status: 'available',
    price_cents: { $lte: budgetOf(heard) ?? Infinity },
  } as const
  const terms = queryTerms(heard.join(' '))
    .filter((term) => term.length > 1)
    .slice(0, MOST_TERMS)
  const named = await Vehicle.find({ ...affordable, public_terms: { $in: terms } })
    .limit(MOST_WEIGHED)
    .lean()
  const newest = await Vehicle.find({ ...affordable, _id: { $nin: named.map((car) => car._id) } })
    .sort({ created_at: -1 })
    .limit(MOST_WEIGHED)
    .lean()
  return carsFor(heard, [...named, ...newest])
}

const showCars = async (business: BusinessRow, cars: VehicleRow[], say: Say): Promise<void> => {
  if (cars.length === 0) {
    await say({ key: 'chatbot.no_car', values: { link: storefrontUrl(business.slug) } })
  }
  for (const car of cars) {
    const values = {
      title: vehicleTitle(car),
      price: { cents: car.price_cents },
      link: vehicleUrl(business.slug, car._id),
    }
    await say({ key: 'chatbot.car', values }, car.photo_keys[0] && mediaUrl(car.photo_keys[0], 'vehicle', 'medium'))
  }
}

const handOff = async (
  settings: Chatbot,
  { lead, conversation }: MessagingService.Arrival,
  cars: VehicleRow[],
  say: Say,
): Promise<void> => {
  // A customer who came some other way first stays with the seller who knows them.
  const wanted = (lead.first_source === 'chatbot' && settings.handoff_member_id) || lead.assigned_member_id
  const team = await MemberService.teamOf(lead.business_id)
  const seller = found(team.find(({ _id }) => _id === wanted) ?? team[0])
  const values = { seller: seller.name }
  await say({ key: 'chatbot.farewell', values })
  const entry = { kind: 'handoff', body: { key: 'chatbot.handed_off', values }, record_id: conversation._id } as const
  const assigned = await AssignmentService.assign(lead, seller, null, {
    ...entry,
    vehicle_ids: cars.map(({ _id }) => _id),
  })
  await mailEnquiry(await BusinessService.byId(lead.business_id), assigned)
}

/** The bot's turn: greeting, the next question, or the cars and the handoff. Says whether it handed off. */
const answer = async (
  business: BusinessRow,
  settings: Chatbot,
  arrival: MessagingService.Arrival,
  heard: string[],
): Promise<boolean> => {
  const say: Say = (text, image) =>
    MessagingService.sendAsBot(
      business,
      arrival.conversation._id,
      word({ language: business.language, business }, text),
      image,
    )
  if (asksForPerson(arrival.message.body)) {
    await handOff(settings, arrival, [], say)
    return true
  }
  if (heard.length === 1) {
    await say(settings.greeting || { key: 'chatbot.greeting', values: { business: business.name } })
  }
  const question = settings.questions[heard.length - 1]
  if (question) {
    await say(question)
    return false
  }
  const cars = await matchingCars(business, heard)
  await showCars(business, cars, say)
  await handOff(settings, arrival, cars, say)
  return true
}

/** A customer's message from the messaging connector. It is kept for the team whether or not the bot answers. */
export const receive = async (
  channelId: string,
  secret: string,
  inbound: BodyOf<typeof chatbotApi.inbound>,
): Promise<{ received: true }> => {
  const { business_id, kind, state, connection } = await ChannelService.authenticate(channelId, secret)
  if (kind !== 'messaging') {
    throw notFound()
  }
  if (state === 'unavailable') {
    throw forbidden('plan_locked')
  }
  const business = await BusinessService.byId(business_id)
  // Another provider may use the same ids for other messages.
  const id = `${connection.url} ${inbound.id}`
  await transact(business_id, async () => {
    const settings = await ChatbotService.read(business_id)
    const earlier = settings.enabled && state === 'connected' ? await heardFrom(business, inbound.from) : null
    // While the bot talks, the seller hears at the handoff; the follow-up covers a customer who stops halfway.
    const arrival = await MessagingService.receive(business, { ...inbound, id }, { notify: !earlier })
    if (arrival && earlier) {
      const heard = [...earlier, inbound.body]
      const handed_off = await answer(business, settings, arrival, heard)
      await BotTalk.updateOne(
        { _id: arrival.conversation._id },
        { business_id, lead_id: arrival.lead._id, heard, handed_off },
        { upsert: true },
      )
    }
  })
  return { received: true }
}
