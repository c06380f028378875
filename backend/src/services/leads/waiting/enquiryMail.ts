import { after, HOUR } from '@forecourt/rules'
import type { Wording } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow } from '@/models/Lead'
import Member from '@/models/Member'
import { coversOf } from '@/services/core/cover'
import * as MailService from '@/services/core/MailService'
import * as LeadService from '@/services/leads/customers/LeadService'
import { now } from '@/utils/clock'
import { appUrl } from '@/utils/links'

/** One mail is enough for a customer who goes on writing, or for a chat that goes back and forth. */
const QUIET_AFTER_A_MAIL = 4 * HOUR

const wasJustMailed = ({ mailed, assigned_member_id }: LeadRow): boolean =>
  mailed !== null && mailed.seller_id === assigned_member_id && now() < after(mailed.at, QUIET_AFTER_A_MAIL)

/**
 * Mails a customer's enquiry to their seller, and to whoever covers for them.
 * Without `words`, it quotes what is unanswered.
 */
export const mailEnquiry = async (business: BusinessRow, lead: LeadRow, words?: Wording | string): Promise<void> => {
  const { _id, assigned_member_id: seller_id } = lead
  if (!seller_id || wasJustMailed(lead)) {
    return
  }
  const sellers = await Member.find({ _id: seller_id }).lean()
  const covers = await coversOf(business._id, seller_id)
  const url = appUrl(lead.waiting_since ? `leads/${_id}/messages` : `leads/${_id}`)
  for (const member of [...sellers, ...covers].filter(({ enquiry_email }) => enquiry_email)) {
    await MailService.queue(business, member, {
      subject: { key: 'inbox.mail_subject', values: { name: lead.name } },
      text: [
        LeadService.describe(lead),
        words ?? lead.unanswered?.body ?? '',
        { key: 'inbox.mail_answer', values: { url } },
        { key: 'inbox.mail_footer' },
      ],
      lead_ids: [_id],
    })
  }
  await Lead.updateOne({ _id }, { mailed: { seller_id, at: now() } })
}
