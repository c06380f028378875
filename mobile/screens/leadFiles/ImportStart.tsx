import { leadFileApi } from '@forecourt/contract'
import { separatorsOf } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Button, Card, ListRow, Section, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { useBusiness, useIsOwner } from '@/stores/session'
import { shareFile } from '@/utils/sharing'

const Export = (): ReactElement => {
  const { locale, today } = useFormat()
  const { slug } = useBusiness()
  const save = async (): Promise<void> => {
    const csv = await call(leadFileApi.export, {
      query: { separator: separatorsOf(locale).decimal === ',' ? 'semicolon' : 'comma' },
    })
    // Reading the answer as text may drop the byte order mark, by which Excel knows UTF-8.
    await shareFile({
      name: `${slug}-leads-${today}.csv`,
      mimeType: 'text/csv',
      source: { text: csv.replace(/^\uFEFF?/, '\uFEFF') },
    })
  }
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
