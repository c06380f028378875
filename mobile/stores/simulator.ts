import type { RatePeriod } from '@forecourt/rules'
import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { deviceStorage } from './deviceStorage'

interface UsualTerms {
  /** Monthly, whichever period it is typed for. */
  rate: number | null
  period: RatePeriod
  terms: number[]
}

/** The rate and terms last simulated on this device, which the next simulation starts from. */
export const useUsualTerms = create<UsualTerms>()(
  persist((): UsualTerms => ({ rate: null, period: 'monthly', terms: [36, 48, 60] }), {
    name: 'forecourt.simulator',
    storage: deviceStorage(),
  }),
)
