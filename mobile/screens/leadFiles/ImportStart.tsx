import { leadFileApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Card, ListRow, Section, Text } from '@/components/kit'
import { useCsvExport } from '@/hooks/useCsvExport'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { useIsOwner } from '@/stores/session'

const Export = (): ReactElement => {
  const { today } = useFormat()
  const save = useCsvExport(`leads-${today}`, (separator) => call(leadFileApi.export, { query: { separator } }))
  return (
    <Section title={t('leadFiles.export')}>
      <Card>
        <Text color="muted">{t('leadFiles.exportHint')}</Text>
        <Button
          small
          variant="secondary"
          icon="file-download-outline"
          label={t('leadFiles.exportAll')}
          onPress={save}
        />
      </Card>
    </Section>
  )
}

/** What can be imported and how to get it; with `intro`, also an owner's export. */
const ImportStart = ({ intro }: { intro: boolean }): ReactElement => {
  const isOwner = useIsOwner()
  return (
    <>
      {intro && (
        <Card>
          <Text variant="title">{t('leadFiles.introTitle')}</Text>
          <Text color="muted">{t('leadFiles.intro')}</Text>
        </Card>
      )}
      <Section title={t('leadFiles.howTo')}>
        <Card flush>
          <ListRow icon="table" title="Excel" subtitle={t('leadFiles.fromExcel')} />
          <ListRow icon="contacts-outline" title={t('leadFiles.google')} subtitle={t('leadFiles.fromGoogle')} />
          <ListRow icon="email-outline" title="Outlook" subtitle={t('leadFiles.fromOutlook')} />
        </Card>
      </Section>
      {intro && isOwner && <Export />}
    </>
  )
}

export default ImportStart
