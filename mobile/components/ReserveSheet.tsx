import { newReservationSchema, type Reservation, reservationApi } from '@forecourt/contract'
import { addDays, vehicleTitle } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { RESERVATION_AREAS, useRelease } from '@/hooks/useReservation'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { toastError } from '@/utils/toast'
import { Button, DateField, Field, FormError, MoneyField, PickerBox, Sheet, Text } from './kit'
import LeadPicker from './LeadPicker'
import VehiclePicker from './VehiclePicker'

const USUAL_DAYS = 3
const termsSchema = newReservationSchema.pick({ deposit_cents: true, last_day: true }).required({ last_day: true })

interface Props {
  /** With a customer the sheet lets the seller choose the car, and without one it asks for the customer. */
  customer?: { id: string; name: string }
  car?: { id: string; title: string }
  /** The reservation to change. */
  reservation?: Reservation
  onClose: () => void
}

/** Reserves a car for a customer, or changes their reservation. Mount it only while it is open. */
const ReserveSheet = ({ onClose, ...start }: Props): ReactElement => {
  const { today } = useFormat()
  const [reservation] = useState(start.reservation)
  const [customer, setCustomer] = useState(start.customer)
  const [car, setCar] = useState(start.car)
  const [picking, setPicking] = useState<'car' | 'customer'>()
  const form = useZodForm(termsSchema, {
    defaultValues: {
      deposit_cents: reservation?.deposit_cents ?? null,
      last_day: reservation?.last_day ?? addDays(today, USUAL_DAYS),
    },
  })
  const { isDirty, isSubmitted } = form.formState
  const release = useRelease(onClose)
  const write = useWrite(reservationApi.save, {
    refreshes: RESERVATION_AREAS,
    success: t(reservation ? 'common.saved' : 'reservations.saved'),
    onSuccess: onClose,
    onError: (error) => {
      // The reservation has ended meanwhile, so there is nothing left to change.
      if (error.code === 'stale') {
        toastError(error)
        onClose()
      }
      return true
    },
  })

  const save = form.submit(async (terms, edited) => {
    if (car && customer) {
      const change = reservation ? { ...edited, expected_id: reservation.id } : terms
      await write.mutateAsync({ params: { id: car.id }, body: { ...change, lead_id: customer.id } })
    }
  })

  const newTitle = start.customer ? t('reservations.for', { name: start.customer.name }) : t('reservations.forCustomer')
  const footer = (
    <>
      <Button label={t(reservation ? 'common.save' : 'stock.reserve')} onPress={save} />
      {reservation && <Button small variant="text" label={t('stock.release')} onPress={() => release(reservation)} />}
    </>
  )
  return (
    <Sheet
      visible
      title={reservation ? t('reservations.change') : newTitle}
      unsaved={isDirty}
      onClose={onClose}
      footer={footer}
    >
      {reservation && <Text variant="strong">{`${reservation.vehicle_title} · ${reservation.lead_name}`}</Text>}
      {!reservation && start.customer && (
        <Field label={t('reservations.car')} error={isSubmitted && !car ? t('stock.chooseCar') : undefined}>
          <PickerBox label={t('reservations.car')} text={car?.title} onPress={() => setPicking('car')} />
        </Field>
      )}
      {!start.customer && (
        <Field
          label={t('reservations.customer')}
          error={isSubmitted && !customer ? t('reservations.chooseCustomer') : undefined}
        >
          <PickerBox label={t('reservations.customer')} text={customer?.name} onPress={() => setPicking('customer')} />
        </Field>
      )}
      <MoneyField
        optional
        control={form.control}
        name="deposit_cents"
        label={t('reservations.deposit')}
        hint={t('reservations.depositHint')}
      />
      <DateField
        control={form.control}
        name="last_day"
        min={today}
        label={t('reservations.lastDay')}
        hint={t('reservations.lastDayHint')}
      />
      <FormError control={form.control} />
      <VehiclePicker
        visible={picking === 'car'}
        onClose={() => setPicking(undefined)}
        onPick={(picked) => setCar({ id: picked.id, title: vehicleTitle(picked) })}
      />
      <LeadPicker
        visible={picking === 'customer'}
        title={t('reservations.customer')}
        vehicleId={car?.id}
        onClose={() => setPicking(undefined)}
        onPick={setCustomer}
      />
    </Sheet>
  )
}

export default ReserveSheet
