import type { appraisalApi, Appraisal as AppraisalView, BodyOf, Page, QueryOf, ResponseOf } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import Appraisal, { type AppraisalRow } from '@/models/Appraisal'
import type { BusinessRow } from '@/models/Business'
import { idOfForm } from '@/models/fields'
import type { LeadRow } from '@/models/Lead'
import { emit } from '@/realtime/events'
import * as NoticeService from '@/services/core/NoticeService'
import { type Caller, inBusiness, inSight, visible } from '@/services/core/scope'
import { cancelTasks, changeTask, findOpenTask } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import * as IntakeService from '@/services/leads/funnel/IntakeService'
import { contactsOf, type LeadContact } from '@/services/leads/customers/leadContacts'
import * as LeadService from '@/services/leads/customers/LeadService'
import { refreshLead } from '@/services/leads/customers/leadWrites'
import { mailEnquiry } from '@/services/leads/waiting/enquiryMail'
import { presentPhotos } from '@/services/media/mediaFiles'
import * as MediaService from '@/services/media/MediaService'
import { found, invalid, requireAsSeen } from '@/utils/AppError'
import { requireRealYear } from '@/services/stock/modelYear'
import { pageOf } from '@/utils/paging'
import { transact } from '@/utils/transaction'
import { amendAppraisal } from './amendAppraisal'

const presentWith = (lead: LeadContact, row: AppraisalRow): AppraisalView => ({
  id: row._id,
  business_id: row.business_id,
  lead_id: row.lead_id,
  lead,
  make: row.make,
  model: row.model,
  year: row.year,
  mileage: row.mileage,
  intent: row.intent,
  offered_cents: row.offered_cents,
  state: row.state,
  photos: presentPhotos(row.photo_keys, 'appraisal'),
  created_at: row.created_at.toISOString(),
})

const presentAll = async ({ business }: Caller, rows: AppraisalRow[]): Promise<AppraisalView[]> => {
  const leads = await contactsOf(
    business._id,
    rows.map(({ lead_id }) => lead_id),
  )
  return rows.flatMap((row) => {
    // Its lead can be erased between the two reads.
    const lead = leads.get(row.lead_id)
    return lead ? presentWith(lead, row) : []
  })
}

const present = async (caller: Caller, row: AppraisalRow): Promise<AppraisalView> =>
  found((await presentAll(caller, [row]))[0])

const find = async (caller: Caller, id: string): Promise<AppraisalRow> =>
  visible(caller, await Appraisal.findOne({ _id: id, ...inBusiness(caller) }).lean())

/** One request. */
export const read = async (caller: Caller, id: string): Promise<AppraisalView> =>
  present(caller, await find(caller, id))

/** A page of the requests of the caller's leads. */
export const list = async (
  caller: Caller,
  { state, lead_id, ...query }: QueryOf<typeof appraisalApi.list>,
): Promise<Page<AppraisalView>> => {
  const filter = { ...inSight(caller), ...(state && { state }), ...(lead_id && { lead_id }) }
  const { rows, next_cursor } = await pageOf(Appraisal, { filter, by: 'created_at', order: 'descending' }, query)
  return { items: await presentAll(caller, rows), next_cursor }
}

/** A visitor's car, to sell or to trade in. The answer is the same whether or not their phone was known. */
export const submit = (
  business: BusinessRow,
  form: BodyOf<typeof appraisalApi.submit>,
): Promise<ResponseOf<typeof appraisalApi.submit>> =>
  transact(business._id, async () => {
    const { name, phone, client_id, amendable, ...input } = form
    const id = idOfForm(business._id, form)
    requireRealYear(input.year)
    const earlier = await Appraisal.findById(id).lean()
    if (earlier) {
      await amendAppraisal(business, earlier, form)
      return { id, state: 'new' }
    }
    const photo_keys = [...new Set(input.photo_keys)]
    const values = { car: vehicleTitle(input) }
    await MediaService.hold(business._id, id, 'appraisal', photo_keys)
    const lead = await IntakeService.receiveContact(business, {
      name,
      phone,
      source: 'appraisal',
      entry: { kind: 'appraisal', body: { key: `appraisals.${input.intent}`, values }, record_id: id },
      task: { cause: 'appraisal', record_id: id, note: { key: 'appraisals.step', values } },
      notify: false,
    })
    const { state } = await Appraisal.create({
      ...input,
      _id: id,
      business_id: business._id,
      lead_id: lead._id,
      assigned_member_id: lead.assigned_member_id,
      photo_keys,
    })
    const wording: Wording = { key: 'appraisals.notice', values: { ...values, name: lead.name } }
    await NoticeService.send(business._id, [lead.assigned_member_id], {
      kind: 'appraisal',
      wording,
      target: { screen: 'appraisal', id },
      lead,
    })
    await mailEnquiry(business, lead, wording)
    await emit(business._id, 'appraisal.changed', { id }, lead)
    return { id, state }
  })

/** A value makes a request Offered, and taking the value away puts it back in review. */
const stateAfter = ({ state }: AppraisalRow, offer: number | null | undefined): AppraisalRow['state'] => {
  if (typeof offer === 'number') {
    return 'offered'
  }
  return offer === null && state === 'offered' ? 'reviewing' : state
}

/**
 * A closed request takes its task with it. After an offer the task stays due, since the customer has yet to hear it.
 */
const followState = async (lead: LeadRow, row: AppraisalRow): Promise<void> => {
  const subject = { cause: 'appraisal', record_id: row._id } as const
  if (row.state === 'closed') {
    return cancelTasks(lead, subject)
  }
  const task = await findOpenTask(lead, subject)
  if (task) {
    const key = row.state === 'offered' ? 'appraisals.step_after' : 'appraisals.step'
    await changeTask(task, { note: { key, values: { car: vehicleTitle(row) } } })
  }
}

/** Sets the offered value or the state, each on the lead's timeline. */
export const change = async (
  caller: Caller,
  id: string,
  input: BodyOf<typeof appraisalApi.change>,
): Promise<AppraisalView> => {
  const before = await find(caller, id)
  requireAsSeen(input.expected_state, before.state)
  const { offered_cents = before.offered_cents, state = stateAfter(before, input.offered_cents) } = input
  if (state === 'offered' && offered_cents === null) {
    throw invalid('offered_cents', 'appraisals.needs_value')
  }
  await Appraisal.updateOne({ _id: id }, { offered_cents, state })
  await emit(before.business_id, 'appraisal.changed', { id }, before)

  const steps = new Set([
    offered_cents !== before.offered_cents && (offered_cents === null ? ('withdrawn' as const) : ('offered' as const)),
    state !== before.state && state,
  ])
  const lead = await LeadService.find(before.business_id, before.lead_id)
  const values = { car: vehicleTitle(before), value: { cents: offered_cents ?? 0 } }
  for (const step of [...steps].filter((taken) => taken !== false)) {
    await ActivityService.add(lead, {
      kind: 'appraisal',
      body: { key: `appraisals.${step}`, values },
      author: caller.member,
      record_id: id,
    })
  }
  await followState(lead, { ...before, state })
  await refreshLead(lead)
  return present(caller, { ...before, offered_cents, state })
}
