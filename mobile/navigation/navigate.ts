import type { NoticeTarget } from '@forecourt/contract'
import {
  CommonActions,
  createNavigationContainerRef,
  getFocusedRouteNameFromRoute,
  type Route,
  StackActions,
} from '@react-navigation/native'
import { nanoid } from 'nanoid'
import { IS_WEB } from '@/config/env.config'
import { restartTab } from '@/stores/tabs'
import { isTab } from './sections'
import type { ScreenName, StackParams, TabName, TabParams } from './types'

export const navigationRef = createNavigationContainerRef<StackParams>()

const isOverHome = (): boolean => {
  const [tabs, over] = navigationRef.getRootState()?.routes ?? []
  return Boolean(tabs && over && (getFocusedRouteNameFromRoute(tabs) ?? 'Home') === 'Home')
}

/** Goes back to Home, and on from there unless an unsaved form held the user back. */
const byWayOfHome = (goOn: () => void): void => {
  const home = { screen: 'Home' }
  const stop = navigationRef.addListener('state', () => {
    stop()
    if (navigationRef.getRootState()?.routes[0]?.params === home) {
      queueMicrotask(goOn)
    }
  })
  navigationRef.dispatch(StackActions.popTo('Tabs', home))
}

/** Closes what lies over the tabs and shows one of them: as it was left, or afresh if `params` are given. */
export const openTab = <Name extends TabName>(screen: Name, params?: TabParams[Name]): void => {
  const show = (): void => {
    if (params) {
      restartTab(screen)
    }
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params, merge: !params }))
  }
  // Two steps, because in one a browser would replace Home in its history, and its Back would then leave the app.
  return IS_WEB && screen !== 'Home' && isOverHome() ? byWayOfHome(show) : show()
}

/** Goes to a screen of the bar or the drawer, with only the tabs left under it. */
export const openSection = (screen: ScreenName): void => {
  const stack = navigationRef.getRootState()
  if (isTab(screen)) {
    openTab(screen)
  } else if (stack) {
    const open = (name: string): Route<string> =>
      stack.routes.slice(0, 2).find((route) => route.name === name) ?? { name, key: nanoid() }
    // It stays the same stack, or a browser would overwrite the page that its Back leads to.
    navigationRef.dispatch(CommonActions.reset({ ...stack, routes: [open('Tabs'), open(screen)], index: 1 }))
  }
}

const DESTINATIONS: Record<NoticeTarget['screen'], (id?: string, date?: string) => [ScreenName, object?]> = {
  lead: (id) => (id ? ['Lead', { id }] : ['Leads']),
  leads: () => ['Leads', { view: 'list' }],
  waiting: () => ['Waiting'],
  follow_ups: () => ['FollowUps'],
  conversation: (id) => (id ? ['Conversation', { leadId: id }] : ['Leads']),
  story: (id) => (id ? ['Story', { id }] : ['Stories']),
  failed_stories: () => ['Stories', { filter: 'failed' }],
  fill_week: (_id, date) => ['FillWeek', { date }],
  publications: () => ['Publications'],
  integrations: () => ['Integrations'],
  lead_sources: () => ['LeadSources'],
  settings: () => ['Settings'],
  agenda: () => ['Agenda'],
  appraisal: (id) => (id ? ['Appraisal', { id }] : ['Appraisals']),
  partnership: (id) => (id ? ['Partnership', { id }] : ['Partnerships']),
  vehicle: (id) => (id ? ['Vehicle', { id }] : ['Stock']),
}

/** Opens what a notice or a reminder is about. */
export const openTarget = ({ screen, id, date }: NoticeTarget): void => {
  const [name, params] = DESTINATIONS[screen](id, date)
  return isTab(name) ? openTab(name, params ?? {}) : navigationRef.dispatch(StackActions.push(name, params))
}
