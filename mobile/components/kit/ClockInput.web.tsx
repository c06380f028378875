import type { CSSProperties, ReactElement } from 'react'
import { View } from 'react-native'
import { colors, sizes } from '@/config/theme'
import type { ClockInputProps } from './ClockInput'
import { boxStyles } from './InputBox'

const style: CSSProperties = { flex: 1, minWidth: 0, height: sizes.touch, padding: 0, border: 0, background: 'none', color: colors.text, font: '16px system-ui, sans-serif', outline: 0 }

/** The browser's date or time input, whose value is wall-clock text already. */
const ClockInput = ({ mode, label, value, min, max, onChange, invalid, disabled, testID }: ClockInputProps): ReactElement => (
  <View style={[boxStyles.box, invalid && boxStyles.invalid, disabled && boxStyles.disabled]}>
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      data-testid={testID}
      value={value ?? ''}
      min={min}
      max={max ?? (mode === 'date' ? '2199-12-31' : undefined)}
      disabled={disabled}
      style={style}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  </View>
)

export default ClockInput
