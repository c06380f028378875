import type { ReactElement } from 'react'
import { Image } from 'react-native'
import mark from '@/assets/mark.png'

/** Forecourt's mark, in white: a car under a forecourt's pennants. */
const Mark = ({ size }: { size: number }): ReactElement => (
  <Image source={mark} aria-hidden style={{ width: size, height: size }} />
)

export default Mark
