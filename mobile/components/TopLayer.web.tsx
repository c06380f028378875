import type { ReactNode } from 'react'
import { createPortal } from 'react-dom'

/** Lifts its children over every dialog, which react-native-web draws outside the app at a z-index of 9999. */
const TopLayer = ({ children }: { children: ReactNode }): ReactNode =>
  createPortal(
    <div style={{ position: 'fixed', inset: 0, pointerEvents: 'none', zIndex: 10_000 }}>{children}</div>,
    document.body,
  )

export default TopLayer
