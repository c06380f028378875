import type { PublicProposal } from '@forecourt/contract'
import { type OfferLine, withOption } from '@forecourt/rules'
import Box from '@mui/material/Box'
import Button from '@mui/material/Button'
import Typography from '@mui/material/Typography'
import { type ReactElement, useState } from 'react'
import { card } from '@/config/theme'
import { useSite } from '@/context/site'
import words from '@/lang/proposal'
import OfferLines from './OfferLines'
import Problem from './Problem'

interface Props {
  proposal: PublicProposal
  linesOf: (option: PublicProposal) => OfferLine[]
  onChoose: (term: number) => Promise<void>
}

/** A proposal's options, each with the button by which the customer says that they prefer it. */
const ProposalOptions = ({ proposal, linesOf, onChoose }: Props): ReactElement => {
  const { t } = useSite()
  const [sending, setSending] = useState<number>()
  const [failure, setFailure] = useState<{ term: number; message: string }>()
  const { accepted, author_name: name } = proposal
  const hasChoice = proposal.options.length > 1 && !accepted
  const options = hasChoice ? proposal.options.map(({ term_months }) => withOption(proposal, term_months)) : [proposal]

  const choose = async (term: number): Promise<void> => {
    setSending(term)
    setFailure(undefined)
    await onChoose(term).catch(({ message }: Error) => setFailure({ term, message }))
    setSending(undefined)
  }

  return (
    <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'repeat(auto-fit, minmax(260px, 1fr))' }}>
      {options.map((option) => {
        const term = option.term_months
        const isChosen = accepted || term === proposal.preferred_term_months
        const highlight = isChosen && { borderColor: 'primary.dark', bgcolor: 'primary.light' }
        return (
          <Box key={term} sx={{ ...card, ...highlight, display: 'grid', alignContent: 'space-between', gap: 1, p: 2 }}>
            <OfferLines lines={linesOf(option)} />
            {failure?.term === term && <Problem>{failure.message}</Problem>}
            {isChosen ? (
              <Typography role="status" sx={{ color: 'primary.dark', fontWeight: 600 }}>
                {t(accepted ? words.agreed : words.yourChoice, { name })}
              </Typography>
            ) : (
              <Button
                variant={hasChoice ? 'outlined' : 'contained'}
                loading={sending === term}
                disabled={sending !== undefined}
                onClick={() => choose(term)}
              >
                {hasChoice ? t(words.prefer, { months: term }) : t(words.interested)}
              </Button>
            )}
          </Box>
        )
      })}
    </Box>
  )
}

export default ProposalOptions
