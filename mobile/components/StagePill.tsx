import { type Stage, STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import type { Tone } from '@/config/theme'
import { useLanguage } from '@/stores/session'
import { Pill } from './kit'

export const STAGE_TONES: Record<Stage, Tone> = {
  new: 'warning',
  contacted: 'info',
  proposal: 'info',
  negotiating: 'info',
  won: 'success',
  lost: 'neutral',
}

/** Where a lead is in the funnel. */
const StagePill = ({ stage }: { stage: Stage }): ReactElement => (
  <Pill label={STAGE_NAMES[stage][useLanguage()]} tone={STAGE_TONES[stage]} />
)

export default StagePill
