import type { ReactElement } from 'react'
import { Banner, Button } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import ImportProgress from './ImportProgress'
import type { Import } from './useImport'

interface Props<Role, Shown, Choice> {
  state: Import<Role, Shown, Choice>
  choice: Choice
  /** Where to go once the import is finished. It is told what the file's columns held. */
  done: { label: string; onPress: (roles: (NoInfer<Role> | 'ignore')[]) => void }
}

/** The one thing to do next in an import, or how far the request under way has got. */
const ImportFooter = <Role, Shown, Choice>({ state, choice, done }: Props<Role, Shown, Choice>): ReactElement => {
  const format = useFormat()
  const { attempt, progress, failure, result, missing } = state
  if (progress) {
    return <ImportProgress progress={progress} dryRun={Boolean(attempt?.dryRun)} />
  }
  if (missing) {
    return <Banner tone="warning" message={missing} />
  }
  if (failure?.isPassing) {
    const message = attempt?.dryRun ? failure.message : `${failure.message} ${t('spreadsheets.interrupted')}`
    return (
      <>
        <Banner tone="danger" message={message} />
        <Button label={t('common.retry')} onPress={state.retry} />
      </>
    )
  }
  if (!result || failure) {
    const label = t(attempt ? 'spreadsheets.chooseAnother' : 'spreadsheets.choose')
    return <Button icon="file-upload-outline" label={label} onPress={() => void state.choose()} />
  }
  if (!result.preview) {
    return <Button label={done.label} onPress={() => done.onPress(attempt?.accepted ?? [])} />
  }
  const count = result.created + result.merged
  const label =
    count > 0 ? t('spreadsheets.import', { count, total: format.number(count) }) : t('spreadsheets.nothingToImport')
  return <Button label={label} disabled={count === 0} onPress={() => state.run(choice)} />
}

export default ImportFooter
