import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says, when the text inside is not enough. */
  label?: string
  style?: StyleProp<ViewStyle>
}

/** Anything that can be pressed: a button to screen readers, and dimmed under the finger. */
const Touchable = ({ label, style, disabled, ...props }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    {...props}
    style={({ pressed, hovered }) => [hovered && styles.hovered, pressed && styles.pressed, disabled && styles.disabled, style]}
  />
)

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})

export default Touchable
