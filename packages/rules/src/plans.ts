export const PLANS = ['free', 'pro'] as const
export type Plan = (typeof PLANS)[number]

export const CHANNEL_KINDS = ['social_a', 'social_b', 'classified_a', 'classified_b', 'messaging'] as const
export type ChannelKind = (typeof CHANNEL_KINDS)[number]

export const CHANNEL_MODES = ['manual', 'feed', 'connector'] as const
export type ChannelMode = (typeof CHANNEL_MODES)[number]

/** Whether a plan includes a channel. */
export const planIncludes = (plan: Plan, kind: ChannelKind): boolean =>
  plan === 'pro' || kind === 'social_a' || kind === 'classified_a'

/** Whether Stories can go out on a channel. */
export const isSocial = (kind: ChannelKind): boolean => kind === 'social_a' || kind === 'social_b'

/** The ways in which a channel can be connected, the simplest first. */
export const modesOf = (kind: ChannelKind): ChannelMode[] => {
  if (kind === 'messaging') {
    return ['connector']
  }
  return [isSocial(kind) ? 'manual' : 'feed', 'connector']
}
