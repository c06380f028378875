import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { deviceStorage } from './deviceStorage'

/** A message that is being typed. */
export interface MessageDraft {
  text: string
  /** Fixed by the first letter, so that a message from elsewhere cannot redirect a reply half written. */
  conversationId?: string
  /** The proposal that it holds, which counts as shared once the draft is sent. */
  proposalId?: string
}

/** Drafts by member and thread. They outlive the screen and a restart. */
export const useMessageDrafts = create<{ drafts: Record<string, MessageDraft> }>()(
  persist(() => ({ drafts: {} }), { name: 'forecourt.messageDrafts', storage: deviceStorage() }),
)

/** Where a member's draft in a thread is kept. */
export const draftKey = (memberId: string, threadId: string): string => `${memberId} ${threadId}`

/** Keeps a draft; an empty one is dropped. */
export const keepDraft = (key: string, draft: MessageDraft): void => {
  useMessageDrafts.setState(({ drafts: { [key]: _earlier, ...others } }) => ({
    drafts: draft.text ? { ...others, [key]: draft } : others,
  }))
}

/** Drops a member's draft in a thread. */
export const dropDraft = (memberId: string, threadId: string): void =>
  keepDraft(draftKey(memberId, threadId), { text: '' })

/** The threads in which a member has a draft. */
export const draftedThreads = (memberId: string): string[] => {
  const prefix = draftKey(memberId, '')
  const keys = Object.keys(useMessageDrafts.getState().drafts)
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length))
}
