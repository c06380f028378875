import type { NewMessage } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button } from '@/components/kit'
import { useOnline } from '@/hooks/useOnline'
import { t } from '@/lang/i18n'
import * as OutboxService from '@/services/OutboxService'
import type { OutboxEntry } from '@/stores/outbox'
import { confirmDiscard } from '@/utils/confirm'
import Bubble from './Bubble'

/** A message that is still on this device. */
const UnsentMessage = ({ entry: { id, payload, refusal } }: { entry: OutboxEntry<NewMessage> }): ReactElement => {
  const waiting = t(useOnline() ? 'conversations.sending' : 'common.pending')
  return (
    <Bubble ours body={payload.body} caption={refusal ? t('conversations.notSent', { reason: refusal.message }) : waiting} failed={Boolean(refusal)}>
      {refusal && (
        <>
          <Button small variant="dangerText" label={t('common.discard')} onPress={async () => await confirmDiscard() && OutboxService.discard(id)} />
          <Button small variant="tonal" label={t('common.retry')} onPress={() => OutboxService.retry(id)} />
        </>
      )}
    </Bubble>
  )
}

export default UnsentMessage
