import { tradeInApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Card, ListRow } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import { vehicleOutbox } from '@/services/vehicleOutbox'

/** Offers to add a buyer's trade-ins to stock, except those that wait in the outbox. */
const LeadTradeIns = ({ leadId }: { leadId: string }): ReactElement[] => {
  const navigation = useNavigation()
  const tradeIns = useRead(tradeInApi.list, { params: { id: leadId } }).data?.items ?? []
  const queuedIds = useOutbox(vehicleOutbox).map(({ payload }) => payload.tradeInId)
  const waiting = tradeIns.filter(({ id }) => !queuedIds.includes(id))
  return waiting.map(({ id, title }) => (
    <Card key={id} flush testID="trade-in">
      <ListRow
        icon="car-arrow-left"
        title={t('appraisals.addToStock')}
        subtitle={title ? t('appraisals.takenCar', { car: title }) : t('appraisals.taken')}
        onPress={() => navigation.navigate('VehicleForm', { leadId, tradeInId: id })}
      />
    </Card>
  ))
}

export default LeadTradeIns
