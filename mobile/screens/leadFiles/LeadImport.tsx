import { IMPORT_STAGES, type ImportStage, missingRole } from '@forecourt/contract'
import { formatPhone, STAGE_NAMES } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { Banner, Button, Card, ChoiceField, ListRow, Pill, Screen, Section, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { openTab } from '@/navigation/navigate'
import { useLanguage } from '@/stores/session'
import ColumnRoles from './ColumnRoles'
import ImportCounts from './ImportCounts'
import ImportProgress from './ImportProgress'
import ImportStart from './ImportStart'
import SkippedRows from './SkippedRows'
import { type Import, useImport } from './useImport'

const NextStep = ({
  attempt,
  progress,
  failure,
  result,
  choose,
  run,
  retry,
  stage,
  onFinished,
}: Import & { stage: ImportStage; onFinished: () => void }): ReactElement => {
  const format = useFormat()
  const missing = attempt?.roles && missingRole(attempt.roles)
  if (progress) {
    return <ImportProgress progress={progress} dryRun={Boolean(attempt?.dryRun)} />
  }
  if (missing) {
    return <Banner tone="warning" message={t(`leadFiles.needs_${missing}`)} />
  }
  if (failure?.isPassing) {
    return (
      <>
        <Banner
          tone="danger"
          message={attempt?.dryRun ? failure.message : `${failure.message} ${t('leadFiles.interrupted')}`}
        />
        <Button label={t('common.retry')} onPress={retry} />
      </>
    )
  }
  if (!result || failure) {
    return (
      <Button
        icon="file-upload-outline"
        label={t(attempt ? 'leadFiles.chooseAnother' : 'leadFiles.choose')}
        onPress={() => void choose()}
      />
    )
  }
  const count = result.created + result.merged
  return result.preview ? (
    <Button
      label={count > 0 ? t('leadFiles.import', { count, total: format.number(count) }) : t('leadFiles.nothingToImport')}
      disabled={count === 0}
      onPress={() => run(stage)}
    />
  ) : (
    <Button label={t('leadFiles.seeLeads')} onPress={onFinished} />
  )
}

/** Imports customers from a CSV file, after a preview; an owner also exports from here. */
const LeadImport = (): ReactElement => {
  const state = useImport()
  const { attempt, progress, failure, result } = state
  const language = useLanguage()
  // Most files hold past customers, who would bury the real new leads.
  const [stage, setStage] = useState<ImportStage>('contacted')
  const importing = Boolean(progress) && !attempt?.dryRun
  const preview = result?.preview

  return (
    <Screen
      title={t('leadFiles.title')}
      width="form"
      footer={<NextStep {...state} stage={stage} onFinished={() => openTab('Leads', { view: 'list' })} />}
    >
      {attempt && (
        <Card flush>
          <ListRow
            icon="file-delimited-outline"
            title={attempt.name}
            right={
              <Button
                small
                variant="text"
                label={t('leadFiles.change')}
                accessibilityLabel={t('leadFiles.chooseAnother')}
                disabled={importing}
                onPress={() => void state.choose()}
              />
            }
          />
        </Card>
      )}
      {failure && !failure.isPassing && <Banner tone="danger" message={failure.message} />}
      {!result && !progress && <ImportStart intro={!attempt} />}
      {result && !preview && <Banner tone="success" title={t('leadFiles.finished')} />}
      {result && <ImportCounts result={result} />}
      {preview && (
        <>
          {attempt?.dryRun && <Text variant="caption">{t('leadFiles.effects')}</Text>}
          {attempt?.dryRun && result.created > 0 && (
            <ChoiceField
              layout="fill"
              label={t('leadFiles.stage')}
              hint={t(`leadFiles.stage_${stage}`)}
              options={IMPORT_STAGES.map((value) => ({ value, label: STAGE_NAMES[value][language] }))}
              value={stage}
              onChange={setStage}
            />
          )}
          {preview.sample.length > 0 && (
            <Section title={t('leadFiles.sample')}>
              <Card flush>
                {preview.sample.map(({ row, name, phone, email, outcome }) => (
                  <ListRow
                    key={row}
                    title={name}
                    subtitle={[formatPhone(phone), email].filter(Boolean).join(' · ')}
                    right={
                      <Pill label={t(`leadFiles.${outcome}One`)} tone={outcome === 'created' ? 'success' : 'info'} />
                    }
                  />
                ))}
              </Card>
            </Section>
          )}
          <ColumnRoles columns={preview.columns} roles={attempt?.roles} disabled={importing} onChange={state.remap} />
        </>
      )}
      {attempt && result && result.skipped.length > 0 && (
        <SkippedRows skipped={result.skipped} fileName={attempt.name} />
      )}
    </Screen>
  )
}

export default LeadImport
