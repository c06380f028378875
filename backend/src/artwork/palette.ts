import { contrastRatio, textColorOn } from '@forecourt/rules'

export const WHITE = '#ffffff'
export const BLACK = '#000000'
export const INK = '#0c1017'

/** A ground, with the colours of the text on it. */
export interface Palette {
  ground: string
  color: string
  muted: string
}

export const LIGHT: Palette = { ground: '#f7f5f0', color: INK, muted: '#4a505b' }
export const DARK: Palette = { ground: INK, color: WHITE, muted: '#d3d8e0' }

/** The brand's colour where it stands out from a ground, else plain white or black. */
export const accentOn = (brand: string, ground: string): string =>
  contrastRatio(brand, ground) >= 2 ? brand : textColorOn(ground)

/** Light paper where the brand's colour can be read on it, else dark. */
export const paletteFor = (brand: string): Palette => (contrastRatio(brand, LIGHT.ground) >= 3 ? LIGHT : DARK)
