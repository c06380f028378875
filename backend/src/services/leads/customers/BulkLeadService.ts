import type { ImportStage } from '@forecourt/contract'
import { sameLine } from '@forecourt/rules'
import type { LeadRow } from '@/models/Lead'
import * as MemberService from '@/services/accounts/MemberService'
import { type Caller, maySee } from '@/services/core/scope'
import * as ActivityService from '@/services/leads/timeline/ActivityService'
import type { LeadFields } from './leadRows'
import * as LeadService from './LeadService'
import { insertLeads, updateLeads } from './leadWrites'

/** A row of an import. A lead that has its phone already gains only the note, and the e-mail if it had none. */
export interface ImportedLead {
  name: string
  /** E.164. */
  phone: string
  email: string | null
  note: string
}

/** A colleague's customer is left untouched, and the importer learns only whose it is. */
export type ImportOutcome = 'created' | 'merged' | { colleague: string }

const fieldsOf = ({ business, member }: Caller, row: ImportedLead, stage: ImportStage): LeadFields => ({
  business_id: business._id,
  assigned_member_id: member._id,
  source: 'import',
  stage,
  name: row.name,
  phones: [row.phone],
  email: row.email,
})

const byPhone = (leads: LeadRow[]): Map<string, LeadRow> =>
  new Map(leads.flatMap((lead) => lead.phones.flatMap(sameLine).map((phone) => [phone, lead] as const)))

/**
 * Creates or merges some hundreds of rows, no two with the same new phone, inside a transaction unless it is a dry run, and gives each one's outcome.
 * It raises no notice or reminder and changes no stage. The caller tells the apps.
 */
export const importBatch = async (
  caller: Caller,
  rows: ImportedLead[],
  dryRun = false,
  stage: ImportStage = 'new',
): Promise<ImportOutcome[]> => {
  const {
    business: { _id: businessId },
    member: author,
  } = caller
  const known = byPhone(
    await LeadService.withPhones(
      businessId,
      rows.map(({ phone }) => phone),
    ),
  )
  const team = await MemberService.teamOf(businessId)
  const outcomes = rows.map(({ phone }): ImportOutcome => {
    const match = known.get(phone)
    if (!match) {
      return 'created'
    }
    return maySee(author, match)
      ? 'merged'
      : { colleague: team.find(({ _id }) => _id === match.assigned_member_id)?.name ?? '' }
  })
  if (dryRun) {
    return outcomes
  }

  const created = byPhone(
    await insertLeads(
      businessId,
      rows.filter(({ phone }) => !known.has(phone)).map((row) => fieldsOf(caller, row, stage)),
    ),
  )
  const gainingEmail = new Map<LeadRow, { email: string }>()
  const entries: [LeadRow, ActivityService.Entry][] = []
  for (const { name, phone, email, note } of rows) {
    const lead = known.get(phone) ?? created.get(phone)
    if (!lead || !maySee(author, lead)) {
      continue
    }
    if (known.has(phone)) {
      entries.push([
        lead,
        {
          kind: 'note',
          body: { key: 'leads.imported_again', values: { contact: LeadService.describe({ name, phones: [], email }) } },
          author,
        },
      ])
    }
    if (note) {
      entries.push([lead, { kind: 'note', body: note, author }])
    }
    if (email && !lead.email) {
      gainingEmail.set(lead, { email })
    }
  }
  await updateLeads(businessId, [...gainingEmail])
  await ActivityService.write(entries)
  return outcomes
}
