import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ComponentProps, ReactElement } from 'react'
import { type ColorName, colors, type Tone, tones } from '@/config/theme'

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name']

interface Props {
  name: IconName
  size?: number
  color?: ColorName
  /** A status colour, in place of `color`. */
  tone?: Tone
}

/** An icon. Screen readers skip it, so what it means must also be in a text or a label. */
const Icon = ({ name, size = 22, color = 'muted', tone }: Props): ReactElement => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
)

export default Icon
