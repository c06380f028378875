import AsyncStorage from '@react-native-async-storage/async-storage'
import type { PersistStorage } from 'zustand/middleware'
import { reportCrash } from '@/utils/crashReports'

/** Where a store outlives a restart. What cannot be read back counts as absent: zustand would wait for it for ever, and the app with it. */
export const deviceStorage = <State>(): PersistStorage<State> => ({
  getItem: (name) =>
    AsyncStorage.getItem(name)
      .then((text) => JSON.parse(text ?? 'null'))
      .catch((error: unknown) => {
        reportCrash(error)
        return null
      }),
  setItem: (name, value) => AsyncStorage.setItem(name, JSON.stringify(value)),
  removeItem: (name) => AsyncStorage.removeItem(name),
})
