import type { Proposal } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Pill } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

const TONES = {
  notSent: 'neutral',
  carDeleted: 'neutral',
  sent: 'warning',
  accepted: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
  replaced: 'neutral',
  expired: 'neutral',
} as const

const standingOf = (
  { state, replaced_by_id, valid_until, vehicle, shared_at }: Proposal,
  today: string,
): keyof typeof TONES => {
  if (replaced_by_id && state !== 'declined') {
    return 'replaced'
  }
  if (state !== 'sent') {
    return state
  }
  if (vehicle.deleted) {
    return 'carDeleted'
  }
  if (valid_until < today) {
    return 'expired'
  }
  return shared_at ? 'sent' : 'notSent'
}

/** The customer's answer, or why none is awaited any more. */
const ProposalPill = ({ proposal }: { proposal: Proposal }): ReactElement => {
  const standing = standingOf(proposal, useFormat().today)
  return <Pill label={t(`proposals.${standing}`)} tone={TONES[standing]} />
}

export default ProposalPill
