import { businessChangeSchema } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { Button, Row, Sheet, TextField } from '@/components/kit'
import { useBusinessChange } from '@/hooks/useSettings'
import { useZodForm } from '@/hooks/useZodForm'
import { t } from '@/lang/i18n'
import { useBusiness } from '@/stores/session'

const schema = businessChangeSchema.pick({ address: true, province: true, postal_code: true, coordinates: true })

/** Changes the parts of the business's address that a catalogue asks for. */
const LotAddressSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { address, province, postal_code, coordinates } = useBusiness()
  const { control, submit, formState } = useZodForm(schema, {
    defaultValues: { address, province, postal_code, coordinates },
  })
  const change = useBusinessChange()
  const save = submit((_, edited) => change.mutateAsync({ body: edited }).then(onClose))
  return (
    <Sheet
      visible
      title={t('metaFeed.lotAddress')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} loading={change.isPending} onPress={save} />}
    >
      <TextField control={control} name="address" kind="name" label={t('metaFeed.address')} />
      <Row gap="md">
        <TextField flex control={control} name="province" kind="name" label={t('metaFeed.province')} />
        <TextField flex control={control} name="postal_code" kind="code" label={t('metaFeed.postal_code')} />
      </Row>
      <TextField
        control={control}
        name="coordinates"
        kind="code"
        label={t('metaFeed.coordinates')}
        hint={t('metaFeed.coordinatesHint')}
      />
    </Sheet>
  )
}

export default LotAddressSheet
