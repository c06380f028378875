import type { Lead } from '@forecourt/contract'
import type { Stage } from '@forecourt/rules'
import { create } from 'zustand'

/** A stage change that shows before the server's lists do. */
export interface Move {
  /** As it was before the move. */
  lead: Lead
  to: Stage
  /** When the server accepted it, by the device's clock. A list read after that already includes the move. */
  acceptedAt?: number
}

/**
 * The card being dragged, and the moves under way. Moves are drawn over the cache and never change it, so a
 * refused move needs no undoing.
 */
export const useBoard = create<{ lifted: Lead | null; moves: Move[] }>(() => ({ lifted: null, moves: [] }))

const othersThan = (leadId: string): Move[] => useBoard.getState().moves.filter(({ lead }) => lead.id !== leadId)

/** Shows a move, in place of any earlier one of that lead. */
export const showMove = (move: Move): void => useBoard.setState({ moves: [move, ...othersThan(move.lead.id)] })

/** Stops showing a move, unless a later one has taken its place. */
export const endMove = (move: Move): void =>
  useBoard.setState(({ moves }) => ({ moves: moves.filter((held) => held !== move) }))
