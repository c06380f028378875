import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, type Tone, tones } from '@/config/theme'
import Icon, { type IconName } from './Icon'
import Row from './Row'
import Text from './Text'

/** A status, in words and in colour. It is as wide as its text, in a Stack as in a Row. */
const Pill = ({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactElement => (
  <View style={styles.line}>
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].ground }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.text, { color: tones[tone].text }]}
      >
        {label}
      </Text>
    </Row>
  </View>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', maxWidth: '100%' },
  pill: { flexShrink: 1, borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: 2 },
  text: { fontSize: 12 },
})

export default Pill
