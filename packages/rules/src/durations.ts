export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** The instant `milliseconds` after another; before it when negative. */
export const after = (instant: Date, milliseconds: number): Date => new Date(instant.getTime() + milliseconds)
