import { type Lead, leadApi, type Wanted, wantedSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, FormError, MoneyField, NumberField, Row, Sheet, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import * as LeadService from '@/services/LeadService'

const BLANK: Wanted = { words: '', max_price_cents: null, min_year: null }

/** Notes the car that a customer is looking for. Mount it only while it is open. */
const WantedSheet = ({ lead, onClose }: { lead: Lead; onClose: () => void }): ReactElement => {
  const form = useZodForm(wantedSchema, { defaultValues: lead.wanted ?? BLANK })
  const change = useWrite(leadApi.change, {
    refreshes: LeadService.LEAD_AREAS,
    onSuccess: (saved) => {
      LeadService.remember(saved)
      onClose()
    },
    // A failed save shows in the form.
    onError: (_error, { body }) => body?.wanted !== null,
  })
  const params = { id: lead.id }
  const save = form.submit((wanted) => change.mutateAsync({ params, body: { wanted } }))
  const stop = (): void => change.mutate({ params, body: { wanted: null } })

  const footer = (
    <>
      <Button label={t('common.save')} onPress={save} />
      {lead.wanted && (
        <Button small variant="text" label={t('wanted.stop')} disabled={change.isPending} onPress={stop} />
      )}
    </>
  )
  return (
    <Sheet
      visible
      title={t('wanted.sheetTitle', { name: lead.name })}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <TextField
        control={form.control}
        name="words"
        label={t('wanted.words')}
        hint={t('wanted.wordsHint')}
        kind="name"
      />
      <Row gap="md" align="flex-start">
        <MoneyField flex optional control={form.control} name="max_price_cents" label={t('wanted.topPrice')} />
        <NumberField
          flex
          optional
          control={form.control}
          name="min_year"
          label={t('wanted.fromYear')}
          grouped={false}
          example={2019}
        />
      </Row>
      <FormError control={form.control} />
    </Sheet>
  )
}

export default WantedSheet
