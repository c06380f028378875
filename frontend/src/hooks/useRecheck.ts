import { useEffect, useEffectEvent } from 'react'

const EVERY_MS = 60_000

/** Calls `recheck` when the visitor comes back to the tab, and each minute that they stay on it. */
export const useRecheck = (recheck: () => void): void => {
  const recheckIfSeen = useEffectEvent(() => {
    if (!document.hidden) {
      recheck()
    }
  })
  useEffect(() => {
    const listener = (): void => recheckIfSeen()
    const timer = window.setInterval(listener, EVERY_MS)
    document.addEventListener('visibilitychange', listener)
    return () => {
      clearInterval(timer)
      document.removeEventListener('visibilitychange', listener)
    }
  }, [])
}
