import { create } from 'zustand'

/** The leads of the list that is being worked, in its order as the work began. */
export const useWorkList = create<{ ids: string[] }>(() => ({ ids: [] }))
