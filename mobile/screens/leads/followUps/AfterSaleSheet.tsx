import { followUpPlanApi, type Lead, leadApi } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Choices, QueryView, Sheet, SwitchField, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { useFormat } from '@/hooks/useFormat'
import { useLeadWrite } from '@/hooks/useLead'
import { t } from '@/lang/i18n'
import { toast } from '@/utils/toast'

/** Starts an after-sale plan, with the steps that the seller keeps. Mount it only while it is open. */
const AfterSaleSheet = ({ lead, onClose }: { lead: Lead; onClose: () => void }): ReactElement => {
  const format = useFormat()
  const allPlans = useRead(followUpPlanApi.list)
  const start = useLeadWrite(leadApi.startPlan)
  const [chosenId, setChosenId] = useState(lead.plan_id)
  const [skipped, setSkipped] = useState<number[]>([])
  const plans = allPlans.data?.items.filter(({ kind }) => kind === 'after_sale') ?? []
  const plan = plans.find(({ id }) => id === chosenId) ?? plans[0]
  const count = (plan?.steps.length ?? 0) - skipped.length

  const choosePlan = (id: string): void => {
    setChosenId(id)
    setSkipped([])
  }
  const chooseStep = (place: number, wanted: boolean): void =>
    setSkipped(wanted ? skipped.filter((other) => other !== place) : [...skipped, place])
  const onSuccess = (): void => {
    onClose()
    toast(t('common.saved'))
  }
  const add = (plan_id: string): void =>
    start.mutate({ params: { id: lead.id }, body: { plan_id, skipped_steps: skipped } }, { onSuccess })

  const footer = plan && (
    <Button
      label={t('followUps.addTasks', { count })}
      disabled={count === 0}
      loading={start.isPending}
      onPress={() => add(plan.id)}
    />
  )
  return (
    <Sheet visible title={t('followUps.afterSaleSteps')} onClose={onClose} footer={footer}>
      {plans.length > 1 && (
        <Choices
          label={t('teamwork.plan')}
          options={plans.map(({ id, name }) => ({ value: id, label: name }))}
          value={plan?.id}
          onChange={choosePlan}
        />
      )}
      {plan?.steps.map(({ note, at }, place) => (
        <SwitchField
          key={place}
          label={note}
          hint={format.instant(at, 'date')}
          value={!skipped.includes(place)}
          onChange={(wanted) => chooseStep(place, wanted)}
        />
      ))}
      <QueryView query={allPlans}>
        {() => <Text variant="caption">{t(plan ? 'followUps.afterSaleHint' : 'teamwork.noAfterSalePlan')}</Text>}
      </QueryView>
    </Sheet>
  )
}

export default AfterSaleSheet
