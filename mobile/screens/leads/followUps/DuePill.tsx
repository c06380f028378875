import type { Lead } from '@forecourt/contract'
import { isOverdue } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Pill } from '@/components/kit'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

/** When an open lead's next step is, or how late. */
const DuePill = ({ lead }: { lead: Lead }): ReactElement => {
  const format = useFormat()
  const at = lead.next_action_at
  if (!at) {
    return <Pill label={t('followUps.none')} />
  }
  return isOverdue(lead, format.now) ? (
    <Pill tone="danger" label={format.late(at)} />
  ) : (
    <Pill tone={format.wallClock(at).date === format.today ? 'warning' : 'info'} label={format.when(at)} />
  )
}

export default DuePill
