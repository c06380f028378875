import type { LeadSource } from '@forecourt/contract'
import { fold, type OpenStage } from '@forecourt/rules'
import Activity from '@/models/Activity'
import Lead, { type LeadFacts, type PastPurchase } from '@/models/Lead'
import Task from '@/models/Task'
import * as MemberService from '@/services/accounts/MemberService'
import { type Caller, inBusiness, maySee } from '@/services/core/scope'
import { noteWordsOf } from '@/services/leads/lists/leadSearch'
import { buildTask } from '@/services/leads/tasks/taskWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { now } from '@/utils/clock'
import * as LeadService from './LeadService'
import { buildFacts, insertLeads, refreshLeads } from './leadWrites'
import { hasPhone, matchAmong, possibleMatches, type Reachable } from './matching'

/** A row of an import. */
export interface ImportedLead extends Reachable {
  name: string
  notes: string[]
  /** Null for the importer. */
  seller_id: string | null
  /** Null for a past customer. */
  stage: OpenStage | null
  source: LeadSource
  next_step: { at: Date; note: string | null } | null
  purchase: PastPurchase | null
}

/** A colleague's customer is left untouched, and the importer learns only whose it is. */
export type ImportOutcome = 'created' | 'merged' | { colleague: string }

/** A lead as the rows so far leave it. `created_in` is absent for one that is stored already. */
interface Draft extends LeadFacts {
  created_in?: ImportedLead['stage']
  notes: ActivityService.Entry['body'][]
  steps: NonNullable<ImportedLead['next_step']>[]
}

const isNew = (draft: Draft): boolean => draft.created_in !== undefined

const newDraft = ({ business, member }: Caller, row: ImportedLead): Draft => {
  const assigned_member_id = row.seller_id ?? member._id
  const facts = buildFacts(business._id, { name: row.name, phones: [], first_source: row.source, assigned_member_id })
  return { ...facts, created_in: row.stage, notes: [], steps: [] }
}

/** Gives a lead what it lacks from a row. Its name, seller and stage stay, and so does a phone with another lead. */
const enrich = (draft: Draft, row: ImportedLead, all: Draft[]): void => {
  const hasOtherName = fold(row.name) !== fold(draft.name)
  const hasOtherEmail = row.email !== null && draft.email !== null && row.email !== draft.email
  const takenPhones: string[] = []
  for (const phone of row.phones) {
    const holder = all.find((lead) => hasPhone(lead, phone))
    if (!holder) {
      draft.phones.push(phone)
    } else if (holder !== draft) {
      takenPhones.push(phone)
    }
  }
  if (hasOtherName || hasOtherEmail || takenPhones.length > 0) {
    const contact = LeadService.describe({ name: row.name, phones: takenPhones, email: row.email })
    draft.notes.push({ key: 'leads.imported_again', values: { contact } })
  }
  draft.email ??= row.email
  draft.notes.push(...row.notes)
  if (row.next_step) {
    draft.steps.push(row.next_step)
  }
  if (row.purchase && !draft.past_purchases.some((known) => isSamePurchase(known, row.purchase))) {
    draft.past_purchases.push(row.purchase)
  }
}

const isSamePurchase = (one: PastPurchase, other: PastPurchase | null): boolean =>
  one.vehicle_title === other?.vehicle_title &&
  one.price_cents === other.price_cents &&
  one.bought_at?.getTime() === other.bought_at?.getTime()

const typedWords = ({ notes }: Draft): string[] =>
  notes.flatMap((note) => (typeof note === 'string' ? noteWordsOf(note) : []))

