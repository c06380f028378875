import { appointmentApi, type Lead, newAppointmentSchema, reportApi, type VehicleSummary } from '@forecourt/contract'
import { APPOINTMENT_KIND_NAMES, APPOINTMENT_KINDS, formatPhone, instantAt, vehicleTitle } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { Button, Card, ChoiceField, ListRow, QueryView, Screen } from '@/components/kit'
import OptionalPick from '@/components/OptionalPick'
import VehiclePicker from '@/components/VehiclePicker'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useLead } from '@/hooks/useLead'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { Navigation, ScreenProps } from '@/navigation/types'
import { currentLanguage } from '@/stores/session'
import { toast } from '@/utils/toast'
import { textThem } from './appointmentText'
import WhenFields, { whenSchema } from './WhenFields'

const schema = whenSchema.extend({ kind: newAppointmentSchema.shape.kind })

const Booking = ({ lead }: { lead: Lead }): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const format = useFormat()
  const form = useZodForm(schema, { defaultValues: { kind: 'visit', date: format.today, time: '' } })
  const allowLeaving = useLeaveGuard(form.formState.isDirty)
  const [car, setCar] = useState<Pick<VehicleSummary, 'id' | 'title'> | undefined>(
    lead.vehicles.find(({ status }) => status !== 'sold'),
  )
  const [picking, setPicking] = useState(false)
  const create = useWrite(appointmentApi.create, { once: true, refreshes: [reportApi], onError: () => true })
  const save = form.submit(async ({ kind, ...when }) => {
    const booked = await create.mutateAsync({
      body: { lead_id: lead.id, kind, vehicle_id: car?.id, starts_at: instantAt(when, format.zone).toISOString() },
    })
    toast(t('agenda.booked', { when: format.when(booked.starts_at) }), textThem(booked, format))
    allowLeaving()
    navigation.popTo('Lead', { id: lead.id })
  })
  const kinds = APPOINTMENT_KINDS.map((value) => ({ value, label: APPOINTMENT_KIND_NAMES[value][currentLanguage()] }))

  return (
    <Screen title={t('agenda.book')} width="form" footer={<Button label={t('agenda.bookIt')} onPress={save} />}>
      <Card flush>
        <ListRow icon="account-outline" title={lead.name} subtitle={formatPhone(lead.phone)} />
      </Card>
      <ChoiceField control={form.control} name="kind" label={t('agenda.kind')} options={kinds} layout="fill" />
      <OptionalPick
        label={t('agenda.car')}
        text={car?.title}
        onPick={() => setPicking(true)}
        onClear={() => setCar(undefined)}
      />
      <FormProvider {...form}>
        <WhenFields />
      </FormProvider>
      <VehiclePicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={(picked) => setCar({ id: picked.id, title: vehicleTitle(picked) })}
      />
    </Screen>
  )
}

/** Books a visit or a test drive for a lead. */
const AppointmentForm = ({ route }: ScreenProps<'AppointmentForm'>): ReactElement => {
  const lead = useLead(route.params.leadId)
  return lead.data ? (
    <Booking lead={lead.data} />
  ) : (
    <Screen title={t('agenda.book')}>
      <QueryView query={lead} />
    </Screen>
  )
}

export default AppointmentForm
