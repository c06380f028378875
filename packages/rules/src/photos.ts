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
