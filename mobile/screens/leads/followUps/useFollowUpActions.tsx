import type { Lead } from '@forecourt/contract'
import { isBeingWorked } from '@forecourt/rules'
import { type ReactElement, useState } from 'react'
import { useFormat } from '@/hooks/useFormat'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { dial } from '@/utils/links'
import { mayCall } from '@/utils/mayCall'
import { useStageMoves } from '../stages/useStageMoves'
import OutcomeSheet from './OutcomeSheet'
import ScheduleSheet from './ScheduleSheet'
import type { ShownTask } from './useTasks'

export interface FollowUpActions {
  /** Opens the dialler. The question of how the call went is waiting on the seller's return. */
  call: (lead: Lead, nextTask?: ShownTask, phone?: string) => void
  /** For a call that was made some other way. */
  logCall: (lead: Lead, nextTask?: ShownTask) => void
  finish: (lead: Lead, task: ShownTask) => void
  /** Snoozes the task, or adds one when none is given. */
  schedule: (lead: Lead, task?: ShownTask) => void
  /** To be drawn once by the screen, since the row that opened one may leave its list. */
  sheets: ReactElement
}

/** All that can be done about a lead's tasks. `onSaved` follows each task that is finished or given a time. */
export const useFollowUpActions = (onSaved?: () => void): FollowUpActions => {
  const format = useFormat()
  const [open, setOpen] = useState<{ lead: Lead; task?: ShownTask; kind: 'call' | 'follow_up' | 'schedule' }>()
  const stages = useStageMoves()
  const close = (): void => setOpen(undefined)

  // After a merge the sheet stays as typed, since the server takes the old id to mean the merged lead.
  useLiveEvent('lead.removed', ({ id, merged_into }) => id === open?.lead.id && !merged_into && close())

  const logCall: FollowUpActions['logCall'] = (lead, nextTask) => {
    // A call to a buyer today must not tick off next year's anniversary.
    const isDue = nextTask !== undefined && format.wallClock(nextTask.at).date <= format.today
    setOpen({ lead, task: isBeingWorked(lead) || isDue ? nextTask : undefined, kind: 'call' })
  }

  return {
    call: async (lead, nextTask, phone = lead.phone) => {
      if (await mayCall(lead)) {
        logCall(lead, nextTask)
        void dial(phone)
      }
    },
    logCall,
    finish: (lead, task) => setOpen({ lead, task, kind: 'follow_up' }),
    schedule: (lead, task) => setOpen({ lead, task, kind: 'schedule' }),
    sheets: (
      <>
        {open?.kind === 'schedule' && (
          <ScheduleSheet lead={open.lead} task={open.task} onClose={close} onSaved={onSaved} />
        )}
        {open && open.kind !== 'schedule' && (
          <OutcomeSheet
            lead={open.lead}
            task={open.task}
            kind={open.kind}
            onClose={close}
            onSaved={onSaved}
            onLost={() => stages.move(open.lead, 'lost')}
          />
        )}
        {stages.sheets}
      </>
    ),
  }
}
