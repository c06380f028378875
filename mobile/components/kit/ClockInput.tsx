import { hasTwelveHourClock } from '@forecourt/rules'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { type ReactElement, useState } from 'react'
import { Platform } from 'react-native'
import { colors } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'
import Button from './Button'
import PickerBox from './PickerBox'
import Sheet from './Sheet'

export interface ClockInputProps {
  mode: 'date' | 'time'
  label: string
  /** Wall-clock text, like `min` and `max`: "2027-03-01" or "18:00". */
  value: string | null | undefined
  min?: string
  max?: string
  onChange: (value: string) => void
  invalid?: boolean
  disabled?: boolean
  testID?: string
}

/** Hermes and the system's pickers can disagree on the offset of the phone's zone, so the pickers work in UTC. */
const PICKER_ZONE = 'UTC'

const toPicker = (text: string): Date => new Date(text.includes(':') ? `2001-01-15T${text}:00Z` : `${text}T12:00:00Z`)

const fromPicker = (picked: Date, mode: ClockInputProps['mode']): string =>
  mode === 'date' ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)

/** The platform's date or time picker. */
const ClockInput = ({ mode, value, min, max, onChange, ...box }: ClockInputProps): ReactElement => {
  const format = useFormat()
  const { country } = useBusiness()
  const [draft, setDraft] = useState<Date>()
  const pick = (picked: Date): void => onChange(fromPicker(picked, mode))
  const limits = { minimumDate: min ? toPicker(min) : undefined, maximumDate: max ? toPicker(max) : undefined }

  const open = (): void => {
    const start = toPicker(value || (mode === 'date' ? format.today : '12:00'))
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: !hasTwelveHourClock(country),
        timeZoneName: PICKER_ZONE,
        ...limits,
        onValueChange: (_event, picked) => pick(picked),
      })
    } else {
      setDraft(start)
    }
  }
  const accept = (picked: Date): void => {
    setDraft(undefined)
    pick(picked)
  }

  const text = value && (mode === 'date' ? format.day(value) : format.time(value))
  return (
    <>
      <PickerBox
        {...box}
        text={text || undefined}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={open}
      />
      {draft && (
        <Sheet
          visible
          title={box.label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('common.done')} onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            {...limits}
            timeZoneName={PICKER_ZONE}
            locale={format.locale}
            accentColor={colors.accent}
            style={{ alignSelf: 'center' }}
            onValueChange={(_event, picked) => setDraft(picked)}
          />
        </Sheet>
      )}
    </>
  )
}

export default ClockInput
