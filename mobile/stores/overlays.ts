import { create } from 'zustand'

/** The sheets that are open on a phone, the top one last. Screen readers are kept out of all that it covers. */
export const useOverlays = create<{ open: string[] }>(() => ({ open: [] }))

/** Counts a sheet as open until the returned function is called. */
export const raiseOverlay = (id: string): (() => void) => {
  useOverlays.setState(({ open }) => ({ open: [...open, id] }))
  return () => useOverlays.setState(({ open }) => ({ open: open.filter((other) => other !== id) }))
}
