import { t } from '@/lang/i18n'
import { type Question, useQuestion } from '@/stores/question'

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
