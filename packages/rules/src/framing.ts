/** Which part of a photo shows in its frame. */
export interface Framing {
  /** At 1 the photo just fills the frame. Below that, it shrinks until all of it is in view. */
  zoom: number
  /** The point of the photo that lies in the middle of the frame, from 0 to 1 across and down. */
  x: number
  y: number
}

export const ZOOM_LIMITS = { least: 0.05, most: 4 }

interface Size {
  width: number
  height: number
}

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value))

const fillingScale = (photo: Size, frame: Size): number =>
  Math.max(frame.width / photo.width, frame.height / photo.height)

/** The zoom at which all of a photo is in view. */
export const wholeZoom = (photo: Size, frame: Size): number => {
  const fittingScale = Math.min(frame.width / photo.width, frame.height / photo.height)
  return Math.max(ZOOM_LIMITS.least, fittingScale / fillingScale(photo, frame))
}

/** Keeps a side that is longer than its frame from leaving a gap, and a shorter one inside the frame. */
const limitCentre = (centre: number, photoLength: number, frameLength: number): number => {
  const reach = Math.abs(0.5 - frameLength / 2 / photoLength)
  return clamp(clamp(centre, 0.5 - reach, 0.5 + reach), 0, 1)
}

/** The nearest framing that a photo can have in a frame. */
export const limitFraming = (photo: Size, frame: Size, framing: Framing): Framing => {
  const zoom = clamp(framing.zoom, wholeZoom(photo, frame), ZOOM_LIMITS.most)
  const scale = zoom * fillingScale(photo, frame)
  return {
    zoom,
    x: limitCentre(framing.x, photo.width * scale, frame.width),
    y: limitCentre(framing.y, photo.height * scale, frame.height),
  }
}

/**
 * Where the whole photo lies, measured from its frame's top left corner.
 * The artwork and the framing screen both use it.
 */
export const placePhoto = (photo: Size, frame: Size, framing: Framing): Size & { x: number; y: number } => {
  const { zoom, x, y } = limitFraming(photo, frame, framing)
  const scale = zoom * fillingScale(photo, frame)
  const width = photo.width * scale
  const height = photo.height * scale
  return { x: frame.width / 2 - x * width, y: frame.height / 2 - y * height, width, height }
}
