import type { BoardColumn, Lead } from '@forecourt/contract'
import type { Move } from '@/stores/board'

/** A column's cards as they will be once the moves are through; those arriving are on top, in view. */
export const cardsWithMoves = (stage: BoardColumn['stage'], cards: Lead[], moves: Move[]): Lead[] => [
  ...moves.filter(({ to }) => to === stage).map(({ lead }) => ({ ...lead, stage })),
  ...cards.filter(({ id }) => !moves.some(({ lead }) => lead.id === id)),
]

/** The board's counts and values, with the moves that it did not have when it was read. */
export const totalsWithMoves = (columns: BoardColumn[], readAt: number, moves: Move[]): BoardColumn[] => {
  const unseen = moves
    .filter(({ acceptedAt = Infinity }) => acceptedAt > readAt)
    .map(({ lead, to }) => ({
      lead,
      to,
      from: columns.find(({ items }) => items.some(({ id }) => id === lead.id))?.stage ?? lead.stage,
    }))
  return columns.map((column) =>
    unseen.reduce((sum, { lead, from, to }) => {
      const change = Number(to === column.stage) - Number(from === column.stage)
      return { ...sum, count: sum.count + change, value_cents: sum.value_cents + change * lead.value_cents }
    }, column),
  )
}
