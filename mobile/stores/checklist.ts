import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { deviceStorage } from './deviceStorage'

/** The businesses whose set-up list was finished or hidden on this device. */
export const useChecklist = create<{ closed: string[] }>()(
  persist((): { closed: string[] } => ({ closed: [] }), { name: 'forecourt.checklist', storage: deviceStorage() }),
)

/** Brings back a set-up list that was hidden. */
export const reopenChecklist = (businessId: string): void => {
  useChecklist.setState(({ closed }) => ({ closed: closed.filter((id) => id !== businessId) }))
}

/** Puts away a business's set-up list. */
export const closeChecklist = (businessId: string): void => {
  useChecklist.setState(({ closed }) => ({ closed: [...closed, businessId] }))
}
