import type { Lead } from '@forecourt/contract'
import { useState } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { useScreenKey } from '@/hooks/useSaving'
import { t } from '@/lang/i18n'
import { changeTo, followUpOutbox, type TaskChange } from '@/services/followUpOutbox'
import { whileSaving } from '@/stores/saves'
import { toast, toastError } from '@/utils/toast'

interface TaskChanger {
  saving: boolean
  /** Several changes are sent in order. `nextAt` is the next step's time, for the toast. */
  save: (changes: TaskChange[], nextAt?: string) => Promise<void>
}

/** Queues what a sheet decided about a lead's tasks, and closes it. A quick refusal leaves the sheet as typed. */
export const useTaskChange = (
  lead: Pick<Lead, 'id' | 'name'>,
  onClose: () => void,
  onSaved?: () => void,
): TaskChanger => {
  const format = useFormat()
  const screenKey = useScreenKey()
  const [saving, setSaving] = useState(false)

  const save: TaskChanger['save'] = async (changes, nextAt) => {
    const submitAll = () => Promise.all(changes.map((change) => followUpOutbox.submit(changeTo(lead, change))))
    const saved = nextAt ? t('followUps.scheduled', { when: format.when(nextAt) }) : t('common.saved')
    setSaving(true)
    try {
      const submitted = await whileSaving(screenKey, submitAll)
      onClose()
      toast(submitted.every(({ sent }) => sent) ? saved : t('common.savedOnDevice'))
      onSaved?.()
    } catch (error) {
      toastError(error)
    } finally {
      setSaving(false)
    }
  }

  return { saving, save }
}
