import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { colors, radius, sizes, space } from '@/config/theme'
import { useSaving } from '@/hooks/useSaving'
import Icon, { type IconName } from './Icon'
import Text from './Text'
import Touchable from './Touchable'

interface Props {
  label: string
  onPress: () => void
  /** Given, the chip is a checkbox (or, with `radio`, one of a group); left out, a button. */
  selected?: boolean
  radio?: boolean
  icon?: IconName
  /** Shares a Row equally with its neighbours. */
  flex?: boolean
  disabled?: boolean
  accessibilityLabel?: string
}

/** A rounded choice. */
const Chip = ({ label, onPress, selected, radio, icon, flex, disabled, accessibilityLabel }: Props): ReactElement => {
  const color = selected ? 'accentText' : 'text'
  const saving = useSaving()
  const choice = radio ? 'radio' : 'checkbox'
  return (
    <Touchable
      role={selected === undefined ? 'button' : choice}
      aria-checked={selected}
      label={accessibilityLabel}
      disabled={disabled || saving}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, flex && styles.flex]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={selected ? 'strong' : 'body'} color={color} center style={styles.text}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  flex: { flex: 1, minWidth: 0, paddingHorizontal: space.xs },
  text: { fontSize: 14, lineHeight: 18 },
})

export default Chip
