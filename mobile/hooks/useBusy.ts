import { useState } from 'react'
import { useQuestion } from '@/stores/question'
import { toastError } from '@/utils/toast'

/**
 * Wraps a press that may start slow work: it is `busy` until the work ends, and a failure that nobody caught is shown.
 */
export const useBusy = (onPress?: () => unknown): { busy: boolean; press: () => void } => {
  const [busy, setBusy] = useState(false)
  const press = (): void => {
    const work = onPress?.()
    if (work instanceof Promise) {
      setBusy(true)
      void work.catch(toastError).finally(() => setBusy(false))
    }
  }
  // No spinner while a question is open: the app is waiting for the user, not the server.
  const asking = useQuestion(({ open }) => busy && open !== undefined)
  return { busy: busy && !asking, press }
}
