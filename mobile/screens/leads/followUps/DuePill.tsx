import type { Lead } from '@forecourt/contract'
import { isOverdue } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Pill } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import type { ShownTask } from './useTasks'

/** When a task is due, or how late it is. An after-sale task is never late. */
const DuePill = ({ lead, task }: { lead: Lead; task?: ShownTask }): ReactElement => {
  const format = useFormat()
  if (!task) {
    return <Pill label={t('followUps.none')} />
  }
  if (task.pending) {
    return <Pill icon="clock-outline" label={`${t('common.pending')} · ${format.when(task.at)}`} />
  }
  if (isOverdue({ ...lead, next_action_at: task.at }, format.now)) {
    return <Pill tone="danger" label={format.late(task.at)} />
  }
  return (
    <Pill tone={format.wallClock(task.at).date <= format.today ? 'warning' : 'info'} label={format.when(task.at)} />
  )
}

export default DuePill
