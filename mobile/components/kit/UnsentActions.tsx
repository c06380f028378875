import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import * as OutboxService from '@/services/OutboxService'
import type { OutboxEntry } from '@/stores/outbox'
import { confirmDiscard } from '@/utils/confirm'
import Button from './Button'
import Row from './Row'

/** Discards a queued write, or tries one that was refused again. */
const UnsentActions = ({ entry: { id, refusal } }: { entry: Pick<OutboxEntry, 'id' | 'refusal'> }): ReactElement => (
  <Row justify="flex-end">
    <Button
      small
      variant="dangerText"
      label={t('common.discard')}
      onPress={async () => (await confirmDiscard()) && OutboxService.discard(id)}
    />
    {refusal && <Button small variant="tonal" label={t('common.retry')} onPress={() => OutboxService.retry(id)} />}
  </Row>
)

export default UnsentActions
