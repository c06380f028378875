import { leadApi, type LeadFilter } from '@forecourt/contract'
import { BOARD_CLOSED_DAYS } from '@forecourt/rules'
import type { ComponentProps, ReactElement } from 'react'
import { EmptyState, Spinner } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'

interface Props {
  filter: LeadFilter
  /** What to say when there are no leads at all. */
  empty: ComponentProps<typeof EmptyState>
  onSeeList: () => void
}

/** The board leaves out leads that closed long ago, so an empty one does not mean that there are none. */
const EmptyBoard = ({ filter, empty, onSeeList }: Props): ReactElement => {
  const older = useRead(leadApi.list, { query: { ...filter, in_funnel: 'true', limit: 1 } })
  if (older.isLoading) {
    return <Spinner />
  }
  if (!older.data?.items.length) {
    return <EmptyState {...empty} />
  }
  return (
    <EmptyState
      icon="check-all"
      title={t('leads.noneOpen')}
      message={t('leads.closedAreListed', { days: BOARD_CLOSED_DAYS })}
      action={{ label: t('leads.seeList'), onPress: onSeeList }}
    />
  )
}

export default EmptyBoard
