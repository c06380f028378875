import { messageApi } from '@forecourt/contract'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useRead } from '@/hooks/useApi'
import { type Addressee, useWaysByHand, type Way } from '@/hooks/useWaysByHand'
import { t } from '@/lang/i18n'
import { draftKey, keepDraft, useMessageDrafts } from '@/stores/messageDrafts'
import { useMember } from '@/stores/session'
import { shareText } from '@/utils/sharing'
import { type Actions, MenuSheet } from './kit'

interface Props {
  title: string
  lead: Addressee
  text: string
  /** Other forms that it can take, such as a PDF. */
  extras?: Actions
  onClose: () => void
}

const labelOf = ({ via, name }: Way): string =>
  ({
    messaging: t('answers.sendBy', { way: name }),
    sms: t('conversations.sendSms'),
    email: t('conversations.sendEmail'),
  })[via]

/** The ways to get a ready text to a customer; none sends it before the member has read it. Mount it only while it is open. */
const TellSheet = ({ lead, text, extras = [], ...sheet }: Props): ReactElement => {
  const { id } = lead
  const navigation = useNavigation()
  const ways = useWaysByHand(lead)
  const key = draftKey(useMember().id, id)
  const hasChat = useRead(messageApi.conversations, { params: { id } }).data?.reachable

  const writeInChat = (): void => {
    const begun = useMessageDrafts.getState().drafts[key]
    keepDraft(key, {
      ...begun,
      text: begun?.text.includes(text) ? begun.text : [begun?.text, text].filter(Boolean).join('\n\n'),
    })
    navigation.navigate('Conversation', { leadId: id })
  }
  const items: Actions = [
    hasChat && { icon: 'message-text-outline', label: t('conversations.sendInChat'), onPress: writeInChat },
    ...ways.map((way) => ({ icon: way.icon, label: labelOf(way), onPress: () => way.send(text) })),
    { icon: 'share-variant-outline', label: t('conversations.shareText'), onPress: () => shareText(text) },
    ...extras,
  ]
  return <MenuSheet {...sheet} visible items={items} />
}

export default TellSheet
