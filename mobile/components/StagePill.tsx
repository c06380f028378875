import type { Lead } from '@forecourt/contract'
import { type Stage, STAGE_NAMES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'
import { useLanguage } from '@/stores/session'
import { Pill } from './kit'

const STAGE_TONES: Record<Stage, Tone> = {
  new: 'warning',
  contacted: 'info',
  proposal: 'info',
  negotiating: 'info',
  won: 'success',
  lost: 'neutral',
}

/** Where a lead is in the funnel, or that they are outside it. */
const StagePill = ({ lead: { stage, in_funnel } }: { lead: Pick<Lead, 'stage' | 'in_funnel'> }): ReactElement => {
  const language = useLanguage()
  return in_funnel ? (
    <Pill label={STAGE_NAMES[stage][language]} tone={STAGE_TONES[stage]} />
  ) : (
    <Pill label={t('leads.pastCustomer')} />
  )
}

export default StagePill
