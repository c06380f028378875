import { leadApi, vehicleApi } from '@forecourt/contract'
import { vehicleTitle } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { Button, FormError, Screen, SelectField, TextField } from '@/components/kit'
import OptionalPick from '@/components/OptionalPick'
import VehiclePicker from '@/components/VehiclePicker'
import { useRead, useWrite } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/navigation/types'
import { setCached } from '@/services/cache'
import * as LeadService from '@/services/LeadService'
import { useMember } from '@/stores/session'
import { toast } from '@/utils/toast'
import { useVisibleSellers } from '../useVisibleSellers'
import { duplicateOf, leadFormSchema } from './typedLead'

/** A walk-in: a name and a phone are enough. A known phone opens the lead that has it. */
const NewLead = ({ vehicleId }: { vehicleId?: string }): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const sellers = useVisibleSellers()
  const form = useZodForm(leadFormSchema, {
    defaultValues: { name: '', phone: '', email: '', assigned_member_id: useMember().id },
  })
  const allowLeaving = useLeaveGuard(form.formState.isDirty)
  const create = useWrite(leadApi.create, {
    refreshes: LeadService.LEAD_AREAS,
    onSuccess: LeadService.remember,
    onError: () => true,
  })

  const [carId, setCarId] = useState(vehicleId)
  const [picking, setPicking] = useState(false)
  const car = useRead(vehicleApi.read, { params: { id: carId ?? '' } }, { enabled: carId !== undefined }).data

  const open = (id: string): void => {
    allowLeaving()
    navigation.replace('Lead', { id })
  }
  const save = form.submit(async (fields) => {
    try {
      open((await create.mutateAsync({ body: { ...fields, vehicle_ids: carId ? [carId] : [] } })).id)
    } catch (error) {
      const duplicate = duplicateOf(error)
      if (!duplicate) {
        throw error
      }
      if (duplicate.leadId) {
        await LeadService.complete(duplicate.leadId, { email: fields.email, vehicleId: carId })
        toast(t('leads.knownPhone'))
        open(duplicate.leadId)
      } else {
        form.setError('phone', { message: duplicate.message })
      }
    }
  })

  return (
    <Screen
      title={t('leads.new')}
      width="form"
      footer={
        <>
          <FormError control={form.control} />
          <Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('leads.name')}
        kind="name"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField control={form.control} name="phone" label={t('leads.phone')} kind="phone" onSubmitEditing={save} />
      <OptionalPick
        label={t('leads.car')}
        text={car && vehicleTitle(car)}
        onPick={() => setPicking(true)}
        onClear={() => setCarId(undefined)}
      />
      <TextField
        optional
        control={form.control}
        name="email"
        label={t('leads.email')}
        kind="email"
        onSubmitEditing={save}
      />
      {sellers.length > 1 && (
        <SelectField
          control={form.control}
          name="assigned_member_id"
          label={t('leads.seller')}
          options={sellers.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <VehiclePicker
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={(picked) => {
          setCached(vehicleApi.read, { params: { id: picked.id } }, () => picked)
          setCarId(picked.id)
        }}
      />
    </Screen>
  )
}

export default NewLead
