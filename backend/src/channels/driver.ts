import type { Wording } from '@/lang/i18n'

/** What is sent for each kind of row, under the connector protocol's name for it. */
export interface Bodies {
  stories: { image_url: string; link: string | null; caption: string }
  listings: { vehicle: object; image_urls: string[]; link: string | null }
  messages: { to: string; body: string; image_url?: string }
}

export type Resource = keyof Bodies

/** How a driver works. Other code tests these, and never a connection's mode. */
export interface Capabilities {
  /**
   * It makes calls to a provider. So it is checked hourly, asked about unconfirmed attempts, and sent an ad's changes.
   */
  callsProvider: boolean
  /** A member does the posting, and says when it is done. */
  byHand: boolean
}

export interface Live {
  kind: 'live'
  external_id: string
}

export interface NotLive {
  kind: 'not_live'
}

/** A member has to do it. */
export interface ByHand {
  kind: 'by_hand'
}

/**
 * - `denied`: the provider no longer accepts the secret.
 * - `refused`: the same call would fail again.
 * - `passing`: the same call may work later.
 * - `unsupported`: the provider does not take this question.
 */
type FaultType = 'denied' | 'refused' | 'passing' | 'unsupported'

/** A call that did not succeed. */
export class ChannelFault extends Error {
  readonly kind = 'fault'

  constructor(
    readonly type: FaultType,
    readonly reason: Wording,
    /** The call may have reached the provider, and may still be running there. */
    readonly unanswered = false,
  ) {
    super(reason.key)
  }
}

/** One way of reaching a channel. Each call may throw a `ChannelFault`. */
export interface Driver {
  capabilities: Capabilities
  status: () => Promise<{ kind: 'works'; account: string | null }>
  send: <Name extends Resource>(resource: Name, id: string, body: Bodies[Name]) => Promise<Live | ByHand>
  find: (resource: Resource, id: string) => Promise<Live | NotLive>
  /** Takes an ad down, if it is still up. */
  remove: (id: string) => Promise<NotLive | ByHand>
}

/** A driver's answer, or its fault as one more kind of answer. Any other error is thrown on. */
export const orFault = <Answer>(call: Promise<Answer>): Promise<Answer | ChannelFault> =>
  call.catch((error: unknown) => {
    if (error instanceof ChannelFault) {
      return error
    }
    throw error
  })
