import { type Appointment, appointmentApi, reportApi } from '@forecourt/contract'
import { instantAt } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { FormProvider } from 'react-hook-form'
import { Button, Sheet } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'
import { textThem } from './appointmentText'
import WhenFields, { whenSchema } from './WhenFields'

/** Moves an appointment to another time. Mount it only while it is open. */
const RescheduleSheet = ({
  appointment: { id, starts_at },
  onClose,
}: {
  appointment: Appointment
  onClose: () => void
}): ReactElement => {
  const format = useFormat()
  const form = useZodForm(whenSchema, { defaultValues: format.wallClock(starts_at) })
  const change = useWrite(appointmentApi.change, {
    refreshes: [reportApi],
    onError: () => true,
    onSuccess: (moved) => {
      onClose()
      toast(t('agenda.moved'), textThem(moved, format))
    },
  })
  const save = form.submit((when) =>
    change.mutateAsync({ params: { id }, body: { starts_at: instantAt(when, format.zone).toISOString() } }),
  )

  return (
    <Sheet
      visible
      onClose={onClose}
      unsaved={form.formState.isDirty}
      title={t('agenda.reschedule')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormProvider {...form}>
        <WhenFields exceptId={id} />
      </FormProvider>
    </Sheet>
  )
}

export default RescheduleSheet
