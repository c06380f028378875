const MEGABYTE = 1024 * 1024

/** What an upload may be, by its use. */
export const PHOTO_LIMITS = {
  vehicle: { count: 30, bytes: 25 * MEGABYTE },
  appraisal: { count: 10, bytes: 10 * MEGABYTE },
  pixels: 100_000_000,
  /** Of a visitor's progressive picture, which is held whole while it is decoded. */
  progressivePixels: 25_000_000,
} as const

/** A size in whole megabytes, for messages. */
export const megabytes = (bytes: number): number => Math.round(bytes / MEGABYTE)

/** What someone did to a car's photos, by storage key. It can be applied over what colleagues did meanwhile. */
export interface PhotoChanges {
  add?: string[]
  remove?: string[]
  /** These come first, in this order. Absent when no photo was moved. */
  order?: string[]
}

/** The photos after some changes. Those that the changes do not name stay, in the order that they had. */
export const applyPhotoChanges = (keys: string[], { add = [], remove = [], order = [] }: PhotoChanges): string[] => {
  const kept = [...keys, ...add].filter((key) => !remove.includes(key))
  const placed = order.filter((key) => kept.includes(key))
  return [...new Set([...placed, ...kept])]
}

/** The changes that turn one list of photos into another. */
export const photoChangesBetween = (before: string[], after: string[]): PhotoChanges => {
  const add = after.filter((key) => !before.includes(key))
  const remove = before.filter((key) => !after.includes(key))
  const moved = applyPhotoChanges(before, { add, remove }).join() !== after.join()
  return { add, remove, ...(moved && { order: after }) }
}
