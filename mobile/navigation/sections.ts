import type { IconName } from '@/components/kit/Icon'
import type { TextKey } from '@/lang/i18n'
import type { ScreenName, TabName } from './types'

export interface Section {
  screen: ScreenName
  icon: IconName
  label: TextKey
}

/** The bottom bar. */
export const TABS: (Section & { screen: TabName })[] = [
  { screen: 'Home', icon: 'home', label: 'common.home' },
  { screen: 'Leads', icon: 'account-multiple', label: 'common.leads' },
  { screen: 'Stories', icon: 'image-multiple', label: 'common.stories' },
  { screen: 'Stock', icon: 'car', label: 'common.stock' },
]

/** The drawer, in its groups. */
export const SECTIONS: Section[][] = [
  TABS,
  [
    { screen: 'Waiting', icon: 'timer-sand', label: 'answers.waiting' },
    { screen: 'FollowUps', icon: 'alarm-check', label: 'common.followUps' },
    { screen: 'Agenda', icon: 'calendar-month', label: 'common.agenda' },
    { screen: 'Simulator', icon: 'calculator-variant', label: 'common.simulator' },
    { screen: 'Appraisals', icon: 'car-search', label: 'common.appraisals' },
    { screen: 'Publications', icon: 'bullhorn', label: 'common.publications' },
    { screen: 'Partnerships', icon: 'handshake', label: 'common.partnerships' },
  ],
  [
    { screen: 'StorefrontSettings', icon: 'storefront', label: 'common.storefront' },
    { screen: 'Availability', icon: 'clock-outline', label: 'common.availability' },
    { screen: 'Integrations', icon: 'power-plug', label: 'common.integrations' },
    { screen: 'Team', icon: 'account-group', label: 'common.team' },
    { screen: 'Settings', icon: 'cog', label: 'common.settings' },
  ],
]

/** Whether a screen is in the bottom bar. */
export const isTab = (name: string): name is TabName => TABS.some(({ screen }) => screen === name)

/** Whether a screen is in the drawer. */
export const isSection = (name: string): name is ScreenName => SECTIONS.flat().some(({ screen }) => screen === name)
