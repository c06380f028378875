import { after, MINUTE, openTimeAgo } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow } from '@/models/Lead'
import WaitWatch, { type WaitWatchRow } from '@/models/WaitWatch'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MemberService from '@/services/accounts/MemberService'
import * as AvailabilityService from '@/services/agenda/AvailabilityService'
import * as MailService from '@/services/core/MailService'
import * as NoticeService from '@/services/core/NoticeService'
import type { Reactions } from '@/services/core/reactions'
import { now } from '@/utils/clock'
import { appUrl } from '@/utils/links'
import { transact } from '@/utils/transaction'

const MOST_NAMED = 25

const lineOf = ({ name, waiting_since }: LeadRow): Wording => ({
  key: 'inbox.waiting_since',
  values: { name, since: { instant: waiting_since ?? now() } },
})

/** One notice and one mail for each owner, however many customers there are. */
const tellOwners = async (business: BusinessRow, leads: LeadRow[], count: number): Promise<void> => {
  const owners = await MemberService.ownersOf(business._id)
  const only = count === 1 ? leads[0] : undefined
  const wording: Wording = only
    ? { key: 'inbox.one_too_long', values: { name: only.name } }
    : { key: 'inbox.many_too_long', values: { count } }
  const ownerIds = owners.map(({ _id }) => _id)
  await NoticeService.send(business._id, ownerIds, {
    kind: 'waiting',
    wording,
    target: { screen: 'waiting' },
    lead: only,
    personal: true,
  })
  for (const owner of owners) {
    await MailService.queue(business, owner, {
      subject: wording,
      text: [...leads.map(lineOf), { key: 'inbox.see_waiting', values: { url: appUrl('waiting') } }],
      lead_ids: leads.map(({ _id }) => _id),
    })
  }
}

/** The watch's job. Each minute it tells the owners of the waits that have become too long since it last looked. */
export const check = ({ _id }: WaitWatchRow): Promise<void> =>
  transact(_id, async () => {
    const business = await BusinessService.byId(_id)
    const watch = await WaitWatch.findByIdAndUpdate(_id, { run_at: after(now(), MINUTE) }).lean()
    if (!watch || business.waiting_alert_minutes === null) {
      return
    }
    const openings = await AvailabilityService.openingsOf(_id)
    const tooLongAgo = openTimeAgo(now(), business.waiting_alert_minutes * MINUTE, openings, business.time_zone)
    const filter = { business_id: _id, waiting_since: { $gt: watch.told_until, $lte: tooLongAgo } }
    const leads = await Lead.find(filter).sort({ waiting_since: 1 }).limit(MOST_NAMED).lean()
    if (leads.length > 0) {
      await tellOwners(business, leads, await Lead.countDocuments(filter))
      await WaitWatch.updateOne({ _id }, { told_until: tooLongAgo })
    }
  })

/** Only a business that has asked to be told has a watch. */
export const reactions: Reactions = {
  businessChanged: async (before, { _id, waiting_alert_minutes }) => {
    if (waiting_alert_minutes === before.waiting_alert_minutes) {
      return
    }
    if (waiting_alert_minutes === null) {
      await WaitWatch.deleteOne({ _id })
      return
    }
    const isNew = { business_id: _id, told_until: new Date(0) }
    await WaitWatch.updateOne({ _id }, { $set: { run_at: now() }, $setOnInsert: isNew }, { upsert: true })
  },
}
