import { appointmentApi, localDate, wallTime } from '@forecourt/contract'
import { dayRange, freeSlots, HOLDING_STATES, slotsFrom } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import { z } from 'zod'
import { Banner, ChoiceField, DateField, Row, Text, TimeField } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

export const whenSchema = z.object({ date: localDate, time: wallTime })

/**
 * The date and time fields of a form built on `whenSchema`. It also shows that day's free and taken times, and why
 * the server refused one.
 */
const WhenFields = ({ exceptId }: { exceptId?: string }): ReactElement => {
  const {
    control,
    watch,
    setValue,
    formState: { errors },
  } = useFormContext<z.output<typeof whenSchema>>()
  const format = useFormat()
  const date = localDate.safeParse(watch('date')).data
  const { from, to } = dayRange(date ?? format.today, format.zone)
  const held = useRead(
    appointmentApi.list,
    { query: { from: from.toISOString(), to: to.toISOString(), limit: 100 } },
    { fleeting: true },
  )
    .data?.items.filter(({ id, state }) => id !== exceptId && HOLDING_STATES.includes(state))
    .map(({ starts_at, ends_at }) => ({ starts_at: new Date(starts_at), ends_at: new Date(ends_at) }))
  const taken = held?.map(
    ({ starts_at, ends_at }) => `${format.instant(starts_at, 'time')}–${format.instant(ends_at, 'time')}`,
  )
  const openings = useRead(appointmentApi.availability).data?.items ?? []
  const free = (date && held ? freeSlots(slotsFrom(openings, format.zone, date, 1), held) : [])
    .filter(({ starts_at }) => starts_at > format.now)
    .map(({ starts_at }) => format.wallClock(starts_at).time)

  return (
    <>
      <Row gap="md">
        <DateField flex control={control} name="date" label={t('common.date')} min={format.today} />
        <TimeField flex control={control} name="time" label={t('common.time')} hint={format.zoneName} />
      </Row>
      {free.length > 0 && (
        <ChoiceField
          label={t('agenda.freeTimes')}
          options={free.map((value) => ({ value, label: format.time(value) }))}
          value={watch('time')}
          onChange={(time: string) => setValue('time', time, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      {date && taken && (
        <Text variant="caption">
          {taken.length > 0 ? t('agenda.taken', { times: taken.join(', ') }) : t('agenda.allFree')}
        </Text>
      )}
      {errors.root && <Banner tone="danger" message={errors.root.message} />}
    </>
  )
}

export default WhenFields
