import { type ComponentProps, type ReactElement, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Chip, type EmptyState, Row, Screen, SearchField, Stack } from '@/components/kit'
import Tabs from '@/components/Tabs'
import { colors, space } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import { useBoard } from '@/stores/board'
import { useIsOwner } from '@/stores/session'
import Board from './board/Board'
import SelectionBar from './bulk/SelectionBar'
import { useSelection } from './bulk/useSelection'
import FilterSheet from './FilterSheet'
import LeadList from './LeadList'
import PastMatches from './PastMatches'
import Report from './report/Report'
import { useStageMoves } from './stages/useStageMoves'
import { type LeadView, useLeadFilters } from './useLeadFilters'

const VIEWS: LeadView[] = ['board', 'list', 'customers', 'report']

/** The funnel as a board and as a list, the past customers, and the report, under one search and one set of filters. */
const Leads = (props: ScreenProps<'Leads'>): ReactElement => {
  const {
    navigation,
    route: { params },
  } = props
  const view = VIEWS.find((known) => known === params?.view) ?? (params?.stage ? 'list' : 'board')
  const filters = useLeadFilters(props, view)
  const [filtering, setFiltering] = useState(false)
  /** Null while the search box is closed. */
  const [search, setSearch] = useState<string | null>(null)
  const stages = useStageMoves()
  const dragging = useBoard(({ lifted }) => lifted !== null)
  const isOwner = useIsOwner()

  const searching = search !== null && view !== 'report'
  // Only the server can count a search's columns; offline, its results are a list.
  const shown = !useOnline() && search && view === 'board' ? 'list' : view
  const filter = { ...filters.values, q: search || undefined }
  const listed = shown === 'customers' ? { ...filter, in_funnel: 'false' as const } : filter
  const isList = shown === 'list' || shown === 'customers'
  const selection = useSelection(isList ? listed : null)
  const chosen = filters.facets.flatMap(({ name, options }) =>
    options.filter(({ value }) => value === filters.values[name]).map(({ label }) => ({ name, label })),
  )
  const add = { label: t('leads.add'), onPress: () => navigation.navigate('LeadForm') }
  const empty: ComponentProps<typeof EmptyState> =
    search || chosen.length > 0
      ? {
          icon: 'magnify',
          title: t('common.noMatches'),
          message: search ? t('leads.searchHint') : undefined,
          action: chosen.length > 0 && { label: t('leads.clearFilters'), onPress: filters.clear },
        }
      : {
          icon: 'account-multiple-plus-outline',
          title: t(view === 'customers' ? 'leads.noCustomers' : 'leads.emptyTitle'),
          message: t(view === 'customers' ? 'leads.noCustomersHint' : 'leads.emptyMessage'),
          action: { label: t('leads.import'), onPress: () => navigation.navigate('LeadImport') },
        }

  const tabs = (
    <Tabs
      options={VIEWS.map((value) => ({ value, label: t(`leads.${value}`) }))}
      value={view}
      onChange={(value) => navigation.setParams({ view: value })}
    />
  )

  return (
    <Screen
      title={t('common.leads')}
      scroll={false}
      tabs={tabs}
      width="full"
      fab={view !== 'report' && !dragging && !selection.ids && add}
      footer={
        selection.ids && (
          <SelectionBar selection={selection} ids={selection.ids} outsideFunnel={shown === 'customers'} />
        )
      }
      actions={[
        view !== 'report' && {
          icon: searching ? 'magnify-close' : 'magnify',
          label: t(searching ? 'leads.closeSearch' : 'common.search'),
          onPress: () => setSearch(searching ? null : ''),
        },
        { icon: 'filter-variant', label: t('leads.filter'), onPress: () => setFiltering(true) },
      ]}
      menu={[
        { icon: 'alarm-check', label: t('common.followUps'), onPress: () => navigation.navigate('FollowUps') },
        {
          icon: 'file-swap-outline',
          label: t(isOwner ? 'leads.importExport' : 'leads.import'),
          onPress: () => navigation.navigate('LeadImport'),
        },
      ]}
    >
      {(searching || chosen.length > 0) && (
        <Stack gap="sm" style={styles.narrowing}>
          {searching && <SearchField autoFocus label={t('leads.search')} initial={search} onSearch={setSearch} />}
          {shown === 'board' && Boolean(search) && (
            <PastMatches filter={filter} onSee={() => navigation.setParams({ view: 'customers' })} />
          )}
          {chosen.length > 0 && (
            <Row wrap>
              {chosen.map(({ name, label }) => (
                <Chip
                  key={name}
                  icon="close"
                  label={label}
                  accessibilityLabel={t('leads.removeFilter', { name: label })}
                  onPress={() => filters.set(name)}
                />
              ))}
            </Row>
          )}
        </Stack>
      )}
      {shown === 'board' && (
        <Board
          filter={filter}
          stages={stages}
          empty={empty}
          onSeeAll={(stage) => navigation.setParams({ view: 'list', stage })}
        />
      )}
      {isList && <LeadList key={shown} filter={listed} selection={selection} onChoose={stages.choose} empty={empty} />}
      {shown === 'report' && <Report filter={filters.values} />}
      <FilterSheet visible={filtering} filters={filters} onClose={() => setFiltering(false)} />
      {stages.sheets}
    </Screen>
  )
}

const styles = StyleSheet.create({
  narrowing: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
})

export default Leads
