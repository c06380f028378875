import Business from '@/models/Business'
import Closure from '@/models/Closure'
import Invite from '@/models/Invite'
import Member from '@/models/Member'
import PartnerTerms from '@/models/PartnerTerms'
import RefreshToken from '@/models/RefreshToken'
import User from '@/models/User'
import { emit } from '@/realtime/events'
import { now } from '@/utils/clock'
import * as MemberService from './MemberService'

/**
 * The row itself stays, so that its slugs are never given out again and its partners' deals keep
 * their name and currency.
 */
const DELETED = {
  deleted: true,
  phone: '',
  address: '',
  province: '',
  postal_code: '',
  coordinates: '',
  about: '',
  logo_key: null,
  lead_assignee_id: null,
}

/**
 * Deletes a business, inside a transaction. At once nobody can sign in to it, its storefront is gone, partners no
 * longer see its cars, and its team's e-mails are free. The job in services/closure removes the rest.
 */
export const begin = async (business_id: string): Promise<void> => {
  const team = await MemberService.teamOf(business_id)
  await User.deleteMany({ _id: { $in: team.map(({ user_id }) => user_id) } })
  await RefreshToken.deleteMany({ member_id: { $in: team.map(({ _id }) => _id) } })
  await Member.deleteMany({ business_id })
  await Invite.deleteMany({ business_id })
  await PartnerTerms.deleteOne({ _id: business_id })
  await Business.updateOne({ _id: business_id }, DELETED)
  await Closure.create({ business_id, run_at: now() })
  await emit(business_id, 'business.changed', { id: business_id })
  await emit(business_id, 'partnership.changed', { id: business_id })
}
