import { businessChangeSchema } from '@forecourt/contract'
import { MOST_FEES } from '@forecourt/rules'
import type { ReactElement } from 'react'
import { useFieldArray } from 'react-hook-form'
import { Button, IconButton, MoneyField, NumberField, Row, Sheet, Text, TextField } from '@/components/kit'
import { useBusinessChange } from '@/hooks/useSettings'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'

const usualFeesSchema = businessChangeSchema.pick({ usual_fees: true }).required()

/** The fees and taxes that the simulator offers with one tap: each an amount, or a share of the car's price. */
const UsualFeesSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { usual_fees } = useBusiness()
  const change = useBusinessChange()
  const form = useZodForm(usualFeesSchema, { defaultValues: { usual_fees } })
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: 'usual_fees' })
  const save = form.submit(async (body) => {
    await change.mutateAsync({ body })
    onClose()
  })
  const add = (percent: number | null): void => append({ label: '', amount_cents: 0, percent })

  return (
    <Sheet
      visible
      title={t('proposals.usualFees')}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Text color="muted">{t('proposals.usualFeesHint')}</Text>
      {fields.map(({ id, percent }, place) => {
        const number = place + 1
        const path = `usual_fees.${place}` as const
        return (
          <Row key={id} align="flex-end">
            <TextField flex control={control} name={`${path}.label`} label={t('proposals.feeName', { number })} />
            {percent === null ? (
              <MoneyField
                flex
                control={control}
                name={`${path}.amount_cents`}
                label={t('proposals.feeAmount', { number })}
              />
            ) : (
              <NumberField
                flex
                control={control}
                name={`${path}.percent`}
                label={t('proposals.feePercent', { number })}
                suffix="%"
                decimals={3}
              />
            )}
            <IconButton icon="close" label={t('proposals.removeFee', { number })} onPress={() => remove(place)} />
          </Row>
        )
      })}
      {fields.length < MOST_FEES && (
        <Row wrap>
          <Button small variant="secondary" icon="plus" label={t('proposals.addFee')} onPress={() => add(null)} />
          <Button small variant="secondary" icon="plus" label={t('proposals.addPercent')} onPress={() => add(0)} />
        </Row>
      )}
    </Sheet>
  )
}

export default UsualFeesSheet
