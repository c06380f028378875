import type { ImportCounts as Counts } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Card, Row, Text } from '@/components/kit'
import { space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

/** How many rows are new, already known and skipped. */
const ImportCounts = ({ result }: { result: Counts }): ReactElement => {
  const format = useFormat()
  const counts = [
    ['created', result.created, 'success'],
    ['merged', result.merged, 'text'],
    ['skipped', result.skipped.length, 'error'],
  ] as const
  return (
    <Row align="stretch">
      {counts.map(([name, count, color]) => (
        <Card key={name} testID={`count-${name}`} gap="none" style={styles.card}>
          <Text variant="figure" center color={count > 0 ? color : 'muted'}>
            {format.number(count)}
          </Text>
          <Text variant="caption" center>
            {t(`spreadsheets.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: space.xs },
})

export default ImportCounts
