import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** The businesses whose set-up list was finished or hidden on this device. */
export const useChecklist = create<{ closed: string[] }>()(persist(
  (): { closed: string[] } => ({ closed: [] }),
  { name: 'forecourt.checklist', storage: createJSONStorage(() => AsyncStorage) },
))

/** Puts away a business's set-up list. */
export const closeChecklist = (businessId: string): void => {
  useChecklist.setState(({ closed }) => ({ closed: [...closed, businessId] }))
}
