import { vehicleTitle } from '@forecourt/rules'
import Box from '@mui/material/Box'
import { type ReactElement, useMemo, useState } from 'react'
import { Controller } from 'react-hook-form'
import Choices from '@/components/Choices'
import Field from '@/components/Field'
import Form from '@/components/Form'
import FormPage from '@/components/FormPage'
import PhotoPicker from '@/components/PhotoPicker'
import Thanks from '@/components/Thanks'
import VisitorFields from '@/components/VisitorFields'
import { useSite } from '@/context/site'
import { useDraftForm } from '@/hooks/useDraftForm'
import { usePhotos } from '@/hooks/usePhotos'
import forms from '@/lang/forms'
import pages from '@/lang/pages'
import { blankOffer, sellForm } from '@/models/SellForm'
import * as AppraisalService from '@/services/AppraisalService'

/** A visitor's own car, offered for sale or as a trade-in. */
const Sell = (): ReactElement => {
  const { t, store, locale } = useSite()
  const picked = usePhotos()
  const [offered, setOffered] = useState<string>()
  const { control, submit, failure, formState } = useDraftForm(
    'offer',
    useMemo(() => sellForm(locale), [locale]),
    blankOffer,
  )

  const send = submit(async (values) => {
    if (picked.photos.some(({ state }) => state !== 'sent')) {
      throw new Error(t(forms.photosFailed))
    }
    await AppraisalService.submit(store, {
      ...values,
      amendable: true,
      photo_keys: picked.photos.flatMap(({ media }) => media?.storage_key ?? []),
    })
    picked.clear()
    setOffered(vehicleTitle(values))
  })

  if (offered) {
    return <Thanks title={t(forms.offered)} note={t(forms.offeredNote, { car: offered })} />
  }

  const intents = [
    { value: 'sell', label: t(forms.sellIt) },
    { value: 'trade_in', label: t(forms.tradeIn) },
  ]
  const busy = formState.isSubmitting || picked.photos.some(({ state }) => state === 'waiting')
  return (
    <FormPage title={t(pages.sell)} lead={t(forms.sellLead)}>
      <Form onSubmit={send} action={t(forms.askOffer)} busy={busy} failure={failure}>
        <Controller
          control={control}
          name="intent"
          render={({ field }) => <Choices {...field} label={t(forms.intent)} layout="fill" options={intents} />}
        />
        <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(2, minmax(0, 1fr))', columnGap: 1.5, rowGap: 2.5 }}>
          <Field control={control} name="make" label={t(pages.make)} />
          <Field control={control} name="model" label={t(pages.model)} />
          <Field control={control} name="year" label={t(pages.year)} numeric />
          <Field control={control} name="mileage" label={`${t(pages.mileage)} (${store.distance_unit})`} numeric />
        </Box>
        <PhotoPicker {...picked} />
        <VisitorFields control={control} />
      </Form>
    </FormPage>
  )
}

export default Sell
