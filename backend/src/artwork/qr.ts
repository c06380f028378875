import QRCode from 'qrcode'
import type { Block } from './blocks'
import { BLACK, WHITE } from './palette'
import { rect } from './shapes'

const LARGEST_SIDE = 266
/** The blank border that scanners need, in modules. */
const MARGIN = 4

/** One row of a code as a path, with a bar for each run of dark modules. */
const rowPath = (modules: Uint8Array, y: number): string => {
  const runs = [...modules.join('').matchAll(/1+/g)]
  return runs.map(({ index, 0: run }) => `M${index + MARGIN} ${y + MARGIN}h${run.length}v1h-${run.length}z`).join('')
}

/** A QR code on a white tile, with every module on whole pixels. */
export const qrTile = (link: string): Block => {
  const { size, data } = QRCode.create(link, { errorCorrectionLevel: 'L' }).modules
  const unit = Math.floor(LARGEST_SIDE / (size + 2 * MARGIN))
  const side = unit * (size + 2 * MARGIN)
  const rows = Array.from({ length: size }, (_, y) => rowPath(data.subarray(y * size, (y + 1) * size), y))
  return {
    width: side,
    height: side,
    draw: (x, y) =>
      rect({ x, y, width: side, height: side }, { fill: WHITE, radius: 16 }) +
      `<path fill="${BLACK}" transform="matrix(${unit} 0 0 ${unit} ${Math.round(x)} ${Math.round(y)})" d="${rows.join('')}"/>`,
  }
}
