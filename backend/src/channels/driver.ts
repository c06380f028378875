import type { Wording } from '@/lang/i18n'

/** What goes out, by the connector protocol's name for it. */
export interface Bodies {
  stories: { image_url: string; link: string | null; caption: string }
  listings: { vehicle: object; image_urls: string[]; link: string | null }
  messages: { to: string; body: string; image_url?: string }
}

export type Resource = keyof Bodies

/** A person has to do it. */
export const BY_HAND = Symbol('by hand')

/**
 * A call that did not succeed: access was `denied`, the call was `refused` for good, the fault is a `passing` one,
 * or it was a question that this provider does not take. An `unanswered` call may have reached the provider, and may still be running there.
 */
export class ChannelFault extends Error {
  constructor(
    readonly kind: 'denied' | 'refused' | 'passing' | 'unsupported',
    readonly reason: Wording,
    readonly unanswered = false,
  ) {
    super(reason.key)
  }
}

/** One way of reaching a channel. Each call may throw a `ChannelFault`. */
export interface Driver {
  /** The name of the account, where there is one. */
  status: () => Promise<string | null>
  /** Gives the provider's id for what was sent. */
  send: <Name extends Resource>(resource: Name, id: string, parcel: Bodies[Name]) => Promise<string | typeof BY_HAND>
  /** Gives the provider's id for what is live, else null. */
  find: (resource: Resource, id: string) => Promise<string | null>
  /** Takes an ad down, if it is still up. */
  remove: (id: string) => Promise<null | typeof BY_HAND>
}

/** A driver's answer, or its fault as a value. Any other error is thrown on. */
export const orFault = <Answer>(call: Promise<Answer>): Promise<Answer | ChannelFault> =>
  call.catch((error: unknown) => {
    if (error instanceof ChannelFault) {
      return error
    }
    throw error
  })
