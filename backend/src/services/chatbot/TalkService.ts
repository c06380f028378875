import type { BodyOf, Chatbot, chatbotApi } from '@forecourt/contract'
import { asksForPerson, asksOtherFigure, onlyGreets, vehicleTitle } from '@forecourt/rules'
import { word, type Wording } from '@/lang/i18n'
import BotTalk from '@/models/BotTalk'
import type { BusinessRow } from '@/models/Business'
import type { VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MemberService from '@/services/accounts/MemberService'
import * as ChannelService from '@/services/channels/ChannelService'
import * as AssignmentService from '@/services/leads/sellers/AssignmentService'
import { mailEnquiry } from '@/services/leads/waiting/enquiryMail'
import { mediaUrl } from '@/services/media/mediaFiles'
import * as MessagingService from '@/services/messages/MessagingService'
import { forbidden, found, notFound } from '@/utils/AppError'
import { storefrontUrl, vehicleUrl } from '@/utils/links'
import { transact } from '@/utils/transaction'
import * as ChatbotService from './ChatbotService'
import { heardFrom } from './heardFrom'
import { matchingCars } from './matchingCars'

type Say = (text: Wording | string, image?: string) => Promise<unknown>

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
  const wanted = settings.handoff_member_id ?? lead.assigned_member_id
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
  { heard, isFirst }: { heard: string[]; isFirst: boolean },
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
  if (isFirst) {
    await say(settings.greeting || { key: 'chatbot.greeting', values: { business: business.name } })
  }
  const question = settings.questions[heard.length - 1]
  if (question) {
    await say(question)
    return false
  }
  const aboutTheCar = heard.filter((_, place) => !asksOtherFigure(settings.questions[place - 1] ?? ''))
  const cars = await matchingCars(business._id, aboutTheCar)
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
  const phone = MessagingService.senderOf(business, inbound.from)
  await transact(business_id, async () => {
    const settings = await ChatbotService.read(business_id)
    const earlier = settings.enabled && state === 'connected' ? await heardFrom(business, phone) : null
    // While the bot talks, the seller hears at the handoff; the follow-up covers a customer who stops halfway.
    const arrival = await MessagingService.receive(business, { ...inbound, id }, { notify: !earlier })
    if (arrival && earlier) {
      const text = inbound.body ?? ''
      const isFirst = earlier.length === 0
      // A greeting or a photo answers no question, so the same one is asked again.
      const heard = !isFirst && onlyGreets(text) ? earlier : [...earlier, text]
      const handed_off = await answer(business, settings, arrival, { heard, isFirst })
      await BotTalk.updateOne(
        { _id: arrival.conversation._id },
        { business_id, lead_id: arrival.lead._id, heard, handed_off },
        { upsert: true },
      )
    }
  })
  return { received: true }
}
