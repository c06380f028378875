import type { Lead } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { useLiveEvent } from '@/hooks/useLiveEvent'
import { dial } from '@/utils/links'
import { useStageMoves } from '../stages/useStageMoves'
import OutcomeSheet from './OutcomeSheet'
import ScheduleSheet from './ScheduleSheet'

export interface FollowUpActions {
  /** Opens the dialler, with the question of how it went waiting behind it. */
  call: (lead: Lead, phone?: string) => void
  /** For a call that was made some other way. */
  logCall: (lead: Lead) => void
  finish: (lead: Lead) => void
  schedule: (lead: Lead) => void
  /** To be drawn once by the screen, since the row that opened one may leave its list. */
  sheets: ReactElement
}

/** All that can be done about a lead's next step. */
export const useFollowUpActions = (): FollowUpActions => {
  const [open, setOpen] = useState<{ lead: Lead; kind: 'call' | 'follow_up' | 'schedule' }>()
  const stages = useStageMoves()
  const close = (): void => setOpen(undefined)
  useLiveEvent('lead.removed', ({ id }) => id === open?.lead.id && close())

  return {
    call: (lead, phone = lead.phone) => {
      setOpen({ lead, kind: 'call' })
      void dial(phone)
    },
    logCall: (lead) => setOpen({ lead, kind: 'call' }),
    finish: (lead) => setOpen({ lead, kind: 'follow_up' }),
    schedule: (lead) => setOpen({ lead, kind: 'schedule' }),
    sheets: (
      <>
        {open?.kind === 'schedule' && <ScheduleSheet lead={open.lead} onClose={close} />}
        {open && open.kind !== 'schedule' && (
          <OutcomeSheet
            lead={open.lead}
            kind={open.kind}
            onClose={close}
            onLost={() => stages.move(open.lead, 'lost')}
          />
        )}
        {stages.sheets}
      </>
    ),
  }
}
