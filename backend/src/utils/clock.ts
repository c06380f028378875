let frozenAt: number | null = null

/** The business clock. Tokens, leases and network time-outs use real time instead. */
export const now = (): Date => new Date(frozenAt ?? Date.now())

/** Holds the business clock at an instant, or lets it run again; for the stand-in and tests. */
export const freezeClock = (instant: Date | null): void => {
  frozenAt = instant?.getTime() ?? null
}

/** An instant that may be absent, as the API writes it. */
export const isoOrNull = (instant: Date | null | undefined): string | null => instant?.toISOString() ?? null
