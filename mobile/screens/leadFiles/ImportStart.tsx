import { leadFileApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Card, ListRow, Section, Text } from '@/components/kit'
import { t } from '@/lang/i18n'
import ExportSection from '@/screens/import/ExportSection'
import { call } from '@/services/api'
import { useIsOwner } from '@/stores/session'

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
      {intro && isOwner && (
        <ExportSection
          subject="leads"
          hint={t('leadFiles.exportHint')}
          label={t('leadFiles.exportAll')}
          download={(separator) => call(leadFileApi.export, { query: { separator } })}
        />
      )}
    </>
  )
}

export default ImportStart
