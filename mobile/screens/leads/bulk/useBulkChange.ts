import { type BulkAction, leadApi, leadBulkApi } from '@forecourt/contract'
import { useWrite } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { call } from '@/services/api'
import { refresh } from '@/services/cache'
import { LEAD_AREAS } from '@/services/LeadService'
import { toast, toastError } from '@/utils/toast'

/** Words what was done, given how many leads it was, as in "40 leads". */
export type Done = (leads: string) => string

interface BulkChanger {
  saving: boolean
  change: (action: BulkAction, done: Done) => Promise<void>
}

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ')

/** The bar that made the change has gone by the time that this is tapped, so it is no hook. */
const undo = async (id: string): Promise<void> => {
  try {
    const { left_alone: count, finished } = await call(leadBulkApi.undo, { params: { id } })
    const leftAlone = count > 0 && t('teamwork.leftAlone', { count })
    toast(sentences(t('teamwork.undone'), leftAlone, !finished && t('teamwork.goesOn')))
    void refresh(leadApi.list, ...LEAD_AREAS)
  } catch (error) {
    toastError(error)
  }
}

/** Changes the selected leads, and offers Undo. After a failure they stay selected. */
export const useBulkChange = (ids: ReadonlySet<string>, onChanged: () => void): BulkChanger => {
  const write = useWrite(leadBulkApi.change, { refreshes: [leadApi, ...LEAD_AREAS] })

  const change: BulkChanger['change'] = async (action, done) => {
    const result = await write.mutateAsync({ body: { ids: [...ids], ...action } }).catch(() => null)
    if (result) {
      const { id, count, skipped, finished } = result
      const message = sentences(
        count > 0 && done(t('teamwork.leadCount', { count })),
        skipped > 0 && t('teamwork.skipped', { count: skipped }),
        !finished && t('teamwork.goesOn'),
      )
      toast(message, count > 0 ? { label: t('common.undo'), onPress: () => void undo(id) } : undefined)
      onChanged()
    }
  }

  return { saving: write.isPending, change }
}
