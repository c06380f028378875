import { useEffect, useEffectEvent } from 'react'

/**
 * Keeps the page from scrolling under a drag. A browser heeds only a listener that was there before the touch began.
 */
export const useScrollLock = (isLocked: () => boolean): void => {
  const onTouchMove = useEffectEvent((event: TouchEvent) => {
    if (event.cancelable && isLocked()) {
      event.preventDefault()
    }
  })
  useEffect(() => {
    const listener = (event: TouchEvent): void => onTouchMove(event)
    document.addEventListener('touchmove', listener, { passive: false })
    return () => document.removeEventListener('touchmove', listener)
  }, [])
}
