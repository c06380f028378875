import {
  type FollowUpPlan,
  followUpPlanApi,
  MOST_PLAN_STEPS,
  PLAN_KINDS,
  type PlanFields,
  planFieldsSchema,
} from '@forecourt/contract'
import type { ReactElement } from 'react'
import { useFieldArray, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import {
  Button,
  ChoiceField,
  FormError,
  IconButton,
  NumberField,
  Row,
  Sheet,
  Stack,
  SwitchField,
  TextField,
} from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { confirm } from '@/utils/confirm'

const NEW_PLAN: PlanFields = { name: '', kind: 'open', automatic: false, steps: [{ days: 1, note: '' }] }

const fieldsOf = ({ name, kind, automatic, steps }: FollowUpPlan): PlanFields => ({
  name,
  kind,
  automatic,
  steps: steps.map(({ days, note }) => ({ days, note })),
})

/** Edits a follow-up plan, or adds one when none is given. */
const PlanSheet = ({ plan, onClose }: { plan?: FollowUpPlan; onClose: () => void }): ReactElement => {
  const form = useZodForm(planFieldsSchema, { defaultValues: plan ? fieldsOf(plan) : NEW_PLAN })
  const { control } = form
  const steps = useFieldArray({ control, name: 'steps' })
  const kind = useWatch({ control, name: 'kind' })
  const create = useWrite(followUpPlanApi.create, { once: true })
  const change = useWrite(followUpPlanApi.change)
  const removal = useWrite(followUpPlanApi.remove, { onSuccess: onClose })

  const save = form.submit(async (all, edited) => {
    await (plan ? change.mutateAsync({ params: { id: plan.id }, body: edited }) : create.mutateAsync({ body: all }))
    onClose()
  })
  const addStep = (): void => {
    const lastDay = form.getValues('steps').at(-1)?.days || 0
    steps.append({ days: lastDay + 7, note: '' })
  }
  const remove = async (id: string): Promise<void> => {
    const question = {
      title: t('teamwork.deletePlan'),
      message: t('teamwork.deletePlanMessage'),
      action: t('common.delete'),
      danger: true,
    }
    if (await confirm(question)) {
      removal.mutate({ params: { id } })
    }
  }

  return (
    <Sheet
      visible
      title={plan?.name ?? t('teamwork.newPlan')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={save} />}
    >
      <TextField control={control} name="name" label={t('teamwork.name')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('teamwork.planFor')}
        layout="fill"
        options={PLAN_KINDS.map((value) => ({ value, label: t(`teamwork.${value}`) }))}
      />
      <SwitchField
        control={control}
        name="automatic"
        label={t('teamwork.automatic')}
        hint={t(`teamwork.automatic_${kind}`)}
      />
      {steps.fields.map(({ id }, index) => (
        <Row key={id} align="flex-end">
          <View style={styles.day}>
            <NumberField control={control} name={`steps.${index}.days`} label={t('teamwork.day')} />
          </View>
          <Stack flex>
            <TextField
              control={control}
              name={`steps.${index}.note`}
              label={t('teamwork.step', { place: index + 1 })}
            />
          </Stack>
          <IconButton
            variant="plain"
            icon="close"
            label={t('teamwork.removeStep', { place: index + 1 })}
            disabled={steps.fields.length === 1}
            onPress={() => steps.remove(index)}
          />
        </Row>
      ))}
      <Row justify="space-between">
        <Button
          small
          variant="text"
          icon="plus"
          label={t('teamwork.addStep')}
          disabled={steps.fields.length >= MOST_PLAN_STEPS}
          onPress={addStep}
        />
        {plan && <Button small variant="dangerText" label={t('common.delete')} onPress={() => remove(plan.id)} />}
      </Row>
      <FormError control={control} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ day: { width: 72 } })

export default PlanSheet
