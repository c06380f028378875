import type { Channel } from '@forecourt/contract'
import type { ChannelKind } from '@forecourt/rules'
import type { IconName } from '@/components/kit'
import type { Tone } from '@/config/theme'
import { t } from '@/lang/i18n'

/** What each kind of channel is to a dealer. */
export const FAMILIES = {
  social_a: 'social',
  social_b: 'social',
  classified_a: 'classified',
  classified_b: 'classified',
  messaging: 'messaging',
} as const satisfies Record<ChannelKind, string>

const ICONS = {
  social: 'image-multiple-outline',
  classified: 'tag-multiple-outline',
  messaging: 'message-text-outline',
} as const

const STATES: Record<Channel['state'], { tone: Tone; icon?: IconName }> = {
  connected: { tone: 'success', icon: 'check' },
  disconnected: { tone: 'neutral' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
  unavailable: { tone: 'neutral', icon: 'lock-outline' },
}

/** The icon of a kind of channel. */
export const channelIcon = (kind: ChannelKind): IconName => ICONS[FAMILIES[kind]]

/** A channel's state as its pill shows it. */
export const channelStatus = (state: Channel['state']): { label: string; tone: Tone; icon?: IconName } => ({
  ...STATES[state],
  label: t(`channels.${state}`),
})
