import type { ReactElement } from 'react'
import { Button, Pill, Row, Text } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { UnsentNote } from '@/services/noteOutbox'
import * as OutboxService from '@/services/OutboxService'
import type { OutboxEntry } from '@/stores/outbox'
import { confirmDiscard } from '@/utils/confirm'
import Entry from './Entry'

/** A note that the server does not have yet, or would not take. */
const UnsentEntry = ({ entry: { id, payload, refusal } }: { entry: OutboxEntry<UnsentNote> }): ReactElement => (
  <Entry
    kind={payload.kind}
    body={payload.body}
    byline={`${t('common.you')} · ${useFormat().ago(payload.written_at)}`}
    badge={refusal ? <Pill tone="danger" label={t('leads.notAccepted')} /> : <Pill icon="clock-outline" label={t('common.pending')} />}
  >
    {refusal && (
      <>
        <Text variant="caption" color="error">{refusal.message}</Text>
        <Row>
          <Button small variant="tonal" label={t('common.retry')} onPress={() => OutboxService.retry(id)} />
          <Button small variant="dangerText" label={t('common.discard')} onPress={async () => await confirmDiscard() && OutboxService.discard(id)} />
        </Row>
      </>
    )}
  </Entry>
)

export default UnsentEntry
