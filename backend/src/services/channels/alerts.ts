import type { NoticeTarget } from '@forecourt/contract'
import { after, MINUTE, vehicleTitle } from '@forecourt/rules'
import type { Key, Values, Wording } from '@/lang/i18n'
import type { ChannelRow } from '@/models/Channel'
import type { MemberRow } from '@/models/Member'
import Notification from '@/models/Notification'
import type { VehicleRow } from '@/models/Vehicle'
import { emit } from '@/realtime/events'
import * as BusinessService from '@/services/accounts/BusinessService'
import * as MemberService from '@/services/accounts/MemberService'
import * as MailService from '@/services/core/MailService'
import * as NoticeService from '@/services/core/NoticeService'
import { now } from '@/utils/clock'
import { appUrl } from '@/utils/links'
import * as ChannelService from './ChannelService'

/** News of one kind within this time shares a notice. */
const TOGETHER = 10 * MINUTE

const PATHS = {
  story: 'stories/',
  failed_stories: 'stories?filter=failed',
  fill_week: 'fill-week?date=',
  publications: 'publications',
  integrations: 'integrations',
  lead_sources: 'lead-sources',
}

export interface Alert extends Pick<NoticeService.Notice, 'kind' | 'wording'> {
  target: NoticeTarget & { screen: keyof typeof PATHS }
  /** What the e-mail adds to the notice. */
  letter?: Partial<MailService.Letter>
}

export interface CountedAlert extends Alert {
  count: number
  /** The text when the notice is about several; it takes `%{count}`. */
  many: Key
  /** The screen that lists several. */
  list: keyof typeof PATHS
}

/** The values by which a text names a car on a channel. */
export const naming = (car: VehicleRow, channel: ChannelRow): Values => ({
  car: vehicleTitle(car),
  channel: ChannelService.nameOf(channel),
})

const tell = async (businessId: string, members: MemberRow[], { letter, ...notice }: Alert): Promise<void> => {
  const business = await BusinessService.byId(businessId)
  const link: Wording = {
    key: 'channels.open_app',
    values: { url: appUrl(PATHS[notice.target.screen] + (notice.target.id ?? notice.target.date ?? '')) },
  }
  await NoticeService.send(
    businessId,
    members.map(({ _id }) => _id),
    notice,
  )
  for (const member of members) {
    await MailService.queue(business, member, {
      subject: notice.wording,
      ...letter,
      text: [notice.wording, ...(letter?.text ?? []), link],
    })
  }
}

/** Tells the owners, in the inbox, live and by e-mail. */
export const alert = async (businessId: string, news: Alert): Promise<void> =>
  tell(businessId, await MemberService.ownersOf(businessId), news)

/** Asks one member, in the same three ways, to do something by hand. */
export const remind = async (businessId: string, memberId: string, news: Alert): Promise<void> =>
  tell(
    businessId,
    (await MemberService.teamOf(businessId)).filter(({ _id }) => _id === memberId),
    news,
  )

/**
 * Tells the owners, and the members in `memberIds`, what became of some posts.
 * A recent notice of the same kind is counted up instead of sending another.
 */
export const alertTogether = async (
  businessId: string,
  memberIds: string[],
  { count, many, list, ...news }: CountedAlert,
): Promise<void> => {
  const several = (total: number): Pick<Alert, 'wording' | 'target'> => ({
    wording: { key: many, values: { count: total } },
    target: { screen: list },
  })
  const team = await MemberService.teamOf(businessId)
  const readers = team.filter(({ _id, role }) => role === 'owner' || memberIds.includes(_id))
  for (const member of readers) {
    const recent = await Notification.findOne({
      business_id: businessId,
      member_id: member._id,
      created_at: { $gt: after(now(), -TOGETHER) },
      kind: news.kind,
    }).lean()
    if (!recent) {
      await tell(businessId, [member], { ...news, ...(count > 1 && several(count)) })
      continue
    }
    const toldOf = Number(recent.wording.values?.count ?? 1)
    await Notification.updateOne({ _id: recent._id }, { ...several(toldOf + count), read: false })
    if (recent.read) {
      await emit(businessId, 'notification.new', { id: recent._id }, { member_id: member._id })
    }
  }
}
