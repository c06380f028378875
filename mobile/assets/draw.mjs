// Draws the app's icons. After a change, run `node mobile/assets/draw.mjs`.
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

const pennants = [
  [16, 21.5, 14],
  [34, 25.4, 5],
  [52, 26.4, -5],
  [70.4, 24.8, -14],
].map(
  ([x, y, turn]) =>
    `<path transform="translate(${x} ${y}) rotate(${turn})" d="M0 0H14L7 14Z" stroke="#fff" stroke-width="1.6" stroke-linejoin="round"/>`,
)

/** A car under a string of pennants, in a square of 100. */
const mark = `<g fill="#fff">
  <path d="M9 18Q50 34 91 18" fill="none" stroke="#fff" stroke-width="2.4" stroke-linecap="round"/>${pennants.join('')}
  <path fill-rule="evenodd" d="M9 73V66q0-4 4-5l9-2 8-8q2-2 6-2h19q4 0 7 3l8 7 15 3q6 1.4 6 7v4q0 3-3 3h-4a11 11 0 0 0-22 0H38a11 11 0 0 0-22 0h-4q-3 0-3-3Z
    M28 59.5l6-6q1-1 2.5-1H44v7ZM47.5 59.5v-7H55q2 0 3.5 1.4l6.5 5.6Z"/>
  <path fill-rule="evenodd" d="M19 76a8 8 0 1 0 16 0 8 8 0 1 0-16 0m5 0a3 3 0 1 0 6 0 3 3 0 1 0-6 0M65 76a8 8 0 1 0 16 0 8 8 0 1 0-16 0m5 0a3 3 0 1 0 6 0 3 3 0 1 0-6 0"/>
</g>`

const ground = (
  corner,
) => `<linearGradient id="g" x2="0" y2="1"><stop stop-color="#F37022"/><stop offset="1" stop-color="#C2500A"/></linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#g)"/>`

const draw = (name, size, scale, behind = '') => {
  const inset = 50 - 50 * scale
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${behind}<g transform="translate(${inset} ${inset}) scale(${scale})">${mark}</g></svg>`
  return sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(name, import.meta.url)))
}

await Promise.all([
  draw('icon.png', 1024, 0.78, ground(0)),
  // Android may crop all but the middle of an adaptive icon.
  draw('adaptive-icon.png', 1024, 0.52),
  draw('favicon.png', 96, 0.9, ground(20)),
  draw('web/icon-192.png', 192, 0.82, ground(20)),
  draw('web/icon-512.png', 512, 0.82, ground(20)),
  // A home screen may crop this one to a circle.
  draw('web/icon-maskable.png', 512, 0.68, ground(0)),
  draw('mark.png', 288, 1),
])
