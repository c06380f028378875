import { messageApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useRead } from '@/hooks/useApi'
import { type Addressee, useWaysByHand, type Way } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { draftKey, keepDraft, type MessageDraft, useMessageDrafts } from '@/stores/messageDrafts'
import { useMember } from '@/stores/session'
import { shareText } from '@/utils/sharing'
import { type Actions, MenuSheet } from './kit'

interface Props {
  title: string
  lead: Addressee
  text: string
  /** Other forms that it can take, such as a PDF. */
  extras?: Actions
  /** What the chat's draft gets, when that is not `text`. */
  inChat?: MessageDraft
  /** Called once the text has left by another app. */
  onSent?: () => void
  onClose: () => void
}

const labelOf = ({ via, name }: Way): string =>
  ({
    messaging: t('answers.sendBy', { way: name }),
    sms: t('conversations.sendSms'),
    email: t('conversations.sendEmail'),
  })[via]

/**
 * The ways to get a ready text to a customer; none sends it before the member has read it.
 * Mount it only while it is open.
 */
const TellSheet = ({ lead, text, inChat = { text }, extras = [], onSent, ...sheet }: Props): ReactElement => {
  const { id } = lead
  const navigation = useNavigation()
  const ways = useWaysByHand(lead)
  const key = draftKey(useMember().id, id)
  const hasChat = useRead(messageApi.conversations, { params: { id } }).data?.reachable

  const writeInChat = (): void => {
    const begun = useMessageDrafts.getState().drafts[key]
    keepDraft(key, {
      ...begun,
      ...inChat,
      text: begun?.text.includes(inChat.text) ? begun.text : [begun?.text, inChat.text].filter(Boolean).join('\n\n'),
    })
    navigation.navigate('Conversation', { leadId: id })
  }
  const sendBy = async (send: Way['send']): Promise<void> => {
    if (await send(text)) {
      onSent?.()
    }
  }
  const items: Actions = [
    hasChat && { icon: 'message-text-outline', label: t('conversations.sendInChat'), onPress: writeInChat },
    ...ways.map((way) => ({ icon: way.icon, label: labelOf(way), onPress: () => sendBy(way.send) })),
    { icon: 'share-variant-outline', label: t('conversations.shareText'), onPress: () => sendBy(shareText) },
    ...extras,
  ]
  return <MenuSheet {...sheet} visible items={items} />
}

export default TellSheet
