import { create } from 'zustand'

export interface Question {
  title: string
  message?: string
  /** The verb on the button that says yes. */
  action: string
  cancel?: string
  danger?: boolean
}

/** The question on screen, if any. */
export const useQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(() => ({}))
