import type { Lead } from '@forecourt/contract'
import { isBeingWorked, quietDays } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { Text } from '@/components/kit'
import NoContactPill from '@/components/NoContactPill'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'

/** Do not contact, or else for how long an open lead has been quiet. Most leads show neither. */
const LeadMarks = ({ lead }: { lead: Lead }): ReactElement | null => {
  const format = useFormat()
  if (lead.do_not_contact) {
    return <NoContactPill />
  }
  const count = isBeingWorked(lead) ? quietDays(new Date(lead.quiet_since), format.now) : null
  return count === null ? null : <Text variant="caption">{t('teamwork.quietFor', { count })}</Text>
}

export default LeadMarks
