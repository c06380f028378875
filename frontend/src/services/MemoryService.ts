import type { Site } from '@/context/site'

const MOST_CONVERSATIONS = 10

/** For as long as the tab is open, or until the visitor clears the browser. */
type StorageName = 'sessionStorage' | 'localStorage'

export interface KeptConversation {
  token: string
  /** The car that it is about, or ''. */
  subject: string
  started_at: string
}

/**
 * A browser that blocks site data throws at any touch of its storage; those values are kept here,
 * until the page closes.
 */
const unstored = new Map<string, unknown>()

const keyOf = ({ id }: Site, name: string): string => `forecourt ${id} ${name}`

/** What this browser keeps for a site under a name. */
export const recall = <Value>(site: Site, name: string, storage: StorageName = 'sessionStorage'): Value | null => {
  const key = keyOf(site, name)
  try {
    return unstored.has(key) ? (unstored.get(key) as Value) : JSON.parse(window[storage].getItem(key) ?? 'null')
  } catch {
    return null
  }
}

/** Keeps a value for a site; null forgets it. */
export const keep = (site: Site, name: string, value: unknown, storage: StorageName = 'sessionStorage'): void => {
  const key = keyOf(site, name)
  try {
    window[storage].setItem(key, JSON.stringify(value))
    unstored.delete(key)
  } catch {
    unstored.set(key, value)
  }
}

/** The conversations that this browser started, newest first. */
export const conversations = (site: Site): KeptConversation[] =>
  recall<KeptConversation[]>(site, 'conversations', 'localStorage') ?? []

/** Forgets a conversation's token. */
export const dropConversation = (site: Site, token: string): void =>
  keep(
    site,
    'conversations',
    conversations(site).filter((kept) => kept.token !== token),
    'localStorage',
  )

/** Keeps a conversation's token, which is the only way back to it. */
export const keepConversation = (site: Site, conversation: KeptConversation): void => {
  dropConversation(site, conversation.token)
  keep(site, 'conversations', [conversation, ...conversations(site)].slice(0, MOST_CONVERSATIONS), 'localStorage')
}
