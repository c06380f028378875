import { reportApi, type Sale, type SaleFilter } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Button, Card, QueryView, Section, ShowMore } from '@/components/kit'
import { usePages } from '@/hooks/useApi'
import { useCsvExport } from '@/hooks/useCsvExport'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/navigation/types'
import { call } from '@/services/api'
import { useIsOwner } from '@/stores/session'
import CorrectionSheet from './CorrectionSheet'
import SaleRow from './SaleRow'

/** So many show at first, to keep the figures under the list within reach. */
const FIRST_SALES = 5

/** The sales behind a report's figures. An owner taps one to correct it, and anyone else to open its buyer. */
const SaleList = ({ filter }: { filter: SaleFilter }): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const isOwner = useIsOwner()
  const sales = usePages(reportApi.sales, { query: filter })
  const [showsAll, setShowsAll] = useState(false)
  const [correcting, setCorrecting] = useState<Sale>()
  const exportSales = useCsvExport(`sales-${filter.from}-${filter.to}`, (separator) =>
    call(reportApi.exportSales, { query: { ...filter, separator } }),
  )

  const actionFor = (sale: Sale): (() => void) | undefined => {
    const { lead_id } = sale
    if (isOwner) {
      return () => setCorrecting(sale)
    }
    return lead_id ? () => navigation.navigate('Lead', { id: lead_id }) : undefined
  }
  const shown = showsAll ? sales.items : sales.items.slice(0, FIRST_SALES)

  return (
    <Section
      title={t('report.sales')}
      action={isOwner ? { label: t('report.export'), onPress: exportSales } : undefined}
    >
      <QueryView query={sales}>
        {() => (
          <Card flush>
            {shown.map((sale) => (
              <SaleRow key={sale.id} sale={sale} onPress={actionFor(sale)} />
            ))}
            {shown.length < sales.items.length ? (
              <Button small variant="text" label={t('common.showMore')} onPress={() => setShowsAll(true)} />
            ) : (
              <ShowMore query={sales} />
            )}
          </Card>
        )}
      </QueryView>
      {correcting && <CorrectionSheet sale={correcting} onClose={() => setCorrecting(undefined)} />}
    </Section>
  )
}

export default SaleList
