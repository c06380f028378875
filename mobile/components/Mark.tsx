import type { ReactElement } from 'react'
import { Image } from 'expo-image'
import mark from '@/assets/mark.png'

/** Forecourt's mark, in white: a car under a forecourt's pennants. */
const Mark = ({ size }: { size: number }): ReactElement => (
  <Image source={mark} accessibilityLabel="" accessible={false} style={{ width: size, height: size }} />
)

export default Mark
