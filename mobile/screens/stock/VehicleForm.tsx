import { type TradeIn, tradeInApi, vehicleApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useEffect, useLayoutEffect, useState } from 'react'
import { EmptyState, QueryView, Screen, UnsentActions } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useOutbox } from '@/hooks/useOutbox'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import type { ScreenProps } from '@/navigation/types'
import * as OutboxService from '@/services/OutboxService'
import { lockDraft, type VehicleDraft, vehicleOutbox } from '@/services/vehicleOutbox'
import type { OutboxEntry } from '@/stores/outbox'
import VehicleEditor from './VehicleEditor'

/** Holds a draft back from the outbox while it is edited. */
const WaitingDraft = ({ entry }: { entry: OutboxEntry<VehicleDraft> }): ReactElement => {
  const [editable, setEditable] = useState(false)
  const navigation = useNavigation()
  const queued = useOutbox(vehicleOutbox).some(({ id }) => id === entry.id)
  useEffect(() => {
    // It has been sent or discarded while this screen was open.
    if (!queued && navigation.isFocused()) {
      openTab('Stock')
    }
  }, [queued, navigation])
  useLayoutEffect(() => {
    const unlock = lockDraft(entry.id)
    setEditable(Boolean(unlock))
    return () => {
      unlock?.()
      void OutboxService.flush()
    }
  }, [entry.id])
  return editable ? (
    <VehicleEditor entry={entry} />
  ) : (
    <Screen title={t('stock.edit')}>
      <EmptyState icon="cloud-upload-outline" title={t('stock.beingSent')} />
      <UnsentActions entry={entry} />
    </Screen>
  )
}

const SavedVehicle = ({ id }: { id: string }): ReactElement => {
  const query = useRead(vehicleApi.read, { params: { id } })
  return query.data ? (
    <VehicleEditor vehicle={query.data} />
  ) : (
    <Screen title={t('stock.edit')}>
      <QueryView query={query} />
    </Screen>
  )
}

const TakenCar = ({ leadId, tradeInId }: { leadId: string; tradeInId: string }): ReactElement => {
  const query = useRead(tradeInApi.list, { params: { id: leadId } })
  // It is held, since it leaves the list as soon as it is saved.
  const [tradeIn, setTradeIn] = useState<TradeIn>()
  const listed = query.data?.items.find(({ id }) => id === tradeInId)
  if (listed && !tradeIn) {
    setTradeIn(listed)
  }
  return tradeIn ? (
    <VehicleEditor tradeIn={tradeIn} />
  ) : (
    <Screen title={t('stock.add')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="car-outline"
            title={t('appraisals.nothingToStock')}
            message={t('appraisals.nothingToStockHint')}
          />
        )}
      </QueryView>
    </Screen>
  )
}

/** Opens the form on a draft, a saved car, a trade-in, or nothing. A car that has an unsent edit opens on that edit. */
const VehicleForm = ({ route }: ScreenProps<'VehicleForm'>): ReactElement => {
  const { id, draftId, leadId, tradeInId } = route.params ?? {}
  const drafts = useOutbox(vehicleOutbox)
  const [entry] = useState(() => drafts.find((draft) => draft.id === draftId || (id && draft.payload.edits?.id === id)))
  if (entry) {
    return <WaitingDraft entry={entry} />
  }
  if (leadId && tradeInId) {
    return <TakenCar leadId={leadId} tradeInId={tradeInId} />
  }
  return id ? <SavedVehicle id={id} /> : <VehicleEditor />
}

export default VehicleForm
