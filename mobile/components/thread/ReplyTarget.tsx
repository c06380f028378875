import type { Conversation } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, OptionSheet, Row, Stack, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { detailOf, nameOf } from './conversationText'

interface Props {
  conversations: Conversation[]
  target: Conversation
  onChange: (id: string) => void
}

/** Says which of a lead's conversations a reply goes to, and changes it when there are several. */
const ReplyTarget = ({ conversations, target, onChange }: Props): ReactElement => {
  const format = useFormat()
  const [choosing, setChoosing] = useState(false)
  return (
    <Row>
      <Stack flex gap="none">
        <Text variant="label" numberOfLines={1}>
          {t('conversations.replyTo', { where: nameOf(target) })}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {detailOf(target, format)}
        </Text>
      </Stack>
      {conversations.length > 1 && (
        <Button small variant="tonal" label={t('conversations.change')} onPress={() => setChoosing(true)} />
      )}
      <OptionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('conversations.chooseConversation')}
        options={conversations.map((conversation) => ({
          value: conversation.id,
          label: nameOf(conversation),
          detail: detailOf(conversation, format),
        }))}
        value={target.id}
        onChange={onChange}
      />
    </Row>
  )
}

export default ReplyTarget
