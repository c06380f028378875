import type { Lead } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ComponentProps, type ReactElement, useCallback } from 'react'
import { type EmptyState, PagedList } from '@/components/kit'
import { type LeadListFilter, useLeadPages } from '@/hooks/useLeadPages'
import { useOutbox } from '@/hooks/useOutbox'
import { leadOutbox } from '@/services/leadOutbox'
import { useBoard } from '@/stores/board'
import LeadCard from './LeadCard'
import UnsentLeads from './unsent/UnsentLeads'

interface Props {
  filter: LeadListFilter
  empty: ComponentProps<typeof EmptyState>
  onChoose: (lead: Lead) => void
}

/** The leads by next follow-up, those without one last. */
const LeadList = ({ filter, empty, onChoose }: Props): ReactElement => {
  const navigation = useNavigation()
  const leads = useLeadPages(filter)
  const hasUnsent = useOutbox(leadOutbox).length > 0 && !filter.in_funnel
  const moves = useBoard((board) => board.moves)
  const renderLead = useCallback(
    (lead: Lead) => {
      const stage = moves.find((move) => move.lead.id === lead.id)?.to ?? lead.stage
      return (
        <LeadCard
          showStage={lead.in_funnel || !filter.in_funnel}
          lead={{ ...lead, stage }}
          onChoose={onChoose}
          onPress={() => navigation.navigate('Lead', { id: lead.id })}
        />
      )
    },
    [moves, navigation, onChoose, filter.in_funnel],
  )
  return (
    <PagedList
      testID="lead-list"
      query={leads}
      columnWidth={320}
      header={hasUnsent && <UnsentLeads />}
      empty={hasUnsent ? null : empty}
      renderItem={renderLead}
    />
  )
}

export default LeadList
