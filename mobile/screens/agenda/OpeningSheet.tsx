import { appointmentApi, openingSchema } from '@forecourt/contract'
import { type Opening, openingsReplaced, SLOT_MINUTES, weekdayOf } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Chip, Field, NumberField, Row, Sheet, TimeField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { shortWeekday } from '@/utils/week'
import { toast } from '@/utils/toast'

const USUAL: Opening = { weekday: 1, start_time: '09:00', end_time: '18:00', slot_minutes: SLOT_MINUTES.usual }

interface Props {
  openings: Opening[]
  /** The opening to change. Without it, the sheet adds hours. */
  edited?: Opening
  onClose: () => void
}

/** Adds hours on some weekdays, or changes one opening. Mount it only while it is open. */
const OpeningSheet = ({ openings, edited, onClose }: Props): ReactElement => {
  const format = useFormat()
  const shown = edited ?? USUAL
  // A time picker calls midnight 00:00.
  const end_time = shown.end_time.replace('24:', '00:')
  const form = useZodForm(openingSchema, { defaultValues: { ...shown, end_time } })
  const [days, setDays] = useState(
    edited ? [edited.weekday] : [1, 2, 3, 4, 5].filter((day) => !openings.some(({ weekday }) => weekday === day)),
  )
  const write = useWrite(appointmentApi.changeAvailability, {
    success: t('common.saved'),
    onSuccess: onClose,
    onError: () => true,
  })
  const replaced = edited ? [edited] : []
  const save = form.submit((hours) => {
    const add = days.map((weekday) => ({ ...hours, weekday }))
    return write.mutateAsync({ body: { remove: edited ? openingsReplaced(openings, edited, add) : [], add } })
  })
  const change = useWrite(appointmentApi.changeAvailability)
  const remove = async (): Promise<void> => {
    await change.mutateAsync({ body: { remove: replaced } })
    onClose()
    toast(t('agenda.hoursRemoved'), {
      label: t('common.undo'),
      onPress: () => change.mutate({ body: { add: replaced } }),
    })
  }
  const toggle = (day: number): void =>
    setDays(days.includes(day) ? days.filter((other) => other !== day) : [...days, day])

  return (
    <Sheet
      visible
      onClose={onClose}
      unsaved={form.formState.isDirty}
      title={t(edited ? 'common.availability' : 'agenda.addHours')}
      footer={
        <Row>
          {edited && <Button flex variant="dangerText" label={t('common.remove')} onPress={remove} />}
          <Button flex label={t('common.save')} disabled={days.length === 0} onPress={save} />
        </Row>
      }
    >
      <Field label={t('common.days')}>
        <Row gap="xs">
          {format.week(format.today).map((date) => (
            <Chip
              key={date}
              flex
              label={shortWeekday(date, format)}
              selected={days.includes(weekdayOf(date))}
              onPress={() => toggle(weekdayOf(date))}
            />
          ))}
        </Row>
      </Field>
      <Row gap="md">
        <TimeField flex control={form.control} name="start_time" label={t('agenda.from')} />
        <TimeField flex control={form.control} name="end_time" label={t('common.until')} />
      </Row>
      <NumberField control={form.control} name="slot_minutes" label={t('agenda.slotLength')} example={30} />
      {write.error && <Banner tone="danger" message={write.error.message} />}
    </Sheet>
  )
}

export default OpeningSheet
