import { type Conversation, LONGEST_MESSAGE, type Message } from '@forecourt/contract'
import { type ReactElement, use, useState } from 'react'
import { StyleSheet } from 'react-native'
import { BottomRoom, MessageBox, Row, Stack, useKeyboardShown } from '@/components/kit'
import { colors, space } from '@/config/theme'
import { t } from '@/lang/i18n'
import { messageOutbox } from '@/services/messageOutbox'
import { draftKey, keepDraft, useMessageDrafts } from '@/stores/messageDrafts'
import { useMember } from '@/stores/session'
import ReplyTarget from './ReplyTarget'

interface Props extends Pick<Message, 'thread_kind' | 'thread_id'> {
  /** A lead's, the customer's latest first; none for a partnership. */
  conversations: Conversation[]
  onSent: () => void
}

/** Where a message is written, and to whom it goes. */
const Composer = ({ conversations, onSent, ...thread }: Props): ReactElement => {
  const key = draftKey(useMember().id, thread.thread_id)
  const draft = useMessageDrafts(({ drafts }) => drafts[key])
  const [chosenId, setChosenId] = useState<string>()
  const keyboardOpen = useKeyboardShown()
  const homeBar = use(BottomRoom)

  const text = draft?.text ?? ''
  const target = conversations.find(({ id }) => id === (draft?.conversationId ?? chosenId)) ?? conversations[0]

  const choose = (conversationId: string): void => {
    setChosenId(conversationId)
    keepDraft(key, { text, conversationId })
  }

  const send = (): void => {
    const marks_contacted = thread.thread_kind === 'lead'
    messageOutbox.add({ ...thread, body: text.trim(), conversation_id: target?.id, marks_contacted })
    keepDraft(key, { text: '' })
    onSent()
  }

  return (
    <Stack gap="sm" style={[styles.composer, { paddingBottom: space.md + (keyboardOpen ? 0 : homeBar) }]}>
      {target && <ReplyTarget conversations={conversations} target={target} onChange={choose} />}
      <Row>
        <MessageBox
          label={t('conversations.write')}
          sendLabel={t('conversations.send')}
          maxLength={LONGEST_MESSAGE}
          value={text}
          onChange={(typed) => keepDraft(key, { text: typed, conversationId: target?.id })}
          onSend={send}
        />
      </Row>
    </Stack>
  )
}

const styles = StyleSheet.create({
  composer: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
})

export default Composer
