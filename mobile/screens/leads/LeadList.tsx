import type { Lead, LeadFilter } from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ComponentProps, type ReactElement, useCallback } from 'react'
import { type EmptyState, PagedList } from '@/components/kit'
import { useLeadPages } from '@/hooks/useLeadPages'
import { useBoard } from '@/stores/board'
import LeadCard from './LeadCard'

interface Props {
  filter: LeadFilter & { stage?: Stage }
  empty: ComponentProps<typeof EmptyState>
  onChoose: (lead: Lead) => void
}

/** The leads by next follow-up, those without one last. */
const LeadList = ({ filter, empty, onChoose }: Props): ReactElement => {
  const navigation = useNavigation()
  const leads = useLeadPages(filter)
  const moves = useBoard((board) => board.moves)
  const renderLead = useCallback(
    (lead: Lead) => {
      const stage = moves.find((move) => move.lead.id === lead.id)?.to ?? lead.stage
      return (
        <LeadCard
          showStage
          lead={{ ...lead, stage }}
          onChoose={onChoose}
          onPress={() => navigation.navigate('Lead', { id: lead.id })}
        />
      )
    },
    [moves, navigation, onChoose],
  )
  return <PagedList testID="lead-list" query={leads} columnWidth={320} empty={empty} renderItem={renderLead} />
}

export default LeadList
