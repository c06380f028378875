import { contrastRatio, type Framing, limitFraming, mixColors, placePhoto, wholeZoom } from '@forecourt/rules'
import { BLACK, INK, WHITE } from './palette'
import type { Edges } from './pixels'
import type { Frame, Photo } from './scene'
import {
  type Box,
  clip,
  CONTENT,
  contain,
  fade,
  grow,
  overlap,
  rect,
  type Size,
  type Stop,
  wholePixels,
} from './shapes'

/**
 * How much of its photo a car may take, as shares of the photo's width. An upright photo often shows it from the front.
 */
const CAR = { width: 0.88, height: 0.56, uprightHeight: 0.8 }

/** How far a photo's edge is blended into the colour that continues it, as a share of its shorter side. */
const BLEND = 0.13

const CARD_BORDER = 8

/** The width that a photo card may take, so that its border lines up with the text. */
export const CARD = { x: CONTENT.x + CARD_BORDER, width: CONTENT.width - 2 * CARD_BORDER, radius: 20 } as const

/** Whether a photo is better shown with text beside it than across the whole width. */
export const isUpright = ({ width, height }: Size): boolean => width < 0.95 * height

/** A frame of a photo's shape, as large as it goes in a width and between two heights. A very tall photo gets 3:4. */
export const photoBox = (photo: Size, { x, width }: Pick<Box, 'x' | 'width'>, top: number, bottom: number): Box => {
  const shape = { width: photo.width, height: Math.min(photo.height, (photo.width * 4) / 3) }
  return contain(shape, { x, y: top, width, height: bottom - top })
}

/** The white border and shadow that make a photo a card. */
export const cardBehind = (box: Box): string => {
  const radius = CARD.radius + CARD_BORDER
  const border = grow(box, CARD_BORDER)
  return rect({ ...border, y: box.y }, { fill: BLACK, opacity: 0.16, radius }) + rect(border, { fill: WHITE, radius })
}

/** The closest view that cuts nothing off a car in the middle of its photo. */
export const carZoom = (photo: Size, frame: Size): number => {
  const filling = placePhoto(photo, frame, { zoom: 1, x: 0.5, y: 0.5 })
  if (frame.width < CAR.width * filling.width) {
    return wholeZoom(photo, frame)
  }
  const carHeight = (isUpright(photo) ? CAR.uprightHeight : CAR.height) * filling.width
  const neededHeight = Math.min(filling.height, carHeight)
  return Math.min(1, frame.height / neededHeight)
}

/** The framing at a zoom that brings the middle of a photo as near as it goes to a height in its frame. */
export const framingAround = (photo: Size, frame: Box, zoom: number, middle: number): Framing => {
  const { height } = placePhoto(photo, frame, { zoom, x: 0.5, y: 0.5 })
  const shift = frame.y + frame.height / 2 - middle
  return limitFraming(photo, frame, { zoom, x: 0.5, y: 0.5 + shift / height })
}

/** The framing that a photo has until a member changes it. */
export const ownFraming = (photo: Size, { box, framing }: Frame): Framing =>
  framing ?? { zoom: carZoom(photo, box), x: 0.5, y: 0.5 }

/** Opacities that ease out, so that the eye finds no line where a blend starts or ends. */
const EASED = [1, 0.84, 0.5, 0.16, 0]

/** A gap at least this deep darkens away from the photo, where one flat colour would look empty. */
const DEEP_GAP = 300

/** The strips at one side of a photo: between it and its frame, and inside it where the two are blended. */
const stripsAt = (side: keyof Edges, shown: Box, box: Box, blend: number): { gap: Box; blended: Box } => {
  const right = shown.x + shown.width
  const bottom = shown.y + shown.height
  switch (side) {
    case 'left':
      return { gap: { ...box, width: shown.x - box.x }, blended: { ...shown, width: blend } }
    case 'right':
      return {
        gap: { ...box, x: right, width: box.x + box.width - right },
        blended: { ...shown, x: right - blend, width: blend },
      }
    case 'top':
      return { gap: { ...box, height: shown.y - box.y }, blended: { ...shown, height: blend } }
    case 'bottom':
      return {
        gap: { ...box, y: bottom, height: box.y + box.height - bottom },
        blended: { ...shown, y: bottom - blend, height: blend },
      }
  }
}

/** Continues an edge that stops short of the frame in that edge's colour, so that a white studio stays white. */
const continueEdge = (side: keyof Edges, color: string, shown: Box, { box, sharpEdges }: Frame): string => {
  const blend = sharpEdges ? 0 : Math.round(BLEND * Math.min(shown.width, shown.height))
  const { gap, blended } = stripsAt(side, shown, box, blend)
  const depth = Math.min(gap.width, gap.height)
  if (depth <= 0) {
    return ''
  }
  const inwards = (strip: Box, stops: Stop[]): string =>
    fade(
      strip,
      side === 'top' || side === 'left' ? stops : [...stops].reverse(),
      side === 'top' || side === 'bottom' ? 'down' : 'right',
    )
  // Darkening a white or light grey studio would look like a smear.
  const isPale = contrastRatio(color, WHITE) < 2.2
  const darkens = !sharpEdges && !isPale && depth >= DEEP_GAP
  // The gap laps over the photo by one of a thumbnail's pixels, or a hairline shows between them.
  const lapping = grow(gap, 4)
  const fill = darkens
    ? inwards(
        lapping,
        [0.62, 0.42, 0.16, 0].map((share) => [mixColors(color, INK, share), 1]),
      )
    : rect(lapping, { fill: color })
  return blend > 0
    ? fill +
        inwards(
          blended,
          EASED.map((opacity) => [color, opacity]),
        )
    : fill
}

/** A photo in its frame, which is filled whatever the framing. */
export const framedPhoto = (photo: Photo, frame: Frame, framing = ownFraming(photo, frame)): string => {
  const { box, radius = 0 } = frame
  const placed = placePhoto(photo, box, framing)
  const whole = wholePixels({ ...placed, x: box.x + placed.x, y: box.y + placed.y })
  const shown = overlap(whole, box)
  // A card has the photo's own shape, give or take a pixel that is not worth a blend.
  const fills = box.width - shown.width <= 2 && box.height - shown.height <= 2
  const sides = fills ? [] : (['left', 'right', 'top', 'bottom'] as const)
  const continued = sides.map((side) => continueEdge(side, photo.edges[side], shown, frame))
  return clip(box, radius, photo.draw(whole, shown) + continued.join(''))
}
