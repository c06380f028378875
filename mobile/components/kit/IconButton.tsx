import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { type ColorName, colors, radius, sizes } from '@/config/theme'
import { useBusy } from '@/hooks/useBusy'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

const VARIANTS = {
  tonal: { ground: 'tint', mark: 'accent' },
  primary: { ground: 'accent', mark: 'onAccent' },
  plain: { ground: 'clear', mark: 'muted' },
  onAccent: { ground: 'clear', mark: 'onAccent' },
  onPicture: { ground: 'backdrop', mark: 'onAccent' },
} satisfies Record<string, Record<string, ColorName>>

/** Something to do, as the header, a menu and the floating button take it. */
export interface Action {
  icon: IconName
  label: string
  onPress: () => unknown
  danger?: boolean
  disabled?: boolean
}

/** Actions, with gaps where a condition left one out. */
export type Actions = (Action | false | null | undefined)[]

/** A round button with only an icon; `label` is what a screen reader says. */
const IconButton = ({
  icon,
  label,
  onPress,
  disabled,
  loading,
  variant = 'tonal',
  testID,
}: Action & {
  variant?: keyof typeof VARIANTS
  loading?: boolean
  testID?: string
}): ReactElement => {
  const { busy, press } = useBusy(onPress)
  const { ground, mark } = VARIANTS[variant]
  const waiting = loading || busy
  return (
    <Touchable
      label={label}
      testID={testID}
      disabled={disabled}
      onPress={waiting ? undefined : press}
      style={[styles.button, { backgroundColor: colors[ground] }]}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden color={colors[mark]} />
      ) : (
        <Icon name={icon} size={variant === 'onAccent' ? 24 : 22} color={mark} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
})

export default IconButton
