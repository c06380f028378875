import { type Conversation, LONGEST_MESSAGE, type Message } from '@forecourt/contract'
import { type ReactElement, use, useState } from 'react'
import { Platform, StyleSheet, type TextInputProps } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { BottomRoom, IconButton, InputBox, Row, Stack } from '@/components/kit'
import { colors, sizes, space } from '@/config/theme'
import { useIsDesk } from '@/hooks/useIsDesk'
import { t } from '@/lang/i18n'
import { messageOutbox } from '@/services/messageOutbox'
import { draftKey, keepDraft, useMessageDrafts } from '@/stores/messageDrafts'
import { useMember } from '@/stores/session'
import ReplyTarget from './ReplyTarget'

const TALLEST = 130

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
  const [textHeight, setTextHeight] = useState<number>(sizes.touch)
  const keyboardOpen = useKeyboardState(({ isVisible }) => isVisible)
  const homeBar = use(BottomRoom)
  const desk = useIsDesk()

  const text = draft?.text ?? ''
  const target = conversations.find(({ id }) => id === (draft?.conversationId ?? chosenId)) ?? conversations[0]

  const choose = (conversationId: string): void => {
    setChosenId(conversationId)
    keepDraft(key, { text, conversationId })
  }

  const send = (): void => {
    if (text.trim()) {
      messageOutbox.add({ ...thread, body: text.trim(), conversation_id: target?.id })
      keepDraft(key, { text: '' })
      setTextHeight(sizes.touch)
      onSent()
    }
  }

  // A phone's field grows by itself, and a browser's does not.
  const inBrowser: TextInputProps = {
    numberOfLines: 1,
    style: { height: text ? Math.min(textHeight, TALLEST) : sizes.touch },
    onContentSizeChange: ({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height),
    onKeyPress: (event) => {
      const { key: pressed, shiftKey, isComposing } = event.nativeEvent as { key: string, shiftKey?: boolean, isComposing?: boolean }
      if (desk && pressed === 'Enter' && !shiftKey && !isComposing) {
        event.preventDefault()
        send()
      }
    },
  }

  return (
    <Stack gap="sm" style={[styles.composer, { paddingBottom: space.md + (keyboardOpen ? 0 : homeBar) }]}>
      {target && <ReplyTarget conversations={conversations} target={target} onChange={choose} />}
      <Row align="flex-end">
        <Stack flex>
          <InputBox
            small
            multiline
            label={t('conversations.write')}
            placeholder={t('conversations.write')}
            maxLength={LONGEST_MESSAGE}
            value={text}
            onChangeText={(typed) => keepDraft(key, { text: typed, conversationId: target?.id })}
            style={styles.input}
            {...(Platform.OS === 'web' && inBrowser)}
          />
        </Stack>
        <IconButton variant="primary" icon="send" label={t('conversations.send')} disabled={!text.trim()} onPress={send} />
      </Row>
    </Stack>
  )
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: space.md, paddingTop: space.sm, backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  input: { maxHeight: TALLEST },
})

export default Composer
