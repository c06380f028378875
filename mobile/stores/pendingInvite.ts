import { create } from 'zustand'

/** The code of an invite that was opened while signed in. Sign in leads on to it once that account has been left. */
export const usePendingInvite = create<{ code?: string }>(() => ({}))
