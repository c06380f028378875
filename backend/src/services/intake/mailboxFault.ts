import type { Key, Wording } from '@/lang/i18n'

/** Why a mailbox could not be read. As with a channel, `denied` needs the owner, and `passing` may mend itself. */
export class MailboxFault extends Error {
  readonly wording: Wording

  constructor(
    readonly kind: 'denied' | 'passing',
    /** The part of the set-up that is at fault. */
    readonly field: 'host' | 'password' | 'folder',
    key: Key,
  ) {
    super(key)
    this.wording = { key }
  }
}
