import { type FollowUpPlan, followUpPlanApi, MOST_PLANS } from '@forecourt/contract'
import { type ReactElement, useState } from 'react'
import { Button, Card, ListRow, Pill, QueryView, Screen, Text } from '@/components/kit'
import { useRead } from '@/hooks/useApi'
import { t } from '@/lang/i18n'
import { useIsOwner } from '@/stores/session'
import PlanSheet from './PlanSheet'

const summaryOf = ({ kind, steps }: FollowUpPlan): string =>
  `${t(`teamwork.${kind}`)} · ${t('teamwork.planDays', { days: steps.map(({ days }) => days).join(', ') })}`

/** The business's follow-up plans, which an owner edits. */
const FollowUpPlans = (): ReactElement => {
  const isOwner = useIsOwner()
  const plans = useRead(followUpPlanApi.list)
  const [editing, setEditing] = useState<{ plan?: FollowUpPlan }>()
  const mayAdd = isOwner && plans.data !== undefined && plans.data.items.length < MOST_PLANS

  return (
    <Screen
      title={t('teamwork.plans')}
      width="form"
      footer={mayAdd && <Button icon="plus" label={t('teamwork.newPlan')} onPress={() => setEditing({})} />}
    >
      <Text color="muted">{t('teamwork.plansHint')}</Text>
      <QueryView query={plans}>
        {({ items }) =>
          items.map((plan) => (
            <Card flush key={plan.id}>
              <ListRow
                title={plan.name}
                subtitle={summaryOf(plan)}
                onPress={isOwner ? () => setEditing({ plan }) : undefined}
              >
                {plan.automatic && <Pill tone="info" label={t('teamwork.automatic')} />}
              </ListRow>
            </Card>
          ))
        }
      </QueryView>
      {editing && <PlanSheet plan={editing.plan} onClose={() => setEditing(undefined)} />}
    </Screen>
  )
}

export default FollowUpPlans
