import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { sizes, space } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import Row from './Row'
import Stack from './Stack'
import Text from './Text'
import Touchable from './Touchable'

interface Props {
  title: string
  subtitle?: string | null
  icon?: IconName
  /** In place of the icon: a picture, say. */
  left?: ReactNode
  /**
   * Pills or buttons; they lie outside the part that is pressed. Without it, a row that can be pressed shows an arrow.
   */
  right?: ReactNode
  /** More lines under the subtitle. */
  children?: ReactNode
  onPress?: () => void
  label?: string
  danger?: boolean
  disabled?: boolean
  testID?: string
}

/** One row of a list, in a flush Card or a Sheet. */
const ListRow = ({
  title,
  subtitle,
  icon,
  left,
  right,
  children,
  onPress,
  label,
  danger,
  disabled,
  testID,
}: Props): ReactElement => {
  const content = (
    <>
      {left ?? (icon && <Icon name={icon} color={danger ? 'error' : 'muted'} />)}
      <Stack flex gap="none">
        <Text variant="strong" color={danger ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        {children}
      </Stack>
      {onPress && right === undefined && <Icon name="chevron-right" />}
    </>
  )
  return (
    <Row gap="none" testID={testID}>
      {onPress ? (
        <Touchable label={label} disabled={disabled} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {Boolean(right) && <Row style={styles.right}>{right}</Row>}
    </Row>
  )
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  right: { paddingRight: space.md, paddingVertical: space.xs },
})

export default ListRow
