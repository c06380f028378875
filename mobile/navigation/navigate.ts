import type { NoticeTarget } from '@forecourt/contract'
import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native'
import type { ScreenName, ScreenParams } from './types'

export const navigationRef = createNavigationContainerRef<ScreenParams>()

/** Goes to a screen of the bar or the drawer, with only Home left under it. */
export const openSection = (screen: ScreenName): void => navigationRef.dispatch((state) => {
  const open = (name: ScreenName): { name: string } => state.routes.slice(0, 2).find((route) => route.name === name) ?? { name }
  const routes = screen === 'Home' ? [open('Home')] : [open('Home'), open(screen)]
  return CommonActions.reset({ routes, index: routes.length - 1 })
})

const DESTINATIONS: Record<NoticeTarget['screen'], (id?: string) => [ScreenName, object?]> = {
  lead: (id) => (id ? ['Lead', { id }] : ['Leads']),
  conversation: (id) => (id ? ['Conversation', { leadId: id }] : ['Leads']),
  story: (id) => (id ? ['Story', { id }] : ['Stories']),
  failed_stories: () => ['Stories', { filter: 'failed' }],
  publications: () => ['Publications'],
  integrations: () => ['Integrations'],
  agenda: () => ['Agenda'],
  appraisal: (id) => (id ? ['Appraisal', { id }] : ['Appraisals']),
  partnership: (id) => (id ? ['Partnership', { id }] : ['Partnerships']),
  vehicle: (id) => (id ? ['Vehicle', { id }] : ['Stock']),
}

/** Opens what a notice or a reminder is about. */
export const openTarget = ({ screen, id }: NoticeTarget): void => navigationRef.dispatch(StackActions.push(...DESTINATIONS[screen](id)))
