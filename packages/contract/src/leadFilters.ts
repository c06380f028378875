import { type Language, type Phrase, STAGES } from '@forecourt/rules'
import { z } from 'zod'
import { flag, id, searchText } from './common'
import { sourceLabel } from './leadSources'

export const LEAD_SOURCES = ['manual', 'storefront', 'chatbot', 'appraisal', 'partner', 'import'] as const
export type LeadSource = (typeof LEAD_SOURCES)[number]

export const LEAD_SOURCE_NAMES: Record<LeadSource, Phrase> = {
  manual: { en: 'Added by hand', pt: 'Cadastro manual', es: 'Añadido a mano' },
  storefront: { en: 'Storefront', pt: 'Vitrine', es: 'Escaparate' },
  chatbot: { en: 'Chatbot', pt: 'Chatbot', es: 'Chatbot' },
  appraisal: { en: 'Appraisal', pt: 'Avaliação', es: 'Tasación' },
  partner: { en: 'Partner', pt: 'Parceiro', es: 'Socio' },
  import: { en: 'Imported', pt: 'Importado', es: 'Importado' },
}

/** A source as it is shown: by the dealer's own name for it, if there is one. */
export const sourceNameOf = (
  { source, source_label }: { source: LeadSource; source_label: string | null },
  language: Language,
): string => source_label ?? LEAD_SOURCE_NAMES[source][language]

/** `today` is what is left of the business's day, and `upcoming` what comes after it. Only open leads are ever due. */
export const DUE_FILTERS = ['overdue', 'today', 'upcoming', 'none'] as const
export type DueFilter = (typeof DUE_FILTERS)[number]

export const leadFilterSchema = z.object({
  q: searchText.optional(),
  source: z.enum(LEAD_SOURCES).optional(),
  source_label: sourceLabel.optional(),
  assigned_member_id: id.optional(),
  due: z.enum(DUE_FILTERS).optional(),
  vehicle_id: id.optional(),
  /** Leaves out the leads that were won or lost more than this many days ago. */
  closed_days: z.coerce.number<number | string>().int().min(1).max(3660).optional(),
})
export type LeadFilter = z.output<typeof leadFilterSchema>

export const leadListFilterSchema = leadFilterSchema.extend({
  stage: z.enum(STAGES).optional(),
  /** False lists the past customers. Absent, only a search finds them. */
  in_funnel: flag.optional(),
  /** True lists the leads that have a task and no open opportunity. */
  after_sale: flag.optional(),
  /** True narrows to the caller's own leads, and those of the colleagues whom they cover. */
  mine: flag.optional(),
})

export const LEAD_SORTS = ['name', 'value', 'due', 'quiet'] as const
export type LeadSort = (typeof LEAD_SORTS)[number]
