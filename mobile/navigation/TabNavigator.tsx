import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useNavigationState } from '@react-navigation/native'
import { type ReactElement, type ReactNode, useDeferredValue } from 'react'
import { View, type ViewStyle } from 'react-native'
import { IS_WEB } from '@/config/env.config'
import { Watching } from '@/hooks/useApi'
import { useTabStarts } from '@/stores/tabs'
import { componentOf } from './componentOf'
import ScreenScope from './ScreenScope'
import { TABS } from './sections'
import type { TabName, TabParams } from './types'

const Tab = createBottomTabNavigator<TabParams>()

/**
 * In a browser the other tabs only lie behind the chosen one, within reach of the Tab key.
 * Unlike `display: none`, this keeps their layout.
 */
const OUT_OF_SIGHT = IS_WEB && ({ contentVisibility: 'hidden' } as ViewStyle)

/** A hidden tab makes no requests until it is chosen again. Home is the exception: it reads ahead for offline use. */
const TabScope = ({ name, children }: { name: TabName; children: ReactNode }): ReactElement => {
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === name)
  const watching = useDeferredValue(chosen || name === 'Home')
  const start = useTabStarts((starts) => starts[name])
  return (
    <View style={[{ flex: 1 }, !chosen && OUT_OF_SIGHT]}>
      <Watching value={watching}>
        <ScreenScope key={start}>{children}</ScreenScope>
      </Watching>
    </View>
  )
}

/** The four tabs. Each `Screen` draws the bar itself. A tab stays mounted once opened, so returning to it is quick. */
const TabNavigator = (): ReactElement => (
  <Tab.Navigator
    tabBar={() => null}
    screenOptions={{ headerShown: false }}
    screenLayout={({ route, children }) => <TabScope name={route.name}>{children}</TabScope>}
  >
    {TABS.map(({ screen }) => (
      <Tab.Screen key={screen} name={screen} getComponent={() => componentOf(screen)} />
    ))}
  </Tab.Navigator>
)

export default TabNavigator
