import type { LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { BASE_PATH } from '@/config/env.config'
import { SCREENS } from './screens'
import { isTab } from './sections'
import type { StackParams } from './types'

const pathsOf = (where: 'tabs' | 'stack'): Record<string, string> =>
  Object.fromEntries(
    Object.entries(SCREENS)
      .filter(([name]) => isTab(name) === (where === 'tabs'))
      .map(([name, { path }]) => [name, path]),
  )

/** Every screen has an address, and opens with Home under it so that Back leads somewhere. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL('/'), 'forecourt://'],
  config: {
    path: BASE_PATH.slice(1) || undefined,
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf('tabs') }, ...pathsOf('stack') },
  },
}
