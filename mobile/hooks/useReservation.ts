import { leadApi, type Reservation, reservationApi, vehicleApi } from '@forecourt/contract'
import { t } from '@/lang/i18n'
import * as LeadService from '@/services/LeadService'
import { confirm } from '@/utils/confirm'
import { useRead, useWrite } from './useApi'
import { useFormat } from './useFormat'

/** What making or ending a reservation changes. */
export const RESERVATION_AREAS = [vehicleApi, leadApi, ...LeadService.LEAD_AREAS]

/** A car's reservation: null when it has none, and undefined until that is known. */
export const useReservationOf = (vehicleId: string | undefined): Reservation | null | undefined =>
  useRead(reservationApi.ofVehicle, { params: { id: vehicleId ?? '' } }, { enabled: Boolean(vehicleId) }).data
    ?.reservation

/** Ends a customer's reservation, after asking. `onReleased` is called once it has ended. */
export const useRelease = (onReleased?: () => void): ((reservation: Reservation) => Promise<void>) => {
  const format = useFormat()
  const setStatus = useWrite(vehicleApi.setStatus, { refreshes: RESERVATION_AREAS, onSuccess: onReleased })

  return async ({ id, vehicle_id, lead_name, deposit_cents }) => {
    const deposit = deposit_cents && t('reservations.releaseDeposit', { amount: format.money(deposit_cents) })
    const question = {
      title: t('reservations.releaseTitle', { name: lead_name ?? '' }),
      message: [t('reservations.releaseMessage'), deposit].filter(Boolean).join(' '),
      action: t('stock.release'),
    }
    if (await confirm(question)) {
      setStatus.mutate({
        params: { id: vehicle_id },
        body: { status: 'available', expected_status: 'reserved', reservation_id: id },
      })
    }
  }
}
