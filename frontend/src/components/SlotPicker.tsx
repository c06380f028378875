import { type DateStyle, formatInstant } from '@forecourt/rules'
import { type ReactElement, type Ref, useState } from 'react'
import { useSite } from '@/context/site'
import forms from '@/lang/forms'
import Choices from './Choices'

interface Props {
  slots: string[]
  value: string
  onChange: (slot: string) => void
  error: string | undefined
  ref: Ref<HTMLInputElement>
}

/** Free slots by day, on the dealer's calendar and clock. */
const SlotPicker = ({ slots, value, onChange, error, ref }: Props): ReactElement => {
  const { t, store, locale } = useSite()
  const write = (slot: string, style: DateStyle): string => formatInstant(slot, style, store.time_zone, locale)
  const days = [...new Set(slots.map((slot) => write(slot, 'day')))]
  const [picked, setPicked] = useState(value && write(value, 'day'))
  const day = days.includes(picked) ? picked : days[0]

  const pickDay = (next: string): void => {
    setPicked(next)
    onChange('')
  }

  return (
    <>
      <Choices
        label={t(forms.day)}
        layout="scroll"
        options={days.map((label) => ({ value: label, label }))}
        value={day}
        onChange={pickDay}
      />
      <Choices
        ref={ref}
        label={t(forms.time)}
        layout="wrap"
        options={slots
          .filter((slot) => write(slot, 'day') === day)
          .map((slot) => ({ value: slot, label: write(slot, 'time') }))}
        value={value}
        onChange={onChange}
        error={error}
      />
    </>
  )
}

export default SlotPicker
