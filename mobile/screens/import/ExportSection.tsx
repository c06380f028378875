import type { Separator } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Card, Section, Text } from '@/components/kit'
import { useCsvExport } from '@/hooks/useCsvExport'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

interface Props {
  /** Goes into the file's name, before today's date. */
  subject: string
  hint: string
  label: string
  download: (separator: Separator) => Promise<string>
}

/** The export that an import screen offers an owner. */
const ExportSection = ({ subject, hint, label, download }: Props): ReactElement => {
  const { today } = useFormat()
  const save = useCsvExport(`${subject}-${today}`, download)
  return (
    <Section title={t('leadFiles.export')}>
      <Card>
        <Text color="muted">{hint}</Text>
        <Button small variant="secondary" icon="file-download-outline" label={label} onPress={save} />
      </Card>
    </Section>
  )
}

export default ExportSection
