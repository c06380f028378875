import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { Stack, Text } from '@/components/kit'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { Progress } from './useImport'

/** How much of the file has been sent, then how many rows the server has been through. */
const ImportProgress = ({
  progress: { sent, rows },
  dryRun,
}: {
  progress: Progress
  dryRun: boolean
}): ReactElement => {
  const { number } = useFormat()
  const label = rows
    ? t(dryRun ? 'spreadsheets.checking' : 'spreadsheets.importing', {
        done: number(rows.done),
        total: number(rows.total),
      })
    : t(sent < 1 ? 'spreadsheets.sending' : 'spreadsheets.reading')
  return (
    <Stack gap="sm" justify="center" style={styles.box}>
      <Text variant="strong">{label}</Text>
      <View style={styles.bar}>
        <ProgressBar
          progress={rows ? rows.done / rows.total : sent}
          indeterminate={!rows && sent >= 1}
          color={colors.accent}
          style={styles.bar}
        />
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.control },
  bar: { height: space.sm, borderRadius: radius.pill },
})

export default ImportProgress
