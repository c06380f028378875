import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'
import { type ColorName, colors, radius, sizes, space } from '@/config/theme'
import { useBusy } from '@/hooks/useBusy'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const VARIANTS = {
  primary: { ground: 'accent', edge: 'accent', text: 'onAccent' },
  secondary: { ground: 'card', edge: 'border', text: 'accentText' },
  tonal: { ground: 'tint', edge: 'tint', text: 'accentText' },
  text: { ground: 'clear', edge: 'clear', text: 'accentText' },
  danger: { ground: 'error', edge: 'error', text: 'onAccent' },
  dangerText: { ground: 'clear', edge: 'clear', text: 'error' },
} satisfies Record<string, Record<string, ColorName>>

interface Props {
  label: string
  onPress: () => unknown
  variant?: keyof typeof VARIANTS
  icon?: IconName
  small?: boolean
  /** Shares a Row equally with its neighbours. */
  flex?: boolean
  /** Takes a share of what its line has left, in a Row that wraps. */
  grow?: boolean
  loading?: boolean
  disabled?: boolean
  /** What a screen reader says in place of `label`. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  testID?: string
}

/** A button. It spins, and takes no second tap, while the promise from `onPress` is open. */
const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  flex,
  grow,
  loading,
  disabled,
  accessibilityLabel,
  style,
  testID,
}: Props): ReactElement => {
  const { busy, press } = useBusy(onPress)
  const { ground, edge, text } = VARIANTS[variant]
  const waiting = loading || busy
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={waiting}
      testID={testID}
      disabled={disabled}
      onPress={waiting ? undefined : press}
      style={[
        styles.button,
        small && styles.small,
        flex && styles.flex,
        grow && styles.grow,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
        style,
      ]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden size={20} color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Text variant={small ? 'strong' : 'heading'} color={text} center>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md, gap: 6 },
  flex: { flex: 1 },
  grow: { flexGrow: 1 },
})

export default Button
