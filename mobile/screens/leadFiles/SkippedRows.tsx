import type { ImportResult } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Card, ListRow, Section } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { shareFile } from '@/utils/sharing'

const SHOWN = 20

/** The first skipped rows with their reasons, and all of them as a file to work through at a desk. */
const SkippedRows = ({ skipped, fileName }: { skipped: ImportResult['skipped']; fileName: string }): ReactElement => {
  const format = useFormat()
  const save = (): Promise<void> =>
    shareFile({
      name: `${fileName.replace(/\.\w+$/, '')} - ${t('leadFiles.skippedRows')}.txt`,
      mimeType: 'text/plain',
      source: { text: skipped.map(({ row, reason }) => `${t('leadFiles.row', { row })}: ${reason}\n`).join('') },
    })
  return (
    <Section title={t('leadFiles.skippedRows')}>
      <Card flush>
        {skipped.slice(0, SHOWN).map(({ row, reason }) => (
          <ListRow key={row} title={t('leadFiles.row', { row })} subtitle={reason} />
        ))}
        <Button
          small
          variant="text"
          icon="file-download-outline"
          label={t('leadFiles.saveSkipped', { total: format.number(skipped.length) })}
          onPress={save}
        />
      </Card>
    </Section>
  )
}

export default SkippedRows
