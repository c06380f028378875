import { fold, lineOf } from '@forecourt/rules'
import type { LeadRow } from '@/models/Lead'
import { hasPhone, matchAmong, type Reachable } from '@/services/leads/customers/matching'

interface Identity extends Reachable {
  name: string
}

/** A customer, with the phones and the address that the rows so far leave them. */
export interface Person extends Identity {
  /** As stored; null for someone whom this import adds. */
  lead: LeadRow | null
}

/** Whether two names are the same, whatever their case and accents. */
export const isSameName = (one: { name: string }, other: { name: string }): boolean =>
  fold(one.name) === fold(other.name)

const hasMainPhone = ({ phones }: Reachable, phone: string): boolean => hasPhone({ phones: phones.slice(0, 1) }, phone)

/** The customers that an import's rows may be about: stored leads, and those that earlier rows have added. */
export class Directory {
  private readonly leadIds = new Set<string>()
  private readonly byLine = new Map<string, Person>()
  private readonly byEmail = new Map<string, Person[]>()
  private readonly withoutPhone = new Map<string, Person>()

  /** Enters the stored leads that it does not have yet. */
  enter(leads: LeadRow[]): void {
    for (const lead of leads.filter(({ _id }) => !this.leadIds.has(_id))) {
      this.leadIds.add(lead._id)
      this.extend({ name: lead.name, phones: [], email: null, lead }, lead)
    }
  }

  /** Whom a row is about, if anyone. */
  find(row: Identity): Person | undefined {
    const phones = row.phones.filter((phone) => !this.isShared(row, phone))
    const holders = phones.flatMap((phone) => this.byLine.get(lineOf(phone)) ?? [])
    // Two are enough to show that an address is not one customer's alone.
    const withEmail = this.byEmail.get(row.email ?? '')?.slice(0, 2) ?? []
    const match = matchAmong([...new Set([...holders, ...withEmail])], { phones, email: row.email })
    // Otherwise someone who has only a family's shared address would be added again by every import.
    return match ?? (row.phones.length === 0 ? this.withoutPhone.get(`${row.email} ${fold(row.name)}`) : undefined)
  }

  /** Gives a person the row's phones that are nobody's yet, and its e-mail address if they have none. */
  extend(person: Person, { phones, email }: Reachable): void {
    for (const phone of phones) {
      if (!this.byLine.has(lineOf(phone))) {
        this.byLine.set(lineOf(phone), person)
        person.phones.push(phone)
      }
    }
    if (email && !person.email) {
      person.email = email
      const sharing = this.byEmail.get(email) ?? []
      sharing.push(person)
      this.byEmail.set(email, sharing)
    }
    if (person.phones.length === 0) {
      this.withoutPhone.set(`${person.email} ${fold(person.name)}`, person)
    }
  }

  /** A second phone of two people with different names is their office's or their home's, and identifies neither. */
  private isShared(row: Identity, phone: string): boolean {
    const holder = this.byLine.get(lineOf(phone))
    return Boolean(holder && !hasMainPhone(row, phone) && !hasMainPhone(holder, phone) && !isSameName(row, holder))
  }
}
