import type { ReactElement } from 'react'
import { t } from '@/lang/i18n'
import * as OutboxService from '@/services/OutboxService'
import type { OutboxEntry } from '@/stores/outbox'
import { confirmDiscard } from '@/utils/confirm'
import { toastError } from '@/utils/toast'
import Button from './Button'
import Row from './Row'

const askToDiscard = async (id: string): Promise<void> => {
  if (!(await confirmDiscard())) {
    return
  }
  const inTime = await OutboxService.withdraw(id)
  if (!inTime) {
    toastError(t('common.alreadySent'))
  }
}

/** Discards a queued write, or tries one that was refused again. */
const UnsentActions = ({ entry: { id, refusal } }: { entry: Pick<OutboxEntry, 'id' | 'refusal'> }): ReactElement => (
  <Row justify="flex-end">
    <Button small variant="dangerText" label={t('common.discard')} onPress={() => askToDiscard(id)} />
    {refusal && <Button small variant="tonal" label={t('common.retry')} onPress={() => OutboxService.retry(id)} />}
  </Row>
)

export default UnsentActions
