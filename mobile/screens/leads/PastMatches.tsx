import { leadApi, type LeadFilter } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Banner } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'

const NAMED = 3

/** Past customers are on no board, so a search there says which of them match. */
const PastMatches = ({ filter, onSee }: { filter: LeadFilter; onSee: () => void }): ReactElement | null => {
  const found = useRead(leadApi.list, { query: { ...filter, in_funnel: 'false', limit: NAMED } }).data
  if (!found?.items.length) {
    return null
  }
  const names = found.items.map(({ name }) => name).join(', ')

  return (
    <Banner
      icon="account-search-outline"
      message={t('leads.pastMatches', { names: found.next_cursor ? `${names}…` : names })}
      action={{ label: t('leads.see'), onPress: onSee }}
    />
  )
}

export default PastMatches
