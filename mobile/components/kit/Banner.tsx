import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { radius, sizes, space, type Tone, tones } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import Row from './Row'
import Stack from './Stack'
import Text from './Text'
import Touchable from './Touchable'

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
}

interface Props {
  tone?: Tone
  icon?: IconName
  title?: string
  message?: string | null
  action?: { label: string; onPress: () => unknown } | false
}

/** Says what is wrong or worth knowing, and what to do about it. */
const Banner = ({ tone = 'info', icon = ICONS[tone], title, message, action }: Props): ReactElement => {
  const ink = { color: tones[tone].text }
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      style={[styles.banner, { backgroundColor: tones[tone].ground }]}
    >
      <Icon name={icon} tone={tone} />
      <Row flex wrap justify="flex-end">
        <Stack gap="none" style={styles.words}>
          {Boolean(title) && (
            <Text variant="strong" style={ink}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text style={[styles.message, ink]}>{message}</Text>}
        </Stack>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="strong" style={ink}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.md, padding: space.md },
  // With less room than this, the action goes under the words.
  words: { flexBasis: 196, flexGrow: 1, flexShrink: 1 },
  message: { fontSize: 14, lineHeight: 19 },
  action: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    alignItems: 'flex-end',
    marginVertical: -space.md,
  },
})

export default Banner
