import type { ReactElement } from 'react'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'
import { type ColorName, colors, typography } from '@/config/theme'

interface Props extends TextProps {
  variant?: keyof typeof typography
  color?: ColorName
  center?: boolean
  /** Takes the room that is left in a Row. */
  flex?: boolean
}

/** Text in one of the theme's styles. */
const Text = ({ variant = 'body', color, center, flex, style, ...props }: Props): ReactElement => (
  <NativeText
    {...props}
    style={[
      styles.text,
      typography[variant],
      color && { color: colors[color] },
      center && styles.center,
      flex && styles.flex,
      style,
    ]}
  />
)

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1 },
  center: { textAlign: 'center' },
  flex: { flex: 1 },
})

export default Text
