import type { Phrase } from './language'

export const OPEN_STAGES = ['new', 'contacted', 'proposal', 'negotiating'] as const
export const STAGES = [...OPEN_STAGES, 'won', 'lost'] as const
export type OpenStage = (typeof OPEN_STAGES)[number]
export type Stage = (typeof STAGES)[number]

export const STAGE_NAMES: Record<Stage, Phrase> = {
  new: { en: 'New', pt: 'Novo', es: 'Nuevo' },
  contacted: { en: 'Contacted', pt: 'Contatado', es: 'Contactado' },
  proposal: { en: 'Proposal', pt: 'Proposta', es: 'Propuesta' },
  negotiating: { en: 'Negotiating', pt: 'Negociando', es: 'Negociando' },
  won: { en: 'Won', pt: 'Ganho', es: 'Ganado' },
  lost: { en: 'Lost', pt: 'Perdido', es: 'Perdido' },
}

/** Whether a lead in this stage is still being worked. */
export const isOpenStage = (stage: Stage): stage is OpenStage => stage !== 'won' && stage !== 'lost'

/** Whether a lead has an open opportunity. A past customer has none, though their stage may read Contacted. */
export const isBeingWorked = (lead: { stage: Stage; in_funnel?: boolean }): boolean =>
  lead.in_funnel !== false && isOpenStage(lead.stage)

/** Whether a lead's follow-up is overdue. */
export const isOverdue = (
  lead: { stage: Stage; in_funnel?: boolean; next_action_at: Date | string | null },
  now: Date,
): boolean => isBeingWorked(lead) && lead.next_action_at !== null && new Date(lead.next_action_at) < now

/** The stages that an opportunity passes on its way to a sale. */
export const FUNNEL_STAGES = [...OPEN_STAGES, 'won'] as const

/** How far along the funnel a stage is; Lost is nowhere on it. */
export const progressOf = (stage: Stage): number => (stage === 'lost' ? -1 : FUNNEL_STAGES.indexOf(stage))

/** The stage of two merged leads: one still being worked stays in view, and otherwise the further one holds. */
export const mergedStage = (one: Stage, other: Stage): Stage => {
  if (isOpenStage(one) !== isOpenStage(other)) {
    return isOpenStage(one) ? one : other
  }
  return progressOf(other) > progressOf(one) ? other : one
}
