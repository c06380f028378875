import { t } from '@/lang/i18n'
import { type Question, useQuestion } from '@/stores/question'
import { toastError } from './toast'

/** Asks a yes-or-no question. Closing it, or asking another, means no. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    useQuestion.getState().open?.answer(false)
    const answer = (yes: boolean): void => {
      useQuestion.setState({ open: undefined })
      resolve(yes)
    }
    useQuestion.setState({ open: { ...question, answer } })
  })

/** Asks whether to lose what was typed. */
export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    action: t('common.discard'),
    cancel: t('common.keepEditing'),
    danger: true,
  })

/**
 * Whether a form with unsaved typing may close.
 * A save that is under way cannot be called back, so Discard is not offered then.
 */
export const mayDiscard = async ({ saving }: { saving: boolean }): Promise<boolean> => {
  if (saving) {
    toastError(t('common.stillSaving'))
    return false
  }
  return confirmDiscard()
}
