import { useSyncExternalStore } from 'react'

const never = (): (() => void) => () => undefined

/** False on the server and while the browser takes over its HTML; then true. */
export const useInBrowser = (): boolean =>
  useSyncExternalStore(
    never,
    () => true,
    () => false,
  )
