import { formatNumber, LANGUAGES, localeOf, type Phrase, vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type phrases from '@/lang/partnerships'
import Lead, { type LeadRow } from '@/models/Lead'
import Partnership, { type PartnershipRow } from '@/models/Partnership'
import Vehicle from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MemberService from '@/services/accounts/MemberService'
import * as NoticeService from '@/services/core/NoticeService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { found } from '@/utils/AppError'
import { transact } from '@/utils/transaction'

/** What happened to a partnership. */
export type News = keyof Pick<
  typeof phrases,
  | 'requested'
  | 'accepted'
  | 'accepted_otherwise'
  | 'withdrawn'
  | 'rejected'
  | 'lost'
  | 'sold_elsewhere'
  | 'car_gone'
  | 'dealer_left'
  | 'requester_left'
  | 'due'
  | 'paid'
  | 'repriced'
  | 'undone'
>

const FROM_REQUESTER: News[] = ['requested', 'withdrawn', 'requester_left']

/** The lead that one side has for a partnership, unless it has none or erased it. */
export const leadOf = async (deal: PartnershipRow, side: 'owner' | 'requester'): Promise<LeadRow | null> =>
  Lead.findOne({ _id: deal[`${side}_lead_id`], business_id: deal[`${side}_business_id`] }).lean()

/** News in words that both sides may read: it names no customer. */
export const wordingOf = async (deal: PartnershipRow, news: News): Promise<Wording> => {
  const dealer = await BusinessService.byId(deal.owner_business_id)
  const requester = await BusinessService.byId(deal.requester_business_id)
  const inEachLanguage = (rate: number): Phrase =>
    Object.fromEntries(
      LANGUAGES.map((language) => [language, formatNumber(rate, localeOf(language, requester.country))]),
    ) as Phrase
  const values = {
    dealer: dealer.name,
    requester: requester.name,
    seller: deal.requester_name,
    car: vehicleTitle(found(await Vehicle.findById(deal.vehicle_id, 'make model year').lean())),
    percent: inEachLanguage(deal.commission_pct),
    asked: inEachLanguage(deal.requested_pct),
    amount: { cents: deal.commission_cents ?? 0, currency: dealer.currency },
  }
  return { key: `partnerships.${news}`, values }
}

/**
 * Tells the side that did not act, writes on the timeline of the requester's customer, and refreshes both sides' apps.
 */
export const tell = async (deal: PartnershipRow, news: News): Promise<void> => {
  const [businessId, sellerId] = FROM_REQUESTER.includes(news)
    ? [deal.owner_business_id, null]
    : [deal.requester_business_id, deal.requester_member_id]
  const wording = await wordingOf(deal, news)
  const owners = await MemberService.ownersOf(businessId)
  await NoticeService.send(businessId, [sellerId, ...owners.map(({ _id }) => _id)], {
    kind: 'partnership',
    wording,
    target: { screen: 'partnership', id: deal._id },
  })
  const customer = await leadOf(deal, 'requester')
  if (customer) {
    await ActivityService.add(customer, { kind: 'stock', body: wording, record_id: deal._id })
  }
  for (const side of deal.business_ids) {
    await emit(side, 'partnership.changed', { id: deal._id })
  }
}

/**
 * The one way in which a partnership changes, under the lock of the car's business.
 * It writes on the requester's side too, so it locks that business as well.
 */
export const saveDeal = (
  before: PartnershipRow,
  change: Partial<PartnershipRow>,
  news: News,
): Promise<PartnershipRow> =>
  transact(before.requester_business_id, async () => {
    const deal = { ...before, ...change }
    await Partnership.updateOne({ _id: deal._id }, change)
    await tell(deal, news)
    return deal
  })
