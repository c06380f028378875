import { isIP } from 'node:net'
import { after, DAY } from '@forecourt/rules'
import { ImapFlow } from 'imapflow'
import { guardedHost } from '@/channels/addressGuard'
import type { MailboxRow } from '@/models/Mailbox'
import { MailboxFault } from './mailboxFault'

/* Loaded only when a mailbox is used, so that other servers do not hold its libraries in memory. */

const STARTTLS_PORT = 143
const SILENCE_MS = 10_000
/** Ends a session with a server that answers ever so slowly. What was read until then stays read. */
const SESSION_MS = 60_000
/** Only so much of a message is read. Its words come before its large attachments. */
const MESSAGE_BYTES = 5 * 1024 * 1024

/** With the password in the clear. */
export type Account = Pick<MailboxRow, 'host' | 'port' | 'user' | 'password' | 'folder'>

export interface StoredMessage {
  source: Buffer
  received_at: Date
}

/** A folder that is open for reading only. Each call throws a `MailboxFault` if it fails. */
export interface Folder {
  uid_validity: string
  last_uid: number
  /** The messages after one, oldest first. With a date, most of those from before it are left out. */
  uidsAfter: (uid: number, since: Date | null) => Promise<number[]>
  /** Null when it has been moved or deleted meanwhile. */
  read: (uid: number) => Promise<StoredMessage | null>
  close: () => void
}

type ImapError = Partial<{
  code: string
  authenticationFailed: boolean
  mailboxMissing: boolean
  tlsFailed: boolean
  serverResponseCode: string
}>

const unreachable = (): MailboxFault => new MailboxFault('passing', 'host', 'intake.unreachable')

/** The server's own words are never passed on, since they could quote the password. */
const faultOf = (error: unknown): MailboxFault => {
  if (error instanceof MailboxFault) {
    return error
  }
  const { code = '', authenticationFailed, mailboxMissing, tlsFailed, serverResponseCode } = error as ImapError
  const isPassing = serverResponseCode === 'UNAVAILABLE' || /^(ECONN|EConnection|NoConnection|ETIME)/.test(code)
  if (isPassing) {
    return unreachable()
  }
  if (authenticationFailed) {
    return new MailboxFault('denied', 'password', 'intake.sign_in_refused')
  }
  if (mailboxMissing) {
    return new MailboxFault('denied', 'folder', 'intake.no_folder')
  }
  return tlsFailed || /CERT|TLS|SSL|UNABLE_TO_VERIFY/.test(code)
    ? new MailboxFault('passing', 'host', 'intake.not_secure')
    : unreachable()
}

const fail = (error: unknown): never => {
  throw faultOf(error)
}

const clientFor = async ({ host, port, user, password }: Account): Promise<ImapFlow> => {
  const address = await guardedHost(host, port).catch(fail)
  if (!address) {
    throw new MailboxFault('denied', 'host', 'intake.not_public')
  }
  const client = new ImapFlow({
    host: address,
    port,
    servername: isIP(host) ? undefined : host,
    ...(port === STARTTLS_PORT ? { secure: false, doSTARTTLS: true } : { secure: true }),
    tls: { rejectUnauthorized: true },
    auth: { user, pass: password },
    logger: false,
    disableAutoIdle: true,
    disableCompression: true,
    connectionTimeout: SILENCE_MS,
    greetingTimeout: SILENCE_MS,
    socketTimeout: SILENCE_MS,
    maxLineLength: MESSAGE_BYTES,
    maxLiteralSize: MESSAGE_BYTES,
    maxResponseSize: 2 * MESSAGE_BYTES,
  })
  // The call under way fails too, and that is where the fault is handled.
  return client.on('error', () => undefined)
}

const uidsAfter = async (client: ImapFlow, last: number, since: Date | null): Promise<number[]> => {
  // IMAP searches by whole days, in a zone of the server's choosing.
  const query = { uid: `${last + 1}:*`, ...(since && { since: after(since, -DAY) }) }
  const uids = await client.search(query, { uid: true }).catch(fail)
  if (!Array.isArray(uids)) {
    throw unreachable()
  }
  // A range that ends in * always holds the newest message, however old.
  return uids.filter((uid) => uid > last).sort((one, other) => one - other)
}

const read = async (client: ImapFlow, uid: number): Promise<StoredMessage | null> => {
  const wanted = { source: { maxLength: MESSAGE_BYTES }, internalDate: true }
  const message = await client.fetchOne(String(uid), wanted, { uid: true }).catch(fail)
  if (message && message.source) {
    return { source: message.source, received_at: new Date(message.internalDate ?? Date.now()) }
  }
  if (!client.usable) {
    throw unreachable()
  }
  return null
}

/** Signs in over verified TLS, and opens the folder so that nothing in it can change. The caller closes it. */
export const openFolder = async (account: Account): Promise<Folder> => {
  const client = await clientFor(account)
  const deadline = setTimeout(() => client.close(), SESSION_MS)
  const close = (): void => {
    clearTimeout(deadline)
    client.close()
  }
  try {
    await client.connect()
    const { uidValidity, uidNext } = await client.mailboxOpen(account.folder, { readOnly: true })
    // Some servers do not say which number comes next.
    const last_uid = uidNext ? uidNext - 1 : ((await uidsAfter(client, 0, null)).at(-1) ?? 0)
    return {
      uid_validity: String(uidValidity),
      last_uid,
      uidsAfter: (uid, since) => uidsAfter(client, uid, since),
      read: (uid) => read(client, uid),
      close,
    }
  } catch (error) {
    close()
    throw faultOf(error)
  }
}
