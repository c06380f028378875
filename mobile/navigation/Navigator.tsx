import { useIsFocused } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { type ReactElement, type ReactNode, useState } from 'react'
import CrashBoundary from '@/components/CrashBoundary'
import { currentMemberId, useLanguage, useSession } from '@/stores/session'
import { componentOf } from './componentOf'
import Frame from './Frame'
import { SCREENS } from './screens'
import { isSection, isTab } from './sections'
import type { ScreenName, ScreenParams } from './types'

const Stack = createNativeStackNavigator<ScreenParams>()

/** A screen is drawn from when it first comes to the front, so Home under a link costs nothing until Back reaches it. */
const ScreenScope = ({ children }: { children: ReactNode }): ReactElement => {
  const focused = useIsFocused()
  const [reached, setReached] = useState(focused)
  if (focused && !reached) {
    setReached(true)
  }
  // A new language draws every screen afresh, so that `t` can be a plain function.
  return <CrashBoundary key={useLanguage()}>{reached && children}</CrashBoundary>
}

/** One stack of the screens that the user may see. A link to any other is kept, and opens after signing in. */
const Navigator = (): ReactElement => {
  const memberId = useSession(currentMemberId)
  const allowed = Object.entries(SCREENS).filter(([, { audience }]) => audience === 'anyone' || !memberId === (audience === 'guests'))
  return (
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      layout={({ state, children }) => <Frame section={state.routes.findLast(({ name }) => isSection(name))?.name}>{children}</Frame>}
      screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      screenOptions={({ route }) => ({ headerShown: false, animation: isTab(route.name) ? 'none' : 'default' })}
    >
      {allowed.map(([name]) => <Stack.Screen key={name} name={name as ScreenName} navigationKey={memberId ?? 'guest'} getComponent={() => componentOf(name as ScreenName)} />)}
    </Stack.Navigator>
  )
}

export default Navigator
