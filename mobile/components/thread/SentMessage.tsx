import { type Message, messageApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { useMember } from '@/stores/session'
import Bubble from './Bubble'

/** A message that the server has. One that leaves by the messaging channel may still be on its way, or have failed. */
const SentMessage = ({ message }: { message: Message }): ReactElement => {
  const { id, state, error: reason } = message
  const member = useMember()
  const format = useFormat()
  const retry = useWrite(messageApi.retry)
  const sender = message.sender_kind === 'bot' ? t('conversations.bot') : message.sender
  const caption = {
    sent: `${message.sender_member_id === member.id ? t('common.you') : sender} · ${format.when(message.sent_at)}`,
    sending: reason ? t('conversations.willRetry', { reason }) : t('conversations.sending'),
    failed: t('conversations.notSent', { reason: reason ?? '' }),
  }[state]

  return (
    <Bubble
      ours={message.sender_business_id === member.business_id}
      body={message.body}
      caption={caption}
      failed={state === 'failed'}
    >
      {state === 'failed' && message.conversation_id !== null && (
        <Button
          small
          variant="tonal"
          label={t('common.retry')}
          loading={retry.isPending}
          onPress={() => retry.mutate({ params: { id } })}
        />
      )}
    </Bubble>
  )
}

export default SentMessage
