import type { Lead } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ComponentProps, type ReactElement, useCallback, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type EmptyState, PagedList, Row } from '@/components/kit'
import { space } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import { type LeadListFilter, useLeadPages } from '@/hooks/useLeadPages'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import { leadOutbox } from '@/services/leadOutbox'
import { useBoard } from '@/stores/board'
import type { Selection } from './bulk/useSelection'
import LeadCard from './LeadCard'
import type { Sorting } from './table/columns'
import TableHead from './table/TableHead'
import TableRow from './table/TableRow'
import UnsentLeads from './unsent/UnsentLeads'

interface Props {
  filter: LeadListFilter
  empty: ComponentProps<typeof EmptyState>
  selection: Selection
  onChoose: (lead: Lead) => void
}

/** The leads by next follow-up, those without one last: cards on a phone, and a table that sorts at a desk. */
const LeadList = ({ filter, empty, selection, onChoose }: Props): ReactElement => {
  const navigation = useNavigation()
  const desk = useIsDesk()
  const [sorting, setSorting] = useState<Sorting>({})
  const leads = useLeadPages({ ...filter, ...(desk && sorting) })
  const hasUnsent = useOutbox(leadOutbox).length > 0 && !filter.in_funnel
  const moves = useBoard((board) => board.moves)
  const { ids, toggle } = selection

  const renderLead = useCallback(
    (saved: Lead) => {
      const { id } = saved
      const lead = { ...saved, stage: moves.find((move) => move.lead.id === id)?.to ?? saved.stage }
      const open = (): void => navigation.navigate('Lead', { id })
      const tick = (): void => toggle(id)
      const selected = ids?.has(id)
      return desk ? (
        <TableRow lead={lead} selected={selected ?? false} onToggle={tick} onPress={open} onChoose={onChoose} />
      ) : (
        <LeadCard
          showStage={lead.in_funnel || !filter.in_funnel}
          lead={lead}
          selected={selected}
          onChoose={onChoose}
          onPress={ids ? tick : open}
        />
      )
    },
    [moves, navigation, onChoose, filter.in_funnel, desk, ids, toggle],
  )

  // It stays while selecting, so that no card moves from under the finger.
  const selectButtons = !desk && leads.items.length > 1 && (
    <Row wrap justify="flex-end" gap="none" style={styles.select}>
      <Button small variant="text" label={t('teamwork.select')} disabled={ids !== null} onPress={selection.start} />
      <Button small variant="text" label={t('teamwork.selectAll')} onPress={selection.selectAll} />
    </Row>
  )

  return (
    <>
      {desk && leads.items.length > 0 && <TableHead sorting={sorting} onSort={setSorting} selection={selection} />}
      <PagedList
        testID="lead-list"
        query={leads}
        columnWidth={desk ? undefined : 320}
        header={
          (selectButtons || hasUnsent) && (
            <>
              {selectButtons}
              {hasUnsent && <UnsentLeads />}
            </>
          )
        }
        empty={hasUnsent ? null : empty}
        renderItem={renderLead}
      />
    </>
  )
}

const styles = StyleSheet.create({ select: { marginVertical: -space.md } })

export default LeadList
