export const PARTNERSHIP_STATES = ['requested', 'accepted', 'rejected', 'closed_won', 'closed_lost'] as const
export type PartnershipState = (typeof PARTNERSHIP_STATES)[number]

/** The states of a request or deal that still waits for its end. */
export const OPEN_PARTNERSHIP_STATES: PartnershipState[] = ['requested', 'accepted']

/** Where the car's business can take a partnership from each state. A won deal reopens only when its sale is undone. */
export const PARTNERSHIP_MOVES: Record<PartnershipState, PartnershipState[]> = {
  requested: ['accepted', 'rejected'],
  accepted: ['closed_won', 'closed_lost'],
  rejected: [],
  closed_won: [],
  closed_lost: [],
}

const PARTS_OF_A_PERCENT = 1_000_000

/**
 * A percentage of a sale price, rounded half up to a cent.
 * It is worked in whole numbers, since floats miss some halves.
 */
export const commissionOf = (salePriceCents: number, percent: number): number => {
  const whole = BigInt(100 * PARTS_OF_A_PERCENT)
  return Number((BigInt(salePriceCents) * BigInt(Math.round(percent * PARTS_OF_A_PERCENT)) + whole / BigInt(2)) / whole)
}
