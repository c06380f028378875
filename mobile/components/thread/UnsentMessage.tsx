import type { NewMessage } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { UnsentActions } from '@/components/kit'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import type { OutboxEntry } from '@/stores/outbox'
import Bubble from './Bubble'

/** A message that is still on this device. */
const UnsentMessage = ({ entry: { id, payload, refusal } }: { entry: OutboxEntry<NewMessage> }): ReactElement => {
  const waiting = t(useOnline() ? 'conversations.sending' : 'common.pending')
  return (
    <Bubble
      ours
      body={payload.body}
      caption={refusal ? t('conversations.notSent', { reason: refusal.message }) : waiting}
      failed={Boolean(refusal)}
    >
      {refusal && <UnsentActions entry={{ id, refusal }} />}
    </Bubble>
  )
}

export default UnsentMessage
