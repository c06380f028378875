import { lineOf, sameLine } from '@forecourt/rules'
import Lead, { type LeadFacts, type LeadRow } from '@/models/Lead'

/** How someone can be reached. Phones are in E.164. */
export type Reachable = Pick<LeadFacts, 'phones' | 'email'>

/** A partner's lead stands for a customer who stays with the partner, so it never matches or merges. */
export const isPartnersLead = (lead: Pick<LeadFacts, 'first_source' | 'phones'>): boolean =>
  lead.first_source === 'partner' && lead.phones.length === 0

/** Whether someone has a phone's line, however it is spelled. */
export const hasPhone = ({ phones }: Pick<Reachable, 'phones'>, phone: string): boolean =>
  phones.some((own) => lineOf(own) === lineOf(phone))

/** The leads that have the line of any of some phones. */
export const withPhones = async (business_id: string, phones: string[]): Promise<LeadRow[]> =>
  phones.length > 0 ? Lead.find({ business_id, phones: { $in: phones.flatMap(sameLine) } }).lean() : []

/** The leads that share a phone or an e-mail with any of some people. */
export const possibleMatches = async (business_id: string, people: Reachable[]): Promise<LeadRow[]> => {
  const phones = people.flatMap((person) => person.phones)
  const emails = people.flatMap(({ email }) => email ?? [])
  const byPhone = await withPhones(business_id, phones)
  const byEmail = emails.length > 0 ? await Lead.find({ business_id, email: { $in: emails } }).lean() : []
  const leads = new Map([...byPhone, ...byEmail].map((lead) => [lead._id, lead]))
  return [...leads.values()].filter((lead) => !isPartnersLead(lead))
}

/** Who a person is. The phone decides; an e-mail does only when one side has no phone and exactly one lead has it. */
export const matchAmong = <Known extends Reachable>(leads: Known[], person: Reachable): Known | undefined => {
  const [byPhone] = person.phones.flatMap((phone) => leads.filter((lead) => hasPhone(lead, phone)))
  if (byPhone) {
    return byPhone
  }
  const [byEmail, another] = leads.filter(({ email }) => email !== null && email === person.email)
  const oneSideHasNoPhone = person.phones.length === 0 || byEmail?.phones.length === 0
  return oneSideHasNoPhone && !another ? byEmail : undefined
}

/** The lead that a person is, if they are known. */
export const findMatch = async (businessId: string, person: Reachable): Promise<LeadRow | undefined> =>
  matchAmong(await possibleMatches(businessId, [person]), person)

/** How a lead can be reached once it has what it lacked from a person who matched it. */
export const filledIn = (lead: Reachable, person: Reachable): Reachable => ({
  phones: lead.phones.length > 0 ? lead.phones : person.phones,
  email: lead.email ?? person.email,
})
