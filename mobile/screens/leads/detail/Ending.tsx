import { type Lead, leadApi, opportunityApi } from '@forecourt/contract'
import { STAGE_NAMES } from '@forecourt/rules'
import type { ComponentProps, ReactElement } from 'react'
import { Banner } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { t } from '@/lang/i18n'
import { LEAD_AREAS } from '@/services/LeadService'
import { currentLanguage } from '@/stores/session'
import type { Format } from '@/utils/format'
import { lostReasonText } from '../lostReasonText'

const wordsFor = (lead: Lead, format: Format): ComponentProps<typeof Banner> => {
  const stage = STAGE_NAMES[lead.stage][currentLanguage()]
  if (!lead.in_funnel) {
    return {
      tone: 'neutral',
      icon: 'account-outline',
      title: t('leads.pastCustomer'),
      message: t('leads.outsideFunnel'),
    }
  }
  if (lead.stage === 'lost') {
    return { tone: 'neutral', icon: 'close-circle-outline', title: stage, message: lostReasonText(lead.lost_reason) }
  }
  const title = lead.value_cents > 0 ? t('leads.wonFor', { price: format.money(lead.value_cents) }) : stage
  return {
    tone: 'success',
    icon: 'trophy-outline',
    title,
    message: lead.closed_at && format.instant(lead.closed_at, 'date'),
  }
}

/** Where a lead with no open opportunity stands, and the way to start one. */
const Ending = ({ lead }: { lead: Lead }): ReactElement => {
  const start = useWrite(opportunityApi.create, { once: true, refreshes: [leadApi, ...LEAD_AREAS] })
  const onPress = (): unknown => start.isPending || start.mutate({ params: { id: lead.id }, body: {} })

  return <Banner {...wordsFor(lead, useFormat())} action={{ label: t('leads.newOpportunity'), onPress }} />
}

export default Ending