/** Stores the drafts' own facts, and gives the open opportunity of each lead that has one. */
const saveFacts = async (businessId: string, drafts: Draft[]): Promise<Map<string, string | null>> => {
  await insertLeads(
    businessId,
    drafts.filter(isNew).map((draft) => {
      const { created_in, notes, steps, ...facts } = draft
      return {
        ...facts,
        note_words: [...new Set(typedWords(draft))],
        opportunity: created_in ? { stage: created_in } : null,
      }
    }),
  )
  const updates = drafts
    .filter((draft) => !isNew(draft))
    .map((draft) => {
      const { _id, phones, email, past_purchases } = draft
      const update = {
        $set: { phones, email, past_purchases },
        $addToSet: { note_words: { $each: typedWords(draft) } },
      }
      return { updateOne: { filter: { _id }, update } }
    })
  if (updates.length > 0) {
    await Lead.bulkWrite(updates)
  }
  const withSteps = drafts.filter(({ steps }) => steps.length > 0).map(({ _id }) => _id)
  const leads = await Lead.find({ _id: { $in: withSteps } }, 'stage opportunity_id').lean()
  return new Map(leads.filter(LeadService.isOpen).map(({ _id, opportunity_id }) => [_id, opportunity_id]))
}

/** Writes the notes and next steps that the leads do not have yet, so that a file can be imported twice. */
const saveNotesAndSteps = async (
  caller: Caller,
  drafts: Draft[],
  openIds: Map<string, string | null>,
): Promise<void> => {
  const knownIds = drafts.filter((draft) => !isNew(draft)).map(({ _id }) => _id)
  const ofKnown = { ...inBusiness(caller), lead_id: { $in: knownIds } }
  const oldNotes = await Activity.find({ ...ofKnown, kind: 'note' }, 'lead_id body').lean()
  const oldTasks = await Task.find(ofKnown, 'lead_id at').lean()
  const seen = new Set([
    ...oldNotes.map(({ lead_id, body }) => JSON.stringify([lead_id, body])),
    ...oldTasks.map(({ lead_id, at }) => JSON.stringify([lead_id, at])),
  ])
  const isFirstOfItsKind = ({ _id }: Draft, value: unknown): boolean => {
    const key = JSON.stringify([_id, value])
    const isFirst = !seen.has(key)
    seen.add(key)
    return isFirst
  }

  const entries: [Draft, ActivityService.Entry][] = []
  const tasks = []
  for (const draft of drafts) {
    for (const body of draft.notes.filter((note) => isFirstOfItsKind(draft, note))) {
      entries.push([draft, { kind: 'note', body, author: caller.member }])
    }
    for (const step of draft.steps.filter(({ at }) => isFirstOfItsKind(draft, at))) {
      const task = buildTask(draft, openIds.get(draft._id) ?? null, { ...step, cause: 'member' })
      // A file may hold thousands of steps that are overdue already, and they must not all ring at once.
      tasks.push({ ...task, run_at: step.at > now() ? step.at : null })
    }
  }
  await ActivityService.write(entries)
  await Task.insertMany(tasks, { lean: true })
}

/**
 * Adds or enriches up to some hundreds of customers, inside a transaction unless it is a dry run, and gives each row's
 * outcome. It raises no notice and changes no stage. The caller tells the apps.
 */
export const importBatch = async (caller: Caller, rows: ImportedLead[], dryRun = false): Promise<ImportOutcome[]> => {
  const businessId = caller.business._id
  const team = await MemberService.teamOf(businessId)
  const known = await possibleMatches(businessId, rows)
  const drafts = known.map((lead): Draft => ({ ...lead, notes: [], steps: [] }))
  const touched = new Set<Draft>()

  const outcomes = rows.map((row): ImportOutcome => {
    const match = matchAmong(drafts, row)
    if (match && !isNew(match) && !maySee(caller.member, match)) {
      return { colleague: team.find(({ _id }) => _id === match.assigned_member_id)?.name ?? '' }
    }
    const draft = match ?? newDraft(caller, row)
    if (!match) {
      drafts.push(draft)
    }
    enrich(draft, row, drafts)
    touched.add(draft)
    return match ? 'merged' : 'created'
  })

  if (!dryRun) {
    const changed = [...touched]
    const openIds = await saveFacts(businessId, changed)
    await saveNotesAndSteps(caller, changed, openIds)
    const outdated = changed.filter((draft) => !isNew(draft) || draft.steps.length > 0).map(({ _id }) => _id)
    await refreshLeads(businessId, outdated)
  }
  return outcomes
}
