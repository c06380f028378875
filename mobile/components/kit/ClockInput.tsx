import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { lightFormat } from 'date-fns/lightFormat'
import { type ReactElement, useState } from 'react'
import { Platform } from 'react-native'
import { colors } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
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

/** The pickers speak in the phone's own zone, so a wall-clock text goes in and comes out as local fields, on a day with no clock change. */
const toPicker = (text: string): Date => new Date(text.includes(':') ? `2001-01-15T${text}:00` : `${text}T12:00:00`)

/** The platform's date or time picker. */
const ClockInput = ({ mode, value, min, max, onChange, ...box }: ClockInputProps): ReactElement => {
  const format = useFormat()
  const [draft, setDraft] = useState<Date>()
  const pick = (picked: Date): void => onChange(lightFormat(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'))
  const limits = { minimumDate: min ? toPicker(min) : undefined, maximumDate: max ? toPicker(max) : undefined }

  const open = (): void => {
    const start = toPicker(value || (mode === 'date' ? format.today : '12:00'))
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: start,
        is24Hour: true,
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

  const text = mode === 'date' && value ? format.day(value) : value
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
