import { type ComponentType, createElement, type ReactElement, useEffect } from 'react'
import type { ScreenName } from './types'
import { fetchEveryScreen, useScripts } from './web/scripts'
import Fetching from './web/Fetching'

/** Draws a screen once its script has come. Whichever draws first then fetches the others. */
const FetchedScreen = (props: { route: { name: ScreenName } }): ReactElement => {
  const { name } = props.route
  const component = useScripts(({ screens }) => screens[name])
  useEffect(() => {
    if (component) {
      void fetchEveryScreen()
    }
  }, [component])
  return component ? createElement(component as ComponentType<object>, props) : <Fetching screen={name} />
}

/** What draws a screen. */
export const componentOf = (): typeof FetchedScreen => FetchedScreen
