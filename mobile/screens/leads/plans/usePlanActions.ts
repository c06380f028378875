import { followUpPlanApi, type Lead, leadApi } from '@forecourt/contract'
import { isBeingWorked } from '@forecourt/rules'
import type { Action } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useLeadWrite } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

/** For the plus on a lead: one tap starts any plan that fits an open lead, or stops the one under way. */
export const usePlanActions = (lead: Lead): Action[] => {
  const params = { id: lead.id }
  const mayStart = isBeingWorked(lead) && !lead.do_not_contact
  const plans = useRead(followUpPlanApi.list, {}, { enabled: mayStart }).data?.items ?? []
  const start = useLeadWrite(leadApi.startPlan)
  const stop = useLeadWrite(leadApi.stopPlan)

  const starts = plans
    .filter(({ id, kind }) => mayStart && kind === 'open' && id !== lead.plan_id)
    .map(({ id, name }): Action => ({
      icon: 'playlist-play',
      label: t('teamwork.startPlan', { name }),
      onPress: () =>
        start.mutate({ params, body: { plan_id: id } }, { onSuccess: () => toast(t('teamwork.planStarted')) }),
    }))
  const stopping: Action = {
    icon: 'playlist-remove',
    label: t('teamwork.stopPlan'),
    onPress: () => stop.mutate({ params }, { onSuccess: () => toast(t('teamwork.planStopped')) }),
  }
  return lead.plan_id ? [...starts, stopping] : starts
}
