import { randomInt } from 'node:crypto'
import type { Invite as InviteView, Page, PageQuery, Role } from '@forecourt/contract'
import { after, DAY } from '@forecourt/rules'
import Invite, { type InviteRow } from '@/models/Invite'
import Member from '@/models/Member'
import * as LimitService from '@/services/core/LimitService'
import * as MailService from '@/services/core/MailService'
import { type Caller, inBusiness } from '@/services/core/scope'
import { conflict, found, invalid } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { appUrl } from '@/utils/links'
import { pageOf } from '@/utils/paging'

const VALID_DAYS = 14
/** Without the characters that are mistaken for one another. */
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
const CODE_LENGTH = 10

const present = ({ _id, email, role, code, expires_at }: InviteRow): InviteView => ({
  id: _id,
  email,
  role,
  code,
  expires_at: expires_at.toISOString(),
})

/** Invites someone by e-mail, in place of any earlier invite to them. */
export const create = async (caller: Caller, { email, role }: { email: string; role: Role }): Promise<InviteView> => {
  if (await Member.exists({ ...inBusiness(caller), email })) {
    throw conflict('email_taken', 'accounts.email_taken', {}, { fields: { email: { key: 'accounts.email_taken' } } })
  }
  await LimitService.spend([['mailToAnyAddress', caller.business._id]])
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('')
  await Invite.deleteMany({ ...inBusiness(caller), email })
  const invite = await Invite.create({
    ...inBusiness(caller),
    email,
    role,
    code,
    invited_by: caller.member._id,
    expires_at: after(now(), VALID_DAYS * DAY),
  })
  const values = {
    name: caller.member.name,
    business: caller.business.name,
    code,
    link: appUrl(`join?code=${code}`),
    days: VALID_DAYS,
  }
  await MailService.queue(
    caller.business,
    { email, language: caller.business.language },
    {
      subject: { key: 'accounts.invite_subject', values },
      text: [{ key: 'accounts.invite_text', values }],
    },
  )
  return present(invite)
}

/** The invites that can still be accepted. */
export const list = async (caller: Caller, query: PageQuery): Promise<Page<InviteView>> => {
  const { rows, next_cursor } = await pageOf(
    Invite,
    { filter: { ...inBusiness(caller), expires_at: { $gt: now() } }, by: 'created_at', order: 'descending' },
    query,
  )
  return { items: rows.map(present), next_cursor }
}

/** Withdraws an invite. */
export const withdraw = async (caller: Caller, id: string): Promise<void> => {
  found(await Invite.findOneAndDelete({ _id: id, ...inBusiness(caller) }))
}

/** The invite that a code stands for, however it was typed, if it was sent to this e-mail. */
export const find = async (code: string, email: string): Promise<InviteRow> => {
  const invite = await Invite.findOne({
    code: code.toUpperCase().replace(/[\s-]/g, ''),
    expires_at: { $gt: now() },
  }).lean()
  if (!invite) {
    throw invalid('code', 'accounts.bad_invite')
  }
  if (invite.email !== email) {
    throw invalid('email', 'accounts.other_invitee')
  }
  return invite
}
