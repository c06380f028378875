import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Text } from './kit'

interface Props {
  /** Left out while it is unknown. */
  value?: string
  label: string
  /** It needs someone's attention. */
  alarming?: boolean
  onPress?: () => void
}

const LONGEST_LARGE = 9

/** One large number with what it counts, for a Grid. */
const Figure = ({ value = '–', label, alarming, onPress }: Props): ReactElement => (
  <Card gap="none" label={`${label}: ${value}`} onPress={onPress} style={styles.card}>
    <Text variant="caption">{label}</Text>
    <Text variant="figure" color={alarming ? 'error' : 'text'} style={value.length > LONGEST_LARGE && styles.long}>
      {value}
    </Text>
  </Card>
)

const styles = StyleSheet.create({
  // The label is read first and drawn second.
  card: { flexGrow: 1, flexDirection: 'column-reverse', justifyContent: 'flex-end' },
  long: { fontSize: 19 },
})

export default Figure
