import { vehicleApi, type VehicleSummary } from '@forecourt/contract'
import { formatPhone, normalizePhone, quickFollowUpTime } from '@forecourt/rules'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { v4 as uuid } from 'uuid'
import { Button, FormError, Screen, SelectField, TextField } from '@/components/kit'
import OptionalPick from '@/components/OptionalPick'
import VehiclePicker from '@/components/VehiclePicker'
import { useRead } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { Navigation } from '@/navigation/types'
import { changeTo, followUpOutbox, newTask } from '@/services/followUpOutbox'
import { duplicateOf, leadOutbox, type UnsentLead } from '@/services/leadOutbox'
import * as LeadService from '@/services/LeadService'
import { addNote } from '@/services/noteOutbox'
import * as OutboxService from '@/services/OutboxService'
import { serverNow } from '@/stores/clock'
import type { OutboxEntry } from '@/stores/outbox'
import { currentBusiness, useBusiness, useMember } from '@/stores/session'
import { toast } from '@/utils/toast'
import { summaryOf } from '@/utils/vehicleText'
import { useVisibleSellers } from '../useVisibleSellers'
import FirstStepField from './FirstStepField'
import SourceField from './SourceField'
import { type WalkIn, walkInSchema } from './typedLead'

interface Props {
  vehicleId?: string
  /** A queued lead that the server refused, to be corrected. */
  refused?: OutboxEntry<UnsentLead>
}

/** The notes and tasks of a refused lead were refused with it, so they are tried again after it. */
const retryWorkFor = (leadId: string): void =>
  OutboxService.unsent()
    .filter((entry) => OutboxService.leadOf(entry) === leadId)
    .forEach(({ id }) => OutboxService.retry(id))

/** Queues the form's note and first follow-up for the lead, which may be a known customer's or still be unsent. */
const queueFirstWork = (lead: UnsentLead, { note, first_step }: WalkIn): void => {
  if (note) {
    addNote(LeadService.serverIdOf(lead.id), note)
  }
  if (first_step) {
    const at = quickFollowUpTime(first_step, serverNow(), currentBusiness().time_zone)
    followUpOutbox.add(changeTo(lead, { action: 'add', body: newTask(at.toISOString()) }))
  }
}

/** A walk-in: a name with a phone or an e-mail is enough. A known customer's opens their lead. */
const NewLead = ({ vehicleId, refused }: Props): ReactElement => {
  const navigation = useNavigation<Navigation>()
  const sellers = useVisibleSellers()
  const me = useMember()
  const { country } = useBusiness()
  const earlier = refused?.payload
  const form = useZodForm(walkInSchema, {
    defaultValues: {
      name: earlier?.name ?? '',
      phone: formatPhone(earlier?.phone ?? ''),
      email: earlier?.email ?? '',
      assigned_member_id: earlier?.sellerId ?? me.id,
      source_label: earlier?.sourceLabel ?? null,
      note: '',
      first_step: null,
    },
  })
  const allowLeaving = useLeaveGuard(form.formState.isDirty)
  const [picking, setPicking] = useState(false)
  /** Null once the car has been cleared. */
  const [picked, setPicked] = useState<VehicleSummary | null | undefined>(earlier?.car)
  const given = useRead(vehicleApi.read, { params: { id: vehicleId ?? '' } }, { enabled: Boolean(vehicleId) }).data
  const car = picked === undefined ? given && summaryOf(given) : (picked ?? undefined)
  const carId = picked === undefined ? vehicleId : picked?.id

  const open = (id: string): void => {
    allowLeaving()
    if (refused) {
      navigation.popTo('Lead', { id })
    } else {
      navigation.replace('Lead', { id })
    }
  }

  const add = async (lead: UnsentLead, typed: WalkIn): Promise<void> => {
    const submitted = await leadOutbox.submit(lead, refused?.id)
    if (refused) {
      retryWorkFor(lead.id)
    }
    queueFirstWork(lead, typed)
    if (submitted.sent && submitted.answer.known) {
      toast(t('leads.knownCustomer'))
    }
    open(submitted.sent ? submitted.answer.lead.id : lead.id)
  }

  const save = form.submit(async (typed) => {
    const { name, phone, email, assigned_member_id: sellerId = me.id } = typed
    try {
      await add(
        {
          id: earlier?.id ?? uuid(),
          name,
          phone: normalizePhone(phone, country) ?? '',
          email,
          sellerId,
          sourceLabel: typed.source_label,
          carId,
          car,
        },
        typed,
      )
    } catch (error) {
      const colleagues = duplicateOf(error)
      if (!colleagues) {
        throw error
      }
      form.setError(colleagues.field, { message: colleagues.message })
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
      <TextField
        control={form.control}
        name="phone"
        label={t('leads.phone')}
        hint={t('leads.phoneHint')}
        kind="phone"
        onSubmitEditing={save}
      />
      <SourceField
        value={form.watch('source_label')}
        onChange={(label) => form.setValue('source_label', label, { shouldDirty: true })}
      />
      <OptionalPick
        label={t('leads.car')}
        text={car?.title}
        onPick={() => setPicking(true)}
        onClear={() => setPicked(null)}
      />
      <TextField
        optional
        control={form.control}
        name="email"
        label={t('leads.email')}
        kind="email"
        onSubmitEditing={save}
      />
      <TextField optional control={form.control} name="note" label={t('intake.note')} onSubmitEditing={save} />
      <FirstStepField
        value={form.watch('first_step')}
        onChange={(step) => form.setValue('first_step', step, { shouldDirty: true })}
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
        onPick={(vehicle) => setPicked(summaryOf(vehicle))}
      />
    </Screen>
  )
}

export default NewLead
