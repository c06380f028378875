import { type OpenStage, progressOf } from './stages'
import { MINUTE } from './durations'

/** How many days of Won and Lost the app's board holds. */
export const BOARD_CLOSED_DAYS = 30

/** A move that is taken back within this time counts as a mistake. */
export const UNDO_MINUTES = 10

/** Whether something was done so recently that taking it back leaves no trace. */
export const isWithinUndoTime = (doneAt: Date, now: Date): boolean =>
  now.getTime() - doneAt.getTime() <= UNDO_MINUTES * MINUTE

/** When an opportunity first got as far as a stage. */
export interface Milestone {
  stage: OpenStage
  at: Date
}

/**
 * An opportunity's milestones, nearest stage first, after a move.
 * Moving back forgets those that were reached by mistake.
 */
export const milestonesAfter = (milestones: Milestone[], stage: OpenStage, now: Date): Milestone[] => {
  const kept = milestones.filter(
    (each) => progressOf(each.stage) <= progressOf(stage) || !isWithinUndoTime(each.at, now),
  )
  const furthest = kept.at(-1)?.stage ?? 'new'
  return progressOf(stage) > progressOf(furthest) ? [...kept, { stage, at: now }] : kept
}

/** Whether a proposal can still be accepted, shared or won by. */
export const isLiveProposal = (proposal: { state: string; replaced_by_id: string | null }): boolean =>
  !['declined', 'withdrawn'].includes(proposal.state) && proposal.replaced_by_id === null

/** A car and the price at which it would be sold. */
export interface PricedCar {
  vehicle_id: string
  price_cents: number
}

/**
 * What an opportunity can be won with, each car once and the likeliest first: an accepted proposal, then the latest
 * live one, then the wanted cars at their asking prices. `proposals` are newest first.
 */
export const waysToWin = (
  proposals: (PricedCar & { state: string; replaced_by_id: string | null })[],
  wanted: PricedCar[],
): PricedCar[] => {
  const live = proposals.filter(isLiveProposal)
  const accepted = live.filter(({ state }) => state === 'accepted')
  const ways = [...accepted, ...live, ...wanted].map(({ vehicle_id, price_cents }) => ({ vehicle_id, price_cents }))
  return ways.filter((way) => way === ways.find(({ vehicle_id }) => vehicle_id === way.vehicle_id))
}
