import { getContrast, mix, toHex } from 'color2k'

/** WCAG's least contrast for body text. */
export const READABLE_CONTRAST = 4.5

const WHITE = '#ffffff'
const BLACK = '#000000'

/** WCAG's contrast between two colours, from 1 to 21. */
export const contrastRatio = (one: string, other: string): number => getContrast(one, other)

/** A colour moved towards another by a share from 0 to 1, as "#rrggbb". */
export const mixColors = (color: string, towards: string, share: number): string => toHex(mix(color, towards, share))

/** White where it can be read on `background`, else black, which then can. */
export const textColorOn = (background: string): string =>
  contrastRatio(WHITE, background) >= READABLE_CONTRAST ? WHITE : BLACK

/** `color`, darkened or lightened just enough to be read on `background`: a yellow brand's price on a white page. */
export const readableOn = (color: string, background: string, contrast = READABLE_CONTRAST): string => {
  const extreme = textColorOn(background)
  const shades = Array.from({ length: 25 }, (_, step) => mixColors(color, extreme, step / 25))
  return shades.find((shade) => contrastRatio(shade, background) >= contrast) ?? extreme
}
