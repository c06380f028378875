import Handover, { type HandoverRow } from '@/models/Handover'
import Lead from '@/models/Lead'
import Member, { type MemberRow } from '@/models/Member'
import { emit } from '@/realtime/events'
import * as NoticeService from '@/services/core/NoticeService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { transact } from '@/utils/transaction'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { giveChildRows } from '@/services/leads/customers/childRows'

/** Few enough leads for one transaction to hold up the business's other writes for well under a second. */
export const BATCH = 200

/** Moves one batch of leads, and says whether those were the last. */
const moveBatch = async (
  { former_id, former_name }: Pick<HandoverRow, 'former_id' | 'former_name'>,
  successor: MemberRow,
): Promise<boolean> => {
  const { business_id } = successor
  const heir = { assigned_member_id: successor._id }
  const leads = await Lead.find({ business_id, assigned_member_id: former_id }, 'business_id stage').limit(BATCH).lean()
  const ids = leads.map(({ _id }) => _id)
  await Lead.updateMany({ _id: { $in: ids } }, heir)
  await giveChildRows(business_id, ids, successor._id)
  const entry: ActivityService.Entry = {
    kind: 'assignment',
    body: { key: 'leads.inherited', values: { seller: successor.name, former: former_name } },
  }
  await ActivityService.write(leads.filter(LeadService.isOpen).map((lead) => [lead, entry]))
  await emit(business_id, 'leads.changed', { id: business_id }, heir)
  return leads.length < BATCH
}

/** Gives a successor the leads of a member who leaves: one batch at once, and any others by a job. */
export const start = async ({ _id, business_id, name }: MemberRow, successor: MemberRow): Promise<void> => {
  const former = { former_id: _id, former_name: name }
  const count = await Lead.countDocuments({ business_id, assigned_member_id: _id })
  await NoticeService.send(business_id, count > 0 ? [successor._id] : [], {
    kind: 'leads_assigned',
    wording: { key: 'team.inherited', values: { former: name, count } },
    target: { screen: 'leads' },
  })
  await Handover.updateMany({ business_id, successor_id: _id }, { successor_id: successor._id })
  if (!(await moveBatch(former, successor))) {
    await Handover.create({ ...former, business_id, successor_id: successor._id, run_at: now() })
  }
}

/** The job, which stays due until the last batch. */
export const resume = ({ _id, business_id }: HandoverRow): Promise<void> =>
  transact(business_id, async () => {
    const handover = await Handover.findById(_id).lean()
    if (handover && (await moveBatch(handover, found(await Member.findById(handover.successor_id).lean())))) {
      await Handover.deleteOne({ _id })
    }
  })
