import { BODY_STYLE_NAMES, BODY_STYLES, FUEL_NAMES, FUELS, TRANSMISSION_NAMES, TRANSMISSIONS } from '@forecourt/rules'
import type { ReactElement, ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import { MoneyField, NumberField, Row, Section, SelectField, Stack, SwitchField, TextField } from '@/components/kit'
import { t } from '@/lang/i18n'
import type { VehicleFields } from '@/services/vehicleOutbox'
import { useBusiness, useIsOwner, useLanguage } from '@/stores/session'
import ArrivalField from './ArrivalField'

interface Props {
  control: Control<VehicleFields, unknown, VehicleFields>
  underPrice?: ReactNode
}

/** The fields of the vehicle form. */
const VehicleInputs = ({ control, underPrice }: Props): ReactElement => {
  const language = useLanguage()
  const isOwner = useIsOwner()
  return (
    <Section title={t('stock.details')}>
      <Stack>
        <Row gap="md">
          <TextField flex control={control} name="make" label={t('stock.make')} kind="name" />
          <TextField flex control={control} name="model" label={t('stock.model')} kind="name" />
        </Row>
        <TextField control={control} name="version" label={t('stock.version')} kind="name" optional />
        <Row gap="md">
          <NumberField flex control={control} name="year" label={t('stock.year')} grouped={false} example={2021} />
          <NumberField
            flex
            control={control}
            name="mileage"
            label={t('stock.mileage')}
            suffix={useBusiness().distance_unit}
            example={38_400}
          />
        </Row>
        <Row gap="md">
          <MoneyField flex control={control} name="price_cents" label={t('stock.price')} />
          {isOwner && (
            <MoneyField
              flex
              control={control}
              name="cost_cents"
              label={t('stock.cost')}
              hint={t('stock.costHint')}
              optional
            />
          )}
        </Row>
        {underPrice}
        <Row gap="md">
          <SelectField
            flex
            control={control}
            name="fuel"
            label={t('stock.fuel')}
            options={FUELS.map((value) => ({ value, label: FUEL_NAMES[value][language] }))}
          />
          <SelectField
            flex
            control={control}
            name="transmission"
            label={t('stock.transmission')}
            options={TRANSMISSIONS.map((value) => ({ value, label: TRANSMISSION_NAMES[value][language] }))}
          />
        </Row>
        <Row gap="md">
          <TextField flex control={control} name="color" label={t('stock.color')} optional />
          <TextField flex control={control} name="plate" label={t('stock.plate')} kind="code" optional />
        </Row>
        <Row gap="md">
          <SelectField
            flex
            control={control}
            name="body_style"
            label={t('stock.bodyStyle')}
            optional
            options={[
              { value: null, label: t('stock.noBodyStyle') },
              ...BODY_STYLES.map((value) => ({ value, label: BODY_STYLE_NAMES[value][language] })),
            ]}
          />
          <TextField flex control={control} name="stock_number" label={t('stock.stockNumber')} kind="code" optional />
        </Row>
        <TextField control={control} name="vin" label={t('stock.vin')} kind="code" optional />
        <TextField control={control} name="description" label={t('stock.description')} multiline optional />
        <ArrivalField control={control} />
        <SwitchField
          control={control}
          name="partner_eligible"
          label={t('stock.partnerEligible')}
          hint={t('stock.partnerHint')}
        />
      </Stack>
    </Section>
  )
}

export default VehicleInputs
