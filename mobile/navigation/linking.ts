import type { LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { BASE_PATH } from '@/config/env.config'
import { SCREENS } from './screens'
import type { ScreenParams } from './types'

/** Every screen has an address, and opens with Home under it so that Back leads somewhere. */
export const linking: LinkingOptions<ScreenParams> = {
  prefixes: [createURL('/'), 'forecourt://'],
  config: {
    path: BASE_PATH.slice(1) || undefined,
    initialRouteName: 'Home',
    screens: Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
  },
}
