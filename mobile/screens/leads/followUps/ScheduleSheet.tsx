import type { Lead } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Sheet, TextField } from '@/components/kit'
import { t } from '@/lang/i18n'
import { newTask } from '@/services/followUpOutbox'
import { useTaskChange } from './useTaskChange'
import type { ShownTask } from './useTasks'
import WhenChoices from './WhenChoices'

interface Props {
  lead: Lead
  /** The task to snooze. Without it, one is added. */
  task?: ShownTask
  onClose: () => void
  /** Called after a save, once the sheet has closed. */
  onSaved?: () => void
}

/** Gives a lead a task, or snoozes one. */
const ScheduleSheet = ({ lead, task, onClose, onSaved }: Props): ReactElement => {
  const { saving, save } = useTaskChange(lead, onClose, onSaved)
  const [note, setNote] = useState(task?.note ?? '')
  const reworded = note !== (task?.note ?? '')

  const schedule = (at: string): Promise<void> => {
    // Sending Forecourt's own words back would fix them in this reader's language.
    const body = newTask(at, reworded ? note : undefined)
    return save([task ? { action: 'snooze', body: { ...body, task_id: task.id } } : { action: 'add', body }], at)
  }

  return (
    <Sheet visible title={t('followUps.scheduleName', { name: lead.name })} unsaved={reworded} onClose={onClose}>
      <TextField
        optional
        label={t('followUps.what')}
        placeholder={t('followUps.whatExample')}
        maxLength={500}
        value={note}
        onChange={setNote}
      />
      <WhenChoices current={task?.at} busy={saving} onChoose={schedule} />
    </Sheet>
  )
}

export default ScheduleSheet
