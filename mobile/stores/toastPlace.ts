import { create } from 'zustand'

interface ToastPlace {
  /** The height of what the screen in front keeps at its bottom: bar, footer and floating button. */
  floor: number
  openSheets: number
}

/** What a toast must keep clear of. */
export const useToastPlace = create<ToastPlace>(() => ({ floor: 0, openSheets: 0 }))

/** Keeps toasts at least this far from the bottom of the window. */
export const setToastFloor = (floor: number): void => useToastPlace.setState({ floor })

/** Keeps toasts off a sheet until the returned function is called. */
export const keepToastsOffSheet = (): (() => void) => {
  useToastPlace.setState(({ openSheets }) => ({ openSheets: openSheets + 1 }))
  return () => useToastPlace.setState(({ openSheets }) => ({ openSheets: openSheets - 1 }))
}
