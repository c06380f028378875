import { create } from 'zustand'

/** A photo in a form or a draft. */
export interface DraftPhoto {
  /** Names its file on the device, and is its upload's Idempotency-Key. */
  id: string
  name: string
  /** A vehicle's photo when absent. An appraisal's is private. */
  use?: 'appraisal'
  /** Once the server has it. */
  uploaded?: { storage_key: string; thumb_url: string }
}

export interface Upload {
  /** From 0 to 1. */
  share: number
  /** `passing` when the same upload may work later. */
  failure?: { message: string; passing: boolean }
}

/** The uploads that are under way or have failed, by photo. */
export const useUploads = create<Record<string, Upload | undefined>>(() => ({}))
