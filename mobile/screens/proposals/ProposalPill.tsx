import type { Proposal } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Pill } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

const TONES = {
  sent: 'warning',
  accepted: 'success',
  declined: 'danger',
  replaced: 'neutral',
  expired: 'neutral',
} as const

const standingOf = ({ state, replaced_by_id, valid_until }: Proposal, today: string): keyof typeof TONES => {
  if (replaced_by_id && state !== 'declined') {
    return 'replaced'
  }
  if (state !== 'sent') {
    return state
  }
  return valid_until < today ? 'expired' : 'sent'
}

/** The customer's answer, or why none is awaited any more. */
const ProposalPill = ({ proposal }: { proposal: Proposal }): ReactElement => {
  const standing = standingOf(proposal, useFormat().today)
  return <Pill label={t(`proposals.${standing}`)} tone={TONES[standing]} />
}

export default ProposalPill
