import type { ReactElement, ReactNode } from 'react'
import { Banner, Button, Card, ListRow, Pill, Screen, Section, Text } from '@/components/kit'
import { t } from '@/lang/i18n'
import ColumnRoles from './ColumnRoles'
import ImportCounts from './ImportCounts'
import ImportFooter from './ImportFooter'
import type { ImportKind } from './importKind'
import RowRemarks from './RowRemarks'
import { useImport } from './useImport'

interface Props<Role, Shown, Choice> {
  kind: ImportKind<Role, Shown, Choice>
  title: string
  /** Shown until there is a preview; `hasFile` once a file was refused. */
  renderStart: (hasFile: boolean) => ReactNode
  /** What importing will do. */
  effects: string
  /** What is decided about new records, and the field for it. */
  choice: Choice
  choiceField?: ReactNode
  /** A row of the preview in words: its title, and the lines under it. */
  describe: (row: Shown) => { title: string; lines: string[] }
  done: { label: string; onPress: (roles: (NoInfer<Role> | 'ignore')[]) => void }
}

/** Imports a CSV file of any kind, after a preview. */
const ImportScreen = <Role extends string, Shown, Choice>(props: Props<Role, Shown, Choice>): ReactElement => {
  const { kind, choice, describe } = props
  const state = useImport(kind)
  const { attempt, progress, failure, result } = state
  const isImporting = Boolean(progress) && !attempt?.dryRun
  const preview = result?.preview

  const changeFile = (
    <Button
      small
      variant="text"
      label={t('spreadsheets.change')}
      accessibilityLabel={t('spreadsheets.chooseAnother')}
      disabled={isImporting}
      onPress={() => void state.choose()}
    />
  )
  return (
    <Screen title={props.title} width="form" footer={<ImportFooter state={state} choice={choice} done={props.done} />}>
      {attempt && (
        <Card flush>
          <ListRow icon="file-delimited-outline" title={attempt.name} right={changeFile} />
        </Card>
      )}
      {failure && !failure.isPassing && <Banner tone="danger" message={failure.message} />}
      {!result && !progress && props.renderStart(Boolean(attempt))}
      {result && !preview && <Banner tone="success" title={t('spreadsheets.finished')} />}
      {result && <ImportCounts result={result} />}
      {preview && attempt?.dryRun && (
        <>
          <Text variant="caption">{props.effects}</Text>
          {result.created > 0 && props.choiceField}
        </>
      )}
      {preview && preview.sample.length > 0 && (
        <Section title={t('spreadsheets.sample')}>
          <Card flush>
            {preview.sample.map((row) => {
              const { title, lines } = describe(row)
              const tone = row.outcome === 'created' ? 'success' : 'info'
              const outcome = <Pill label={t(`spreadsheets.${row.outcome}One`)} tone={tone} />
              return <ListRow key={row.row} title={title} subtitle={lines.join('\n')} right={outcome} />
            })}
          </Card>
        </Section>
      )}
      {attempt && preview && (
        <RowRemarks title={t('spreadsheets.warnings')} remarks={preview.warnings} fileName={attempt.name} />
      )}
      {attempt && result && (
        <RowRemarks title={t('spreadsheets.skippedRows')} remarks={result.skipped} fileName={attempt.name} />
      )}
      {preview && (
        <ColumnRoles
          kind={kind}
          columns={preview.columns}
          roles={attempt?.roles}
          disabled={isImporting}
          onChange={state.remap}
        />
      )}
    </Screen>
  )
}

export default ImportScreen
