import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useState } from 'react'
import CrashBoundary from '@/components/CrashBoundary'
import { useLanguage } from '@/stores/session'

/** Draws a screen only once it has been in front. A link opens its screen over Home, which then need not load. */
const ScreenScope = ({ children }: { children: ReactNode }): ReactElement => {
  const focused = useIsFocused()
  const [reached, setReached] = useState(focused)
  if (focused && !reached) {
    setReached(true)
  }
  // A new language draws every screen afresh, so that `t` can be a plain function.
  return <CrashBoundary key={useLanguage()}>{reached && children}</CrashBoundary>
}

export default ScreenScope
