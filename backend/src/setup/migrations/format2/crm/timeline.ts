import { type Phrase, type Stage, STAGES } from '@forecourt/rules'
import { idOf, type LeadHistory, type OldEntry, type OldWording } from './format1'

/** A change of stage, as the timeline recorded it. */
export interface OldMove {
  at: Date
  from?: Stage
  to?: Stage
  why?: OldWording | string
}

export interface Seller {
  member_id: string | null
  member_name: string | null
}

/** A sale's entry was written just after the time that the sale holds. */
const ENTRY_DELAY_MS = 1000
const ASSIGNING = ['leads.assigned', 'leads.inherited', 'chatbot.handed_off']

// In English, a stage's name is its code with a capital.
const stageNamed = (name: unknown): Stage | undefined =>
  STAGES.find((stage) => stage === (name as Phrase).en.toLowerCase())

const moveIn = ({ key, values = {} }: OldWording, at: Date): OldMove =>
  key === 'leads.moved'
    ? { at, from: stageNamed(values.from), to: stageNamed(values.to) }
    : {
        ...moveIn(values.what as OldWording, at),
        ...(key === 'leads.because' && { why: values.why as OldMove['why'] }),
      }

/** A lead's changes of stage, oldest first. */
export const movesOf = ({ entries }: LeadHistory): OldMove[] =>
  entries.flatMap(({ kind, body, created_at }) =>
    kind === 'stage_change' && typeof body === 'object' ? moveIn(body, created_at) : [],
  )

const wordingsOf = (entries: OldEntry[], keys: string[]): OldWording[] =>
  entries.flatMap(({ body }) => (typeof body === 'object' && keys.includes(body.key) ? body : []))

/**
 * The timeline names a seller without an id. One who has left is known by what they wrote, or else by their name alone.
 */
const sellerNamed = ({ lead, team, entries }: LeadHistory, name: string): Seller => {
  const namesakes = team.filter((member) => member.name === name)
  const member = namesakes.find(({ _id }) => _id === lead.assigned_member_id) ?? namesakes[0]
  const authorId = entries.find(({ author_name }) => author_name === name)?.author_member_id
  return { member_id: member?._id ?? authorId ?? idOf(lead.business_id, name), member_name: name }
}

/** Who had a lead at some time, by its timeline. */
export const sellerAt = (history: LeadHistory, at: Date): Seller => {
  const { lead, team, entries } = history
  const before = entries.filter(({ created_at }) => created_at.getTime() <= at.getTime() + ENTRY_DELAY_MS)
  const later = entries.slice(before.length)
  const lastAssignment = wordingsOf(before, ASSIGNING).at(-1)
  if (lastAssignment) {
    return sellerNamed(history, String(lastAssignment.values?.seller))
  }
  const [nextChange] = wordingsOf(later, [...ASSIGNING, 'leads.merged'])
  if (nextChange?.key === 'leads.inherited') {
    return sellerNamed(history, String(nextChange.values?.former))
  }

  // A lead's first seller was never recorded, so it is whoever worked it. An owner may have acted for a seller.
  const memberOf = (id: string | null): (typeof team)[number] | undefined => team.find(({ _id }) => _id === id)
  const authored = before.filter(({ author_member_id }) => author_member_id)
  const worked = authored.findLast((entry) => memberOf(entry.author_member_id)?.role !== 'owner') ?? authored.at(-1)
  // A closed lead passed to a leaver's successor without an entry.
  if (worked && (nextChange || !memberOf(worked.author_member_id))) {
    return { member_id: worked.author_member_id, member_name: worked.author_name }
  }
  return { member_id: lead.assigned_member_id, member_name: memberOf(lead.assigned_member_id)?.name ?? null }
}
