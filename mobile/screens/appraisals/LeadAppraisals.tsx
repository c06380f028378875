import { appraisalApi } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Section } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import AppraisalCard from './AppraisalCard'

/** The cars that a lead has offered; nothing when there are none. */
const LeadAppraisals = ({ leadId }: { leadId: string }): ReactElement | null => {
  const appraisals = useRead(appraisalApi.list, { query: { lead_id: leadId } }).data?.items ?? []
  return appraisals.length === 0 ? null : (
    <Section title={t('common.appraisals')}>
      {appraisals.map((appraisal) => (
        <AppraisalCard key={appraisal.id} appraisal={appraisal} onLead />
      ))}
    </Section>
  )
}

export default LeadAppraisals
