import type { ReactElement } from 'react'
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'
import { IS_WEB } from '@/config/env.config'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says, when the text inside is not enough. */
  label?: string
  style?: StyleProp<ViewStyle>
}

/** react-native-web answers Space only on a button, though a browser's own checkboxes and radios do too. */
const withSpaceKey = ({ role = 'button', onPress }: TouchableProps): object | undefined =>
  IS_WEB && role !== 'button'
    ? {
        onKeyDown: (event: GestureResponderEvent & { key: string }) => {
          if (event.key === ' ') {
            event.preventDefault()
            onPress?.(event)
          }
        },
      }
    : undefined

/** Anything that can be pressed: a button to screen readers, and dimmed under the finger. */
const Touchable = ({ label, style, disabled, ...props }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    {...(!disabled && withSpaceKey(props))}
    {...props}
    style={({ pressed, hovered }) => [
      hovered && styles.hovered,
      pressed && styles.pressed,
      disabled && styles.disabled,
      style,
    ]}
  />
)

const styles = StyleSheet.create({
  // Darker, since paler would take a button's text under the contrast that it needs.
  hovered: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
})

export default Touchable
