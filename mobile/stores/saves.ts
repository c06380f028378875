import { create } from 'zustand'

/** A save that is waiting for the server's answer. */
export interface Save {
  /** The key of the screen's route. A sheet shares its screen's. */
  screenKey: string | undefined
}

/** The saves under way. */
export const useSaves = create<{ saves: Save[] }>(() => ({ saves: [] }))

/** Counts a screen as saving for as long as `work` takes. */
export const whileSaving = async <Result>(
  screenKey: string | undefined,
  work: () => Result,
): Promise<Awaited<Result>> => {
  const save = { screenKey }
  useSaves.setState(({ saves }) => ({ saves: [...saves, save] }))
  try {
    return await work()
  } finally {
    useSaves.setState(({ saves }) => ({ saves: saves.filter((other) => other !== save) }))
  }
}
