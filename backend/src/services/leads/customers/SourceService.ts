import { type BodyOf, type leadSourceApi, type LeadSources, MOST_OFFERED_SOURCES } from '@forecourt/contract'
import { fold } from '@forecourt/rules'
import { word } from '@/lang/i18n'
import type { BusinessRow } from '@/models/Business'
import Lead, { type LeadRow } from '@/models/Lead'
import LeadIntake from '@/models/LeadIntake'
import { emit } from '@/realtime/events'
import { type Caller, inSight, type Whose } from '@/services/core/scope'
import { currentOpportunity, saveOpportunity } from '@/services/leads/funnel/opportunityWrites'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import { invalid } from '@/utils/AppError'

const STARTERS = ['intake.walk_in', 'intake.by_phone', 'intake.referral'] as const
const MOST_OTHERS_LISTED = 100

/** The starters are in the business's language, so that the whole team files a walk-in under one name. */
const offeredBy = async ({ _id, language }: BusinessRow): Promise<string[]> => {
  const intake = await LeadIntake.findById(_id).lean()
  return intake?.offered_sources ?? STARTERS.map((key) => word({ language }, { key }))
}

const usedBy = async (whose: Whose): Promise<string[]> => {
  const labels = await Lead.distinct('source_label', whose)
  return labels.filter((label) => label !== null)
}

/** Gives a typed source the spelling that the business already has for it, whatever its case or accents. */
export type Speller = (typed: string | null | undefined) => string | null

/** A speller that also keeps to the first spelling of each new source that it is given. */
export const spellerOf = async (business: BusinessRow): Promise<Speller> => {
  const used = await usedBy({ business_id: business._id })
  const offered = await offeredBy(business)
  const spellings = new Map([...offered, ...used].map((label) => [fold(label), label]))
  return (typed) => {
    if (!typed) {
      return null
    }
    const label = spellings.get(fold(typed)) ?? typed
    spellings.set(fold(typed), label)
    return label
  }
}

/** One typed source as the business spells it; null for none. */
export const spell = async (business: BusinessRow, typed: string | null | undefined): Promise<string | null> => {
  if (!typed) {
    return null
  }
  const speller = await spellerOf(business)
  return speller(typed)
}

/** The sources to choose from and to filter by. */
export const list = async (caller: Caller): Promise<LeadSources> => {
  const offered = await offeredBy(caller.business)
  const used = await usedBy(inSight(caller))
  const others = used.filter((label) => !offered.includes(label)).slice(0, MOST_OTHERS_LISTED)
  return { offered, known: [...offered, ...others] }
}

/** Adds or removes one of the new-lead form's sources, leaving alone what another owner has changed meanwhile. */
export const change = async (caller: Caller, edit: BodyOf<typeof leadSourceApi.change>): Promise<LeadSources> => {
  const { business } = caller
  const before = await offeredBy(business)
  const kept = before.filter((label) => fold(label) !== fold(edit.remove ?? ''))
  const added = await spell(business, edit.add)
  const offered_sources = added && !kept.includes(added) ? [...kept, added] : kept
  if (offered_sources.length > MOST_OFFERED_SOURCES) {
    throw invalid('add', 'intake.too_many_sources', { limit: MOST_OFFERED_SOURCES })
  }
  await LeadIntake.updateOne({ _id: business._id }, { business_id: business._id, offered_sources }, { upsert: true })
  await emit(business._id, 'intake.changed', { id: business._id })
  return list(caller)
}

/** Changes where a lead's current opportunity came from. Its sales keep theirs. The caller refreshes the lead. */
export const relabel = async ({ business, member }: Caller, lead: LeadRow, typed: string | null): Promise<void> => {
  const source_label = await spell(business, typed)
  const opportunity = await currentOpportunity(lead)
  if (!opportunity) {
    await Lead.updateOne({ _id: lead._id }, { first_source_label: source_label })
    return
  }
  await saveOpportunity(opportunity, { source_label })
  // A closed opportunity is in a month's figures, so this is a correction.
  if (opportunity.outcome !== null && source_label !== opportunity.source_label) {
    const values = { source: source_label ?? ({ key: 'intake.no_source' } as const) }
    await ActivityService.write([
      [lead, { kind: 'stage_change', body: { key: 'intake.source_corrected', values }, author: member }],
    ])
  }
}
