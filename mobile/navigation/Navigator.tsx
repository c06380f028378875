import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useOverlays } from '@/stores/overlays'
import { currentMemberId, useSession } from '@/stores/session'
import { componentOf } from './componentOf'
import { Frame, TabNavigator } from './memberParts'
import { SCREENS } from './screens'
import ScreenScope from './ScreenScope'
import { isSection, isTab } from './sections'
import type { ScreenName, StackParams, TabName } from './types'

const Stack = createNativeStackNavigator<StackParams>()

const STACKED = Object.keys(SCREENS).filter((name) => !isTab(name)) as Exclude<ScreenName, TabName>[]

const screenOf = (route: Route<string>): string =>
  route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route.name

/** Hides the screens from a screen reader while a sheet covers them. */
const UnderSheets = ({ children }: { children: ReactNode }): ReactElement => {
  const covered = useOverlays((overlays) => overlays.open.length > 0)
  return (
    <View aria-hidden={covered || undefined} collapsable={false} style={{ flex: 1 }}>
      {children}
    </View>
  )
}

/**
 * One stack of the screens that the user may see, with the tabs at its bottom.
 * A link to any other is kept, and opens after signing in.
 */
const Navigator = (): ReactElement => {
  const memberId = useSession(currentMemberId)
  const allowed = STACKED.filter(
    (name) => SCREENS[name].audience === 'anyone' || !memberId === (SCREENS[name].audience === 'guests'),
  )
  return (
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      layout={({ state, children }) => {
        const screens = <UnderSheets>{children}</UnderSheets>
        return memberId ? <Frame section={state.routes.map(screenOf).findLast(isSection)}>{screens}</Frame> : screens
      }}
      screenLayout={({ route, children }) => (route.name === 'Tabs' ? children : <ScreenScope>{children}</ScreenScope>)}
      screenOptions={{ headerShown: false }}
    >
      {memberId && (
        <Stack.Screen name="Tabs" navigationKey={memberId} component={TabNavigator} options={{ animation: 'none' }} />
      )}
      {allowed.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          navigationKey={memberId ?? 'guest'}
          getComponent={() => componentOf(name)}
        />
      ))}
    </Stack.Navigator>
  )
}

export default Navigator
