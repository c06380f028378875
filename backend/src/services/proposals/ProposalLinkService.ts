import { type BodyOf, figuresSchema, type proposalLinkApi, type PublicProposal } from '@forecourt/contract'
import { isLiveProposal, wallClockOf, withOption } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Activity from '@/models/Activity'
import type { BusinessRow } from '@/models/Business'
import { idOfForm } from '@/models/fields'
import type { LeadRow } from '@/models/Lead'
import Proposal, { type ProposalRow } from '@/models/Proposal'
import Vehicle, { type VehicleRow } from '@/models/Vehicle'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as LimitService from '@/services/core/LimitService'
import * as NoticeService from '@/services/core/NoticeService'
import * as LeadService from '@/services/leads/customers/LeadService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { mailEnquiry } from '@/services/leads/waiting/enquiryMail'
import { presentPhotos } from '@/services/media/mediaFiles'
import { AppError, conflict, invalid, notFound } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { sameSecret } from '@/utils/secrets'
import { transact } from '@/utils/transaction'
import { describeOption, describeProposal } from './describeProposal'
import { idIn, tokenOf } from './linkToken'

interface Link {
  business: BusinessRow
  row: ProposalRow
  car: VehicleRow
}

/** What a token opens. A wrong one is a 404, and a link that has closed a 410 which does not say why. */
const follow = async (business: BusinessRow, token: string): Promise<Link> => {
  const business_id = business._id
  if (!sameSecret(token, tokenOf(idIn(token)))) {
    throw notFound()
  }
  const row = await Proposal.findOne({ _id: idIn(token), business_id }).lean()
  const car = row && (await Vehicle.findOne({ _id: row.vehicle_id, business_id, in_stock: true }).lean())
  const today = wallClockOf(now(), business.time_zone).date
  if (!row || !car || !isLiveProposal(row) || row.valid_until < today) {
    throw new AppError(410, 'closed', { key: 'proposals.link_closed' })
  }
  return { business, row, car }
}

/** The HTTP status of a link's page. */
export const statusOf = async (businessId: string, token: string): Promise<number> =>
  follow(await BusinessService.byId(businessId), token).then(
    () => 200,
    (error) => (error instanceof AppError ? error.status : Promise.reject(error)),
  )

/** Its fields are named one by one, so that a new one stays private. */
const present = ({ row, car }: Link): PublicProposal => ({
  ...figuresSchema.parse(row),
  vehicle_id: row.vehicle_id,
  vehicle_title: row.vehicle_title,
  vehicle_version: row.vehicle_version,
  vehicle_mileage: row.vehicle_mileage,
  photo: presentPhotos(car.photo_keys.slice(0, 1), 'vehicle')[0] ?? null,
  valid_until: row.valid_until,
  preferred_term_months: row.preferred_term_months,
  author_name: row.author_name,
  accepted: row.state === 'accepted',
})

const tellSeller = (lead: LeadRow, what: Wording): Promise<void> =>
  NoticeService.send(lead.business_id, [lead.assigned_member_id], {
    kind: 'proposal',
    wording: { key: 'proposals.notice', values: { name: lead.name, what } },
    target: { screen: 'lead', id: lead._id },
    lead,
  })

/** The proposal as a program reads it, which leaves no trace. */
export const preview = async (slug: string, token: string): Promise<PublicProposal> =>
  present(await follow(await BusinessService.bySlug(slug), token))

const recordOpening = async ({ business, row }: Link): Promise<void> => {
  if (row.opened_at) {
    return
  }
  await Proposal.updateOne({ _id: row._id }, { opened_at: now(), shared_at: row.shared_at ?? now() })
  const lead = await LeadService.find(business._id, row.lead_id)
  const body: Wording = { key: 'proposals.opened', values: { offer: describeProposal(row) } }
  await ActivityService.add(lead, { kind: 'proposal', body, record_id: row._id })
  await tellSeller(lead, body)
}

/** The proposal as a person opens it. The first time reaches the timeline and the seller. */
export const open = async (slug: string, token: string): Promise<PublicProposal> => {
  const business = await BusinessService.bySlug(slug)
  const link = await follow(business, token)
  if (!link.row.opened_at) {
    await transact(business._id, async () => recordOpening(await follow(business, token)))
  }
  return present(link)
}

/**
 * Runs a customer's reply.
 * The link is checked before the transaction too, so that a stranger never holds up the business's writes.
 */
const reply = async (slug: string, token: string, work: (link: Link) => Promise<void>): Promise<PublicProposal> => {
  const business = await BusinessService.bySlug(slug)
  const { row } = await follow(business, token)
  await LimitService.spend([['repliesToProposal', row._id]])
  return transact(business._id, async () => {
    await work(await follow(business, token))
    return present(await follow(business, token))
  })
}

/** Puts a reply on the timeline, gives the seller the task to answer it, and tells them. */
const handToSeller = async ({ business, row }: Link, entry: ActivityService.Entry, what: Wording): Promise<void> => {
  const task = { cause: 'enquiry', note: { key: 'proposals.answer_reply' } } as const
  const approach = { source: 'storefront', entry, task, vehicle_id: row.vehicle_id, notify: false } as const
  const lead = await IntakeService.receiveMessage(business, row.lead_id, approach)
  await tellSeller(lead, what)
  await mailEnquiry(business, lead)
}

/** The option that the customer prefers. Only a member accepts it. */
export const choose = (slug: string, token: string, term: number): Promise<PublicProposal> =>
  reply(slug, token, async (link) => {
    const chosen = withOption(link.row, term)
    if (chosen.term_months !== term) {
      throw invalid('term_months', 'proposals.no_such_option')
    }
    if (chosen.preferred_term_months === term) {
      return
    }
    if (chosen.state === 'accepted') {
      throw conflict('accepted', 'proposals.already_accepted')
    }
    await Proposal.updateOne({ _id: chosen._id }, { preferred_term_months: term, shared_at: chosen.shared_at ?? now() })
    const body: Wording = { key: 'proposals.preferred', values: { offer: describeOption(chosen) } }
    await handToSeller(link, { kind: 'proposal', body, record_id: chosen._id }, body)
  })

/** The customer's question. A repeated `client_id` has no second effect. */
export const ask = (slug: string, token: string, form: BodyOf<typeof proposalLinkApi.ask>): Promise<PublicProposal> =>
  reply(slug, token, async (link) => {
    const _id = idOfForm(link.row._id, form)
    if (await Activity.exists({ _id })) {
      return
    }
    const what: Wording = { key: 'proposals.asked', values: { car: link.row.vehicle_title } }
    await handToSeller(link, { _id, kind: 'message', body: form.question, origin: what }, what)
  })
