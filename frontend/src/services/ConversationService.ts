import { type Contact, conversationApi, type VisitorMessage } from '@forecourt/contract'
import type { Site } from '@/context/site'
import { call } from './api'
import * as MemoryService from './MemoryService'

/** Sends an enquiry, and keeps its conversation in this browser. */
export const start = async (site: Site, body: Contact, subject: string): Promise<void> => {
  const { conversation_token: token } = await call<typeof conversationApi.contact>(
    site.store,
    conversationApi.contact,
    { body },
  )
  MemoryService.keepConversation(site, { token, subject, started_at: new Date().toISOString() })
}

/** A conversation's messages, oldest first. */
export const read = async ({ store }: Site, token: string): Promise<VisitorMessage[]> =>
  (await call<typeof conversationApi.read>(store, conversationApi.read, { token })).items

/** Writes in a conversation, once for a `client_id`. */
export const write = ({ store }: Site, token: string, body: string, client_id: string): Promise<VisitorMessage> =>
  call<typeof conversationApi.write>(store, conversationApi.write, { token, body: { body, client_id } })
