import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Gives Android's Back to `onBack` while `active`. */
export const useBackButton = (active: boolean, onBack: () => void): void => {
  const handle = useEffectEvent(onBack)
  useEffect(() => {
    if (!active || Platform.OS !== 'android') {
      return
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle()
      return true
    })
    return () => subscription.remove()
  }, [active])
}
