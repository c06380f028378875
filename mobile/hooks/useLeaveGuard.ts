import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import { IS_WEB } from '@/config/env.config'
import { mayDiscard } from '@/utils/confirm'
import { useSaving } from './useSaving'

/** Asks before leaving a screen with unsaved typing. Call the returned function to leave without asking. */
export const useLeaveGuard = (unsaved: boolean): (() => void) => {
  const navigation = useNavigation()
  const allowed = useRef(false)
  const saving = useSaving()

  usePreventRemove(unsaved, async ({ data }) => {
    if (allowed.current || (await mayDiscard({ saving }))) {
      navigation.dispatch(data.action)
    }
  })

  useEffect(() => {
    if (!IS_WEB || !unsaved) {
      return
    }
    const ask = (event: Event): void => event.preventDefault()
    window.addEventListener('beforeunload', ask)
    return () => window.removeEventListener('beforeunload', ask)
  }, [unsaved])

  return () => {
    allowed.current = true
  }
}
