import { APPOINTMENT_KIND_NAMES, APPOINTMENT_KINDS, formatInstant } from '@forecourt/rules'
import { type ReactElement, useEffect } from 'react'
import { Controller } from 'react-hook-form'
import { useParams } from 'react-router'
import Announcement from '@/components/Announcement'
import Choices from '@/components/Choices'
import Form from '@/components/Form'
import FormPage from '@/components/FormPage'
import Problem from '@/components/Problem'
import SlotPicker from '@/components/SlotPicker'
import Spinner from '@/components/Spinner'
import Thanks from '@/components/Thanks'
import VisitorFields from '@/components/VisitorFields'
import { useSite } from '@/context/site'
import { useBooking } from '@/hooks/useBooking'
import { useDraftForm } from '@/hooks/useDraftForm'
import { useSlots } from '@/hooks/useSlots'
import { useVehicle } from '@/hooks/useVehicle'
import forms from '@/lang/forms'
import pages from '@/lang/pages'
import { blankBooking, bookingForm } from '@/models/BookingForm'
import { ApiError } from '@/services/api'
import * as MemoryService from '@/services/MemoryService'
import Missing from './Missing'

/** A request for a visit or a test drive, in one of the dealer's free slots. */
const Book = (): ReactElement => {
  const site = useSite()
  const { t, store, locale } = site
  const { id } = useParams()
  const { car, load: loadCar } = useVehicle(id)
  const kindOfLink = id ? 'test_drive' : 'visit'
  const { slots, error, load } = useSlots()
  const { control, submit, dropDraft, failure, formState, getValues, setValue } = useDraftForm('booking', bookingForm, {
    ...blankBooking,
    kind: kindOfLink,
  })
  const { booked, checking, book } = useBooking(dropDraft)

  // A draft keeps its name, phone and time under another link, but that link says what is being booked.
  useEffect(() => {
    if (MemoryService.recall(site, 'booking link') !== (id ?? '')) {
      MemoryService.keep(site, 'booking link', id ?? '')
      setValue('kind', kindOfLink)
    }
  }, [site, id, kindOfLink, setValue])

  useEffect(() => {
    if (slots && !slots.includes(getValues('starts_at'))) {
      setValue('starts_at', '')
    }
  }, [slots, getValues, setValue])

  const send = submit(async (values) => {
    await book({ ...values, vehicle_id: id }).catch(async (refusal: ApiError) => {
      if (refusal.fields.vehicle_id) {
        loadCar()
      }
      const taken = refusal.code === 'slot_taken'
      if (taken || refusal.fields.starts_at) {
        await load()
      }
      throw taken
        ? new ApiError(refusal.status, refusal.code, refusal.message, { starts_at: t(forms.slotTaken) })
        : refusal
    })
  })

  if (booked) {
    const day = formatInstant(booked.starts_at, 'longDay', store.time_zone, locale)
    const time = formatInstant(booked.starts_at, 'time', store.time_zone, locale)
    return (
      <Thanks
        title={t(forms.booked)}
        note={t(forms.bookedNote, { kind: t(APPOINTMENT_KIND_NAMES[booked.kind]), day, time })}
      />
    )
  }

  if (car === null) {
    return <Missing vehicleId={id} />
  }

  const kinds = APPOINTMENT_KINDS.map((value) => ({ value, label: t(APPOINTMENT_KIND_NAMES[value]) }))
  const contact = { to: id ? `/vehicles/${id}/contact` : '/contact', label: t(pages.contact) }
  return (
    <FormPage title={t(forms.bookTitle)} lead={t(forms.bookLead, { city: store.city })} car={car}>
      {checking && slots && <Spinner />}
      {!slots && (error ? <Problem onRetry={load}>{error}</Problem> : <Spinner />)}
      {slots?.length === 0 && formState.errors.starts_at && <Problem>{formState.errors.starts_at.message}</Problem>}
      {!checking && slots?.length === 0 && (
        <Announcement icon="calendar" title={t(forms.noSlots)} note={t(forms.noSlotsNote)} action={contact} />
      )}
      {!checking && slots && slots.length > 0 && (
        <Form onSubmit={send} action={t(forms.book)} busy={formState.isSubmitting} failure={failure}>
          <Controller
            control={control}
            name="kind"
            render={({ field }) => <Choices {...field} label={t(forms.kind)} layout="fill" options={kinds} />}
          />
          <Controller
            control={control}
            name="starts_at"
            render={({ field, fieldState }) => (
              <SlotPicker {...field} slots={slots} error={fieldState.error?.message} />
            )}
          />
          <VisitorFields control={control} />
        </Form>
      )}
    </FormPage>
  )
}

export default Book
