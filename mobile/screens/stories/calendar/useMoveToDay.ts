import { type Story, storyApi } from '@forecourt/contract'
import { instantAt } from '@forecourt/rules'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

/** Moves a Story, on all its channels, to its own time of day on another date, and offers Undo. */
export const useMoveToDay = (): ((story: Story, date: string) => void) => {
  const format = useFormat()
  const { mutate } = useWrite(storyApi.change)
  return ({ id, scheduled_at: before }, date) => {
    const was = format.wallClock(before)
    if (was.date === date) {
      return
    }
    const at = instantAt({ date, time: was.time }, format.zone)
    const undo = { label: t('common.undo'), onPress: () => mutate({ params: { id }, body: { scheduled_at: before } }) }
    mutate(
      { params: { id }, body: { scheduled_at: at.toISOString() } },
      { onSuccess: () => toast(t('planning.moved', { when: format.when(at) }), undo) },
    )
  }
}
