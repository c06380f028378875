import type { ImportStage } from '@forecourt/contract'
import { isOpenStage } from '@forecourt/rules'
import Lead, { type LeadRow } from '@/models/Lead'
import Task, { type TaskRow } from '@/models/Task'
import type { Caller } from '@/services/core/scope'
import * as LeadService from '@/services/leads/customers/LeadService'
import { insertLeads, type NewLead, refreshLeads } from '@/services/leads/customers/leadWrites'
import * as SourceService from '@/services/leads/customers/SourceService'
import { noteWordsOf } from '@/services/leads/lists/leadSearch'
import { buildTask, cancelUnaskedTasks } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { found } from '@/utils/AppError'
import { now } from '@/utils/clock'
import { Additions, type Records, type Standing } from './additions'
import type { Customer } from './customerOf'
import type { Person } from './Directory'
import { IMPORTED } from './historyOf'
import { readRecords } from './storedRecords'
import type { RowStage } from './vocabulary'

/** A person, and the rows of a batch that are about them. */
export type RowsAbout = [person: Person, rows: Customer[]]

interface Saved {
  lead: LeadRow
  added: Records
}

const NO_RECORDS: Records = { notes: [], tasks: [], purchases: [] }

/** A buyer from a file of past customers is one of them, and reads as Won without crowding the board. */
const startingStage = (row: Customer, chosen?: ImportStage): RowStage => {
  const stage = row.stage?.value ?? chosen ?? (row.purchases.length > 0 ? 'none' : 'new')
  return stage === 'won' && chosen === 'none' ? 'none' : stage
}

/** A new lead's opportunity. One that the old CRM had closed is history, dated by its purchase if there is one. */
const firstOpportunity = (row: Customer, stage: RowStage): NewLead['opportunity'] => {
  if (stage === 'none') {
    return null
  }
  if (isOpenStage(stage)) {
    return { stage }
  }
  const boughtAt = stage === 'won' ? row.purchases.at(-1)?.bought_at : null
  const closed_at = boughtAt && boughtAt < now() ? boughtAt : now()
  const lost_reason = stage === 'lost' ? (row.lostReason?.value ?? null) : null
  return { stage: 'contacted', outcome: stage, created_at: closed_at, closed_at, lost_reason, is_history: true }
}

const addedBy = (caller: Caller, [person, rows]: RowsAbout, standing: Standing, had: Records): Records => {
  const additions = new Additions(caller, person, standing, had)
  rows.forEach((row) => additions.take(row))
  return additions.added
}

const searchWordsOf = ({ notes }: Records): string[] => [
  ...new Set(notes.flatMap((note) => (typeof note === 'string' ? noteWordsOf(note) : []))),
]

const addPeople = async (caller: Caller, people: RowsAbout[], chosen?: ImportStage): Promise<Saved[]> => {
  const spell = await SourceService.spellerOf(caller.business)
  const drafts = people.map(([person, rows]) => {
    const first = found(rows[0])
    const stage = startingStage(first, chosen)
    const opportunity = firstOpportunity(first, stage)
    const lost_reason = opportunity?.lost_reason ?? null
    const origin = first.source?.value ?? IMPORTED
    const assigned_member_id = first.seller?.value._id ?? caller.member._id
    const added = addedBy(caller, [person, rows], { assigned_member_id, stage, ...origin, lost_reason }, NO_RECORDS)
    const lead = {
      name: person.name,
      phones: person.phones,
      email: person.email,
      assigned_member_id,
      first_source: origin.source,
      first_source_label: spell(origin.source_label),
      past_purchases: added.purchases,
      do_not_contact: rows.some(({ doNotContact }) => doNotContact),
      note_words: searchWordsOf(added),
      opportunity,
    }
    return { lead, added }
  })
  const leads = await insertLeads(
    caller.business._id,
    drafts.map(({ lead }) => lead),
  )
  return drafts.map(({ added }, place) => ({ lead: found(leads[place]), added }))
}

const extendLeads = async (caller: Caller, people: RowsAbout[]): Promise<Saved[]> => {
  const leads = people.map(([person]) => found(person.lead))
  const recordsOf = await readRecords(caller.business._id, leads)
  const changes = people.map(([person, rows]) => {
    const lead = found(person.lead)
    const added = addedBy(caller, [person, rows], lead, recordsOf(lead))
    const update = {
      $set: {
        phones: person.phones,
        email: person.email,
        past_purchases: [...lead.past_purchases, ...added.purchases],
        // A file can set the mark, and never lifts it.
        do_not_contact: lead.do_not_contact || rows.some(({ doNotContact }) => doNotContact),
      },
      $addToSet: { note_words: { $each: searchWordsOf(added) } },
    }
    return { lead, added, update }
  })
  if (changes.length > 0) {
    await Lead.bulkWrite(changes.map(({ lead, update }) => ({ updateOne: { filter: { _id: lead._id }, update } })))
  }
  const markedIds = changes.filter(({ update }) => update.$set.do_not_contact).map(({ lead }) => lead._id)
  await cancelUnaskedTasks(caller.business._id, markedIds)
  return changes
}

const tasksOf = ({ lead, added }: Saved): TaskRow[] =>
  added.tasks.map(({ at, note }) => ({
    ...buildTask(lead, LeadService.isOpen(lead) ? lead.opportunity_id : null, { at, note, cause: 'member' }),
    // A file may hold thousands of steps that are overdue already, and they must not all ring at once.
    run_at: at > now() ? at : null,
  }))

/** Stores a batch of customers, new and known. It raises no notice and changes no stage. The caller tells the apps. */
export const saveCustomers = async (caller: Caller, people: RowsAbout[], chosen?: ImportStage): Promise<void> => {
  const strangers = people.filter(([{ lead }]) => !lead)
  const known = people.filter(([{ lead }]) => lead)
  const created = await addPeople(caller, strangers, chosen)
  const extended = await extendLeads(caller, known)

  const saved = [...created, ...extended]
  const entries = saved.flatMap(({ lead, added }) =>
    added.notes.map((body): [LeadRow, ActivityService.Entry] => [lead, { kind: 'note', body, author: caller.member }]),
  )
  await ActivityService.writeImported(entries)
  await Task.insertMany(saved.flatMap(tasksOf), { lean: true })

  const outdated = [...created.filter(({ added }) => added.tasks.length > 0), ...extended]
  await refreshLeads(
    caller.business._id,
    outdated.map(({ lead }) => lead._id),
  )
}
