import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

interface UsualTerms {
  rate: number | null
  terms: number[]
}

/** The rate and terms last simulated on this device, which the next simulation starts from. */
export const useUsualTerms = create<UsualTerms>()(persist(
  (): UsualTerms => ({ rate: null, terms: [36, 48, 60] }),
  { name: 'forecourt.simulator', storage: createJSONStorage(() => AsyncStorage) },
))
