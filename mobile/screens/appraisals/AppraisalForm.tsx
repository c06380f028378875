import { APPRAISAL_INTENTS, appraisalApi, leadApi, walkInAppraisalSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, ChoiceField, FormError, MoneyField, NumberField, Row, Screen, TextField } from '@/components/kit'
import { useWrite } from '@/hooks/useApi'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/types'
import PhotoEditor from '@/screens/stock/PhotoEditor'
import { useDraftPhotos } from '@/screens/stock/useDraftPhotos'
import * as LeadService from '@/services/LeadService'
import * as PhotoService from '@/services/PhotoService'
import { useBusiness } from '@/stores/session'
import type { DraftPhoto } from '@/stores/uploads'

const fieldsSchema = walkInAppraisalSchema.omit({ photo_keys: true })
const NO_PHOTOS: DraftPhoto[] = []

/** Appraises the car that a customer has come in. */
const AppraisalForm = ({ navigation, route }: ScreenProps<'AppraisalForm'>): ReactElement => {
  const { leadId } = route.params
  const { distance_unit } = useBusiness()
  const form = useZodForm(fieldsSchema, {
    defaultValues: { make: '', model: '', intent: 'trade_in', offered_cents: null },
  })
  const { control } = form
  const draft = useDraftPhotos(NO_PHOTOS, 'appraisal')
  const allowLeaving = useLeaveGuard(form.formState.isDirty || draft.photos.length > 0)
  const create = useWrite(appraisalApi.create, {
    once: true,
    success: t('common.saved'),
    refreshes: [leadApi, ...LeadService.LEAD_AREAS],
    onError: () => true,
  })

  const save = form.submit(async (fields) => {
    const sent = await Promise.all(draft.photos.map(PhotoService.send))
    const photo_keys = sent.map(({ uploaded }) => uploaded.storage_key)
    await create.mutateAsync({ params: { id: leadId }, body: { ...fields, photo_keys } })
    allowLeaving()
    navigation.popTo('Lead', { id: leadId })
  })

  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('common.save')} disabled={draft.adding} onPress={save} />
    </>
  )
  return (
    <Screen title={t('appraisals.appraise')} width="form" footer={footer}>
      <PhotoEditor draft={draft} />
      <Row gap="md">
        <TextField flex control={control} name="make" label={t('stock.make')} kind="name" />
        <TextField flex control={control} name="model" label={t('stock.model')} kind="name" />
      </Row>
      <Row gap="md">
        <NumberField flex control={control} name="year" label={t('stock.year')} grouped={false} example={2021} />
        <NumberField
          flex
          control={control}
          name="mileage"
          label={t('stock.mileage')}
          suffix={distance_unit}
          example={38_400}
        />
      </Row>
      <ChoiceField
        control={control}
        name="intent"
        label={t('appraisals.intent')}
        options={APPRAISAL_INTENTS.map((value) => ({ value, label: t(`appraisals.${value}`) }))}
      />
      <MoneyField optional control={control} name="offered_cents" label={t('appraisals.offer')} />
    </Screen>
  )
}

export default AppraisalForm
