import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, sizes, space } from '@/config/theme'
import { asField, type FieldProps, type Held } from './Field'
import Stack from './Stack'
import Text from './Text'
import Touchable from './Touchable'

const SwitchInput = ({
  label,
  hint,
  disabled,
  value,
  onChange,
  error,
  testID,
}: FieldProps & Held<boolean>): ReactElement => (
  <Touchable
    role="switch"
    aria-checked={Boolean(value)}
    label={label}
    accessibilityHint={hint}
    testID={testID}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={[styles.row, disabled && styles.readable]}
  >
    <Stack flex gap="none">
      <Text variant="strong">{label}</Text>
      {error ? (
        <Text variant="caption" color="error">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </Stack>
    <View aria-hidden style={[styles.track, value && styles.on, disabled && styles.locked]}>
      <View style={styles.thumb} />
    </View>
  </Touchable>
)

/** On or off; the whole row is the control. */
const SwitchField = asField<FieldProps, boolean>(SwitchInput)

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.inputBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  // Only the track fades, since someone who cannot change it still reads what it says.
  readable: { opacity: 1 },
  locked: { opacity: 0.45 },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
})

export default SwitchField
