import type { ComponentType } from 'react'
import { SCREEN_FILES } from './screenFiles'
import type { ScreenName } from './types'

/** What draws a screen. */
export const componentOf = (name: ScreenName): ComponentType => SCREEN_FILES[name]().default
