import type { Framing } from '@forecourt/rules'
import type { Block } from './blocks'
import type { Edges } from './pixels'
import type { Box, Size } from './shapes'
import type { Words } from './words'

/** A photo or logo that a design places. */
export interface Picture extends Size {
  /** Stretches it over `whole`. Only the part inside `shown` is sure to be drawn, so the caller clips to that. */
  draw: (whole: Box, shown?: Box) => string
}

export interface Photo extends Picture {
  edges: Edges
}

/** What a design is drawn from. */
export interface Scene {
  words: Words
  brand: string
  photo: Photo
  /** The Gallery's smaller photos. */
  gallery: Photo[]
  logo: (Picture & { ground: string }) | null
  qr: Block | null
}

/** Where a photo shows. */
export interface Frame {
  box: Box
  radius?: number
  /** How the design frames it, unless a member has. By default it fills the frame if the car then stays in view. */
  framing?: Framing
  /** Keeps the photo's own edges sharp where it does not fill the frame, since a poster may have words there. */
  sharpEdges?: boolean
}

/** A design, as what is drawn under and over its main photo. The app slides the photo between the two to frame it. */
export interface Layers {
  under: string[]
  frame: Frame
  over: string[]
}
