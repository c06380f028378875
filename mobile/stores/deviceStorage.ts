import AsyncStorage from '@react-native-async-storage/async-storage'
import type { PersistStorage } from 'zustand/middleware'
import { reportCrash } from '@/utils/crashReports'

/**
 * Keeps a store across restarts. Unreadable data counts as none, since zustand would otherwise never finish loading.
 */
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
