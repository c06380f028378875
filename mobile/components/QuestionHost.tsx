import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import { useQuestion } from '@/stores/question'
import { Button, Sheet, Text } from './kit'

/** Shows the question that `confirm` asks. */
const QuestionHost = (): ReactElement | null => {
  const { open } = useQuestion()
  if (!open) {
    return null
  }
  const buttons = (
    <>
      <Button variant={open.danger ? 'danger' : 'primary'} label={open.action} onPress={() => open.answer(true)} />
      <Button variant="secondary" label={open.cancel ?? t('common.cancel')} onPress={() => open.answer(false)} />
    </>
  )
  return (
    <Sheet visible title={open.title} onClose={() => open.answer(false)} footer={buttons}>
      {Boolean(open.message) && <Text>{open.message}</Text>}
    </Sheet>
  )
}

export default QuestionHost
