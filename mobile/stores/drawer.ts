import { create } from 'zustand'

/** Whether the drawer is open on a phone. */
export const useDrawerOpen = create(() => false)

/** Opens or closes the drawer. */
export const setDrawerOpen = (open: boolean): void => useDrawerOpen.setState(open)
