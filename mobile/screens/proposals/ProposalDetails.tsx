import type { Lead, Proposal } from '@forecourt/contract'
import { offerLines, sharedLines, withOption } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Banner, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import Comparison from './Comparison'
import FigureLines from './FigureLines'
import { hasChoice, installmentsOf, readerOf, validityOf } from './offerText'
import ProposalAnswer from './ProposalAnswer'

/** A proposal's figures and options, what the customer did with its link, and their answer. */
const ProposalDetails = ({ proposal, lead }: { proposal: Proposal; lead?: Lead }): ReactElement => {
  const format = useFormat()
  const [tappedTerm, setTappedTerm] = useState<number>()
  const { preferred_term_months: preferredTerm, opened_at } = proposal
  const isOpenChoice = hasChoice(proposal)
  const selected = isOpenChoice ? withOption(proposal, tappedTerm ?? preferredTerm) : proposal
  const preference = isOpenChoice
    ? t('proposals.prefers', { option: installmentsOf(withOption(proposal, preferredTerm), format) })
    : t('proposals.interested')
  const facts = [
    validityOf(proposal, format),
    `${proposal.author_name}, ${format.when(proposal.created_at)}`,
    opened_at && t('proposals.linkOpened', { when: format.when(opened_at) }),
  ]

  return (
    <>
      {preferredTerm !== null && proposal.state === 'sent' && <Banner icon="thumb-up-outline" message={preference} />}
      <FigureLines lines={(isOpenChoice ? sharedLines : offerLines)(proposal, readerOf(format))} />
      {isOpenChoice && <Comparison offer={selected} onChoose={setTappedTerm} />}
      <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      {!proposal.replaced_by_id && <ProposalAnswer proposal={selected} lead={lead} />}
    </>
  )
}

export default ProposalDetails
