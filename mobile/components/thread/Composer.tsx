import { type Conversation, type Lead, LONGEST_MESSAGE, type Message } from '@forecourt/contract'
import { type ReactElement, use, useState } from 'react'
import { StyleSheet } from 'react-native'
import { BottomRoom, MessageBox, Row, Stack, Text, useKeyboardShown } from '@/components/kit'
import { colors, space } from '@/config/theme'
import { useWaysByHand, type Way } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { messageOutbox } from '@/services/messageOutbox'
import { sharedProposalOutbox } from '@/services/proposalOutbox'
import { draftKey, keepDraft, useMessageDrafts } from '@/stores/messageDrafts'
import { useMember } from '@/stores/session'
import ReplyChips from './ReplyChips'
import ReplyTarget from './ReplyTarget'

interface Props extends Pick<Message, 'thread_kind' | 'thread_id'> {
  /** Absent for a partnership. */
  lead?: Lead
  /** A lead's, the customer's latest first; none for a partnership. */
  conversations: Conversation[]
  /** The customer has no chat, so Send opens another app. */
  byHand?: boolean
  onSent?: () => void
}

/** Where a message is written, and to whom it goes. */
const Composer = ({ lead, conversations, byHand, onSent, ...thread }: Props): ReactElement | null => {
  const key = draftKey(useMember().id, thread.thread_id)
  const draft = useMessageDrafts(({ drafts }) => drafts[key])
  const [chosenId, setChosenId] = useState<string>()
  const keyboardOpen = useKeyboardShown()
  const homeBar = use(BottomRoom)
  const ways = useWaysByHand(lead)
  const mainWay = byHand ? ways[0] : undefined

  const text = draft?.text ?? ''
  const target = conversations.find(({ id }) => id === (draft?.conversationId ?? chosenId)) ?? conversations[0]

  const choose = (conversationId: string): void => {
    setChosenId(conversationId)
    keepDraft(key, { ...draft, text, conversationId })
  }

  const write = (typed: string): void => keepDraft(key, { ...draft, text: typed, conversationId: target?.id })

  const finishDraft = (): void => {
    if (draft?.proposalId) {
      sharedProposalOutbox.add({ leadId: thread.thread_id, proposalId: draft.proposalId })
    }
    write('')
  }

  const sendInChat = (): void => {
    messageOutbox.add({
      ...thread,
      body: text.trim(),
      conversation_id: target?.id,
      marks_contacted: thread.thread_kind === 'lead',
    })
    finishDraft()
    onSent?.()
  }

  const sendBy = async (way: Way): Promise<void> => {
    if (await way.send(text.trim())) {
      finishDraft()
    }
  }

  if (byHand && !mainWay) {
    return null
  }
  return (
    <Stack gap="sm" style={[styles.composer, { paddingBottom: space.md + (keyboardOpen ? 0 : homeBar) }]}>
      {target && <ReplyTarget conversations={conversations} target={target} onChange={choose} />}
      {mainWay && <Text variant="caption">{t('answers.byHandOnly', { way: mainWay.name })}</Text>}
      {lead && (
        <ReplyChips
          name={lead.name}
          car={(target?.vehicle ?? lead.vehicles[0])?.title}
          text={text}
          onChange={write}
          ways={ways.filter((way) => way !== mainWay)}
          onSendBy={sendBy}
        />
      )}
      <Row>
        <MessageBox
          label={t('conversations.write')}
          sendLabel={mainWay ? t('answers.sendBy', { way: mainWay.name }) : t('conversations.send')}
          maxLength={LONGEST_MESSAGE}
          value={text}
          onChange={write}
          onSend={mainWay ? () => void sendBy(mainWay) : sendInChat}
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
