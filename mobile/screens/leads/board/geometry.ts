import { type Stage, STAGES } from '@forecourt/rules'

export const DOCK_HEIGHT = 84
/** The room left and right of the columns. */
export const INSET = 6

export const USUAL_COLUMN = 228
/** Columns go this narrow only to show the whole funnel, as in a 1440-pixel window beside the drawer. */
const NARROWEST_COLUMN = 180
/** How much of the next column shows, so that one sees there is more. */
const PEEK = 0.2
const EDGE = 44

export interface BoardSize {
  width: number
  height: number
  columnWidth: number
}

/** A place on the board as it is seen, from its top left corner. */
export interface Point {
  x: number
  y: number
}

/** The width at which as many whole columns as fit share the board. */
export const columnWidthFor = (width: number): number => {
  const room = width - 2 * INSET
  if (room >= STAGES.length * NARROWEST_COLUMN) {
    return Math.floor(room / STAGES.length)
  }
  const wholeColumns = Math.max(1, Math.floor(room / USUAL_COLUMN - PEEK))
  return Math.floor(room / (wholeColumns + PEEK))
}

const isOverDock = ({ y }: Point, { height }: BoardSize): boolean => {
  'worklet'
  return y > height - DOCK_HEIGHT
}

/**
 * The stage that a card let go at a point moves to; null off the board.
 * After scrolling the board (`pushed`), the finger is still at the edge, over the column that only peeks in.
 * The card then goes to the last whole column, which is the one that the dealer scrolled to.
 */
export const stageAt = (point: Point, scrolled: number, size: BoardSize, pushed = false): Stage | null => {
  'worklet'
  if (point.y < 0 || point.x < 0 || point.x > size.width) {
    return null
  }
  if (isOverDock(point, size)) {
    return point.x < size.width / 2 ? 'won' : 'lost'
  }
  const x = pushed ? Math.min(point.x, size.width - size.columnWidth / 2) : point.x
  return STAGES[Math.max(0, Math.floor((x + scrolled - INSET) / size.columnWidth))] ?? null
}

/** Which way a card held at a point pushes the columns: -1, 1, or 0 away from the edges. */
export const pushAt = (point: Point, size: BoardSize): number => {
  'worklet'
  if (point.y < 0 || isOverDock(point, size)) {
    return 0
  }
  if (point.x < EDGE) {
    return -1
  }
  return point.x > size.width - EDGE ? 1 : 0
}
