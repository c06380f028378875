import type { Box, Size } from './shapes'

/** Something measured, which can then be drawn with its top left corner anywhere. */
export interface Block extends Size {
  draw: (x: number, y: number) => string
}

/** How far along the spare room a smaller block sits. */
export const ALIGN = { start: 0, middle: 0.5, end: 1 } as const
export type Align = keyof typeof ALIGN

/** A design lists its parts with the absent ones as null, and they take no room. */
type Parts = (Block | null)[]

const line = (parts: Parts, along: keyof Size, spacing: number, align: Align): Block => {
  const blocks = parts.filter((part) => part !== null).filter((part) => part.height > 0)
  const across = along === 'width' ? 'height' : 'width'
  const lengthOf = (some: Block[]): number => some.reduce((sum, block) => sum + block[along] + spacing, 0)
  const length = Math.max(0, lengthOf(blocks) - spacing)
  const breadth = Math.max(0, ...blocks.map((block) => block[across]))
  return {
    ...(along === 'width' ? { width: length, height: breadth } : { width: breadth, height: length }),
    draw: (x, y) =>
      blocks
        .map((block, index) => {
          const ahead = lengthOf(blocks.slice(0, index))
          const aside = (breadth - block[across]) * ALIGN[align]
          return along === 'width' ? block.draw(x + ahead, y + aside) : block.draw(x + aside, y + ahead)
        })
        .join(''),
  }
}

export const column = (parts: Parts, spacing: number, align: Align = 'start'): Block =>
  line(parts, 'height', spacing, align)

export const row = (parts: Parts, spacing: number, align: Align = 'middle'): Block =>
  line(parts, 'width', spacing, align)

/** One block at each end of a width. */
export const spread = (left: Block, right: Block | null, width: number, align: Align = 'middle'): Block => ({
  ...row([left, right], width - left.width - (right?.width ?? 0), align),
  width,
})

/** A block with room around it, on the ground that `behind` draws. */
export const padded = (block: Block, sides: number, ends: number, behind: (box: Box) => string): Block => {
  const size = { width: block.width + 2 * sides, height: block.height + 2 * ends }
  return { ...size, draw: (x, y) => behind({ x, y, ...size }) + block.draw(x + sides, y + ends) }
}

/** Two blocks side by side where a width has room for both, else one under the other. */
export const rowOrColumn = (first: Block, second: Block | null, width: number, align: Align = 'start'): Block => {
  const beside = row([first, second], 28)
  return beside.width <= width ? beside : column([first, second], 18, align)
}
