import { type Lead, leadApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { useRead } from '@/hooks/useApi'
import { useLeadPages } from '@/hooks/useLeadPages'
import { t } from '@/lang/i18n'
import { contactOf } from '@/utils/leadText'
import { Card, ListRow, PagedList, SearchField, Sheet, Spinner } from './kit'
import StagePill from './StagePill'

interface Props {
  visible: boolean
  onClose: () => void
  onPick: (lead: Lead) => void
  title?: string
  exceptId?: string
  /** Those who want this car come first. */
  vehicleId?: string
  /** Opens the keyboard at once, where searching is the point. */
  autoFocus?: boolean
}

const Candidates = ({ onClose, onPick, exceptId, vehicleId, autoFocus }: Props): ReactElement => {
  const [q, setQ] = useState('')
  const leads = useLeadPages({ q: q || undefined })
  const wanting = useRead(
    leadApi.list,
    { query: { vehicle_id: vehicleId } },
    { enabled: Boolean(vehicleId), fleeting: true },
  )
  const first = vehicleId && !q ? (wanting.data?.items ?? []) : []
  const rest = leads.items.filter(({ id }) => id !== exceptId && !first.some((lead) => lead.id === id))
  const pick = (lead: Lead): void => {
    onClose()
    onPick(lead)
  }
  // Rows that came late would move the others under the thumb.
  if (wanting.isLoading) {
    return <Spinner />
  }
  return (
    <PagedList
      query={{ ...leads, items: [...first, ...rest] }}
      header={<SearchField label={t('leads.search')} onSearch={setQ} autoFocus={autoFocus} />}
      empty={
        q
          ? { icon: 'magnify', title: t('common.noMatches'), message: t('leads.searchHint') }
          : { icon: 'account-multiple-outline', title: t('leads.nobodyToPick') }
      }
      renderItem={(lead) => (
        <Card flush>
          <ListRow
            title={lead.name}
            subtitle={[contactOf(lead), lead.vehicles[0]?.title].filter(Boolean).join(' · ')}
            onPress={() => pick(lead)}
            right={<StagePill lead={lead} />}
          />
        </Card>
      )}
    />
  )
}

/** A sheet that searches the member's leads. It closes on a choice. */
const LeadPicker = (props: Props): ReactElement => (
  <Sheet visible={props.visible} onClose={props.onClose} title={props.title ?? t('leads.choose')} scroll={false}>
    <Candidates {...props} />
  </Sheet>
)

export default LeadPicker
