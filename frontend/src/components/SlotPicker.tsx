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
  // A slot of the day in view.
  // That day stays listed when its last slot is taken, so that no tap books another unawares.
  const [inView, setInView] = useState(slots.includes(value) ? value : (slots[0] ?? ''))
  const day = write(inView, 'day')
  const days = [...new Set([...slots, inView].sort().map((slot) => write(slot, 'day')))]
  const times = slots.filter((slot) => write(slot, 'day') === day)

  const pickDay = (next: string): void => {
    setInView(slots.find((slot) => write(slot, 'day') === next) ?? inView)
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
        options={times.map((slot) => ({ value: slot, label: write(slot, 'time') }))}
        value={value}
        onChange={onChange}
        error={times.length > 0 ? error : t(forms.dayFull, { day })}
      />
    </>
  )
}

export default SlotPicker
