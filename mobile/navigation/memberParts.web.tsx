import type { ReactElement } from 'react'
import type { FrameProps } from './Frame'
import { useScripts } from './web/scripts'
import Fetching from './web/Fetching'

/** The members' frame, once its script has come. */
export const Frame = (props: FrameProps): ReactElement => {
  const members = useScripts((scripts) => scripts.members)
  return members ? <members.Frame {...props} /> : <Fetching screen={props.section ?? 'Home'} />
}

/** The tabs. They are drawn inside the frame, so their script has come. */
export const TabNavigator = (): ReactElement | undefined => {
  const members = useScripts((scripts) => scripts.members)
  return members && <members.TabNavigator />
}
