import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement, ReactNode } from 'react'
import CrashBoundary from '@/components/CrashBoundary'
import { currentMemberId, useLanguage, useSession } from '@/stores/session'
import Frame from './Frame'
import { SCREENS } from './screens'
import { isSection, isTab } from './sections'
import type { ScreenName, ScreenParams } from './types'

const Stack = createNativeStackNavigator<ScreenParams>()

/** A new language draws every screen afresh, so that `t` can be a plain function. */
const ScreenScope = ({ children }: { children: ReactNode }): ReactElement => <CrashBoundary key={useLanguage()}>{children}</CrashBoundary>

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
      {allowed.map(([name, { load }]) => <Stack.Screen key={name} name={name as ScreenName} navigationKey={memberId ?? 'guest'} getComponent={() => load().default} />)}
    </Stack.Navigator>
  )
}

export default Navigator
