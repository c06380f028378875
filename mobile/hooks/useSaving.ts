import { NavigationRouteContext } from '@react-navigation/native'
import { use, useState } from 'react'
import { useSaves } from '@/stores/saves'

/** Names the screen that a component is on, also from inside a sheet. */
export const useScreenKey = (): string | undefined => use(NavigationRouteContext)?.key

/**
 * Whether this screen is waiting for a save. Its fields then take no input, since the save could not include it.
 * A save that began before the component appeared is about something else, and does not count.
 */
export const useSaving = (): boolean => {
  const screenKey = useScreenKey()
  const [earlier] = useState(() => useSaves.getState().saves)
  return useSaves(({ saves }) => saves.some((save) => save.screenKey === screenKey && !earlier.includes(save)))
}
