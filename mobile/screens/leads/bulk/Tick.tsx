import type { ReactElement } from 'react'
import { Icon } from '@/components/kit'

/** The picture of a checkbox; whatever is pressed around it has the role. */
const Tick = ({ checked }: { checked: boolean }): ReactElement => (
  <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={checked ? 'accent' : 'muted'} />
)

export default Tick
