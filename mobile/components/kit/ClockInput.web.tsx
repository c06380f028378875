import { localDate, wallTime } from '@forecourt/contract'
import { type CSSProperties, type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { colors, sizes } from '@/config/theme'
import type { ClockInputProps } from './ClockInput'
import { boxStyles } from './InputBox'

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.text,
  font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  outline: 0,
}

/** The browser's date or time input, whose value is wall-clock text already. */
const ClockInput = ({
  mode,
  label,
  value,
  min,
  max,
  onChange,
  invalid,
  disabled,
  testID,
}: ClockInputProps): ReactElement => {
  // On the way to 2027 a typed year is 0002, which no screen should be given.
  const [halfTyped, setHalfTyped] = useState<string>()
  const [focused, setFocused] = useState(false)
  const type = (text: string): void => {
    const whole = (mode === 'date' ? localDate : wallTime).safeParse(text).success
    setHalfTyped(whole ? undefined : text)
    if (whole) {
      onChange(text)
    }
  }
  const leave = (): void => {
    setFocused(false)
    setHalfTyped(undefined)
  }

  return (
    <View
      style={[
        boxStyles.box,
        focused && boxStyles.focused,
        invalid && boxStyles.invalid,
        disabled && boxStyles.disabled,
      ]}
    >
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        data-testid={testID}
        value={halfTyped ?? value ?? ''}
        min={min}
        max={max ?? (mode === 'date' ? '2199-12-31' : undefined)}
        disabled={disabled}
        style={style}
        onChange={({ target }) => type(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={leave}
      />
    </View>
  )
}

export default ClockInput
