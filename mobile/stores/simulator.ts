import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { deviceStorage } from './deviceStorage'

interface UsualTerms {
  rate: number | null
  terms: number[]
}

/** The rate and terms last simulated on this device, which the next simulation starts from. */
export const useUsualTerms = create<UsualTerms>()(
  persist((): UsualTerms => ({ rate: null, terms: [36, 48, 60] }), {
    name: 'forecourt.simulator',
    storage: deviceStorage(),
  }),
)
